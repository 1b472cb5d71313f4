import CameraIcon from "lucide-react-native/icons/camera";
import CloudOffIcon from "lucide-react-native/icons/cloud-off";
import ShareIcon from "lucide-react-native/icons/share";
import SmartphoneIcon from "lucide-react-native/icons/smartphone";
import TrashIcon from "lucide-react-native/icons/trash";
import WalletCardsIcon from "lucide-react-native/icons/wallet-cards";
import type { ReactElement } from "react";

import { useI18n } from "../common/useI18n";
import { LegalDocument } from "./LegalDocument";

const SECTIONS = [
  { key: "storage", icon: SmartphoneIcon },
  { key: "backup", icon: CloudOffIcon },
  { key: "media", icon: CameraIcon },
  { key: "reports", icon: ShareIcon },
  { key: "purchases", icon: WalletCardsIcon },
  { key: "deletion", icon: TrashIcon },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useI18n();
  const sections = SECTIONS.map(({ key, icon }) => ({
    icon,
    heading: t(`legal.privacy.${key}.heading`),
    body: t(`legal.privacy.${key}.body`),
  }));
  return (
    <LegalDocument
      title={t("legal.privacy.title")}
      summary={t("legal.privacy.summary")}
      sections={sections}
    />
  );
}

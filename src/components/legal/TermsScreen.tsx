import CalculatorIcon from "lucide-react-native/icons/calculator";
import CircleXIcon from "lucide-react-native/icons/circle-x";
import ClipboardListIcon from "lucide-react-native/icons/clipboard-list";
import FileTextIcon from "lucide-react-native/icons/file-text";
import HourglassIcon from "lucide-react-native/icons/hourglass";
import RefreshCwIcon from "lucide-react-native/icons/refresh-cw";
import WifiOffIcon from "lucide-react-native/icons/wifi-off";
import type { ReactElement } from "react";

import { useI18n } from "../common/useI18n";
import { LegalDocument } from "./LegalDocument";

const SECTIONS = [
  { key: "trial", icon: HourglassIcon },
  { key: "subscription", icon: RefreshCwIcon },
  { key: "cancellation", icon: CircleXIcon },
  { key: "offline", icon: WifiOffIcon },
  { key: "studies", icon: ClipboardListIcon },
  { key: "results", icon: CalculatorIcon },
  { key: "license", icon: FileTextIcon },
] as const;

export function TermsScreen(): ReactElement {
  const { t } = useI18n();
  const sections = SECTIONS.map(({ key, icon }) => ({
    icon,
    heading: t(`legal.terms.${key}.heading`),
    body: t(`legal.terms.${key}.body`),
  }));
  return (
    <LegalDocument
      title={t("legal.terms.title")}
      summary={t("legal.terms.summary")}
      sections={sections}
    />
  );
}

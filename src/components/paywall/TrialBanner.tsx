import { useNavigation } from "@react-navigation/native";
import HourglassIcon from "lucide-react-native/icons/hourglass";
import LockIcon from "lucide-react-native/icons/lock";
import type { ReactElement } from "react";

import { Banner } from "../common/Banner";
import { useI18n } from "../common/useI18n";
import { useTimingAccess } from "./useTimingAccess";

/** Renders nothing for a subscriber. */
export function TrialBanner(): ReactElement | null {
  const { t } = useI18n();
  const navigation = useNavigation();
  const access = useTimingAccess();
  if (access.kind === "subscribed") return null;

  return (
    <Banner
      icon={access.isLocked ? LockIcon : HourglassIcon}
      message={
        access.isLocked
          ? t(`paywall.banner.${access.kind}`)
          : t("paywall.banner.trial", { count: access.remainingDayCount })
      }
      action={{
        label: t("paywall.banner.seePlans"),
        onPress: () => navigation.navigate("Paywall", {}),
      }}
    />
  );
}

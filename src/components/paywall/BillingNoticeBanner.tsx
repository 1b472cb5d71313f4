import CircleCheckIcon from "lucide-react-native/icons/circle-check";
import ClockIcon from "lucide-react-native/icons/clock";
import InfoIcon from "lucide-react-native/icons/info";
import WifiOffIcon from "lucide-react-native/icons/wifi-off";
import { type ReactElement, useEffect } from "react";
import { AccessibilityInfo } from "react-native";

import { Banner } from "../common/Banner";
import type { IconComponent } from "../common/Icon";
import type { StatusTone } from "../common/statusTones";
import { useI18n } from "../common/useI18n";
import type { BillingNotice } from "./useBillingRequest";

const NOTICE_STYLES: Record<BillingNotice, { tone: StatusTone; icon: IconComponent }> = {
  pending: { tone: "warning", icon: ClockIcon },
  timedOut: { tone: "warning", icon: ClockIcon },
  unreachable: { tone: "danger", icon: WifiOffIcon },
  nothingToRestore: { tone: "warning", icon: InfoIcon },
  restored: { tone: "success", icon: CircleCheckIcon },
};

export function BillingNoticeBanner({ notice }: { notice: BillingNotice }): ReactElement {
  const { t } = useI18n();
  const message = t(`paywall.notices.${notice}`);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return <Banner message={message} {...NOTICE_STYLES[notice]} />;
}

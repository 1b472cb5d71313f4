import ShieldCheckIcon from "lucide-react-native/icons/shield-check";
import TimerIcon from "lucide-react-native/icons/timer";
import VideoIcon from "lucide-react-native/icons/video";
import type { ReactElement } from "react";
import { View } from "react-native";

import type { TimingAccess } from "../../domain/entitlement/getTimingAccess";
import { AppText } from "../common/AppText";
import { Icon } from "../common/Icon";
import { Logo } from "../common/Logo";
import { useI18n } from "../common/useI18n";

const BENEFITS = [
  { key: "liveTiming", icon: TimerIcon },
  { key: "videoTiming", icon: VideoIcon },
  { key: "studiesStayOpen", icon: ShieldCheckIcon },
] as const;

interface PaywallIntroductionProps {
  access: Exclude<TimingAccess, { kind: "subscribed" }>;
}

export function PaywallIntroduction({ access }: PaywallIntroductionProps): ReactElement {
  const { t } = useI18n();
  return (
    <View className="gap-4">
      <Logo size={64} />
      <View className="gap-1">
        <AppText role="heading" variant="title">
          {t("paywall.title")}
        </AppText>
        <AppText tone="muted">
          {access.isLocked
            ? t(`paywall.subtitle.${access.kind}`)
            : t("paywall.subtitle.trial", { count: access.remainingDayCount })}
        </AppText>
      </View>
      <View className="gap-2.5">
        {BENEFITS.map(({ key, icon }) => (
          <View key={key} className="flex-row items-center gap-3">
            <View className="h-9 w-9 items-center justify-center rounded-[10px] bg-warningSurface">
              <Icon icon={icon} size={18} tone="warning" />
            </View>
            <AppText weight="medium" className="flex-1">
              {t(`paywall.benefits.${key}`)}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

import ShieldCheckIcon from "lucide-react-native/icons/shield-check";
import TimerIcon from "lucide-react-native/icons/timer";
import VideoIcon from "lucide-react-native/icons/video";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "../common/AppText";
import { Icon } from "../common/Icon";
import { useI18n } from "../common/useI18n";

const BENEFITS = [
  { key: "liveTiming", icon: TimerIcon },
  { key: "videoTiming", icon: VideoIcon },
  { key: "studiesStayOpen", icon: ShieldCheckIcon },
] as const;

export function PaywallBenefits(): ReactElement {
  const { t } = useI18n();
  return (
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
  );
}

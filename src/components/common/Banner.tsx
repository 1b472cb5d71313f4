import { clsx } from "clsx";
import InfoIcon from "lucide-react-native/icons/info";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { AppText } from "./AppText";
import { Icon, type IconComponent } from "./Icon";
import { STATUS_TONES, type StatusTone } from "./statusTones";

interface BannerProps {
  message: string;
  tone?: StatusTone;
  icon?: IconComponent;
  action?: { label: string; onPress: () => void };
  className?: string;
}

export function Banner({
  message,
  tone = "warning",
  icon = InfoIcon,
  action,
  className,
}: BannerProps): ReactElement {
  const { surfaceClass, textTone } = STATUS_TONES[tone];
  return (
    <View
      className={clsx(
        "min-h-11 flex-row items-center gap-2.5 rounded-input px-3.5",
        surfaceClass,
        className,
      )}
    >
      <Icon icon={icon} size={18} tone={textTone} />
      <AppText variant="secondary" weight="medium" tone={textTone} className="flex-1 py-2.5">
        {message}
      </AppText>
      {action && (
        <Pressable
          role="button"
          onPress={action.onPress}
          className="min-h-11 min-w-11 max-w-[40%] items-end justify-center active:opacity-50"
        >
          <AppText variant="secondary" weight="bold" tone={textTone} className="text-right">
            {action.label}
          </AppText>
        </Pressable>
      )}
    </View>
  );
}

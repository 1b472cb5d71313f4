import { clsx } from "clsx";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "./AppText";
import { STATUS_TONES, type StatusTone } from "./statusTones";

interface BadgeProps {
  label: string;
  tone?: StatusTone;
  className?: string;
}

export function Badge({ label, tone = "neutral", className }: BadgeProps): ReactElement {
  const { surfaceClass, textTone } = STATUS_TONES[tone];
  return (
    <View className={clsx("rounded-full px-2 py-0.5", surfaceClass, className)}>
      <AppText variant="caption" weight="semibold" tone={textTone} numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}

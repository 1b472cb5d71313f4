import { clsx } from "clsx";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "./AppText";
import { Icon, type IconComponent } from "./Icon";
import { STATUS_TONES, type StatusTone } from "./statusTones";

interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  message: string;
  tone?: StatusTone;
  /** The buttons for the next step. */
  children?: ReactNode;
}

/** Fills its parent. Place it in a scroll view, so that large text stays reachable. */
export function EmptyState({
  icon,
  title,
  message,
  tone = "warning",
  children,
}: EmptyStateProps): ReactElement {
  const { surfaceClass, textTone } = STATUS_TONES[tone];
  return (
    <View className="grow items-center justify-center gap-2 px-4 py-6">
      <View
        className={clsx(
          "mb-3 h-[88px] w-[88px] items-center justify-center rounded-[28px]",
          surfaceClass,
        )}
      >
        <Icon icon={icon} size={40} tone={textTone} />
      </View>
      <AppText role="heading" variant="subtitle" className="text-center">
        {title}
      </AppText>
      <AppText tone="muted" className="max-w-[340px] text-center">
        {message}
      </AppText>
      {children && <View className="mt-4 max-w-full gap-2">{children}</View>}
    </View>
  );
}

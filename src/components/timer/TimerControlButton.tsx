import { clsx } from "clsx";
import type { ReactElement } from "react";
import { Pressable, type PressableProps } from "react-native";

import { AppText, type TextTone } from "../common/AppText";
import { Icon, type IconComponent } from "../common/Icon";
import { type TouchDownHandler, TouchDownPressable } from "./TouchDownPressable";

const VARIANTS = {
  surface: { containerClass: "bg-surface", tone: "text" },
  /** For a button inside a card or panel. */
  inset: { containerClass: "bg-inset", tone: "text" },
  accent: { containerClass: "bg-accent", tone: "onAccent" },
  danger: { containerClass: "bg-danger", tone: "inverse" },
} satisfies Record<string, { containerClass: string; tone: TextTone }>;

interface PressHandlers
  extends Pick<PressableProps, "onLongPress" | "onPressOut" | "delayLongPress"> {
  onPress: () => void;
}

type TimerControlButtonProps = {
  label: string;
  icon: IconComponent;
  variant?: keyof typeof VARIANTS;
  isSelected?: boolean;
  isCompact?: boolean;
  disabled?: boolean;
} & (PressHandlers | { onTouchDown: TouchDownHandler });

/** An icon above a label, sharing a row equally. `onTouchDown` is for an action that records a time. */
export function TimerControlButton({
  label,
  icon,
  variant = "surface",
  isSelected,
  isCompact,
  disabled,
  ...handler
}: TimerControlButtonProps): ReactElement {
  const { containerClass, tone } = VARIANTS[variant];
  const pressableProps = {
    "aria-label": label,
    "aria-selected": isSelected,
    disabled,
    className: clsx(
      "flex-1 items-center justify-center rounded-button px-0.5 active:opacity-60",
      isCompact ? "min-h-11 py-0.5" : "min-h-14 gap-0.5 py-1.5",
      containerClass,
      disabled && "opacity-40",
    ),
    children: (
      <>
        <Icon icon={icon} size={isCompact ? 18 : 20} tone={tone} isFilled={isSelected} />
        <AppText
          variant="caption"
          weight="medium"
          tone={tone}
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
        >
          {label}
        </AppText>
      </>
    ),
  };
  return "onPress" in handler ? (
    <Pressable role="button" {...pressableProps} {...handler} />
  ) : (
    <TouchDownPressable {...pressableProps} {...handler} />
  );
}

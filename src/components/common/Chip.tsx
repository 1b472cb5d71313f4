import { clsx } from "clsx";
import type { ReactElement, ReactNode } from "react";
import { Pressable, type PressableProps } from "react-native";

import { AppText } from "./AppText";

interface ChipProps extends Omit<PressableProps, "children"> {
  label: string;
  isSelected?: boolean;
  /** Shown before the label: an `ElementBadge` or an `Icon`. */
  leading?: ReactNode;
  /** Shows `leading` alone. Screen readers still speak the label. */
  isLabelHidden?: boolean;
}

export function Chip({
  label,
  isSelected = false,
  leading,
  isLabelHidden,
  className,
  ...pressableProps
}: ChipProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-selected={isSelected}
      className={clsx(
        "min-h-11 min-w-11 max-w-60 flex-row items-center justify-center gap-2 rounded-full border active:opacity-70",
        leading ? "pl-2.5" : "pl-4",
        isLabelHidden ? "pr-2.5" : "pr-4",
        isSelected ? "border-text bg-text" : "border-border bg-surface",
        className,
      )}
      {...pressableProps}
    >
      {leading}
      {!isLabelHidden && (
        <AppText
          weight="medium"
          tone={isSelected ? "inverse" : "text"}
          numberOfLines={1}
          className="shrink"
        >
          {label}
        </AppText>
      )}
    </Pressable>
  );
}

import { clsx } from "clsx";
import type { ReactElement } from "react";
import { Pressable, type PressableProps } from "react-native";

import type { ColorToken } from "../../theme/colorTokens";
import { Icon, type IconComponent } from "./Icon";

interface IconButtonProps extends Omit<PressableProps, "children"> {
  /** Spoken by screen readers. */
  label: string;
  icon: IconComponent;
  tone?: ColorToken;
  isFilled?: boolean;
}

export function IconButton({
  label,
  icon,
  tone,
  isFilled,
  className,
  ...pressableProps
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      className={clsx(
        "h-11 w-11 items-center justify-center active:opacity-50",
        pressableProps.disabled && "opacity-30",
        className,
      )}
      {...pressableProps}
    >
      <Icon icon={icon} size={22} tone={tone} isFilled={isFilled} />
    </Pressable>
  );
}

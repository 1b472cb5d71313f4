import { clsx } from "clsx";
import type { ReactElement } from "react";
import { ActivityIndicator, Pressable, type PressableProps } from "react-native";

import { useColorTokens } from "../../theme/ThemeScope";
import { AppText, type TextTone } from "./AppText";
import { Icon, type IconComponent } from "./Icon";

const VARIANTS = {
  primary: { containerClass: "bg-text", tone: "inverse" },
  secondary: { containerClass: "border border-border bg-surface", tone: "text" },
  /** For timing actions only. */
  accent: { containerClass: "bg-accent", tone: "onAccent" },
  danger: { containerClass: "border border-border bg-surface", tone: "danger" },
  /** The confirmation of a destructive action. */
  destructive: { containerClass: "bg-danger", tone: "inverse" },
  plain: { containerClass: "", tone: "text" },
} satisfies Record<string, { containerClass: string; tone: TextTone }>;

export type ButtonVariant = keyof typeof VARIANTS;

interface ButtonProps extends Omit<PressableProps, "children"> {
  label: string;
  variant?: ButtonVariant;
  size?: "regular" | "compact";
  icon?: IconComponent;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  variant = "primary",
  size = "regular",
  icon,
  isBusy,
  disabled,
  className,
  ...pressableProps
}: ButtonProps): ReactElement {
  const { containerClass, tone } = VARIANTS[variant];
  const colors = useColorTokens();
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      className={clsx(
        "flex-row items-center justify-center gap-2 rounded-button py-1.5 active:opacity-70",
        size === "regular" ? "min-h-[50px] px-4" : "min-h-11 px-3",
        containerClass,
        disabled && "opacity-40",
        className,
      )}
      {...pressableProps}
    >
      {isBusy && <ActivityIndicator color={colors[tone]} />}
      {!isBusy && icon && <Icon icon={icon} size={18} tone={tone} />}
      <AppText tone={tone} weight="semibold" className="shrink text-center">
        {label}
      </AppText>
    </Pressable>
  );
}

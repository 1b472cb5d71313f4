import { clsx } from "clsx";
import ChevronRightIcon from "lucide-react-native/icons/chevron-right";
import type { ReactElement, ReactNode } from "react";
import { Pressable, type PressableProps, View } from "react-native";

import { AppText } from "./AppText";
import { Icon, type IconComponent } from "./Icon";

export interface ListRowProps extends Omit<PressableProps, "children"> {
  label: string;
  hint?: string;
  value?: string;
  icon?: IconComponent;
  /** Shown in place of `icon`. */
  leading?: ReactNode;
  /** Defaults to a chevron. */
  trailing?: ReactNode;
  isDestructive?: boolean;
}

/** A pressable row of a card or sheet. */
export function ListRow({
  label,
  hint,
  value,
  icon,
  leading,
  trailing = <Icon icon={ChevronRightIcon} size={18} tone="muted" />,
  isDestructive,
  className,
  ...pressableProps
}: ListRowProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={value ? `${label}, ${value}` : label}
      accessibilityHint={hint}
      className={clsx(
        "min-h-[52px] flex-row items-center gap-3 px-4 py-2.5 active:bg-inset",
        pressableProps.disabled && "opacity-50",
        className,
      )}
      {...pressableProps}
    >
      {icon ? <Icon icon={icon} tone={isDestructive ? "danger" : "muted"} /> : leading}
      <View className="flex-1">
        <AppText weight="medium" tone={isDestructive ? "danger" : "text"}>
          {label}
        </AppText>
        {hint ? (
          <AppText variant="caption" tone="muted">
            {hint}
          </AppText>
        ) : null}
      </View>
      {value ? (
        <AppText tone="muted" className="max-w-[45%] text-right">
          {value}
        </AppText>
      ) : null}
      {trailing}
    </Pressable>
  );
}

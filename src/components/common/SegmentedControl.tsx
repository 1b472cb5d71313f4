import { clsx } from "clsx";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { AppText } from "./AppText";

interface SegmentedControlProps<Value extends string> {
  /** Spoken by screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-input bg-inset"
    >
      {options.map((option) => {
        const isSelected = option.value === selectedValue;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(option.value)}
            className="min-h-11 grow p-[3px] active:opacity-70"
          >
            <View
              className={clsx(
                "grow justify-center rounded-[9px] border px-1.5 py-1",
                isSelected ? "border-border bg-raised" : "border-inset",
              )}
            >
              <AppText
                variant="secondary"
                weight="semibold"
                tone={isSelected ? "text" : "muted"}
                isTabular
                className="text-center"
              >
                {option.label}
              </AppText>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

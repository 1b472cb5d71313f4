import { clsx } from "clsx";
import MinusIcon from "lucide-react-native/icons/minus";
import PlusIcon from "lucide-react-native/icons/plus";
import type { ReactElement, ReactNode, Ref } from "react";
import { type TextInput, type TextStyle, useWindowDimensions, View } from "react-native";

import { parseDecimal } from "../../domain/numbers/parseDecimal";
import { parseWholeNumber } from "../../domain/numbers/parseWholeNumber";
import type { NumberRange } from "../../domain/study/studyLimits";
import { AppText, MAX_FONT_SCALE, TABULAR_STYLE } from "./AppText";
import { AppTextInput } from "./AppTextInput";
import { FieldError } from "./FieldError";
import { IconButton } from "./IconButton";
import { useI18n } from "./useI18n";

const CHARACTER_WIDTH = 11;
const MAX_CHARACTER_COUNT = 6;
const MIN_TOUCH_WIDTH = 44;
/** With less room than this for the label, the control moves below it. */
const MIN_LABEL_WIDTH = 100;

interface StepperProps {
  label: string;
  hint?: ReactNode;
  kind: "percent" | "count";
  range: NumberRange;
  step?: number;
  /** The text as typed. The form's schema parses and validates it. */
  value: string;
  onChangeText: (text: string) => void;
  /** Shown, and stepped from, while `value` is empty. */
  inheritedValue?: number;
  error?: string;
  ref?: Ref<TextInput>;
}

/** Fits the input to `text`. A negative margin keeps a short number tappable without moving the "%". */
function getInputSize(text: string, fontScale: number): TextStyle {
  const textWidth = (Math.min(text.length, MAX_CHARACTER_COUNT) * CHARACTER_WIDTH + 2) * fontScale;
  const width = Math.max(textWidth, MIN_TOUCH_WIDTH);
  return { width, marginHorizontal: (textWidth - width) / 2 };
}

/** A card row with a number that can be stepped or typed. */
export function Stepper({
  label,
  hint,
  kind,
  range,
  step = 1,
  value,
  onChangeText,
  inheritedValue,
  error,
  ref,
}: StepperProps): ReactElement {
  const { t, formatter } = useI18n();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const parsedValue = kind === "percent" ? parseDecimal(value) : parseWholeNumber(value);
  const currentValue = parsedValue ?? inheritedValue ?? range.min;
  const placeholder = inheritedValue === undefined ? "" : formatter.formatNumber(inheritedValue);

  function stepValue(offset: number): void {
    onChangeText(
      formatter.formatNumber(Math.min(range.max, Math.max(range.min, currentValue + offset))),
    );
  }

  return (
    <View className="gap-1 py-3 pl-4 pr-3">
      <View className="flex-row flex-wrap items-center justify-end gap-2">
        <View className="grow" style={{ flexBasis: MIN_LABEL_WIDTH * fontScale }}>
          <AppText weight="medium">{label}</AppText>
          {typeof hint === "string" ? (
            <AppText variant="caption" tone="muted">
              {hint}
            </AppText>
          ) : (
            hint
          )}
        </View>
        <View
          className={clsx(
            "flex-row items-center rounded-input border bg-inset",
            error ? "border-danger" : "border-inset",
          )}
        >
          <IconButton
            icon={MinusIcon}
            label={t("common.decrease", { label })}
            disabled={currentValue <= range.min}
            onPress={() => stepValue(-step)}
          />
          <View className="min-w-14 flex-row items-center justify-center">
            <AppTextInput
              ref={ref}
              aria-label={label}
              inputMode={kind === "percent" ? "decimal" : "numeric"}
              selectTextOnFocus
              weight="semibold"
              value={value}
              placeholder={placeholder}
              onChangeText={onChangeText}
              className="h-11 p-0 text-center"
              style={[TABULAR_STYLE, getInputSize(value || placeholder, fontScale)]}
            />
            {kind === "percent" && !value.includes("%") && (
              <AppText
                aria-hidden
                weight="semibold"
                tone={value ? "text" : "muted"}
                className="pointer-events-none"
              >
                %
              </AppText>
            )}
          </View>
          <IconButton
            icon={PlusIcon}
            label={t("common.increase", { label })}
            disabled={currentValue >= range.max}
            onPress={() => stepValue(step)}
          />
        </View>
      </View>
      <FieldError message={error} />
    </View>
  );
}

import { Platform, type TextInputProps } from "react-native";
import { z } from "zod";

import { parseDurationMs } from "../../domain/numbers/parseDurationMs";
import { READING_DURATION_MS_RANGE } from "../../domain/study/studyLimits";
import type { I18n } from "../../i18n/createI18n";

const HOUR_MS = 60 * 60 * 1000;

/** Takes the text of a duration field and gives milliseconds. */
export function createDurationSchema({ t, formatter }: I18n): z.ZodType<number, string> {
  const { min, max } = READING_DURATION_MS_RANGE;
  const message = t("readings.form.durationRange", {
    min: formatter.formatNumber(min / 1000),
    max: max / HOUR_MS,
  });
  return z
    .string()
    .transform((text) => parseDurationMs(text, formatter.timeDisplay))
    .pipe(z.number(message).min(min, message).max(max, message));
}

export function getDurationFieldProps({ t, formatter }: I18n): TextInputProps & { label: string } {
  return {
    label: t("readings.form.duration", { unit: formatter.timeDisplay }),
    // Only iOS has a numeric keyboard with the colon of "1:23.45".
    keyboardType: Platform.select({ ios: "numbers-and-punctuation", default: "decimal-pad" }),
    autoCorrect: false,
    selectTextOnFocus: true,
  };
}

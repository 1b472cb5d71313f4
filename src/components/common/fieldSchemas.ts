import { z } from "zod";

import { parseDecimal } from "../../domain/numbers/parseDecimal";
import { parseWholeNumber } from "../../domain/numbers/parseWholeNumber";
import { roundDecimalHalfUp } from "../../domain/numbers/roundDecimalHalfUp";
import type { NumberRange } from "../../domain/study/studyLimits";
import type { Translate } from "../../i18n/createTranslator";

/* Each schema takes a field's text and gives its stored value, or a message in the user's language. */

type FieldSchema<Value> = z.ZodType<Value, string>;

function createTextSchema(maxLength: number, t: Translate): z.ZodString {
  return z
    .string()
    .trim()
    .normalize()
    .superRefine((text, context) => {
      const { length } = [...text];
      if (length > maxLength)
        context.addIssue(t("common.validation.tooLong", { max: maxLength, length }));
    });
}

export function createRequiredTextSchema(maxLength: number, t: Translate): FieldSchema<string> {
  return createTextSchema(maxLength, t).min(1, t("common.validation.required"));
}

export function createOptionalTextSchema(
  maxLength: number,
  t: Translate,
): FieldSchema<string | undefined> {
  return createTextSchema(maxLength, t).transform((text) => text || undefined);
}

function createRangeSchema({ min, max }: NumberRange, message: string): z.ZodNumber {
  return z.number(message).min(min, message).max(max, message);
}

function createPercentValueSchema(range: NumberRange, t: Translate): z.ZodNumber {
  const message = t("common.validation.numberRange", { ...range });
  return createRangeSchema(range, message).refine(
    (percent) => roundDecimalHalfUp(percent, 2) === percent,
    message,
  );
}

export function createPercentSchema(range: NumberRange, t: Translate): FieldSchema<number> {
  return z.string().transform(parseDecimal).pipe(createPercentValueSchema(range, t));
}

/** Empty text gives undefined, which means that the value is inherited. */
export function createOptionalPercentSchema(
  range: NumberRange,
  t: Translate,
): FieldSchema<number | undefined> {
  return z
    .string()
    .transform((text) => (text.trim() === "" ? undefined : parseDecimal(text)))
    .pipe(createPercentValueSchema(range, t).optional());
}

export function createCountSchema(range: NumberRange, t: Translate): FieldSchema<number> {
  const message = t("common.validation.wholeNumberRange", { ...range });
  return z.string().transform(parseWholeNumber).pipe(createRangeSchema(range, message));
}

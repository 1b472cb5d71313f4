import { z } from "zod";

import {
  ALLOWANCE_PERCENT_RANGE,
  DEFAULT_ALLOWANCE_PERCENT,
  DEFAULT_RATING_PERCENT,
  MAX_CUSTOM_UNIT_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_STUDY_TEXT_LENGTH,
  RATING_PERCENT_RANGE,
} from "../../domain/study/studyLimits";
import type { Study } from "../../domain/study/studySchemas";
import { isPresetUnit, PRESET_UNITS } from "../../domain/study/studyUnits";
import type { Formatter } from "../../i18n/createFormatter";
import type { Translate } from "../../i18n/createTranslator";
import type { StudyFields } from "../../store/appStoreTypes";
import {
  createOptionalTextSchema,
  createPercentSchema,
  createRequiredTextSchema,
} from "../common/fieldSchemas";

export const UNIT_CHOICES = [...PRESET_UNITS, "custom"] as const;

/** The fields as typed, valid or not. */
export const studyFormValuesSchema = z.object({
  title: z.string(),
  product: z.string(),
  station: z.string(),
  unitChoice: z.enum(UNIT_CHOICES),
  customUnit: z.string(),
  defaultRating: z.string(),
  defaultAllowance: z.string(),
  notes: z.string(),
  /** Empty when there is no photo. */
  photoUri: z.string(),
});

export type StudyFormValues = z.infer<typeof studyFormValuesSchema>;

/** `customUnit` is validated only when `unitChoice` is "custom". */
export function createStudyFormSchema(t: Translate): z.ZodType<StudyFields, StudyFormValues> {
  const presetUnitSchema = z.object({
    title: createRequiredTextSchema(MAX_STUDY_TEXT_LENGTH, t),
    product: createOptionalTextSchema(MAX_STUDY_TEXT_LENGTH, t),
    station: createOptionalTextSchema(MAX_STUDY_TEXT_LENGTH, t),
    unitChoice: z.enum(PRESET_UNITS),
    customUnit: z.string(),
    defaultRating: createPercentSchema(RATING_PERCENT_RANGE, t),
    defaultAllowance: createPercentSchema(ALLOWANCE_PERCENT_RANGE, t),
    notes: createOptionalTextSchema(MAX_NOTES_LENGTH, t),
    photoUri: z.string().transform((photoUri) => photoUri || undefined),
  });
  const customUnitSchema = presetUnitSchema.extend({
    unitChoice: z.literal("custom"),
    customUnit: createRequiredTextSchema(MAX_CUSTOM_UNIT_LENGTH, t),
  });
  return z
    .discriminatedUnion("unitChoice", [presetUnitSchema, customUnitSchema])
    .transform(({ unitChoice, customUnit, ...fields }) => ({
      ...fields,
      unit: unitChoice === "custom" ? customUnit : unitChoice,
    }));
}

/** Without `study`, returns the values of a new study. */
export function buildStudyFormValues(
  study: Study | undefined,
  formatter: Formatter,
): StudyFormValues {
  const unit = study?.unit ?? "parts";
  return {
    title: study?.title ?? "",
    product: study?.product ?? "",
    station: study?.station ?? "",
    unitChoice: isPresetUnit(unit) ? unit : "custom",
    customUnit: isPresetUnit(unit) ? "" : unit,
    defaultRating: formatter.formatNumber(study?.defaultRating ?? DEFAULT_RATING_PERCENT),
    defaultAllowance: formatter.formatNumber(study?.defaultAllowance ?? DEFAULT_ALLOWANCE_PERCENT),
    notes: study?.notes ?? "",
    photoUri: study?.photoUri ?? "",
  };
}

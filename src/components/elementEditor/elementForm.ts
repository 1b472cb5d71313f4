import type { Control } from "react-hook-form";
import { z } from "zod";

import {
  ALLOWANCE_PERCENT_RANGE,
  FREQUENCY_UNIT_COUNT_RANGE,
  MAX_NAME_LENGTH,
  OCCURRENCE_COUNT_RANGE,
  RATING_PERCENT_RANGE,
} from "../../domain/study/studyLimits";
import type { WorkElement } from "../../domain/study/studySchemas";
import type { Formatter } from "../../i18n/createFormatter";
import type { Translate } from "../../i18n/createTranslator";
import type { ElementFields } from "../../store/appStoreTypes";
import {
  createCountSchema,
  createOptionalPercentSchema,
  createRequiredTextSchema,
} from "../common/fieldSchemas";

/** The fields as typed. An empty rating or allowance is inherited from the study. */
export interface ElementFormValues {
  name: string;
  frequencyN: string;
  occurrenceCount: string;
  rating: string;
  allowance: string;
  excluded: boolean;
}

export type ElementFormControl = Control<ElementFormValues, unknown, ElementFields>;

type Frequency = Required<Pick<WorkElement, "frequencyN" | "occurrenceCount">>;

interface ElementSchemas {
  form: z.ZodType<ElementFields, ElementFormValues>;
  /** Parts of `form`, so that one invalid field does not hide what the others give. */
  frequency: z.ZodType<Frequency>;
  rating: z.ZodType<Pick<WorkElement, "rating">>;
  allowance: z.ZodType<Pick<WorkElement, "allowance">>;
}

export function createElementSchemas(t: Translate): ElementSchemas {
  const form = z.object({
    name: createRequiredTextSchema(MAX_NAME_LENGTH, t),
    frequencyN: createCountSchema(FREQUENCY_UNIT_COUNT_RANGE, t),
    occurrenceCount: createCountSchema(OCCURRENCE_COUNT_RANGE, t),
    rating: createOptionalPercentSchema(RATING_PERCENT_RANGE, t),
    allowance: createOptionalPercentSchema(ALLOWANCE_PERCENT_RANGE, t),
    excluded: z.boolean(),
  });
  return {
    form,
    frequency: form.pick({ frequencyN: true, occurrenceCount: true }),
    rating: form.pick({ rating: true }),
    allowance: form.pick({ allowance: true }),
  };
}

export function buildElementFormValues(
  { name, frequencyN, occurrenceCount = 1, rating, allowance, excluded }: WorkElement,
  formatter: Formatter,
): ElementFormValues {
  return {
    name,
    frequencyN: String(frequencyN),
    occurrenceCount: String(occurrenceCount),
    rating: rating === undefined ? "" : formatter.formatNumber(rating),
    allowance: allowance === undefined ? "" : formatter.formatNumber(allowance),
    excluded,
  };
}

import { z } from "zod";

import {
  MAX_CUSTOM_UNIT_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_STUDY_TEXT_LENGTH,
} from "./studyLimits";
import { type Study, studySchema } from "./studySchemas";

/** A record that fails its schema would be written, and then skipped at the next launch. */
export function assertValidRecord<Item>(schema: z.ZodType<Item>, record: Item): void {
  const { error } = schema.safeParse(record);
  if (error) {
    throw new RangeError(`${z.prettifyError(error)}\nreceived ${JSON.stringify(record)}`);
  }
}

export function assertAtMost(parameterName: string, value: number, maximum: number): void {
  if (value > maximum) {
    throw new RangeError(`${parameterName} must be at most ${maximum}, received ${value}`);
  }
}

function assertTextLength(fieldName: string, text: string | undefined, maxLength: number): void {
  assertAtMost(`${fieldName} length`, [...(text ?? "")].length, maxLength);
}

export function assertNameLength(name: string | undefined): void {
  assertTextLength("name", name, MAX_NAME_LENGTH);
}

export function assertValidStudy(study: Study): void {
  assertValidRecord(studySchema, study);
  assertTextLength("title", study.title, MAX_STUDY_TEXT_LENGTH);
  assertTextLength("product", study.product, MAX_STUDY_TEXT_LENGTH);
  assertTextLength("station", study.station, MAX_STUDY_TEXT_LENGTH);
  assertTextLength("unit", study.unit, MAX_CUSTOM_UNIT_LENGTH);
  assertTextLength("notes", study.notes, MAX_NOTES_LENGTH);
}

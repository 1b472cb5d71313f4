import { z } from "zod";

import {
  ALLOWANCE_PERCENT_RANGE,
  FREQUENCY_UNIT_COUNT_RANGE,
  type NumberRange,
  OCCURRENCE_COUNT_RANGE,
  RATING_PERCENT_RANGE,
  READING_DURATION_MS_RANGE,
} from "./studyLimits";

function createRangeSchema(range: NumberRange): z.ZodNumber {
  return z.number().min(range.min).max(range.max);
}

const ratingSchema = createRangeSchema(RATING_PERCENT_RANGE);
const allowanceSchema = createRangeSchema(ALLOWANCE_PERCENT_RANGE);

export const studySchema = z.object({
  id: z.string(),
  title: z.string().min(1),
  product: z.string().optional(),
  station: z.string().optional(),
  /** A `PresetUnit` identifier, or the text of a custom unit. */
  unit: z.string().min(1),
  defaultRating: ratingSchema,
  defaultAllowance: allowanceSchema,
  /** Relative to the document directory, whose absolute path changes when iOS updates the app. */
  photoUri: z.string().optional(),
  notes: z.string().optional(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});

export const operationSchema = z.object({
  id: z.string(),
  studyId: z.string(),
  name: z.string().min(1),
  order: z.int(),
  /** When true, the timers' sequence omits periodic elements. */
  skipsPeriodicElements: z.boolean().optional(),
});

export const elementSchema = z.object({
  id: z.string(),
  operationId: z.string(),
  name: z.string().min(1),
  order: z.int(),
  /** N in "M times every N units". */
  frequencyN: createRangeSchema(FREQUENCY_UNIT_COUNT_RANGE).int(),
  /** M in "M times every N units". Absent means 1. */
  occurrenceCount: createRangeSchema(OCCURRENCE_COUNT_RANGE).int().optional(),
  /** Absent means the study's `defaultRating`. */
  rating: ratingSchema.optional(),
  /** Absent means the study's `defaultAllowance`. */
  allowance: allowanceSchema.optional(),
  excluded: z.boolean(),
});

export const sessionSchema = z.object({
  id: z.string(),
  operationId: z.string(),
  mode: z.enum(["live", "video", "manual"]),
  videoLabel: z.string().optional(),
  videoDurationMs: z.int().optional(),
  startedAt: z.iso.datetime(),
  endedAt: z.iso.datetime().optional(),
  state: z.enum(["running", "paused", "finished"]),
});

export const readingSchema = z.object({
  id: z.string(),
  sessionId: z.string(),
  elementId: z.string(),
  cycle: z.int(),
  durationMs: createRangeSchema(READING_DURATION_MS_RANGE).int(),
  videoStartMs: z.int().optional(),
  videoEndMs: z.int().optional(),
  flagged: z.boolean(),
  /** A plain string: a format check on every reading would dominate the launch time. */
  createdAt: z.string(),
});

export type Study = z.infer<typeof studySchema>;
export type Operation = z.infer<typeof operationSchema>;
/** Not named `Element`, which is a global DOM type. */
export type WorkElement = z.infer<typeof elementSchema>;
export type Session = z.infer<typeof sessionSchema>;
export type Reading = z.infer<typeof readingSchema>;

import type { Operation, Reading, Study, WorkElement } from "../study/studySchemas";

/* Results hold unrounded values. A value is null when no valid (unflagged) reading supports it. */

export type StudyDefaults = Pick<Study, "defaultRating" | "defaultAllowance">;

export interface ElementResult {
  element: WorkElement;
  readings: readonly Reading[];
  validReadingCount: number;
  /** The element's own value, or the study's default. */
  ratingPercent: number;
  /** The element's own value, or the study's default. */
  allowancePercent: number;
  observedSeconds: number | null;
  normalSeconds: number | null;
  standardSeconds: number | null;
  secondsPerUnit: number | null;
}

export interface OperationResult {
  operation: Operation;
  elementResults: readonly ElementResult[];
  secondsPerUnit: number | null;
  minutesPerUnit: number | null;
  unitsPerCycle: number;
  secondsPerCycle: number | null;
  outputPerHour: number | null;
  /** True when an element is untimed, or when every element is excluded or there is none. */
  isIncomplete: boolean;
  /** The non-excluded elements that have no valid reading. */
  untimedElements: readonly WorkElement[];
}

export interface StudyResult {
  operationResults: readonly OperationResult[];
  /** The sum over the operations. */
  minutesPerUnit: number | null;
  /** Every operation that ties for the largest time per unit. Empty when nothing is timed. */
  bottlenecks: readonly OperationResult[];
  bottleneckMinutes: number | null;
  /** Null in a study with one operation. */
  lineOutputPerHour: number | null;
  /** Null in a study with one operation. */
  balancePercent: number | null;
  /** True when an operation is incomplete or there is none. */
  isIncomplete: boolean;
}

export interface ReadingStatistics {
  validReadingCount: number;
  flaggedReadingCount: number;
  meanSeconds: number | null;
  /** The sample standard deviation. Null below 2 valid readings. */
  standardDeviationSeconds: number | null;
  /** Half the 95 % confidence interval, relative to the mean. Null below 2 valid readings. */
  precisionPercent: number | null;
  sampleStatus: "empty" | "tooFew" | "imprecise" | "enough";
  /** Readings still needed for the target precision. 0 unless `sampleStatus` is "imprecise". */
  missingReadingCount: number;
  outlierReadingIds: ReadonlySet<string>;
}

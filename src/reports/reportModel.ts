import type { NumberedReading } from "../domain/readings/groupReadingsBySession";
import type {
  ElementResult,
  OperationResult,
  StudyResult,
} from "../domain/standardTime/resultTypes";
import type { Study } from "../domain/study/studySchemas";
import type { I18n } from "../i18n/createI18n";
import type { ElementMark } from "../i18n/describeResults";
import type { PaperSize } from "./paperSizes";

export type ReportSection = "summary" | "readings" | "chart" | "photo";
export type ReportSections = Record<ReportSection, boolean>;

export interface ReportElement {
  /** 1-based and unique in the study. Formulas match on it, because names act as wildcards. */
  elementNumber: number;
  /** The readings of all earlier elements in the study. */
  precedingReadingCount: number;
  result: ElementResult;
  marks: readonly ElementMark[];
  numberedReadings: readonly NumberedReading[];
}

export interface ReportOperation {
  /** 1-based. */
  operationNumber: number;
  result: OperationResult;
  isBottleneck: boolean;
  elements: readonly ReportElement[];
  /** Oldest session first. */
  sessionTitlesById: ReadonlyMap<string, string>;
}

export interface ReportDetail {
  label: string;
  value: string;
}

/** Everything that either format shows. Figures are unrounded, and text is not escaped. */
export interface ReportModel {
  i18n: I18n;
  paperSize: PaperSize;
  sections: ReportSections;
  study: Study;
  /** Product, workstation, unit, timing dates and export date, without the empty ones. */
  details: readonly ReportDetail[];
  /** A JPEG, or null when the report has no photo. */
  photoBase64: string | null;
  damagedDataWarning: string | null;
  result: StudyResult;
  operations: readonly ReportOperation[];
  formulas: readonly string[];
  markExplanations: readonly string[];
}

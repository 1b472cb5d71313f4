import { getPrecisionDecimalCount } from "../domain/numbers/decimalCounts";
import { calculateReadingStatistics } from "../domain/standardTime/calculateReadingStatistics";
import type {
  ElementResult,
  OperationResult,
  ReadingStatistics,
  StudyResult,
} from "../domain/standardTime/resultTypes";
import {
  MIN_JUDGED_READING_COUNT,
  TARGET_PRECISION_PERCENT,
} from "../domain/standardTime/sampleSize";
import type { I18n } from "./createI18n";

/* The wording of results that the screens and the reports share. */

export interface ElementMark {
  label: string;
  tone: "neutral" | "warning";
}

export interface SampleSizeAdvice {
  title: string;
  detail: string;
  tone: "success" | "warning";
}

function formatPrecision({ precisionPercent }: ReadingStatistics, { formatter }: I18n): string {
  const decimalCount = getPrecisionDecimalCount(precisionPercent ?? 0);
  return `±${formatter.formatPercent(precisionPercent, decimalCount)}`;
}

/** Returns the badges beside an element's name: excluded, untimed or weakly supported. */
export function describeElementMarks(
  { element, readings }: Pick<ElementResult, "element" | "readings">,
  i18n: I18n,
): ElementMark[] {
  const { t } = i18n;
  const statistics = calculateReadingStatistics(readings);
  const { sampleStatus, outlierReadingIds } = statistics;
  const warnings: string[] = [];
  if (sampleStatus === "empty" && !element.excluded) {
    warnings.push(t(readings.length > 0 ? "results.marks.allAbnormal" : "results.marks.untimed"));
  }
  if (sampleStatus === "tooFew") warnings.push(t("results.marks.fewReadings"));
  if (sampleStatus === "imprecise") warnings.push(formatPrecision(statistics, i18n));
  if (outlierReadingIds.size > 0) {
    warnings.push(t("results.marks.outliers", { count: outlierReadingIds.size }));
  }

  const marks = warnings.map((label): ElementMark => ({ label, tone: "warning" }));
  return element.excluded
    ? [{ label: t("results.marks.excluded"), tone: "neutral" }, ...marks]
    : marks;
}

export function describeSampleSize(statistics: ReadingStatistics, i18n: I18n): SampleSizeAdvice {
  const { t, formatter } = i18n;
  if (statistics.validReadingCount < MIN_JUDGED_READING_COUNT) {
    return {
      title: t("results.sample.tooFew"),
      detail: t("results.sample.minimum", { minimum: MIN_JUDGED_READING_COUNT }),
      tone: "warning",
    };
  }

  const detail = t("results.sample.precision", { precision: formatPrecision(statistics, i18n) });
  if (statistics.sampleStatus === "enough") {
    return { title: t("results.sample.enough"), detail, tone: "success" };
  }
  const title = t("results.sample.missing", {
    count: statistics.missingReadingCount,
    target: `±${formatter.formatPercent(TARGET_PRECISION_PERCENT)}`,
  });
  return { title, detail, tone: "warning" };
}

/** Returns why the operation's totals are partial, or null when they are complete. */
export function describeIncompleteOperation(
  { isIncomplete, untimedElements, elementResults }: OperationResult,
  { t }: I18n,
): string | null {
  if (!isIncomplete) return null;
  if (elementResults.length === 0) return t("results.incomplete.noElements");
  if (untimedElements.length === 0) return t("results.incomplete.allExcluded");
  return t("results.incomplete.untimedElements", {
    names: untimedElements.map(({ name }) => name).join(", "),
  });
}

/** Returns why the study's figures are partial, or null when no operation is incomplete. */
export function describeIncompleteStudy(
  { operationResults }: StudyResult,
  { t }: I18n,
): string | null {
  const count = operationResults.filter(({ isIncomplete }) => isIncomplete).length;
  return count === 0 ? null : t("results.incomplete.operations", { count });
}

/** Returns "1 cycle = 2 parts", or null when a cycle makes one unit. */
export function describeCycleSize(
  { unitsPerCycle }: OperationResult,
  unit: string,
  { t, formatter }: I18n,
): string | null {
  if (unitsPerCycle === 1) return null;
  return t("results.cycleSize", {
    quantity: formatter.formatNumber(unitsPerCycle),
    units: formatter.formatUnit(unit, unitsPerCycle),
  });
}

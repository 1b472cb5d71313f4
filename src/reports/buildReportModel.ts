import { listNumberedReadings } from "../domain/readings/groupReadingsBySession";
import { calculateElementResult } from "../domain/standardTime/calculateElementResult";
import { calculateOperationResult } from "../domain/standardTime/calculateOperationResult";
import { calculateStudyResult } from "../domain/standardTime/calculateStudyResult";
import {
  MIN_JUDGED_READING_COUNT,
  TARGET_PRECISION_PERCENT,
} from "../domain/standardTime/sampleSize";
import type { Session } from "../domain/study/studySchemas";
import type { ElementTree, StudyTree } from "../domain/study/studyTree";
import type { I18n } from "../i18n/createI18n";
import { describeElementMarks } from "../i18n/describeResults";
import { describeSession } from "../i18n/describeSession";
import { getPaperSize } from "./paperSizes";
import type {
  ReportDetail,
  ReportElement,
  ReportModel,
  ReportOperation,
  ReportSections,
} from "./reportModel";

export interface ReportRequest {
  studyTree: StudyTree;
  sections: ReportSections;
  i18n: I18n;
  regionCode: string | null;
  exportDate: Date;
  photoBase64: string | null;
  hasDamagedData: boolean;
}

/** Returns the days of the first and the last session, or "" when there is none. */
function describeTimingDates({ operationTrees }: StudyTree, { formatter }: I18n): string {
  const isoDates = operationTrees
    .flatMap(({ sessions }) => sessions.map(({ startedAt }) => startedAt))
    .sort();
  const days = [...isoDates.slice(0, 1), ...isoDates.slice(-1)].map(formatter.formatDate);
  return [...new Set(days)].join(" – ");
}

function listDetails({ studyTree, i18n, exportDate }: ReportRequest): ReportDetail[] {
  const { t, formatter } = i18n;
  const { product = "", station = "", unit } = studyTree.study;
  return [
    { label: t("report.details.product"), value: product },
    { label: t("report.details.station"), value: station },
    { label: t("report.details.unit"), value: formatter.formatUnit(unit, 2) },
    { label: t("report.details.timed"), value: describeTimingDates(studyTree, i18n) },
    { label: t("report.details.exported"), value: formatter.formatDate(exportDate.toISOString()) },
  ].filter(({ value }) => value !== "");
}

function listOperations(studyTree: StudyTree, i18n: I18n): ReportOperation[] {
  const { study, operationTrees } = studyTree;
  const bottleneckIds = new Set(
    calculateStudyResult(studyTree).bottlenecks.map(({ operation }) => operation.id),
  );
  let elementCount = 0;
  let readingCount = 0;

  function buildElement(elementTree: ElementTree, sessions: readonly Session[]): ReportElement {
    const numberedReadings = listNumberedReadings(elementTree, sessions);
    const precedingReadingCount = readingCount;
    elementCount += 1;
    readingCount += numberedReadings.length;
    return {
      elementNumber: elementCount,
      precedingReadingCount,
      result: calculateElementResult(elementTree, study),
      marks: describeElementMarks(elementTree, i18n),
      numberedReadings,
    };
  }

  return operationTrees.map((operationTree, operationIndex) => {
    const { operation, elementTrees, sessions } = operationTree;
    return {
      operationNumber: operationIndex + 1,
      result: calculateOperationResult(operationTree, study),
      isBottleneck: bottleneckIds.has(operation.id),
      elements: elementTrees.map((elementTree) => buildElement(elementTree, sessions)),
      sessionTitlesById: new Map(
        sessions.map((session) => [session.id, describeSession(session, i18n)]),
      ),
    };
  });
}

function listFormulas({ study, operationTrees }: StudyTree, { t, formatter }: I18n): string[] {
  const unit = formatter.formatUnit(study.unit, 1);
  return [
    t("report.formulas.observed"),
    t("report.formulas.normal"),
    t("report.formulas.standard"),
    t("report.formulas.perUnit", { unit }),
    t("report.formulas.output", { unit }),
    ...(operationTrees.length > 1 ? [t("report.formulas.balance"), t("report.formulas.line")] : []),
  ];
}

function listMarkExplanations({ t, formatter }: I18n): string[] {
  return [
    t("report.marks.fewReadings", {
      mark: t("results.marks.fewReadings"),
      minimum: MIN_JUDGED_READING_COUNT,
    }),
    t("report.marks.precision", { target: formatter.formatPercent(TARGET_PRECISION_PERCENT) }),
    t("report.marks.outlier"),
    t("report.marks.excluded", { mark: t("results.marks.excluded") }),
    t("report.marks.incomplete", { mark: t("common.incomplete") }),
  ];
}

export function buildReportModel(request: ReportRequest): ReportModel {
  const { studyTree, sections, i18n } = request;
  return {
    i18n,
    paperSize: getPaperSize(request.regionCode),
    sections,
    study: studyTree.study,
    details: listDetails(request),
    photoBase64: sections.photo ? request.photoBase64 : null,
    damagedDataWarning: request.hasDamagedData ? i18n.t("report.damagedData") : null,
    result: calculateStudyResult(studyTree),
    operations: listOperations(studyTree, i18n),
    formulas: listFormulas(studyTree, i18n),
    markExplanations: listMarkExplanations(i18n),
  };
}

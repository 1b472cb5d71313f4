import type { I18n } from "../../i18n/createI18n";
import { describeCycleSize, describeIncompleteOperation } from "../../i18n/describeResults";
import { escapeMarkup, joinMarkup } from "../markup";
import type { ReportElement, ReportModel, ReportOperation } from "../reportModel";
import { splitIntoChunks } from "../splitIntoChunks";
import { MAX_TABLE_ROW_COUNT, renderBadge, renderText, renderWarning } from "./htmlFragments";

function renderHeaderRow({ study, i18n: { t, formatter } }: ReportModel): string {
  const timeUnit = formatter.timeDisplay;
  const labels = [
    t("report.columns.element"),
    t("results.columns.count"),
    `${t("results.columns.observed")} ${timeUnit}`,
    t("results.columns.rating"),
    `${t("results.columns.normal")} ${timeUnit}`,
    t("results.columns.frequency"),
    t("results.columns.allowance"),
    `${t("results.columns.standard")} ${timeUnit}`,
    `${timeUnit}/${formatter.formatUnit(study.unit, 1)}`,
  ];
  return `<tr>${joinMarkup(labels, (label) => renderText("th", label))}</tr>`;
}

function renderElementRow({ result, marks }: ReportElement, { formatter }: I18n): string {
  const { element } = result;
  const timePerUnit = formatter.formatTime(result.secondsPerUnit);
  const values = [
    String(result.validReadingCount),
    formatter.formatTime(result.observedSeconds),
    formatter.formatPercent(result.ratingPercent),
    formatter.formatTime(result.normalSeconds),
    formatter.formatFrequency(element),
    formatter.formatPercent(result.allowancePercent),
    formatter.formatTime(result.standardSeconds),
    // Parentheses mark a figure that the total omits.
    element.excluded && result.secondsPerUnit !== null ? `(${timePerUnit})` : timePerUnit,
  ];
  const badges = joinMarkup(marks, ({ label, tone }) => renderBadge(label, tone));
  return `<tr${element.excluded ? ' class="excluded"' : ""}><td>${escapeMarkup(element.name)}${badges}</td>${joinMarkup(values, (value) => `<td>${value}</td>`)}</tr>`;
}

function renderTotalRow({ result }: ReportOperation, { study, i18n }: ReportModel): string {
  const { t, formatter } = i18n;
  const cycleSize = describeCycleSize(result, study.unit, i18n);
  const totals = [
    `${formatter.formatMinutesPerUnit(result.minutesPerUnit)} ${formatter.formatMinutesPerUnitLabel(study.unit)}`,
    `${formatter.formatOutputPerHour(result.outputPerHour)} ${formatter.formatOutputLabel(study.unit)}`,
    t("report.timePerCycle", { time: formatter.formatTimeWithUnit(result.secondsPerCycle) }) +
      (cycleSize ? ` (${cycleSize})` : ""),
  ];
  return `<tr class="total"><td colspan="8">${escapeMarkup(totals.join(" · "))}</td><td>${formatter.formatTime(result.secondsPerUnit)}</td></tr>`;
}

/** Returns the blocks of an operation's standard-time table. */
export function renderElementTables(operation: ReportOperation, model: ReportModel): string[] {
  const warning = renderWarning(describeIncompleteOperation(operation.result, model.i18n));
  if (operation.elements.length === 0) return [warning];

  const headerRow = renderHeaderRow(model);
  return splitIntoChunks(operation.elements, MAX_TABLE_ROW_COUNT).map((elements, index, chunks) => {
    const isLast = index === chunks.length - 1;
    const rows = joinMarkup(elements, (element) => renderElementRow(element, model.i18n));
    const totalRow = isLast ? renderTotalRow(operation, model) : "";
    return `<table class="elements"><thead>${headerRow}</thead><tbody>${rows}${totalRow}</tbody></table>${isLast ? warning : ""}`;
  });
}

import { escapeMarkup, joinMarkup } from "../markup";
import { PAGE_LAYOUTS } from "../paperSizes";
import type { ReportModel, ReportOperation } from "../reportModel";
import {
  prependHeading,
  renderBlocks,
  renderOperationBadges,
  renderText,
  renderWarning,
} from "./htmlFragments";
import { renderBottleneckBlocks } from "./renderBottleneckBlocks";
import { renderElementTables } from "./renderElementTables";
import { renderOverview } from "./renderOverview";
import { renderReadingGrids } from "./renderReadingGrids";
import { renderReportCss } from "./renderReportCss";
import { renderScatterCharts } from "./renderScatterCharts";

const MAX_LARGE_TITLE_LENGTH = 36;

const LOGO_SVG =
  '<svg viewBox="0 0 96 96"><rect width="96" height="96" rx="22" fill="#1c1917"/><g fill="none" stroke-linecap="round">' +
  '<path d="M65.7 35.3A25 25 0 1 0 65.7 70.7" stroke="#fbbf24" stroke-width="9"/><path d="M41 15h14" stroke="#fbbf24" stroke-width="7"/>' +
  '<path d="M48 53h25" stroke="#fafaf9" stroke-width="5.5"/></g><circle cx="48" cy="53" r="6" fill="#fafaf9"/></svg>';

function renderHeader({
  study,
  details,
  sections,
  photoBase64,
  damagedDataWarning,
  i18n,
}: ReportModel): string {
  return [
    `<header><div>${renderText("p", i18n.t("report.title"), "eyebrow")}`,
    renderText("h1", study.title, study.title.length > MAX_LARGE_TITLE_LENGTH ? "long" : undefined),
    `<dl>${joinMarkup(details, ({ label, value }) => `<div>${renderText("dt", label)}${renderText("dd", value)}</div>`)}</dl></div>`,
    photoBase64 === null
      ? ""
      : `<img class="${sections.summary ? "" : "large"}" alt="" src="data:image/jpeg;base64,${photoBase64}">`,
    `</header>${renderWarning(damagedDataWarning)}`,
  ].join("");
}

function renderNotes({ study, i18n }: ReportModel): string {
  return study.notes
    ? renderBlocks([
        renderText("h3", i18n.t("report.notes")) + renderText("p", study.notes, "notes"),
      ])
    : "";
}

function renderFooter({ formulas }: ReportModel): string {
  return renderBlocks([
    `<footer>${renderText("p", formulas.join(" "))}${LOGO_SVG}Centimin</footer>`,
  ]);
}

function renderOperationBlocks(
  operation: ReportOperation,
  blocks: readonly string[],
  { i18n }: ReportModel,
): string {
  const heading = `<h2>${escapeMarkup(operation.result.operation.name)}${renderOperationBadges(operation, i18n)}</h2>`;
  return renderBlocks(prependHeading(heading, blocks));
}

function renderOperation(operation: ReportOperation, model: ReportModel): string {
  const { sections, i18n } = model;
  const blocks = [
    ...(sections.summary ? renderElementTables(operation, model) : []),
    ...(sections.readings ? renderReadingGrids(operation, i18n) : []),
    ...(sections.chart ? renderScatterCharts(operation, i18n) : []),
  ];
  return renderOperationBlocks(operation, blocks, model);
}

function renderBottleneck(model: ReportModel): string {
  const bottleneck = model.operations.find(({ isBottleneck }) => isBottleneck);
  return bottleneck
    ? renderOperationBlocks(bottleneck, renderBottleneckBlocks(bottleneck, model), model)
    : "";
}

function renderLegend({ sections, markExplanations, i18n: { t } }: ReportModel): string {
  const lines = [
    ...(sections.summary ? markExplanations : []),
    ...(sections.readings || sections.chart ? [t("report.marks.flagged")] : []),
    ...(sections.chart ? [t("report.marks.meanLine")] : []),
  ];
  if (lines.length === 0) return "";
  return renderBlocks([
    renderText("h3", t("report.marks.title")) +
      joinMarkup(lines, (line) => renderText("p", line, "legend")),
  ]);
}

function renderBody(model: ReportModel): string {
  const header = renderHeader(model);
  const overview = model.sections.summary ? renderOverview(model) : "";
  const notes = renderNotes(model);
  const footer = renderFooter(model);
  const details =
    joinMarkup(model.operations, (operation) => renderOperation(operation, model)) +
    renderLegend(model);

  // A line gets a first page of its own. Anything shorter flows as one document.
  return model.sections.summary && model.operations.length > 1
    ? `<div class="overview">${header}${overview}${renderBottleneck(model)}${notes}</div>${footer}${details}`
    : `${header}${overview}${notes}${details}${footer}`;
}

/** Returns a self-contained document: it has no script and references no external resource. */
export function renderReportHtml(model: ReportModel): string {
  return [
    `<!DOCTYPE html><html lang="${model.i18n.language}"><head><meta charset="utf-8">`,
    '<meta name="viewport" content="width=device-width, initial-scale=1">',
    renderText("title", model.study.title),
    `<style>${renderReportCss(PAGE_LAYOUTS[model.paperSize])}</style></head>`,
    `<body>${renderBody(model)}</body></html>`,
  ].join("");
}

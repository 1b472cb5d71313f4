import { describeIncompleteStudy } from "../../i18n/describeResults";
import type { ReportModel, ReportOperation } from "../reportModel";
import {
  prependHeading,
  renderBlocks,
  renderOperationBadges,
  renderText,
  renderWarning,
} from "./htmlFragments";

/** Above this count each bar shares a line with its name, so that 25 fit on the first page. */
const MAX_FULL_WIDTH_BAR_COUNT = 12;
const MAX_NAMED_BOTTLENECK_COUNT = 2;

function renderFigure(label: string, value: string, caption: string): string {
  return `<div>${renderText("p", label, "muted")}${renderText("b", value)}${renderText("p", caption, "muted")}</div>`;
}

function describeBottleneck({ result: { bottlenecks }, i18n: { t } }: ReportModel): string {
  if (bottlenecks.length === 0) return t("results.bottleneck");
  const names =
    bottlenecks.length > MAX_NAMED_BOTTLENECK_COUNT
      ? t("results.operationCount", { count: bottlenecks.length })
      : bottlenecks.map(({ operation }) => operation.name).join(", ");
  return t("report.namedBottleneck", { names });
}

function renderFigures(model: ReportModel): string {
  const { result, study, operations } = model;
  const { t, formatter } = model.i18n;
  const isLine = operations.length > 1;
  const minutesLabel = formatter.formatMinutesPerUnitLabel(study.unit);
  const figures = [
    renderFigure(
      describeBottleneck(model),
      formatter.formatMinutesPerUnit(result.bottleneckMinutes),
      minutesLabel,
    ),
    renderFigure(
      t(isLine ? "results.lineOutput" : "results.output"),
      formatter.formatOutputPerHour(result.bottlenecks[0]?.outputPerHour ?? null),
      formatter.formatOutputLabel(study.unit),
    ),
    renderFigure(
      t("results.standardTime"),
      formatter.formatMinutesPerUnit(result.minutesPerUnit),
      minutesLabel,
    ),
  ];
  if (isLine) {
    const caption = t("results.operationCount", { count: operations.length });
    figures.push(
      renderFigure(
        t("results.balance"),
        formatter.formatPercent(result.balancePercent, 1),
        caption,
      ),
    );
  }
  return `<div class="figures">${figures.join("")}</div>`;
}

function renderOperationBar(operation: ReportOperation, { result, i18n }: ReportModel): string {
  const { formatter } = i18n;
  const { minutesPerUnit, outputPerHour } = operation.result;
  const { bottleneckMinutes } = result;
  const isTimed = minutesPerUnit !== null && bottleneckMinutes !== null;
  return [
    `<div class="operation${operation.isBottleneck ? " bottleneck" : ""}"><div class="label">`,
    renderText("span", operation.result.operation.name, "name"),
    renderOperationBadges(operation, i18n),
    '</div><div class="track">',
    isTimed ? `<div style="width:${(100 * minutesPerUnit) / bottleneckMinutes}%"></div>` : "",
    "</div>",
    renderText("span", isTimed ? `${formatter.formatOutputPerHour(outputPerHour)}/h` : "", "muted"),
    renderText("b", formatter.formatMinutesPerUnit(minutesPerUnit) + (isTimed ? " min" : "")),
    "</div>",
  ].join("");
}

function renderOperationBars(model: ReportModel): string {
  const { operations, study } = model;
  const { t, formatter } = model.i18n;
  const heading = renderText(
    "h2",
    t("results.minutesPerUnit", { unit: formatter.formatUnit(study.unit, 1) }),
  );
  const bars = operations.map((operation) => renderOperationBar(operation, model));
  const className = operations.length > MAX_FULL_WIDTH_BAR_COUNT ? "compact" : "";
  return `<div class="${className}">${renderBlocks(prependHeading(heading, bars))}</div>`;
}

/** The study's key figures and, for a line, one bar per operation. */
export function renderOverview(model: ReportModel): string {
  return (
    renderFigures(model) +
    renderWarning(describeIncompleteStudy(model.result, model.i18n)) +
    (model.operations.length > 1 ? renderOperationBars(model) : "")
  );
}

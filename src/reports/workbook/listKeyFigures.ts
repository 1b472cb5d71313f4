import { MISSING_VALUE } from "../../i18n/createFormatter";
import type { ReportModel } from "../reportModel";
import type { Cell } from "../xlsx/sheetTypes";
import { joinBottleneckNames, type OperationTableRange } from "./buildOperationTable";
import {
  buildFormulaCell,
  buildMinutesFigure,
  buildOutputFigure,
  type Figure,
  guardFormula,
  QUOTIENT_HALF_UP_FACTOR,
  quoteFormulaText,
} from "./cells";

interface KeyFigure {
  label: string;
  cell: Cell;
}

/** The study's results, as formulas over the operations' rows. */
export function listKeyFigures(
  table: OperationTableRange,
  { result, study, operations, i18n }: ReportModel,
): KeyFigure[] {
  const { t, formatter } = i18n;
  const minutes = table.getColumn("minutes");
  const isTimed = `COUNT(${minutes})>0`;
  const isLine = operations.length > 1;
  const minutesLabel = formatter.formatMinutesPerUnitLabel(study.unit);
  const buildCell = (figure: Figure, formula: string): Cell =>
    buildFormulaCell(figure, guardFormula(isTimed, formula), "figure");

  const balance: KeyFigure = {
    label: t("results.balance"),
    cell: buildCell(
      {
        value: result.balancePercent === null ? null : result.balancePercent / 100,
        numberFormat: "0.0%",
      },
      `SUM(${minutes})/(ROWS(${minutes})*MAX(${minutes}))*${QUOTIENT_HALF_UP_FACTOR}`,
    ),
  };
  return [
    {
      label: t("results.bottleneck"),
      cell: {
        value: joinBottleneckNames(operations) || MISSING_VALUE,
        formula: guardFormula(isTimed, table.getCell("bottleneckNames", table.lastRowNumber)),
        style: "figure",
      },
    },
    {
      label: `${t("results.bottleneck")} (${minutesLabel})`,
      cell: buildCell(buildMinutesFigure(result.bottleneckMinutes), `MAX(${minutes})`),
    },
    {
      label: `${t(isLine ? "results.lineOutput" : "results.output")} (${formatter.formatOutputLabel(study.unit)})`,
      cell: buildCell(
        buildOutputFigure(result.bottlenecks[0]?.outputPerHour ?? null),
        `60/MAX(${minutes})*${QUOTIENT_HALF_UP_FACTOR}`,
      ),
    },
    {
      label: `${t("results.standardTime")} (${minutesLabel})`,
      cell: buildCell(buildMinutesFigure(result.minutesPerUnit), `SUM(${minutes})`),
    },
    ...(isLine ? [balance] : []),
    {
      label: "",
      cell: {
        value: operations.some((operation) => operation.result.isIncomplete)
          ? t("report.partialFigures")
          : "",
        formula: `IF(SUM(${table.getColumn("isIncomplete")})>0,${quoteFormulaText(t("report.partialFigures"))},"")`,
        style: "warningText",
      },
    },
  ];
}

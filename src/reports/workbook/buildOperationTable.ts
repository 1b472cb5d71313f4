import { convertToTimeUnit } from "../../domain/numbers/timeUnits";
import type { ReportModel, ReportOperation } from "../reportModel";
import type { Cell } from "../xlsx/sheetTypes";
import { type ElementColumn, getElementsColumnReference } from "./buildElementsSheet";
import {
  buildFormulaCell,
  buildMinutesFigure,
  buildOutputFigure,
  buildTextCell,
  buildTimeFigure,
  guardFormula,
  QUOTIENT_HALF_UP_FACTOR,
  quoteFormulaText,
} from "./cells";

/** In the order of the cells of `buildOperationRow`. The last three are hidden. */
const OPERATION_COLUMNS = {
  operationNumber: "A",
  name: "B",
  minutes: "C",
  unitsPerCycle: "E",
  isBottleneck: "H",
  isIncomplete: "I",
  bottleneckNames: "J",
};

type OperationColumn = keyof typeof OPERATION_COLUMNS;

/** The app compares operations at 12 significant digits. */
const TIE_TOLERANCE = "1E-12";

/** The position of the operations' rows in the Summary sheet. */
export class OperationTableRange {
  readonly lastRowNumber: number;

  constructor(
    readonly firstRowNumber: number,
    operationCount: number,
  ) {
    this.lastRowNumber = firstRowNumber + Math.max(operationCount, 1) - 1;
  }

  getColumn(column: OperationColumn): string {
    const letter = OPERATION_COLUMNS[column];
    return `$${letter}$${this.firstRowNumber}:$${letter}$${this.lastRowNumber}`;
  }

  getCell(column: OperationColumn, rowNumber: number): string {
    return `$${OPERATION_COLUMNS[column]}${rowNumber}`;
  }
}

export function joinBottleneckNames(operations: readonly ReportOperation[]): string {
  return operations
    .filter(({ isBottleneck }) => isBottleneck)
    .map(({ result }) => result.operation.name)
    .join(", ");
}

function buildHeaderRow({ study, i18n: { t, formatter } }: ReportModel): Cell[] {
  return [
    buildTextCell(t("report.columns.number"), "numberHeader"),
    buildTextCell(t("report.columns.operation"), "textHeader"),
    buildTextCell(formatter.formatMinutesPerUnitLabel(study.unit), "numberHeader"),
    buildTextCell(formatter.formatOutputLabel(study.unit), "numberHeader"),
    buildTextCell(
      t("report.columns.unitsPerCycle", { units: formatter.formatUnit(study.unit, 2) }),
      "numberHeader",
    ),
    buildTextCell(`${t("results.perCycle")} (${formatter.timeDisplay})`, "numberHeader"),
    buildTextCell(t("report.columns.status"), "textHeader"),
  ];
}

function buildOperationRow(
  { operationNumber, result, isBottleneck }: ReportOperation,
  table: OperationTableRange,
  model: ReportModel,
): Cell[] {
  const { t, formatter } = model.i18n;
  const rowNumber = table.firstRowNumber + operationNumber - 1;
  const getCell = (column: OperationColumn): string => table.getCell(column, rowNumber);
  const getElements = (column: ElementColumn): string =>
    getElementsColumnReference(column, model.i18n);

  const countedCriteria = `${getElements("operationNumber")},${getCell("operationNumber")},${getElements("excluded")},"<>1"`;
  const countedCount = `COUNTIFS(${countedCriteria})`;
  const timedCount = `COUNTIFS(${countedCriteria},${getElements("perUnit")},">0")`;
  const cycleFrequencyN = `_xlfn.MINIFS(${getElements("frequencyN")},${countedCriteria})`;
  const cycleOccurrenceCount = `_xlfn.MINIFS(${getElements("occurrenceCount")},${countedCriteria},${getElements("frequencyN")},${cycleFrequencyN})`;
  const timeUnitsPerMinute = convertToTimeUnit(60, formatter.timeDisplay);
  const minutes = getCell("minutes");
  const isTimed = `ISNUMBER(${minutes})`;
  const earlierNames = table.getCell("bottleneckNames", rowNumber - 1);
  const [bottleneckLabel, incompleteLabel] = [t("results.bottleneck"), t("common.incomplete")];

  return [
    { value: operationNumber, style: "number" },
    buildTextCell(result.operation.name),
    buildFormulaCell(
      buildMinutesFigure(result.minutesPerUnit),
      guardFormula(
        `${timedCount}>0`,
        `SUMIFS(${getElements("perUnit")},${countedCriteria})/${timeUnitsPerMinute}`,
      ),
      "result",
    ),
    buildFormulaCell(
      buildOutputFigure(result.outputPerHour),
      guardFormula(isTimed, `60/${minutes}*${QUOTIENT_HALF_UP_FACTOR}`),
    ),
    {
      value: result.unitsPerCycle,
      formula: `IF(${countedCount}>0,${cycleFrequencyN}/${cycleOccurrenceCount},1)`,
      style: "number",
    },
    buildFormulaCell(
      buildTimeFigure(result.secondsPerCycle, formatter.timeDisplay),
      guardFormula(isTimed, `${minutes}*${timeUnitsPerMinute}*${getCell("unitsPerCycle")}`),
    ),
    {
      value: [isBottleneck && bottleneckLabel, result.isIncomplete && incompleteLabel]
        .filter(Boolean)
        .join(", "),
      formula:
        `IF(${getCell("isBottleneck")}=1,${quoteFormulaText(bottleneckLabel)}&IF(${getCell("isIncomplete")}=1,", ",""),"")` +
        `&IF(${getCell("isIncomplete")}=1,${quoteFormulaText(incompleteLabel)},"")`,
      style: "remark",
    },
    {
      value: Number(isBottleneck),
      formula: `IF(AND(${isTimed},${minutes}>=MAX(${table.getColumn("minutes")})*(1-${TIE_TOLERANCE})),1,0)`,
      style: "number",
    },
    {
      value: Number(result.isIncomplete),
      formula: `IF(AND(${isTimed},${timedCount}=${countedCount}),0,1)`,
      style: "number",
    },
    // Each row appends its name to the row above, because TEXTJOIN would need an array formula.
    {
      value: joinBottleneckNames(model.operations.slice(0, operationNumber)),
      formula: `${earlierNames}&IF(${getCell("isBottleneck")}=1,IF(${earlierNames}="","",", ")&${getCell("name")},"")`,
      style: "text",
    },
  ];
}

/** Returns a header row, then one row per operation. */
export function buildOperationTable(table: OperationTableRange, model: ReportModel): Cell[][] {
  return [
    buildHeaderRow(model),
    ...model.operations.map((operation) => buildOperationRow(operation, table, model)),
  ];
}

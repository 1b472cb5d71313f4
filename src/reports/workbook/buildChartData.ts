import { listReadingNumberTicks } from "../../domain/chart/chartAxes";
import { convertSecondsToUnit } from "../../domain/numbers/timeUnits";
import type { ReportElement, ReportModel } from "../reportModel";
import type { Cell, CellRange, ScatterChart, ScatterSeries, Sheet } from "../xlsx/sheetTypes";
import { quoteSheetName } from "../xlsx/writeCellArchive";
import { getReadingsSheetReferences } from "./buildReadingsSheet";

const MAX_X_TICK_COUNT = 14;
/**
 * Both series of points share the times. In the series that a reading does not belong to, its x lies
 * left of the axis, so an edited flag moves the point without filling the sheet with #N/A.
 */
const OFF_AXIS_X = -1;
const DATA_COLUMNS = ["A", "B", "C"] as const;
const [X_COLUMN, FLAGGED_X_COLUMN, Y_COLUMN] = DATA_COLUMNS;

type DataColumn = (typeof DATA_COLUMNS)[number];

interface ChartData {
  /** Hidden. For each element, a row per reading and then the two ends of the mean line. */
  dataSheet: Sheet;
  /** `chartsByOperation[i]` holds the charts of `model.operations[i]`. */
  chartsByOperation: ScatterChart[][];
}

function buildDataCell(value: number, formula?: string): Cell {
  return { value, formula, style: "number" };
}

export function buildChartData({ operations, sections, i18n }: ReportModel): ChartData {
  const { t, formatter } = i18n;
  const name = t("report.sheets.chartData");
  const readingsSheet = getReadingsSheetReferences(i18n);
  const rows: Cell[][] = [];
  let readingCount = 0;

  /** Returns the last `rowCount` cells of `column`. */
  function getRange(column: DataColumn, rowCount: number): CellRange {
    const columnIndex = DATA_COLUMNS.indexOf(column);
    return {
      reference: `${quoteSheetName(name)}!$${column}$${rows.length - rowCount + 1}:$${column}$${rows.length}`,
      cachedValues: rows.slice(-rowCount).map((row) => Number(row[columnIndex]?.value)),
    };
  }

  function addPoints({ numberedReadings }: ReportElement): [ScatterSeries, ScatterSeries] {
    const buildCell = (value: number, formula: string): Cell =>
      buildDataCell(value, sections.readings ? formula : undefined);
    for (const { reading, readingNumber } of numberedReadings) {
      const isFlagged = `${readingsSheet.getCell("flag", readingCount)}=1`;
      rows.push([
        buildCell(
          reading.flagged ? OFF_AXIS_X : readingNumber,
          `IF(${isFlagged},${OFF_AXIS_X},${readingNumber})`,
        ),
        buildCell(
          reading.flagged ? readingNumber : OFF_AXIS_X,
          `IF(${isFlagged},${readingNumber},${OFF_AXIS_X})`,
        ),
        buildCell(
          convertSecondsToUnit(reading.durationMs / 1000, formatter.timeDisplay),
          readingsSheet.getCell("time", readingCount),
        ),
      ]);
      readingCount += 1;
    }
    const pointCount = numberedReadings.length;
    const y = getRange(Y_COLUMN, pointCount);
    return [
      { kind: "valid", name: t("chart.legend.reading"), x: getRange(X_COLUMN, pointCount), y },
      {
        kind: "flagged",
        name: t("chart.legend.abnormal"),
        x: getRange(FLAGGED_X_COLUMN, pointCount),
        y,
      },
    ];
  }

  function addMeanLine(
    meanSeconds: number,
    { x, y }: ScatterSeries,
    xAxisMax: number,
  ): ScatterSeries {
    const meanCell = buildDataCell(
      convertSecondsToUnit(meanSeconds, formatter.timeDisplay),
      `AVERAGEIFS(${y.reference},${x.reference},">0")`,
    );
    for (const endX of [0, xAxisMax])
      rows.push([buildDataCell(endX), buildDataCell(OFF_AXIS_X), meanCell]);
    return {
      kind: "mean",
      name: t("chart.legend.mean"),
      x: getRange(X_COLUMN, 2),
      y: getRange(Y_COLUMN, 2),
    };
  }

  function addChart(element: ReportElement): ScatterChart {
    const { observedSeconds } = element.result;
    const xAxisMax = element.numberedReadings.length + 1;
    const pointSeries = addPoints(element);
    return {
      title: element.result.element.name,
      xAxisTitle: t("chart.axis.reading"),
      yAxisTitle: t(`common.timeUnits.${formatter.timeDisplay}`),
      xAxisMax,
      xAxisStep: listReadingNumberTicks(xAxisMax, MAX_X_TICK_COUNT)[0] ?? 1,
      series:
        observedSeconds === null
          ? pointSeries
          : [...pointSeries, addMeanLine(observedSeconds, pointSeries[0], xAxisMax)],
    };
  }

  const chartsByOperation = operations.map(({ elements }) =>
    elements.filter(({ numberedReadings }) => numberedReadings.length > 0).map(addChart),
  );
  return {
    dataSheet: {
      name,
      rows,
      columnWidths: DATA_COLUMNS.map(() => 12),
      frozenRowCount: 0,
      isHidden: true,
    },
    chartsByOperation,
  };
}

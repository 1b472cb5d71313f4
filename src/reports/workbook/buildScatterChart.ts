import { listReadingNumberTicks } from "../../domain/chart/chartAxes";
import { convertToTimeUnit } from "../../domain/numbers/timeUnits";
import type { ReportElement, ReportModel } from "../reportModel";
import type { CellRange, ScatterChart, ScatterSeries } from "../xlsx/sheetTypes";
import { quoteSheetName } from "../xlsx/writeCellArchive";
import { getPointX, getXAxisMax } from "./buildChartSourceCells";
import {
  getElementRange,
  getReadingRowNumber,
  getReadingsSheetName,
  READING_COLUMNS,
  type ReadingColumn,
} from "./readingsSheetLayout";

const MAX_X_TICK_COUNT = 14;

export function buildScatterChart(element: ReportElement, model: ReportModel): ScatterChart {
  const { t, formatter } = model.i18n;
  const { numberedReadings, result } = element;
  const sheetName = quoteSheetName(getReadingsSheetName(model));
  const firstRowNumber = getReadingRowNumber(element, 1);
  const xAxisMax = getXAxisMax(element);

  const buildPointRange = (column: ReadingColumn, cachedValues: number[]): CellRange => ({
    reference: `${sheetName}!${getElementRange(column, element)}`,
    cachedValues,
  });
  const buildMeanRange = (
    start: ReadingColumn,
    end: ReadingColumn,
    cachedValues: number[],
  ): CellRange => ({
    reference: `${sheetName}!$${READING_COLUMNS[start]}$${firstRowNumber}:$${READING_COLUMNS[end]}$${firstRowNumber}`,
    cachedValues,
  });

  const y = buildPointRange(
    "time",
    numberedReadings.map(({ reading }) =>
      convertToTimeUnit(reading.durationMs / 1000, formatter.timeDisplay),
    ),
  );
  const validX = buildPointRange(
    "validX",
    numberedReadings.map((point) => getPointX(point, false)),
  );
  const flaggedX = buildPointRange(
    "flaggedX",
    numberedReadings.map((point) => getPointX(point, true)),
  );
  const series: ScatterSeries[] = [
    { kind: "valid", name: t("chart.legend.reading"), x: validX, y },
    { kind: "flagged", name: t("chart.legend.abnormal"), x: flaggedX, y },
  ];
  if (result.observedSeconds !== null) {
    const mean = convertToTimeUnit(result.observedSeconds, formatter.timeDisplay);
    series.push({
      kind: "mean",
      name: t("chart.legend.mean"),
      x: buildMeanRange("meanStartX", "meanEndX", [0, xAxisMax]),
      y: buildMeanRange("meanStartY", "meanEndY", [mean, mean]),
    });
  }

  return {
    title: result.element.name,
    xAxisTitle: t("chart.axis.reading"),
    yAxisTitle: t(`common.timeUnits.${formatter.timeDisplay}`),
    xAxisMax,
    xAxisStep: listReadingNumberTicks(xAxisMax, MAX_X_TICK_COUNT)[0] ?? 1,
    // With identical times, an automatic axis would span only the float error of their mean.
    isYAxisFromZero: new Set(y.cachedValues).size === 1,
    series,
  };
}

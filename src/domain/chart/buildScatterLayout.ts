import { getTrimmedDecimalCount } from "../numbers/decimalCounts";
import { formatDecimal } from "../numbers/formatDecimal";
import { roundDecimalHalfUp } from "../numbers/roundDecimalHalfUp";
import { convertToTimeUnit } from "../numbers/timeUnits";
import type { DecimalSeparator, TimeDisplay } from "../preferences/preferencesSchema";
import type { NumberedReading } from "../readings/groupReadingsBySession";
import { buildValueAxis, listReadingNumberTicks } from "./chartAxes";
import { buildCrossPath, buildDotPath, type ChartPosition } from "./markerPaths";

const DIGIT_WIDTH_RATIO = 0.64;
const LABEL_GAP = 8;
const MAX_TICK_DECIMAL_COUNT = 6;
const MIN_DOT_DIAMETER = 3;
const MAX_DOT_DIAMETER = 8;

export interface ScatterOptions {
  numberedReadings: readonly NumberedReading[];
  /** Null when every reading is flagged. */
  meanSeconds: number | null;
  timeDisplay: TimeDisplay;
  separator: DecimalSeparator;
  width: number;
  height: number;
  /** The tick labels' size, which sets the margins. Axis titles lie outside the layout. */
  fontSize: number;
}

interface ScatterPoint extends NumberedReading, ChartPosition {}

/** `x` and `y` anchor the label's baseline: at its middle on the x axis, at its end on the y axis. */
export interface AxisTick extends ChartPosition {
  label: string;
}

export interface ScatterLayout {
  plot: { left: number; right: number; top: number; bottom: number };
  xTicks: AxisTick[];
  yTicks: AxisTick[];
  gridPath: string;
  meanY: number | null;
  points: ScatterPoint[];
  /** Unflagged readings. Stroke it `dotDiameter` wide with round line caps. */
  dotPath: string;
  dotDiameter: number;
  /** Flagged readings. Stroke it about 2 wide. */
  crossPath: string;
}

/** Lays out readings by number (x) and duration (y). Returns null when there is no reading. */
export function buildScatterLayout(options: ScatterOptions): ScatterLayout | null {
  const { numberedReadings, meanSeconds, timeDisplay, separator, fontSize } = options;
  const readingCount = numberedReadings.length;
  if (readingCount === 0) return null;

  let minMs = Infinity;
  let maxMs = 0;
  for (const { reading } of numberedReadings) {
    minMs = Math.min(minMs, reading.durationMs);
    maxMs = Math.max(maxMs, reading.durationMs);
  }
  const convertMs = (ms: number): number => convertToTimeUnit(ms / 1000, timeDisplay);
  const axis = buildValueAxis(convertMs(minMs), convertMs(maxMs));
  const tickDecimalCount = getTrimmedDecimalCount(axis.step, MAX_TICK_DECIMAL_COUNT);
  const formatTick = (value: number): string => formatDecimal(value, tickDecimalCount, separator);

  const digitWidth = fontSize * DIGIT_WIDTH_RATIO;
  const xLabelWidth = String(readingCount).length * digitWidth;
  const plot = {
    left: Math.ceil(formatTick(axis.max).length * digitWidth) + LABEL_GAP,
    right: options.width - Math.ceil(xLabelWidth / 2),
    top: fontSize,
    bottom: options.height - fontSize - LABEL_GAP - 2,
  };
  const plotWidth = plot.right - plot.left;
  const columnWidth = plotWidth / readingCount;
  const getX = (readingNumber: number): number =>
    roundDecimalHalfUp(plot.left + (readingNumber - 0.5) * columnWidth, 1);
  const yScale = (plot.bottom - plot.top) / (axis.max - axis.min);
  const getY = (value: number): number =>
    roundDecimalHalfUp(plot.bottom - (value - axis.min) * yScale, 1);

  const points = numberedReadings.map(({ reading, readingNumber }) => ({
    reading,
    readingNumber,
    x: getX(readingNumber),
    y: getY(convertMs(reading.durationMs)),
  }));
  const maxXTickCount = Math.max(Math.floor(plotWidth / (xLabelWidth + fontSize / 2)), 1);
  const dotDiameter = Math.round(
    Math.min(Math.max(3 * Math.sqrt(Math.max(columnWidth, 0)), MIN_DOT_DIAMETER), MAX_DOT_DIAMETER),
  );

  return {
    plot,
    xTicks: listReadingNumberTicks(readingCount, maxXTickCount).map((readingNumber) => ({
      x: getX(readingNumber),
      y: plot.bottom + LABEL_GAP + fontSize,
      label: String(readingNumber),
    })),
    yTicks: axis.tickValues.map((value) => ({
      x: plot.left - LABEL_GAP,
      y: roundDecimalHalfUp(getY(value) + fontSize * 0.35, 1),
      label: formatTick(value),
    })),
    gridPath: axis.tickValues.map((value) => `M${plot.left} ${getY(value)}H${plot.right}`).join(""),
    meanY: meanSeconds === null ? null : getY(convertToTimeUnit(meanSeconds, timeDisplay)),
    points,
    dotPath: buildDotPath(points.filter(({ reading }) => !reading.flagged)),
    dotDiameter,
    crossPath: buildCrossPath(
      points.filter(({ reading }) => reading.flagged),
      dotDiameter / 2 + 1,
    ),
  };
}

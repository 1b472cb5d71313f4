import type { CellStyleName } from "./renderStylesXml";

export interface Cell {
  /** With `formula`, the cached result. */
  value: string | number;
  /** Without the leading "=". It never contains users' text. */
  formula?: string;
  style: CellStyleName;
  numberFormat?: string;
}

export type Row = readonly (Cell | undefined)[];

export interface CellRange {
  /** Absolute and sheet-qualified, such as `'Data'!$A$2:$A$9`. */
  reference: string;
  /** Viewers that do not calculate draw the chart from these. */
  cachedValues: readonly number[];
}

export interface ScatterSeries {
  kind: "valid" | "flagged" | "mean";
  name: string;
  x: CellRange;
  y: CellRange;
}

export interface ScatterChart {
  title: string;
  xAxisTitle: string;
  yAxisTitle: string;
  /** The x axis runs from 0 to this value. Points outside it are not drawn. */
  xAxisMax: number;
  xAxisStep: number;
  /** Otherwise the y axis is automatic at both ends, so that it follows edits. */
  isYAxisFromZero: boolean;
  series: readonly ScatterSeries[];
}

/** The zero-based top-left cell, and the size. */
interface DrawingFrame {
  columnIndex: number;
  rowIndex: number;
  widthPt: number;
  heightPt: number;
}

export type Drawing =
  | { kind: "chart"; frame: DrawingFrame; chart: ScatterChart }
  | { kind: "jpeg"; frame: DrawingFrame; bytes: Uint8Array };

export interface Sheet {
  name: string;
  rows: readonly Row[];
  /** In characters. A width of 0 hides the column. */
  columnWidths: readonly number[];
  /** Keyed by zero-based row index. */
  rowHeightsPt?: ReadonlyMap<number, number>;
  mergedRanges?: readonly string[];
  /** These rows also repeat on each printed page. */
  frozenRowCount: number;
  isHidden?: boolean;
  isLandscape?: boolean;
  /** Turns `range` red where `formula`, written for its first row, is true. */
  highlight?: { range: string; formula: string };
  dataBarRange?: string;
  /** Accepts only 0 and 1. */
  flagRange?: string;
  /** Zero-based indexes of the rows that start a printed page. */
  pageBreakRowIndexes?: readonly number[];
  drawings?: readonly Drawing[];
}

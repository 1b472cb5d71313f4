import { utils } from "xlsx/dist/xlsx.mini.min";

import type { Cell, Row, Sheet } from "../xlsx/sheetTypes";

export const ROW_HEIGHT_PT = 18;
const FONT_SCALES: Partial<Record<Cell["style"], number>> = {
  title: 1.9,
  figure: 1.4,
  heading: 1.2,
  value: 1.1,
};
const LINE_HEIGHT_PT = 13;
const INDENT_WIDTH = 3;

/** A cell that covers `columnCount` columns. */
interface Span {
  cell: Cell;
  columnCount: number;
}

/** Lays out a sheet from top to bottom, like a page. */
export class PageSheetBuilder {
  private readonly rows: Row[] = [];
  private readonly mergedRanges: string[] = [];
  private readonly rowHeightsPt = new Map<number, number>();

  constructor(private readonly columnWidths: readonly number[]) {}

  get rowCount(): number {
    return this.rows.length;
  }

  /** Adds a row with an explicit height, because Excel does not fit a row to its merged cells. */
  addSpans(...spans: Span[]): void {
    const rowIndex = this.rows.length;
    const row: (Cell | undefined)[] = [];
    let textHeightPt = LINE_HEIGHT_PT;
    let columnIndex = 0;
    for (const { cell, columnCount } of spans) {
      const endIndex = columnIndex + columnCount;
      const width = this.columnWidths
        .slice(columnIndex, endIndex)
        .reduce((sum, value) => sum + value, -INDENT_WIDTH);
      const fontScale = FONT_SCALES[cell.style] ?? 1;
      const lineCount =
        typeof cell.value === "string" && width > 0
          ? Math.ceil((cell.value.length * fontScale) / width)
          : 1;
      textHeightPt = Math.max(textHeightPt, lineCount * LINE_HEIGHT_PT * fontScale);
      if (columnCount > 1) {
        this.mergedRanges.push(
          utils.encode_range({ r: rowIndex, c: columnIndex }, { r: rowIndex, c: endIndex - 1 }),
        );
      }
      row[columnIndex] = cell;
      columnIndex = endIndex;
    }
    this.rowHeightsPt.set(rowIndex, textHeightPt + ROW_HEIGHT_PT - LINE_HEIGHT_PT);
    this.rows.push(row);
  }

  addBlankRow(): void {
    this.addSpans();
  }

  getContents(): Pick<Sheet, "rows" | "columnWidths" | "mergedRanges" | "rowHeightsPt"> {
    const { rows, columnWidths, mergedRanges, rowHeightsPt } = this;
    return { rows, columnWidths, mergedRanges, rowHeightsPt };
  }
}

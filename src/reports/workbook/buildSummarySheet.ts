import { strToU8 } from "fflate";

import type { ReportModel } from "../reportModel";
import { readJpegSize } from "../xlsx/readJpegSize";
import type { CellStyleName } from "../xlsx/renderStylesXml";
import type { Cell, Drawing, Sheet } from "../xlsx/sheetTypes";
import { quoteSheetName } from "../xlsx/writeCellArchive";
import type { DefaultReferences } from "./buildElementsSheet";
import { buildOperationTable, OperationTableRange } from "./buildOperationTable";
import { buildTextCell } from "./cells";
import { listKeyFigures } from "./listKeyFigures";
import { PageSheetBuilder, ROW_HEIGHT_PT } from "./PageSheetBuilder";

/** The operations' table sets the columns. Its three helper columns are hidden. */
const COLUMN_WIDTHS = [7, 38, 18, 14, 13, 13, 24, 0, 0, 0];
const VISIBLE_COLUMN_COUNT = 7;
const LABEL_COLUMN_COUNT = 2;
const VALUE_COLUMN = "C";
const PHOTO_COLUMN_INDEX = 6;
const PHOTO_ROW_COUNT = 7;
const PHOTO_MAX_SIZE_PT = PHOTO_ROW_COUNT * ROW_HEIGHT_PT;

interface SummarySheet {
  sheet: Sheet;
  defaults: DefaultReferences;
}

function addParagraph(builder: PageSheetBuilder, text: string, style: CellStyleName): void {
  builder.addSpans({ cell: buildTextCell(text, style), columnCount: VISIBLE_COLUMN_COUNT });
}

function addField(
  builder: PageSheetBuilder,
  label: string,
  cell: Cell,
  endColumnIndex: number,
): void {
  builder.addSpans(
    { cell: buildTextCell(label, "label"), columnCount: LABEL_COLUMN_COUNT },
    { cell, columnCount: endColumnIndex - LABEL_COLUMN_COUNT },
  );
}

function addTextSection(
  builder: PageSheetBuilder,
  heading: string,
  lines: readonly string[],
  style: CellStyleName,
): void {
  builder.addBlankRow();
  addParagraph(builder, heading, "heading");
  for (const line of lines) addParagraph(builder, line, style);
}

function listPhotoDrawings(photoBase64: string | null, rowIndex: number): Drawing[] {
  const bytes = strToU8(atob(photoBase64 ?? ""), true);
  const size = readJpegSize(bytes);
  if (!size) return [];
  const scale = PHOTO_MAX_SIZE_PT / Math.max(size.width, size.height);
  const frame = {
    columnIndex: PHOTO_COLUMN_INDEX,
    rowIndex,
    widthPt: size.width * scale,
    heightPt: size.height * scale,
  };
  return [{ kind: "jpeg", frame, bytes }];
}

function addResults(
  builder: PageSheetBuilder,
  model: ReportModel,
): Pick<Sheet, "highlight" | "dataBarRange"> {
  const operationCount = model.operations.length;
  builder.addBlankRow();
  // The figures refer to the table below them, whose position depends on their count.
  const figureCount = listKeyFigures(new OperationTableRange(1, operationCount), model).length;
  const table = new OperationTableRange(builder.rowCount + figureCount + 2, operationCount);
  for (const { label, cell } of listKeyFigures(table, model))
    addField(builder, label, cell, VISIBLE_COLUMN_COUNT);
  for (const row of buildOperationTable(table, model)) {
    builder.addSpans(...row.map((cell) => ({ cell, columnCount: 1 })));
  }
  return {
    highlight: {
      range: `A${table.firstRowNumber}:G${table.lastRowNumber}`,
      formula: `${table.getCell("isBottleneck", table.firstRowNumber)}=1`,
    },
    dataBarRange: table.getColumn("minutes").replaceAll("$", ""),
  };
}

/** The first sheet. Without the summary section it holds only the study's details. */
export function buildSummarySheet(model: ReportModel): SummarySheet {
  const { study, sections } = model;
  const { t } = model.i18n;
  const name = t(sections.summary ? "report.sheets.summary" : "report.sheets.study");
  const builder = new PageSheetBuilder(COLUMN_WIDTHS);

  function addDefault(label: string, percent: number): string {
    addField(builder, `${label} (%)`, { value: percent, style: "inputValue" }, PHOTO_COLUMN_INDEX);
    return `${quoteSheetName(name)}!$${VALUE_COLUMN}$${builder.rowCount}`;
  }

  addParagraph(builder, study.title, "title");
  addParagraph(builder, t("report.title"), "label");
  if (model.damagedDataWarning) addParagraph(builder, model.damagedDataWarning, "warning");
  builder.addBlankRow();

  const drawings = listPhotoDrawings(model.photoBase64, builder.rowCount);
  const photoEndRowCount = builder.rowCount + drawings.length * PHOTO_ROW_COUNT;
  for (const { label, value } of model.details)
    addField(builder, label, buildTextCell(value, "value"), PHOTO_COLUMN_INDEX);
  const defaults = {
    rating: addDefault(t("report.details.defaultRating"), study.defaultRating),
    allowance: addDefault(t("report.details.defaultAllowance"), study.defaultAllowance),
  };
  while (builder.rowCount < photoEndRowCount) builder.addBlankRow();

  const tableFormats = sections.summary ? addResults(builder, model) : {};
  if (study.notes)
    addTextSection(builder, t("report.notes"), study.notes.split(/\r?\n/), "paragraph");
  if (sections.summary) {
    addTextSection(
      builder,
      t("report.formulas.title"),
      [...model.formulas, t("report.formulas.inputs"), t("report.formulas.rounding")],
      "label",
    );
    addTextSection(builder, t("report.marks.title"), model.markExplanations, "label");
  }

  return {
    sheet: { name, ...builder.getContents(), ...tableFormats, frozenRowCount: 1, drawings },
    defaults,
  };
}

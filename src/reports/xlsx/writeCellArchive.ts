import { unzipSync } from "fflate";
import {
  type CellObject,
  type RowInfo,
  utils,
  type WorkSheet,
  write,
} from "xlsx/dist/xlsx.mini.min";

import { removeInvalidCharacters } from "../markup";
import type { ArchiveParts } from "./openXml";
import type { CellFormat } from "./renderStylesXml";
import type { Cell, Sheet } from "./sheetTypes";

interface CellArchive {
  parts: ArchiveParts;
  /** `cellFormats[i]` belongs to the cells whose style index is `i + 1`. */
  cellFormats: CellFormat[];
}

export function quoteSheetName(sheetName: string): string {
  return `'${sheetName.replace(/'/g, "''")}'`;
}

/** Excel decodes `_x0041_` in a string as "A", unless its underscore is itself encoded. */
function encodeCellText(text: string): string {
  return removeInvalidCharacters(text).replace(/_(?=x[\da-f]{4}_)/gi, "_x005F_");
}

/*
 * xlsx writes no styles, but it gives each distinct number format a style index, from 1, in the
 * order in which it first writes one. A key per style in `z` therefore yields known indexes.
 */
function convertCell(cell: Cell, cellFormatsByKey: Map<string, CellFormat>): CellObject {
  const { value, formula, style, numberFormat = "" } = cell;
  const key = style + numberFormat;
  if (!cellFormatsByKey.has(key)) cellFormatsByKey.set(key, cell);
  return typeof value === "number"
    ? { t: "n", v: value, f: formula, z: key }
    : { t: "s", v: encodeCellText(value), f: formula, z: key };
}

function convertSheet(sheet: Sheet, cellFormatsByKey: Map<string, CellFormat>): WorkSheet {
  const rowInfos: RowInfo[] = [];
  for (const [rowIndex, heightPt] of sheet.rowHeightsPt ?? []) {
    rowInfos[rowIndex] = { hpt: heightPt };
  }
  // An array of rows is the dense form of a worksheet.
  const denseRows = sheet.rows.map((row) =>
    row.map((cell) => cell && convertCell(cell, cellFormatsByKey)),
  );
  return Object.assign(denseRows, {
    "!ref": `A1:${utils.encode_col(sheet.columnWidths.length - 1)}${sheet.rows.length}`,
    "!cols": sheet.columnWidths.map((width) => ({ width, hidden: width === 0 })),
    "!rows": rowInfos,
    "!merges": sheet.mergedRanges?.map(utils.decode_range),
  });
}

/** Writes values, formulas and dimensions with xlsx, and returns the unzipped result. */
export function writeCellArchive(sheets: readonly Sheet[], title: string): CellArchive {
  const cellFormatsByKey = new Map<string, CellFormat>();
  const workbook = utils.book_new();
  for (const sheet of sheets) {
    utils.book_append_sheet(workbook, convertSheet(sheet, cellFormatsByKey), sheet.name);
  }
  workbook.Props = { Title: removeInvalidCharacters(title), Author: "Centimin" };
  workbook.Workbook = {
    Sheets: sheets.map(({ isHidden }) => ({ Hidden: isHidden ? 1 : 0 })),
    Names: sheets.flatMap(({ name, frozenRowCount }, sheetIndex) =>
      frozenRowCount > 0
        ? {
            Name: "_xlnm.Print_Titles",
            Sheet: sheetIndex,
            Ref: `${quoteSheetName(name)}!$1:$${frozenRowCount}`,
          }
        : [],
    ),
  };
  // Without Node's Buffer, the "buffer" type is a Uint8Array. The "array" type copies it twice.
  const archive: Uint8Array = write(workbook, { type: "buffer", ignoreEC: false });
  return { parts: unzipSync(archive), cellFormats: [...cellFormatsByKey.values()] };
}

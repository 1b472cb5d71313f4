import { strFromU8, unzipSync } from "fflate";
import { read, utils, type WorkSheet } from "xlsx/dist/xlsx.mini.min";

interface WorkbookContents {
  visibleSheetNames: string[];
  partPaths: string[];
  getSheet(sheetName: string): WorkSheet;
  /** Returns the cached values as a spreadsheet displays them. */
  getRows(sheetName: string): string[][];
  getPartXml(path: string): string;
}

export function readWorkbook(bytes: Uint8Array): WorkbookContents {
  const workbook = read(bytes, { cellNF: true });
  const parts = unzipSync(bytes);

  function getSheet(sheetName: string): WorkSheet {
    const sheet = workbook.Sheets[sheetName];
    if (!sheet) throw new Error(`sheetName "${sheetName}" is not one of: ${workbook.SheetNames}`);
    return sheet;
  }

  return {
    visibleSheetNames: workbook.SheetNames.filter(
      (_, index) => !workbook.Workbook?.Sheets?.[index]?.Hidden,
    ),
    partPaths: Object.keys(parts),
    getSheet,
    getRows: (sheetName) => utils.sheet_to_json(getSheet(sheetName), { header: 1, raw: false }),
    getPartXml: (path) => strFromU8(parts[path] ?? new Uint8Array()),
  };
}

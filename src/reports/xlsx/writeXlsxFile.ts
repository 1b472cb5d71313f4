import { strFromU8, strToU8, zipSync } from "fflate";

import type { PaperSize } from "../paperSizes";
import { addDrawingParts } from "./addDrawingParts";
import { addSheetOptions } from "./addSheetOptions";
import type { ArchiveParts } from "./openXml";
import { renderStylesXml } from "./renderStylesXml";
import type { Sheet } from "./sheetTypes";
import { writeCellArchive } from "./writeCellArchive";

function readPart(parts: ArchiveParts, path: string): Uint8Array {
  const bytes = parts[path];
  if (!bytes) throw new Error(`The workbook archive has no part at path "${path}"`);
  return bytes;
}

function insertBeforeTag(parts: ArchiveParts, path: string, tag: string, xml: string): void {
  parts[path] = strToU8(strFromU8(readPart(parts, path)).replace(tag, xml + tag));
}

export function writeXlsxFile(
  sheets: readonly Sheet[],
  title: string,
  paperSize: PaperSize,
): Uint8Array {
  const { parts, cellFormats } = writeCellArchive(sheets, title);
  parts["xl/styles.xml"] = strToU8(renderStylesXml(cellFormats));

  let contentTypes = "";
  sheets.forEach((sheet, sheetIndex) => {
    const sheetNumber = sheetIndex + 1;
    const sheetPath = `xl/worksheets/sheet${sheetNumber}.xml`;
    parts[sheetPath] = addSheetOptions(readPart(parts, sheetPath), sheet, paperSize);
    if (sheet.drawings?.length) contentTypes += addDrawingParts(parts, sheetNumber, sheet.drawings);
  });
  insertBeforeTag(parts, "[Content_Types].xml", "</Types>", contentTypes);
  // A sheet view refers to workbook view 0, which xlsx omits.
  insertBeforeTag(parts, "xl/workbook.xml", "<sheets>", "<bookViews><workbookView/></bookViews>");

  // Without a JIT compiler, even the fastest deflate level takes longer than everything above.
  return zipSync(parts, { level: 0 });
}

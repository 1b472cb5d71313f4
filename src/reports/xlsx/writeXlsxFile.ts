import { strFromU8, strToU8, zipSync } from "fflate";

import type { PaperSize } from "../paperSizes";
import { addDrawingParts } from "./addDrawingParts";
import { addSheetOptions } from "./addSheetOptions";
import type { ArchiveParts } from "./openXml";
import { renderStylesXml } from "./renderStylesXml";
import type { Sheet } from "./sheetTypes";
import { writeCellArchive } from "./writeCellArchive";

/** `editXml` may insert ASCII only: the part is read as Latin-1, which skips UTF-8 decoding. */
function editPart(parts: ArchiveParts, path: string, editXml: (xml: string) => string): void {
  const bytes = parts[path];
  if (!bytes) throw new Error(`The workbook archive has no part at path "${path}"`);
  parts[path] = strToU8(editXml(strFromU8(bytes, true)), true);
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
    editPart(parts, `xl/worksheets/sheet${sheetNumber}.xml`, (xml) =>
      addSheetOptions(xml, sheet, paperSize),
    );
    if (sheet.drawings?.length) contentTypes += addDrawingParts(parts, sheetNumber, sheet.drawings);
  });
  editPart(parts, "[Content_Types].xml", (xml) =>
    xml.replace("</Types>", `${contentTypes}</Types>`),
  );
  // A sheet view refers to workbook view 0, which xlsx omits.
  editPart(parts, "xl/workbook.xml", (xml) =>
    xml.replace("<sheets>", "<bookViews><workbookView/></bookViews><sheets>"),
  );

  return zipSync(parts, { level: 1 });
}

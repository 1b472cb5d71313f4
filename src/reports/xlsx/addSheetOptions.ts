import { strFromU8, strToU8 } from "fflate";

import { joinMarkup } from "../markup";
import type { PaperSize } from "../paperSizes";
import { REPORT_COLORS } from "../reportColors";
import type { Sheet } from "./sheetTypes";

const PAPER_SIZE_IDS: Record<PaperSize, number> = { a4: 9, letter: 1 };
const FIT_TO_PAGE_XML = '<sheetPr><pageSetUpPr fitToPage="1"/></sheetPr>';
const END_TAG = "</worksheet>";
/** Covers everything that xlsx writes up to the `<cols>` tag. */
const MAX_HEAD_BYTE_COUNT = 1_024;

function renderSheetViews({ frozenRowCount }: Sheet): string {
  const pane = `<pane ySplit="${frozenRowCount}" topLeftCell="A${frozenRowCount + 1}" activePane="bottomLeft" state="frozen"/>`;
  return `<sheetViews><sheetView showGridLines="0" workbookViewId="0">${frozenRowCount > 0 ? pane : ""}</sheetView></sheetViews>`;
}

/** The schema fixes the order of these elements. */
function renderTrailingElements(sheet: Sheet, paperSize: PaperSize): string {
  const { highlight, dataBarRange, flagRange, pageBreakRowIndexes = [], drawings = [] } = sheet;
  const breakCount = pageBreakRowIndexes.length;
  return [
    highlight &&
      `<conditionalFormatting sqref="${highlight.range}"><cfRule type="expression" dxfId="0" priority="1"><formula>${highlight.formula}</formula></cfRule></conditionalFormatting>`,
    dataBarRange &&
      `<conditionalFormatting sqref="${dataBarRange}"><cfRule type="dataBar" priority="2"><dataBar><cfvo type="num" val="0"/><cfvo type="max"/><color rgb="ff${REPORT_COLORS.bar}"/></dataBar></cfRule></conditionalFormatting>`,
    flagRange &&
      `<dataValidations count="1"><dataValidation type="list" allowBlank="1" showErrorMessage="1" sqref="${flagRange}"><formula1>"0,1"</formula1></dataValidation></dataValidations>`,
    '<pageMargins left="0.5" right="0.5" top="0.5" bottom="0.7" header="0.3" footer="0.3"/>',
    `<pageSetup paperSize="${PAPER_SIZE_IDS[paperSize]}" fitToHeight="0" orientation="${sheet.isLandscape ? "landscape" : "portrait"}"/>`,
    "<headerFooter><oddFooter>&amp;L&amp;A&amp;R&amp;P / &amp;N</oddFooter></headerFooter>",
    breakCount > 0 &&
      `<rowBreaks count="${breakCount}" manualBreakCount="${breakCount}">${joinMarkup(pageBreakRowIndexes, (rowIndex) => `<brk id="${rowIndex}" max="16383" man="1"/>`)}</rowBreaks>`,
    drawings.length > 0 && '<drawing r:id="rId1"/>',
  ]
    .filter(Boolean)
    .join("");
}

/**
 * Adds what xlsx cannot write to a sheet's XML: panes, conditional formats, page setup and drawings.
 * Only the two ends change, so the megabytes of cells between them are not decoded.
 */
export function addSheetOptions(
  sheetBytes: Uint8Array,
  sheet: Sheet,
  paperSize: PaperSize,
): Uint8Array {
  // Latin-1 keeps string indexes equal to byte offsets.
  const startXml = strFromU8(sheetBytes.subarray(0, MAX_HEAD_BYTE_COUNT), true);
  const head = strToU8(
    startXml
      .slice(0, startXml.indexOf("<sheetViews>"))
      .replace("<dimension", `${FIT_TO_PAGE_XML}<dimension`) + renderSheetViews(sheet),
  );
  const body = sheetBytes.subarray(startXml.indexOf("<cols>"), -END_TAG.length);
  const tail = strToU8(renderTrailingElements(sheet, paperSize) + END_TAG);

  const bytes = new Uint8Array(head.length + body.length + tail.length);
  bytes.set(head);
  bytes.set(body, head.length);
  bytes.set(tail, head.length + body.length);
  return bytes;
}

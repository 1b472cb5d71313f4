import type { ReportModel } from "../reportModel";
import { writeXlsxFile } from "../xlsx/writeXlsxFile";
import { buildChartsSheet } from "./buildChartsSheet";
import { buildElementsSheet } from "./buildElementsSheet";
import { buildReadingsSheet } from "./buildReadingsSheet";
import { buildSummarySheet } from "./buildSummarySheet";

/** Returns the bytes of an .xlsx file whose formulas have the app's results as cached values. */
export function writeWorkbook(model: ReportModel): Uint8Array {
  const { sections } = model;
  const summary = buildSummarySheet(model);
  const sheets = [
    summary.sheet,
    ...(sections.summary ? [buildElementsSheet(model, summary.defaults)] : []),
    ...(sections.readings || sections.chart ? [buildReadingsSheet(model)] : []),
    ...(sections.chart ? [buildChartsSheet(model)] : []),
  ];
  return writeXlsxFile(sheets, model.study.title, model.paperSize);
}

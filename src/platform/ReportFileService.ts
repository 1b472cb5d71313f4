export type ReportFormat = "pdf" | "xlsx";

/** Dimensions in points (1/72 inch). */
export interface PageLayout {
  widthPt: number;
  heightPt: number;
  marginPt: number;
}

export interface ReportFile {
  uri: string;
  format: ReportFormat;
}

export interface ReportFileService {
  /** Prints `html` to a PDF in the cache. Replaces an export with the same `fileName`. */
  printPdf(fileName: string, html: string, pageLayout: PageLayout): Promise<ReportFile>;
  /** Writes a workbook to the cache. Replaces an export with the same `fileName`. */
  saveWorkbook(fileName: string, bytes: Uint8Array): Promise<ReportFile>;
  /** Opens the system share sheet. Also resolves when the user cancels it. */
  shareFile(file: ReportFile): Promise<void>;
  /** Call only at launch: the receiving app can read a file long after `shareFile` resolves. */
  deleteExports(): Promise<void>;
}

import type { ReportFile, ReportFileService } from "../src/platform/ReportFileService";

const EXPORT_DIRECTORY_URI = "file:///cache/exports/";

export class FakeReportFiles implements ReportFileService {
  /** The HTML of each printed PDF and the bytes of each workbook. */
  readonly contentsByUri = new Map<string, string | Uint8Array>();
  readonly sharedFiles: ReportFile[] = [];
  /** While set, `printPdf` and `saveWorkbook` reject with it. */
  writeError: Error | null = null;
  /** While set, `shareFile` rejects with it. */
  shareError: Error | null = null;
  /** `printPdf` and `saveWorkbook` settle only after this promise resolves. */
  writeBarrier: Promise<void> = Promise.resolve();

  printPdf(fileName: string, html: string): Promise<ReportFile> {
    return this.storeFile({ uri: EXPORT_DIRECTORY_URI + fileName, format: "pdf" }, html);
  }

  saveWorkbook(fileName: string, bytes: Uint8Array): Promise<ReportFile> {
    return this.storeFile({ uri: EXPORT_DIRECTORY_URI + fileName, format: "xlsx" }, bytes);
  }

  async shareFile(file: ReportFile): Promise<void> {
    if (this.shareError) throw this.shareError;
    this.sharedFiles.push(file);
  }

  async deleteExports(): Promise<void> {
    this.contentsByUri.clear();
  }

  private async storeFile(file: ReportFile, contents: string | Uint8Array): Promise<ReportFile> {
    await this.writeBarrier;
    if (this.writeError) throw this.writeError;
    this.contentsByUri.set(file.uri, contents);
    return file;
  }
}

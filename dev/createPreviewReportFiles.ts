import type { ReportFileService } from "../src/platform/ReportFileService";

/** A browser has no share sheet or silent printing, so sharing downloads the workbook or the PDF's HTML. */
export function createPreviewReportFiles(): ReportFileService {
  const fileNamesByUri = new Map<string, string>();

  function createDownloadUri(fileName: string, blob: Blob): string {
    const uri = URL.createObjectURL(blob);
    fileNamesByUri.set(uri, fileName);
    return uri;
  }

  return {
    async printPdf(fileName, html) {
      const blob = new Blob([html], { type: "text/html" });
      return { uri: createDownloadUri(`${fileName}.html`, blob), format: "pdf" };
    },

    async saveWorkbook(fileName, bytes) {
      const blob = new Blob([new Uint8Array(bytes)]);
      return { uri: createDownloadUri(fileName, blob), format: "xlsx" };
    },

    async shareFile({ uri }) {
      const link = document.createElement("a");
      link.href = uri;
      link.download = fileNamesByUri.get(uri) ?? "";
      link.click();
    },

    // Object URLs do not outlive the page, so a launch finds nothing to delete.
    async deleteExports() {},
  };
}

import { Directory, File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { type SharingOptions, shareAsync } from "expo-sharing";

import type { ReportFileService, ReportFormat } from "../ReportFileService";

const EXPORT_DIRECTORY_NAME = "exports";

const SHARING_OPTIONS: Record<ReportFormat, SharingOptions> = {
  pdf: { mimeType: "application/pdf", UTI: "com.adobe.pdf" },
  xlsx: {
    mimeType: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
    UTI: "org.openxmlformats.spreadsheetml.sheet",
  },
};

function prepareExportFile(fileName: string): File {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

export function createNativeReportFiles(): ReportFileService {
  return {
    async printPdf(fileName, html, { widthPt, heightPt, marginPt }) {
      const printResult = await printToFileAsync({
        html,
        width: widthPt,
        height: heightPt,
        // Only iOS reads `margins`. Android reads the `@page` rule in `html`.
        margins: { top: marginPt, right: marginPt, bottom: marginPt, left: marginPt },
        // Android otherwise scales the page's text by the system font size.
        textZoom: 100,
      });
      const file = prepareExportFile(fileName);
      await new File(printResult.uri).move(file, { overwrite: true });
      return { uri: file.uri, format: "pdf" };
    },

    async saveWorkbook(fileName, bytes) {
      const file = prepareExportFile(fileName);
      file.create({ overwrite: true });
      file.write(bytes);
      return { uri: file.uri, format: "xlsx" };
    },

    shareFile: ({ uri, format }) => shareAsync(uri, SHARING_OPTIONS[format]),

    async deleteExports() {
      const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
      if (directory.exists) directory.delete();
    },
  };
}

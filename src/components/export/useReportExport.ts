import { useNavigation } from "@react-navigation/native";
import { useRef, useState } from "react";

import type { StudyTree } from "../../domain/study/studyTree";
import type { ReportFile, ReportFormat } from "../../platform/ReportFileService";
import { buildReportFileName } from "../../reports/buildReportFileName";
import { buildReportModel } from "../../reports/buildReportModel";
import { renderReportHtml } from "../../reports/html/renderReportHtml";
import { PAGE_LAYOUTS } from "../../reports/paperSizes";
import type { ReportModel, ReportSections } from "../../reports/reportModel";
import { writeWorkbook } from "../../reports/workbook/writeWorkbook";
import { useAppState } from "../../store/appStoreContext";
import { useI18n } from "../common/useI18n";
import { useServices } from "../common/useServices";

export const EXPORT_STEPS = ["building", "saving", "sharing"] as const;

export type ExportStep = (typeof EXPORT_STEPS)[number];

type ExportStatus =
  | { state: "idle" }
  | { state: "running"; step: ExportStep }
  | { state: "failed"; step: ExportStep; errorMessage: string };

interface ReportExport {
  fileName: string;
  status: ExportStatus;
  /** Does nothing while an export is running. `status` reports the outcome. */
  startExport(): void;
}

export function useReportExport(
  studyTree: StudyTree,
  format: ReportFormat,
  sections: ReportSections,
): ReportExport {
  const { clock, locale, photos, reportFiles } = useServices();
  const i18n = useI18n();
  const navigation = useNavigation();
  const hasDamagedData = useAppState((state) => state.hasDamagedData);
  const [status, setStatus] = useState<ExportStatus>({ state: "idle" });
  const runningStepRef = useRef<ExportStep | null>(null);
  const { title, photoUri } = studyTree.study;
  const fileName = buildReportFileName(title, clock.getDate(), format);

  /** Waits one frame, so that the step is on screen before its work blocks the JavaScript thread. */
  async function startStep(step: ExportStep): Promise<void> {
    runningStepRef.current = step;
    setStatus({ state: "running", step });
    await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 0)));
  }

  async function createFile(model: ReportModel): Promise<ReportFile> {
    const contents = format === "pdf" ? renderReportHtml(model) : writeWorkbook(model);
    await startStep("saving");
    return typeof contents === "string"
      ? reportFiles.printPdf(fileName, contents, PAGE_LAYOUTS[model.paperSize])
      : reportFiles.saveWorkbook(fileName, contents);
  }

  async function exportReport(): Promise<void> {
    if (runningStepRef.current) return;
    try {
      await startStep("building");
      const file = await createFile(
        buildReportModel({
          studyTree,
          sections,
          i18n,
          hasDamagedData,
          photoBase64: sections.photo && photoUri ? await photos.readPhotoBase64(photoUri) : null,
          regionCode: locale.getSystemLocale().regionCode,
          exportDate: clock.getDate(),
        }),
      );
      await startStep("sharing");
      // Leaving the screen cancels the export: a share sheet over a timer would take its taps.
      if (navigation.isFocused()) await reportFiles.shareFile(file);
      setStatus({ state: "idle" });
    } catch (error) {
      setStatus({
        state: "failed",
        step: runningStepRef.current ?? "building",
        errorMessage: error instanceof Error ? error.message : String(error),
      });
    } finally {
      runningStepRef.current = null;
    }
  }

  return { fileName, status, startExport: () => void exportReport() };
}

import type { StudyTree } from "../../src/domain/study/studyTree";
import { FakeReportFiles } from "../FakeReportFiles";
import { LONG_LINE_STUDY, SPECIAL_NAMES_STUDY } from "../reportFixtures";
import type { InitialAppState, Scenario } from "../Scenario";
import { SAMPLE_STUDIES } from "../sampleStudies";

function openExport(studyId: string, studyTrees: StudyTree[] = SAMPLE_STUDIES): InitialAppState {
  return { studyTrees, routes: [{ name: "Export", params: { studyId } }] };
}

function openExportWithFake(state: Partial<FakeReportFiles>): ReturnType<Scenario> {
  return {
    ...openExport("upper"),
    services: { reportFiles: Object.assign(new FakeReportFiles(), state) },
  };
}

export const exportScenarios: Record<string, Scenario> = {
  export: () => openExport("upper"),
  exportNothingTimed: () => openExport("packing"),
  exportLongLine: () => openExport("line", [LONG_LINE_STUDY]),
  exportSpecialNames: () => openExport("special", [SPECIAL_NAMES_STUDY]),
  exportStalled: () => openExportWithFake({ writeBarrier: new Promise(() => {}) }),
  exportDiskFull: () =>
    openExportWithFake({ writeError: new Error("write failed: ENOSPC (No space left on device)") }),
  exportFailed: () =>
    openExportWithFake({ writeError: new Error("An error occurred while writing the PDF data") }),
};

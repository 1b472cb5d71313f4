import { buildStudyTree, type ElementSpec, type StudySpec } from "../../dev/builders";
import {
  buildSampleReportModel,
  LONG_LINE_STUDY,
  SPECIAL_NAMES_STUDY,
} from "../../dev/reportFixtures";
import { SAMPLE_STUDIES } from "../../dev/sampleStudies";
import type { ReportModel } from "../../src/reports/reportModel";

export interface CellEdit {
  /** 1-based. */
  sheetNumber: number;
  address: string;
  value: number;
}

interface WorkbookCase {
  name: string;
  exportedModel: ReportModel;
  edits: CellEdit[];
  /** What the app shows after the same edits. */
  expectedModel: ReportModel;
}

const [SUMMARY, ELEMENTS, READINGS] = [1, 2, 3];

/** "Glue" is the bottleneck until an edit makes "Stitch" longer. */
function buildEditableModel(
  elementOverrides: ElementSpec = {},
  studyOverrides: StudySpec = {},
  hasReadings = true,
): ReportModel {
  const studyTree = buildStudyTree({
    operations: [
      {
        name: "Stitch",
        elements: [
          { readings: [10_000, 12_000, 14_000], ...elementOverrides },
          { frequencyN: 10, readings: [60_000] },
        ],
      },
      { name: "Glue", elements: [{ readings: [19_000] }] },
    ],
    ...studyOverrides,
  });
  return buildSampleReportModel(studyTree, { sections: { readings: hasReadings } });
}

/** 200 elements of whole seconds, many of whose times end in an exact half of the last digit shown. */
const ROUNDING_STUDY = buildStudyTree({
  operations: Array.from({ length: 20 }, (_, operationIndex) => ({
    elements: Array.from({ length: 10 }, (_, elementIndex) => ({
      rating: 85 + 5 * (elementIndex % 7),
      allowance: 5 * (operationIndex % 5),
      readings: [(operationIndex + 1) * 3_000, (elementIndex + 1) * 7_000],
    })),
  })),
});

function buildUneditedCase(name: string, model: ReportModel): WorkbookCase {
  return { name, exportedModel: model, edits: [], expectedModel: model };
}

function buildEditedCase(
  name: string,
  sheetNumber: number,
  valuesByAddress: Record<string, number>,
  expectedModel: ReportModel,
): WorkbookCase {
  return {
    name,
    exportedModel: buildEditableModel({}, {}, expectedModel.sections.readings),
    edits: Object.entries(valuesByAddress).map(([address, value]) => ({
      sheetNumber,
      address,
      value,
    })),
    expectedModel,
  };
}

const flaggedReading = { flagged: true };

export const WORKBOOK_CASES: WorkbookCase[] = [
  ...SAMPLE_STUDIES.map((studyTree) =>
    buildUneditedCase(studyTree.study.title, buildSampleReportModel(studyTree)),
  ),
  buildUneditedCase("no operations", buildSampleReportModel(buildStudyTree())),
  buildUneditedCase("wildcards and formulas as names", buildSampleReportModel(SPECIAL_NAMES_STUDY)),
  buildUneditedCase(
    "rounding ties",
    buildSampleReportModel(ROUNDING_STUDY, { sections: { chart: false } }),
  ),
  buildUneditedCase(
    "25 operations in French, in centiminutes",
    buildSampleReportModel(LONG_LINE_STUDY, {
      preferences: { language: "fr", timeDisplay: "cmin" },
    }),
  ),
  buildUneditedCase(
    "25 operations in Italian, in minutes",
    buildSampleReportModel(LONG_LINE_STUDY, {
      preferences: { language: "it", timeDisplay: "min" },
      sections: { chart: false },
    }),
  ),

  buildEditedCase(
    "an edited reading moves the bottleneck",
    READINGS,
    { G2: 25 },
    buildEditableModel({ readings: [25_000, 12_000, 14_000] }),
  ),
  buildEditedCase(
    "an edited reading makes a tie",
    READINGS,
    { G2: 13 },
    buildEditableModel({ readings: [13_000, 12_000, 14_000] }),
  ),
  buildEditedCase(
    "a flag",
    READINGS,
    { H4: 1 },
    buildEditableModel({ readings: [10_000, 12_000, flaggedReading] }),
  ),
  buildEditedCase(
    "flags on all of an element's readings",
    READINGS,
    { H2: 1, H3: 1, H4: 1 },
    buildEditableModel({ readings: [flaggedReading] }),
  ),
  buildEditedCase("a rating", ELEMENTS, { G2: 125 }, buildEditableModel({ rating: 125 })),
  buildEditedCase(
    "an allowance",
    ELEMENTS,
    { I2: 33.33 },
    buildEditableModel({ allowance: 33.33 }),
  ),
  buildEditedCase(
    "a frequency",
    ELEMENTS,
    { K2: 3, L2: 2 },
    buildEditableModel({ occurrenceCount: 3, frequencyN: 2 }),
  ),
  buildEditedCase(
    "the default rating and allowance",
    SUMMARY,
    { C7: 90, C8: 0 },
    buildEditableModel({}, { defaultRating: 90, defaultAllowance: 0 }),
  ),
  buildEditedCase(
    "an observed time without the readings section",
    ELEMENTS,
    { F2: 18 },
    buildEditableModel({ readings: [18_000, 18_000, 18_000] }, {}, false),
  ),
];

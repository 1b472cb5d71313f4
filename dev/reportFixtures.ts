import { DEFAULT_PREFERENCES, type Preferences } from "../src/domain/preferences/preferencesSchema";
import type { StudyTree } from "../src/domain/study/studyTree";
import { createI18n } from "../src/i18n/createI18n";
import { buildReportModel, type ReportRequest } from "../src/reports/buildReportModel";
import type { ReportModel, ReportSections } from "../src/reports/reportModel";
import { buildStudyTree, type ElementSpec, type OperationSpec, SAMPLE_DATE } from "./builders";
import { FakeLocale } from "./FakeLocale";
import { FakePhotos } from "./FakePhotos";

interface ReportOptions extends Partial<Omit<ReportRequest, "sections">> {
  preferences?: Partial<Preferences>;
  sections?: Partial<ReportSections>;
}

/** Builds the model of an English A4 report with every section, unless `options` say otherwise. */
export function buildSampleReportModel(
  studyTree: StudyTree,
  { preferences, sections, ...overrides }: ReportOptions = {},
): ReportModel {
  const systemLocale = new FakeLocale().getSystemLocale();
  return buildReportModel({
    studyTree,
    sections: { summary: true, readings: true, chart: true, photo: true, ...sections },
    i18n: createI18n({ ...DEFAULT_PREFERENCES, ...preferences }, systemLocale),
    regionCode: systemLocale.regionCode,
    exportDate: new Date(SAMPLE_DATE),
    photoBase64: new FakePhotos().files.get(studyTree.study.photoUri ?? "") ?? null,
    hasDamagedData: false,
    ...overrides,
  });
}

/** Names that a spreadsheet would read as wildcards or formulas, and HTML as markup. */
export const SPECIAL_NAMES_STUDY = buildStudyTree({
  id: "special",
  title: "Costura 1/2: <cano> & 👟",
  notes: "=SUM(A1:A2)\n<script>alert(1)</script>",
  operations: [
    {
      name: "Costura 1/2: cano [dir.]",
      elements: [
        { name: "Cut*", rating: 110, readings: [10_000, 12_000] },
        { name: "cut sole", readings: [2_000, 3_000] },
        { name: "Cut sole", readings: [4_000, 5_000] },
        { name: ">5", readings: [6_000, 7_000] },
        { name: "=1+1", readings: [8_000, 9_000] },
        { name: "<b>x</b>", readings: [14_000, 15_000] },
      ],
    },
  ],
});

const LINE_OPERATION_NAMES = [
  "Cut vamp",
  "Cut quarters",
  "Cut lining",
  "Split leather",
  "Skive edges",
  "Stamp size",
  "Mark stitch lines",
  "Fuse reinforcement",
  "Close back seam",
  "Tape back seam",
  "Stitch vamp",
  "Stitch the padded collar to the lining and turn it right out",
  "Attach tongue",
  "Set eyelets",
  "Trim lining",
  "Insert toe puff",
  "Mould counter",
  "Stitch insole",
  "Last toe",
  "Last heel",
  "Rough the upper",
  "Apply cement",
  "Press sole",
  "Lace and clean",
  "Inspect and box",
];

/** Elements with each mark, keyed by the index of the operation that they extend. */
const MARKED_ELEMENTS: Record<number, ElementSpec[]> = {
  1: [{ name: "Change the die", frequencyN: 50, readings: [61_000, 58_400] }],
  4: [
    { name: "Sharpen the knife" },
    { name: "Wait for the cart", excluded: true, readings: [9_100] },
  ],
  10: [{ name: "Trim thread", readings: [3_100, 3_200, 3_050, 7_900, 3_150, 3_120] }],
  13: [{ name: "Clear a jam", readings: [{ durationMs: 44_000, flagged: true }] }],
};

function buildLineOperation(name: string, operationIndex: number): OperationSpec {
  const elements = ["Pick up and position", name, "Set aside"].map(
    (elementName, elementIndex): ElementSpec => ({
      name: elementName,
      occurrenceCount: operationIndex === 2 ? 2 : 1,
      readings: Array.from({ length: 8 + (operationIndex % 4) * 3 }, (_, cycleIndex) => {
        const meanMs = elementIndex === 1 ? 12_000 + ((operationIndex * 7) % 25) * 850 : 3_500;
        const flagged = elementIndex === 1 && cycleIndex === 5 && operationIndex % 3 === 0;
        const factor = flagged
          ? 1.5
          : 1 + 0.04 * Math.sin(cycleIndex * 2.4 + elementIndex + operationIndex);
        return { durationMs: Math.round(meanMs * factor), flagged };
      }),
    }),
  );
  return {
    name,
    elements: [...elements, ...(MARKED_ELEMENTS[operationIndex] ?? [])],
    sessions: [
      operationIndex % 2
        ? { mode: "video", videoLabel: "line3.mp4", startedAt: "2027-01-08T13:40:00.000Z" }
        : {},
    ],
  };
}

/** A line of 25 operations. */
export const LONG_LINE_STUDY = buildStudyTree({
  id: "line",
  title: "Runner 240, cutting to packing",
  product: "Runner 240",
  station: "Line 3",
  notes: "Day shift, experienced operators.\nThe lasting machine was serviced the week before.",
  photoUri: "photos/sample-shoe.jpg",
  operations: LINE_OPERATION_NAMES.map(buildLineOperation),
});

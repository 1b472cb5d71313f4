import type { StudyTree } from "../../src/domain/study/studyTree";
import { buildStudyTree, type ElementSpec, type OperationSpec, type StudySpec } from "../builders";
import type { Scenario } from "../Scenario";
import { SAMPLE_STUDIES } from "../sampleStudies";

const LONG_NAME = "Stitch the reinforcement to the heel counter and trim excess";

function buildElementSpec(name: string, meanMs: number, overrides?: ElementSpec): ElementSpec {
  return {
    name,
    readings: [-90, 40, 0, 110, -60, 0].map((offsetMs) => meanMs + offsetMs),
    ...overrides,
  };
}

function buildLine(operations: OperationSpec[], overrides?: StudySpec): StudyTree[] {
  return [buildStudyTree({ product: "Runner 240", station: "Line 3", operations, ...overrides })];
}

function buildLongLine(): StudyTree[] {
  return buildLine(
    Array.from({ length: 200 }, (_, operationIndex) => ({
      elements: Array.from({ length: 2 + (operationIndex % 7) }, (_, elementIndex) =>
        buildElementSpec(
          elementIndex === 3 ? LONG_NAME : `Element ${elementIndex + 1}`,
          3_000 + ((operationIndex * 977 + elementIndex * 313) % 4_000),
        ),
      ),
    })),
  );
}

const EXTREME_LINE = buildLine(
  [
    {
      name: LONG_NAME,
      elements: [
        {
          id: "longest",
          name: LONG_NAME,
          readings: [14_400_000],
          rating: 149.99,
          allowance: 99.99,
          occurrenceCount: 100,
        },
        { name: "Shortest", readings: [50], frequencyN: 10_000, rating: 50 },
      ],
    },
    { name: "Rare check", elements: [{ name: "Gauge", readings: [50], frequencyN: 10_000 }] },
  ],
  { title: `${LONG_NAME}, second shift`, unit: "pallets of 48 boxes" },
);

function openResults(
  studyTrees: StudyTree[],
  studyId = "study",
  operationId?: string,
): ReturnType<Scenario> {
  return { studyTrees, routes: [{ name: "Results", params: { studyId, operationId } }] };
}

function openEditor(
  studyTrees: StudyTree[],
  studyId: string,
  elementId: string,
): ReturnType<Scenario> {
  return { studyTrees, routes: [{ name: "ElementEditor", params: { studyId, elementId } }] };
}

export const resultsScenarios: Record<string, Scenario> = {
  results: () => openResults(SAMPLE_STUDIES, "upper"),
  resultsAtOperation: () => openResults(SAMPLE_STUDIES, "upper", "vamp"),
  resultsOneOperation: () => openResults(SAMPLE_STUDIES, "collar"),
  resultsUntimed: () => openResults(SAMPLE_STUDIES, "packing"),
  resultsNoOperations: () => openResults(buildLine([])),
  resultsIncomplete: () =>
    openResults(
      buildLine([
        {
          name: "Stitch vamp",
          elements: [
            { name: "Stitch vamp seam", readings: [21_400, 22_100, 20_800, 39_900, 21_900] },
            { name: "Trim thread" },
          ],
        },
        { name: "Set eyelets" },
      ]),
    ),
  resultsTie: () =>
    openResults(
      buildLine([
        { name: "Skive edges", elements: [buildElementSpec("Skive", 22_000)] },
        { name: "Stitch vamp", elements: [buildElementSpec("Stitch", 36_000)] },
        {
          name: "Attach tongue",
          elements: [buildElementSpec("Attach", 18_000, { occurrenceCount: 2 })],
        },
      ]),
    ),
  resultsExcluded: () =>
    openResults(
      buildLine(
        [
          {
            name: "Mill housing",
            elements: [
              buildElementSpec("Machine cycle", 96_000, { frequencyN: 2, allowance: 5 }),
              buildElementSpec("Deburr while it runs", 31_000, { frequencyN: 2, excluded: true }),
            ],
          },
        ],
        { title: "Gearbox housing", product: "GH-20", unit: "parts" },
      ),
    ),
  resultsLongLine: () => openResults(buildLongLine()),
  resultsLongLineAtOperation: () => openResults(buildLongLine(), "study", "study-operation-180"),
  resultsExtremes: () => openResults(EXTREME_LINE),
  elementEditor: () => openEditor(SAMPLE_STUDIES, "upper", "vamp-element-5"),
  elementEditorUntimed: () =>
    openEditor(SAMPLE_STUDIES, "packing", "packing-operation-1-element-1"),
  elementEditorExtremes: () => openEditor(EXTREME_LINE, "study", "longest"),
  calculationHelp: () => ({ routes: [{ name: "CalculationHelp" }] }),
};

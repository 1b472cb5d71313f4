import type { Reading } from "../../src/domain/study/studySchemas";
import { buildStudyTree, type ElementSpec } from "../builders";
import type { Scenario } from "../Scenario";
import { SeededRandom } from "../SeededRandom";
import { SAMPLE_STUDIES } from "../sampleStudies";

const LONG_NAME = "Trim the thread ends and inspect the seam for skipped stitch";

function buildVideoReading(videoStartMs: number, durationMs: number): Partial<Reading> {
  return { durationMs, videoStartMs, videoEndMs: videoStartMs + durationMs };
}

function buildLiveReadings(durationsMs: number[]): Partial<Reading>[] {
  return durationsMs.map((durationMs, index) => ({
    durationMs,
    sessionId: "live",
    cycle: index + 1,
  }));
}

function buildRandomReadings(readingCount: number): Partial<Reading>[] {
  const random = new SeededRandom(4);
  return Array.from({ length: readingCount }, () => {
    const isInterrupted = random.drawBoolean(0.015);
    const typicalMs = random.drawInteger(9_000, 10_500) + random.drawInteger(0, 1_500);
    return {
      sessionId: "live",
      durationMs: typicalMs + (isInterrupted ? random.drawInteger(3_000, 8_000) : 0),
      flagged: isInterrupted && random.drawBoolean(0.7),
    };
  });
}

/** Opens `routeName` on `element`, the second of three in an operation with a video and a live session. */
function buildElementState(
  routeName: "Readings" | "Chart",
  element: ElementSpec,
  operationName = "Stitch vamp",
): ReturnType<Scenario> {
  const operation = {
    name: operationName,
    sessions: [
      {
        mode: "video" as const,
        videoLabel: "line3-vamp.mp4",
        videoDurationMs: 392_000,
        startedAt: "2027-01-09T10:00:00.000Z",
      },
      { id: "live" },
    ],
    elements: [
      { name: "Pick up and align" },
      { id: "element", name: "Trim thread", ...element },
      { name: "Place in tray" },
    ],
  };
  return {
    studyTrees: [
      buildStudyTree({ operations: [operation, { name: "Attach tongue", elements: [{}] }] }),
    ],
    routes: [{ name: routeName, params: { studyId: "study", elementId: "element" } }],
  };
}

const TYPICAL_READINGS = [
  buildVideoReading(34_150, 3_120),
  buildVideoReading(65_800, 3_640),
  buildVideoReading(97_140, 2_710),
  ...buildLiveReadings([3_350, 2_880, 3_520, 3_050, 2_790, 3_410, 3_180, 2_950, 3_600]),
];

const MARKED_READINGS = [
  { ...buildVideoReading(34_150, 3_420), durationMs: 3_120 },
  { ...buildVideoReading(65_800, 9_640), durationMs: 8_900, flagged: true },
  buildVideoReading(97_140, 3_010),
  ...buildLiveReadings([3_350, 6_880, 3_220, 3_050, 3_190, 3_310]),
];

export const readingsScenarios: Record<string, Scenario> = {
  readings: () => buildElementState("Readings", { readings: TYPICAL_READINGS }),
  readingsEmpty: () => buildElementState("Readings", {}),
  readingsMarked: () =>
    buildElementState("Readings", { name: LONG_NAME, readings: MARKED_READINGS }, LONG_NAME),
  readingsLarge: () => buildElementState("Readings", { readings: buildRandomReadings(2_000) }),
  chart: () => ({
    studyTrees: SAMPLE_STUDIES,
    routes: [{ name: "Chart", params: { studyId: "upper", elementId: "vamp-element-2" } }],
  }),
  chartNoElements: () => ({
    studyTrees: [buildStudyTree()],
    routes: [{ name: "Chart", params: { studyId: "study" } }],
  }),
  chartEmpty: () => buildElementState("Chart", {}),
  chartOneReading: () => buildElementState("Chart", { readings: buildLiveReadings([3_120]) }),
  chartIdentical: () =>
    buildElementState("Chart", { readings: buildLiveReadings(Array(8).fill(12_100)) }),
  chartMarked: () =>
    buildElementState("Chart", { name: LONG_NAME, readings: MARKED_READINGS }, LONG_NAME),
  chartLarge: () => buildElementState("Chart", { readings: buildRandomReadings(2_000) }),
};

import type { Reading, Session, WorkElement } from "../src/domain/study/studySchemas";
import type { OperationTree, StudyTree } from "../src/domain/study/studyTree";
import { countOperationReadings, countStudyReadings } from "../src/domain/study/studyTreeQueries";
import { SeededRandom } from "./SeededRandom";

const NEWEST_STUDY_TIME_MS = Date.parse("2026-12-18T08:00:00.000Z");
const MINUTE_MS = 60_000;

const INDUSTRIES = [
  {
    unit: "pairs",
    titles: ["Upper stitching", "Sole bonding", "Montagem do cabedal", "Lasting", "Finissaggio"],
    products: ["Trail runner", "Derby 2041", "Sandália Íris", "Safety boot S3"],
    operations: ["Skive edges", "Stitch vamp", "Attach lining", "Cement sole", "Press", "Lace"],
  },
  {
    unit: "garments",
    titles: ["Collar assembly", "Confección de puños", "Side seams", "Ourlet et repassage"],
    products: ["Oxford shirt", "Polo piqué", "Five-pocket jeans", "Work jacket"],
    operations: ["Fuse interlining", "Run stitch", "Turn and press", "Topstitch", "Buttonholes"],
  },
  {
    unit: "parts",
    titles: ["Bracket welding", "Usinagem do eixo", "Press brake cell", "Ébavurage et contrôle"],
    products: ["Bracket BR-220", "Drive shaft 18 mm", "Hinge plate", "Pump housing"],
    operations: ["Cut blank", "Drill", "Bend", "Tack weld", "Deburr", "Gauge", "Pack"],
  },
];

const ELEMENT_NAMES = [
  "Pick up and position",
  "Align to guide",
  "Run machine",
  "Turn over",
  "Trim",
  "Inspect",
  "Set aside",
  "Fetch next bundle",
];

type ElementSource = { element: WorkElement; readings: Reading[]; typicalMs: number };

function buildElementSources(random: SeededRandom, operationId: string): ElementSource[] {
  return ELEMENT_NAMES.slice(0, random.drawInteger(3, 8)).map((name, order) => ({
    element: {
      id: random.generateId(),
      operationId,
      name,
      order,
      frequencyN: order === 7 ? random.drawItem([10, 12, 20, 50]) : 1,
      rating: random.drawBoolean(0.3) ? random.drawInteger(17, 24) * 5 : undefined,
      allowance: random.drawBoolean(0.1) ? random.drawInteger(8, 22) : undefined,
      excluded: order > 0 && random.drawBoolean(0.03),
    },
    readings: [],
    typicalMs: random.drawInteger(1_500, 24_000),
  }));
}

/** Appends at most `maxReadingCount` readings to `sources`, and returns their session. */
function recordSession(
  random: SeededRandom,
  sources: ElementSource[],
  { operationId, startMs, maxReadingCount }: TimingOptions & { operationId: string },
): Session {
  const sessionId = random.generateId();
  const isVideo = random.drawBoolean(0.4);
  const readingCount = Math.min(maxReadingCount, sources.length * random.drawInteger(6, 20));
  let positionMs = random.drawInteger(500, 9_000);

  for (let index = 0; index < readingCount; index += 1) {
    const source = sources[index % sources.length];
    if (!source) break;
    const isAbnormal = random.drawBoolean(0.02);
    const spread = 0.85 + 0.15 * (random.drawFraction() + random.drawFraction());
    const durationMs = Math.round(source.typicalMs * spread * (isAbnormal ? 2.2 : 1));
    source.readings.push({
      id: random.generateId(),
      sessionId,
      elementId: source.element.id,
      cycle: Math.floor(index / sources.length) + 1,
      durationMs,
      ...(isVideo && { videoStartMs: positionMs, videoEndMs: positionMs + durationMs }),
      flagged: isAbnormal && random.drawBoolean(0.7),
      createdAt: new Date(startMs + positionMs + durationMs).toISOString(),
    });
    positionMs += durationMs;
  }

  return {
    id: sessionId,
    operationId,
    mode: isVideo ? "video" : "live",
    ...(isVideo && {
      videoLabel: `VID_${random.drawInteger(1000, 9999)}.mp4`,
      videoDurationMs: positionMs + 4_000,
    }),
    startedAt: new Date(startMs).toISOString(),
    endedAt: new Date(startMs + positionMs).toISOString(),
    state: "finished",
  };
}

interface TimingOptions {
  startMs: number;
  maxReadingCount: number;
}

function buildOperationTree(
  random: SeededRandom,
  operation: OperationTree["operation"],
  { startMs, maxReadingCount }: TimingOptions,
): OperationTree {
  const sources = buildElementSources(random, operation.id);
  const sessions: Session[] = [];
  const sessionCount = random.drawInteger(1, 2);
  let remainingCount = maxReadingCount;
  while (sessions.length < sessionCount && remainingCount > 0) {
    sessions.push(
      recordSession(random, sources, {
        operationId: operation.id,
        startMs: startMs + sessions.length * 60 * MINUTE_MS,
        maxReadingCount: remainingCount,
      }),
    );
    remainingCount = sources.reduce(
      (count, { readings }) => count - readings.length,
      maxReadingCount,
    );
  }
  const elementTrees = sources.map(({ element, readings }) => ({ element, readings }));
  return { operation, elementTrees, sessions };
}

function buildStudyTree(
  random: SeededRandom,
  { startMs, maxReadingCount }: TimingOptions,
  operationCount: number,
): StudyTree {
  const industry = random.drawItem(INDUSTRIES);
  const studyId = random.generateId();
  const operationTrees: OperationTree[] = [];
  let remainingCount = maxReadingCount;
  for (let order = 0; order < operationCount && remainingCount > 0; order += 1) {
    const name =
      industry.operations[order] ?? `${random.drawItem(industry.operations)} ${order + 1}`;
    const operationTree = buildOperationTree(
      random,
      { id: random.generateId(), studyId, name, order },
      { startMs: startMs + order * 10 * MINUTE_MS, maxReadingCount: remainingCount },
    );
    operationTrees.push(operationTree);
    remainingCount -= countOperationReadings(operationTree);
  }

  const lineName = `Line ${random.drawInteger(1, 24)}`;
  const study = {
    id: studyId,
    title: `${random.drawItem(industry.titles)}, ${lineName.toLowerCase()}`,
    product: random.drawItem(industry.products),
    station: lineName,
    unit: industry.unit,
    defaultRating: 100,
    defaultAllowance: random.drawItem([10, 12.5, 15, 18]),
    notes: random.drawBoolean(0.3)
      ? "Day shift. The operator has two years on this job."
      : undefined,
    createdAt: new Date(startMs).toISOString(),
    updatedAt: new Date(startMs + 240 * MINUTE_MS).toISOString(),
  };
  return { study, operationTrees };
}

/** Returns one study with exactly `readingCount` readings, spread over as many operations as needed. */
export function buildLargeStudy(readingCount: number): StudyTree {
  const options = { startMs: NEWEST_STUDY_TIME_MS, maxReadingCount: readingCount };
  return buildStudyTree(new SeededRandom(2), options, Number.POSITIVE_INFINITY);
}

/**
 * Returns studies with exactly `readingCount` readings in total, newest first. The result is the
 * same on every call, and a smaller dataset starts with the same studies as a larger one.
 */
export function buildLargeDataset(readingCount: number): StudyTree[] {
  const random = new SeededRandom(1);
  const studyTrees: StudyTree[] = [];
  let startMs = NEWEST_STUDY_TIME_MS;
  let remainingCount = readingCount;
  while (remainingCount > 0) {
    const operationCount = studyTrees.length === 0 ? 3 : random.drawItem([1, 1, 2, 3, 3, 4, 5, 12]);
    const options = { startMs, maxReadingCount: remainingCount };
    const studyTree = buildStudyTree(random, options, operationCount);
    studyTrees.push(studyTree);
    remainingCount -= countStudyReadings(studyTree);
    startMs -= random.drawInteger(1, 7) * 24 * 60 * MINUTE_MS;
  }
  return studyTrees;
}

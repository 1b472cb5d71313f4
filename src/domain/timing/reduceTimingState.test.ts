import fc from "fast-check";

import { buildSequence, TimingHarness } from "../../../dev/testing/TimingHarness";
import { getMark } from "./moveMark";

const VIDEO_DURATION_MS = 20_000;
const RUN_OPTIONS = { seed: 3, numRuns: 300 };

const ACTION_TYPES = [
  ...Array(6).fill("mark"),
  ...Array(3).fill("moveMark"),
  "restartInterval",
  "skipElement",
  "selectElement",
  "toggleIntervalFlag",
  "undo",
  "toggleReadingFlag",
  "changeReadingElement",
  "deleteReading",
  "splitReading",
  "mergeReading",
  "relabelReadings",
];

/** Offsets cluster around the 50 ms limit, and also reach past both ends of the video. */
const stepArbitrary = fc.record({
  type: fc.constantFrom(...ACTION_TYPES),
  offsetMs: fc.oneof(
    { weight: 2, arbitrary: fc.integer({ min: -60, max: 60 }) },
    { weight: 8, arbitrary: fc.integer({ min: -5_000, max: 15_000 }).map((value) => value / 10) },
    { weight: 1, arbitrary: fc.integer({ min: -25_000, max: 15_000 }) },
  ),
  targetIndex: fc.nat(),
  edge: fc.constantFrom("start", "end"),
});

const sessionArbitrary = fc.record({
  elementIds: fc.constantFrom("A", "ABC", "PAB", "ABPCX"),
  skipsPeriodicElements: fc.boolean(),
  steps: fc.array(stepArbitrary, { maxLength: 80, size: "max" }),
});

function buildAction({ state, context }, { type, offsetMs, targetIndex, edge }) {
  const { elements } = context.sequence;
  const elementId = elements[targetIndex % elements.length].id;
  const reading = state.readings[targetIndex % state.readings.length];
  if (["skipElement", "selectElement", "toggleIntervalFlag", "undo"].includes(type))
    return { type, elementId };
  if (type === "mark" || type === "restartInterval" || !reading) {
    return {
      type: type === "restartInterval" ? type : "mark",
      positionMs: (state.interval.startMs ?? 0) + offsetMs,
    };
  }
  const positionMs = (edge === "start" ? reading.videoStartMs : reading.videoEndMs) + offsetMs;
  return { type, readingId: reading.id, afterReadingId: reading.id, elementId, edge, positionMs };
}

/** Calls the check that `createCheck` returns after each action of each generated session. */
function assertForEachAction(createCheck) {
  const property = fc.property(sessionArbitrary, ({ elementIds, skipsPeriodicElements, steps }) => {
    const sequence = buildSequence(elementIds, skipsPeriodicElements);
    const timer = new TimingHarness("", { sequence, videoDurationMs: VIDEO_DURATION_MS });
    const check = createCheck();
    for (const step of steps) {
      const previousState = timer.state;
      const action = buildAction(timer, step);
      check({ action, previousState, ...timer.dispatch(action) });
    }
  });
  fc.assert(property, RUN_OPTIONS);
}

function isAscending(values) {
  return values.every((value, index) => index === 0 || value >= values[index - 1]);
}

function sumDurationsMs({ readings }) {
  return readings.reduce((totalMs, { durationMs }) => totalMs + durationMs, 0);
}

describe("random action sequences", () => {
  it("keep readings and the running element inside the video, without overlap", () => {
    assertForEachAction(() => ({ state }) => {
      const marksMs = state.readings.flatMap(({ videoStartMs, videoEndMs }) => [
        videoStartMs,
        videoEndMs,
      ]);

      expect(isAscending([0, ...marksMs, state.interval.startMs ?? 0, VIDEO_DURATION_MS])).toBe(
        true,
      );
    });
  });

  it("keep each duration a whole end minus start of at least 50 ms", () => {
    assertForEachAction(() => ({ state }) => {
      const invalidReadings = state.readings.filter(
        ({ durationMs, videoStartMs, videoEndMs }) =>
          durationMs < 50 ||
          !Number.isInteger(durationMs) ||
          durationMs !== videoEndMs - videoStartMs,
      );

      expect(invalidReadings).toEqual([]);
    });
  });

  it("conserve the total duration when a shared mark moves", () => {
    let sharedMoveCount = 0;
    assertForEachAction(() => ({ action, previousState, state }) => {
      const mark = action.type === "moveMark" && getMark(previousState, action, VIDEO_DURATION_MS);
      if (!mark?.endingReading || !mark.startingReading) return;
      sharedMoveCount += 1;

      expect(sumDurationsMs(state)).toBe(sumDurationsMs(previousState));
    });

    expect(sharedMoveCount).toBeGreaterThan(200);
  });

  it("restore the previous state on each undo", () => {
    assertForEachAction(() => {
      const previousStates = [];
      return ({ action, previousState, state }) => {
        if (action.type === "undo") expect(state).toEqual(previousStates.pop() ?? previousState);
        else if (state.undoEntry !== previousState.undoEntry) previousStates.push(previousState);
      };
    });
  });

  it("report writes that keep the stored readings equal to the state's", () => {
    assertForEachAction(() => {
      const storedReadings = new Map();
      return ({ state, savedReadings, deletedReadings }) => {
        for (const { id } of deletedReadings) storedReadings.delete(id);
        for (const reading of savedReadings) storedReadings.set(reading.id, reading);

        expect(storedReadings.size).toBe(state.readings.length);
        expect(state.readings.every((reading) => storedReadings.get(reading.id) === reading)).toBe(
          true,
        );
      };
    });
  });
});

import { buildSequence, TimingHarness } from "../../../dev/testing/TimingHarness";

const VIDEO = { videoDurationMs: 60_000 };

/** A 1–3 s, B 3–7 s and C 7–8 s, with A running from 8 s. */
function createMarkedTimer() {
  return new TimingHarness("ABC", VIDEO).markPositions(1_000, 3_000, 7_000, 8_000);
}

/** A 1–3 s, a gap, then B 5–7 s. */
function createTimerWithGap() {
  const timer = new TimingHarness("ABC", VIDEO).markPositions(1_000, 3_000);
  timer.dispatch({ type: "restartInterval", positionMs: 5_000 });
  return timer.markPositions(7_000);
}

function moveMark(timer, readingId, edge, positionMs) {
  return timer.dispatch({ type: "moveMark", readingId, edge, positionMs });
}

describe("moveMark", () => {
  it.each([
    ["r1", "end", 3_500, [2_500, 3_500, 1_000]],
    ["r2", "start", 3_500, [2_500, 3_500, 1_000]],
    ["r1", "end", 30_000, [5_950, 50, 1_000]],
    ["r1", "end", 0, [50, 5_950, 1_000]],
    ["r1", "start", -500, [3_000, 4_000, 1_000]],
    ["r3", "end", 99_000, [2_000, 4_000, 53_000]],
  ])(
    "moves the mark of %s at its %s toward %d ms",
    (readingId, edge, positionMs, expectedDurationsMs) => {
      const timer = createMarkedTimer();
      moveMark(timer, readingId, edge, positionMs);

      expect(timer.durationsMs).toEqual(expectedDurationsMs);
    },
  );

  it("moves the running element's start with the last mark", () => {
    const timer = createMarkedTimer();
    moveMark(timer, "r3", "end", 8_200);

    expect(timer.state.interval.startMs).toBe(8_200);
  });

  it("stops at the next reading across a gap, and leaves that reading unchanged", () => {
    const timer = createTimerWithGap();
    moveMark(timer, "r1", "end", 6_000);

    expect(timer.durationsMs).toEqual([4_000, 2_000]);
  });

  it("rejects a move past a limit that the mark has reached", () => {
    const timer = createMarkedTimer();
    moveMark(timer, "r1", "end", 6_950);

    expect(moveMark(timer, "r1", "end", 6_983).rejection).toBe("markAtLimit");
  });

  it("recomputes a typed duration", () => {
    const timer = new TimingHarness("A", VIDEO).markPositions(1_000, 3_000);
    timer.state = { ...timer.state, readings: [{ ...timer.state.readings[0], durationMs: 9_999 }] };
    moveMark(timer, "r1", "end", 3_100);

    expect(timer.durationsMs).toEqual([2_100]);
  });

  it("undoes consecutive moves of one mark in one step", () => {
    const timer = createMarkedTimer();
    for (const positionMs of [3_033, 3_067, 3_100]) moveMark(timer, "r1", "end", positionMs);
    timer.dispatch({ type: "undo" });

    expect(timer.durationsMs).toEqual([2_000, 4_000, 1_000]);
  });
});

describe("editing a reading", () => {
  it("changes the element of that reading only", () => {
    const timer = createMarkedTimer();
    timer.dispatch({ type: "changeReadingElement", readingId: "r2", elementId: "C" });

    expect(timer.readingLabels).toBe("A1 C1 C1");
  });

  it("flags that reading only", () => {
    const transition = createMarkedTimer().dispatch({ type: "toggleReadingFlag", readingId: "r2" });

    expect(transition.savedReadings).toMatchObject([{ id: "r2", flagged: true }]);
  });

  it("leaves a gap where a reading is deleted", () => {
    const timer = createMarkedTimer();
    timer.dispatch({ type: "deleteReading", readingId: "r2" });

    expect(timer.durationsMs).toEqual([2_000, 1_000]);
  });

  it("waits for a first mark again after the only reading is deleted", () => {
    const timer = new TimingHarness("AB", VIDEO).markPositions(5_000, 8_000);
    timer.dispatch({ type: "deleteReading", readingId: "r1" });

    expect(timer.markPositions(1_000, 2_000).readingLabels).toBe("A1");
  });
});

describe("splitReading", () => {
  it("gives the second part the next element", () => {
    const timer = createMarkedTimer();
    timer.dispatch({ type: "splitReading", readingId: "r3", positionMs: 7_400 });

    expect(timer.readingLabels).toBe("A1 B1 C1 A2");
    expect(timer.durationsMs).toEqual([2_000, 4_000, 400, 600]);
  });

  it.each([3_049, 6_951, 20_000])("rejects a split of 3–7 s at %d ms", (positionMs) => {
    const transition = createMarkedTimer().dispatch({
      type: "splitReading",
      readingId: "r2",
      positionMs,
    });

    expect(transition.rejection).toBe("splitOutsideReading");
  });

  it("rejects a split at the study's reading limit", () => {
    const timer = createMarkedTimer();
    timer.context.availableReadingCount = 0;

    expect(
      timer.dispatch({ type: "splitReading", readingId: "r2", positionMs: 5_000 }).rejection,
    ).toBe("readingLimit");
  });
});

describe("mergeReading", () => {
  it("keeps the earlier reading's element and deletes the later reading", () => {
    const transition = createMarkedTimer().dispatch({ type: "mergeReading", readingId: "r2" });

    expect(transition.savedReadings).toMatchObject([
      { id: "r1", elementId: "A", durationMs: 6_000 },
    ]);
    expect(transition.deletedReadings).toMatchObject([{ id: "r2" }]);
  });

  it.each(["r1", "r2"])("rejects %s, which shares no mark with a previous reading", (readingId) => {
    expect(createTimerWithGap().dispatch({ type: "mergeReading", readingId }).rejection).toBe(
      "noSharedMark",
    );
  });

  it("rejects a result over 4 hours", () => {
    const timer = new TimingHarness("AB", { videoDurationMs: 20_000_000 }).markPositions(
      0,
      8_000_000,
      16_000_000,
    );

    expect(timer.dispatch({ type: "mergeReading", readingId: "r2" }).rejection).toBe(
      "mergeTooLong",
    );
  });
});

describe("relabelReadings", () => {
  function acceptOffer(timer, { relabelOffer }) {
    timer.dispatch({ type: "relabelReadings", afterReadingId: relabelOffer.afterReadingId });
  }

  it("repairs the readings and the running element after a missed mark", () => {
    const timer = createMarkedTimer();
    acceptOffer(
      timer,
      timer.dispatch({ type: "splitReading", readingId: "r1", positionMs: 2_000 }),
    );

    expect(timer.readingLabels).toBe("A1 B1 C1 A2");
    expect(timer.runningLabel).toBe("B2");
  });

  it("repairs the readings and the running element after an extra mark", () => {
    const timer = createMarkedTimer().markPositions(9_000);
    acceptOffer(timer, timer.dispatch({ type: "mergeReading", readingId: "r2" }));

    expect(timer.readingLabels).toBe("A1 B1 C1");
    expect(timer.runningLabel).toBe("A2");
  });

  it("leaves periodic readings as they are", () => {
    const timer = new TimingHarness("", {
      ...VIDEO,
      sequence: buildSequence("ABCP", true),
    }).markPositions(0, 2_000, 3_000);
    timer.dispatch({ type: "selectElement", elementId: "P" });
    timer.markPositions(4_000, 5_000);
    acceptOffer(
      timer,
      timer.dispatch({ type: "splitReading", readingId: "r1", positionMs: 1_000 }),
    );

    expect(timer.readingLabels).toBe("A1 B1 C1 P2 A2");
  });

  it("gives no regular reading a periodic element", () => {
    const timer = new TimingHarness("ABP", VIDEO).markPositions(0, 2_000, 3_000);
    acceptOffer(
      timer,
      timer.dispatch({ type: "splitReading", readingId: "r1", positionMs: 1_000 }),
    );

    expect(timer.readingLabels).toBe("A1 B1 A2");
  });

  it("counts the readings whose element would change", () => {
    const transition = createMarkedTimer().dispatch({
      type: "splitReading",
      readingId: "r1",
      positionMs: 2_000,
    });

    expect(transition.relabelOffer).toEqual({ afterReadingId: "r4", relabeledReadingCount: 2 });
  });

  it("is not offered when the later readings are already in sequence", () => {
    const timer = new TimingHarness("ABC", VIDEO).markPositions(0, 2_000);
    timer.dispatch({ type: "skipElement" });
    timer.markPositions(3_000);

    expect(
      timer.dispatch({ type: "splitReading", readingId: "r1", positionMs: 1_000 }).relabelOffer,
    ).toBeUndefined();
  });
});

import { TimingHarness } from "../../../dev/testing/TimingHarness";

const FOUR_HOURS_MS = 14_400_000;
const VIDEO = { videoDurationMs: 60_000 };

describe("mark", () => {
  it("starts the interval without a reading on the first mark", () => {
    const timer = new TimingHarness("AB", VIDEO).markPositions(2_000);

    expect(timer.state).toMatchObject({ readings: [], interval: { startMs: 2_000 } });
  });

  it("returns the reading to store, with its video positions", () => {
    const timer = new TimingHarness("AB", VIDEO).markPositions(2_000);

    expect(timer.dispatch({ type: "mark", positionMs: 7_000.4 }).savedReadings).toEqual([
      {
        id: "r1",
        sessionId: "session",
        elementId: "A",
        cycle: 1,
        durationMs: 5_000,
        videoStartMs: 2_000,
        videoEndMs: 7_000,
        flagged: false,
        createdAt: "2027-01-10T08:15:00.000Z",
      },
    ]);
  });

  it("stores no video positions in a live session", () => {
    const timer = new TimingHarness("A").markPositions(0, 1_000);

    expect(timer.state.readings[0]).not.toHaveProperty("videoStartMs");
  });

  it("limits the end position to the video's duration", () => {
    expect(new TimingHarness("A", VIDEO).markPositions(58_000, 60_040).durationsMs).toEqual([
      2_000,
    ]);
  });

  it("accepts readings of exactly 0.05 s and 4 hours", () => {
    const timer = new TimingHarness("A").markPositions(0, 50, 50 + FOUR_HOURS_MS);

    expect(timer.durationsMs).toEqual([50, FOUR_HOURS_MS]);
  });

  it.each([
    [2_049, "tooShort"],
    [2_000, "beforeLastMark"],
    [1_000, "beforeLastMark"],
  ])(
    "keeps the element running when a mark at %d ms is rejected as %s",
    (positionMs, rejection) => {
      const timer = new TimingHarness("AB", VIDEO).markPositions(2_000);
      const previousState = timer.state;

      expect(timer.dispatch({ type: "mark", positionMs }).rejection).toBe(rejection);
      expect(timer.state).toBe(previousState);
    },
  );

  it("restarts the element when a reading exceeds 4 hours", () => {
    const timer = new TimingHarness("AB").markPositions(0);

    expect(timer.dispatch({ type: "mark", positionMs: FOUR_HOURS_MS + 1 }).rejection).toBe(
      "tooLong",
    );
    expect(timer.markPositions(FOUR_HOURS_MS + 3_001).state.readings).toMatchObject([
      { elementId: "A", durationMs: 3_000 },
    ]);
  });

  it("rejects a mark in an operation without elements", () => {
    expect(new TimingHarness("").dispatch({ type: "mark", positionMs: 0 }).rejection).toBe(
      "noElements",
    );
  });

  it("rejects a mark at the study's reading limit", () => {
    const timer = new TimingHarness("A").markPositions(0, 1_000);
    timer.context.availableReadingCount = 0;

    expect(timer.dispatch({ type: "mark", positionMs: 2_000 }).rejection).toBe("readingLimit");
    expect(timer.durationsMs).toEqual([1_000]);
  });
});

describe("flag", () => {
  it("flags the running element's reading and no later one", () => {
    const timer = new TimingHarness("AB").markPositions(0);
    timer.dispatch({ type: "toggleIntervalFlag" });

    expect(timer.markPositions(1_000, 2_000).state.readings).toMatchObject([
      { flagged: true },
      { flagged: false },
    ]);
  });
});

describe("skip", () => {
  it("gives the time since the last mark to the next element", () => {
    const timer = new TimingHarness("ABC").markPositions(0, 1_000);
    timer.dispatch({ type: "skipElement" });
    timer.markPositions(4_000);

    expect(timer.readingLabels).toBe("A1 C1");
    expect(timer.durationsMs).toEqual([1_000, 3_000]);
  });
});

describe("restartInterval", () => {
  it("excludes the footage before the gap", () => {
    const timer = new TimingHarness("AB", VIDEO).markPositions(0, 1_000);
    timer.dispatch({ type: "restartInterval", positionMs: 5_000 });

    expect(timer.markPositions(7_000).state.readings[1]).toMatchObject({
      elementId: "B",
      videoStartMs: 5_000,
      durationMs: 2_000,
    });
  });

  it("moves a gap back as far as the last mark", () => {
    const timer = new TimingHarness("AB", VIDEO).markPositions(0, 1_000);
    timer.dispatch({ type: "restartInterval", positionMs: 5_000 });
    timer.dispatch({ type: "restartInterval", positionMs: 1_000 });

    expect(timer.state.interval.startMs).toBe(1_000);
  });

  it.each([[[3_000]], [[0, 3_000]]])(
    "rejects a gap before the last of the marks %j",
    (positionsMs) => {
      const timer = new TimingHarness("AB", VIDEO).markPositions(...positionsMs);

      expect(timer.dispatch({ type: "restartInterval", positionMs: 2_999 }).rejection).toBe(
        "beforeLastMark",
      );
    },
  );

  it("clears the flag of the dropped interval", () => {
    const timer = new TimingHarness("AB").markPositions(0);
    timer.dispatch({ type: "toggleIntervalFlag" });
    timer.dispatch({ type: "restartInterval", positionMs: 5_000 });

    expect(timer.state.interval.isFlagged).toBe(false);
  });
});

describe("undo", () => {
  it("runs the element from its original start after an early mark", () => {
    const timer = new TimingHarness("AB").markPositions(0, 3_000);

    expect(timer.dispatch({ type: "undo" }).deletedReadings).toMatchObject([{ id: "r1" }]);
    expect(timer.markPositions(5_000).state.readings).toMatchObject([
      { elementId: "A", durationMs: 5_000 },
    ]);
  });

  it.each([
    [[2_000, 7_000], 6_000],
    [[2_000, 2_400], 2_000],
    [[300], 0],
  ])("after the marks %j, seeks to %d ms", (positionsMs, expectedPositionMs) => {
    const timer = new TimingHarness("AB", VIDEO).markPositions(...positionsMs);

    expect(timer.dispatch({ type: "undo" }).seekPositionMs).toBe(expectedPositionMs);
  });

  it("does not seek when it reverts a skip", () => {
    const timer = new TimingHarness("AB", VIDEO).markPositions(2_000);
    timer.dispatch({ type: "skipElement" });

    expect(timer.dispatch({ type: "undo" }).seekPositionMs).toBeUndefined();
  });
});

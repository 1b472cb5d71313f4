import { buildSequence, TimingHarness } from "../../../dev/testing/TimingHarness";
import { restoreTimingState } from "./timingState";

function selectElement(timer, elementId) {
  timer.dispatch({ type: "selectElement", elementId });
}

function restoreTimer(timer) {
  timer.state = restoreTimingState([...timer.state.readings].reverse(), timer.context.sequence);
}

describe("sequence", () => {
  it("includes every element and increments the cycle when it wraps", () => {
    const timer = new TimingHarness("APX").markPositions(0, 100, 200, 300, 400);

    expect(timer.readingLabels).toBe("A1 P1 X1 A2");
  });

  it("omits periodic elements when skipsPeriodicElements is true", () => {
    const timer = new TimingHarness("", { sequence: buildSequence("PAB", true) });

    expect(timer.markPositions(0, 100, 200, 300).readingLabels).toBe("A1 B1 A2");
  });

  it("increments the cycle when the last element is skipped", () => {
    const timer = new TimingHarness("AB").markPositions(0, 100);
    timer.dispatch({ type: "skipElement" });

    expect(timer.runningLabel).toBe("A2");
  });

  it("includes an element added mid-session", () => {
    const timer = new TimingHarness("AB").markPositions(0, 100);
    timer.context.sequence = buildSequence("ABC");

    expect(timer.markPositions(200, 300).readingLabels).toBe("A1 B1 C1");
  });
});

describe("selectElement", () => {
  it("keeps the interval's start and continues from a regular element", () => {
    const timer = new TimingHarness("ABCD").markPositions(0, 100);
    selectElement(timer, "C");

    expect(timer.markPositions(500, 600).readingLabels).toBe("A1 C1 D1");
    expect(timer.durationsMs).toEqual([100, 400, 100]);
  });

  it.each(["P", "X"])("returns to the element that was due after %s", (elementId) => {
    const timer = new TimingHarness("ABCPX").markPositions(0, 100);
    selectElement(timer, elementId);

    expect(timer.markPositions(200, 300).readingLabels).toBe(`A1 ${elementId}1 B1`);
  });

  it("remembers the element that was due across two selections", () => {
    const timer = new TimingHarness("ABPX").markPositions(0, 100);
    selectElement(timer, "P");
    selectElement(timer, "X");

    expect(timer.markPositions(200).runningLabel).toBe("B1");
  });

  it("starts the next cycle at an element that this cycle has already passed", () => {
    const timer = new TimingHarness("ABC").markPositions(0, 100, 200);
    selectElement(timer, "A");

    expect(timer.runningLabel).toBe("A2");
  });

  it("leaves the cycle unchanged after a wrong selection is corrected", () => {
    const timer = new TimingHarness("ABC").markPositions(0, 100, 200);
    selectElement(timer, "A");
    selectElement(timer, "C");

    expect(timer.runningLabel).toBe("C1");
  });

  it("puts an element added after the wrap into the cycle just timed", () => {
    const timer = new TimingHarness("A").markPositions(0, 100);
    timer.context.sequence = buildSequence("AB");
    selectElement(timer, "B");

    expect(timer.markPositions(200, 300).readingLabels).toBe("A1 B1 A2");
  });
});

describe("restoreTimingState", () => {
  it("waits for a new start on the element due after a live session's last reading", () => {
    const timer = new TimingHarness("AB").markPositions(0, 100, 200, 300);
    restoreTimer(timer);

    expect(timer.runningLabel).toBe("B2");
    expect(timer.state.interval.startMs).toBeNull();
  });

  it("continues a video session from its last mark", () => {
    const timer = new TimingHarness("AB", { videoDurationMs: 9_000 }).markPositions(0, 100, 300);
    restoreTimer(timer);

    expect(timer.markPositions(700).durationsMs).toEqual([100, 200, 400]);
  });

  it("returns to the element that was due when the last reading was periodic", () => {
    const timer = new TimingHarness("ABP").markPositions(0, 100);
    selectElement(timer, "P");
    restoreTimer(timer.markPositions(200));

    expect(timer.runningLabel).toBe("B1");
  });

  it.each([
    ["the elements were reordered", "ABC", [0, 100, 200], buildSequence("BAC")],
    ["skipsPeriodicElements was set", "ABP", [0, 100, 200, 300], buildSequence("ABP", true)],
  ])("starts a new cycle when %s", (_description, elementIds, positionsMs, changedSequence) => {
    const timer = new TimingHarness(elementIds).markPositions(...positionsMs);
    timer.context.sequence = changedSequence;
    restoreTimer(timer);

    expect(timer.runningLabel).toBe("A2");
  });

  it("keeps a live session's order when the wall clock went back", () => {
    const timer = new TimingHarness("ABC").markPositions(0, 100);
    timer.context.date = new Date("2027-01-10T07:15:00.000Z");
    restoreTimer(timer.markPositions(200));

    expect(timer.readingLabels).toBe("A1 B1");
  });
});

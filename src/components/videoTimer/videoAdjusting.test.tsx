import { act, fireEventAsync, screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";

import { advanceTimers } from "../../../dev/testing/liveTimerActions";
import { pressButton } from "../../../dev/testing/userActions";
import {
  advanceTime,
  completeSeek,
  loadStoredSessions,
  markPositions,
  openVideoTimer,
  performGesture,
} from "../../../dev/testing/videoTimerActions";

async function adjustReadingB() {
  const services = await openVideoTimer({ marksMs: [1_000, 3_000, 7_000, 9_000] });
  await pressButton(/^B, Cycle 1/);
  return services;
}

function getClock() {
  return screen.getByRole("timer");
}

afterEach(() => jest.restoreAllMocks());

describe("selecting", () => {
  it("opens a mark at 5.305 s on the same position at 0.25×, 1× and 2×", async () => {
    const services = await openVideoTimer({ marksMs: [1_000, 5_305] });
    const player = services.videoPlayback.getLatestPlayer();
    const positionsMs = [];

    for (const speed of ["0.25×", "1×", "2×"]) {
      await pressButton(/^Playback speed/);
      await pressButton(speed);
      await pressButton("Play");
      await completeSeek(services);
      await advanceTime(services, 700);
      await pressButton(/^A, Cycle 1/);
      await completeSeek(services);
      await advanceTime(services, 700);
      positionsMs.push(player.positionMs);
      await pressButton("Done");
    }

    expect(positionsMs).toEqual([5_305, 5_305, 5_305]);
  });

  it("selects the reading that is tapped on the strip", async () => {
    await openVideoTimer({ marksMs: [1_000, 3_000, 7_000, 9_000] });

    await performGesture("stripTap", { x: 136 });

    expect(screen.getByRole("heading", { name: "B" })).toBeOnTheScreen();
  });

  it("highlights the row of the reading under the playhead", async () => {
    await openVideoTimer({ marksMs: [1_000, 3_000, 7_000, 9_000] });

    await performGesture("overviewScrub", { x: 4 });

    expect(screen.getByRole("button", { name: /Cycle 1/, selected: true })).toHaveAccessibleName(
      /^B/,
    );
  });

  it("returns the playhead to where marking stopped", async () => {
    await adjustReadingB();

    await pressButton("Done");

    expect(getClock()).toHaveTextContent("00:09.00");
  });

  it("closes the panel, not the timer, on Android Back", async () => {
    const addListener = jest.spyOn(BackHandler, "addEventListener");
    await adjustReadingB();
    const [, handleBackPress] = addListener.mock.lastCall;

    await act(async () => expect(handleBackPress()).toBe(true));

    expect(screen.getByRole("button", { name: "Mark" })).toBeOnTheScreen();
  });

  it("replays a reading from its start and stops on its end", async () => {
    const services = await adjustReadingB();

    await pressButton("Replay");
    expect(getClock()).toHaveTextContent("00:03.00");
    await completeSeek(services);
    await advanceTime(services, 4_400);

    expect(getClock()).toHaveTextContent("00:07.00");
  });
});

describe("moving a mark", () => {
  it("moves a shared end by frames in both readings", async () => {
    const services = await adjustReadingB();

    for (let stepCount = 0; stepCount < 3; stepCount++) await pressButton("+1 frame");

    expect(screen.getByText("Moving this mark also changes the start of C.")).toBeOnTheScreen();
    expect(await loadStoredSessions(services)).toEqual([
      ["A 1000-3000", "B 3000-7100", "C 7100-9000"],
    ]);
  });

  it("keeps moving a mark while the frame button is held", async () => {
    const services = await adjustReadingB();

    await fireEventAsync(screen.getByRole("button", { name: "+1 frame" }), "longPress");
    for (let repeatCount = 0; repeatCount < 5; repeatCount++) await advanceTimers(80);

    expect(await loadStoredSessions(services)).toEqual([
      ["A 1000-3000", "B 3000-7200", "C 7200-9000"],
    ]);
  });

  it("steps from the start mark after a replay has moved the playhead", async () => {
    const services = await adjustReadingB();
    await fireEventAsync.press(screen.getByRole("radio", { name: "Start 00:03.00" }));
    await pressButton("Replay");
    await completeSeek(services);
    await advanceTime(services, 1_500);

    await pressButton("−1 frame");

    expect(await loadStoredSessions(services)).toEqual([
      ["A 1000-2967", "B 2967-7000", "C 7000-9000"],
    ]);
  });

  it("stops a dragged mark 0.05 s before the next one", async () => {
    const services = await adjustReadingB();

    await performGesture("stripDrag", { translationX: -300 });

    expect(getClock()).toHaveTextContent("00:08.95");
    expect(await loadStoredSessions(services)).toEqual([
      ["A 1000-3000", "B 3000-8950", "C 8950-9000"],
    ]);
  });

  it("reverts a drag with Undo", async () => {
    const services = await adjustReadingB();
    await performGesture("stripDrag", { translationX: 40 });

    await pressButton("Done");
    await pressButton("Undo");

    expect(await loadStoredSessions(services)).toEqual([
      ["A 1000-3000", "B 3000-7000", "C 7000-9000"],
    ]);
  });
});

describe("repairing", () => {
  it("splits at a missed mark and relabels what follows", async () => {
    const services = await openVideoTimer();
    await markPositions(0, 6_000, 8_000, 10_000);

    await pressButton(/^A, Cycle 1/);
    await pressButton("Split");
    await performGesture("stripDrag", { translationX: 40 });
    await pressButton("Split here");
    await pressButton("Relabel");

    expect(await loadStoredSessions(services)).toEqual([
      ["A 0-2000", "B 2000-6000", "C 6000-8000", "A 8000-10000"],
    ]);
  });

  it("proposes the split where the playhead was when the reading was selected", async () => {
    const services = await openVideoTimer({ marksMs: [0, 6_000, 8_000] });
    await performGesture("overviewScrub", { x: 1.5 });

    await pressButton(/^A, Cycle 1/);
    await pressButton("Split");
    await pressButton("Split here");
    await pressButton("Keep as is");

    expect(await loadStoredSessions(services)).toEqual([
      ["A 0-1500", "B 1500-6000", "B 6000-8000"],
    ]);
  });

  it.each([
    [/^B, Cycle 1/, "Merge with the previous reading"],
    [/^A, Cycle 1/, "Merge with the next reading"],
  ])("removes an extra mark from %s with %s", async (readingName, actionName) => {
    const services = await openVideoTimer({ marksMs: [0, 1_000, 2_000, 6_000] });

    await pressButton(readingName);
    await pressButton("Merge");
    await pressButton(actionName);
    await pressButton("Relabel");

    expect(await loadStoredSessions(services)).toEqual([["A 0-2000", "B 2000-6000"]]);
  });

  it("says why a reading without a neighbor cannot be merged", async () => {
    await openVideoTimer({ marksMs: [0, 1_000] });
    await pressButton(/^A, Cycle 1/);

    await pressButton("Merge");

    expect(screen.getByRole("alert")).toHaveTextContent(/^Nothing to merge with/);
  });

  it("changes a reading's element", async () => {
    const services = await adjustReadingB();

    await pressButton("Element");
    await pressButton("C");

    expect(await loadStoredSessions(services)).toEqual([
      ["A 1000-3000", "C 3000-7000", "C 7000-9000"],
    ]);
  });

  it("flags a reading as abnormal", async () => {
    const services = await adjustReadingB();

    await fireEventAsync.press(screen.getByRole("switch", { name: "Abnormal reading" }));

    expect(await loadStoredSessions(services)).toEqual([
      ["A 1000-3000", "B 3000-7000 flagged", "C 7000-9000"],
    ]);
  });

  it("deletes a reading and returns to marking", async () => {
    const services = await adjustReadingB();

    await pressButton("Delete");

    expect(screen.getByRole("button", { name: "Mark" })).toBeOnTheScreen();
    expect(await loadStoredSessions(services)).toEqual([["A 1000-3000", "C 7000-9000"]]);
  });
});

import { act, fireEventAsync, screen } from "@testing-library/react-native";

import {
  advanceTimers,
  leaveTimer,
  renderLiveTimer,
  startLiveTimer,
  timeElements,
  touchButton,
} from "../../../dev/testing/liveTimerActions";
import { readStoredRecords } from "../../../dev/testing/readStoredRecords";
import { relaunchApp } from "../../../dev/testing/renderApp";
import { pressButton } from "../../../dev/testing/userActions";
import { RunningClock } from "./RunningClock";

async function readDurationsMs(services) {
  return (await readStoredRecords(services, "readings")).map(({ durationMs }) => durationMs);
}

describe("timing", () => {
  it("acceptance check 3: four taps record two cycles of A and B", async () => {
    const services = await startLiveTimer(1_000, 2_000, 3_000, 4_000);

    expect(await readStoredRecords(services, "readings")).toMatchObject([
      { elementId: "A", cycle: 1, durationMs: 1_000 },
      { elementId: "B", cycle: 1, durationMs: 2_000 },
      { elementId: "A", cycle: 2, durationMs: 3_000 },
      { elementId: "B", cycle: 2, durationMs: 4_000 },
    ]);
  });

  it("shows the cycle, the last reading, the element's mean and the next element", async () => {
    await startLiveTimer(4_000, 1_000, 5_000, 2_270);

    for (const text of ["Cycle 3", "Element 1 of 2", "2.27 s", "Mean 4.50 s", "Next: B"]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it("is unaffected when the device clock jumps an hour mid-element", async () => {
    const services = await startLiveTimer();
    services.clock.advanceTime(2_000);
    services.clock.shiftDate(3_600_000);
    await timeElements(services, 3_000);

    expect(await readDurationsMs(services)).toEqual([5_000]);
  });

  it("ends the reading at a touch that reaches JavaScript 300 ms late", async () => {
    const services = await startLiveTimer();
    services.clock.touchDelayMs = 300;
    await timeElements(services, 5_300);

    expect(await readDurationsMs(services)).toEqual([5_000]);
  });

  it("records a reading when a screen reader activates the tap area", async () => {
    const services = await startLiveTimer();
    services.clock.advanceTime(2_000);
    await fireEventAsync(
      screen.getByRole("button", { name: "End A, cycle 1" }),
      "accessibilityAction",
      { nativeEvent: { actionName: "activate" } },
    );

    expect(await readDurationsMs(services)).toEqual([2_000]);
  });

  it("rejects a tap under 0.05 s with a message and a different haptic, and accepts the next", async () => {
    const services = await startLiveTimer(30);
    expect(screen.getByText(/Not recorded: under 0.05 s/)).toBeOnTheScreen();

    await timeElements(services, 970);

    expect(await readDurationsMs(services)).toEqual([1_000]);
    expect(services.haptics.playedFeedback).toEqual(["accepted", "rejected", "accepted"]);
  });

  it("loses no time when an early tap is undone", async () => {
    const services = await startLiveTimer(3_000);
    await pressButton("Undo");
    await timeElements(services, 2_000);

    expect(await readStoredRecords(services, "readings")).toMatchObject([
      { elementId: "A", durationMs: 5_000 },
    ]);
  });

  it("times the next element after Skip", async () => {
    const services = await startLiveTimer();
    await pressButton("Skip");
    await timeElements(services, 2_000);

    expect(await readStoredRecords(services, "readings")).toMatchObject([
      { elementId: "B", durationMs: 2_000 },
    ]);
  });

  it("stores a flagged element's reading as abnormal", async () => {
    const services = await startLiveTimer();
    await pressButton("Flag");
    expect(screen.getByText("Flagged as abnormal")).toBeOnTheScreen();

    await timeElements(services, 2_000, 2_000);

    expect(await readStoredRecords(services, "readings")).toMatchObject([
      { flagged: true },
      { flagged: false },
    ]);
  });

  it("flags the last reading from its card", async () => {
    const services = await startLiveTimer(1_000, 2_000);
    await pressButton("Flag last reading as abnormal");

    expect(await readStoredRecords(services, "readings")).toMatchObject([
      { flagged: false },
      { flagged: true },
    ]);
  });
});

describe("pause", () => {
  async function simulatePause({ clock }, runningMs, pausedMs) {
    clock.advanceTime(runningMs);
    await touchButton("Pause");
    clock.advanceTime(pausedMs);
  }

  it("excludes the time of every pause", async () => {
    const services = await startLiveTimer();
    await simulatePause(services, 2_000, 10_000);
    await touchButton("Resume");
    await simulatePause(services, 3_000, 20_000);
    await touchButton("Resume");
    await timeElements(services, 1_000);

    expect(screen.getByText("6.00 s")).toBeOnTheScreen();
  });

  it("records nothing for a tap, and says why", async () => {
    const services = await startLiveTimer();
    await simulatePause(services, 2_000, 1_000);
    await touchButton("Paused");

    expect(await readDurationsMs(services)).toEqual([]);
    expect(screen.getByText("Not recorded: the timer is paused.")).toBeOnTheScreen();
  });

  it("restarts the element chosen by its chip", async () => {
    const services = await startLiveTimer();
    await simulatePause(services, 9_000, 1_000);
    await pressButton("B");
    await pressButton("Restart element");
    await touchButton("Resume");
    await timeElements(services, 2_000);

    expect(await readStoredRecords(services, "readings")).toMatchObject([
      { elementId: "B", durationMs: 2_000 },
    ]);
  });

  it("stores the session's state", async () => {
    const services = await startLiveTimer(1_000);
    expect(await readStoredRecords(services, "sessions")).toMatchObject([
      { mode: "live", state: "running" },
    ]);

    await touchButton("Pause");

    expect(await readStoredRecords(services, "sessions")).toMatchObject([{ state: "paused" }]);
  });
});

describe("after a kill", () => {
  it("keeps three readings, waits on B of cycle 2, and resumes", async () => {
    const killedServices = await startLiveTimer(1_000, 2_000, 3_000);
    const [{ id: sessionId }] = await readStoredRecords(killedServices, "sessions");
    const services = await relaunchApp(killedServices);
    await pressButton(/^Resume/);
    expect(screen.getByText("Cycle 2")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "B", selected: true })).toBeOnTheScreen();

    services.clock.advanceTime(60_000);
    await touchButton("Resume");
    await timeElements(services, 4_000);

    expect(await readDurationsMs(services)).toEqual([1_000, 2_000, 3_000, 4_000]);
    expect((await readStoredRecords(services, "readings"))[3]).toMatchObject({
      sessionId,
      elementId: "B",
      cycle: 2,
    });
  });
});

describe("after a return from the background", () => {
  async function simulateBackgroundPeriod({ system, clock }, durationMs) {
    await act(async () => {
      system.setForeground(false);
      clock.advanceTime(durationMs);
      system.setForeground(true);
    });
  }

  it("shows the background duration and offers to flag the element, which kept running", async () => {
    const services = await startLiveTimer();
    await simulateBackgroundPeriod(services, 125_000);
    expect(screen.getByText("You were away for 02:05.")).toBeOnTheScreen();

    await pressButton("Flag element");
    await timeElements(services, 1_000);

    expect(await readStoredRecords(services, "readings")).toMatchObject([
      { durationMs: 126_000, flagged: true },
    ]);
  });

  it("removes the banner at the next tap", async () => {
    const services = await startLiveTimer();
    await simulateBackgroundPeriod(services, 5_000);
    await timeElements(services, 1_000);

    expect(screen.queryByText(/You were away/)).toBeNull();
  });

  it("shows no banner while paused", async () => {
    const services = await startLiveTimer();
    await touchButton("Pause");
    await simulateBackgroundPeriod(services, 5_000);
    await touchButton("Resume");

    expect(screen.queryByText(/You were away/)).toBeNull();
  });
});

describe("screen", () => {
  it("stays awake until the timer closes", async () => {
    const services = await startLiveTimer();
    expect(services.keepAwake.wakeLockCount).toBe(1);

    await leaveTimer("Leave");

    expect(services.keepAwake.wakeLockCount).toBe(0);
  });

  it("has no tap area before Start", async () => {
    await renderLiveTimer();

    expect(screen.getByRole("button", { name: "Start" })).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /^End / })).toBeNull();
  });

  it("re-renders only the clock while it runs", async () => {
    const services = await startLiveTimer(1_000);
    // Lets the navigator's own timeouts after mount elapse.
    await advanceTimers(1_000);
    const clockNodes = new Set(screen.UNSAFE_getByType(RunningClock).findAll(() => true));
    const nodes = screen.UNSAFE_root.findAll(() => true);
    const renderCounts = { clock: 0, rest: 0 };

    for (let tickIndex = 0; tickIndex < 30; tickIndex += 1) {
      // A render gives new props to the nodes that it returns.
      const previousProps = nodes.map(({ props }) => props);
      services.clock.advanceTime(33);
      await advanceTimers(33);
      const renderedNodes = nodes.filter(({ props }, index) => props !== previousProps[index]);
      if (renderedNodes.some((node) => clockNodes.has(node))) renderCounts.clock += 1;
      if (renderedNodes.some((node) => !clockNodes.has(node))) renderCounts.rest += 1;
    }

    expect(renderCounts).toEqual({ clock: 30, rest: 0 });
    expect(screen.getByRole("timer")).toHaveTextContent("00:00.99");
  });
});

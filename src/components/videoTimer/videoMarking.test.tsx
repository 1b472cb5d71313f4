import { act, fireEventAsync, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { advanceTimers, touchButton } from "../../../dev/testing/liveTimerActions";
import { fillField, pressButton } from "../../../dev/testing/userActions";
import {
  advanceTime,
  completeSeek,
  loadStoredSessions,
  markPositions,
  openVideoTimer,
  performGesture,
} from "../../../dev/testing/videoTimerActions";

async function playVideo(services, elapsedMs) {
  await pressButton("Play");
  await advanceTime(services, elapsedMs);
}

function getClock() {
  return screen.getByRole("timer");
}

describe("marking", () => {
  it("acceptance check 7: paused, Mark at 2 s, +5 s and Mark record one reading of 5.00 s", async () => {
    const services = await openVideoTimer();
    await playVideo(services, 2_000);
    await pressButton("Pause");

    await touchButton("Mark");
    await pressButton("Forward 5 seconds");
    await completeSeek(services);
    await touchButton("Mark");

    expect(
      screen.getByRole("button", { name: "A, Cycle 1, 00:02.00 – 00:07.00, 5.00 s" }),
    ).toBeOnTheScreen();
    expect(await loadStoredSessions(services)).toEqual([["A 2000-7000"]]);
  });

  it("acceptance check 7: with 2 s of playback, one reading of 7.00 s and no copy of the video", async () => {
    const services = await openVideoTimer();
    await playVideo(services, 2_000);

    await touchButton("Mark");
    await pressButton("Forward 5 seconds");
    await completeSeek(services);
    await advanceTime(services, 2_000);
    await touchButton("Mark");

    expect(
      screen.getByRole("button", { name: "A, Cycle 1, 00:02.00 – 00:09.00, 7.00 s" }),
    ).toBeOnTheScreen();
    await pressButton("Finish");
    expect(await loadStoredSessions(services)).toEqual([["A 2000-9000"]]);
    expect(services.videoPicker.cachedVideoUris).toEqual([]);
  });

  it("marks the player's position, not the last timeUpdate", async () => {
    const services = await openVideoTimer();
    await touchButton("Mark");
    await playVideo(services, 2_000);

    services.clock.advanceTime(180);
    services.videoPlayback.getLatestPlayer().positionMs = 2_180;
    await touchButton("Mark");

    expect(await loadStoredSessions(services)).toEqual([["A 0-2180"]]);
  });

  it("marks the target of a seek that is still in flight", async () => {
    const services = await openVideoTimer();
    await markPositions(2_000);
    await completeSeek(services);

    await pressButton("Forward 5 seconds");
    await advanceTime(services, 30);
    await touchButton("Mark");

    expect(await loadStoredSessions(services)).toEqual([["A 2000-7000"]]);
  });

  it("marks at the end of the video, where the player is idle", async () => {
    const services = await openVideoTimer();
    await markPositions(390_000);
    await completeSeek(services);
    await playVideo(services, 3_000);

    await touchButton("Mark");

    expect(screen.getByText("End of video")).toBeOnTheScreen();
    expect(await loadStoredSessions(services)).toEqual([["A 390000-392000"]]);
  });

  it("rejects a mark before the previous one", async () => {
    const services = await openVideoTimer();

    await markPositions(2_000, 9_000, 4_000);

    expect(screen.getByRole("alert")).toHaveTextContent(/last mark/);
    expect(await loadStoredSessions(services)).toEqual([["A 2000-9000"]]);
  });

  it("seeks to the last mark from an earlier position", async () => {
    await openVideoTimer({ marksMs: [2_000, 9_000] });
    await pressButton("Back 5 seconds");

    await pressButton("Go to last mark");

    expect(getClock()).toHaveTextContent("00:09.00");
  });

  it("starts the element at the playhead after Gap", async () => {
    const services = await openVideoTimer();
    await markPositions(1_000, 3_000);

    await pressButton("Forward 5 seconds");
    await touchButton("Gap");
    await markPositions(10_000);

    expect(await loadStoredSessions(services)).toEqual([["A 1000-3000", "B 8000-10000"]]);
  });

  it("seeks to just before a mark that is undone", async () => {
    await openVideoTimer();
    await markPositions(1_000, 6_000);
    await pressButton("Forward 5 seconds");

    await pressButton("Undo");

    expect(getClock()).toHaveTextContent("00:05.00");
  });

  it.each(["Add element", "Add the first element"])(
    "pauses while %s names an element, then times it",
    async (buttonName) => {
      const services = await openVideoTimer({ elementNames: [] });
      await playVideo(services, 1_000);

      await pressButton(buttonName);
      await advanceTime(services, 8_000);
      await fillField("Element name", "Glue");
      await pressButton("Add");
      await touchButton("Mark");
      await markPositions(4_000);

      expect(await loadStoredSessions(services)).toEqual([["Glue 1000-4000"]]);
    },
  );
});

describe("transport", () => {
  it("moves 10.000 s in 600 frame steps at 60 fps", async () => {
    const services = await openVideoTimer({
      configureServices: ({ videoPlayback }) => {
        videoPlayback.videoFile.frameRate = 60;
      },
    });
    await markPositions(2_010);
    const nextFrameButton = screen.getByRole("button", { name: "Next frame" });

    for (let stepCount = 0; stepCount < 600; stepCount++)
      await fireEventAsync.press(nextFrameButton);
    await touchButton("Mark");

    expect(await loadStoredSessions(services)).toEqual([["A 2010-12010"]]);
  });

  it("repeats a frame step until the button is released", async () => {
    await openVideoTimer();
    const nextFrameButton = screen.getByRole("button", { name: "Next frame" });

    await fireEventAsync(nextFrameButton, "longPress");
    await advanceTimers(400);
    await fireEventAsync(nextFrameButton, "pressOut");
    await advanceTimers(400);

    expect(getClock()).toHaveTextContent("00:00.20");
  });

  it("plays at the chosen speed", async () => {
    const services = await openVideoTimer();

    await pressButton("Playback speed, 1×");
    await pressButton("4×");
    await playVideo(services, 1_000);

    expect(getClock()).toHaveTextContent("00:04.00");
  });

  it("mutes the player", async () => {
    const { videoPlayback } = await openVideoTimer();

    await pressButton("Mute");

    expect(videoPlayback.getLatestPlayer().isMuted).toBe(true);
  });

  it("seeks when the strip is dragged, and records nothing", async () => {
    const services = await openVideoTimer();
    await touchButton("Mark");

    await performGesture("stripDrag", { translationX: -45 });

    expect(getClock()).toHaveTextContent("00:03.00");
    expect(services.videoPlayback.getLatestPlayer().isScrubbing).toBe(false);
    expect(await loadStoredSessions(services)).toEqual([]);
  });
});

describe("rendering", () => {
  function listHostElements() {
    return screen.UNSAFE_root.findAll(({ type }) => typeof type === "string");
  }

  it("renders only the two clocks while the video plays", async () => {
    const services = await openVideoTimer({ marksMs: [0, 2_000, 4_000, 6_000] });
    await playVideo(services, 33);
    const previousProps = new Set(listHostElements().map(({ props }) => props));

    for (let updateCount = 0; updateCount < 30; updateCount++) await advanceTime(services, 33);

    const renderedElements = listHostElements().filter(({ props }) => !previousProps.has(props));
    expect(renderedElements.map(({ children }) => children.join(""))).toEqual([
      "00:07.02",
      "1.02 s",
    ]);
  });

  it("mounts as many views for 2,000 readings as for 100", async () => {
    const viewCounts = [];
    for (const readingCount of [100, 2_000]) {
      const marksMs = Array.from({ length: readingCount + 1 }, (_, index) => index * 3_500);
      await openVideoTimer({ marksMs, videoDurationMs: 7_200_000 });
      await performGesture("overviewScrub", { x: 5 });
      viewCounts.push(listHostElements().length);
      await screen.unmountAsync();
    }

    expect(viewCounts[1]).toBe(viewCounts[0]);
  });

  it("keeps one video surface mounted across rotation", async () => {
    const { videoPlayback } = await openVideoTimer();
    const player = videoPlayback.getLatestPlayer();
    const mountCount = player.surfaceMountCount;
    const window = Dimensions.get("window");

    await act(async () => Dimensions.set({ window: { ...window, width: 844, height: 390 } }));
    await act(async () => Dimensions.set({ window }));

    expect(player.surfaceMountCount).toBe(mountCount);
  });
});

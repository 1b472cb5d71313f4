import { act, screen } from "@testing-library/react-native";

import { touchButton } from "../../../dev/testing/liveTimerActions";
import { relaunchApp } from "../../../dev/testing/renderApp";
import { pressButton } from "../../../dev/testing/userActions";
import {
  buildVideoTimerRoute,
  loadStoredSessions,
  markPositions,
  openVideoTimer,
  renderVideoTimer,
} from "../../../dev/testing/videoTimerActions";

async function markAfterForwardJump() {
  await pressButton("Forward 5 seconds");
  await touchButton("Mark");
}

describe("picking", () => {
  it("explains a denied permission and opens the settings", async () => {
    const { videoPicker, system } = await renderVideoTimer();
    const openAppSettings = jest.spyOn(system, "openAppSettings");
    videoPicker.outcome = "permissionDenied";

    await pressButton("Pick video");
    await pressButton("Open settings");

    expect(screen.getByText(/Allow photo access in Settings/)).toBeOnTheScreen();
    expect(openAppSettings).toHaveBeenCalledTimes(1);
  });

  it.each([
    ["canceled", "Time from a video"],
    ["failed", "This video can’t be played"],
  ])("shows the heading for a pick that is %s", async (outcome, expectedHeading) => {
    const { videoPicker } = await renderVideoTimer();
    videoPicker.outcome = outcome;

    await pressButton("Pick video");

    expect(screen.getByRole("heading", { name: expectedHeading })).toBeOnTheScreen();
  });

  it.each([
    [{ statusAfterLoad: "loading" }, /^Opening the video/],
    [{ rejectionMessage: "Failed to request a usable AVAsset for ph://1" }, /slow-motion clip/],
    [{ rejectionMessage: "ph://1, is not a valid PHAsset URL" }, /allow full access/],
    [{ isSupported: false }, /does not support its format/],
  ])("names the cause when %j keeps the video from playing", async (videoFile, expectedText) => {
    const { videoPlayback } = await renderVideoTimer();
    Object.assign(videoPlayback.videoFile, videoFile);

    await pressButton("Pick video");

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it("continues with every reading after the player fails", async () => {
    const services = await openVideoTimer();
    await markPositions(1_000, 3_000);
    const failedPlayer = services.videoPlayback.getLatestPlayer();

    await act(async () => failedPlayer.setStatus("error"));
    await pressButton("Pick video");
    await pressButton("Continue session");
    await markAfterForwardJump();

    expect(failedPlayer.isReleased).toBe(true);
    expect(await loadStoredSessions(services)).toEqual([["A 1000-3000", "B 3000-8000"]]);
  });
});

describe("reopening", () => {
  it("asks for the session's video by its label", async () => {
    await renderVideoTimer({ marksMs: [0, 2_000] });

    expect(screen.getByText(/timed from line3-vamp\.mp4 · 06:32/)).toBeOnTheScreen();
  });

  it("keeps the 20 stored readings when 2 added ones are discarded", async () => {
    const services = await openVideoTimer({
      marksMs: Array.from({ length: 21 }, (_, index) => index * 1_000),
    });
    const storedSessions = await loadStoredSessions(services);
    await markPositions(22_000, 24_000);

    await pressButton("Close");
    await pressButton("Discard 2 changes");

    expect(storedSessions[0]).toHaveLength(20);
    expect(await loadStoredSessions(services)).toEqual(storedSessions);
  });

  it("offers the session of a video that was already timed", async () => {
    const services = await renderVideoTimer({ marksMs: [0, 2_000], isReopened: false });

    await pressButton("Pick video");
    expect(await screen.findByText("You already timed this video")).toBeOnTheScreen();
    await pressButton("Continue session");
    await markAfterForwardJump();

    expect(await loadStoredSessions(services)).toEqual([["A 0-2000", "B 2000-7000"]]);
  });

  it("asks about a video of the same duration under another name", async () => {
    const { videoPicker } = await renderVideoTimer({ marksMs: [0, 2_000] });
    videoPicker.fileName = null;

    await pressButton("Pick video");

    expect(await screen.findByText("Is this the same video?")).toBeOnTheScreen();
  });

  it("puts a different video's readings into a new session", async () => {
    const services = await renderVideoTimer({ marksMs: [0, 2_000] });
    services.videoPlayback.videoFile.durationMs = 60_000;
    services.clock.advanceTime(1_000);

    await pressButton("Pick video");
    await pressButton("Start a new session");
    await touchButton("Mark");
    await markAfterForwardJump();

    expect(await loadStoredSessions(services)).toEqual([["A 0-2000"], ["A 0-5000"]]);
  });

  it("continues from the last mark after a kill", async () => {
    const killedServices = await openVideoTimer();
    await markPositions(1_000, 3_000, 4_000);

    const services = await relaunchApp(killedServices, [buildVideoTimerRoute()]);
    await pressButton("Pick video");
    await pressButton("Continue session");
    await markAfterForwardJump();

    expect(await loadStoredSessions(services)).toEqual([
      ["A 1000-3000", "B 3000-4000", "C 4000-9000"],
    ]);
  });
});

describe("leaving", () => {
  it("stores the video's name and duration, but not its URI", async () => {
    const { keyValueStorage } = await openVideoTimer();
    await markPositions(1_000, 3_000);

    await pressButton("Finish");

    const storedSessions = await keyValueStorage.getItem("sessions");
    expect(JSON.parse(storedSessions)).toMatchObject([
      { videoLabel: "line3-vamp.mp4", videoDurationMs: 392_000 },
    ]);
    expect(storedSessions).not.toContain("file:");
  });

  it.each(["Finish", "Close"])(
    "leaves no video file and no player after %s",
    async (buttonName) => {
      const { videoPicker, videoPlayback } = await openVideoTimer();
      expect(videoPicker.cachedVideoUris).toHaveLength(1);

      await pressButton(buttonName);

      expect(videoPicker.cachedVideoUris).toEqual([]);
      expect(videoPlayback.getLatestPlayer().isReleased).toBe(true);
    },
  );

  it("leaves no video file after a kill and relaunch", async () => {
    const services = await openVideoTimer();
    // A killed process runs no cleanup, so the unmount that simulates the kill must delete nothing.
    jest.spyOn(services.videoPicker, "deleteCachedVideos").mockResolvedValueOnce(undefined);

    await relaunchApp(services);

    expect(services.videoPicker.cachedVideoUris).toEqual([]);
  });

  it("pauses the video behind the leave prompt", async () => {
    const { videoPlayback } = await openVideoTimer();
    await markPositions(1_000, 3_000);
    await pressButton("Play");

    await pressButton("Close");

    expect(videoPlayback.getLatestPlayer().isPlayRequested).toBe(false);
  });
});

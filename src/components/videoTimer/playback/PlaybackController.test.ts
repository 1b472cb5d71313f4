import { FakeVideoPlayer } from "../../../../dev/FakeVideoPlayer";
import { PlaybackController } from "./PlaybackController";

async function loadVideo(videoFile = {}) {
  let monotonicMs = 0;
  const player = new FakeVideoPlayer({
    durationMs: 60_000,
    frameRate: 30,
    isSupported: true,
    ...videoFile,
  });
  const controller = new PlaybackController(player, { getMonotonicMs: () => monotonicMs });
  controller.loadVideo("ph://video");
  await new Promise(setImmediate);
  const advanceTime = (elapsedMs) => {
    monotonicMs += elapsedMs;
    player.advanceTime(elapsedMs);
  };
  return { controller, player, advanceTime, getState: controller.store.getState };
}

describe("loading", () => {
  it("takes the duration from the player and stays paused", async () => {
    const { getState } = await loadVideo();

    expect(getState()).toMatchObject({ durationMs: 60_000, isPlaying: false, failure: null });
  });

  it.each([
    [{ rejectionMessage: "The provided URL: ph://1, is not a valid PHAsset URL" }, "outsideGrant"],
    [{ rejectionMessage: "Failed to request a usable AVAsset for ph://1" }, "slowMotion"],
    [{ rejectionMessage: "Failed to request an AVAsset for ph://1: offline" }, "notDownloaded"],
    [{ rejectionMessage: "Unknown" }, "unreadable"],
    [{ statusAfterLoad: "error" }, "unreadable"],
    [{ isSupported: false }, "unsupportedFormat"],
  ])("reports %j as %s", async (videoFile, expectedFailure) => {
    const { getState } = await loadVideo(videoFile);

    expect(getState().failure).toBe(expectedFailure);
  });

  it("ignores a load that is rejected after the release", async () => {
    const player = new FakeVideoPlayer({ rejectionMessage: "Canceled" });
    const controller = new PlaybackController(player, { getMonotonicMs: () => 0 });
    controller.loadVideo("ph://video");

    controller.release();
    await new Promise(setImmediate);

    expect(controller.store.getState().failure).toBeNull();
  });
});

describe("seeking", () => {
  it("accumulates rapid jumps while the player still reports the old position", async () => {
    const { controller, advanceTime } = await loadVideo();
    controller.play();
    advanceTime(2_000);

    for (const offsetMs of [5_000, 5_000, 5_000, -5_000]) {
      controller.seekBy(offsetMs);
      advanceTime(80);
    }

    expect(controller.readPositionMs()).toBe(12_000);
  });

  it("ignores the old position during a backward seek", async () => {
    const { controller, advanceTime, getState } = await loadVideo();
    controller.play();
    advanceTime(20_000);

    controller.seekBy(-5_000);
    advanceTime(1_500);

    expect(getState().positionMs).toBe(15_000);
  });

  it("follows the player again when the first report after a seek is late", async () => {
    const { controller, player, advanceTime } = await loadVideo();
    controller.play();
    advanceTime(20_000);
    controller.seekBy(-300);

    player.positionMs = 19_700;
    player.setStatus("readyToPlay");
    advanceTime(2_000);

    expect(controller.readPositionMs()).toBe(21_700);
  });

  it.each([
    [-5_000, 0],
    [65_000, 60_000],
  ])("clamps a jump of %d ms to %d ms", async (offsetMs, expectedMs) => {
    const { controller } = await loadVideo();

    controller.seekBy(offsetMs);

    expect(controller.readPositionMs()).toBe(expectedMs);
  });

  it("stays in the playing state while a seek buffers", async () => {
    const { controller, getState } = await loadVideo();
    controller.play();

    controller.seekBy(5_000);

    expect(getState().isPlaying).toBe(true);
  });

  it("ends paused when the start of playback is reported after a pause", async () => {
    const { controller, player, getState } = await loadVideo();
    controller.play();
    controller.pause();

    player.emitEvent({ type: "playingChange", isPlaying: true });
    player.emitEvent({ type: "playingChange", isPlaying: false });

    expect(getState().isPlaying).toBe(false);
  });
});

describe("frame steps", () => {
  it("returns to the same millisecond after a step forward and a step back", async () => {
    const { controller } = await loadVideo({ frameRate: 29.97 });
    controller.seekTo(5_305);

    controller.stepFrames(1);

    expect(controller.stepFrames(-1)).toBe(5_305);
  });

  it("does not count steps before the start of the video", async () => {
    const { controller } = await loadVideo({ frameRate: 25 });
    controller.stepFrames(-1);
    controller.stepFrames(-1);

    expect(controller.stepFrames(1)).toBe(40);
  });

  it("pauses playback", async () => {
    const { controller, player } = await loadVideo();
    controller.play();

    controller.stepFrames(1);

    expect(player.isPlayRequested).toBe(false);
  });
});

describe("playback", () => {
  it("keeps a paused video paused when the rate changes", async () => {
    const { controller, player } = await loadVideo();

    controller.setPlaybackRate(2);

    expect(player.isPlayRequested).toBe(false);
  });

  it("plays at the rate chosen while paused", async () => {
    const { controller, advanceTime } = await loadVideo();
    controller.setPlaybackRate(0.25);

    controller.play();
    advanceTime(4_000);

    expect(controller.readPositionMs()).toBe(1_000);
  });

  it("shows a pause made by the system", async () => {
    const { controller, player, getState } = await loadVideo();
    controller.play();

    player.pause();

    expect(getState().isPlaying).toBe(false);
  });

  it("stays paused after a seek back from the end", async () => {
    const { controller, player, advanceTime } = await loadVideo();
    controller.play();
    advanceTime(61_000);

    controller.seekBy(-5_000);
    player.completeSeek();
    advanceTime(1_000);

    expect(controller.readPositionMs()).toBe(55_000);
  });

  it("stops a replay exactly on the end of its range", async () => {
    const { controller, player, advanceTime, getState } = await loadVideo();
    controller.seekTo(9_000);
    player.completeSeek();

    controller.replayRange(4_000, 6_500);
    advanceTime(100);
    player.completeSeek();
    advanceTime(2_530);

    expect(getState()).toMatchObject({ positionMs: 6_500, isPlaying: false });
  });
});

import { createStore, type StoreApi } from "zustand/vanilla";

import { clampPositionMs } from "../../../domain/timing/videoSpan";
import { calculateFrameStepPositionMs } from "../../../domain/video/frameStep";
import { isSeekComplete, type PendingSeek } from "../../../domain/video/pendingSeek";
import { classifyLoadError, type PlaybackFailure } from "../../../domain/video/playbackFailure";
import type { ClockService } from "../../../platform/ClockService";
import type { VideoPlayer, VideoPlayerEvent } from "../../../platform/VideoPlaybackService";
import { INITIAL_PLAYBACK_STATE, type PlaybackRate, type PlaybackState } from "./playbackState";

/** Gives one video exact positions and a stable play state, which the phones' players do not. */
export class PlaybackController {
  readonly store: StoreApi<PlaybackState> = createStore(() => INITIAL_PLAYBACK_STATE);
  private frameRate: number | null = null;
  private pendingSeek: PendingSeek | null = null;
  private frameStepRun: { originMs: number; frameCount: number } | null = null;
  private replayEndMs: number | null = null;
  private isBuffering = false;
  private isPlayRequested = false;
  private isReleased = false;

  constructor(
    readonly player: VideoPlayer,
    private readonly clock: Pick<ClockService, "getMonotonicMs">,
  ) {
    player.addListener((event) => this.handleEvent(event));
  }

  loadVideo(uri: string): void {
    this.player.loadVideo(uri).catch((error) => {
      // Releasing the player can reject a pending load, after another video has been picked.
      if (!this.isReleased) this.reportFailure(classifyLoadError(error));
    });
  }

  /** Returns the player's position now, or the target of a seek that is still in flight. */
  readPositionMs(): number {
    return this.resolvePositionMs(this.player.getPositionMs());
  }

  /** Returns `positionMs` rounded and clamped to the video, which is the position sought. */
  seekTo(positionMs: number): number {
    const targetMs = this.clampToVideo(positionMs);
    this.pendingSeek = { targetMs, playStartMs: this.clock.getMonotonicMs() };
    this.frameStepRun = null;
    this.replayEndMs = null;
    this.player.seekTo(targetMs);
    this.store.setState({ positionMs: targetMs });
    return targetMs;
  }

  seekBy(offsetMs: number): void {
    this.seekTo(this.readPositionMs() + offsetMs);
  }

  pauseAt(positionMs: number): void {
    // Unconditional: at the end of a video, Android reports a stop but resumes after a seek.
    this.player.pause();
    this.isPlayRequested = false;
    this.store.setState({ isPlaying: false });
    this.seekTo(positionMs);
  }

  /** Pauses, moves by `frameCount` frames and returns the new position. */
  stepFrames(frameCount: number): number {
    this.pause();
    const previousRun = this.frameStepRun ?? { originMs: this.readPositionMs(), frameCount: 0 };
    const run = { ...previousRun, frameCount: previousRun.frameCount + frameCount };
    const targetMs = calculateFrameStepPositionMs(run.originMs, run.frameCount, this.frameRate);
    const positionMs = this.seekTo(targetMs);
    if (positionMs === targetMs) this.frameStepRun = run;
    return positionMs;
  }

  /** At the end of the video, playback restarts from the beginning. */
  play(): void {
    const { durationMs, playbackRate } = this.store.getState();
    if (this.readPositionMs() >= durationMs) this.seekTo(0);
    if (this.pendingSeek) this.pendingSeek.playStartMs = this.clock.getMonotonicMs();
    this.frameStepRun = null;
    this.isPlayRequested = true;
    this.store.setState({ isPlaying: true });
    this.player.setPlaybackRate(playbackRate);
    this.player.play();
  }

  pause(): void {
    // The seek makes the displayed frame match the position when the decoder has dropped frames.
    if (this.store.getState().isPlaying) this.pauseAt(this.readPositionMs());
  }

  /** Plays from `startMs` and pauses on `endMs`. Another seek or a pause cancels the stop. */
  replayRange(startMs: number, endMs: number): void {
    this.seekTo(startMs);
    this.play();
    this.replayEndMs = endMs;
  }

  setPlaybackRate(playbackRate: PlaybackRate): void {
    this.store.setState({ playbackRate });
    // iOS starts a paused video when its rate is set, so a paused player receives it in `play`.
    if (this.store.getState().isPlaying) this.player.setPlaybackRate(playbackRate);
  }

  setScrubbing(isScrubbing: boolean): void {
    if (isScrubbing) this.pause();
    this.player.setScrubbing(isScrubbing);
  }

  setMuted(isMuted: boolean): void {
    this.store.setState({ isMuted });
    this.player.setMuted(isMuted);
  }

  release(): void {
    this.isReleased = true;
    this.player.release();
  }

  private clampToVideo(positionMs: number): number {
    return clampPositionMs(positionMs, { min: 0, max: this.store.getState().durationMs });
  }

  private resolvePositionMs(positionMs: number): number {
    const { isPlaying, playbackRate } = this.store.getState();
    if (this.pendingSeek) {
      const report = { positionMs, playbackRate, monotonicMs: this.clock.getMonotonicMs() };
      if (!isPlaying || !isSeekComplete(this.pendingSeek, report)) return this.pendingSeek.targetMs;
      this.pendingSeek = null;
    }
    return this.clampToVideo(positionMs);
  }

  private handleEvent(event: VideoPlayerEvent): void {
    if (this.isReleased) return;
    switch (event.type) {
      case "statusChange":
        this.isBuffering = event.status === "loading";
        if (event.status === "error") this.reportFailure("unreadable");
        if (event.status === "readyToPlay") this.updateMetadata();
        break;
      case "sourceLoad":
        this.updateMetadata();
        break;
      case "playingChange":
        // A stop to buffer is not a pause. A stop by the system, for a call or in the background, is.
        if (event.isPlaying || !(this.isBuffering && this.isPlayRequested)) {
          this.store.setState({ isPlaying: event.isPlaying });
        }
        break;
      case "timeUpdate":
        this.updatePosition(this.resolvePositionMs(event.positionMs));
        break;
      case "playToEnd":
        this.pauseAt(this.replayEndMs ?? this.store.getState().durationMs);
        break;
    }
  }

  private updatePosition(positionMs: number): void {
    if (this.replayEndMs !== null && positionMs >= this.replayEndMs) this.pauseAt(this.replayEndMs);
    else this.store.setState({ positionMs });
  }

  private updateMetadata(): void {
    const { durationMs, frameRate, isSupported } = this.player.getMetadata();
    this.frameRate = frameRate;
    if (!isSupported) this.reportFailure("unsupportedFormat");
    else if (this.store.getState().durationMs === 0) this.store.setState({ durationMs });
  }

  private reportFailure(failure: PlaybackFailure): void {
    this.store.setState({ failure, isPlaying: false });
  }
}

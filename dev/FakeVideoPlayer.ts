import { createElement, type ReactElement, useEffect } from "react";

import type {
  VideoMetadata,
  VideoPlayer,
  VideoPlayerEvent,
  VideoPlayerStatus,
} from "../src/platform/VideoPlaybackService";

export interface FakeVideoFile extends VideoMetadata {
  /** `loadVideo` rejects with this message, and the status stays `loading`, as on iOS. */
  rejectionMessage?: string;
  /** The status that loading ends in. `loading` never ends. Absent means `readyToPlay`. */
  statusAfterLoad?: VideoPlayerStatus;
}

/**
 * Combines the behaviors of expo-video on iOS and on Android that the app has to correct.
 * Time passes only in `advanceTime`, and a seek stays in flight until `completeSeek`.
 */
export class FakeVideoPlayer implements VideoPlayer {
  positionMs = 0;
  seekTargetMs: number | null = null;
  playbackRate = 1;
  isMuted = false;
  isScrubbing = false;
  isReleased = false;
  /** ExoPlayer's `playWhenReady`: it stays true at the end, so a seek back resumes playback. */
  isPlayRequested = false;
  surfaceMountCount = 0;
  private status: VideoPlayerStatus = "idle";
  private isPlaying = false;
  private isLoaded = false;
  private readonly listeners: ((event: VideoPlayerEvent) => void)[] = [];

  constructor(private readonly videoFile: FakeVideoFile) {}

  readonly surface: ReactElement = createElement(FakeSurface, { player: this });

  async loadVideo(): Promise<void> {
    this.setStatus("loading");
    await Promise.resolve();
    const { rejectionMessage, statusAfterLoad = "readyToPlay" } = this.videoFile;
    if (rejectionMessage) throw new Error(rejectionMessage);
    this.isLoaded = statusAfterLoad === "readyToPlay";
    this.setStatus(statusAfterLoad);
    if (this.isLoaded) this.emitEvent({ type: "sourceLoad" });
  }

  getMetadata(): VideoMetadata {
    const { durationMs, frameRate, isSupported } = this.videoFile;
    return this.isLoaded
      ? { durationMs, frameRate, isSupported }
      : { durationMs: 0, frameRate: null, isSupported: true };
  }

  getPositionMs(): number {
    this.assertNotReleased();
    return this.positionMs;
  }

  seekTo(positionMs: number): void {
    this.assertNotReleased();
    this.seekTargetMs = positionMs;
    this.setStatus("loading");
  }

  play(): void {
    this.setPlayRequested(true);
  }

  pause(): void {
    this.setPlayRequested(false);
  }

  setPlaybackRate(playbackRate: number): void {
    this.playbackRate = playbackRate;
    this.setPlayRequested(true);
  }

  setScrubbing(isScrubbing: boolean): void {
    this.isScrubbing = isScrubbing;
  }

  setMuted(isMuted: boolean): void {
    this.isMuted = isMuted;
  }

  addListener(listener: (event: VideoPlayerEvent) => void): void {
    this.listeners.push(listener);
  }

  release(): void {
    this.isReleased = true;
  }

  completeSeek(): void {
    if (this.seekTargetMs === null) return;
    this.positionMs = this.seekTargetMs;
    this.seekTargetMs = null;
    this.setStatus(this.positionMs < this.videoFile.durationMs ? "readyToPlay" : "idle");
    this.emitEvent({ type: "timeUpdate", positionMs: this.positionMs });
  }

  /** Plays for `elapsedMs` of real time, then emits one `timeUpdate`, also when paused or seeking. */
  advanceTime(elapsedMs: number): void {
    const { durationMs } = this.videoFile;
    if (this.isPlaying) {
      const positionMs = Math.round(this.positionMs + elapsedMs * this.playbackRate);
      this.positionMs = Math.min(positionMs, durationMs);
    }
    this.emitEvent({ type: "timeUpdate", positionMs: this.positionMs });
    if (this.isPlaying && this.positionMs === durationMs) {
      this.setStatus("idle");
      this.emitEvent({ type: "playToEnd" });
    }
  }

  setStatus(status: VideoPlayerStatus): void {
    this.status = status;
    this.emitEvent({ type: "statusChange", status });
    this.updateIsPlaying();
  }

  emitEvent(event: VideoPlayerEvent): void {
    for (const listener of this.listeners) listener(event);
  }

  private setPlayRequested(isPlayRequested: boolean): void {
    this.assertNotReleased();
    this.isPlayRequested = isPlayRequested;
    this.updateIsPlaying();
  }

  private updateIsPlaying(): void {
    const isPlaying = this.isPlayRequested && this.status === "readyToPlay";
    if (isPlaying === this.isPlaying) return;
    this.isPlaying = isPlaying;
    this.emitEvent({ type: "playingChange", isPlaying });
  }

  private assertNotReleased(): void {
    if (this.isReleased) throw new Error("Cannot use shared object that was already released");
  }
}

function FakeSurface({ player }: { player: FakeVideoPlayer }): null {
  useEffect(() => {
    player.surfaceMountCount += 1;
  }, [player]);
  return null;
}

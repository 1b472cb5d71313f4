import type { ReactElement } from "react";

export type VideoPlayerStatus = "idle" | "loading" | "readyToPlay" | "error";

export interface VideoMetadata {
  /** 0 until the video has loaded. */
  durationMs: number;
  frameRate: number | null;
  /** False when the device has no decoder for the video track. */
  isSupported: boolean;
}

export type VideoPlayerEvent =
  /** Android reports `loading` during a seek and `idle` at the end of the video. */
  | { type: "statusChange"; status: VideoPlayerStatus }
  /** On iOS this can follow `readyToPlay`, and the frame rate is unknown until it does. */
  | { type: "sourceLoad" }
  /** Android reports `isPlaying: false` while a seek buffers. */
  | { type: "playingChange"; isPlaying: boolean }
  | { type: "timeUpdate"; positionMs: number }
  | { type: "playToEnd" };

/** One video's player. It exposes the platform's behavior as is; `PlaybackController` corrects it. */
export interface VideoPlayer {
  /** Draws the video, letterboxed, over the whole of its parent. */
  surface: ReactElement;
  /** A rejection leaves the status at `loading`. */
  loadVideo(uri: string): Promise<void>;
  getMetadata(): VideoMetadata;
  /** Blocks on Android's main thread. During a seek, iOS can return the previous position. */
  getPositionMs(): number;
  seekTo(positionMs: number): void;
  play(): void;
  pause(): void;
  /** On iOS this starts a paused video. */
  setPlaybackRate(playbackRate: number): void;
  /** Tunes the decoder for a rapid series of seeks. Android does not play while it is on. */
  setScrubbing(isScrubbing: boolean): void;
  setMuted(isMuted: boolean): void;
  /** The listener stays registered until `release`. */
  addListener(listener: (event: VideoPlayerEvent) => void): void;
  release(): void;
}

export interface VideoPlaybackService {
  createPlayer(): VideoPlayer;
}

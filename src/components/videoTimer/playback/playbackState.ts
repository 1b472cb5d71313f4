import type { PlaybackFailure } from "../../../domain/video/playbackFailure";

export const JUMP_MS = 5_000;
export const PLAYBACK_RATES = [0.25, 0.5, 1, 2, 4] as const;

export type PlaybackRate = (typeof PLAYBACK_RATES)[number];

export interface PlaybackState {
  /** 0 until the video has loaded. */
  durationMs: number;
  failure: PlaybackFailure | null;
  /** For display. It changes 30 times a second, and lags the player by up to one update. */
  positionMs: number;
  isPlaying: boolean;
  playbackRate: PlaybackRate;
  isMuted: boolean;
}

export const INITIAL_PLAYBACK_STATE: PlaybackState = {
  durationMs: 0,
  failure: null,
  positionMs: 0,
  isPlaying: false,
  playbackRate: 1,
  isMuted: false,
};

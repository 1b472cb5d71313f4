import type { Session } from "../study/studySchemas";

const DURATION_TOLERANCE_MS = 100;

/** All that the app keeps of a video. */
export interface VideoIdentity {
  videoLabel: string | undefined;
  videoDurationMs: number;
}

export type VideoMatch = "same" | "renamed" | "different";

export function matchSessionVideo(session: Session, video: VideoIdentity): VideoMatch {
  if (session.videoDurationMs === undefined) return "different";
  if (Math.abs(session.videoDurationMs - video.videoDurationMs) > DURATION_TOLERANCE_MS) {
    return "different";
  }
  return session.videoLabel === video.videoLabel ? "same" : "renamed";
}

/** Returns the latest of `sessions` (oldest first) that matches `video`, preferring an equal label. */
export function findMatchingSession(
  sessions: readonly Session[],
  video: VideoIdentity,
): Session | undefined {
  const findLatest = (match: VideoMatch): Session | undefined =>
    sessions.filter((session) => matchSessionVideo(session, video) === match).at(-1);
  return findLatest("same") ?? findLatest("renamed");
}

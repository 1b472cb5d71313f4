import type { Session } from "../study/studySchemas";

const DURATION_TOLERANCE_MS = 100;

/** The only video metadata that is stored. */
export interface VideoIdentity {
  videoLabel: string | undefined;
  videoDurationMs: number;
}

export type VideoMatch = "same" | "renamed" | "different";

function matchSessionVideo(session: Session, video: VideoIdentity): VideoMatch {
  if (session.videoDurationMs === undefined) return "different";
  if (Math.abs(session.videoDurationMs - video.videoDurationMs) > DURATION_TOLERANCE_MS) {
    return "different";
  }
  return session.videoLabel === video.videoLabel ? "same" : "renamed";
}

function findLatestMatch(
  sessions: readonly Session[],
  video: VideoIdentity,
  match: VideoMatch,
): Session | undefined {
  return sessions.filter((session) => matchSessionVideo(session, video) === match).at(-1);
}

export type SessionChoice =
  /** Without `session`, a new session starts. */
  | { kind: "open"; session?: Session }
  /** The user is asked. `session` is the one to continue, or for `different`, the one that was requested. */
  | { kind: VideoMatch; session: Session };

/** Decides what picking `video` leads to. `requestedSessionId` is the session being reopened, if any. */
export function chooseSession(
  sessions: readonly Session[],
  requestedSessionId: string | undefined,
  video: VideoIdentity,
): SessionChoice {
  const requestedSession = sessions.find(({ id }) => id === requestedSessionId);
  const requestedMatch = requestedSession && matchSessionVideo(requestedSession, video);
  if (requestedMatch === "same") return { kind: "open", session: requestedSession };

  const sameSession = findLatestMatch(sessions, video, "same");
  const session =
    sameSession ??
    (requestedMatch === "renamed"
      ? requestedSession
      : findLatestMatch(sessions, video, "renamed")) ??
    requestedSession;
  return session ? { kind: matchSessionVideo(session, video), session } : { kind: "open" };
}

import { formatWholeSecondClock } from "../../../domain/numbers/formatWholeSecondClock";
import type { Session } from "../../../domain/study/studySchemas";

/** Returns "line3-vamp.mp4 · 06:32", or the duration alone for a video without a name. */
export function describeVideo({
  videoLabel,
  videoDurationMs = 0,
}: Pick<Session, "videoLabel" | "videoDurationMs">): string {
  return [videoLabel, formatWholeSecondClock(videoDurationMs)]
    .filter(Boolean)
    .join("\u00a0·\u00a0");
}

import type { Reading } from "../study/studySchemas";

/** True when a video reading's duration was typed, so that it differs from its positions. */
export function hasEditedDuration({ durationMs, videoStartMs, videoEndMs }: Reading): boolean {
  if (videoStartMs === undefined || videoEndMs === undefined) return false;
  return durationMs !== videoEndMs - videoStartMs;
}

import type { Reading, Session } from "../study/studySchemas";
import type { ElementTree } from "../study/studyTree";

export interface NumberedReading {
  reading: Reading;
  /** 1-based position among all of the element's readings, flagged ones included. */
  readingNumber: number;
}

export interface SessionReadings {
  session: Session;
  numberedReadings: NumberedReading[];
}

function compareText(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

function compareReadings(left: Reading, right: Reading): number {
  return (
    (left.videoStartMs ?? 0) - (right.videoStartMs ?? 0) ||
    left.cycle - right.cycle ||
    compareText(left.createdAt, right.createdAt) ||
    compareText(left.id, right.id)
  );
}

/**
 * Defines the display order and numbering of an element's readings: by session, in the order of
 * `sessions`, then by video position or cycle. Omits a session without a reading of the element.
 */
export function groupReadingsBySession(
  elementTree: ElementTree,
  sessions: readonly Session[],
): SessionReadings[] {
  const readingsBySessionId = new Map<string, Reading[]>();
  for (const reading of elementTree.readings) {
    const sessionReadings = readingsBySessionId.get(reading.sessionId);
    if (sessionReadings) sessionReadings.push(reading);
    else readingsBySessionId.set(reading.sessionId, [reading]);
  }

  const groups: SessionReadings[] = [];
  let readingCount = 0;
  for (const session of sessions) {
    const readings = readingsBySessionId.get(session.id);
    if (!readings) continue;
    const numberedReadings = readings
      .sort(compareReadings)
      .map((reading, index) => ({ reading, readingNumber: readingCount + index + 1 }));
    groups.push({ session, numberedReadings });
    readingCount += readings.length;
  }
  return groups;
}

/** Returns the readings of `groupReadingsBySession` as one list. */
export function listNumberedReadings(
  elementTree: ElementTree,
  sessions: readonly Session[],
): NumberedReading[] {
  return groupReadingsBySession(elementTree, sessions).flatMap((group) => group.numberedReadings);
}

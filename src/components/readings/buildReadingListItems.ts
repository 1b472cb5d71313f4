import type {
  NumberedReading,
  SessionReadings,
} from "../../domain/readings/groupReadingsBySession";
import type { Session } from "../../domain/study/studySchemas";

const HEADING_HEIGHT = 44;
const ROW_HEIGHT = 56;

export type ReadingListItem = { key: string; offset: number; height: number } & (
  | { kind: "session"; session: Session }
  | { kind: "reading"; numberedReading: NumberedReading; isFirst: boolean; isLast: boolean }
);

/** Flattens the groups into items of known height, so that the list can jump to any of them. */
export function buildReadingListItems(
  groups: readonly SessionReadings[],
  fontScale: number,
): ReadingListItem[] {
  const headingHeight = Math.round(HEADING_HEIGHT * fontScale);
  const rowHeight = Math.round(ROW_HEIGHT * fontScale);
  const items: ReadingListItem[] = [];
  let offset = 0;

  for (const { session, numberedReadings } of groups) {
    items.push({ kind: "session", key: session.id, offset, height: headingHeight, session });
    offset += headingHeight;
    numberedReadings.forEach((numberedReading, index) => {
      items.push({
        kind: "reading",
        key: numberedReading.reading.id,
        offset,
        height: rowHeight,
        numberedReading,
        isFirst: index === 0,
        isLast: index === numberedReadings.length - 1,
      });
      offset += rowHeight;
    });
  }
  return items;
}

import type { Reading } from "../study/studySchemas";
import type { ElementSequence, SequenceCursor } from "./elementSequence";

/** The element in progress. Positions are running time (live) or playback position (video). */
interface RunningInterval {
  /** Null until the first mark. */
  startMs: number | null;
  /** Null denotes the start of the sequence. Read it through `getTimingCursor`. */
  cursor: SequenceCursor | null;
  isFlagged: boolean;
}

/** Replaces `deleteCount` readings at `index` with `insertedReadings`. */
export interface ReadingSplice {
  index: number;
  deleteCount: number;
  insertedReadings: readonly Reading[];
}

/** A linked list of inverse changes. Snapshots would use memory quadratic in the reading count. */
export interface UndoEntry {
  interval: RunningInterval;
  splice?: ReadingSplice;
  seekPositionMs?: number;
  movedMark?: MarkReference;
  previousEntry: UndoEntry | null;
}

export interface TimingState {
  /** The session's readings in chronological order. */
  readings: readonly Reading[];
  interval: RunningInterval;
  /** Null when there is nothing to undo. */
  undoEntry: UndoEntry | null;
}

export interface MarkReference {
  readingId: string;
  edge: "start" | "end";
}

export type TimingAction =
  /** The first mark starts the interval. Each later mark ends the running element. */
  | { type: "mark"; positionMs: number }
  /** Gap in the video timer, and Restart element in the live timer. */
  | { type: "restartInterval"; positionMs: number }
  | { type: "skipElement" }
  | { type: "selectElement"; elementId: string }
  | { type: "toggleIntervalFlag" }
  | { type: "undo" }
  | { type: "toggleReadingFlag"; readingId: string }
  | { type: "changeReadingElement"; readingId: string; elementId: string }
  | { type: "deleteReading"; readingId: string }
  /** `positionMs` is clamped to the range that `getMark` returns. */
  | ({ type: "moveMark"; positionMs: number } & MarkReference)
  | { type: "splitReading"; readingId: string; positionMs: number }
  /** Merges the reading into the previous one, which keeps its id. */
  | { type: "mergeReading"; readingId: string }
  | { type: "relabelReadings"; afterReadingId: string };

export interface TimingContext {
  sessionId: string;
  sequence: ElementSequence;
  /** Absent in a live session. */
  videoDurationMs?: number;
  /** How many more readings the study can hold. */
  availableReadingCount: number;
  /** The id and creation date of the reading that the action creates, if it creates one. */
  newReadingId: string;
  date: Date;
}

type TimingRejection =
  | "noElements"
  | "beforeLastMark"
  | "tooShort"
  | "tooLong"
  | "readingLimit"
  | "markAtLimit"
  | "splitOutsideReading"
  | "noSharedMark"
  | "mergeTooLong";

export interface RelabelOffer {
  afterReadingId: string;
  /** Zero when only the running element or cycle numbers would change. */
  relabeledReadingCount: number;
}

/** What an action changes. An empty object changes nothing. */
export interface TimingChange {
  interval?: RunningInterval;
  splice?: ReadingSplice;
  rejection?: TimingRejection;
  undoSeekPositionMs?: number;
}

export interface TimingTransition {
  /** The previous state object when nothing changed. */
  state: TimingState;
  savedReadings: readonly Reading[];
  deletedReadings: readonly Reading[];
  rejection?: TimingRejection;
  /** Where the video seeks after a mark is undone. */
  seekPositionMs?: number;
  /** Present after a split or merge that leaves what follows out of sequence. */
  relabelOffer?: RelabelOffer;
}

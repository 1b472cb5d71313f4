import type { Reading } from "../study/studySchemas";
import { diffReadings, type ReadingDiff } from "./diffReadings";
import { markPosition, restartInterval, selectElement, skipElement } from "./intervalChanges";
import { locateReading } from "./locateReading";
import { getMark, moveMark } from "./moveMark";
import {
  changeReadingElement,
  deleteReading,
  mergeReading,
  splitReading,
  toggleReadingFlag,
} from "./readingChanges";
import { findRelabelOffer, relabelReadings } from "./relabelReadings";
import type {
  ReadingSplice,
  TimingAction,
  TimingChange,
  TimingContext,
  TimingState,
  TimingTransition,
  UndoEntry,
} from "./timingTypes";

interface SpliceResult {
  readings: readonly Reading[];
  diff: ReadingDiff;
  inverseSplice?: ReadingSplice;
}

const EMPTY_DIFF: ReadingDiff = { savedReadings: [], deletedReadings: [] };

function applySplice(readings: readonly Reading[], splice?: ReadingSplice): SpliceResult {
  if (!splice) return { readings, diff: EMPTY_DIFF };

  const { index, deleteCount, insertedReadings } = splice;
  const removedReadings = readings.slice(index, index + deleteCount);
  return {
    readings: readings
      .slice(0, index)
      .concat(insertedReadings, readings.slice(index + deleteCount)),
    diff: diffReadings(removedReadings, insertedReadings),
    inverseSplice: {
      index,
      deleteCount: insertedReadings.length,
      insertedReadings: removedReadings,
    },
  };
}

function undoLastAction(state: TimingState): TimingTransition {
  if (!state.undoEntry) return { state, ...EMPTY_DIFF };

  const { interval, splice, seekPositionMs, previousEntry } = state.undoEntry;
  const { readings, diff } = applySplice(state.readings, splice);
  return { state: { readings, interval, undoEntry: previousEntry }, ...diff, seekPositionMs };
}

/** Consecutive moves of one mark between the same readings are a single undo step. */
function coalesceMarkMoves(entry: UndoEntry): UndoEntry {
  const { movedMark, splice, previousEntry } = entry;
  const continuesMove =
    movedMark &&
    previousEntry?.movedMark?.readingId === movedMark.readingId &&
    previousEntry.movedMark.edge === movedMark.edge &&
    previousEntry.splice?.deleteCount === splice?.deleteCount;
  return continuesMove ? previousEntry : entry;
}

function getTimingChange(
  state: TimingState,
  action: Exclude<TimingAction, { type: "undo" }>,
  context: TimingContext,
): TimingChange {
  switch (action.type) {
    case "mark":
      return markPosition(state, action.positionMs, context);
    case "restartInterval":
      return restartInterval(state, action.positionMs, context);
    case "skipElement":
      return skipElement(state, context);
    case "selectElement":
      return selectElement(state, action.elementId, context);
    case "toggleIntervalFlag":
      return { interval: { ...state.interval, isFlagged: !state.interval.isFlagged } };
    case "toggleReadingFlag":
      return toggleReadingFlag(locateReading(state, action.readingId));
    case "changeReadingElement":
      return changeReadingElement(locateReading(state, action.readingId), action.elementId);
    case "deleteReading":
      return deleteReading(state, locateReading(state, action.readingId));
    case "moveMark": {
      const mark = getMark(state, action, context.videoDurationMs ?? Infinity);
      return moveMark(state, mark, action.positionMs);
    }
    case "splitReading":
      return splitReading(
        state,
        locateReading(state, action.readingId),
        action.positionMs,
        context,
      );
    case "mergeReading":
      return mergeReading(state, locateReading(state, action.readingId));
    case "relabelReadings":
      return relabelReadings(state, action.afterReadingId, context.sequence);
  }
}

/** The state machine of both timers. Returns the next state and the readings to write. */
export function reduceTimingState(
  state: TimingState,
  action: TimingAction,
  context: TimingContext,
): TimingTransition {
  if (action.type === "undo") return undoLastAction(state);

  const { interval, splice, rejection, undoSeekPositionMs } = getTimingChange(
    state,
    action,
    context,
  );
  if (!interval && !splice) return { state, ...EMPTY_DIFF, rejection };

  const { readings, diff, inverseSplice } = applySplice(state.readings, splice);
  const nextState: TimingState = {
    readings,
    interval: interval ?? state.interval,
    undoEntry: coalesceMarkMoves({
      interval: state.interval,
      splice: inverseSplice,
      seekPositionMs: undoSeekPositionMs,
      movedMark: action.type === "moveMark" ? action : undefined,
      previousEntry: state.undoEntry,
    }),
  };
  const isSplitOrMerge = action.type === "splitReading" || action.type === "mergeReading";
  const lastInsertedReading = isSplitOrMerge ? splice?.insertedReadings.at(-1) : undefined;
  const relabelOffer =
    lastInsertedReading && findRelabelOffer(nextState, lastInsertedReading.id, context.sequence);
  return { state: nextState, ...diff, rejection, relabelOffer };
}

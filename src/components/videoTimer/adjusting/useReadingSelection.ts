import { useCallback, useRef, useState } from "react";

import type { Reading } from "../../../domain/study/studySchemas";
import { clampPositionMs, getVideoSpan } from "../../../domain/timing/videoSpan";
import {
  type Adjustment,
  getAdjustment,
  getSplitRange,
  previewMarkMove,
  type ReadingSelection,
} from "../../../domain/video/adjustment";
import { findReadingAt } from "../../../domain/video/timelineGeometry";
import type { TimerSession } from "../../timer/useTimerSession";
import type { PlaybackController } from "../playback/PlaybackController";
import type { StripHandlers } from "../timeline/useStripGesture";

export interface ReadingSelector {
  /** Null while marking. */
  adjustment: Adjustment | null;
  /** The session's readings, with a mark that is being dragged at its provisional position. */
  previewReadings: readonly Reading[];
  stripHandlers: StripHandlers;
  /** Starts adjusting. Keeps its identity. */
  selectReading(reading: Reading): void;
  /** Moves the playhead onto `target`, which it then controls. */
  selectTarget(reading: Reading, target: ReadingSelection["target"]): void;
  /** Returns to marking, with the playhead where it was. */
  clearSelection(): void;
  stepTarget(frameCount: number): void;
}

/** Returns the first of `candidatesMs` at which `reading` can be split, or else its middle. */
function chooseSplitPositionMs(reading: Reading, candidatesMs: number[]): number {
  const { min, max } = getSplitRange(reading);
  return (
    candidatesMs.find((positionMs) => positionMs >= min && positionMs <= max) ?? (min + max) / 2
  );
}

export function useReadingSelection(
  { state, dispatch }: TimerSession,
  playback: PlaybackController,
): ReadingSelector {
  const [selection, setSelection] = useState<ReadingSelection | null>(null);
  const [draggedMarkMs, setDraggedMarkMs] = useState<number | null>(null);
  const markingPositionMsRef = useRef(0);
  const adjustment =
    selection && getAdjustment(state, selection, playback.store.getState().durationMs);
  const mark = adjustment?.mark;

  const selectTarget = useCallback(
    (reading: Reading, target: ReadingSelection["target"]) => {
      const candidatesMs = [playback.readPositionMs(), markingPositionMsRef.current];
      setSelection({ readingId: reading.id, target });
      playback.pauseAt(
        target === "split"
          ? chooseSplitPositionMs(reading, candidatesMs)
          : getVideoSpan(reading)[`${target}Ms`],
      );
    },
    [playback],
  );

  const selectReading = useCallback(
    (reading: Reading) => {
      markingPositionMsRef.current = playback.readPositionMs();
      selectTarget(reading, "end");
    },
    [playback, selectTarget],
  );

  function clearSelection(): void {
    setSelection(null);
    playback.pauseAt(markingPositionMsRef.current);
  }

  function moveMark(positionMs: number): void {
    if (mark)
      dispatch({ type: "moveMark", readingId: mark.readingId, edge: mark.edge, positionMs });
  }

  function stepTarget(frameCount: number): void {
    if (!adjustment) return;
    if (mark && playback.readPositionMs() !== mark.positionMs) playback.pauseAt(mark.positionMs);
    const positionMs = playback.stepFrames(frameCount);
    const allowedMs = clampPositionMs(positionMs, adjustment.range);
    if (allowedMs !== positionMs) playback.seekTo(allowedMs);
    moveMark(positionMs);
  }

  const stripHandlers: StripHandlers = {
    startDrag: () => mark?.positionMs ?? playback.readPositionMs(),
    updateDrag(positionMs) {
      const targetMs = playback.seekTo(
        adjustment ? clampPositionMs(positionMs, adjustment.range) : positionMs,
      );
      if (mark) setDraggedMarkMs(targetMs);
    },
    // The mark is stored once, when the drag ends.
    endDrag(positionMs) {
      setDraggedMarkMs(null);
      moveMark(positionMs);
    },
    selectReadingAt(positionMs) {
      const reading = findReadingAt(state.readings, positionMs);
      if (!reading) return;
      if (!adjustment) selectReading(reading);
      else if (reading !== adjustment.reading) selectTarget(reading, "end");
    },
  };

  const previewReadings =
    mark && draggedMarkMs !== null ? previewMarkMove(state, mark, draggedMarkMs) : state.readings;
  return {
    adjustment,
    previewReadings,
    stripHandlers,
    selectReading,
    selectTarget,
    clearSelection,
    stepTarget,
  };
}

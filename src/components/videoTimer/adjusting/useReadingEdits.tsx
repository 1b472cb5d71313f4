import type { Reading } from "../../../domain/study/studySchemas";
import { getElementIndex, getElementName } from "../../../domain/timing/elementSequence";
import type { RelabelOffer, TimingAction } from "../../../domain/timing/timingTypes";
import type { Adjustment } from "../../../domain/video/adjustment";
import { ElementBadge } from "../../common/ElementBadge";
import type { SheetAction } from "../../common/modal/modalRequests";
import { useModals } from "../../common/modal/useModals";
import { useToast } from "../../common/toast/useToast";
import { useI18n } from "../../common/useI18n";
import type { TimerSession } from "../../timer/useTimerSession";
import type { PlaybackController } from "../playback/PlaybackController";
import type { ReadingSelector } from "./useReadingSelection";

export interface AdjustmentContext {
  timer: TimerSession;
  playback: PlaybackController;
  selection: ReadingSelector;
  adjustment: Adjustment;
}

export interface ReadingEdits {
  showElementSheet(): void;
  showMergeSheet(): void;
  splitAtPlayhead(): void;
  toggleFlag(): void;
  deleteReading(): void;
}

export function useReadingEdits({
  timer,
  playback,
  selection,
  adjustment,
}: AdjustmentContext): ReadingEdits {
  const { t, formatter } = useI18n();
  const { showActionSheet, showDialog } = useModals();
  const { showToast } = useToast();
  const { dispatch, sequence, state } = timer;
  const { reading, readingIndex } = adjustment;
  const readingId = reading.id;

  function offerRelabel({ afterReadingId, relabeledReadingCount: count }: RelabelOffer): void {
    showDialog({
      title: t("videoTimer.relabel.title"),
      message:
        count > 0
          ? t("videoTimer.relabel.readings", { count })
          : t("videoTimer.relabel.runningElement"),
      actions: [
        {
          label: t("videoTimer.relabel.confirm"),
          onPress: () => dispatch({ type: "relabelReadings", afterReadingId }),
        },
      ],
      cancelLabel: t("videoTimer.relabel.decline"),
    });
  }

  /** After a split or merge, selects the reading at `resultIndex`. */
  function applySplitOrMerge(action: TimingAction, resultIndex: number): void {
    const { state: nextState, rejection, relabelOffer } = dispatch(action);
    const resultReading = nextState.readings[resultIndex];
    if (rejection || !resultReading) return;
    selection.selectTarget(resultReading, "end");
    if (relabelOffer) offerRelabel(relabelOffer);
  }

  function buildMergeAction(neighbor: Reading, direction: "previous" | "next"): SheetAction {
    const isNext = direction === "next";
    return {
      label: t(`videoTimer.merge.${direction}`),
      hint: `${getElementName(sequence, neighbor.elementId)} · ${formatter.formatTimeWithUnit(neighbor.durationMs / 1000)}`,
      leading: <ElementBadge elementIndex={getElementIndex(sequence, neighbor.elementId)} />,
      onPress: () =>
        applySplitOrMerge(
          { type: "mergeReading", readingId: isNext ? neighbor.id : readingId },
          isNext ? readingIndex : readingIndex - 1,
        ),
    };
  }

  function showMergeSheet(): void {
    const previousReading = state.readings[readingIndex - 1];
    const nextReading = state.readings[readingIndex + 1];
    const actions: SheetAction[] = [];
    if (previousReading && previousReading.videoEndMs === reading.videoStartMs)
      actions.push(buildMergeAction(previousReading, "previous"));
    if (nextReading && nextReading.videoStartMs === reading.videoEndMs)
      actions.push(buildMergeAction(nextReading, "next"));

    if (actions.length > 0) showActionSheet({ title: t("videoTimer.merge.title"), actions });
    else showToast({ tone: "danger", message: t("timer.rejections.noSharedMark") });
  }

  function showElementSheet(): void {
    showActionSheet({
      title: t("videoTimer.adjusting.elementTitle"),
      actions: sequence.elements.map(({ id: elementId, name }, elementIndex) => ({
        label: name,
        leading: <ElementBadge elementIndex={elementIndex} />,
        isSelected: elementId === reading.elementId,
        onPress: () => dispatch({ type: "changeReadingElement", readingId, elementId }),
      })),
    });
  }

  function deleteReading(): void {
    selection.clearSelection();
    dispatch({ type: "deleteReading", readingId });
    showToast({ message: t("videoTimer.adjusting.deleted") });
  }

  return {
    showElementSheet,
    showMergeSheet,
    deleteReading,
    splitAtPlayhead: () =>
      applySplitOrMerge(
        { type: "splitReading", readingId, positionMs: playback.readPositionMs() },
        readingIndex,
      ),
    toggleFlag: () => dispatch({ type: "toggleReadingFlag", readingId }),
  };
}

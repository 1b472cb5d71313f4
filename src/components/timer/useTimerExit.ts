import { StackActions, useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useStore } from "zustand";

import { READING_DURATION_MS_RANGE } from "../../domain/study/studyLimits";
import type { TimerParams } from "../../navigation/routeParams";
import { useAppActions } from "../../store/appStoreContext";
import { useModals } from "../common/modal/useModals";
import { useToast } from "../common/toast/useToast";
import { useI18n } from "../common/useI18n";
import type { TimerController } from "./createTimerController";

/** Prompts before close, swipe or Android Back leaves a timer. Returns the Finish action. */
export function useTimerExit(
  controller: TimerController,
  { studyId, operationId }: TimerParams,
  getPositionMs: () => number,
): () => void {
  const navigation = useNavigation();
  const { t } = useI18n();
  const { waitForFlush } = useAppActions();
  const { showDialog } = useModals();
  const { showToast, hideToast } = useToast();
  const { timingStore } = controller;
  const hasActions = useStore(timingStore, ({ undoEntry }) => undoEntry !== null);
  const isFinishedRef = useRef(false);

  function describeUnfinishedElement(): string | null {
    const { startMs, cursor } = timingStore.getState().interval;
    if (startMs === null || getPositionMs() - startMs < READING_DURATION_MS_RANGE.min) return null;
    const element = controller.getSequence().elements.find(({ id }) => id === cursor?.elementId);
    return element ? t("timer.finished.unfinishedElement", { name: element.name }) : null;
  }

  async function showSummaryAfterWrite(
    count: number,
    unfinishedNote: string | null,
  ): Promise<void> {
    // After a failed write, the screen's banner says so and offers Retry.
    const isWritten = await waitForFlush();
    const summary = count === 0 ? t("timer.finished.empty") : t("timer.finished.saved", { count });
    const message = [isWritten && summary, unfinishedNote].filter(Boolean).join(" ");
    if (message) showToast({ message });
  }

  function finish(): void {
    if (isFinishedRef.current) return;
    isFinishedRef.current = true;
    controller.finishSession();
    hideToast();
    void showSummaryAfterWrite(timingStore.getState().readings.length, describeUnfinishedElement());
    const isOpenedFromResults = navigation.getState()?.routes.at(-2)?.name === "Results";
    const createAction = isOpenedFromResults ? StackActions.popTo : StackActions.replace;
    navigation.dispatch(createAction("Results", { studyId, operationId }));
  }

  usePreventRemove(hasActions, ({ data }) => {
    if (isFinishedRef.current) return navigation.dispatch(data.action);

    function discardAndLeave(): void {
      controller.discardChanges();
      hideToast();
      navigation.dispatch(data.action);
    }

    const count = controller.countChangedReadings();
    const initialState = timingStore.getInitialState();
    const cancelLabel = t("timer.leave.keepTiming");
    if (count > 0) {
      const scope = initialState.readings.length > 0 ? "reopened" : "new";
      showDialog({
        title: t("timer.leave.title"),
        message: t(`timer.leave.${scope}.message`, { count }),
        actions: [
          { label: t("timer.leave.save"), onPress: finish },
          {
            label: t(`timer.leave.${scope}.discard`, { count }),
            variant: "danger",
            onPress: discardAndLeave,
          },
        ],
        cancelLabel,
      });
    } else if (timingStore.getState().interval.startMs !== initialState.interval.startMs) {
      showDialog({
        title: t("timer.leave.title"),
        message: t("timer.leave.unchanged.message"),
        actions: [{ label: t("timer.leave.unchanged.leave"), onPress: discardAndLeave }],
        cancelLabel,
      });
    } else {
      discardAndLeave();
    }
  });

  return finish;
}

import { StackActions, useNavigation } from "@react-navigation/native";

import { READING_DURATION_MS_RANGE } from "../../domain/study/studyLimits";
import { getElementName } from "../../domain/timing/elementSequence";
import type { TimerParams } from "../../navigation/routeParams";
import { useAppActions } from "../../store/appStoreContext";
import { useToast } from "../common/toast/useToast";
import { useI18n } from "../common/useI18n";
import type { TimerController } from "./createTimerController";

/** The screens between Results and a timer that hold no unsaved input. */
const RESULT_DETAIL_ROUTE_NAMES = ["Readings", "Chart"];

function isOpenedFromResults(routes: readonly { name: string }[]): boolean {
  const parentRoutes = routes
    .slice(0, -1)
    .filter(({ name }) => !RESULT_DETAIL_ROUTE_NAMES.includes(name));
  return parentRoutes.at(-1)?.name === "Results";
}

/** Returns the function that finishes the session and navigates to the operation's results. */
export function useFinishSession(
  controller: TimerController,
  { studyId, operationId }: TimerParams,
  getPositionMs: () => number,
): () => void {
  const navigation = useNavigation();
  const { t } = useI18n();
  const { waitForFlush } = useAppActions();
  const { showToast, hideToast } = useToast();

  function describeUnfinishedElement(): string | null {
    const { startMs, cursor } = controller.timingStore.getState().interval;
    if (startMs === null || !cursor) return null;
    if (getPositionMs() - startMs < READING_DURATION_MS_RANGE.min) return null;
    const name = getElementName(controller.getSequence(), cursor.elementId);
    return t("timer.finished.unfinishedElement", { name });
  }

  async function showSummaryAfterWrite(unfinishedNote: string | null): Promise<void> {
    const count = controller.timingStore.getState().readings.length;
    // After a failed write, the screen's banner reports it and offers Retry.
    const isWritten = await waitForFlush();
    const summary = count === 0 ? t("timer.finished.empty") : t("timer.finished.saved", { count });
    const message = [isWritten && summary, unfinishedNote].filter(Boolean).join(" ");
    if (message) showToast({ message });
  }

  return () => {
    if (controller.isClosed()) return;
    controller.finishSession();
    hideToast();
    void showSummaryAfterWrite(describeUnfinishedElement());
    const params = { studyId, operationId };
    navigation.dispatch(
      isOpenedFromResults(navigation.getState()?.routes ?? [])
        ? StackActions.popTo("Results", params)
        : StackActions.replace("Results", params),
    );
  };
}

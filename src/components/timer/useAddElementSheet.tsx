import { MAX_ELEMENTS_PER_OPERATION } from "../../domain/study/studyLimits";
import { useModals } from "../common/modal/useModals";
import { useToast } from "../common/toast/useToast";
import { useI18n } from "../common/useI18n";
import { AddElementForm } from "./AddElementForm";
import type { TimerSession } from "./useTimerSession";

/** Returns the function that opens the sheet for adding an element without leaving the timer. */
export function useAddElementSheet({
  studyId,
  operationId,
  state,
  sequence,
  dispatch,
}: TimerSession): () => void {
  const { t } = useI18n();
  const { showSheet } = useModals();
  const { showToast } = useToast();

  function selectElement(elementId: string): void {
    dispatch({ type: "selectElement", elementId });
  }

  return () => {
    if (sequence.elements.length >= MAX_ELEMENTS_PER_OPERATION) {
      showToast({
        tone: "danger",
        message: t("timer.addElement.limit", { max: MAX_ELEMENTS_PER_OPERATION }),
      });
      return;
    }
    showSheet({
      title: t("timer.addElement.title"),
      content: (
        <AddElementForm
          studyId={studyId}
          operationId={operationId}
          onSelect={state.interval.startMs === null ? undefined : selectElement}
        />
      ),
    });
  };
}

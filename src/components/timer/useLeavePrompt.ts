import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useStore } from "zustand";

import { useModals } from "../common/modal/useModals";
import { useToast } from "../common/toast/useToast";
import { useI18n } from "../common/useI18n";
import type { TimerController } from "./createTimerController";

/** Prompts before close, swipe or Android Back leaves a timer. */
export function useLeavePrompt(controller: TimerController, onSave: () => void): void {
  const navigation = useNavigation();
  const { t } = useI18n();
  const { showDialog } = useModals();
  const { hideToast } = useToast();
  const { timingStore } = controller;
  const hasChanges = useStore(timingStore, ({ undoEntry }) => undoEntry !== null);

  usePreventRemove(hasChanges, ({ data }) => {
    if (controller.isClosed()) return navigation.dispatch(data.action);

    function discardSessionChanges(): void {
      controller.discardChanges();
      hideToast();
      navigation.dispatch(data.action);
    }

    const count = controller.countChangedReadings();
    const initialState = timingStore.getInitialState();
    const labels = { title: t("timer.leave.title"), cancelLabel: t("timer.leave.keepTiming") };
    if (count > 0) {
      const scope = initialState.readings.length > 0 ? "reopened" : "new";
      showDialog({
        ...labels,
        message: t(`timer.leave.${scope}.message`, { count }),
        actions: [
          { label: t("timer.leave.save"), onPress: onSave },
          {
            label: t(`timer.leave.${scope}.discard`, { count }),
            variant: "danger",
            onPress: discardSessionChanges,
          },
        ],
      });
    } else if (timingStore.getState().interval.startMs !== initialState.interval.startMs) {
      showDialog({
        ...labels,
        message: t("timer.leave.unchanged.message"),
        actions: [{ label: t("timer.leave.unchanged.leave"), onPress: discardSessionChanges }],
      });
    } else {
      discardSessionChanges();
    }
  });
}

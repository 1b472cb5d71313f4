import { useCallback, useMemo, useState } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { MAX_READINGS_PER_STUDY } from "../../domain/study/studyLimits";
import {
  createElementSequence,
  type ElementSequence,
  type SequenceCursor,
} from "../../domain/timing/elementSequence";
import { getTimingCursor } from "../../domain/timing/timingState";
import type { TimingAction, TimingState, TimingTransition } from "../../domain/timing/timingTypes";
import { useAppState, useAppStore } from "../../store/appStoreContext";
import { useToast } from "../common/toast/useToast";
import { useI18n } from "../common/useI18n";
import { useServices } from "../common/useServices";
import { createTimerController, type TimerSource } from "./createTimerController";
import { selectOperationTree } from "./selectOperationTree";
import { useFinishSession } from "./useFinishSession";
import { useLeavePrompt } from "./useLeavePrompt";

interface TimerSessionOptions extends TimerSource {
  /** Returns the current position, from which Finish tells whether an element is unfinished. */
  getPositionMs: () => number;
}

export interface TimerSession {
  studyId: string;
  operationId: string;
  operationName: string;
  state: TimingState;
  /** Keeps its identity until an element or the periodic switch changes. */
  sequence: ElementSequence;
  /** Null when the operation has no elements. */
  cursor: SequenceCursor | null;
  /** Stores the change, plays the haptic and shows any rejection. Keeps its identity. */
  dispatch: (action: TimingAction) => TimingTransition;
  setPaused: (isPaused: boolean) => void;
  /** Also replaces the timer with Results. */
  finishSession: () => void;
}

/**
 * The session of either timer, with its leave prompt. The session options are read once, on mount.
 * Call it inside a dark `ThemeScope`, from which the prompt takes its colors.
 */
export function useTimerSession({ getPositionMs, ...options }: TimerSessionOptions): TimerSession {
  const services = useServices();
  const appStore = useAppStore();
  const { t } = useI18n();
  const { showToast, hideToast } = useToast();
  // A second navigation to the open timer replaces its params, which must not switch the operation.
  const [source] = useState(options);
  const [controller] = useState(() => createTimerController(source, appStore, services));
  const state = useStore(controller.timingStore);
  const operation = useAppState((appState) => selectOperationTree(appState, source)?.operation);
  const elements = useAppState(
    useShallow(
      (appState) =>
        selectOperationTree(appState, source)?.elementTrees.map(({ element }) => element) ?? [],
    ),
  );
  const skipsPeriodicElements = operation?.skipsPeriodicElements ?? false;
  const sequence = useMemo(
    () => createElementSequence(elements, skipsPeriodicElements),
    [elements, skipsPeriodicElements],
  );
  const finishSession = useFinishSession(controller, source, getPositionMs);
  useLeavePrompt(controller, finishSession);

  const dispatch = useCallback(
    (action: TimingAction) => {
      const previousState = controller.timingStore.getState();
      const transition = controller.applyAction(action);
      if (transition.rejection) {
        services.haptics.playFeedback("rejected");
        showToast({
          tone: "danger",
          message: t(`timer.rejections.${transition.rejection}`, { max: MAX_READINGS_PER_STUDY }),
        });
      } else if (transition.state !== previousState) {
        services.haptics.playFeedback(action.type === "mark" ? "accepted" : "selection");
        hideToast();
      }
      return transition;
    },
    [controller, services, showToast, hideToast, t],
  );

  return {
    studyId: source.studyId,
    operationId: source.operationId,
    operationName: operation?.name ?? "",
    state,
    sequence,
    cursor: getTimingCursor(state, sequence),
    dispatch,
    setPaused: controller.setPaused,
    finishSession,
  };
}

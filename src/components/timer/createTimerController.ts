import { createStore, type StoreApi } from "zustand/vanilla";

import { MAX_READINGS_PER_STUDY } from "../../domain/study/studyLimits";
import type { Reading, Session } from "../../domain/study/studySchemas";
import { countStudyReadings, listSessionReadings } from "../../domain/study/studyTreeQueries";
import { diffReadings, type ReadingDiff } from "../../domain/timing/diffReadings";
import { createElementSequence, type ElementSequence } from "../../domain/timing/elementSequence";
import { reduceTimingState } from "../../domain/timing/reduceTimingState";
import { restoreTimingState } from "../../domain/timing/timingState";
import type { TimingAction, TimingState, TimingTransition } from "../../domain/timing/timingTypes";
import type { TimerRequest } from "../../navigation/routeParams";
import type { Services } from "../../platform/Services";
import type { AppStore } from "../../store/appStoreTypes";
import { selectOperationTree } from "./selectOperationTree";

export interface TimerSource
  extends TimerRequest,
    Pick<Session, "videoLabel" | "videoDurationMs"> {}

/** Runs the timing reducer for one open timer, and stores each change as it happens. */
export interface TimerController {
  timingStore: StoreApi<TimingState>;
  getSequence(): ElementSequence;
  /** True after `finishSession` or `discardChanges`. */
  isClosed(): boolean;
  /** Changes nothing once the controller is closed. */
  applyAction(action: TimingAction): TimingTransition;
  setPaused(isPaused: boolean): void;
  /** Counts the readings added, edited or deleted since the timer opened. */
  countChangedReadings(): number;
  finishSession(): void;
  /** Restores the session and its readings as they were when the timer opened. */
  discardChanges(): void;
}

export function createTimerController(
  source: TimerSource,
  appStore: AppStore,
  { clock, idGenerator }: Pick<Services, "clock" | "idGenerator">,
): TimerController {
  const { studyId, operationId, mode, videoLabel } = source;
  const { actions } = appStore;
  const initialTree = selectOperationTree(appStore.getState(), source);
  const initialSession = initialTree?.sessions.find(({ id }) => id === source.sessionId);
  const sessionId = initialSession?.id ?? idGenerator.generateId();
  const initialState = restoreTimingState(
    initialTree ? listSessionReadings(initialTree, sessionId) : [],
    getSequence(),
  );
  // A reopened video can be slightly shorter than the file that was marked.
  const videoDurationMs =
    source.videoDurationMs === undefined
      ? undefined
      : Math.max(Math.round(source.videoDurationMs), initialState.interval.startMs ?? 0);
  const timingStore = createStore(() => initialState);

  let activeSession: Session = {
    id: sessionId,
    operationId,
    mode,
    videoLabel,
    videoDurationMs,
    startedAt: clock.getDate().toISOString(),
    ...initialSession,
    endedAt: undefined,
    state: "running",
  };
  let storedSession = initialSession;
  let isClosed = false;

  function getSequence(): ElementSequence {
    const operationTree = selectOperationTree(appStore.getState(), source);
    const elements = operationTree?.elementTrees.map(({ element }) => element) ?? [];
    return createElementSequence(elements, operationTree?.operation.skipsPeriodicElements ?? false);
  }

  /** A session is stored only while it has readings. */
  function storeSession(
    session: Session | undefined,
    readings: readonly Reading[],
    diff?: ReadingDiff,
  ): void {
    if (!session || readings.length === 0) {
      if (storedSession) actions.deleteSession(studyId, sessionId);
      storedSession = undefined;
      return;
    }
    if (session !== storedSession) actions.saveSession(studyId, session);
    storedSession = session;
    if (diff?.savedReadings.length || diff?.deletedReadings.length)
      actions.changeReadings(studyId, diff);
  }

  function applyAction(action: TimingAction): TimingTransition {
    const state = timingStore.getState();
    const studyTree = appStore.getState().studyTreesById.get(studyId);
    if (isClosed || !studyTree) return { state, savedReadings: [], deletedReadings: [] };

    const transition = reduceTimingState(state, action, {
      sessionId,
      sequence: getSequence(),
      videoDurationMs,
      availableReadingCount: MAX_READINGS_PER_STUDY - countStudyReadings(studyTree),
      newReadingId: idGenerator.generateId(),
      date: clock.getDate(),
    });
    const { readings, undoEntry } = transition.state;
    storeSession(undoEntry ? activeSession : initialSession, readings, transition);
    timingStore.setState(transition.state, true);
    return transition;
  }

  function getRevertingDiff(): ReadingDiff {
    return diffReadings(timingStore.getState().readings, initialState.readings);
  }

  function countChangedReadings(): number {
    const { savedReadings, deletedReadings } = getRevertingDiff();
    return savedReadings.length + deletedReadings.length;
  }

  return {
    timingStore,
    getSequence,
    applyAction,
    countChangedReadings,
    isClosed: () => isClosed,
    setPaused(isPaused) {
      const { readings, undoEntry } = timingStore.getState();
      activeSession = { ...activeSession, state: isPaused ? "paused" : "running" };
      if (undoEntry && !isClosed) storeSession(activeSession, readings);
    },
    finishSession() {
      const previousEndedAt = countChangedReadings() === 0 ? initialSession?.endedAt : undefined;
      const endedAt = previousEndedAt ?? clock.getDate().toISOString();
      storeSession(
        { ...activeSession, state: "finished", endedAt },
        timingStore.getState().readings,
      );
      isClosed = true;
    },
    discardChanges() {
      storeSession(initialSession, initialState.readings, getRevertingDiff());
      isClosed = true;
    },
  };
}

import { useEffect, useState } from "react";
import { createStore, useStore } from "zustand";

import {
  getRunningTimeMs,
  INITIAL_STOPWATCH,
  pauseStopwatch,
  resumeStopwatch,
  type Stopwatch,
} from "../../domain/timing/stopwatch";
import type { TimingState } from "../../domain/timing/timingTypes";
import type { TimerParams } from "../../navigation/routeParams";
import { useToast } from "../common/toast/useToast";
import { useI18n } from "../common/useI18n";
import { useServices } from "../common/useServices";
import type { TouchDownHandler } from "../timer/TouchDownPressable";
import { type TimerSession, useTimerSession } from "../timer/useTimerSession";

type LiveTimerStatus = "ready" | "restored" | "running" | "paused";

export interface LiveTimer {
  timer: TimerSession;
  status: LiveTimerStatus;
  stopwatch: Stopwatch;
  /** Starts the first element of a new or restored session. */
  startTiming: TouchDownHandler;
  endElement: TouchDownHandler;
  togglePause: TouchDownHandler;
  restartElement: () => void;
}

function getStatus({ interval, readings }: TimingState, stopwatch: Stopwatch): LiveTimerStatus {
  if (interval.startMs === null) return readings.length === 0 ? "ready" : "restored";
  return stopwatch.resumedAtMs === null ? "paused" : "running";
}

export function useLiveTimer(params: TimerParams): LiveTimer {
  const { clock, haptics, keepAwake } = useServices();
  const { t } = useI18n();
  const { showToast, hideToast } = useToast();
  // A store, so that a touch queued behind another reads the stopwatch that the first one set.
  const [stopwatchStore] = useState(() => createStore(() => INITIAL_STOPWATCH));
  const stopwatch = useStore(stopwatchStore);
  const timer = useTimerSession({ ...params, mode: "live", getPositionMs });

  useEffect(() => keepAwake.acquireWakeLock(), [keepAwake]);

  function getMonotonicMs(touchTimestampMs?: number): number {
    return touchTimestampMs === undefined
      ? clock.getMonotonicMs()
      : clock.convertTouchTimestamp(touchTimestampMs);
  }

  function getPositionMs(touchTimestampMs?: number): number {
    return getRunningTimeMs(stopwatchStore.getState(), getMonotonicMs(touchTimestampMs));
  }

  function isPaused(): boolean {
    return stopwatchStore.getState().resumedAtMs === null;
  }

  function setPaused(shouldPause: boolean, touchTimestampMs?: number): void {
    const updateStopwatch = shouldPause ? pauseStopwatch : resumeStopwatch;
    stopwatchStore.setState((current) =>
      updateStopwatch(current, getMonotonicMs(touchTimestampMs)),
    );
    timer.setPaused(shouldPause);
  }

  return {
    timer,
    stopwatch,
    status: getStatus(timer.state, stopwatch),
    startTiming(touchTimestampMs) {
      setPaused(false, touchTimestampMs);
      timer.dispatch({ type: "mark", positionMs: stopwatchStore.getState().accumulatedMs });
    },
    endElement(touchTimestampMs) {
      if (isPaused()) {
        haptics.playFeedback("rejected");
        showToast({ tone: "danger", message: t("liveTimer.paused.rejection") });
      } else {
        timer.dispatch({ type: "mark", positionMs: getPositionMs(touchTimestampMs) });
      }
    },
    togglePause(touchTimestampMs) {
      setPaused(!isPaused(), touchTimestampMs);
      haptics.playFeedback("selection");
      hideToast();
    },
    restartElement() {
      timer.dispatch({ type: "restartInterval", positionMs: getPositionMs() });
    },
  };
}

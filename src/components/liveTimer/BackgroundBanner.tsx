import { type ReactElement, useEffect, useState } from "react";

import { formatWholeSecondClock } from "../../domain/numbers/formatWholeSecondClock";
import type { TimingState } from "../../domain/timing/timingTypes";
import { Banner } from "../common/Banner";
import { useI18n } from "../common/useI18n";
import { useServices } from "../common/useServices";
import type { TimerSession } from "../timer/useTimerSession";

const MIN_BACKGROUND_DURATION_MS = 1_000;

interface BackgroundPeriod {
  durationMs: number;
  /** The state on return. Any later action replaces it, which dismisses the banner. */
  state: TimingState;
}

/** Reports the time spent in the background while an element was running. */
export function BackgroundBanner({ timer }: { timer: TimerSession }): ReactElement | null {
  const { t } = useI18n();
  const { clock, system } = useServices();
  const [period, setPeriod] = useState<BackgroundPeriod | null>(null);
  const { state, dispatch } = timer;

  useEffect(() => {
    let backgroundStartMs: number | null = null;
    return system.addForegroundListener((isForeground) => {
      const monotonicMs = clock.getMonotonicMs();
      backgroundStartMs ??= monotonicMs;
      if (!isForeground) return;
      const durationMs = monotonicMs - backgroundStartMs;
      backgroundStartMs = null;
      if (durationMs >= MIN_BACKGROUND_DURATION_MS) setPeriod({ durationMs, state });
    });
  }, [clock, system, state]);

  if (period?.state !== state) return null;
  const flagAction = {
    label: t("liveTimer.background.flag"),
    onPress: () => dispatch({ type: "toggleIntervalFlag" }),
  };
  return (
    <Banner
      message={t("liveTimer.background.message", {
        time: formatWholeSecondClock(period.durationMs),
      })}
      action={state.interval.isFlagged ? undefined : flagAction}
    />
  );
}

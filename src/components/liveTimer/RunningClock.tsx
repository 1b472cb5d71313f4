import { type ReactElement, useEffect, useState } from "react";

import { getRunningTimeMs, type Stopwatch } from "../../domain/timing/stopwatch";
import { AppText, type TextTone } from "../common/AppText";
import { useI18n } from "../common/useI18n";
import { useServices } from "../common/useServices";

const TICK_INTERVAL_MS = 33;
/** The mean width of the clock's characters, relative to the font size. */
const CHARACTER_WIDTH_RATIO = 0.57;
const LINE_HEIGHT_RATIO = 1.15;

interface RunningClockProps {
  stopwatch: Stopwatch;
  /** The running time at which the element started. Null shows zero. */
  startMs: number | null;
  tone: TextTone;
  maxWidth: number;
  maxFontSize: number;
}

/** Holds the ticking state, so that a tick re-renders this component alone. */
export function RunningClock({
  stopwatch,
  startMs,
  tone,
  maxWidth,
  maxFontSize,
}: RunningClockProps): ReactElement {
  const { clock } = useServices();
  const { formatter } = useI18n();
  const [monotonicMs, setMonotonicMs] = useState(() => clock.getMonotonicMs());
  const isRunning = startMs !== null && stopwatch.resumedAtMs !== null;

  useEffect(() => {
    if (!isRunning) return;
    const intervalId = setInterval(() => setMonotonicMs(clock.getMonotonicMs()), TICK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [clock, isRunning]);

  const elapsedMs = startMs === null ? 0 : getRunningTimeMs(stopwatch, monotonicMs) - startMs;
  const text = formatter.formatClock(Math.max(0, elapsedMs));
  const fontSize = Math.min(
    maxFontSize,
    Math.floor(maxWidth / (text.length * CHARACTER_WIDTH_RATIO)),
  );
  return (
    <AppText
      role="timer"
      variant="display"
      tone={tone}
      isTabular
      allowFontScaling={false}
      className="self-stretch text-center"
      style={{ fontSize, lineHeight: Math.ceil(fontSize * LINE_HEIGHT_RATIO) }}
    >
      {text}
    </AppText>
  );
}

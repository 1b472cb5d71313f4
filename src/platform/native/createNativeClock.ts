import { requireNativeModule } from "expo";

import type { ClockService } from "../ClockService";
import { createClock } from "../createClock";

interface MonotonicClockModule {
  getElapsedMs(): number;
}

/** Uses modules/monotonic-clock, because `performance.now()` stops while the device sleeps. */
export function createNativeClock(): ClockService {
  const monotonicClock = requireNativeModule<MonotonicClockModule>("MonotonicClock");
  return createClock(() => monotonicClock.getElapsedMs());
}

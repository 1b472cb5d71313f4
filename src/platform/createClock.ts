import type { ClockService } from "./ClockService";

export function createClock(getMonotonicMs: () => number): ClockService {
  return {
    getDate: () => new Date(),
    getMonotonicMs,
    convertTouchTimestamp(touchTimestampMs) {
      // A touch's timestamp shares the time base of performance.now().
      const deliveryDelayMs = performance.now() - touchTimestampMs;
      return getMonotonicMs() - deliveryDelayMs;
    },
  };
}

import type { ClockService } from "../src/platform/ClockService";
import { SAMPLE_DATE } from "./builders";

/** A clock that advances only on request. */
export class FakeClock implements ClockService {
  /** How long before its handler runs each touch is reported to have happened. */
  touchDelayMs = 0;
  private dateMs = Date.parse(SAMPLE_DATE);
  private monotonicMs: number;

  constructor(initialMonotonicMs = 1_000_000) {
    this.monotonicMs = initialMonotonicMs;
  }

  getDate(): Date {
    return new Date(this.dateMs);
  }

  getMonotonicMs(): number {
    return this.monotonicMs;
  }

  convertTouchTimestamp(): number {
    return this.monotonicMs - this.touchDelayMs;
  }

  advanceTime(durationMs: number): void {
    this.dateMs += durationMs;
    this.monotonicMs += durationMs;
  }

  /** Changes the wall clock alone, as the user can in the system settings. */
  shiftDate(offsetMs: number): void {
    this.dateMs += offsetMs;
  }
}

export interface ClockService {
  /** Returns the wall-clock time, which the user can change. Never use it for a duration. */
  getDate(): Date;
  /** Returns milliseconds from an arbitrary origin. The value advances during device sleep. */
  getMonotonicMs(): number;
  /** Converts a touch's `nativeEvent.timestamp` to the time base of `getMonotonicMs`. */
  convertTouchTimestamp(touchTimestampMs: number): number;
}

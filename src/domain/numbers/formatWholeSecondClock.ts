export function padToTwoDigits(value: number): string {
  return String(value).padStart(2, "0");
}

/** Formats the elapsed whole seconds as mm:ss, or h:mm:ss from one hour. */
export function formatWholeSecondClock(positionMs: number): string {
  const totalSeconds = Math.floor(Math.max(positionMs, 0) / 1000);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const clock = `${padToTwoDigits(minutes)}:${padToTwoDigits(totalSeconds % 60)}`;
  return hours > 0 ? `${hours}:${clock}` : clock;
}

import { hasEditedDuration } from "../../domain/readings/hasEditedDuration";
import type { Reading } from "../../domain/study/studySchemas";
import type { I18n } from "../../i18n/createI18n";
import type { StatusTone } from "../common/statusTones";

export interface ReadingMark {
  label: string;
  tone: StatusTone;
}

/** Returns a video reading's positions, or the cycle of any other reading. */
export function describeReadingPosition(reading: Reading, { t, formatter }: I18n): string {
  const { videoStartMs, videoEndMs, cycle } = reading;
  return videoStartMs === undefined || videoEndMs === undefined
    ? t("readings.cycle", { cycle })
    : `${formatter.formatClock(videoStartMs)} – ${formatter.formatClock(videoEndMs)}`;
}

export function describeReadingMarks(
  reading: Reading,
  isOutlier: boolean,
  { t }: I18n,
): ReadingMark[] {
  const marks: ReadingMark[] = [];
  if (reading.flagged) marks.push({ label: t("readings.marks.abnormal"), tone: "danger" });
  if (isOutlier) marks.push({ label: t("readings.marks.outlier"), tone: "warning" });
  if (hasEditedDuration(reading))
    marks.push({ label: t("readings.marks.edited"), tone: "neutral" });
  return marks;
}

/** Returns everything that a row or a chart point shows, as one sentence for screen readers. */
export function describeReading(
  reading: Reading,
  readingNumber: number,
  isOutlier: boolean,
  i18n: I18n,
): string {
  return [
    i18n.t("readings.reading", { number: readingNumber }),
    i18n.formatter.formatTimeWithUnit(reading.durationMs / 1000),
    describeReadingPosition(reading, i18n),
    ...describeReadingMarks(reading, isOutlier, i18n).map(({ label }) => label),
  ].join(", ");
}

import type { Session } from "../domain/study/studySchemas";
import type { I18n } from "./createI18n";

/** Returns a session's title: its video label or mode, and when it started. */
export function describeSession(session: Session, { t, formatter }: I18n): string {
  const source = session.videoLabel ?? t(`readings.modes.${session.mode}`);
  const formatStart = session.mode === "live" ? formatter.formatDateTime : formatter.formatDate;
  return `${source} · ${formatStart(session.startedAt)}`;
}

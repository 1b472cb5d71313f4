import LockIcon from "lucide-react-native/icons/lock";
import type { ReactElement } from "react";

import { isResumableSession } from "../../domain/study/findUnfinishedSession";
import type { Session } from "../../domain/study/studySchemas";
import { Button } from "../common/Button";
import { useI18n } from "../common/useI18n";
import { useOpenTimer } from "../paywall/useOpenTimer";
import { useTimingAccess } from "../paywall/useTimingAccess";

interface OpenSessionButtonProps {
  studyId: string;
  session: Session;
  /** Identifies the session to screen readers. */
  sessionLabel: string;
}

/** Resumes an unfinished session or reopens a video session. Renders nothing for any other. */
export function OpenSessionButton({
  studyId,
  session,
  sessionLabel,
}: OpenSessionButtonProps): ReactElement | null {
  const { t } = useI18n();
  const openTimer = useOpenTimer();
  const { isLocked } = useTimingAccess();
  const { id: sessionId, operationId, mode } = session;
  const isResumable = isResumableSession(session);
  if (mode === "manual" || (mode === "live" && !isResumable)) return null;

  const label = t(isResumable ? "operations.sessions.resume" : "operations.sessions.reopen");
  return (
    <Button
      size="compact"
      variant={isResumable && !isLocked ? "accent" : "secondary"}
      icon={isLocked ? LockIcon : undefined}
      label={label}
      aria-label={`${label}, ${sessionLabel}`}
      onPress={() => openTimer({ studyId, operationId, sessionId, mode })}
    />
  );
}

import type { ReactElement } from "react";

import { useAppActions } from "../../store/appStoreContext";
import { Card } from "../common/Card";
import { SwitchRow } from "../common/SwitchRow";
import { useI18n } from "../common/useI18n";
import type { TimerSession } from "./useTimerSession";

interface PeriodicSwitchProps {
  timer: TimerSession;
  /** Omits the hint. */
  isCompact?: boolean;
  className?: string;
}

/** Renders only before timing starts, in an operation that has periodic elements. */
export function PeriodicSwitch({
  timer,
  isCompact,
  className,
}: PeriodicSwitchProps): ReactElement | null {
  const { t } = useI18n();
  const { updateOperation } = useAppActions();
  const { studyId, operationId, state, sequence } = timer;
  if (state.interval.startMs !== null || sequence.periodicElementIds.size === 0) return null;

  return (
    <Card className={className}>
      <SwitchRow
        label={t("timer.periodic.label")}
        hint={isCompact ? undefined : t("timer.periodic.hint")}
        isOn={sequence.skipsPeriodicElements}
        onToggle={(skipsPeriodicElements) =>
          updateOperation(studyId, operationId, { skipsPeriodicElements })
        }
      />
    </Card>
  );
}

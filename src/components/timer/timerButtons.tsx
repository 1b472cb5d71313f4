import FlagIcon from "lucide-react-native/icons/flag";
import SkipForwardIcon from "lucide-react-native/icons/skip-forward";
import UndoIcon from "lucide-react-native/icons/undo-2";
import type { ReactElement } from "react";

import type { TimingTransition } from "../../domain/timing/timingTypes";
import { useI18n } from "../common/useI18n";
import { TimerControlButton } from "./TimerControlButton";
import type { TimerSession } from "./useTimerSession";

interface TimerButtonProps {
  timer: TimerSession;
  isCompact?: boolean;
}

export function UndoButton({
  timer,
  isCompact,
  onUndo,
}: TimerButtonProps & { onUndo?: (transition: TimingTransition) => void }): ReactElement {
  const { t } = useI18n();
  return (
    <TimerControlButton
      label={t("timer.undo")}
      icon={UndoIcon}
      isCompact={isCompact}
      disabled={!timer.state.undoEntry}
      onPress={() => {
        const transition = timer.dispatch({ type: "undo" });
        onUndo?.(transition);
      }}
    />
  );
}

export function SkipButton({ timer, isCompact }: TimerButtonProps): ReactElement {
  const { t } = useI18n();
  return (
    <TimerControlButton
      label={t("timer.skip")}
      icon={SkipForwardIcon}
      isCompact={isCompact}
      disabled={timer.state.interval.startMs === null}
      onPress={() => timer.dispatch({ type: "skipElement" })}
    />
  );
}

export function FlagButton({ timer, isCompact }: TimerButtonProps): ReactElement {
  const { t } = useI18n();
  const { startMs, isFlagged } = timer.state.interval;
  return (
    <TimerControlButton
      label={t("timer.flag")}
      icon={FlagIcon}
      variant={isFlagged ? "danger" : "surface"}
      isSelected={isFlagged}
      isCompact={isCompact}
      disabled={startMs === null}
      onPress={() => timer.dispatch({ type: "toggleIntervalFlag" })}
    />
  );
}

import PauseIcon from "lucide-react-native/icons/pause";
import PlayIcon from "lucide-react-native/icons/play";
import type { ReactElement } from "react";
import { View } from "react-native";

import { useI18n } from "../common/useI18n";
import { TimerControlButton } from "../timer/TimerControlButton";
import { FlagButton, SkipButton, UndoButton } from "../timer/timerButtons";
import type { LiveTimer } from "./useLiveTimer";

export function LiveControls({ liveTimer }: { liveTimer: LiveTimer }): ReactElement {
  const { t } = useI18n();
  const { timer, status, togglePause } = liveTimer;
  const isPaused = status === "paused";
  return (
    <View className="flex-row gap-2">
      <UndoButton timer={timer} />
      <SkipButton timer={timer} />
      <FlagButton timer={timer} />
      <TimerControlButton
        label={t(isPaused ? "liveTimer.resume" : "liveTimer.pause")}
        icon={isPaused ? PlayIcon : PauseIcon}
        variant={isPaused ? "accent" : "surface"}
        disabled={timer.state.interval.startMs === null}
        onTouchDown={togglePause}
      />
    </View>
  );
}

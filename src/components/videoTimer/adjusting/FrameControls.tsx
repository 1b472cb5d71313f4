import PauseIcon from "lucide-react-native/icons/pause";
import RepeatIcon from "lucide-react-native/icons/repeat";
import StepBackIcon from "lucide-react-native/icons/step-back";
import StepForwardIcon from "lucide-react-native/icons/step-forward";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { getVideoSpan } from "../../../domain/timing/videoSpan";
import { useI18n } from "../../common/useI18n";
import { TimerControlButton } from "../../timer/TimerControlButton";
import { useRepeatingPress } from "../playback/useRepeatingPress";
import type { AdjustmentContext } from "./useReadingEdits";

export function FrameControls({
  playback,
  selection,
  adjustment,
  isCompact,
}: AdjustmentContext & { isCompact: boolean }): ReactElement {
  const { t } = useI18n();
  const isPlaying = useStore(playback.store, (state) => state.isPlaying);
  const stepBackProps = useRepeatingPress(() => selection.stepTarget(-1));
  const stepForwardProps = useRepeatingPress(() => selection.stepTarget(1));
  const { startMs, endMs } = getVideoSpan(adjustment.reading);
  const buttonProps = { variant: "inset", isCompact } as const;

  return (
    <View className="flex-row gap-2">
      <TimerControlButton
        label={t("videoTimer.adjusting.frameBack")}
        icon={StepBackIcon}
        {...buttonProps}
        {...stepBackProps}
      />
      <TimerControlButton
        label={t(isPlaying ? "videoTimer.transport.pause" : "videoTimer.adjusting.replay")}
        icon={isPlaying ? PauseIcon : RepeatIcon}
        {...buttonProps}
        onPress={() => (isPlaying ? playback.pause() : playback.replayRange(startMs, endMs))}
      />
      <TimerControlButton
        label={t("videoTimer.adjusting.frameForward")}
        icon={StepForwardIcon}
        {...buttonProps}
        {...stepForwardProps}
      />
    </View>
  );
}

import { clsx } from "clsx";
import PauseIcon from "lucide-react-native/icons/pause";
import PlayIcon from "lucide-react-native/icons/play";
import StepBackIcon from "lucide-react-native/icons/step-back";
import StepForwardIcon from "lucide-react-native/icons/step-forward";
import { memo, type ReactElement } from "react";
import { Pressable, type PressableProps, View } from "react-native";
import { useStore } from "zustand";

import { AppText } from "../../common/AppText";
import { Icon } from "../../common/Icon";
import { useI18n } from "../../common/useI18n";
import type { PlaybackController } from "./PlaybackController";
import { JUMP_MS } from "./playbackState";
import { useRepeatingPress } from "./useRepeatingPress";

function TransportButton({
  className = "flex-1 bg-inset",
  ...pressableProps
}: PressableProps): ReactElement {
  return (
    <Pressable
      role="button"
      className={clsx(
        "min-w-11 items-center justify-center rounded-button active:opacity-60",
        className,
      )}
      {...pressableProps}
    />
  );
}

interface TransportControlsProps {
  playback: PlaybackController;
  isCompact: boolean;
}

export const TransportControls = memo(function TransportControls({
  playback,
  isCompact,
}: TransportControlsProps): ReactElement {
  const { t } = useI18n();
  const isPlaying = useStore(playback.store, (state) => state.isPlaying);
  const stepBackProps = useRepeatingPress(() => playback.stepFrames(-1));
  const stepForwardProps = useRepeatingPress(() => playback.stepFrames(1));

  return (
    <View className={clsx("flex-row gap-2 px-4", isCompact ? "h-11" : "h-[52px]")}>
      <TransportButton
        aria-label={t("videoTimer.transport.jumpBack")}
        onPress={() => playback.seekBy(-JUMP_MS)}
      >
        <AppText weight="semibold" maxFontSizeMultiplier={1.3}>
          −5 s
        </AppText>
      </TransportButton>
      <TransportButton aria-label={t("videoTimer.transport.previousFrame")} {...stepBackProps}>
        <Icon icon={StepBackIcon} />
      </TransportButton>
      <TransportButton
        aria-label={t(isPlaying ? "videoTimer.transport.pause" : "videoTimer.transport.play")}
        className="flex-[1.3] bg-text"
        onPress={() => (isPlaying ? playback.pause() : playback.play())}
      >
        <Icon icon={isPlaying ? PauseIcon : PlayIcon} size={22} tone="inverse" isFilled />
      </TransportButton>
      <TransportButton aria-label={t("videoTimer.transport.nextFrame")} {...stepForwardProps}>
        <Icon icon={StepForwardIcon} />
      </TransportButton>
      <TransportButton
        aria-label={t("videoTimer.transport.jumpForward")}
        onPress={() => playback.seekBy(JUMP_MS)}
      >
        <AppText weight="semibold" maxFontSizeMultiplier={1.3}>
          +5 s
        </AppText>
      </TransportButton>
    </View>
  );
});

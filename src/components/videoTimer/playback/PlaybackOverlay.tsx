import ArrowRightToLineIcon from "lucide-react-native/icons/arrow-right-to-line";
import VolumeIcon from "lucide-react-native/icons/volume-2";
import VolumeOffIcon from "lucide-react-native/icons/volume-x";
import { memo, type PropsWithChildren, type ReactElement } from "react";
import { Pressable, type PressableProps, View } from "react-native";
import { useStore } from "zustand";

import { formatWholeSecondClock } from "../../../domain/numbers/formatWholeSecondClock";
import { AppText } from "../../common/AppText";
import { Icon } from "../../common/Icon";
import { useModals } from "../../common/modal/useModals";
import { useI18n } from "../../common/useI18n";
import type { PlaybackController } from "./PlaybackController";
import { PLAYBACK_RATES } from "./playbackState";

interface PlaybackProps {
  playback: PlaybackController;
}

interface PlaybackOverlayProps extends PlaybackProps {
  /** While the playhead is before this position, a button returns to it. Null hides the button. */
  lastMarkMs: number | null;
}

function OverlayLabel({ children }: PropsWithChildren): ReactElement {
  return (
    <View className="my-1.5 min-h-8 flex-row items-center justify-center gap-1.5 rounded-[10px] bg-stone-900/80 px-2.5">
      {children}
    </View>
  );
}

function OverlayButton({
  children,
  ...pressableProps
}: PropsWithChildren<Omit<PressableProps, "children">>): ReactElement {
  return (
    <Pressable role="button" className="min-w-11 active:opacity-60" {...pressableProps}>
      <OverlayLabel>{children}</OverlayLabel>
    </Pressable>
  );
}

function PositionClock({ playback }: PlaybackProps): ReactElement {
  const { formatter } = useI18n();
  const positionMs = useStore(playback.store, (state) => state.positionMs);
  return (
    <AppText role="timer" variant="secondary" weight="semibold" isTabular>
      {formatter.formatClock(positionMs)}
    </AppText>
  );
}

export const PlaybackOverlay = memo(function PlaybackOverlay({
  playback,
  lastMarkMs,
}: PlaybackOverlayProps): ReactElement {
  const { t, formatter } = useI18n();
  const { showActionSheet } = useModals();
  const durationMs = useStore(playback.store, (state) => state.durationMs);
  const playbackRate = useStore(playback.store, (state) => state.playbackRate);
  const isMuted = useStore(playback.store, (state) => state.isMuted);
  const isAtEnd = useStore(playback.store, (state) => state.positionMs >= state.durationMs);
  const isBeforeLastMark = useStore(
    playback.store,
    (state) => state.positionMs < (lastMarkMs ?? 0),
  );
  const formatRate = (rate: number): string => `${formatter.formatNumber(rate)}×`;

  function showSpeedSheet(): void {
    showActionSheet({
      title: t("videoTimer.transport.speed"),
      actions: PLAYBACK_RATES.map((rate) => ({
        label: formatRate(rate),
        isSelected: rate === playbackRate,
        onPress: () => playback.setPlaybackRate(rate),
      })),
    });
  }

  return (
    <View className="absolute inset-0 justify-between px-3 py-1">
      <View className="flex-row justify-end">
        {isAtEnd && (
          <OverlayLabel>
            <AppText variant="secondary" weight="semibold">
              {t("videoTimer.transport.endOfVideo")}
            </AppText>
          </OverlayLabel>
        )}
        {isBeforeLastMark && (
          <OverlayButton onPress={() => playback.pauseAt(lastMarkMs ?? 0)}>
            <AppText variant="secondary" weight="semibold" tone="accent">
              {t("videoTimer.transport.goToLastMark")}
            </AppText>
            <Icon icon={ArrowRightToLineIcon} size={16} tone="accent" />
          </OverlayButton>
        )}
      </View>
      <View className="flex-row items-center gap-1.5">
        <OverlayLabel>
          <PositionClock playback={playback} />
          <AppText variant="secondary" isTabular>
            / {formatWholeSecondClock(durationMs)}
          </AppText>
        </OverlayLabel>
        <View className="flex-1" />
        <OverlayButton
          aria-label={t(isMuted ? "videoTimer.transport.unmute" : "videoTimer.transport.mute")}
          onPress={() => playback.setMuted(!isMuted)}
        >
          <Icon icon={isMuted ? VolumeOffIcon : VolumeIcon} size={18} />
        </OverlayButton>
        <OverlayButton
          aria-label={`${t("videoTimer.transport.speed")}, ${formatRate(playbackRate)}`}
          onPress={showSpeedSheet}
        >
          <AppText variant="secondary" weight="semibold" isTabular>
            {formatRate(playbackRate)}
          </AppText>
        </OverlayButton>
      </View>
    </View>
  );
});

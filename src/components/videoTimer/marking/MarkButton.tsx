import { clsx } from "clsx";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { useStore } from "zustand";

import { getElementName } from "../../../domain/timing/elementSequence";
import { AppText } from "../../common/AppText";
import { useI18n } from "../../common/useI18n";
import { TouchDownPressable } from "../../timer/TouchDownPressable";
import { useAddElementSheet } from "../../timer/useAddElementSheet";
import type { TimerSession } from "../../timer/useTimerSession";
import type { PlaybackController } from "../playback/PlaybackController";

/** The button's height is fixed, so its text cannot follow the largest system sizes. */
const MAX_FONT_SCALE = 1.3;

interface MarkButtonProps {
  timer: TimerSession;
  playback: PlaybackController;
  isCompact: boolean;
}

function ElapsedClock({
  playback,
  startMs,
}: {
  playback: PlaybackController;
  startMs: number;
}): ReactElement {
  const { formatter } = useI18n();
  const elapsedMs = useStore(playback.store, (state) => Math.max(state.positionMs - startMs, -1));
  return (
    <AppText
      variant="subtitle"
      weight="bold"
      tone="onAccent"
      isTabular
      maxFontSizeMultiplier={MAX_FONT_SCALE}
    >
      {formatter.formatTimeWithUnit(elapsedMs < 0 ? null : elapsedMs / 1000)}
    </AppText>
  );
}

export function MarkButton({ timer, playback, isCompact }: MarkButtonProps): ReactElement {
  const { t } = useI18n();
  const { cursor, sequence } = timer;
  const { startMs } = timer.state.interval;
  const showAddElementSheet = useAddElementSheet(timer);
  const frameClassName = clsx(
    "mx-4 justify-center rounded-[20px] bg-accent px-5 active:opacity-80",
    isCompact ? "h-[68px]" : "h-[92px]",
  );

  if (!cursor) {
    return (
      <Pressable
        role="button"
        className={frameClassName}
        onPress={() => {
          playback.pause();
          showAddElementSheet();
        }}
      >
        <AppText
          variant="subtitle"
          weight="bold"
          tone="onAccent"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          className="text-center"
        >
          {t("videoTimer.marking.addFirstElement")}
        </AppText>
      </Pressable>
    );
  }

  const description = t(
    startMs === null ? "videoTimer.marking.startOf" : "videoTimer.marking.endOf",
    { name: getElementName(sequence, cursor.elementId) },
  );
  return (
    <TouchDownPressable
      aria-label={t("videoTimer.marking.mark")}
      accessibilityHint={description}
      className={frameClassName}
      onTouchDown={() => timer.dispatch({ type: "mark", positionMs: playback.readPositionMs() })}
    >
      <View className="flex-row items-center justify-between gap-3">
        <AppText
          variant={isCompact ? "figure" : "title"}
          tone="onAccent"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          className="shrink"
        >
          {t("videoTimer.marking.mark")}
        </AppText>
        {startMs !== null && <ElapsedClock playback={playback} startMs={startMs} />}
      </View>
      <View className="flex-row justify-between gap-3">
        <AppText
          variant="secondary"
          weight="medium"
          tone="onAccent"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          className="shrink"
        >
          {description}
        </AppText>
        <AppText
          variant="secondary"
          weight="medium"
          tone="onAccent"
          isTabular
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          className="shrink-0"
        >
          {t("videoTimer.reading.cycle", { cycle: cursor.cycle })}
        </AppText>
      </View>
    </TouchDownPressable>
  );
}

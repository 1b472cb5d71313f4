import { clsx } from "clsx";
import ScissorsIcon from "lucide-react-native/icons/scissors";
import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";

import type { Reading } from "../../../domain/study/studySchemas";
import type { TimingTransition } from "../../../domain/timing/timingTypes";
import { useI18n } from "../../common/useI18n";
import { TimerControlButton } from "../../timer/TimerControlButton";
import { TimerElementChips } from "../../timer/TimerElementChips";
import { FlagButton, SkipButton, UndoButton } from "../../timer/timerButtons";
import type { TimerSession } from "../../timer/useTimerSession";
import type { PlaybackController } from "../playback/PlaybackController";
import { TransportControls } from "../playback/TransportControls";
import { MarkButton } from "./MarkButton";
import { MarkingHint } from "./MarkingHint";
import { ReadingList } from "./ReadingList";
import { getReadingRowHeight } from "./ReadingRow";

interface MarkingPanelProps {
  timer: TimerSession;
  playback: PlaybackController;
  isLandscape: boolean;
  isCompact: boolean;
  onSelectReading: (reading: Reading) => void;
}

/** Only the readings list changes height, so Mark stays at the bottom edge in every state. */
export function MarkingPanel({
  timer,
  playback,
  isLandscape,
  isCompact,
  onSelectReading,
}: MarkingPanelProps): ReactElement {
  const { t } = useI18n();
  const { readings, interval } = timer.state;
  const rowHeight = getReadingRowHeight(useWindowDimensions().fontScale);
  const transport = <TransportControls playback={playback} isCompact={isCompact} />;

  function seekAfterUndo({ seekPositionMs }: TimingTransition): void {
    if (seekPositionMs !== undefined) playback.seekTo(seekPositionMs);
  }

  return (
    <View className={clsx("grow pb-2", isCompact ? "gap-1.5" : "gap-2")}>
      {!isLandscape && transport}
      <View className="mx-4 grow" style={{ minHeight: isLandscape ? 0 : rowHeight }}>
        <View className="absolute inset-0">
          {readings.length > 0 ? (
            <ReadingList
              playback={playback}
              readings={readings}
              sequence={timer.sequence}
              onSelect={onSelectReading}
            />
          ) : (
            <MarkingHint timer={timer} isCompact={isCompact} />
          )}
        </View>
      </View>
      <TimerElementChips
        timer={timer}
        isCompact={isLandscape}
        onAddElement={() => playback.pause()}
      />
      {isLandscape && transport}
      <View className="flex-row gap-2 px-4">
        <UndoButton timer={timer} isCompact={isCompact} onUndo={seekAfterUndo} />
        <SkipButton timer={timer} isCompact={isCompact} />
        <TimerControlButton
          label={t("videoTimer.marking.gap")}
          icon={ScissorsIcon}
          isCompact={isCompact}
          disabled={interval.startMs === null}
          onTouchDown={() =>
            timer.dispatch({ type: "restartInterval", positionMs: playback.readPositionMs() })
          }
        />
        <FlagButton timer={timer} isCompact={isCompact} />
      </View>
      <MarkButton timer={timer} playback={playback} isCompact={isCompact} />
    </View>
  );
}

import { clsx } from "clsx";
import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";

import type { Adjustment } from "../../domain/video/adjustment";
import type { VideoIdentity } from "../../domain/video/videoMatch";
import type { TimerParams } from "../../navigation/routeParams";
import { DoubleTapGuard } from "../common/DoubleTapGuard";
import { TimerHeader } from "../timer/TimerHeader";
import { AdjustingPanel } from "./adjusting/AdjustingPanel";
import { useReadingSelection } from "./adjusting/useReadingSelection";
import { MarkingPanel } from "./marking/MarkingPanel";
import { PlaybackOverlay } from "./playback/PlaybackOverlay";
import { describeVideo } from "./source/describeVideo";
import type { OpenVideo } from "./source/useVideoSource";
import { Timeline } from "./timeline/Timeline";
import { useVideoSession } from "./useVideoSession";

/** Below this window height, the controls take their smallest size. */
const MIN_REGULAR_HEIGHT = 740;
const SIDE_PANEL_WIDTH = 340;

interface VideoWorkspaceProps {
  params: TimerParams;
  video: OpenVideo;
  identity: VideoIdentity;
}

function getPanelName(adjustment: Adjustment | null): "marking" | "adjusting" | "splitting" {
  if (!adjustment) return "marking";
  return adjustment.mark ? "adjusting" : "splitting";
}

/** Both orientations use one element tree, so that rotation does not remount the video surface. */
export function VideoWorkspace({ params, video, identity }: VideoWorkspaceProps): ReactElement {
  const { playback } = video;
  const timer = useVideoSession(params, identity, playback);
  const selection = useReadingSelection(timer, playback);
  const { adjustment } = selection;
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const isCompact = height < MIN_REGULAR_HEIGHT;
  const isVideoExpanded = isLandscape || video.isPortrait;

  const { startMs } = timer.state.interval;
  const runningInterval =
    startMs !== null && timer.cursor && !adjustment
      ? { startMs, elementId: timer.cursor.elementId }
      : undefined;
  const header = (
    <TimerHeader
      title={timer.operationName}
      subtitle={describeVideo(identity)}
      onFinish={timer.finishSession}
    />
  );

  return (
    <View className={clsx("flex-1", isLandscape && "flex-row")}>
      {!isLandscape && header}
      <View
        className={clsx(
          isLandscape ? "flex-1 pl-2 pt-2" : "min-h-[180px] shrink-[100]",
          isVideoExpanded && "grow",
        )}
      >
        <View
          className="shrink grow bg-black"
          style={{ height: isLandscape ? 0 : (width * 9) / 16 }}
        >
          {playback.player.surface}
          <PlaybackOverlay playback={playback} lastMarkMs={runningInterval?.startMs ?? null} />
        </View>
        <View className={clsx(isLandscape ? "px-2" : "px-4", isCompact ? "pb-0.5" : "pb-2")}>
          <Timeline
            playback={playback}
            readings={selection.previewReadings}
            sequence={timer.sequence}
            runningInterval={runningInterval}
            selectedReadingId={adjustment?.reading.id}
            handlers={selection.stripHandlers}
          />
        </View>
      </View>
      <View
        className={clsx(
          !isLandscape && "w-full max-w-3xl shrink self-center",
          !isVideoExpanded && "grow",
        )}
        style={isLandscape && { width: SIDE_PANEL_WIDTH }}
      >
        {isLandscape && !adjustment && header}
        {adjustment ? (
          <AdjustingPanel
            timer={timer}
            playback={playback}
            selection={selection}
            adjustment={adjustment}
            isLandscape={isLandscape}
            isCompact={isCompact}
          />
        ) : (
          <MarkingPanel
            timer={timer}
            playback={playback}
            isLandscape={isLandscape}
            isCompact={isCompact}
            onSelectReading={selection.selectReading}
          />
        )}
      </View>
      <DoubleTapGuard key={getPanelName(adjustment)} />
    </View>
  );
}

import type { ReactElement } from "react";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useDerivedValue } from "react-native-reanimated";
import { useStore } from "zustand";

import type { Reading } from "../../../domain/study/studySchemas";
import { type ElementSequence, getElementIndex } from "../../../domain/timing/elementSequence";
import { getVideoSpan } from "../../../domain/timing/videoSpan";
import { getPageSpan, listReadingsInSpan } from "../../../domain/video/timelineGeometry";
import { getElementColor } from "../../../theme/colorTokens";
import type { PlaybackController } from "../playback/PlaybackController";
import { usePlayheadPosition } from "../playback/usePlayheadPosition";
import { StripRuler } from "./StripRuler";
import { StripSegment } from "./StripSegment";
import { ADJUSTING_SCALE, MARKING_SCALE, RULER_HEIGHT, STRIP_HEIGHT } from "./stripLayout";
import { type StripHandlers, useStripGesture } from "./useStripGesture";

const RUNNING_SEGMENT_STYLE = {
  position: "absolute",
  right: "50%",
  height: STRIP_HEIGHT,
  borderTopLeftRadius: 6,
  borderBottomLeftRadius: 6,
  opacity: 0.45,
} as const;

export interface DetailStripProps {
  playback: PlaybackController;
  readings: readonly Reading[];
  sequence: ElementSequence;
  /** The element in progress, drawn from its start to the playhead. */
  runningInterval?: { startMs: number; elementId: string };
  /** Zooms the strip in, and dims the other readings. */
  selectedReadingId?: string;
  handlers: StripHandlers;
  width: number;
}

/** The seconds around the playhead, which stays in the middle. */
export function DetailStrip({
  playback,
  readings,
  sequence,
  runningInterval,
  selectedReadingId,
  handlers,
  width,
}: DetailStripProps): ReactElement {
  const scale = selectedReadingId ? ADJUSTING_SCALE : MARKING_SCALE;
  const { pointsPerMs } = scale;
  const visibleDurationMs = width / pointsPerMs;
  const durationMs = useStore(playback.store, (state) => state.durationMs);
  const pageIndex = useStore(playback.store, (state) =>
    Math.floor(state.positionMs / visibleDurationMs),
  );
  const pageSpan = getPageSpan(pageIndex, visibleDurationMs, durationMs);
  const gesture = useStripGesture({ playback, handlers, pointsPerMs, width });

  const playheadMs = usePlayheadPosition(playback);
  const scrollOffset = useDerivedValue(() => playheadMs.get() * pointsPerMs - width / 2);
  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -scrollOffset.get() }],
  }));
  const runningStartMs = runningInterval?.startMs ?? durationMs;
  const runningStyle = useAnimatedStyle(() => ({
    width: Math.min(Math.max((playheadMs.get() - runningStartMs) * pointsPerMs - 1, 0), width / 2),
  }));

  // Screen readers reach the same actions through the transport buttons and the readings list.
  return (
    <GestureDetector gesture={gesture}>
      <View aria-hidden testID="detailStrip" style={{ height: STRIP_HEIGHT + RULER_HEIGHT }}>
        <View
          className="absolute inset-x-0 rounded-md bg-surface"
          style={{ height: STRIP_HEIGHT }}
        />
        {runningInterval && (
          <Animated.View
            style={[
              RUNNING_SEGMENT_STYLE,
              {
                backgroundColor: getElementColor(
                  getElementIndex(sequence, runningInterval.elementId),
                ),
              },
              runningStyle,
            ]}
          />
        )}
        <View className="flex-1 overflow-hidden">
          <Animated.View style={[{ flex: 1, width: durationMs * pointsPerMs }, contentStyle]}>
            {listReadingsInSpan(readings, pageSpan).map((reading) => {
              const span = getVideoSpan(reading);
              const startMs = Math.max(span.startMs, pageSpan.startMs);
              const endMs = Math.min(span.endMs, pageSpan.endMs);
              return (
                <StripSegment
                  key={reading.id}
                  left={startMs * pointsPerMs}
                  width={(endMs - startMs) * pointsPerMs}
                  elementIndex={getElementIndex(sequence, reading.elementId)}
                  isFlagged={reading.flagged}
                  isDimmed={selectedReadingId !== undefined && reading.id !== selectedReadingId}
                  scrollOffset={scrollOffset}
                />
              );
            })}
            <StripRuler {...pageSpan} scale={scale} />
          </Animated.View>
        </View>
        <View
          className="absolute -top-1 w-[3px] self-center rounded-full bg-accent"
          style={{ height: STRIP_HEIGHT + 9 }}
        />
      </View>
    </GestureDetector>
  );
}

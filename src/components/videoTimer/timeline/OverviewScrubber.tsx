import { memo, type ReactElement, useMemo } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";
import { useStore } from "zustand";

import { formatWholeSecondClock } from "../../../domain/numbers/formatWholeSecondClock";
import type { Reading } from "../../../domain/study/studySchemas";
import { type ElementSequence, getElementIndex } from "../../../domain/timing/elementSequence";
import { buildOverviewRuns, type OverviewRun } from "../../../domain/video/timelineGeometry";
import { getElementColor } from "../../../theme/colorTokens";
import { useColorTokens } from "../../../theme/ThemeScope";
import { useI18n } from "../../common/useI18n";
import type { PlaybackController } from "../playback/PlaybackController";
import { JUMP_MS } from "../playback/playbackState";
import { usePlayheadPosition } from "../playback/usePlayheadPosition";

const TRACK_HEIGHT = 6;
const THUMB_SIZE = 16;
const THUMB_STYLE = {
  position: "absolute",
  width: THUMB_SIZE,
  height: THUMB_SIZE,
  borderRadius: THUMB_SIZE / 2,
} as const;
const ADJUST_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

interface OverviewScrubberProps {
  playback: PlaybackController;
  readings: readonly Reading[];
  sequence: ElementSequence;
  width: number;
}

/** Returns one SVG path per color, which bounds the number of native views. */
function buildPathsByColor(
  runs: OverviewRun[],
  sequence: ElementSequence,
): [color: string, path: string][] {
  const pathsByColor = new Map<string, string>();
  for (const { elementId, left, right } of runs) {
    const color = getElementColor(getElementIndex(sequence, elementId));
    pathsByColor.set(
      color,
      `${pathsByColor.get(color) ?? ""}M${left} ${TRACK_HEIGHT / 2}H${right}`,
    );
  }
  return [...pathsByColor];
}

/** The whole video. A touch anywhere on it seeks there. */
export const OverviewScrubber = memo(function OverviewScrubber({
  playback,
  readings,
  sequence,
  width,
}: OverviewScrubberProps): ReactElement {
  const { t } = useI18n();
  const colors = useColorTokens();
  const durationMs = useStore(playback.store, (state) => state.durationMs);
  // Screen readers get the position at rest, so that playback does not render this component.
  const positionText = useStore(playback.store, (state) =>
    state.isPlaying ? undefined : formatWholeSecondClock(state.positionMs),
  );
  const playheadMs = usePlayheadPosition(playback);
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (playheadMs.get() / durationMs) * width - THUMB_SIZE / 2 }],
  }));
  const paths = useMemo(
    () => buildPathsByColor(buildOverviewRuns(readings, durationMs, width), sequence),
    [readings, durationMs, width, sequence],
  );

  const scrubGesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId("overviewScrub")
        .runOnJS(true)
        .minDistance(0)
        .onBegin(({ x }) => {
          playback.setScrubbing(true);
          playback.seekTo((x / width) * durationMs);
        })
        .onUpdate(({ x }) => playback.seekTo((x / width) * durationMs))
        .onFinalize(() => playback.setScrubbing(false)),
    [playback, width, durationMs],
  );

  return (
    <GestureDetector gesture={scrubGesture}>
      <View
        accessible
        // iOS has no trait for role="slider".
        accessibilityRole="adjustable"
        aria-label={t("videoTimer.timeline.position")}
        aria-valuetext={positionText}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          playback.seekBy(nativeEvent.actionName === "increment" ? JUMP_MS : -JUMP_MS)
        }
        style={{ height: 44, justifyContent: "center", marginVertical: -6 }}
      >
        <View className="overflow-hidden rounded-full bg-border">
          <Svg width={width} height={TRACK_HEIGHT}>
            {paths.map(([color, path]) => (
              <Path key={color} d={path} stroke={color} strokeWidth={TRACK_HEIGHT} />
            ))}
          </Svg>
        </View>
        <Animated.View style={[THUMB_STYLE, { backgroundColor: colors.text }, thumbStyle]} />
      </View>
    </GestureDetector>
  );
});

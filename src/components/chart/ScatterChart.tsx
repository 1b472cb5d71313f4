import { type ReactElement, useMemo, useState } from "react";
import { type GestureResponderEvent, useWindowDimensions, View } from "react-native";

import { buildScatterLayout } from "../../domain/chart/buildScatterLayout";
import { findNearestPoint } from "../../domain/chart/findNearestPoint";
import type { NumberedReading } from "../../domain/readings/groupReadingsBySession";
import type { ReadingStatistics } from "../../domain/standardTime/resultTypes";
import { MAX_FONT_SCALE } from "../common/AppText";
import { useI18n } from "../common/useI18n";
import { ScatterPlot } from "./ScatterPlot";

const CHART_HEIGHT = 264;
const TICK_FONT_SIZE = 12;
const MAX_TOUCH_DISTANCE = 44;
const SELECTION_RING_RADIUS = 14;

interface ScatterChartProps {
  numberedReadings: readonly NumberedReading[];
  statistics: ReadingStatistics;
  /** Spoken in place of the drawing. */
  summary: string;
  selection: NumberedReading | undefined;
  /** Receives undefined for a tap away from every point. */
  onSelect: (readingId: string | undefined) => void;
}

export function ScatterChart({
  numberedReadings,
  statistics,
  summary,
  selection,
  onSelect,
}: ScatterChartProps): ReactElement {
  const { timeDisplay, decimalSeparator: separator } = useI18n().formatter;
  const { meanSeconds, outlierReadingIds } = statistics;
  const [width, setWidth] = useState(0);
  const fontSize = TICK_FONT_SIZE * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const layout = useMemo(
    () =>
      width === 0
        ? null
        : buildScatterLayout({
            numberedReadings,
            meanSeconds,
            timeDisplay,
            separator,
            width,
            height: CHART_HEIGHT,
            fontSize,
          }),
    [numberedReadings, meanSeconds, timeDisplay, separator, width, fontSize],
  );
  const selectedPoint = selection && layout?.points[selection.readingNumber - 1];

  function handleTouchRelease({ nativeEvent }: GestureResponderEvent): void {
    const position = { x: nativeEvent.locationX, y: nativeEvent.locationY };
    const point = findNearestPoint(layout?.points ?? [], position, MAX_TOUCH_DISTANCE);
    onSelect(point?.reading.id);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      style={{ height: CHART_HEIGHT }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderRelease={handleTouchRelease}
    >
      {/* A touch's location is relative to its target, so no child may become the target. */}
      <View className="absolute inset-0" style={{ pointerEvents: "none" }}>
        {layout && (
          <ScatterPlot
            layout={layout}
            outlierReadingIds={outlierReadingIds}
            width={width}
            height={CHART_HEIGHT}
            fontSize={fontSize}
          />
        )}
        {selectedPoint && (
          <View
            className="absolute rounded-full border-2 border-text"
            style={{
              left: selectedPoint.x - SELECTION_RING_RADIUS,
              top: selectedPoint.y - SELECTION_RING_RADIUS,
              width: SELECTION_RING_RADIUS * 2,
              height: SELECTION_RING_RADIUS * 2,
            }}
          />
        )}
      </View>
    </View>
  );
}

import { memo, type ReactElement } from "react";
import Svg, { G, Path, Text } from "react-native-svg";

import type { ScatterLayout } from "../../domain/chart/buildScatterLayout";
import { buildDiamondPath } from "../../domain/chart/markerPaths";
import { useColorTokens } from "../../theme/ThemeScope";

/** From this count the dots would hide the mean line, so it gets an outline. */
const DENSE_POINT_COUNT = 300;

interface ScatterPlotProps {
  layout: ScatterLayout;
  outlierReadingIds: ReadonlySet<string>;
  width: number;
  height: number;
  fontSize: number;
}

/** Memoized so that selecting a point does not redraw the others. */
export const ScatterPlot = memo(function ScatterPlot({
  layout,
  outlierReadingIds,
  width,
  height,
  fontSize,
}: ScatterPlotProps): ReactElement {
  const colors = useColorTokens();
  const { plot, meanY, dotDiameter } = layout;
  const outliers = layout.points.filter(({ reading }) => outlierReadingIds.has(reading.id));
  const meanPath = meanY === null ? "" : `M${plot.left} ${meanY}H${plot.right}`;
  const isDense = layout.points.length >= DENSE_POINT_COUNT;

  return (
    <Svg width={width} height={height}>
      <Path d={layout.gridPath} stroke={colors.border} />
      <G fill={colors.muted} fontFamily="Inter_400Regular" fontSize={fontSize}>
        {layout.yTicks.map(({ x, y, label }) => (
          <Text key={y} x={x} y={y} textAnchor="end">
            {label}
          </Text>
        ))}
        {layout.xTicks.map(({ x, y, label }) => (
          <Text key={label} x={x} y={y} textAnchor="middle">
            {label}
          </Text>
        ))}
      </G>
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path
          testID="valid-readings"
          d={layout.dotPath}
          stroke={colors.chartPoint}
          strokeWidth={dotDiameter}
        />
        <Path
          testID="flagged-readings"
          d={layout.crossPath}
          stroke={colors.danger}
          strokeWidth={2}
        />
        <Path
          d={buildDiamondPath(outliers, dotDiameter + 2)}
          stroke={colors.warning}
          strokeWidth={1.5}
        />
      </G>
      {isDense && <Path d={meanPath} stroke={colors.surface} strokeWidth={4} />}
      <Path d={meanPath} stroke={colors.text} strokeWidth={1.5} strokeDasharray="5 4" />
    </Svg>
  );
});

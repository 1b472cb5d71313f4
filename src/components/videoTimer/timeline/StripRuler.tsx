import { memo, type ReactElement } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { formatWholeSecondClock } from "../../../domain/numbers/formatWholeSecondClock";
import type { VideoSpan } from "../../../domain/timing/videoSpan";
import { listTickPositionsMs } from "../../../domain/video/timelineGeometry";
import { useColorTokens } from "../../../theme/ThemeScope";
import { AppText } from "../../common/AppText";
import { STRIP_HEIGHT, type StripScale } from "./stripLayout";

const TICK_HEIGHT = 6;
const LABEL_WIDTH = 72;

export const StripRuler = memo(function StripRuler({
  startMs,
  endMs,
  scale,
}: VideoSpan & { scale: StripScale }): ReactElement {
  const colors = useColorTokens();
  const getLeft = (positionMs: number): number => (positionMs - startMs) * scale.pointsPerMs;
  const tickPath = listTickPositionsMs({ startMs, endMs }, scale.tickIntervalMs)
    .map(
      (tickMs) =>
        `M${getLeft(tickMs)} 2V${tickMs % scale.labelIntervalMs === 0 ? TICK_HEIGHT : TICK_HEIGHT - 2}`,
    )
    .join("");

  return (
    <View className="absolute" style={{ top: STRIP_HEIGHT, left: startMs * scale.pointsPerMs }}>
      <Svg width={getLeft(endMs)} height={TICK_HEIGHT}>
        <Path d={tickPath} stroke={colors.outline} />
      </Svg>
      {listTickPositionsMs({ startMs, endMs }, scale.labelIntervalMs).map((labelMs) => (
        <AppText
          key={labelMs}
          variant="caption"
          tone="muted"
          isTabular
          maxFontSizeMultiplier={1}
          className="absolute text-center"
          style={{ top: TICK_HEIGHT, left: getLeft(labelMs) - LABEL_WIDTH / 2, width: LABEL_WIDTH }}
        >
          {formatWholeSecondClock(labelMs)}
        </AppText>
      ))}
    </View>
  );
});

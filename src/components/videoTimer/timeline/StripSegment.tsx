import { clsx } from "clsx";
import FlagIcon from "lucide-react-native/icons/flag";
import { memo, type ReactElement } from "react";
import { View } from "react-native";
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated";

import { getElementColor } from "../../../theme/colorTokens";
import { AppText } from "../../common/AppText";
import { Icon } from "../../common/Icon";
import { STRIP_HEIGHT } from "./stripLayout";

const SEGMENT_GAP = 2;
const MIN_LABELED_WIDTH = 12;
const LABEL_WIDTH = 22;
const LABEL_STYLE = { flexDirection: "row", alignItems: "center" } as const;

interface StripSegmentProps {
  left: number;
  width: number;
  elementIndex: number;
  isFlagged: boolean;
  isDimmed: boolean;
  /** The coordinate at the strip's left edge, in the same system as `left`. */
  scrollOffset: Readonly<SharedValue<number>>;
}

/** One reading. Its number stays in view while the start of the segment is scrolled away. */
export const StripSegment = memo(function StripSegment({
  left,
  width,
  elementIndex,
  isFlagged,
  isDimmed,
  scrollOffset,
}: StripSegmentProps): ReactElement {
  const fillWidth = Math.max(width - SEGMENT_GAP, 1);
  const labelStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: Math.max(Math.min(scrollOffset.get() - left, fillWidth - LABEL_WIDTH), 0) },
    ],
  }));

  return (
    <View
      className={clsx(
        "absolute justify-center overflow-hidden rounded-md",
        isDimmed && "opacity-60",
      )}
      style={{
        left: left + SEGMENT_GAP / 2,
        width: fillWidth,
        height: STRIP_HEIGHT,
        backgroundColor: getElementColor(elementIndex),
      }}
    >
      {fillWidth >= MIN_LABELED_WIDTH && (
        <Animated.View style={[LABEL_STYLE, labelStyle]}>
          <AppText
            variant="caption"
            weight="bold"
            tone="onAccent"
            maxFontSizeMultiplier={1.2}
            className="text-center"
            style={{ width: Math.min(fillWidth, LABEL_WIDTH) }}
          >
            {elementIndex + 1}
          </AppText>
          {isFlagged && <Icon icon={FlagIcon} size={12} tone="onAccent" isFilled />}
        </Animated.View>
      )}
    </View>
  );
});

import type { ReactElement } from "react";
import { View } from "react-native";

import { getElementColor } from "../../theme/colorTokens";
import { AppText } from "./AppText";

/** The element's number on its color. `elementIndex` is zero-based. */
export function ElementBadge({ elementIndex }: { elementIndex: number }): ReactElement {
  return (
    <View
      className="h-6 min-w-6 items-center justify-center rounded-[7px] px-1"
      style={{ backgroundColor: getElementColor(elementIndex) }}
    >
      <AppText variant="caption" weight="bold" tone="onAccent" maxFontSizeMultiplier={1.2}>
        {elementIndex + 1}
      </AppText>
    </View>
  );
}

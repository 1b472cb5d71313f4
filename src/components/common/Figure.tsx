import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "./AppText";

interface FigureProps {
  label: string;
  value: string;
  caption: string;
}

/** A headline number. In a `flex-row flex-wrap` parent, a long value wraps to its own line. */
export function Figure({ label, value, caption }: FigureProps): ReactElement {
  return (
    <View
      accessible
      aria-label={`${label}: ${value} ${caption}`}
      className="min-w-20 max-w-full grow"
    >
      <AppText variant="caption" tone="muted">
        {label}
      </AppText>
      <AppText variant="figure" isTabular>
        {value}
      </AppText>
      <AppText variant="caption" tone="muted">
        {caption}
      </AppText>
    </View>
  );
}

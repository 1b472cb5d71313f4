import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { buildCrossPath, buildDiamondPath, buildDotPath } from "../../domain/chart/markerPaths";
import { useColorTokens } from "../../theme/ThemeScope";
import { AppText } from "../common/AppText";
import { useI18n } from "../common/useI18n";

const SYMBOL_SIZE = 14;
const SYMBOL_CENTER = [{ x: 7, y: 7 }];
const DASH_PATH = "M1 7h4m4 0h4";

export function ChartLegend({ hasOutliers }: { hasOutliers: boolean }): ReactElement {
  const { t } = useI18n();
  const colors = useColorTokens();
  const entries = [
    {
      label: t("chart.legend.reading"),
      d: buildDotPath(SYMBOL_CENTER),
      stroke: colors.chartPoint,
      strokeWidth: 8,
    },
    {
      label: t("chart.legend.abnormal"),
      d: buildCrossPath(SYMBOL_CENTER, 3.5),
      stroke: colors.danger,
      strokeWidth: 2,
    },
    { label: t("chart.legend.mean"), d: DASH_PATH, stroke: colors.text, strokeWidth: 1.5 },
  ];
  if (hasOutliers) {
    entries.push({
      label: t("readings.marks.outlier"),
      d: buildDiamondPath(SYMBOL_CENTER, 5.5),
      stroke: colors.warning,
      strokeWidth: 1.5,
    });
  }

  return (
    <View aria-hidden className="flex-row flex-wrap justify-center gap-x-4 gap-y-1 pt-3">
      {entries.map(({ label, ...pathProps }) => (
        <View key={label} className="flex-row items-center gap-1">
          <Svg width={SYMBOL_SIZE} height={SYMBOL_SIZE}>
            <Path fill="none" strokeLinecap="round" strokeLinejoin="round" {...pathProps} />
          </Svg>
          <AppText variant="caption" tone="muted">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { buildCrossPath, buildDiamondPath, buildDotPath } from "../../domain/chart/markerPaths";
import type { ColorToken } from "../../theme/colorTokens";
import { useColorTokens } from "../../theme/ThemeScope";
import { AppText } from "../common/AppText";
import { useI18n } from "../common/useI18n";

const SYMBOL_SIZE = 14;
const SYMBOL_CENTER = [{ x: 7, y: 7 }];
const DASH_PATH = "M1 7h4m4 0h4";

interface LegendEntryProps {
  label: string;
  path: string;
  tone: ColorToken;
  strokeWidth?: number;
}

function LegendEntry({ label, path, tone, strokeWidth = 1.5 }: LegendEntryProps): ReactElement {
  const color = useColorTokens()[tone];
  return (
    <View className="flex-row items-center gap-1">
      <Svg width={SYMBOL_SIZE} height={SYMBOL_SIZE}>
        <Path d={path} fill="none" stroke={color} strokeWidth={strokeWidth} strokeLinecap="round" />
      </Svg>
      <AppText variant="caption" tone="muted">
        {label}
      </AppText>
    </View>
  );
}

export function OutlierLegendEntry(): ReactElement {
  const { t } = useI18n();
  return (
    <LegendEntry
      label={t("readings.marks.outlier")}
      path={buildDiamondPath(SYMBOL_CENTER, 5.5)}
      tone="warning"
    />
  );
}

export function ChartLegend(): ReactElement {
  const { t } = useI18n();
  return (
    <View aria-hidden className="flex-row flex-wrap justify-center gap-x-4 gap-y-1 pt-3">
      <LegendEntry
        label={t("chart.legend.reading")}
        path={buildDotPath(SYMBOL_CENTER)}
        tone="chartPoint"
        strokeWidth={8}
      />
      <LegendEntry
        label={t("chart.legend.abnormal")}
        path={buildCrossPath(SYMBOL_CENTER, 3.5)}
        tone="danger"
        strokeWidth={2}
      />
      <LegendEntry label={t("chart.legend.mean")} path={DASH_PATH} tone="text" />
    </View>
  );
}

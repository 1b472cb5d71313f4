import type { ReactElement } from "react";
import { View } from "react-native";

import type { ElementLocation } from "../../domain/study/studyTreeQueries";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";
import { Divider } from "../common/Divider";
import { useI18n } from "../common/useI18n";
import { useReadingActions } from "../readings/useReadingActions";
import { ChartLegend, OutlierLegendEntry } from "./ChartLegend";
import { PointInspector } from "./PointInspector";
import { ScatterChart } from "./ScatterChart";
import { StatisticsCard } from "./StatisticsCard";
import { useElementChart } from "./useElementChart";

/** The chart and statistics of an element that has readings. */
export function ElementChart({ location }: { location: ElementLocation }): ReactElement {
  const { t, formatter } = useI18n();
  const { toggleFlag } = useReadingActions(location.operationTree.operation.studyId);
  const { numberedReadings, statistics, summary, selection, selectReading, stepSelection } =
    useElementChart(location);
  const { outlierReadingIds } = statistics;

  return (
    <>
      <Card>
        <View className="px-4 py-3">
          <View aria-hidden className="flex-row justify-between gap-2">
            <AppText variant="caption" tone="muted">
              {t(`common.timeUnits.${formatter.timeDisplay}`)}
            </AppText>
            {/* Not in the legend, whose second line would move the flag button when it disappears. */}
            {outlierReadingIds.size > 0 && <OutlierLegendEntry />}
          </View>
          <ScatterChart
            numberedReadings={numberedReadings}
            statistics={statistics}
            summary={summary}
            selection={selection}
            onSelect={selectReading}
          />
          <AppText aria-hidden variant="caption" tone="muted" className="text-center">
            {t("chart.axis.reading")}
          </AppText>
          <ChartLegend />
        </View>
        <Divider />
        <PointInspector
          selection={selection}
          isOutlier={selection !== undefined && outlierReadingIds.has(selection.reading.id)}
          onStep={stepSelection}
          onToggleFlag={toggleFlag}
        />
      </Card>
      <StatisticsCard statistics={statistics} />
    </>
  );
}

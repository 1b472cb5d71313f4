import CircleCheckIcon from "lucide-react-native/icons/circle-check";
import InfoIcon from "lucide-react-native/icons/info";
import type { ReactElement } from "react";
import { View } from "react-native";

import type { ReadingStatistics } from "../../domain/standardTime/resultTypes";
import { describeSampleSize } from "../../i18n/describeResults";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";
import { Divider } from "../common/Divider";
import { Figure } from "../common/Figure";
import { Icon } from "../common/Icon";
import { useI18n } from "../common/useI18n";

export function StatisticsCard({ statistics }: { statistics: ReadingStatistics }): ReactElement {
  const i18n = useI18n();
  const { t, formatter } = i18n;
  const { title, detail, tone } = describeSampleSize(statistics, i18n);

  return (
    <Card>
      <View className="flex-row flex-wrap gap-3 p-4">
        <Figure
          label={t("chart.legend.mean")}
          value={formatter.formatTime(statistics.meanSeconds)}
          caption={formatter.timeDisplay}
        />
        <Figure
          label={t("chart.standardDeviation")}
          value={formatter.formatTime(statistics.standardDeviationSeconds)}
          caption={formatter.timeDisplay}
        />
        <Figure
          label={t("chart.readings")}
          value={String(statistics.validReadingCount)}
          caption={t("chart.abnormalCount", { count: statistics.flaggedReadingCount })}
        />
      </View>
      <Divider />
      <View accessible className="flex-row items-center gap-3 px-4 py-3">
        <Icon icon={tone === "success" ? CircleCheckIcon : InfoIcon} tone={tone} />
        <View className="flex-1">
          <AppText weight="medium">{title}</AppText>
          <AppText variant="caption" tone="muted">
            {detail}
          </AppText>
        </View>
      </View>
    </Card>
  );
}

import CircleCheckIcon from "lucide-react-native/icons/circle-check";
import TriangleAlertIcon from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { View } from "react-native";

import type { NumberedReading } from "../../domain/readings/groupReadingsBySession";
import type { ReadingStatistics } from "../../domain/standardTime/resultTypes";
import type { Reading } from "../../domain/study/studySchemas";
import { describeSampleSize } from "../../i18n/describeResults";
import { Banner } from "../common/Banner";
import { useI18n } from "../common/useI18n";

const MAX_LISTED_OUTLIER_COUNT = 6;

interface ReadingAdviceProps {
  statistics: ReadingStatistics;
  outliers: NumberedReading[];
  onFlag: (readings: Reading[]) => void;
}

/** Says whether more readings are needed, and offers to flag the suggested outliers. */
export function ReadingAdvice({ statistics, outliers, onFlag }: ReadingAdviceProps): ReactElement {
  const i18n = useI18n();
  const { t } = i18n;
  const { title, tone } = describeSampleSize(statistics, i18n);
  const outlierCount = outliers.length;
  const listedNumbers = outliers
    .slice(0, MAX_LISTED_OUTLIER_COUNT)
    .map(({ readingNumber }) => readingNumber)
    .join(", ");
  const numbers = outlierCount > MAX_LISTED_OUTLIER_COUNT ? `${listedNumbers}…` : listedNumbers;

  return (
    <View className="gap-2 pt-1">
      <Banner message={title} tone={tone} icon={tone === "success" ? CircleCheckIcon : undefined} />
      {outlierCount > 0 && (
        <Banner
          message={t("readings.outliers.message", { count: outlierCount, numbers })}
          icon={TriangleAlertIcon}
          action={{
            label: t("readings.outliers.flag", { count: outlierCount }),
            onPress: () => onFlag(outliers.map(({ reading }) => reading)),
          }}
        />
      )}
    </View>
  );
}

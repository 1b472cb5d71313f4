import ChevronLeftIcon from "lucide-react-native/icons/chevron-left";
import ChevronRightIcon from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { View } from "react-native";

import type { NumberedReading } from "../../domain/readings/groupReadingsBySession";
import type { Reading } from "../../domain/study/studySchemas";
import { AppText } from "../common/AppText";
import { Badge } from "../common/Badge";
import { IconButton } from "../common/IconButton";
import { useI18n } from "../common/useI18n";
import {
  describeReading,
  describeReadingMarks,
  describeReadingPosition,
} from "../readings/describeReadings";
import { FlagToggle } from "../readings/FlagToggle";

interface PointInspectorProps {
  selection: NumberedReading | undefined;
  isOutlier: boolean;
  onStep: (direction: -1 | 1) => void;
  onToggleFlag: (reading: Reading) => void;
}

function PointDetails({
  reading,
  readingNumber,
  isOutlier,
}: NumberedReading & { isOutlier: boolean }): ReactElement {
  const i18n = useI18n();
  return (
    <View
      accessible
      aria-label={describeReading(reading, readingNumber, isOutlier, i18n)}
      className="flex-1 gap-0.5"
    >
      <View className="flex-row flex-wrap items-center gap-x-2">
        <AppText variant="heading" isTabular>
          {i18n.formatter.formatTimeWithUnit(reading.durationMs / 1000)}
        </AppText>
        {describeReadingMarks(reading, isOutlier, i18n).map((mark) => (
          <Badge key={mark.label} {...mark} className="shrink" />
        ))}
      </View>
      <AppText variant="caption" tone="muted" isTabular>
        {i18n.t("readings.reading", { number: readingNumber })} ·{" "}
        {describeReadingPosition(reading, i18n)}
      </AppText>
    </View>
  );
}

/** Shows the selected point. Its arrows reach points that are too dense to tap, and serve screen readers. */
export function PointInspector({
  selection,
  isOutlier,
  onStep,
  onToggleFlag,
}: PointInspectorProps): ReactElement {
  const { t } = useI18n();
  return (
    <View className="min-h-[60px] flex-row items-center py-2 pl-4 pr-1">
      {selection ? (
        <>
          <PointDetails {...selection} isOutlier={isOutlier} />
          <FlagToggle {...selection} onToggle={onToggleFlag} />
        </>
      ) : (
        <AppText variant="secondary" tone="muted" className="flex-1">
          {t("chart.selectHint")}
        </AppText>
      )}
      <IconButton
        icon={ChevronLeftIcon}
        label={t("chart.previousReading")}
        onPress={() => onStep(-1)}
      />
      <IconButton
        icon={ChevronRightIcon}
        label={t("chart.nextReading")}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

import { clsx } from "clsx";
import { memo, type ReactElement } from "react";
import { Pressable, View } from "react-native";

import type { NumberedReading } from "../../domain/readings/groupReadingsBySession";
import type { Reading } from "../../domain/study/studySchemas";
import { AppText } from "../common/AppText";
import { Badge } from "../common/Badge";
import { useI18n } from "../common/useI18n";
import { describeReading, describeReadingMarks, describeReadingPosition } from "./describeReadings";
import { FlagToggle } from "./FlagToggle";

export interface ReadingHandlers {
  onEdit: (numberedReading: NumberedReading) => void;
  onToggleFlag: (reading: Reading) => void;
}

interface ReadingRowProps extends NumberedReading, ReadingHandlers {
  isOutlier: boolean;
  /** The rows of one session form a card: the first and the last have its rounded corners. */
  isFirst: boolean;
  isLast: boolean;
}

export const ReadingRow = memo(function ReadingRow({
  reading,
  readingNumber,
  isOutlier,
  isFirst,
  isLast,
  onEdit,
  onToggleFlag,
}: ReadingRowProps): ReactElement {
  const i18n = useI18n();
  const marks = describeReadingMarks(reading, isOutlier, i18n);
  return (
    <View
      className={clsx(
        "flex-row items-center overflow-hidden border-x border-b border-border bg-surface pr-1",
        isFirst && "rounded-t-card border-t",
        isLast && "rounded-b-card",
      )}
    >
      <Pressable
        role="button"
        aria-label={describeReading(reading, readingNumber, isOutlier, i18n)}
        accessibilityHint={i18n.t("readings.editHint")}
        className="min-h-14 flex-1 flex-row items-center gap-2 py-1.5 pl-4 active:bg-inset"
        onPress={() => onEdit({ reading, readingNumber })}
      >
        <AppText tone="muted" isTabular className="min-w-7 pr-1">
          {readingNumber}
        </AppText>
        <AppText
          weight="semibold"
          tone={reading.flagged ? "muted" : "text"}
          isTabular
          className={clsx("min-w-[68px] pr-1", reading.flagged && "line-through")}
        >
          {i18n.formatter.formatTimeWithUnit(reading.durationMs / 1000)}
        </AppText>
        <View className="flex-1 gap-0.5">
          <AppText variant="secondary" tone="muted" isTabular>
            {describeReadingPosition(reading, i18n)}
          </AppText>
          {marks.length > 0 && (
            <View className="flex-row flex-wrap gap-1">
              {marks.map((mark) => (
                <Badge key={mark.label} {...mark} className="shrink" />
              ))}
            </View>
          )}
        </View>
      </Pressable>
      <FlagToggle reading={reading} readingNumber={readingNumber} onToggle={onToggleFlag} />
    </View>
  );
});

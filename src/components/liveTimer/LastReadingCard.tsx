import FlagIcon from "lucide-react-native/icons/flag";
import type { ReactElement } from "react";
import { View } from "react-native";

import { getElementIndex } from "../../domain/timing/elementSequence";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";
import { ElementBadge } from "../common/ElementBadge";
import { IconButton } from "../common/IconButton";
import { useI18n } from "../common/useI18n";
import type { TimerSession } from "../timer/useTimerSession";

/** Keeps its height without a reading, so that the first tap does not move the tap area. */
export function LastReadingCard({ timer }: { timer: TimerSession }): ReactElement {
  const { t, formatter } = useI18n();
  const reading = timer.state.readings.at(-1);
  const elementIndex = reading ? getElementIndex(timer.sequence, reading.elementId) : -1;
  const isFlagged = reading?.flagged ?? false;
  return (
    <Card className="min-h-14 flex-row items-center gap-2.5 py-1.5 pl-3.5 pr-1.5">
      {reading && <ElementBadge elementIndex={elementIndex} />}
      <View className="flex-1">
        <AppText variant="caption" tone={isFlagged ? "danger" : "muted"} numberOfLines={1}>
          {t(isFlagged ? "liveTimer.lastReading.abnormal" : "liveTimer.lastReading.title")}
        </AppText>
        <AppText weight="medium" tone={reading ? "text" : "muted"} numberOfLines={1}>
          {timer.sequence.elements[elementIndex]?.name ?? t("liveTimer.lastReading.none")}
        </AppText>
      </View>
      {reading && (
        <>
          <AppText variant="subtitle" weight="bold" tone={isFlagged ? "danger" : "text"} isTabular>
            {formatter.formatTimeWithUnit(reading.durationMs / 1000)}
          </AppText>
          <IconButton
            label={t("liveTimer.lastReading.flag")}
            icon={FlagIcon}
            tone={isFlagged ? "danger" : "muted"}
            isFilled={isFlagged}
            aria-selected={isFlagged}
            onPress={() => timer.dispatch({ type: "toggleReadingFlag", readingId: reading.id })}
          />
        </>
      )}
    </Card>
  );
}

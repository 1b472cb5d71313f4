import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";

import { AppText } from "../../common/AppText";
import { useI18n } from "../../common/useI18n";
import { PeriodicSwitch } from "../../timer/PeriodicSwitch";
import type { TimerSession } from "../../timer/useTimerSession";

/** Replaces the readings list until the first reading, and describes the next step. */
export function MarkingHint({
  timer,
  isCompact,
}: {
  timer: TimerSession;
  isCompact: boolean;
}): ReactElement {
  const { t } = useI18n();
  const step = timer.state.interval.startMs === null ? "firstMark" : "nextMark";

  return (
    <ScrollView contentContainerClassName="grow gap-2" alwaysBounceVertical={false}>
      <PeriodicSwitch timer={timer} isCompact />
      <View className="grow justify-center rounded-card border border-dashed border-border px-3 py-1">
        <AppText variant={isCompact ? "caption" : "secondary"} tone="muted" className="text-center">
          {t(`videoTimer.marking.hints.${timer.cursor ? step : "noElements"}`)}
        </AppText>
      </View>
    </ScrollView>
  );
}

import ChevronRightIcon from "lucide-react-native/icons/chevron-right";
import FlagIcon from "lucide-react-native/icons/flag";
import { memo, type ReactElement } from "react";
import { Pressable, View } from "react-native";

import { hasEditedDuration } from "../../../domain/readings/hasEditedDuration";
import type { Reading } from "../../../domain/study/studySchemas";
import { type ElementSequence, getElementIndex } from "../../../domain/timing/elementSequence";
import { getVideoSpan } from "../../../domain/timing/videoSpan";
import { AppText } from "../../common/AppText";
import { ElementBadge } from "../../common/ElementBadge";
import { Icon } from "../../common/Icon";
import { useI18n } from "../../common/useI18n";
import { getElementName } from "../getElementName";

interface ReadingRowProps {
  reading: Reading;
  sequence: ElementSequence;
  onSelect: (reading: Reading) => void;
}

export const ReadingRow = memo(function ReadingRow({
  reading,
  sequence,
  onSelect,
}: ReadingRowProps): ReactElement {
  const { t, formatter } = useI18n();
  const { startMs, endMs } = getVideoSpan(reading);
  const name = getElementName(sequence, reading.elementId);
  const cycle = t("videoTimer.reading.cycle", { cycle: reading.cycle });
  const span = `${formatter.formatClock(startMs)} – ${formatter.formatClock(endMs)}`;
  const duration = formatter.formatTimeWithUnit(reading.durationMs / 1000);
  const editedNote = hasEditedDuration(reading) && t("videoTimer.reading.edited");
  const flaggedNote = reading.flagged && t("videoTimer.adjusting.abnormal");

  return (
    <Pressable
      role="button"
      aria-label={[name, cycle, span, duration, editedNote, flaggedNote].filter(Boolean).join(", ")}
      accessibilityHint={t("videoTimer.reading.adjustHint")}
      className="min-h-[52px] flex-row items-center gap-2.5 py-1 pl-3 pr-2 active:bg-inset"
      onPress={() => onSelect(reading)}
    >
      <ElementBadge elementIndex={getElementIndex(sequence, reading.elementId)} />
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          <AppText weight="medium" numberOfLines={1} className="flex-1">
            {name}
          </AppText>
          {reading.flagged && <Icon icon={FlagIcon} size={14} tone="danger" isFilled />}
          <AppText weight="semibold" tone={reading.flagged ? "danger" : "text"} isTabular>
            {duration}
          </AppText>
        </View>
        <AppText variant="caption" tone="muted" isTabular numberOfLines={1}>
          {[cycle, span, editedNote].filter(Boolean).join(" · ")}
        </AppText>
      </View>
      <Icon icon={ChevronRightIcon} size={18} tone="muted" />
    </Pressable>
  );
});

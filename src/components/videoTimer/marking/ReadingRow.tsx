import { clsx } from "clsx";
import ChevronRightIcon from "lucide-react-native/icons/chevron-right";
import FlagIcon from "lucide-react-native/icons/flag";
import { memo, type ReactElement } from "react";
import { Pressable, View } from "react-native";

import { hasEditedDuration } from "../../../domain/readings/hasEditedDuration";
import type { Reading } from "../../../domain/study/studySchemas";
import {
  type ElementSequence,
  getElementIndex,
  getElementName,
} from "../../../domain/timing/elementSequence";
import { getVideoSpan } from "../../../domain/timing/videoSpan";
import { AppText } from "../../common/AppText";
import { ElementBadge } from "../../common/ElementBadge";
import { Icon } from "../../common/Icon";
import { useI18n } from "../../common/useI18n";

const TEXT_HEIGHT = 36;
const VERTICAL_PADDING = 17;
/** Larger text would not fit in a list that is one row high. */
const MAX_FONT_SCALE = 1.3;

export function getReadingRowHeight(fontScale: number): number {
  return (
    Math.ceil(TEXT_HEIGHT * Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE)) + VERTICAL_PADDING
  );
}

interface ReadingRowProps {
  reading: Reading;
  sequence: ElementSequence;
  height: number;
  isAtPlayhead: boolean;
  onSelect: (reading: Reading) => void;
}

export const ReadingRow = memo(function ReadingRow({
  reading,
  sequence,
  height,
  isAtPlayhead,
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
      aria-selected={isAtPlayhead}
      className={clsx(
        "flex-row items-center gap-2.5 border-b border-border pl-3 pr-2 active:bg-border",
        isAtPlayhead && "bg-inset",
      )}
      style={{ height }}
      onPress={() => onSelect(reading)}
    >
      <ElementBadge elementIndex={getElementIndex(sequence, reading.elementId)} />
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          <AppText
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            weight="medium"
            numberOfLines={1}
            className="flex-1"
          >
            {name}
          </AppText>
          {reading.flagged && <Icon icon={FlagIcon} size={14} tone="danger" isFilled />}
          <AppText
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            weight="semibold"
            tone={reading.flagged ? "danger" : "text"}
            isTabular
          >
            {duration}
          </AppText>
        </View>
        <AppText
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          variant="caption"
          tone="muted"
          isTabular
          numberOfLines={1}
        >
          {[cycle, span, editedNote].filter(Boolean).join(" · ")}
        </AppText>
      </View>
      <Icon icon={ChevronRightIcon} size={18} tone="muted" />
    </Pressable>
  );
});

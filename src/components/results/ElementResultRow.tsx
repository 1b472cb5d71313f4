import { clsx } from "clsx";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import type { ElementResult } from "../../domain/standardTime/resultTypes";
import type { I18n } from "../../i18n/createI18n";
import { describeElementMarks } from "../../i18n/describeResults";
import { AppText } from "../common/AppText";
import { Badge } from "../common/Badge";
import { Divider } from "../common/Divider";
import { ElementBadge } from "../common/ElementBadge";
import { useI18n } from "../common/useI18n";
import { CARD_ROW_CLASSES } from "./cardRowClasses";
import type { ElementRow } from "./resultRows";
import { ValueCells } from "./TableCells";
import { TABLE_COLUMNS } from "./tableColumns";

/** Returns "1.82 s/pair", or null when that would repeat the standard time. */
function describeTimePerUnit(
  { element, secondsPerUnit }: ElementResult,
  unit: string,
  { formatter }: I18n,
): string | null {
  if (secondsPerUnit === null || element.frequencyN === (element.occurrenceCount ?? 1)) return null;
  return `${formatter.formatTimeWithUnit(secondsPerUnit)}/${formatter.formatUnit(unit, 1)}`;
}

/** Returns each cell as screen readers announce it. An untimed element's time cells are omitted. */
function describeCells(elementResult: ElementResult, { t, formatter }: I18n): string[] {
  const isTimed = elementResult.validReadingCount > 0;
  const columns = TABLE_COLUMNS.filter(({ isTime }) => isTimed || !isTime);
  return columns.map(({ spokenLabelKey, formatValue, isTime }) => {
    const description = `${t(spokenLabelKey)} ${formatValue(elementResult, formatter)}`;
    return isTime ? `${description} ${formatter.timeDisplay}` : description;
  });
}

interface ElementResultRowProps {
  row: ElementRow;
  unit: string;
  columnWidths: number[] | null;
  onPress: (elementId: string) => void;
}

export function ElementResultRow({
  row: { elementResult, elementIndex },
  unit,
  columnWidths,
  onPress,
}: ElementResultRowProps): ReactElement {
  const i18n = useI18n();
  const { id, name, excluded } = elementResult.element;
  const marks = describeElementMarks(elementResult, i18n);
  const timePerUnit = describeTimePerUnit(elementResult, unit, i18n);
  const spokenParts = [
    name,
    ...marks.map(({ label }) => label),
    ...describeCells(elementResult, i18n),
    timePerUnit,
  ];

  return (
    <Pressable
      role="button"
      aria-label={spokenParts.filter(Boolean).join(", ")}
      accessibilityHint={i18n.t("results.hints.element")}
      onPress={() => onPress(id)}
      className={clsx(CARD_ROW_CLASSES.middle, "active:bg-inset")}
    >
      <Divider />
      <View className="gap-1.5 px-3 py-2.5">
        <View className="flex-row items-start gap-2">
          <ElementBadge elementIndex={elementIndex} />
          <View className="min-h-6 flex-1 flex-row flex-wrap content-center items-center gap-x-2 gap-y-1">
            <AppText weight="medium" tone={excluded ? "muted" : "text"} className="max-w-full">
              {name}
            </AppText>
            {marks.map(({ label, tone }) => (
              <Badge key={label} label={label} tone={tone} />
            ))}
            {timePerUnit && (
              <AppText variant="caption" tone="muted" isTabular className="ml-auto max-w-full">
                {timePerUnit}
              </AppText>
            )}
          </View>
        </View>
        <ValueCells elementResult={elementResult} columnWidths={columnWidths} />
      </View>
    </Pressable>
  );
}

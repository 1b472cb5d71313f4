import { clsx } from "clsx";
import type { ReactElement } from "react";
import { View, type ViewStyle } from "react-native";

import type { ElementResult } from "../../domain/standardTime/resultTypes";
import { AppText } from "../common/AppText";
import { useI18n } from "../common/useI18n";
import { TABLE_COLUMNS } from "./tableColumns";

/** The first column keeps its width, and the others share the spare width equally. */
function getCellStyle(columnWidths: number[], columnIndex: number): ViewStyle {
  return {
    flexBasis: columnWidths[columnIndex],
    flexGrow: columnIndex === 0 ? 0 : 1,
    alignItems: columnIndex === 0 ? "flex-start" : "flex-end",
  };
}

/** Hidden from screen readers, because each element's row speaks its own labels. */
export function ColumnLabels({ columnWidths }: { columnWidths: number[] }): ReactElement {
  const { t } = useI18n();
  return (
    <View aria-hidden className="flex-row bg-inset px-3 py-1.5">
      {TABLE_COLUMNS.map(({ labelKey }, columnIndex) => (
        <View key={labelKey} style={getCellStyle(columnWidths, columnIndex)}>
          <AppText variant="caption" tone="muted">
            {t(labelKey)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

interface ValueCellsProps {
  elementResult: ElementResult;
  /** Null lays the cells out as a wrapping grid, each under its own label. */
  columnWidths: number[] | null;
}

export function ValueCells({ elementResult, columnWidths }: ValueCellsProps): ReactElement {
  const { t, formatter } = useI18n();
  return (
    <View className={clsx("flex-row", !columnWidths && "flex-wrap gap-y-1.5")}>
      {TABLE_COLUMNS.map(({ labelKey, formatValue, isEmphasized }, columnIndex) => (
        <View
          key={labelKey}
          style={
            columnWidths
              ? getCellStyle(columnWidths, columnIndex)
              : { minWidth: "25%", paddingRight: 6 }
          }
        >
          {!columnWidths && (
            <AppText variant="caption" tone="muted">
              {t(labelKey)}
            </AppText>
          )}
          <AppText
            variant="secondary"
            isTabular
            tone={isEmphasized && !elementResult.element.excluded ? "text" : "muted"}
            weight={isEmphasized ? "semibold" : "regular"}
          >
            {formatValue(elementResult, formatter)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "../common/AppText";
import { Badge } from "../common/Badge";
import { useI18n } from "../common/useI18n";
import { CARD_ROW_CLASSES } from "./cardRowClasses";
import type { OperationRow } from "./resultRows";
import { ColumnLabels } from "./TableCells";

interface OperationHeaderProps {
  row: OperationRow;
  columnWidths: number[] | null;
}

export function OperationHeader({
  row: { operationResult, isBottleneck },
  columnWidths,
}: OperationHeaderProps): ReactElement {
  const { t, formatter } = useI18n();
  const hasElements = operationResult.elementResults.length > 0;
  return (
    <View className={CARD_ROW_CLASSES.first}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1.5 p-3">
        <View className="max-w-full">
          <AppText role="heading" variant="heading">
            {operationResult.operation.name}
          </AppText>
          {hasElements && (
            <AppText variant="caption" tone="muted">
              {t(`results.timesIn.${formatter.timeDisplay}`)}
            </AppText>
          )}
        </View>
        <View className="max-w-full flex-row flex-wrap gap-1.5">
          {isBottleneck && <Badge tone="danger" label={t("results.bottleneck")} />}
          {operationResult.isIncomplete && <Badge tone="warning" label={t("common.incomplete")} />}
        </View>
      </View>
      {hasElements && columnWidths && <ColumnLabels columnWidths={columnWidths} />}
    </View>
  );
}

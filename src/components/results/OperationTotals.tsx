import { clsx } from "clsx";
import TriangleAlertIcon from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { View } from "react-native";

import type { OperationResult } from "../../domain/standardTime/resultTypes";
import { describeCycleSize, describeIncompleteOperation } from "../../i18n/describeResults";
import { AppText } from "../common/AppText";
import { Banner } from "../common/Banner";
import { Figure } from "../common/Figure";
import { useI18n } from "../common/useI18n";
import { CARD_ROW_CLASSES } from "./cardRowClasses";

interface OperationTotalsProps {
  operationResult: OperationResult;
  unit: string;
  onOpenOperation: (operationId: string) => void;
}

export function OperationTotals({
  operationResult,
  unit,
  onOpenOperation,
}: OperationTotalsProps): ReactElement {
  const i18n = useI18n();
  const { t, formatter } = i18n;
  const { operation, minutesPerUnit, secondsPerCycle, outputPerHour } = operationResult;
  const cycleSize = describeCycleSize(operationResult, unit, i18n);
  const incompleteMessage = describeIncompleteOperation(operationResult, i18n);
  return (
    <View className={clsx(CARD_ROW_CLASSES.last, "gap-2.5 p-3")}>
      <View className="flex-row flex-wrap gap-x-3 gap-y-2">
        <Figure
          label={t("results.perUnit", { unit: formatter.formatUnit(unit, 1) })}
          value={formatter.formatMinutesPerUnit(minutesPerUnit)}
          caption="min"
        />
        <Figure
          label={t("results.perCycle")}
          value={formatter.formatTime(secondsPerCycle)}
          caption={formatter.timeDisplay}
        />
        <Figure
          label={t("results.output")}
          value={formatter.formatOutputPerHour(outputPerHour)}
          caption={formatter.formatOutputLabel(unit)}
        />
      </View>
      {cycleSize && (
        <AppText variant="caption" tone="muted">
          {cycleSize}
        </AppText>
      )}
      {incompleteMessage && (
        <Banner
          icon={TriangleAlertIcon}
          message={incompleteMessage}
          action={{
            label: t("results.actions.openOperation"),
            onPress: () => onOpenOperation(operation.id),
          }}
        />
      )}
    </View>
  );
}

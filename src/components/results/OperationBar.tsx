import { clsx } from "clsx";
import TriangleAlertIcon from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { AppText } from "../common/AppText";
import { Icon } from "../common/Icon";
import { useI18n } from "../common/useI18n";
import { CARD_ROW_CLASSES } from "./cardRowClasses";
import type { OperationRow } from "./resultRows";

interface OperationBarProps {
  row: OperationRow;
  bottleneckMinutes: number | null;
  unit: string;
  onPress: (operationId: string) => void;
}

export function OperationBar({
  row: { operationResult, isBottleneck },
  bottleneckMinutes,
  unit,
  onPress,
}: OperationBarProps): ReactElement {
  const { t, formatter } = useI18n();
  const { operation, minutesPerUnit, outputPerHour, isIncomplete } = operationResult;
  const isTimed = minutesPerUnit !== null && bottleneckMinutes !== null;
  const minutes = formatter.formatMinutesPerUnit(minutesPerUnit);
  const output = formatter.formatOutputPerHour(outputPerHour);
  const spokenParts = [
    operation.name,
    isBottleneck && t("results.bottleneck"),
    isIncomplete && t("common.incomplete"),
    isTimed && `${minutes} ${formatter.formatMinutesPerUnitLabel(unit)}`,
    isTimed && `${output} ${formatter.formatOutputLabel(unit)}`,
  ];

  return (
    <Pressable
      role="button"
      aria-label={spokenParts.filter(Boolean).join(", ")}
      accessibilityHint={t("results.hints.bar")}
      onPress={() => onPress(operation.id)}
      className={clsx(
        CARD_ROW_CLASSES.middle,
        "min-h-11 justify-center gap-1 px-3 py-1.5 active:bg-inset",
      )}
    >
      <View className="flex-row flex-wrap items-center gap-x-2">
        <AppText
          variant="secondary"
          weight={isBottleneck ? "semibold" : "regular"}
          className="max-w-full"
        >
          {operation.name}
        </AppText>
        {isIncomplete && <Icon icon={TriangleAlertIcon} size={14} tone="warning" />}
        <View className="ml-auto max-w-full flex-row flex-wrap justify-end gap-x-2.5">
          {isTimed && <AppText variant="secondary" tone="muted" isTabular>{`${output}/h`}</AppText>}
          <AppText variant="secondary" weight="semibold" isTabular>
            {isTimed ? `${minutes} min` : minutes}
          </AppText>
        </View>
      </View>
      <View className="h-2 rounded-full bg-inset">
        {isTimed && (
          <View
            className={clsx("h-2 min-w-2 rounded-full", isBottleneck ? "bg-danger" : "bg-outline")}
            style={{ width: `${Math.round((1000 * minutesPerUnit) / bottleneckMinutes) / 10}%` }}
          />
        )}
      </View>
    </Pressable>
  );
}

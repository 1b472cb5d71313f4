import { clsx } from "clsx";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "../common/AppText";
import { useI18n } from "../common/useI18n";
import { EXPORT_STEPS, type ExportStep } from "./useReportExport";

export function ExportProgress({ step }: { step: ExportStep }): ReactElement {
  const { t } = useI18n();
  const stepIndex = EXPORT_STEPS.indexOf(step);
  const label = t(`export.steps.${step}`);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-live="polite"
      aria-valuemin={0}
      aria-valuemax={EXPORT_STEPS.length}
      aria-valuenow={stepIndex + 1}
      className="gap-2"
    >
      <AppText variant="secondary" weight="medium">
        {label}
      </AppText>
      <View className="flex-row gap-1">
        {EXPORT_STEPS.map((segment, index) => (
          <View
            key={segment}
            className={clsx(
              "h-1.5 flex-1 rounded-full",
              index <= stepIndex ? "bg-text" : "bg-border",
            )}
          />
        ))}
      </View>
    </View>
  );
}

import { Fragment, type ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "../common/AppText";
import { Card } from "../common/Card";
import { Divider } from "../common/Divider";
import { useI18n } from "../common/useI18n";
import type { CalculationStep } from "./describeCalculationSteps";

export function CalculationSteps({ steps }: { steps: CalculationStep[] }): ReactElement {
  const { formatter } = useI18n();
  return (
    <Card>
      {steps.map(({ label, formula, seconds }, index) => {
        const value = formatter.formatTimeWithUnit(seconds);
        return (
          <Fragment key={label}>
            {index > 0 && <Divider />}
            <View
              accessible
              aria-label={`${label}, ${formula}: ${value}`}
              className="min-h-12 flex-row items-center gap-3 px-4 py-2"
            >
              <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
                <AppText weight="medium" className="min-w-[78px]">
                  {label}
                </AppText>
                <AppText variant="secondary" tone="muted">
                  {formula}
                </AppText>
              </View>
              <AppText weight="semibold" isTabular>
                {value}
              </AppText>
            </View>
          </Fragment>
        );
      })}
    </Card>
  );
}

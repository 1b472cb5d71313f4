import type { ReactElement } from "react";
import { useController } from "react-hook-form";

import type { StudyDefaults } from "../../domain/standardTime/resultTypes";
import {
  ALLOWANCE_PERCENT_RANGE,
  FREQUENCY_UNIT_COUNT_RANGE,
  OCCURRENCE_COUNT_RANGE,
  RATING_PERCENT_RANGE,
} from "../../domain/study/studyLimits";
import { Card } from "../common/Card";
import { Divider } from "../common/Divider";
import { FormStepper } from "../common/FormStepper";
import { SwitchRow } from "../common/SwitchRow";
import { useI18n } from "../common/useI18n";
import type { ElementFormControl } from "./elementForm";
import { InheritedPercentStepper } from "./InheritedPercentStepper";

interface ElementFactorFieldsProps {
  control: ElementFormControl;
  defaults: StudyDefaults;
  frequencyDescription: string | undefined;
}

export function ElementFactorFields({
  control,
  defaults,
  frequencyDescription,
}: ElementFactorFieldsProps): ReactElement {
  const { t } = useI18n();
  const { field: excludedField } = useController({ control, name: "excluded" });
  return (
    <Card>
      <FormStepper
        control={control}
        name="frequencyN"
        kind="count"
        range={FREQUENCY_UNIT_COUNT_RANGE}
        label={t("elementEditor.frequency")}
        hint={frequencyDescription}
      />
      <Divider />
      <FormStepper
        control={control}
        name="occurrenceCount"
        kind="count"
        range={OCCURRENCE_COUNT_RANGE}
        label={t("elementEditor.occurrences")}
        hint={t("elementEditor.occurrencesHint")}
      />
      <Divider />
      <InheritedPercentStepper
        control={control}
        name="rating"
        range={RATING_PERCENT_RANGE}
        step={5}
        defaultPercent={defaults.defaultRating}
      />
      <Divider />
      <InheritedPercentStepper
        control={control}
        name="allowance"
        range={ALLOWANCE_PERCENT_RANGE}
        step={1}
        defaultPercent={defaults.defaultAllowance}
      />
      <Divider />
      <SwitchRow
        label={t("elementEditor.exclude")}
        hint={t("elementEditor.excludeHint")}
        isOn={excludedField.value}
        onToggle={excludedField.onChange}
      />
    </Card>
  );
}

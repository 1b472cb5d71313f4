import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { Pressable } from "react-native";

import type { NumberRange } from "../../domain/study/studyLimits";
import { AppText } from "../common/AppText";
import { FormStepper } from "../common/FormStepper";
import { useI18n } from "../common/useI18n";
import type { ElementFormControl } from "./elementForm";

interface InheritedPercentStepperProps {
  control: ElementFormControl;
  name: "rating" | "allowance";
  range: NumberRange;
  step: number;
  defaultPercent: number;
}

/** A percentage that follows the study's default until it is changed, with a way back. */
export function InheritedPercentStepper({
  defaultPercent,
  ...stepperProps
}: InheritedPercentStepperProps): ReactElement {
  const { t, formatter } = useI18n();
  const { control, name } = stepperProps;
  const { field } = useController({ control, name });
  const label = t(`elementEditor.${name}`);
  const resetLabel = t("elementEditor.useDefault", {
    percent: formatter.formatPercent(defaultPercent),
  });

  // The padding extends the target to 44 pt over the label, without changing the row's height.
  const resetButton = (
    <Pressable
      role="button"
      aria-label={`${label}: ${resetLabel}`}
      onPress={() => field.onChange("")}
      className="-mb-2 -mt-5 pb-2 pt-5 active:opacity-50"
    >
      <AppText variant="caption" weight="medium" className="underline">
        {resetLabel}
      </AppText>
    </Pressable>
  );

  return (
    <FormStepper
      {...stepperProps}
      kind="percent"
      label={label}
      hint={field.value.trim() === "" ? t("elementEditor.inherited") : resetButton}
      inheritedValue={defaultPercent}
    />
  );
}

import type { ReactElement } from "react";
import { type Control, useController } from "react-hook-form";
import { View } from "react-native";

import type { StudyFields } from "../../store/appStoreTypes";
import { AppText } from "../common/AppText";
import { Chip } from "../common/Chip";
import { FormTextField } from "../common/FormTextField";
import { useI18n } from "../common/useI18n";
import { type StudyFormValues, UNIT_CHOICES } from "./studyForm";

interface UnitFieldProps {
  control: Control<StudyFormValues, unknown, StudyFields>;
}

export function UnitField({ control }: UnitFieldProps): ReactElement {
  const { t, formatter } = useI18n();
  const { field, fieldState } = useController({ control, name: "unitChoice" });

  return (
    <View className="gap-1.5">
      <AppText aria-hidden variant="secondary" weight="medium">
        {t("studyEditor.unit.label")}
      </AppText>
      <View
        role="radiogroup"
        aria-label={t("studyEditor.unit.label")}
        className="flex-row flex-wrap gap-2"
      >
        {UNIT_CHOICES.map((choice) => (
          <Chip
            key={choice}
            role="radio"
            aria-checked={choice === field.value}
            label={
              choice === "custom" ? t("studyEditor.unit.other") : formatter.formatUnit(choice, 2)
            }
            isSelected={choice === field.value}
            onPress={() => field.onChange(choice)}
          />
        ))}
      </View>
      {field.value === "custom" && (
        <FormTextField
          control={control}
          name="customUnit"
          label={t("studyEditor.unit.custom")}
          placeholder={t("studyEditor.unit.customPlaceholder")}
          autoFocus={fieldState.isDirty}
          autoCapitalize="none"
          className="mt-1.5"
        />
      )}
    </View>
  );
}

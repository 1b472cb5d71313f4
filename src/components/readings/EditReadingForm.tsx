import { zodResolver } from "@hookform/resolvers/zod";
import TrashIcon from "lucide-react-native/icons/trash-2";
import type { ReactElement } from "react";
import { useController, useForm } from "react-hook-form";
import { View } from "react-native";
import { z } from "zod";

import { formatEditableDuration } from "../../domain/numbers/formatEditableDuration";
import type { Reading, WorkElement } from "../../domain/study/studySchemas";
import { AppText } from "../common/AppText";
import { Button } from "../common/Button";
import { ElementChips } from "../common/ElementChips";
import { FormTextField } from "../common/FormTextField";
import { useModals } from "../common/modal/useModals";
import { SwitchRow } from "../common/SwitchRow";
import { useI18n } from "../common/useI18n";
import { describeReadingPosition } from "./describeReadings";
import { createDurationSchema, getDurationFieldProps } from "./durationField";
import type { ReadingFields } from "./useReadingActions";

interface EditReadingFormProps {
  reading: Reading;
  /** The elements of the reading's operation, to which it can move. */
  elements: WorkElement[];
  onSave: (fields: ReadingFields) => void;
  onDelete: () => void;
}

export function EditReadingForm({
  reading,
  elements,
  onSave,
  onDelete,
}: EditReadingFormProps): ReactElement {
  const i18n = useI18n();
  const { t, formatter } = i18n;
  const { closeModal } = useModals();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(
      z.object({
        durationMs: createDurationSchema(i18n),
        elementId: z.string(),
        flagged: z.boolean(),
      }),
    ),
    defaultValues: {
      durationMs: formatEditableDuration(
        reading.durationMs,
        formatter.timeDisplay,
        formatter.decimalSeparator,
      ),
      elementId: reading.elementId,
      flagged: reading.flagged,
    },
  });
  const elementField = useController({ control, name: "elementId" }).field;
  const flagField = useController({ control, name: "flagged" }).field;

  const saveAndClose = handleSubmit((fields) => {
    closeModal();
    onSave(fields);
  });

  function deleteAndClose(): void {
    closeModal();
    onDelete();
  }

  return (
    <>
      <View className="gap-1.5">
        <FormTextField
          control={control}
          name="durationMs"
          {...getDurationFieldProps(i18n)}
          returnKeyType="done"
          onSubmitEditing={saveAndClose}
        />
        {reading.videoStartMs !== undefined && (
          <AppText variant="caption" tone="muted">
            {t("readings.form.videoNote", { positions: describeReadingPosition(reading, i18n) })}
          </AppText>
        )}
      </View>
      <View className="-mx-4 gap-1.5">
        {elements.length > 1 && (
          <>
            <AppText variant="secondary" weight="medium" className="px-4">
              {t("readings.form.element")}
            </AppText>
            <ElementChips
              elements={elements}
              selectedElementId={elementField.value}
              onSelect={elementField.onChange}
            />
          </>
        )}
        <SwitchRow
          label={t("readings.marks.abnormal")}
          hint={t("readings.form.abnormalHint")}
          isOn={flagField.value}
          onToggle={flagField.onChange}
        />
      </View>
      <View className="flex-row gap-2">
        <Button
          label={t("common.delete")}
          icon={TrashIcon}
          variant="danger"
          className="flex-1"
          onPress={deleteAndClose}
        />
        <Button label={t("common.save")} className="flex-1" onPress={saveAndClose} />
      </View>
    </>
  );
}

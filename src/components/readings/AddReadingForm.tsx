import { zodResolver } from "@hookform/resolvers/zod";
import CircleCheckIcon from "lucide-react-native/icons/circle-check";
import { type ReactElement, useState } from "react";
import { useForm } from "react-hook-form";
import { AccessibilityInfo } from "react-native";
import { z } from "zod";

import { Banner } from "../common/Banner";
import { Button } from "../common/Button";
import { FormTextField } from "../common/FormTextField";
import { useModals } from "../common/modal/useModals";
import { useToast } from "../common/toast/useToast";
import { useDelayedFocus } from "../common/useDelayedFocus";
import { useI18n } from "../common/useI18n";
import { createDurationSchema, getDurationFieldProps } from "./durationField";

interface AddReadingFormProps {
  /** Returns null when the reading was stored, or the message that explains why it was not. */
  onAdd: (durationMs: number) => string | null;
}

export function AddReadingForm({ onAdd }: AddReadingFormProps): ReactElement {
  const i18n = useI18n();
  const { t, formatter } = i18n;
  const { closeModal } = useModals();
  const { showToast } = useToast();
  const [confirmationMessage, setConfirmationMessage] = useState<string | null>(null);
  const { control, getValues, handleSubmit, reset, setError, setFocus } = useForm({
    resolver: zodResolver(z.object({ durationMs: createDurationSchema(i18n) })),
    defaultValues: { durationMs: "" },
  });
  useDelayedFocus(() => setFocus("durationMs"));

  function createSubmitHandler(onAdded: (message: string) => void): () => void {
    return handleSubmit(({ durationMs }) => {
      // Both taps of a double tap pass validation, but the first has emptied the field by now.
      if (getValues("durationMs") === "") return;
      const errorMessage = onAdd(durationMs);
      if (errorMessage) return setError("durationMs", { message: errorMessage });
      reset();
      onAdded(t("readings.added", { time: formatter.formatTimeWithUnit(durationMs / 1000) }));
    });
  }

  const addAndClose = createSubmitHandler((message) => {
    closeModal();
    showToast({ message });
  });
  const addAndContinue = createSubmitHandler((message) => {
    setConfirmationMessage(message);
    AccessibilityInfo.announceForAccessibility(message);
  });

  return (
    <>
      {confirmationMessage && (
        <Banner message={confirmationMessage} tone="success" icon={CircleCheckIcon} />
      )}
      <FormTextField
        control={control}
        name="durationMs"
        {...getDurationFieldProps(i18n)}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={addAndContinue}
      />
      <Button label={t("readings.form.add")} onPress={addAndClose} />
      <Button label={t("readings.form.addAnother")} variant="secondary" onPress={addAndContinue} />
    </>
  );
}

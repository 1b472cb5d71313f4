import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactElement, useRef } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";

import { MAX_NAME_LENGTH } from "../../domain/study/studyLimits";
import { Button } from "../common/Button";
import { FormTextField } from "../common/FormTextField";
import { createRequiredTextSchema } from "../common/fieldSchemas";
import { useModals } from "../common/modal/useModals";
import { useDelayedFocus } from "../common/useDelayedFocus";
import { useI18n } from "../common/useI18n";

interface OperationNameFormProps {
  initialName?: string;
  submitLabel: string;
  onSubmit: (name: string) => void;
}

/** The content of the sheets that add and rename an operation. */
export function OperationNameForm({
  initialName = "",
  submitLabel,
  onSubmit,
}: OperationNameFormProps): ReactElement {
  const { t } = useI18n();
  const { closeModal } = useModals();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(z.object({ name: createRequiredTextSchema(MAX_NAME_LENGTH, t) })),
    mode: "onChange",
    defaultValues: { name: initialName },
  });
  useDelayedFocus(() => setFocus("name"));
  // Validation is asynchronous, so a second press can arrive before the sheet closes.
  const hasSubmittedRef = useRef(false);
  const submitForm = handleSubmit(({ name }) => {
    if (hasSubmittedRef.current) return;
    hasSubmittedRef.current = true;
    closeModal();
    if (name !== initialName) onSubmit(name);
  });

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t("operations.name")}
        placeholder={t("operations.namePlaceholder")}
        enterKeyHint="done"
        submitBehavior="submit"
        onSubmitEditing={() => submitForm()}
      />
      <Button label={submitLabel} onPress={() => submitForm()} />
    </>
  );
}

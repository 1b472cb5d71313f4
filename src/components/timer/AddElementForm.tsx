import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactElement, useRef, useState } from "react";
import { useForm } from "react-hook-form";
import { View } from "react-native";
import { z } from "zod";

import {
  FREQUENCY_UNIT_COUNT_RANGE,
  MAX_ELEMENTS_PER_OPERATION,
  MAX_NAME_LENGTH,
} from "../../domain/study/studyLimits";
import type { WorkElement } from "../../domain/study/studySchemas";
import type { TimerParams } from "../../navigation/routeParams";
import { useAppActions, useAppState } from "../../store/appStoreContext";
import { AppText } from "../common/AppText";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { FormStepper } from "../common/FormStepper";
import { FormTextField } from "../common/FormTextField";
import { createCountSchema, createRequiredTextSchema } from "../common/fieldSchemas";
import { useModals } from "../common/modal/useModals";
import { useAnnouncement } from "../common/useAnnouncement";
import { useDelayedFocus } from "../common/useDelayedFocus";
import { useI18n } from "../common/useI18n";
import { selectOperationTree } from "./selectOperationTree";

interface AddElementFormProps extends TimerParams {
  /** Makes the new element the running one. Absent before timing starts. */
  onSelect?: (elementId: string) => void;
}

export function AddElementForm({
  studyId,
  operationId,
  onSelect,
}: AddElementFormProps): ReactElement {
  const { t, formatter } = useI18n();
  const { addElement } = useAppActions();
  const { closeModal } = useModals();
  const unit = useAppState((state) => state.studyTreesById.get(studyId)?.study.unit ?? "");
  const elementCount = useAppState(
    (state) => selectOperationTree(state, { studyId, operationId })?.elementTrees.length ?? 0,
  );
  const [addedName, setAddedName] = useState<string | null>(null);
  const submittedElementCountRef = useRef<number | null>(null);
  const { control, handleSubmit, reset, setFocus } = useForm({
    defaultValues: { name: "", frequencyN: "1" },
    resolver: zodResolver(
      z.object({
        name: createRequiredTextSchema(MAX_NAME_LENGTH, t),
        frequencyN: createCountSchema(FREQUENCY_UNIT_COUNT_RANGE, t),
      }),
    ),
  });
  const addedMessage = addedName
    ? t("timer.addElement.added", { name: addedName, number: elementCount })
    : undefined;
  useDelayedFocus(() => setFocus("name"));
  useAnnouncement(addedMessage);

  function createSubmitHandler(onAdded: (element: WorkElement) => void): () => void {
    return handleSubmit((fields) => {
      // A double press submits twice before the next render.
      if (submittedElementCountRef.current === elementCount) return;
      submittedElementCountRef.current = elementCount;
      onAdded(addElement(studyId, operationId, { ...fields, excluded: false }));
    });
  }

  const addElementAndClose = createSubmitHandler(closeModal);
  const addElementAndSelect = createSubmitHandler(({ id }) => {
    closeModal();
    onSelect?.(id);
  });
  const addElementAndContinue = createSubmitHandler(({ name }) => {
    setAddedName(name);
    setFocus("name");
    reset();
  });

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t("timer.addElement.name")}
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={addElementAndClose}
      />
      <Card>
        <FormStepper
          control={control}
          name="frequencyN"
          kind="count"
          range={FREQUENCY_UNIT_COUNT_RANGE}
          label={t("timer.addElement.frequency")}
          hint={t("timer.addElement.frequencyHint", { units: formatter.formatUnit(unit, 2) })}
        />
      </Card>
      <View className="flex-row gap-2">
        {onSelect ? (
          <Button
            label={t("timer.addElement.addAndSelect")}
            variant="secondary"
            className="flex-auto"
            onPress={addElementAndSelect}
          />
        ) : (
          <Button
            label={t("timer.addElement.addAndContinue")}
            variant="secondary"
            className="flex-auto"
            disabled={elementCount + 1 >= MAX_ELEMENTS_PER_OPERATION}
            onPress={addElementAndContinue}
          />
        )}
        <Button label={t("timer.addElement.add")} className="grow" onPress={addElementAndClose} />
      </View>
      {addedMessage && (
        <AppText role="status" variant="secondary" tone="success">
          {addedMessage}
        </AppText>
      )}
    </>
  );
}

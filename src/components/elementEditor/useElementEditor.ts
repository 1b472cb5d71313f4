import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { useForm } from "react-hook-form";
import { Keyboard } from "react-native";

import { calculateElementResult } from "../../domain/standardTime/calculateElementResult";
import type { Study } from "../../domain/study/studySchemas";
import type { ElementTree } from "../../domain/study/studyTree";
import { describeFrequency } from "../../i18n/describeFrequency";
import { useAppActions } from "../../store/appStoreContext";
import { useI18n } from "../common/useI18n";
import { useUnsavedChangesPrompt } from "../common/useUnsavedChangesPrompt";
import { type CalculationStep, describeCalculationSteps } from "./describeCalculationSteps";
import {
  buildElementFormValues,
  createElementSchemas,
  type ElementFormControl,
} from "./elementForm";
import { useDeleteElement } from "./useDeleteElement";

interface ElementEditor {
  control: ElementFormControl;
  /** Undefined while the frequency fields are invalid. */
  frequencyDescription: string | undefined;
  /** The calculation for the values in the form, saved or not. */
  steps: CalculationStep[];
  saveElement(): void;
  confirmDeletion(): void;
  openReadings(): void;
  openHelp(): void;
}

export function useElementEditor(study: Study, elementTree: ElementTree): ElementEditor {
  const i18n = useI18n();
  const navigation = useNavigation();
  const { updateElement } = useAppActions();
  const deleteElement = useDeleteElement(study.id);
  const { element, readings } = elementTree;

  const schemas = useMemo(() => createElementSchemas(i18n.t), [i18n]);
  const { control, formState, handleSubmit, watch } = useForm({
    resolver: zodResolver(schemas.form),
    defaultValues: buildElementFormValues(element, i18n.formatter),
    mode: "onChange",
  });
  const { isDirty } = formState;
  const { disablePrompt } = useUnsavedChangesPrompt(isDirty);

  const values = watch();
  const frequency = schemas.frequency.safeParse(values).data;
  const rating = schemas.rating.safeParse(values).data;
  const allowance = schemas.allowance.safeParse(values).data;
  const draftElement = {
    ...element,
    ...frequency,
    ...rating,
    ...allowance,
    excluded: values.excluded,
  };

  function closeEditor(): void {
    // A repeated press would also close the screen below.
    if (!navigation.isFocused()) return;
    disablePrompt();
    Keyboard.dismiss();
    navigation.goBack();
  }

  return {
    control,
    frequencyDescription: frequency && describeFrequency(frequency, study.unit, i18n),
    steps: describeCalculationSteps(
      calculateElementResult({ element: draftElement, readings }, study),
      study.unit,
      {
        hasValidFrequency: frequency !== undefined,
        hasValidRating: rating !== undefined,
        hasValidAllowance: allowance !== undefined,
      },
      i18n,
    ),
    saveElement: handleSubmit((fields) => {
      if (isDirty) updateElement(study.id, element.id, fields);
      closeEditor();
    }),
    confirmDeletion: () => deleteElement(elementTree, closeEditor),
    openReadings: () =>
      navigation.navigate("Readings", { studyId: study.id, elementId: element.id }),
    openHelp: () => navigation.navigate("CalculationHelp"),
  };
}

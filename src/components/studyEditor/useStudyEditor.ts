import { zodResolver } from "@hookform/resolvers/zod";
import { useMemo, useRef, useState } from "react";
import { type UseFormReturn, useForm } from "react-hook-form";
import { Keyboard } from "react-native";

import type { ScreenProps } from "../../navigation/routeParams";
import { useAppStore } from "../../store/appStoreContext";
import type { StudyFields } from "../../store/appStoreTypes";
import { useToast } from "../common/toast/useToast";
import { useI18n } from "../common/useI18n";
import { useServices } from "../common/useServices";
import { useUnsavedChangesPrompt } from "../common/useUnsavedChangesPrompt";
import { deleteStudyDraft } from "./studyDraft";
import { buildStudyFormValues, createStudyFormSchema, type StudyFormValues } from "./studyForm";
import { type PhotoPicker, usePhotoPicker } from "./usePhotoPicker";
import { useStudyDraft } from "./useStudyDraft";

interface StudyEditor {
  form: UseFormReturn<StudyFormValues, unknown, StudyFields>;
  photoPicker: PhotoPicker;
  isNewStudy: boolean;
  submitForm(): Promise<void>;
}

export function useStudyEditor({ navigation, route }: ScreenProps<"StudyEditor">): StudyEditor {
  const { t, formatter } = useI18n();
  const { photos } = useServices();
  const { showToast } = useToast();
  const { actions, getState } = useAppStore();
  const { studyId } = route.params;
  const [study] = useState(() =>
    studyId ? getState().studyTreesById.get(studyId)?.study : undefined,
  );
  const resolver = useMemo(() => zodResolver(createStudyFormSchema(t)), [t]);
  const form = useForm({
    resolver,
    mode: "onChange",
    defaultValues: buildStudyFormValues(study, formatter),
  });
  const { disablePrompt } = useUnsavedChangesPrompt(form.formState.isDirty);
  const { saveDraft } = useStudyDraft(form, studyId);
  const photoPicker = usePhotoPicker({
    onOpen: saveDraft,
    onChange: (photoUri) => form.setValue("photoUri", photoUri, { shouldDirty: true }),
  });

  // A second press can arrive before the button is rendered as busy.
  const hasSubmittedRef = useRef(false);

  async function saveStudy(fields: StudyFields): Promise<void> {
    if (hasSubmittedRef.current) return;
    hasSubmittedRef.current = true;
    let { photoUri } = fields;
    try {
      if (photoUri && photoUri !== study?.photoUri) photoUri = await photos.copyPhoto(photoUri);
    } catch {
      hasSubmittedRef.current = false;
      showToast({ tone: "danger", message: t("studyEditor.photo.saveFailed") });
      return;
    }
    Keyboard.dismiss();
    disablePrompt();
    deleteStudyDraft(photos);
    if (study) {
      // Saving an untouched study must not change its date.
      if (form.formState.isDirty) actions.updateStudy(study.id, { ...fields, photoUri });
      navigation.goBack();
    } else {
      const { id } = actions.createStudy({ ...fields, photoUri });
      navigation.replace("Operations", { studyId: id });
    }
  }

  return { form, photoPicker, isNewStudy: !study, submitForm: form.handleSubmit(saveStudy) };
}

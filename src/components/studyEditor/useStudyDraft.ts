import { useEffect, useEffectEvent } from "react";
import type { UseFormReturn } from "react-hook-form";

import type { StudyFields } from "../../store/appStoreTypes";
import { useServices } from "../common/useServices";
import { deleteStudyDraft, readStudyDraft, writeStudyDraft } from "./studyDraft";
import type { StudyFormValues } from "./studyForm";

/** Restores the draft on mount, writes it when the app leaves the foreground, and deletes it on exit. */
export function useStudyDraft(
  form: UseFormReturn<StudyFormValues, unknown, StudyFields>,
  studyId: string | undefined,
): { saveDraft(): void } {
  const { photos, system } = useServices();
  const { reset, getValues } = form;
  const { isDirty } = form.formState;

  function saveDraft(): void {
    writeStudyDraft(photos, { studyId, values: getValues() });
  }

  const saveDraftIfNeeded = useEffectEvent(() => {
    if (isDirty || readStudyDraft(photos)) saveDraft();
  });

  useEffect(() => {
    const draft = readStudyDraft(photos);
    if (draft && draft.studyId === studyId) reset(draft.values, { keepDefaultValues: true });

    let isInBackground = false;
    const removeListener = system.addForegroundListener((isForeground) => {
      isInBackground = !isForeground;
      if (isInBackground) saveDraftIfNeeded();
    });
    return () => {
      removeListener();
      // An unmount in the background is Android destroying the activity, not the user leaving.
      if (!isInBackground) deleteStudyDraft(photos);
    };
  }, [photos, system, reset, studyId]);

  return { saveDraft };
}

import { z } from "zod";

import type { StackParamList } from "../../navigation/routeParams";
import type { PhotoService } from "../../platform/PhotoService";
import { studyFormValuesSchema } from "./studyForm";

/*
 * The draft lets the editor survive a kill in the background: Android can kill the app while the
 * camera is open, and iOS kills it when a permission changes in Settings. A draft is best effort,
 * so a file error never interrupts editing.
 */

const studyDraftSchema = z.object({
  studyId: z.string().optional(),
  values: studyFormValuesSchema,
});

type StudyDraft = z.infer<typeof studyDraftSchema>;

function ignoreFileError<Result>(operation: () => Result): Result | null {
  try {
    return operation();
  } catch {
    return null;
  }
}

export function readStudyDraft(photos: PhotoService): StudyDraft | null {
  return ignoreFileError(() => {
    const draftJson = photos.readDraft();
    return draftJson === null ? null : studyDraftSchema.parse(JSON.parse(draftJson));
  });
}

export function writeStudyDraft(photos: PhotoService, draft: StudyDraft): void {
  ignoreFileError(() => photos.writeDraft(JSON.stringify(draft)));
}

export function deleteStudyDraft(photos: PhotoService): void {
  ignoreFileError(() => photos.deleteDraft());
}

/** Call at launch. Returns the params of the editor to reopen, or null when there is no draft. */
export async function restoreStudyDraft(
  photos: PhotoService,
): Promise<StackParamList["StudyEditor"] | null> {
  const draft = readStudyDraft(photos);
  if (!draft) {
    // Removes the photos of an editor that was killed before it wrote its draft.
    deleteStudyDraft(photos);
    return null;
  }
  const photoUri = await photos.importPendingPhoto().catch(() => null);
  if (photoUri) writeStudyDraft(photos, { ...draft, values: { ...draft.values, photoUri } });
  return { studyId: draft.studyId };
}

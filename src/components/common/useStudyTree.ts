import type { StudyTree } from "../../domain/study/studyTree";
import { useFocusedAppState } from "./useFocusedAppState";

/** Returns undefined for a deleted study, whose screens stay mounted while they animate out. */
export function useStudyTree(studyId: string): StudyTree | undefined {
  return useFocusedAppState((state) => state.studyTreesById.get(studyId));
}

import { useDeferredValue, useMemo, useState } from "react";

import type { StudyTree } from "../../domain/study/studyTree";
import {
  buildStudyIndex,
  type StudySortOrder,
  searchStudyIndex,
} from "../../domain/studySearch/studyIndex";
import { useFocusedAppState } from "../common/useFocusedAppState";

interface StudyList {
  hasStudies: boolean;
  matchingStudyTrees: StudyTree[];
  query: string;
  setQuery(query: string): void;
  sortOrder: StudySortOrder;
  setSortOrder(sortOrder: StudySortOrder): void;
}

export function useStudyList(): StudyList {
  const studyTreesById = useFocusedAppState((state) => state.studyTreesById);
  const [query, setQuery] = useState("");
  const [sortOrder, setSortOrder] = useState<StudySortOrder>("date");
  // The typed character appears before the cards are rendered.
  const deferredQuery = useDeferredValue(query);

  const studyIndex = useMemo(
    () => buildStudyIndex([...studyTreesById.values()], sortOrder),
    [studyTreesById, sortOrder],
  );
  const matchingStudyTrees = useMemo(
    () => searchStudyIndex(studyIndex, deferredQuery),
    [studyIndex, deferredQuery],
  );

  const hasStudies = studyTreesById.size > 0;
  // The search field disappears with the last study, and its text must not filter the next one.
  if (!hasStudies && query !== "") setQuery("");

  return { hasStudies, matchingStudyTrees, query, setQuery, sortOrder, setSortOrder };
}

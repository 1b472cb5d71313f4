import { memoizeByIdentity } from "../standardTime/memoizeByIdentity";
import type { StudyTree } from "../study/studyTree";
import { normalizeSearchText } from "./normalizeSearchText";

export type StudySortOrder = "date" | "title";

interface StudyIndexEntry {
  studyTree: StudyTree;
  searchText: string;
  /** Orders naturally under `<`, which avoids a native collator call per comparison on Hermes. */
  titleSortKey: string;
}

/** Prefixes each number with its digit count, so that "2" precedes "10". */
function buildNaturalSortKey(normalizedText: string): string {
  return normalizedText.replace(
    /0*(\d+)/g,
    (_number, digits: string) => `${String(digits.length).padStart(3, "0")}${digits}`,
  );
}

const getIndexEntry = memoizeByIdentity((studyTree: StudyTree): StudyIndexEntry => {
  const { title, product = "", station = "" } = studyTree.study;
  return {
    studyTree,
    searchText: normalizeSearchText(`${title} ${product} ${station}`),
    titleSortKey: buildNaturalSortKey(normalizeSearchText(title)),
  };
});

function compareStrings(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

function compareByDate(left: StudyIndexEntry, right: StudyIndexEntry): number {
  return compareStrings(right.studyTree.study.updatedAt, left.studyTree.study.updatedAt);
}

function compareByTitle(left: StudyIndexEntry, right: StudyIndexEntry): number {
  return compareStrings(left.titleSortKey, right.titleSortKey) || compareByDate(left, right);
}

/** Sorts by `updatedAt`, newest first, or by title in natural order. */
export function buildStudyIndex(
  studyTrees: readonly StudyTree[],
  sortOrder: StudySortOrder,
): StudyIndexEntry[] {
  return studyTrees
    .map((studyTree) => getIndexEntry(studyTree))
    .sort(sortOrder === "date" ? compareByDate : compareByTitle);
}

/** Returns the studies whose title, product or station contain every word of `query`. */
export function searchStudyIndex(
  studyIndex: readonly StudyIndexEntry[],
  query: string,
): StudyTree[] {
  const words = normalizeSearchText(query).split(" ");
  return studyIndex
    .filter(({ searchText }) => words.every((word) => searchText.includes(word)))
    .map(({ studyTree }) => studyTree);
}

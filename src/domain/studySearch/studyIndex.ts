import type { Study } from "../study/studySchemas";
import { normalizeSearchText } from "./normalizeSearchText";

export type StudySortOrder = "date" | "title";

export interface StudyIndexEntry {
  study: Study;
  searchText: string;
  /** Orders naturally under `<`, which avoids a native collator call per comparison on Hermes. */
  titleSortKey: string;
}

const entryCache = new WeakMap<Study, StudyIndexEntry>();

/** Prefixes each number with its digit count, so that "2" precedes "10". */
function buildNaturalSortKey(normalizedText: string): string {
  return normalizedText.replace(
    /0*(\d+)/g,
    (_number, digits: string) => `${String(digits.length).padStart(3, "0")}${digits}`,
  );
}

function getIndexEntry(study: Study): StudyIndexEntry {
  let entry = entryCache.get(study);
  if (!entry) {
    const title = normalizeSearchText(study.title);
    const details = normalizeSearchText(`${study.product ?? ""} ${study.station ?? ""}`);
    entry = { study, searchText: `${title} ${details}`, titleSortKey: buildNaturalSortKey(title) };
    entryCache.set(study, entry);
  }
  return entry;
}

function compareStrings(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

function compareByDate(left: StudyIndexEntry, right: StudyIndexEntry): number {
  return compareStrings(right.study.updatedAt, left.study.updatedAt);
}

function compareByTitle(left: StudyIndexEntry, right: StudyIndexEntry): number {
  return compareStrings(left.titleSortKey, right.titleSortKey) || compareByDate(left, right);
}

/** Sorts by `updatedAt`, newest first, or by title in natural order. */
export function buildStudyIndex(
  studies: readonly Study[],
  sortOrder: StudySortOrder,
): StudyIndexEntry[] {
  return studies.map(getIndexEntry).sort(sortOrder === "date" ? compareByDate : compareByTitle);
}

/** Returns the studies whose title, product or station contain every word of `query`. */
export function searchStudyIndex(studyIndex: readonly StudyIndexEntry[], query: string): Study[] {
  const words = normalizeSearchText(query).split(" ");
  return studyIndex
    .filter(({ searchText }) => words.every((word) => searchText.includes(word)))
    .map(({ study }) => study);
}

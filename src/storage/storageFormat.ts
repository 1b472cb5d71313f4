export const FORMAT_VERSION = 1;
export const MAX_RECORDS_PER_PAGE = 200;

/** Parents precede their children. */
export const COLLECTION_NAMES = [
  "studies",
  "operations",
  "elements",
  "sessions",
  "readings",
] as const;

export type CollectionName = (typeof COLLECTION_NAMES)[number];

/**
 * The order of a write's entries, chosen so that any prefix of the write loads without a warning:
 * `formatVersion` implies that `entitlement` is stored, and `pageCounts` that its pages are.
 */
const WRITE_ORDER = [
  "entitlement",
  "formatVersion",
  "preferences",
  ...COLLECTION_NAMES,
  "pageCounts",
];

export function getPageKey(collectionName: CollectionName, pageIndex: number): string {
  return pageIndex === 0 ? collectionName : `${collectionName}:${pageIndex}`;
}

export function compareKeysByWriteOrder(firstKey: string, secondKey: string): number {
  const [firstName = "", firstPageIndex = 0] = firstKey.split(":");
  const [secondName = "", secondPageIndex = 0] = secondKey.split(":");
  return (
    WRITE_ORDER.indexOf(firstName) - WRITE_ORDER.indexOf(secondName) ||
    Number(firstPageIndex) - Number(secondPageIndex)
  );
}

import { z } from "zod";

import type { KeyValueStorage } from "../platform/KeyValueStorage";
import { type ReadResult, readJsonValue } from "./readJsonValue";
import { type CollectionName, getPageKey } from "./storageFormat";

export interface Page<Item> {
  key: string;
  /** True when the stored value is missing or is not a JSON array. The page is then never written. */
  isUnreadable: boolean;
  records: Item[];
  /** Values that failed validation. They are written back with the page. */
  invalidValues: unknown[];
}

const pageValuesSchema = z.custom<unknown[]>(Array.isArray);

export function createEmptyPage<Item>(key: string): Page<Item> {
  return { key, isUnreadable: false, records: [], invalidValues: [] };
}

function parsePage<Item>(
  key: string,
  result: ReadResult<unknown[]>,
  recordsSchema: z.ZodType<Item[], Item[]>,
): Page<Item> {
  const page = createEmptyPage<Item>(key);
  if (result.status !== "valid") return { ...page, isUnreadable: true };
  if (z.validate(recordsSchema, result.value)) return { ...page, records: result.value };

  for (const value of result.value) {
    const values = [value];
    if (z.validate(recordsSchema, values)) page.records.push(...values);
    else page.invalidValues.push(value);
  }
  return page;
}

/**
 * Reads `pageCount` pages, then any that follow them: an interrupted write can store a new page
 * without its count. Rejects when it cannot determine where the collection ends.
 */
export async function readPages<Item>(
  storage: KeyValueStorage,
  collectionName: CollectionName,
  pageCount: number,
  recordsSchema: z.ZodType<Item[], Item[]>,
): Promise<Page<Item>[]> {
  const pages = await Promise.all(
    Array.from({ length: pageCount }, async (_, pageIndex) => {
      const key = getPageKey(collectionName, pageIndex);
      return parsePage(key, await readJsonValue(storage, key, pageValuesSchema), recordsSchema);
    }),
  );

  while (true) {
    const key = getPageKey(collectionName, pages.length);
    const result = await readJsonValue(storage, key, pageValuesSchema);
    if (result.status === "absent") return pages;
    if (result.status === "rejected") throw new Error(`getItem rejected the uncounted key ${key}`);
    pages.push(parsePage(key, result, recordsSchema));
  }
}

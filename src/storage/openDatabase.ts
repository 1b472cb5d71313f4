import { z } from "zod";

import { type Entitlement, entitlementSchema } from "../domain/entitlement/entitlementSchema";
import { type Preferences, preferencesSchema } from "../domain/preferences/preferencesSchema";
import type { StudyRecords } from "../domain/study/studyRecords";
import {
  elementSchema,
  operationSchema,
  readingSchema,
  sessionSchema,
  studySchema,
} from "../domain/study/studySchemas";
import type { KeyValueStorage } from "../platform/KeyValueStorage";
import { PagedCollection } from "./PagedCollection";
import { type ReadResult, readJsonValue } from "./readJsonValue";
import { readPages } from "./readPages";
import { StoredValue } from "./StoredValue";
import { COLLECTION_NAMES, type CollectionName, FORMAT_VERSION } from "./storageFormat";
import type { WriteQueue } from "./WriteQueue";

type Collections = { [Name in CollectionName]: PagedCollection<StudyRecords[Name][number]> };

export interface Database extends Collections {
  preferences: StoredValue<Preferences>;
  entitlement: StoredValue<Entitlement>;
}

/** Bounds the number of reads that a corrupt `pageCounts` can cause. */
const MAX_PAGE_COUNT = 100_000;

const formatVersionSchema = z.int().min(1);
const pageCountsSchema = z.record(z.string(), z.int().min(0).max(MAX_PAGE_COUNT));
const pageSchemas = {
  studies: z.compile(z.array(studySchema)),
  operations: z.compile(z.array(operationSchema)),
  elements: z.compile(z.array(elementSchema)),
  sessions: z.compile(z.array(sessionSchema)),
  readings: z.compile(z.array(readingSchema)),
};

function getValidValue<Value>(result: ReadResult<Value>): Value | undefined {
  return result.status === "valid" ? result.value : undefined;
}

async function openCollections(
  storage: KeyValueStorage,
  writeQueue: WriteQueue,
): Promise<Collections> {
  const pageCounts = getValidValue(await readJsonValue(storage, "pageCounts", pageCountsSchema));

  function markPageCountsDirty(): void {
    writeQueue.markDirty("pageCounts", () =>
      Object.fromEntries(COLLECTION_NAMES.map((name) => [name, collections[name].pageCount])),
    );
  }

  async function openCollection<Item extends { id: string }>(
    name: CollectionName,
    recordsSchema: z.ZodType<Item[], Item[]>,
  ): Promise<PagedCollection<Item>> {
    const pages = await readPages(storage, name, pageCounts?.[name] ?? 0, recordsSchema);
    return new PagedCollection({ name, pages, writeQueue, onPageAdded: markPageCountsDirty });
  }

  const [studies, operations, elements, sessions, readings] = await Promise.all([
    openCollection("studies", pageSchemas.studies),
    openCollection("operations", pageSchemas.operations),
    openCollection("elements", pageSchemas.elements),
    openCollection("sessions", pageSchemas.sessions),
    openCollection("readings", pageSchemas.readings),
  ]);
  const collections = { studies, operations, elements, sessions, readings };

  if (COLLECTION_NAMES.some((name) => collections[name].pageCount > (pageCounts?.[name] ?? 0))) {
    markPageCountsDirty();
  }
  return collections;
}

/**
 * Reads and validates every key. Rejects, and writes nothing, when the format version or the extent
 * of a collection is unknown. `createInitialEntitlement` is called only on a fresh install.
 */
export async function openDatabase(
  storage: KeyValueStorage,
  writeQueue: WriteQueue,
  createInitialEntitlement: () => Entitlement,
): Promise<Database | "newerFormat"> {
  const formatVersion = await readJsonValue(storage, "formatVersion", formatVersionSchema);
  if (formatVersion.status === "rejected" || formatVersion.status === "invalid") {
    throw new Error(`formatVersion is ${formatVersion.status}`);
  }
  if (formatVersion.status === "valid" && formatVersion.value > FORMAT_VERSION) {
    return "newerFormat";
  }

  const [preferences, entitlement, collections] = await Promise.all([
    readJsonValue(storage, "preferences", preferencesSchema),
    readJsonValue(storage, "entitlement", entitlementSchema),
    openCollections(storage, writeQueue),
  ]);
  const isFreshInstall =
    [formatVersion, preferences, entitlement].every(({ status }) => status === "absent") &&
    COLLECTION_NAMES.every((name) => collections[name].pageCount === 0);

  const database: Database = {
    ...collections,
    preferences: new StoredValue({
      key: "preferences",
      value: getValidValue(preferences),
      isDamaged: preferences.status === "invalid" || preferences.status === "rejected",
      writeQueue,
    }),
    entitlement: new StoredValue({
      key: "entitlement",
      value: getValidValue(entitlement),
      isDamaged: entitlement.status !== "valid" && !isFreshInstall,
      writeQueue,
    }),
  };
  if (isFreshInstall) database.entitlement.saveValue(createInitialEntitlement());
  if (formatVersion.status === "absent")
    writeQueue.markDirty("formatVersion", () => FORMAT_VERSION);
  return database;
}

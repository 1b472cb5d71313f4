import { flattenOperationTrees } from "../../src/domain/study/studyRecords";
import type { Reading } from "../../src/domain/study/studySchemas";
import type { StudyTree } from "../../src/domain/study/studyTree";
import type { IdGenerator } from "../../src/platform/IdGenerator";
import type { AppStore } from "../../src/store/appStoreTypes";
import { createAppStore } from "../../src/store/createAppStore";
import { buildStoredEntries } from "../buildStoredEntries";
import { FakeClock } from "../FakeClock";
import { FakeIdGenerator } from "../FakeIdGenerator";
import { FakeKeyValueStorage } from "../FakeKeyValueStorage";
import { FakePhotos } from "../FakePhotos";

export interface StoreHarness extends AppStore {
  storage: FakeKeyValueStorage;
  clock: FakeClock;
  photos: FakePhotos;
}

/** Returns a store on fake services, after its load has settled. */
export async function launchStore(
  storage = new FakeKeyValueStorage(),
  idGenerator: IdGenerator = new FakeIdGenerator(),
): Promise<StoreHarness> {
  const clock = new FakeClock();
  const photos = new FakePhotos();
  const store = createAppStore({ keyValueStorage: storage, clock, idGenerator, photos });
  await store.actions.loadStoredData();
  await store.actions.waitForFlush();
  return { ...store, storage, clock, photos };
}

export function launchStoreWithStudies(...studyTrees: StudyTree[]): Promise<StoreHarness> {
  return launchStore(new FakeKeyValueStorage(buildStoredEntries({ studyTrees })));
}

/** Waits for the pending write, then launches a new store on a fault-free copy of the storage. */
export async function relaunchStore({ actions, storage }: StoreHarness): Promise<StoreHarness> {
  await actions.waitForFlush();
  return launchStore(new FakeKeyValueStorage(storage.copyEntries()));
}

export function listStudyTrees(store: AppStore): StudyTree[] {
  return [...store.getState().studyTreesById.values()];
}

export function listReadings(store: AppStore): readonly Reading[] {
  const operationTrees = listStudyTrees(store).flatMap((studyTree) => studyTree.operationTrees);
  return flattenOperationTrees(operationTrees).readings;
}

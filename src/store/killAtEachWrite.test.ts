import { isDeepStrictEqual } from "node:util";

import { buildStoredEntries } from "../../dev/buildStoredEntries";
import { FakeKeyValueStorage } from "../../dev/FakeKeyValueStorage";
import { buildLargeDataset } from "../../dev/largeDataset";
import { SeededRandom } from "../../dev/SeededRandom";
import { performRandomAction } from "../../dev/testing/performRandomAction";
import { launchStore, listStudyTrees } from "../../dev/testing/storeHarness";
import { flattenOperationTrees } from "../domain/study/studyRecords";

// Seed 1 would repeat the ids of `buildLargeDataset`.
const SEEDS = [11, 12, 13, 14, 15];
const ACTION_COUNT = 60;

/** Maps each study id to the sorted JSON of the study's records. */
function captureRecords(store) {
  return new Map(
    listStudyTrees(store).map(({ study, operationTrees }) => {
      const records = [study, ...Object.values(flattenOperationTrees(operationTrees)).flat()];
      return [study.id, records.map((record) => JSON.stringify(record)).sort()];
    }),
  );
}

/** Returns every prefix of a write, and one arbitrary subset, as a failed file write on iOS leaves. */
function listPartialWrites(entries, random) {
  const prefixes = entries.map((_, count) => ({
    isPrefix: true,
    entries: entries.slice(0, count),
  }));
  return [...prefixes, { isPrefix: false, entries: entries.filter(() => random.drawBoolean(0.5)) }];
}

function expectNoLoss({ before, after, relaunched, studyId, isAtomic }) {
  const changedStudyIds = [...new Set([...before.keys(), ...relaunched.keys()])].filter(
    (id) => id !== studyId && !isDeepStrictEqual(relaunched.get(id), before.get(id)),
  );
  expect(changedStudyIds).toEqual([]);

  const [beforeRecords, afterRecords, relaunchedRecords] = [before, after, relaunched].map(
    (records) => records.get(studyId) ?? [],
  );
  if (isAtomic) expect([beforeRecords, afterRecords]).toContainEqual(relaunchedRecords);

  const [beforeIds, afterIds, relaunchedIds] = [beforeRecords, afterRecords, relaunchedRecords].map(
    (records) => new Set(records.map((record) => JSON.parse(record).id)),
  );
  const knownRecords = new Set([...beforeRecords, ...afterRecords]);
  expect([...beforeIds].filter((id) => afterIds.has(id) && !relaunchedIds.has(id))).toEqual([]);
  expect(relaunchedRecords.filter((record) => !knownRecords.has(record))).toEqual([]);
  expect(relaunchedIds.size).toBe(relaunchedRecords.length);
}

it.each(SEEDS)(
  "loses no written record when killed at any point of any write (seed %i)",
  async (seed) => {
    const random = new SeededRandom(seed);
    const storage = new FakeKeyValueStorage(
      buildStoredEntries({ studyTrees: buildLargeDataset(390) }),
    );
    const kills = [];
    storage.selectStoredEntries = (entries) => {
      for (const partialWrite of listPartialWrites(entries, random)) {
        const storedEntries = {
          ...storage.copyEntries(),
          ...Object.fromEntries(partialWrite.entries),
        };
        kills.push({ isPrefix: partialWrite.isPrefix, storedEntries });
      }
      return entries;
    };
    const store = await launchStore(storage, random);
    let killCount = 0;

    for (let actionIndex = 0; actionIndex < ACTION_COUNT; actionIndex += 1) {
      const before = captureRecords(store);
      store.clock.advanceTime(random.drawInteger(1_000, 40_000));
      const action = await performRandomAction(store, random);
      await store.actions.waitForFlush();
      const after = captureRecords(store);

      for (const { isPrefix, storedEntries } of kills.splice(0)) {
        const relaunchedStore = await launchStore(new FakeKeyValueStorage(storedEntries));
        expectNoLoss({ before, after, relaunched: captureRecords(relaunchedStore), ...action });
        if (isPrefix) expect(relaunchedStore.getState().hasDamagedData).toBe(false);
        killCount += 1;
      }
      const completedStore = await launchStore(new FakeKeyValueStorage(storage.copyEntries()));
      expect(captureRecords(completedStore)).toEqual(after);
    }
    expect(killCount).toBeGreaterThan(ACTION_COUNT * 2);
  },
);

it.each(SEEDS)(
  "stores everything once a storage that fails intermittently recovers (seed %i)",
  async (seed) => {
    const random = new SeededRandom(seed);
    const storage = new FakeKeyValueStorage(
      buildStoredEntries({ studyTrees: buildLargeDataset(390) }),
    );
    const store = await launchStore(storage, random);

    storage.selectStoredEntries = (entries) => entries.filter(() => random.drawBoolean(0.8));
    for (let actionIndex = 0; actionIndex < ACTION_COUNT * 3; actionIndex += 1) {
      await performRandomAction(store, random);
    }
    await store.actions.waitForFlush();
    storage.selectStoredEntries = (entries) => entries;
    await store.actions.waitForFlush();

    expect(captureRecords(await launchStore(storage))).toEqual(captureRecords(store));
  },
);

import { buildReading, buildStudyTree } from "../../dev/builders";
import { buildStoredEntries } from "../../dev/buildStoredEntries";
import { FakeKeyValueStorage } from "../../dev/FakeKeyValueStorage";
import {
  launchStore,
  listReadings,
  listStudyTrees,
  relaunchStore,
} from "../../dev/testing/storeHarness";
import { createTrialEntitlement } from "../domain/entitlement/createTrialEntitlement";

const NEW_READING = buildReading({ id: "new" });
const FIRST_LAUNCH_AT = "2026-09-01T00:00:00.000Z";

/** Holds one study whose 250 readings fill `readings` and part of `readings:1`. */
function createStorage() {
  const elements = [{ id: "element", readings: Array(250).fill(5_000) }];
  const studyTree = buildStudyTree({
    createdAt: "2026-09-02T00:00:00.000Z",
    operations: [{ elements, sessions: [{ id: "session" }] }],
  });
  const entitlement = createTrialEntitlement(new Date(FIRST_LAUNCH_AT));
  return new FakeKeyValueStorage(buildStoredEntries({ studyTrees: [studyTree], entitlement }));
}

function truncateValue(storage, key) {
  storage.entries.set(key, storage.entries.get(key).slice(0, 40));
}

function appendValue(storage, key, value) {
  storage.entries.set(key, JSON.stringify([...JSON.parse(storage.entries.get(key)), value]));
}

const KEY_FAULTS = [
  ["is truncated", truncateValue],
  ["has the wrong type", (storage, key) => storage.entries.set(key, "7")],
  ["reads as null", (storage, key) => storage.entries.delete(key)],
  ["rejects", (storage, key) => storage.unreadableKeys.add(key)],
];

describe("a fresh install", () => {
  it("stores the format version and a 60-day trial", async () => {
    const { storage } = await launchStore();

    expect(storage.entries.get("formatVersion")).toBe("1");
    expect(JSON.parse(storage.entries.get("entitlement"))).toMatchObject({
      firstLaunchAt: "2027-01-10T08:15:00.000Z",
      trialEndsAt: "2027-03-11T08:15:00.000Z",
      activePlan: "none",
    });
  });

  it("keeps the trial when its first write stopped part-way", async () => {
    const storage = new FakeKeyValueStorage();
    storage.selectStoredEntries = (entries) => entries.slice(0, 1);

    const relaunched = await relaunchStore(await launchStore(storage));

    expect(relaunched.getState().hasDamagedData).toBe(false);
    expect(relaunched.storage.writtenKeyLists).toEqual([["formatVersion"]]);
  });
});

describe("a load that does not complete", () => {
  it.each([
    [
      "every read rejects",
      "unreadable",
      (storage) => Object.assign(storage, { isUnreadable: true }),
    ],
    [
      "formatVersion rejects",
      "unreadable",
      (storage) => storage.unreadableKeys.add("formatVersion"),
    ],
    [
      "formatVersion is damaged",
      "unreadable",
      (storage) => storage.entries.set("formatVersion", "{"),
    ],
    [
      "an uncounted page rejects",
      "unreadable",
      (storage) => storage.unreadableKeys.add("readings:2"),
    ],
    ["formatVersion is 2", "newerFormat", (storage) => storage.entries.set("formatVersion", "2")],
  ])("writes nothing when %s, and reports %s", async (_, expectedStatus, injectFault) => {
    const storage = createStorage();
    injectFault(storage);

    const { actions, getState } = await launchStore(storage);

    expect(getState().loadStatus).toBe(expectedStatus);
    expect(() => actions.updatePreferences({ language: "fr" })).toThrow("loadStatus must be ready");
    expect(storage.writtenKeyLists).toEqual([]);
  });

  it("loads the studies and the original trial on a retry", async () => {
    const storage = createStorage();
    storage.isUnreadable = true;
    const store = await launchStore(storage);

    storage.isUnreadable = false;
    await store.actions.loadStoredData();

    expect(listReadings(store)).toHaveLength(250);
    expect(store.getState().entitlement.firstLaunchAt).toBe(FIRST_LAUNCH_AT);
  });
});

describe.each(KEY_FAULTS)("a key that %s", (_, injectFault) => {
  function launchWithFault(key) {
    const storage = createStorage();
    injectFault(storage, key);
    return launchStore(storage);
  }

  it("loads the other pages and reports damaged data", async () => {
    const store = await launchWithFault("readings");

    expect(listReadings(store)).toHaveLength(50);
    expect(store.getState().hasDamagedData).toBe(true);
  });

  it("is not overwritten by a new reading", async () => {
    const store = await launchWithFault("readings:1");

    store.actions.changeReadings("study", { savedReadings: [NEW_READING] });

    expect(listReadings(await relaunchStore(store))).toContainEqual(NEW_READING);
    expect(store.storage.writtenKeyLists).toEqual([["readings:2", "pageCounts"]]);
  });

  it("counts the trial from the oldest study when it is the entitlement", async () => {
    const store = await launchWithFault("entitlement");

    expect(store.getState()).toMatchObject({
      hasDamagedData: true,
      entitlement: { trialEndsAt: "2026-11-01T00:00:00.000Z" },
    });
  });

  it("is not overwritten by a subscription check when it is the entitlement", async () => {
    const { actions, getState, storage } = await launchWithFault("entitlement");

    actions.saveEntitlement({ ...getState().entitlement, activePlan: "annual" });
    await actions.waitForFlush();

    expect(getState().entitlement.activePlan).toBe("annual");
    expect(storage.writtenKeyLists).toEqual([]);
  });

  it("loses nothing when it is pageCounts", async () => {
    const store = await launchWithFault("pageCounts");

    expect(listReadings(store)).toHaveLength(250);
    expect(JSON.parse(store.storage.entries.get("pageCounts")).readings).toBe(2);
  });
});

it("starts no trial when the entitlement of an installation without studies is lost", async () => {
  const { getState } = await launchStore(new FakeKeyValueStorage({ formatVersion: "1" }));

  expect(getState().entitlement.trialEndsAt).toBe("1970-03-02T00:00:00.000Z");
});

it("uses the default preferences while the stored ones are damaged", async () => {
  const storage = createStorage();
  truncateValue(storage, "preferences");

  const { getState } = await launchStore(storage);

  expect(getState()).toMatchObject({ hasDamagedData: true, preferences: { language: "system" } });
});

it("ignores records without a parent and keeps them stored", async () => {
  const storage = createStorage();
  const orphan = buildReading({ id: "orphan", sessionId: "deleted" });
  appendValue(storage, "readings:1", orphan);
  const store = await launchStore(storage);

  store.actions.changeReadings("study", { savedReadings: [NEW_READING] });
  await store.actions.waitForFlush();

  expect(listReadings(store)).toHaveLength(251);
  expect(store.getState().hasDamagedData).toBe(false);
  expect(JSON.parse(storage.entries.get("readings:1"))).toContainEqual(orphan);
});

it.each([
  ["null", null],
  ["a negative duration", buildReading({ id: "invalid", durationMs: -5 })],
  ["a repeated id", buildReading({ id: "element-reading-1" })],
])("skips a record with %s, and writes it back unchanged", async (_, invalidValue) => {
  const storage = createStorage();
  appendValue(storage, "readings:1", invalidValue);
  const store = await launchStore(storage);

  store.actions.changeReadings("study", { savedReadings: [NEW_READING] });
  await store.actions.waitForFlush();

  expect(listReadings(store)).toHaveLength(251);
  expect(store.getState().hasDamagedData).toBe(true);
  expect(JSON.parse(storage.entries.get("readings:1"))).toEqual(
    expect.arrayContaining([invalidValue, NEW_READING]),
  );
});

describe("discardDamagedData", () => {
  it("removes every kind of damage and keeps the valid records", async () => {
    const storage = createStorage();
    for (const key of ["readings", "entitlement", "preferences"]) truncateValue(storage, key);
    appendValue(storage, "readings:1", null);
    const store = await launchStore(storage);

    expect(await store.actions.discardDamagedData()).toBe(true);

    const relaunched = await relaunchStore(store);
    expect(store.getState().hasDamagedData).toBe(false);
    expect(relaunched.getState().hasDamagedData).toBe(false);
    expect(listReadings(relaunched)).toHaveLength(50);
  });

  it("recovers a page that has become readable", async () => {
    const storage = createStorage();
    storage.unreadableKeys.add("readings");
    const store = await launchStore(storage);
    storage.unreadableKeys.clear();

    await store.actions.discardDamagedData();

    expect(listReadings(store)).toHaveLength(250);
    expect(storage.writtenKeyLists).toEqual([]);
  });

  it("overwrites nothing when a page that loaded at launch fails the second read", async () => {
    const storage = createStorage();
    truncateValue(storage, "readings:1");
    const store = await launchStore(storage);
    storage.unreadableKeys.add("readings");

    expect(await store.actions.discardDamagedData()).toBe(false);

    expect(listReadings(store)).toHaveLength(200);
    expect(storage.writtenKeyLists).toEqual([]);
  });

  it("keeps a change made while it reads", async () => {
    const storage = createStorage();
    truncateValue(storage, "readings");
    const store = await launchStore(storage);
    storage.readDelayMs = 1;
    const getItem = storage.getItem.bind(storage);
    storage.getItem = (key) => {
      if (key === "readings:2" && listStudyTrees(store)[0].operationTrees.length === 1) {
        store.actions.addOperation("study", "Added");
      }
      return getItem(key);
    };

    await store.actions.discardDamagedData();

    expect(listStudyTrees(store)[0].operationTrees).toHaveLength(2);
  });

  it("keeps the warning when its write fails", async () => {
    const storage = createStorage();
    truncateValue(storage, "readings");
    const { actions, getState } = await launchStore(storage);
    storage.isDiskFull = true;

    expect(await actions.discardDamagedData()).toBe(false);
    expect(getState().hasDamagedData).toBe(true);
  });
});

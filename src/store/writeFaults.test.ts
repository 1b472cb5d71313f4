import { buildReading, buildStudyTree } from "../../dev/builders";
import { FakeKeyValueStorage } from "../../dev/FakeKeyValueStorage";
import { SeededRandom } from "../../dev/SeededRandom";
import {
  launchStore,
  launchStoreWithStudies,
  listReadings,
  relaunchStore,
} from "../../dev/testing/storeHarness";

function launchWithReadings(readingCount) {
  const elements = [{ id: "element", readings: Array(readingCount).fill(5_000) }];
  return launchStoreWithStudies(
    buildStudyTree({ operations: [{ elements, sessions: [{ id: "session" }] }] }),
  );
}

function addReading({ actions }, id) {
  actions.changeReadings("study", { savedReadings: [buildReading({ id })] });
}

describe("pages", () => {
  it("loads 10,000 readings from a storage that cannot read values over 2 MB", async () => {
    const store = await launchWithReadings(0);
    const random = new SeededRandom(1);
    const savedReadings = Array.from({ length: 10_000 }, (_, index) =>
      buildReading({
        id: random.generateId(),
        videoStartMs: index * 10_000,
        videoEndMs: (index + 1) * 10_000,
      }),
    );
    const singleKeyStorage = new FakeKeyValueStorage({ readings: JSON.stringify(savedReadings) });
    await expect(singleKeyStorage.getItem("readings")).rejects.toThrow("Row too big");

    store.actions.changeReadings("study", { savedReadings });

    expect(listReadings(await relaunchStore(store))).toEqual(savedReadings);
  });

  it("writes the 201st reading to a new page, together with pageCounts", async () => {
    const store = await launchWithReadings(200);

    addReading(store, "new");
    await store.actions.waitForFlush();

    expect(store.storage.writtenKeyLists).toEqual([["readings:1", "pageCounts"]]);
  });

  it("keeps an emptied page and moves no record into it", async () => {
    const store = await launchWithReadings(201);

    store.actions.changeReadings("study", { deletedReadings: listReadings(store).slice(0, 200) });
    addReading(store, "new");
    await store.actions.waitForFlush();

    expect(store.storage.entries.get("readings")).toBe("[]");
    expect(JSON.parse(store.storage.entries.get("readings:1"))).toHaveLength(2);
  });

  it("returns a reading to its page when its deletion is undone", async () => {
    const store = await launchWithReadings(201);
    const readings = listReadings(store).slice(0, 1);

    store.actions.changeReadings("study", { deletedReadings: readings });
    store.actions.changeReadings("study", { savedReadings: readings });
    await store.actions.waitForFlush();

    expect(store.storage.writtenKeyLists).toEqual([["readings"]]);
  });
});

describe("a write that stops part-way", () => {
  it("loads a new page whose count was not stored, and does not overwrite it", async () => {
    const store = await launchWithReadings(200);
    store.storage.selectStoredEntries = (entries) =>
      entries.filter(([key]) => key !== "pageCounts");
    addReading(store, "first");

    const relaunched = await relaunchStore(store);
    addReading(relaunched, "second");

    expect(listReadings(await relaunchStore(relaunched)).slice(200)).toMatchObject([
      { id: "first" },
      { id: "second" },
    ]);
  });

  it("reports a new page that was counted but not stored, and keeps the earlier readings", async () => {
    const store = await launchWithReadings(200);
    store.storage.selectStoredEntries = (entries) =>
      entries.filter(([key]) => key === "pageCounts");
    addReading(store, "new");

    const relaunched = await relaunchStore(store);

    expect(listReadings(relaunched)).toHaveLength(200);
    expect(relaunched.getState().hasDamagedData).toBe(true);
  });
});

describe("a full disk", () => {
  async function launchWithFailedWrite() {
    const store = await launchWithReadings(0);
    store.storage.isDiskFull = true;
    addReading(store, "unwritten");
    expect(await store.actions.waitForFlush()).toBe(false);
    return store;
  }

  it("reports the failure and keeps the reading in memory", async () => {
    const store = await launchWithFailedWrite();

    expect(store.getState().hasWriteFailure).toBe(true);
    expect(listReadings(store)).toMatchObject([{ id: "unwritten" }]);
  });

  it("writes the reading with the next change to any key", async () => {
    const store = await launchWithFailedWrite();
    store.storage.isDiskFull = false;

    store.actions.updatePreferences({ timeDisplay: "cmin" });

    const relaunched = await relaunchStore(store);
    expect(listReadings(relaunched)).toMatchObject([{ id: "unwritten" }]);
    expect(relaunched.getState().preferences.timeDisplay).toBe("cmin");
    expect(store.getState().hasWriteFailure).toBe(false);
  });
});

describe("writes that take 500 ms", () => {
  afterEach(() => jest.useRealTimers());

  async function launchWithSlowWrites() {
    const store = await launchWithReadings(0);
    store.storage.writeDelayMs = 500;
    jest.useFakeTimers();
    return store;
  }

  it("coalesces the taps made during a write into the next write", async () => {
    const store = await launchWithSlowWrites();

    for (const id of ["first", "second", "third"]) {
      addReading(store, id);
      await jest.advanceTimersByTimeAsync(100);
    }
    expect(store.storage.writtenKeyLists).toHaveLength(1);
    await jest.advanceTimersByTimeAsync(700);

    expect(store.storage.writtenKeyLists).toHaveLength(2);
    expect(listReadings(await launchStore(store.storage))).toHaveLength(3);
  });

  it("resolves waitForFlush only after the last change is written", async () => {
    const store = await launchWithSlowWrites();
    const onFlushed = jest.fn();
    addReading(store, "first");
    await jest.advanceTimersByTimeAsync(100);
    addReading(store, "second");

    store.actions.waitForFlush().then(onFlushed);

    await jest.advanceTimersByTimeAsync(899);
    expect(onFlushed).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onFlushed).toHaveBeenCalledWith(true);
  });
});

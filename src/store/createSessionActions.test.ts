import { buildReading, buildSession, buildStudyTree } from "../../dev/builders";
import {
  launchStoreWithStudies,
  listReadings,
  listStudyTrees,
  relaunchStore,
} from "../../dev/testing/storeHarness";

const NEW_READING = buildReading({ id: "new", elementId: "A" });

function launchWithReadings(readingCount = 2) {
  const elements = [{ id: "A", readings: Array(readingCount).fill(5_000) }, { id: "B" }];
  return launchStoreWithStudies(
    buildStudyTree({ operations: [{ id: "operation", elements, sessions: [{ id: "session" }] }] }),
  );
}

function getOperationTree(store) {
  return listStudyTrees(store)[0].operationTrees[0];
}

function listReadingIdsByElement(store) {
  return getOperationTree(store).elementTrees.map(({ readings }) => readings.map(({ id }) => id));
}

describe("sessions", () => {
  it("loads a session that was running at a kill as paused", async () => {
    const store = await launchWithReadings();

    store.actions.saveSession("study", buildSession({ state: "running" }));

    expect(getOperationTree(await relaunchStore(store)).sessions).toMatchObject([
      { id: "session", state: "paused" },
    ]);
  });

  it("sorts sessions by start time", async () => {
    const store = await launchWithReadings();

    store.actions.saveSession(
      "study",
      buildSession({ id: "earlier", startedAt: "2026-05-01T00:00:00Z" }),
    );

    expect(getOperationTree(store).sessions).toMatchObject([{ id: "earlier" }, { id: "session" }]);
  });

  it("deletes a session with its readings and no others", async () => {
    const store = await launchWithReadings();
    store.actions.saveSession("study", buildSession({ id: "other" }));
    store.actions.changeReadings("study", {
      savedReadings: [{ ...NEW_READING, sessionId: "other" }],
    });

    store.actions.deleteSession("study", "session");
    await store.actions.waitForFlush();

    expect(listReadingIdsByElement(store)).toEqual([["new"], []]);
    expect(JSON.parse(store.storage.entries.get("readings"))).toMatchObject([{ id: "new" }]);
  });
});

describe("changeReadings", () => {
  it("replaces a reading at its index", async () => {
    const store = await launchWithReadings();
    const [firstReading] = listReadings(store);

    store.actions.changeReadings("study", { savedReadings: [{ ...firstReading, flagged: true }] });

    expect(listReadings(store).map(({ flagged }) => flagged)).toEqual([true, false]);
  });

  it("moves a reading to another element", async () => {
    const store = await launchWithReadings();
    const [firstReading] = listReadings(store);

    store.actions.changeReadings("study", { savedReadings: [{ ...firstReading, elementId: "B" }] });

    const expectedIds = [["A-reading-2"], ["A-reading-1"]];
    expect(listReadingIdsByElement(store)).toEqual(expectedIds);
    expect(listReadingIdsByElement(await relaunchStore(store))).toEqual(expectedIds);
  });

  it("deletes a reading by id when the given copy has a stale elementId", async () => {
    const store = await launchWithReadings();
    const [firstReading] = listReadings(store);

    store.actions.changeReadings("study", {
      deletedReadings: [{ ...firstReading, elementId: "B" }],
    });

    expect(listReadingIdsByElement(store)).toEqual([["A-reading-2"], []]);
  });

  it("keeps the identity of the other elements' trees", async () => {
    const store = await launchWithReadings();
    const otherTree = getOperationTree(store).elementTrees[1];

    store.actions.changeReadings("study", { savedReadings: [NEW_READING] });

    expect(getOperationTree(store).elementTrees[1]).toBe(otherTree);
  });

  it("writes only the last readings page for a tap", async () => {
    const { actions, storage } = await launchWithReadings(450);

    actions.changeReadings("study", { savedReadings: [NEW_READING] });
    await actions.waitForFlush();

    expect(storage.writtenKeyLists).toEqual([["readings:2"]]);
  });

  it("advances updatedAt when it is five minutes old", async () => {
    const store = await launchWithReadings();
    store.clock.advanceTime(300_000);

    store.actions.changeReadings("study", { savedReadings: [NEW_READING] });

    expect(listStudyTrees(await relaunchStore(store))[0].study.updatedAt).toBe(
      "2027-01-10T08:20:00.000Z",
    );
  });

  it.each([
    { durationMs: 49 },
    { durationMs: 14_400_001 },
    { durationMs: 100.5 },
    { sessionId: "unsaved" },
    { elementId: "unknown" },
  ])("rejects the whole change when one reading has %j", async (overrides) => {
    const store = await launchWithReadings();
    const savedReadings = [NEW_READING, { ...NEW_READING, id: "invalid", ...overrides }];

    expect(() => store.actions.changeReadings("study", { savedReadings })).toThrow(RangeError);
    expect(listReadings(await relaunchStore(store))).toHaveLength(2);
  });

  it("rejects the 20,001st reading", async () => {
    const { actions } = await launchWithReadings(20_000);

    expect(() => actions.changeReadings("study", { savedReadings: [NEW_READING] })).toThrow(
      "reading count must be at most 20000, received 20001",
    );
  });

  it("edits a reading in a study that is at the limit", async () => {
    const store = await launchWithReadings(20_000);

    store.actions.changeReadings("study", {
      savedReadings: [{ ...listReadings(store)[0], flagged: true }],
    });

    expect(listReadings(store)[0].flagged).toBe(true);
  });
});

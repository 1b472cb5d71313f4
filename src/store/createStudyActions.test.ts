import { buildStudyTree } from "../../dev/builders";
import {
  launchStore,
  launchStoreWithStudies,
  listReadings,
  listStudyTrees,
  relaunchStore,
} from "../../dev/testing/storeHarness";

const PHOTO_URI = "photos/sample-shoe.jpg";
const FIELDS = { title: "Lasting", unit: "pairs", defaultRating: 100, defaultAllowance: 15 };
const COPY_OPTIONS = { title: "Copy", includesReadings: true };

function launchWithTimedStudy() {
  return launchStoreWithStudies(
    buildStudyTree({
      photoUri: PHOTO_URI,
      operations: [
        {
          sessions: [{ state: "paused" }],
          elements: [{ readings: [10_000, 12_000] }, { readings: [3_000] }],
        },
      ],
    }),
  );
}

describe("createStudy", () => {
  it("stores the study with its creation time", async () => {
    const store = await launchStore();

    store.actions.createStudy(FIELDS);

    const timestamp = "2027-01-10T08:15:00.000Z";
    expect(listStudyTrees(await relaunchStore(store))).toEqual([
      {
        study: { ...FIELDS, id: "id-1", createdAt: timestamp, updatedAt: timestamp },
        operationTrees: [],
      },
    ]);
  });

  it.each([
    ["an empty title", { title: "" }],
    ["a title of 121 characters", { title: "x".repeat(121) }],
    ["a product of 121 characters", { product: "x".repeat(121) }],
    ["a station of 121 characters", { station: "x".repeat(121) }],
    ["a unit of 21 characters", { unit: "x".repeat(21) }],
    ["notes of 2,001 characters", { notes: "x".repeat(2_001) }],
    ["a rating of 151", { defaultRating: 151 }],
    ["an allowance of NaN", { defaultAllowance: Number.NaN }],
  ])("rejects %s and stores nothing", async (_, overrides) => {
    const store = await launchStore();

    expect(() => store.actions.createStudy({ ...FIELDS, ...overrides })).toThrow(RangeError);
    expect(listStudyTrees(await relaunchStore(store))).toEqual([]);
  });

  it("round-trips a title of 120 emoji and notes with control characters", async () => {
    const store = await launchStore();
    const fields = { ...FIELDS, title: "👟".repeat(120), notes: 'a\n"b"\\\u0000\u2028' };

    store.actions.createStudy(fields);

    expect(listStudyTrees(await relaunchStore(store))[0].study).toMatchObject(fields);
  });
});

describe("updateStudy", () => {
  it("advances updatedAt and keeps createdAt", async () => {
    const store = await launchWithTimedStudy();
    store.clock.advanceTime(1_000);

    store.actions.updateStudy("study", FIELDS);

    expect(listStudyTrees(await relaunchStore(store))[0].study).toEqual({
      ...FIELDS,
      id: "study",
      createdAt: "2027-01-10T08:15:00.000Z",
      updatedAt: "2027-01-10T08:15:01.000Z",
    });
  });

  it("keeps an unchanged photo", async () => {
    const { actions, photos } = await launchWithTimedStudy();

    actions.updateStudy("study", { ...FIELDS, photoUri: PHOTO_URI });
    await actions.waitForFlush();

    expect(photos.files.has(PHOTO_URI)).toBe(true);
  });

  it("deletes a removed photo only after the study is written", async () => {
    const { actions, photos, storage } = await launchWithTimedStudy();
    storage.isDiskFull = true;

    actions.updateStudy("study", FIELDS);
    await actions.waitForFlush();
    expect(photos.files.has(PHOTO_URI)).toBe(true);

    storage.isDiskFull = false;
    await actions.waitForFlush();
    expect(photos.files.has(PHOTO_URI)).toBe(false);
  });
});

describe("deleteStudy", () => {
  it("leaves no record and no photo", async () => {
    const { actions, photos, storage } = await launchWithTimedStudy();

    await actions.deleteStudy("study");

    expect(storage.copyEntries()).toMatchObject({
      studies: "[]",
      operations: "[]",
      elements: "[]",
      sessions: "[]",
      readings: "[]",
    });
    expect(photos.files.has(PHOTO_URI)).toBe(false);
  });

  it("writes the study's page, and then all its child records in one write", async () => {
    const { actions, storage } = await launchWithTimedStudy();

    await actions.deleteStudy("study");

    expect(storage.writtenKeyLists).toEqual([
      ["studies"],
      ["operations", "elements", "sessions", "readings"],
    ]);
  });

  it("keeps the stored study whole while its write fails, and completes on a retry", async () => {
    const store = await launchWithTimedStudy();
    store.storage.isDiskFull = true;

    await store.actions.deleteStudy("study");
    expect(listReadings(await relaunchStore(store))).toHaveLength(3);
    expect(store.photos.files.has(PHOTO_URI)).toBe(true);

    store.storage.isDiskFull = false;
    await store.actions.waitForFlush();
    expect(store.storage.entries.get("readings")).toBe("[]");
    expect(store.photos.files.has(PHOTO_URI)).toBe(false);
  });

  it("succeeds when the photo cannot be deleted", async () => {
    const store = await launchWithTimedStudy();
    store.photos.deletePhoto = () => Promise.reject(new Error("EACCES"));

    await store.actions.deleteStudy("study");

    expect(listStudyTrees(await relaunchStore(store))).toEqual([]);
  });
});

describe("duplicateStudy", () => {
  it("keeps the copy when the original is deleted", async () => {
    const store = await launchWithTimedStudy();

    await store.actions.duplicateStudy("study", COPY_OPTIONS);
    await store.actions.deleteStudy("study");

    const relaunched = await relaunchStore(store);
    expect(listStudyTrees(relaunched).map(({ study }) => study.title)).toEqual(["Copy"]);
    expect(listReadings(relaunched).map(({ durationMs }) => durationMs)).toEqual([
      10_000, 12_000, 3_000,
    ]);
  });

  it("gives the copy its own photo file", async () => {
    const { actions, photos } = await launchWithTimedStudy();
    const originalContent = photos.files.get(PHOTO_URI);

    const copy = await actions.duplicateStudy("study", COPY_OPTIONS);
    await actions.deleteStudy("study");

    expect(photos.listCreatedPhotoUris()).toEqual([copy.photoUri]);
    expect(photos.files.get(copy.photoUri)).toBe(originalContent);
  });

  it("copies a study whose photo file is missing", async () => {
    const { actions, photos } = await launchWithTimedStudy();
    photos.files.delete(PHOTO_URI);

    const copy = await actions.duplicateStudy("study", COPY_OPTIONS);

    expect(copy.photoUri).toBeUndefined();
  });

  it("copies only operations and elements when includesReadings is false", async () => {
    const store = await launchWithTimedStudy();

    await store.actions.duplicateStudy("study", { title: "Copy", includesReadings: false });

    expect(listStudyTrees(await relaunchStore(store))[1].operationTrees).toMatchObject([
      {
        sessions: [],
        elementTrees: [
          { element: { name: "Element 1" }, readings: [] },
          { element: { name: "Element 2" }, readings: [] },
        ],
      },
    ]);
  });

  it("leaves an unfinished session resumable in the original only", async () => {
    const store = await launchWithTimedStudy();

    await store.actions.duplicateStudy("study", COPY_OPTIONS);

    const states = listStudyTrees(store).map(
      ({ operationTrees }) => operationTrees[0].sessions[0].state,
    );
    expect(states).toEqual(["paused", "finished"]);
  });

  it("writes the child records before the study's page", async () => {
    const { actions, storage } = await launchWithTimedStudy();

    await actions.duplicateStudy("study", COPY_OPTIONS);

    expect(storage.writtenKeyLists).toEqual([
      ["operations", "elements", "sessions", "readings"],
      ["studies"],
    ]);
  });

  it("does not store a copy that is deleted before its write succeeds", async () => {
    const store = await launchWithTimedStudy();
    store.storage.isDiskFull = true;
    const copy = await store.actions.duplicateStudy("study", COPY_OPTIONS);

    await store.actions.deleteStudy(copy.id);
    store.storage.isDiskFull = false;

    expect(listStudyTrees(await relaunchStore(store)).map(({ study }) => study.id)).toEqual([
      "study",
    ]);
    expect(JSON.parse(store.storage.entries.get("readings"))).toHaveLength(3);
  });
});

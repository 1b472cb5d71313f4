import { buildStudyTree } from "../../dev/builders";
import {
  launchStoreWithStudies,
  listStudyTrees,
  relaunchStore,
} from "../../dev/testing/storeHarness";

function launchWithOperations() {
  const operations = ["A", "B", "C"].map((name) => ({
    id: name,
    name,
    elements: [{ readings: [1_000] }],
  }));
  return launchStoreWithStudies(buildStudyTree({ operations }));
}

async function listStoredNames(store) {
  const [studyTree] = listStudyTrees(await relaunchStore(store));
  return studyTree.operationTrees.map(({ operation }) => operation.name);
}

it("adds an operation last, also after earlier ones were deleted", async () => {
  const store = await launchWithOperations();
  store.actions.deleteOperation("study", "A");
  store.actions.deleteOperation("study", "B");

  store.actions.addOperation("study", "D");

  expect(await listStoredNames(store)).toEqual(["C", "D"]);
});

it("updates only the given fields", async () => {
  const store = await launchWithOperations();

  store.actions.updateOperation("study", "B", { skipsPeriodicElements: true });

  const [studyTree] = listStudyTrees(await relaunchStore(store));
  expect(studyTree.operationTrees[1].operation).toMatchObject({
    name: "B",
    skipsPeriodicElements: true,
  });
});

it.each([
  ["A", 2, ["B", "C", "A"]],
  ["C", 0, ["C", "A", "B"]],
  ["B", 1, ["A", "B", "C"]],
])("moves %s to index %i", async (operationId, targetIndex, expectedNames) => {
  const store = await launchWithOperations();

  store.actions.moveOperation("study", operationId, targetIndex);

  expect(await listStoredNames(store)).toEqual(expectedNames);
});

it.each([-1, 3, 0.5])("rejects the target index %d", async (targetIndex) => {
  const { actions } = await launchWithOperations();

  expect(() => actions.moveOperation("study", "A", targetIndex)).toThrow(RangeError);
});

it("deletes an operation's elements, sessions and readings with it", async () => {
  const { actions, storage } = await launchWithOperations();

  actions.deleteOperation("study", "B");
  await actions.waitForFlush();

  const recordCounts = ["operations", "elements", "sessions", "readings"].map(
    (key) => JSON.parse(storage.entries.get(key)).length,
  );
  expect(recordCounts).toEqual([2, 2, 2, 2]);
});

it("rejects a name of 61 characters", async () => {
  const { actions } = await launchWithOperations();

  expect(() => actions.addOperation("study", "x".repeat(61))).toThrow(
    "name length must be at most 60, received 61",
  );
});

it("rejects the 201st operation", async () => {
  const operations = Array.from({ length: 199 }, () => ({}));
  const { actions } = await launchStoreWithStudies(buildStudyTree({ operations }));
  actions.addOperation("study", "200th");

  expect(() => actions.addOperation("study", "201st")).toThrow(
    "operation count must be at most 200, received 201",
  );
});

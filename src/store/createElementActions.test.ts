import { buildStudyTree } from "../../dev/builders";
import {
  launchStoreWithStudies,
  listStudyTrees,
  relaunchStore,
} from "../../dev/testing/storeHarness";

const FIELDS = { name: "C", frequencyN: 1, excluded: false };

function launchWithElements() {
  const elements = [
    {
      id: "A",
      name: "A",
      rating: 110,
      readings: [{ sessionId: "shared" }, { sessionId: "only-A" }],
    },
    { id: "B", name: "B", readings: [{ sessionId: "shared" }] },
  ];
  const sessions = [{ id: "shared" }, { id: "only-A" }];
  return launchStoreWithStudies(
    buildStudyTree({ operations: [{ id: "operation", elements, sessions }] }),
  );
}

async function getStoredOperationTree(store) {
  return listStudyTrees(await relaunchStore(store))[0].operationTrees[0];
}

it("stores the order of added and moved elements", async () => {
  const store = await launchWithElements();

  const element = store.actions.addElement("study", "operation", FIELDS);
  store.actions.moveElement("study", element.id, 1);

  const { elementTrees } = await getStoredOperationTree(store);
  expect(elementTrees.map((elementTree) => elementTree.element.name)).toEqual(["A", "C", "B"]);
});

it("clears an omitted rating and keeps an allowance of 0", async () => {
  const store = await launchWithElements();

  store.actions.updateElement("study", "A", { ...FIELDS, allowance: 0 });

  const { elementTrees } = await getStoredOperationTree(store);
  expect(elementTrees[0].element).toEqual({
    ...FIELDS,
    id: "A",
    operationId: "operation",
    order: 0,
    allowance: 0,
  });
});

it("deletes an element's readings with it", async () => {
  const { actions, storage } = await launchWithElements();

  actions.deleteElement("study", "A");
  await actions.waitForFlush();

  expect(JSON.parse(storage.entries.get("readings"))).toMatchObject([{ elementId: "B" }]);
});

it("deletes a session that held only the deleted element's readings", async () => {
  const store = await launchWithElements();

  store.actions.deleteElement("study", "A");

  expect((await getStoredOperationTree(store)).sessions).toMatchObject([{ id: "shared" }]);
});

it.each([
  { frequencyN: 0 },
  { frequencyN: 1.5 },
  { occurrenceCount: 101 },
  { rating: 49 },
  { name: "x".repeat(61) },
])("rejects %j and keeps the element", async (overrides) => {
  const store = await launchWithElements();

  expect(() => store.actions.updateElement("study", "A", { ...FIELDS, ...overrides })).toThrow(
    RangeError,
  );
  expect((await getStoredOperationTree(store)).elementTrees[0].element.name).toBe("A");
});

it("rejects the 101st element", async () => {
  const elements = Array.from({ length: 99 }, () => ({}));
  const { actions } = await launchStoreWithStudies(
    buildStudyTree({ operations: [{ id: "operation", elements }] }),
  );
  actions.addElement("study", "operation", FIELDS);

  expect(() => actions.addElement("study", "operation", FIELDS)).toThrow(
    "element count must be at most 100, received 101",
  );
});

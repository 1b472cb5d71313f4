import { buildStudyTree } from "../../dev/builders";
import { launchStoreWithStudies } from "../../dev/testing/storeHarness";

const STUDY_TREE = buildStudyTree({
  operations: [
    {
      id: "operation",
      sessions: [{ id: "session" }],
      elements: [{ id: "element", readings: [5_000] }],
    },
  ],
});

it.each([
  ["deleteStudy", ["study"]],
  ["deleteOperation", ["study", "operation"]],
  ["deleteElement", ["study", "element"]],
  ["deleteSession", ["study", "session"]],
])("does nothing on a second call to %s", async (actionName, recordIds) => {
  const { actions, getState } = await launchStoreWithStudies(STUDY_TREE);
  await actions[actionName](...recordIds);
  const stateAfterDeletion = getState();

  await actions[actionName](...recordIds);

  expect(getState()).toBe(stateAfterDeletion);
});

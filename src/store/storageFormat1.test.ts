import { FakeKeyValueStorage } from "../../dev/FakeKeyValueStorage";
// Installed apps hold this format. When a test fails, fix the code and leave the fixture as it is.
import fixture from "../../dev/fixtures/storageFormat1.json";
import { launchStore, listStudyTrees } from "../../dev/testing/storeHarness";

function launchOnFixture() {
  const entries = Object.entries(fixture).map(([key, value]) => [key, JSON.stringify(value)]);
  return launchStore(new FakeKeyValueStorage(Object.fromEntries(entries)));
}

it("opens every record of format 1 with every field", async () => {
  const { studies, operations, elements, sessions } = fixture;
  const [manualReading, videoReading] = fixture["readings:2"];

  expect(listStudyTrees(await launchOnFixture())).toEqual([
    {
      study: studies[0],
      operationTrees: [
        {
          operation: operations[1],
          sessions: [sessions[0], sessions[1]],
          elementTrees: [
            { element: elements[0], readings: fixture.readings },
            { element: elements[1], readings: [manualReading] },
          ],
        },
        {
          operation: operations[0],
          sessions: [{ ...sessions[2], state: "paused" }],
          elementTrees: [{ element: elements[2], readings: [videoReading] }],
        },
      ],
    },
    { study: studies[1], operationTrees: [] },
  ]);
});

it("opens the preferences and the entitlement of format 1 without a warning or a write", async () => {
  const { getState, storage } = await launchOnFixture();

  expect(getState()).toMatchObject({
    hasDamagedData: false,
    preferences: fixture.preferences,
    entitlement: fixture.entitlement,
  });
  expect(storage.writtenKeyLists).toEqual([]);
});

import { countStudyReadings } from "../src/domain/study/studyTreeQueries";
import { buildLargeDataset, buildLargeStudy } from "./largeDataset";
import { launchStoreWithStudies, listReadings } from "./testing/storeHarness";

it("builds exactly the requested number of valid readings", async () => {
  const store = await launchStoreWithStudies(...buildLargeDataset(5_000));

  expect(listReadings(store)).toHaveLength(5_000);
  expect(store.getState().hasDamagedData).toBe(false);
});

it("starts with the same study at every size", () => {
  expect(buildLargeDataset(5_000)[0]).toEqual(buildLargeDataset(1_000)[0]);
});

it("builds one study with exactly the requested number of readings", () => {
  expect(countStudyReadings(buildLargeStudy(3_000))).toBe(3_000);
});

import { buildStudyTree } from "../builders";
import { buildStoredEntries } from "../buildStoredEntries";
import { FakeKeyValueStorage } from "../FakeKeyValueStorage";
import { FakePhotos } from "../FakePhotos";
import type { Scenario } from "../Scenario";
import { SAMPLE_STUDIES } from "../sampleStudies";

const SLOW_READ_DELAY_MS = 20_000;
const RENDER_FAULT_DURATION_MS = 3_000;

function createStorageScenario(injectFault: (storage: FakeKeyValueStorage) => void): Scenario {
  return () => {
    const keyValueStorage = new FakeKeyValueStorage(
      buildStoredEntries({ studyTrees: SAMPLE_STUDIES }),
    );
    injectFault(keyValueStorage);
    return { services: { keyValueStorage } };
  };
}

/** Throws while the study list first renders, and then recovers so that Restart succeeds. */
class ThrowingPhotos extends FakePhotos {
  private hasFault = true;

  resolvePhotoUri(photoUri: string): string {
    if (!this.hasFault) return super.resolvePhotoUri(photoUri);
    setTimeout(() => {
      this.hasFault = false;
    }, RENDER_FAULT_DURATION_MS);
    throw new Error(`Injected render error for photoUri ${photoUri}`);
  }
}

export const appStatusScenarios: Record<string, Scenario> = {
  slowLoad: createStorageScenario((storage) => {
    storage.readDelayMs = SLOW_READ_DELAY_MS;
  }),
  storageUnreadable: createStorageScenario((storage) => {
    storage.isUnreadable = true;
  }),
  newerFormat: createStorageScenario((storage) => storage.entries.set("formatVersion", "2")),
  // The load repairs the missing `pageCounts`, so the first write fails at launch.
  writeFailed: createStorageScenario((storage) => {
    storage.entries.delete("pageCounts");
    storage.isDiskFull = true;
  }),
  writeFailedInTimer: () => {
    const studyTree = buildStudyTree({
      operations: [
        {
          id: "operation",
          name: "Stitch vamp",
          elements: [{ name: "Pick up and align" }, { name: "Sew" }],
        },
      ],
    });
    const keyValueStorage = new FakeKeyValueStorage(
      buildStoredEntries({ studyTrees: [studyTree] }),
    );
    keyValueStorage.isDiskFull = true;
    return {
      services: { keyValueStorage },
      routes: [{ name: "LiveTimer", params: { studyId: "study", operationId: "operation" } }],
    };
  },
  recordsSkipped: createStorageScenario(({ entries }) => {
    entries.set("readings", entries.get("readings")?.replace('"cycle":1,', '"cycle":null,') ?? "");
  }),
  unexpectedError: () => ({
    studyTrees: SAMPLE_STUDIES,
    services: { photos: new ThrowingPhotos() },
  }),
};

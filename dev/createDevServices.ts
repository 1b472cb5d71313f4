import { requireOptionalNativeModule } from "expo";
import { Platform } from "react-native";

import { createClock } from "../src/platform/createClock";
import { createNativeServices } from "../src/platform/native/createNativeServices";
import type { Services } from "../src/platform/Services";
import { createPreviewPhotos } from "./createPreviewPhotos";
import { createPreviewReportFiles } from "./createPreviewReportFiles";
import { createPreviewVideoPicker } from "./createPreviewVideoPicker";
import { FakeBilling } from "./FakeBilling";
import { FakeHaptics } from "./FakeHaptics";
import { FakeKeepAwake } from "./FakeKeepAwake";

function createBrowserServices(): Partial<Services> {
  return {
    haptics: new FakeHaptics(),
    keepAwake: new FakeKeepAwake(),
    photos: createPreviewPhotos(),
    reportFiles: createPreviewReportFiles(),
    videoPicker: createPreviewVideoPicker(),
  };
}

/** Returns the native adapters where they work, and fakes for the rest. */
export function createDevServices(scenarioServices: Partial<Services>): Services {
  const hasMonotonicClock = requireOptionalNativeModule("MonotonicClock") !== null;
  return createNativeServices({
    billing: new FakeBilling(),
    clock: hasMonotonicClock ? undefined : createClock(() => performance.now()),
    ...(Platform.OS === "web" && createBrowserServices()),
    ...scenarioServices,
  });
}

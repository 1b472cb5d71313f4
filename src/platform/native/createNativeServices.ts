import type { Services } from "../Services";
import { createNativeBilling } from "./createNativeBilling";
import { createNativeClock } from "./createNativeClock";
import { createNativeHaptics } from "./createNativeHaptics";
import { createNativeIdGenerator } from "./createNativeIdGenerator";
import { createNativeKeepAwake } from "./createNativeKeepAwake";
import { createNativeKeyValueStorage } from "./createNativeKeyValueStorage";
import { createNativeLocale } from "./createNativeLocale";
import { createNativePhotos } from "./createNativePhotos";
import { createNativeReportFiles } from "./createNativeReportFiles";
import { createNativeSystem } from "./createNativeSystem";
import { createNativeVideoPicker } from "./createNativeVideoPicker";
import { createNativeVideoPlayback } from "./createNativeVideoPlayback";

/** Returns the native adapter of each service that `overrides` does not supply. */
export function createNativeServices(overrides: Partial<Services> = {}): Services {
  return {
    billing: overrides.billing ?? createNativeBilling(),
    clock: overrides.clock ?? createNativeClock(),
    haptics: overrides.haptics ?? createNativeHaptics(),
    idGenerator: overrides.idGenerator ?? createNativeIdGenerator(),
    keepAwake: overrides.keepAwake ?? createNativeKeepAwake(),
    keyValueStorage: overrides.keyValueStorage ?? createNativeKeyValueStorage(),
    locale: overrides.locale ?? createNativeLocale(),
    photos: overrides.photos ?? createNativePhotos(),
    reportFiles: overrides.reportFiles ?? createNativeReportFiles(),
    system: overrides.system ?? createNativeSystem(),
    videoPicker: overrides.videoPicker ?? createNativeVideoPicker(),
    videoPlayback: overrides.videoPlayback ?? createNativeVideoPlayback(),
  };
}

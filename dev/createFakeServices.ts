import type { Services } from "../src/platform/Services";
import { FakeBilling } from "./FakeBilling";
import { FakeClock } from "./FakeClock";
import { FakeHaptics } from "./FakeHaptics";
import { FakeIdGenerator } from "./FakeIdGenerator";
import { FakeKeepAwake } from "./FakeKeepAwake";
import { FakeKeyValueStorage } from "./FakeKeyValueStorage";
import { FakeLocale } from "./FakeLocale";
import { FakePhotos } from "./FakePhotos";
import { FakeReportFiles } from "./FakeReportFiles";
import { FakeSystem } from "./FakeSystem";
import { FakeVideoPicker } from "./FakeVideoPicker";
import { FakeVideoPlayback } from "./FakeVideoPlayback";

export interface FakeServices extends Services {
  billing: FakeBilling;
  clock: FakeClock;
  haptics: FakeHaptics;
  keepAwake: FakeKeepAwake;
  keyValueStorage: FakeKeyValueStorage;
  locale: FakeLocale;
  photos: FakePhotos;
  reportFiles: FakeReportFiles;
  system: FakeSystem;
  videoPicker: FakeVideoPicker;
  videoPlayback: FakeVideoPlayback;
}

export function createFakeServices(storedEntries?: Record<string, string>): FakeServices {
  return {
    billing: new FakeBilling(),
    clock: new FakeClock(),
    haptics: new FakeHaptics(),
    idGenerator: new FakeIdGenerator(),
    keepAwake: new FakeKeepAwake(),
    keyValueStorage: new FakeKeyValueStorage(storedEntries),
    locale: new FakeLocale(),
    photos: new FakePhotos(),
    reportFiles: new FakeReportFiles(),
    system: new FakeSystem(),
    videoPicker: new FakeVideoPicker(),
    videoPlayback: new FakeVideoPlayback(),
  };
}

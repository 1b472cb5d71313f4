import type { BillingService } from "./BillingService";
import type { ClockService } from "./ClockService";
import type { HapticsService } from "./HapticsService";
import type { IdGenerator } from "./IdGenerator";
import type { KeepAwakeService } from "./KeepAwakeService";
import type { KeyValueStorage } from "./KeyValueStorage";
import type { LocaleService } from "./LocaleService";
import type { PhotoService } from "./PhotoService";
import type { ReportFileService } from "./ReportFileService";
import type { SystemService } from "./SystemService";
import type { VideoPickerService } from "./VideoPickerService";
import type { VideoPlaybackService } from "./VideoPlaybackService";

/** Everything that touches the device. The entry point passes it to `<App>`. */
export interface Services {
  billing: BillingService;
  clock: ClockService;
  haptics: HapticsService;
  idGenerator: IdGenerator;
  keepAwake: KeepAwakeService;
  keyValueStorage: KeyValueStorage;
  locale: LocaleService;
  photos: PhotoService;
  reportFiles: ReportFileService;
  system: SystemService;
  videoPicker: VideoPickerService;
  videoPlayback: VideoPlaybackService;
}

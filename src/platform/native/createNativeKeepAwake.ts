import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

import type { KeepAwakeService } from "../KeepAwakeService";

const WAKE_LOCK_TAG = "timer";

export function createNativeKeepAwake(): KeepAwakeService {
  return {
    acquireWakeLock() {
      void activateKeepAwakeAsync(WAKE_LOCK_TAG);
      return () => void deactivateKeepAwake(WAKE_LOCK_TAG);
    },
  };
}

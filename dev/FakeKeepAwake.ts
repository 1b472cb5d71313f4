import type { KeepAwakeService } from "../src/platform/KeepAwakeService";

export class FakeKeepAwake implements KeepAwakeService {
  wakeLockCount = 0;

  acquireWakeLock(): () => void {
    this.wakeLockCount += 1;
    return () => {
      this.wakeLockCount -= 1;
    };
  }
}

import type { SystemService } from "../src/platform/SystemService";

type ForegroundListener = (isForeground: boolean) => void;

export class FakeSystem implements SystemService {
  readonly appVersion = "1.0.0";
  openSettingsCount = 0;
  private readonly foregroundListeners = new Set<ForegroundListener>();

  async openAppSettings(): Promise<void> {
    this.openSettingsCount += 1;
  }

  addForegroundListener(listener: ForegroundListener): () => void {
    this.foregroundListeners.add(listener);
    return () => this.foregroundListeners.delete(listener);
  }

  setForeground(isForeground: boolean): void {
    for (const listener of this.foregroundListeners) listener(isForeground);
  }
}

import type { KeyValueStorage } from "../platform/KeyValueStorage";
import { compareKeysByWriteOrder } from "./storageFormat";

/** Coalesces changed keys into `multiSet` calls, one call at a time. */
export class WriteQueue {
  private readonly storage: KeyValueStorage;
  private readonly onWriteSettled: (isWritten: boolean) => void;
  private valueGettersByDirtyKey = new Map<string, () => unknown>();
  private pendingCallbacks: (() => void)[] = [];
  private activeFlush: Promise<boolean> | null = null;

  constructor(storage: KeyValueStorage, onWriteSettled: (isWritten: boolean) => void) {
    this.storage = storage;
    this.onWriteSettled = onWriteSettled;
  }

  /** `getValue` is called when the write starts, so a retry writes the current value. */
  markDirty(key: string, getValue: () => unknown): void {
    this.valueGettersByDirtyKey.set(key, getValue);
    this.flush();
  }

  /** Calls `callback` once every change made so far is written, after a retry if need be. */
  runAfterWrite(callback: () => void): void {
    this.pendingCallbacks.push(callback);
    this.flush();
  }

  /** Resolves to true when nothing is left to write, or to false when a write fails. */
  flush(): Promise<boolean> {
    // The microtask lets all the changes of one action, and of one event, share a write.
    this.activeFlush ??= Promise.resolve().then(() => this.writeUntilEmpty());
    return this.activeFlush;
  }

  private async writeUntilEmpty(): Promise<boolean> {
    try {
      while (this.valueGettersByDirtyKey.size > 0 || this.pendingCallbacks.length > 0) {
        const callbackCount = this.pendingCallbacks.length;
        if (this.valueGettersByDirtyKey.size > 0) {
          const isWritten = await this.writeDirtyKeys();
          this.onWriteSettled(isWritten);
          if (!isWritten) return false;
        }
        for (const callback of this.pendingCallbacks.splice(0, callbackCount)) callback();
      }
      return true;
    } finally {
      this.activeFlush = null;
    }
  }

  private async writeDirtyKeys(): Promise<boolean> {
    const batch = [...this.valueGettersByDirtyKey];
    this.valueGettersByDirtyKey.clear();
    batch.sort(([firstKey], [secondKey]) => compareKeysByWriteOrder(firstKey, secondKey));
    try {
      await this.storage.multiSet(
        batch.map(([key, getValue]) => [key, JSON.stringify(getValue())]),
      );
      return true;
    } catch {
      this.valueGettersByDirtyKey = new Map([...batch, ...this.valueGettersByDirtyKey]);
      return false;
    }
  }
}

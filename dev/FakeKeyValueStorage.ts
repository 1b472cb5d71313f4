import type { KeyValueStorage } from "../src/platform/KeyValueStorage";

/** Android's CursorWindow size. A larger value is written without an error and cannot be read. */
const MAX_READABLE_VALUE_LENGTH = 2 * 1024 * 1024;

type Entry = [key: string, value: string];

function waitForDelay(delayMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}

/** In-memory storage with the faults of AsyncStorage on a phone. Each fault is off by default. */
export class FakeKeyValueStorage implements KeyValueStorage {
  /** Delete a key to make it read as null, as it does on iOS when its file is lost. */
  readonly entries: Map<string, string>;
  /** The keys of each `multiSet` call, in call order. */
  readonly writtenKeyLists: string[][] = [];

  /** `getItem` rejects for these keys. */
  readonly unreadableKeys = new Set<string>();
  /** `getItem` rejects for every key. */
  isUnreadable = false;
  /** `multiSet` stores nothing and rejects. */
  isDiskFull = false;
  /** `multiSet` stores only the entries that this returns, and rejects when it omits any. */
  selectStoredEntries: (entries: Entry[]) => Entry[] = (entries) => entries;
  readDelayMs = 0;
  writeDelayMs = 0;

  constructor(entries: Record<string, string> = {}) {
    this.entries = new Map(Object.entries(entries));
  }

  async getItem(key: string): Promise<string | null> {
    const value = this.entries.get(key) ?? null;
    if (this.readDelayMs > 0) await waitForDelay(this.readDelayMs);
    if (this.isUnreadable || this.unreadableKeys.has(key)) {
      throw new Error(`Failed to read key ${key}`);
    }
    if (value !== null && value.length > MAX_READABLE_VALUE_LENGTH) {
      throw new Error(`Row too big to fit into CursorWindow: key ${key}, length ${value.length}`);
    }
    return value;
  }

  async multiSet(entries: Entry[]): Promise<void> {
    this.writtenKeyLists.push(entries.map(([key]) => key));
    if (this.writeDelayMs > 0) await waitForDelay(this.writeDelayMs);
    if (this.isDiskFull) throw new Error("database or disk is full (code 13 SQLITE_FULL)");

    const storedEntries = this.selectStoredEntries(entries);
    for (const [key, value] of storedEntries) this.entries.set(key, value);
    if (storedEntries.length < entries.length) {
      throw new Error(`multiSet stored ${storedEntries.length} of ${entries.length} entries`);
    }
  }

  /** Returns what a relaunch would find, for the constructor of another instance. */
  copyEntries(): Record<string, string> {
    return Object.fromEntries(this.entries);
  }
}

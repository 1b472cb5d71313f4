export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  /** Atomic on Android only: on iOS a failure can leave some of the entries written. */
  multiSet(entries: [key: string, value: string][]): Promise<void>;
}

import type { WriteQueue } from "./WriteQueue";

interface StoredValueOptions<Value> {
  key: string;
  /** Undefined when the key is absent or damaged. */
  value: Value | undefined;
  isDamaged: boolean;
  writeQueue: WriteQueue;
}

/** A key that holds a single record. While it is damaged, a saved value stays in memory. */
export class StoredValue<Value> {
  value: Value | undefined;
  isDamaged: boolean;
  private readonly key: string;
  private readonly writeQueue: WriteQueue;

  constructor(options: StoredValueOptions<Value>) {
    this.value = options.value;
    this.isDamaged = options.isDamaged;
    this.key = options.key;
    this.writeQueue = options.writeQueue;
  }

  saveValue(value: Value): void {
    this.value = value;
    if (!this.isDamaged) this.writeQueue.markDirty(this.key, () => value);
  }

  /** Overwrites a damaged key with `value`, and leaves an intact key as it is. */
  replaceDamagedValue(value: Value): void {
    if (!this.isDamaged) return;
    this.isDamaged = false;
    this.saveValue(value);
  }
}

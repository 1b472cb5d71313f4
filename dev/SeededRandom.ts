import { v4 as buildUuid } from "uuid";

/** A deterministic generator (32-bit xorshift), for data that must be the same on every run. */
export class SeededRandom {
  private state: number;

  constructor(seed: number) {
    this.state = Math.imul(seed, 0x9e3779b1) | 1;
  }

  /** Returns a number in [0, 1). */
  drawFraction(): number {
    this.state ^= this.state << 13;
    this.state ^= this.state >>> 17;
    this.state ^= this.state << 5;
    return (this.state >>> 0) / 2 ** 32;
  }

  /** Both bounds are inclusive. */
  drawInteger(min: number, max: number): number {
    return min + Math.floor(this.drawFraction() * (max - min + 1));
  }

  drawBoolean(probability: number): boolean {
    return this.drawFraction() < probability;
  }

  drawItem<Item>(items: readonly Item[]): Item {
    const item = items[this.drawInteger(0, items.length - 1)];
    if (item === undefined) throw new RangeError("items must not be empty");
    return item;
  }

  generateId(): string {
    const random = new Uint8Array(16);
    for (let index = 0; index < random.length; index += 1)
      random[index] = this.drawFraction() * 256;
    return buildUuid({ random });
  }
}

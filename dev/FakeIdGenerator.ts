import type { IdGenerator } from "../src/platform/IdGenerator";

export class FakeIdGenerator implements IdGenerator {
  private idCount = 0;

  generateId(): string {
    this.idCount += 1;
    return `id-${this.idCount}`;
  }
}

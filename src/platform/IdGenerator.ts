export interface IdGenerator {
  generateId(): string;
}

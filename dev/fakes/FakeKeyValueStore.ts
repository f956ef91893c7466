import type { KeyValueStore } from "../../src/core/platform/dependencies";

export class FakeKeyValueStore implements KeyValueStore {
  readonly values = new Map<string, string>();
  isReadOnly = false;

  async getItem(key: string): Promise<string | null> {
    return this.values.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    if (this.isReadOnly) {
      throw new Error(`Cannot write key "${key}": the disk is full`);
    }
    this.values.set(key, value);
  }
}

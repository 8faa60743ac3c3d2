import type { KeyValueStorage } from '@/core/storage/key-value-storage';

export class MemoryStorage implements KeyValueStorage {
  readonly items = new Map<string, string>();
  /** A write to a key that matches fails, as on a full disk. */
  failingKeyPattern: RegExp | null = null;

  async getItem(key: string) {
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string) {
    await this.multiSet([[key, value]]);
  }

  async getAllKeys() {
    return [...this.items.keys()];
  }

  async multiSet(entries: [string, string][]) {
    if (entries.some(([key]) => this.failingKeyPattern?.test(key)))
      throw new Error('database or disk is full');
    entries.forEach(([key, value]) => this.items.set(key, value));
  }

  async multiRemove(keys: readonly string[]) {
    keys.forEach((key) => this.items.delete(key));
  }
}

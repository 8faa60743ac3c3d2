import type { KeyValueStorage } from '@/core/storage/key-value-storage';

export class MemoryStorage implements KeyValueStorage {
  readonly items = new Map<string, string>();
  /** A write to a key that matches fails, as on a full disk. */
  failingKeyPattern: RegExp | null = null;

  /** Total characters that fit. A `multiSet` keeps the entries that it wrote before reaching it. */
  capacity = Infinity;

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
    for (const [key, value] of entries) {
      const otherValues = [...this.items].flatMap((entry) => (entry[0] === key ? [] : entry[1]));
      if (otherValues.join('').length + value.length > this.capacity)
        throw new Error('quota exceeded');
      this.items.set(key, value);
    }
  }

  async multiRemove(keys: readonly string[]) {
    keys.forEach((key) => this.items.delete(key));
  }
}

import type {
  KeyValueStorage,
  Tabs,
} from '../../../app/src/sync/KeyValueStorage';

/** One run of the app's use of `values`. Once it has crashed, nothing of it gets through. */
export class MemoryStorage implements KeyValueStorage {
  /** How many more writes succeed before the app crashes. */
  writesLeft = Infinity;
  /** In characters. */
  capacity = Infinity;
  crashed = false;
  writes = 0;

  constructor(
    readonly values = new Map<string, string>(),
    readonly tabs?: Tabs,
  ) {}

  get size(): number {
    return [...this.values.values()].reduce((n, text) => n + text.length, 0);
  }

  async keys(prefix: string): Promise<string[]> {
    // Real storage lists keys in no useful order.
    return [...this.values.keys()]
      .filter((key) => key.startsWith(prefix))
      .sort();
  }

  async read(keys: readonly string[]): Promise<(string | null)[]> {
    return keys.map((key) => this.values.get(key) ?? null);
  }

  async write(key: string, value: string): Promise<void> {
    this.beforeWrite();
    const growth = value.length - (this.values.get(key)?.length ?? 0);
    if (this.capacity < Infinity && this.size + growth > this.capacity) {
      throw new Error('The disk is full');
    }
    // As on a phone, the text passes through UTF-8.
    this.values.set(key, Buffer.from(value).toString());
  }

  async remove(keys: readonly string[]): Promise<void> {
    for (const key of keys) {
      this.beforeWrite();
      this.values.delete(key);
    }
  }

  private beforeWrite(): void {
    if (this.writesLeft-- <= 0) this.crashed = true;
    if (this.crashed) throw new Error('The app has crashed');
    this.writes++;
  }
}

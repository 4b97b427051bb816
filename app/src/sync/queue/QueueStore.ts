import { dequal } from 'dequal';
import { compareText } from '@pbm/shared/dates/day';
import { getOrAdd } from '../getOrAdd';
import type { KeyValueStorage } from '../KeyValueStorage';
import type { Queued } from './Queued';

const FORMAT = 1;

interface StoredItem {
  format: number;
  changes: Queued[];
}

/** An item that cannot be read is passed over, and stays in storage. */
function decodeItem(text: string | null | undefined): Queued[] {
  try {
    const { format, changes } = JSON.parse(text ?? '') as StoredItem;
    return format === FORMAT ? changes : [];
  } catch {
    return [];
  }
}

/** The queue and the Not saved list, one key a save. Storage changes first, then memory. */
export class QueueStore {
  private readonly storage: KeyValueStorage;
  private readonly prefix: string;
  private items = new Map<string, Queued[]>();

  constructor(storage: KeyValueStorage, prefix: string) {
    this.storage = storage;
    this.prefix = `${prefix}queue/`;
  }

  /** Returns whether storage differed from memory. */
  async load(): Promise<boolean> {
    const texts = await this.storage.read(await this.storage.keys(this.prefix));
    const known = this.inOrder();
    this.items = new Map();
    for (const change of texts.flatMap(decodeItem)) {
      getOrAdd(this.items, change.item, () => []).push(change);
    }
    return !dequal(known, this.inOrder());
  }

  inOrder(): Queued[] {
    return Array.from(this.items.values())
      .flat()
      .sort((a, b) => a.place - b.place || compareText(a.key, b.key));
  }

  item(item: string): readonly Queued[] {
    return this.items.get(item) ?? [];
  }

  async put(item: string, changes: Queued[]): Promise<void> {
    if (changes.length === 0) {
      await this.storage.remove([this.prefix + item]);
      this.items.delete(item);
      return;
    }
    const stored: StoredItem = { format: FORMAT, changes };
    await this.storage.write(this.prefix + item, JSON.stringify(stored));
    this.items.set(item, changes);
  }

  /** Passes each of `changes` through `revise`, an item at a time in their order. Null removes one. */
  async revise(
    changes: readonly Queued[],
    revise: (change: Queued) => Queued | null,
  ): Promise<void> {
    const keys = new Set(changes.map(({ key }) => key));
    for (const item of new Set(changes.map((change) => change.item))) {
      // Another tab may have changed the item since it was loaded.
      const [text] = await this.storage.read([this.prefix + item]);
      const revised = decodeItem(text).flatMap((change) =>
        keys.has(change.key) ? (revise(change) ?? []) : change,
      );
      await this.put(item, revised);
    }
  }

  remove(changes: readonly Queued[]): Promise<void> {
    return this.revise(changes, () => null);
  }
}

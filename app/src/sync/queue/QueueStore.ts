import { dequal } from 'dequal';
import type { KeyValueStorage } from '../KeyValueStorage';
import { inQueueOrder, type QueuedSave } from './QueuedSave';
import type { Format1Change } from './upgradeQueue';

const FORMAT = 2;

interface Stored {
  format?: number;
  save?: QueuedSave;
  changes?: Format1Change[];
}

/** A value that cannot be read is passed over, and stays in storage. */
function decode(text: string | null): Stored {
  try {
    return { ...(JSON.parse(text ?? '') as Stored) };
  } catch {
    return {};
  }
}

const saveIn = ({ format, save }: Stored): QueuedSave[] =>
  format === FORMAT && save ? [save] : [];

/** The queue and the Not saved list, one key a save. Storage changes first, then memory. */
export class QueueStore {
  /** What the last load found in format 1, for `upgradeQueue`. */
  format1: Format1Change[] = [];
  private readonly prefix: string;
  private saves = new Map<string, QueuedSave>();
  private lastPlace = 0;

  constructor(
    private readonly storage: KeyValueStorage,
    prefix: string,
  ) {
    this.prefix = `${prefix}queue/`;
  }

  /** Returns whether storage differed from memory. */
  async load(): Promise<boolean> {
    const texts = await this.storage.read(await this.storage.keys(this.prefix));
    const stored = texts.map(decode);
    const known = this.inOrder();
    this.saves = new Map();
    for (const save of stored.flatMap(saveIn)) this.hold(save);
    this.format1 = stored.flatMap(({ format, changes = [] }) =>
      format === 1 ? changes : [],
    );
    return !dequal(known, this.inOrder());
  }

  inOrder(): QueuedSave[] {
    return Array.from(this.saves.values()).sort(inQueueOrder);
  }

  get(key: string): QueuedSave | undefined {
    return this.saves.get(key);
  }

  /** A place behind every save. Places follow the clock, so that tabs keep their order too. */
  nextPlace(now: number): number {
    this.lastPlace = Math.max(Math.floor(now), this.lastPlace + 1);
    return this.lastPlace;
  }

  async put(save: QueuedSave): Promise<void> {
    const stored: Stored = { format: FORMAT, save };
    await this.storage.write(this.prefix + save.key, JSON.stringify(stored));
    this.hold(save);
  }

  /** Stores what `revise` makes of each of `saves`, in their order. One that has gone since stays gone. */
  async revise(
    saves: readonly Pick<QueuedSave, 'key'>[],
    revise: (save: QueuedSave) => QueuedSave,
  ): Promise<void> {
    // Another tab may have changed them since they were loaded.
    const texts = await this.storage.read(this.keysOf(saves));
    for (const save of texts.map(decode).flatMap(saveIn)) {
      await this.put(revise(save));
    }
  }

  async remove(saves: readonly Pick<QueuedSave, 'key'>[]): Promise<void> {
    if (saves.length === 0) return;
    await this.storage.remove(this.keysOf(saves));
    for (const { key } of saves) this.saves.delete(key);
  }

  private keysOf(saves: readonly Pick<QueuedSave, 'key'>[]): string[] {
    return saves.map(({ key }) => this.prefix + key);
  }

  private hold(save: QueuedSave): void {
    this.saves.set(save.key, save);
    this.lastPlace = Math.max(this.lastPlace, save.place);
  }
}

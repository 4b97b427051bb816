import { later } from '@pbm/shared/helpers/dates/day';
import type { User } from '@pbm/shared/model/records/types';
import { CacheStore, type Manifest } from './cache/CacheStore';
import type { Layer } from './cache/Layer';
import { Replica } from './cache/Replica';
import type { Clock } from './Clock';
import type { KeyValueStorage } from './KeyValueStorage';
import { replay, type Planning } from './queue/layWrite';
import type { QueuedSave } from './queue/QueuedSave';
import { QueueStore } from './queue/QueueStore';
import { QueueSummary } from './queue/QueueSummary';
import { upgradeQueue } from './queue/upgradeQueue';
import { StorageTurns } from './StorageTurns';
import type { Studio } from './Studio';
import { StudioView } from './view/StudioView';

export interface LocalOptions extends Planning {
  storage: KeyValueStorage;
  prefix: string;
  user: User;
}

/** Keeps what screens see in step with one account's cache and queue on this device. */
export class LocalStudio {
  readonly cache: CacheStore;
  readonly queue: QueueStore;
  readonly turns: StorageTurns;
  readonly summary = new QueueSummary();
  readonly clock: Clock;
  readonly newId: () => string;
  manifest: Manifest | null = null;
  view: StudioView;
  studio: Studio;
  onChange = (): void => {};
  private readonly firstUser: User;

  constructor({ storage, prefix, user, clock, newId }: LocalOptions) {
    this.firstUser = user;
    this.clock = clock;
    this.newId = newId;
    this.cache = new CacheStore(storage, prefix);
    this.queue = new QueueStore(storage, prefix);
    this.turns = new StorageTurns(prefix, storage.tabs);
    this.view = new StudioView(new Replica(user));
    this.studio = this.view.studio(() => false);
  }

  get revision(): string {
    return this.manifest?.revision ?? '';
  }

  get hasWholeCache(): boolean {
    return this.manifest !== null && !this.view.replica.damaged;
  }

  get closed(): boolean {
    return this.turns.closed;
  }

  /** Every change to storage takes its turn here. */
  change<T>(job: () => Promise<T>): Promise<T> {
    return this.turns.change(job);
  }

  /** Reads storage: on opening, and after another tab has changed it. */
  load(): Promise<void> {
    return this.turns.read(async () => {
      const manifest = await this.cache.readManifest();
      let { replica } = this.view;
      if (manifest?.revision !== this.manifest?.revision) {
        replica = manifest
          ? await this.cache.readReplica(manifest)
          : new Replica(this.firstUser);
      }
      const hasChanged =
        (await this.queue.load()) || this.queue.format1.length > 0;
      this.manifest = manifest;
      await upgradeQueue(this, replica);
      if (hasChanged || replica !== this.view.replica) await this.show(replica);
      else this.onChange();
    });
  }

  noteRestoreSeen(): Promise<void> {
    return this.change(async () => {
      // Another tab may have stored a newer pull.
      const stored = await this.cache.readManifest();
      if (stored)
        await this.cache.writeManifest({ ...stored, restored: undefined });
      this.manifest &&= { ...this.manifest, restored: undefined };
      this.onChange();
    });
  }

  /** Whether a save shows, and the replica does not hold it yet. */
  isPending({ sent, refused }: QueuedSave): boolean {
    return !refused && (!sent || sent.revision === this.revision);
  }

  pending(): QueuedSave[] {
    return this.queue.inOrder().filter((save) => this.isPending(save));
  }

  /** From the last acknowledged save, or else from the last pull. */
  newestCursor(): string | undefined {
    const cursors = this.pending().flatMap(({ sent }) => sent?.cursor ?? []);
    return cursors.length > 0 ? cursors.reduce(later) : this.manifest?.cursor;
  }

  /** Shows one save, without replaying those before it. */
  showSaved(save: QueuedSave, layer: Layer): void {
    this.view.add(layer);
    this.summary.add(save);
    this.publish();
  }

  /** Lays the whole queue afresh over `replica`, which takes in `pulled` at the same moment. */
  async show(replica = this.view.replica, pulled?: Layer): Promise<void> {
    const pending = this.pending();
    const overlay = await replay(pulled ?? replica, pending, this);
    if (replica !== this.view.replica) this.view = new StudioView(replica);
    this.view.replace(overlay, pulled);
    this.summary.replace(this.queue.inOrder(), pending);
    this.publish();
  }

  private publish(): void {
    this.studio = this.view.studio((id) => this.summary.isPending(id));
    this.onChange();
  }
}

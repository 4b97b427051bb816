import { dequal } from 'dequal';
import type { Instant } from '@pbm/shared/dates/day';
import type { User } from '@pbm/shared/records/types';
import { CacheStore, type Manifest } from './cache/CacheStore';
import type { Layer } from './cache/Layer';
import { Replica } from './cache/Replica';
import type { Clock } from './Clock';
import type { KeyValueStorage } from './KeyValueStorage';
import { groupNotSaved } from './queue/groupNotSaved';
import { replay, type Planning } from './queue/layWrite';
import type { Queued } from './queue/Queued';
import { QueueStore } from './queue/QueueStore';
import type { Studio } from './Studio';
import type { NotSaved } from './StudioSync';
import { StudioView } from './view/StudioView';

export interface LocalOptions extends Planning {
  storage: KeyValueStorage;
  prefix: string;
  user: User;
}

/** One account's cache and queue on this device, and what screens see of them. */
export class LocalStudio {
  readonly cache: CacheStore;
  readonly queue: QueueStore;
  readonly clock: Clock;
  readonly newId: () => string;
  manifest: Manifest | null = null;
  view: StudioView;
  studio: Studio;
  notSaved: readonly NotSaved[] = [];
  pendingCount = 0;
  /** By record, the stamp of its last pending write. */
  pendingStamps = new Map<string, Instant>();
  /** The latest place given to a write. */
  lastPlace = 0;
  closed = false;
  onChange = (): void => {};
  private readonly options: LocalOptions;
  private lastTurn: Promise<unknown> = Promise.resolve();

  constructor(options: LocalOptions) {
    this.options = options;
    this.clock = options.clock;
    this.newId = options.newId;
    this.cache = new CacheStore(options.storage, options.prefix);
    this.queue = new QueueStore(options.storage, options.prefix);
    this.view = new StudioView(new Replica(options.user));
    this.studio = this.view.studio(() => false);
  }

  get revision(): string {
    return this.manifest?.revision ?? '';
  }

  get hasWholeCache(): boolean {
    return this.manifest !== null && !this.view.replica.damaged;
  }

  /** Every change to storage takes its turn here, among this tab's and the others'. It never waits for the network. */
  change<T>(job: () => Promise<T>): Promise<T> {
    const { storage, prefix } = this.options;
    return this.inTurn(job).finally(() => storage.tabs?.announce(prefix));
  }

  /** Reads storage: on opening, and after another tab has changed it. */
  load(): Promise<void> {
    return this.inTurn(async () => {
      const manifest = await this.cache.readManifest();
      let { replica } = this.view;
      if (manifest?.revision !== this.manifest?.revision) {
        replica = manifest
          ? await this.cache.readReplica(manifest)
          : new Replica(this.options.user);
      }
      const hasChanged = await this.queue.load();
      this.manifest = manifest;
      if (hasChanged || replica !== this.view.replica) await this.show(replica);
      else this.onChange();
    });
  }

  /** The writes that the replica does not hold yet, in order. */
  pending(): Queued[] {
    return this.queue
      .inOrder()
      .filter(
        ({ sent, refused }) =>
          !refused && (!sent || sent.revision === this.revision),
      );
  }

  /** From the last acknowledged write, or else from the last pull. */
  newestCursor(): string | undefined {
    const cursors = this.pending().flatMap(({ sent }) => sent?.cursor ?? []);
    return cursors.at(-1) ?? this.manifest?.cursor;
  }

  /** Shows one save, without replaying those before it. */
  showSaved(saved: readonly Queued[], layer: Layer): void {
    this.view.add(layer);
    this.pendingCount += saved.length;
    for (const { write } of saved)
      this.pendingStamps.set(write.id, write.updatedAt);
    this.publish();
  }

  /** Lays the whole queue afresh over `replica`, which takes in `pulled` at the same moment. */
  async show(replica = this.view.replica, pulled?: Layer): Promise<void> {
    const pending = this.pending();
    const overlay = await replay(pulled ?? replica, pending, this);
    if (replica !== this.view.replica) this.view = new StudioView(replica);
    this.view.replace(overlay, pulled);
    this.pendingCount = pending.length;
    this.pendingStamps = new Map(
      pending.map(({ write }) => [write.id, write.updatedAt]),
    );
    this.lastPlace = Math.max(this.lastPlace, pending.at(-1)?.place ?? 0);
    const notSaved = groupNotSaved(this.queue.inOrder());
    if (!dequal(notSaved, this.notSaved)) this.notSaved = notSaved;
    this.publish();
  }

  /** Resolves once nothing more will be written. */
  async close(): Promise<void> {
    this.closed = true;
    await this.lastTurn;
  }

  private publish(): void {
    this.studio = this.view.studio((id) => this.pendingStamps.has(id));
    this.onChange();
  }

  private inTurn<T>(job: () => Promise<T>): Promise<T> {
    const { storage, prefix } = this.options;
    const turn = this.lastTurn.then(() => {
      if (this.closed) throw new Error('This sign-in has been closed.');
      return storage.tabs?.exclusive(`${prefix}storage`, job) ?? job();
    });
    // The caller hears of a failure. The next in line only waits.
    this.lastTurn = turn.catch(() => undefined);
    return turn;
  }
}

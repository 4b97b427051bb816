import type { Instant } from '@pbm/shared/helpers/dates/day';
import type { User } from '@pbm/shared/model/records/types';
import type { KeyValueStorage } from '../KeyValueStorage';
import type { RestoreNews } from '../recovery/restoreNews';
import {
  decodeBucket,
  encodeBucket,
  type BucketContents,
} from './bucketFormat';
import { CACHE_SHAPE, upgraded } from './cacheShape';
import { Replica } from './Replica';

const FORMAT = 1;
// At three bytes a character, this stays under Android's 2 MB a key.
const PART_LENGTH = 600_000;

type BucketRef = [revision: string, parts: number];

export interface CacheState {
  /** Names this state of the cache. */
  revision: string;
  cursor: string;
  user: User;
  syncedAt: Instant;
  recordCount: number;
  /** The highest number given out or skipped to, of each kind and year. */
  numbers: string[];
  restored?: RestoreNews;
}

/** Writing this one key commits a pull: until then, nothing refers to its buckets. */
export interface Manifest extends CacheState {
  format: number;
  /** The `CACHE_SHAPE` of the release that wrote it. Release 0.1.0 had none. */
  shape?: number;
  buckets: BucketRef[];
}

export const isOutdated = ({ shape }: Manifest): boolean =>
  shape !== CACHE_SHAPE;

function splitIntoParts(text: string): string[] {
  const parts: string[] = [];
  for (let start = 0; start < text.length;) {
    let end = start + PART_LENGTH;
    // Half of a surrogate pair would not survive storage.
    if ((text.codePointAt(end - 1) ?? 0) > 0xffff) end--;
    parts.push(text.slice(start, end));
    start = end;
  }
  return parts;
}

/** The replica in storage. */
export class CacheStore {
  private readonly manifestKey: string;
  private readonly bucketPrefix: string;

  constructor(
    private readonly storage: KeyValueStorage,
    prefix: string,
  ) {
    this.manifestKey = `${prefix}manifest`;
    this.bucketPrefix = `${prefix}bucket/`;
  }

  /** Null where there is none that this release can read. */
  async readManifest(): Promise<Manifest | null> {
    const [text] = await this.storage.read([this.manifestKey]);
    try {
      const manifest = JSON.parse(text ?? '') as Manifest;
      return manifest.format === FORMAT ? manifest : null;
    } catch {
      return null;
    }
  }

  writeManifest(manifest: Manifest): Promise<void> {
    return this.storage.write(this.manifestKey, JSON.stringify(manifest));
  }

  /** `ifOutdated` says how to read a cache that another release wrote. */
  async readReplica(
    manifest: Manifest,
    ifOutdated = upgraded,
  ): Promise<Replica> {
    const { buckets } = manifest;
    const reading = isOutdated(manifest) ? ifOutdated : undefined;
    const user = (reading?.('me', manifest.user) ?? manifest.user) as User;
    try {
      const stored = (await this.readTexts(buckets)).map(decodeBucket);
      return new Replica(user, buckets.length, stored, reading);
    } catch {
      return Object.assign(new Replica(user), { damaged: true });
    }
  }

  /** Stores the changed buckets beside the `kept` ones, and then the cursor. */
  async commit(
    state: CacheState,
    kept: readonly BucketRef[],
    changed: Map<number, BucketContents>,
  ): Promise<Manifest> {
    const manifest: Manifest = {
      ...state,
      format: FORMAT,
      shape: CACHE_SHAPE,
      buckets: [...kept],
    };
    for (const [bucket, contents] of changed) {
      const parts = splitIntoParts(encodeBucket(contents, state.user));
      manifest.buckets[bucket] = [state.revision, parts.length];
      for (const [part, text] of parts.entries()) {
        await this.storage.write(this.key(bucket, state.revision, part), text);
      }
    }
    await this.writeManifest(manifest);
    return manifest;
  }

  /** Frees replaced buckets, and those of a commit that never ended. */
  async sweep(manifest: Manifest | null): Promise<void> {
    const live = new Set(this.keysOf(manifest?.buckets ?? []).flat());
    const keys = await this.storage.keys(this.bucketPrefix);
    const dead = keys.filter((key) => !live.has(key));
    if (dead.length > 0) await this.storage.remove(dead);
  }

  private async readTexts(buckets: readonly BucketRef[]): Promise<string[]> {
    const groups = this.keysOf(buckets);
    const parts = await this.storage.read(groups.flat());
    if (parts.includes(null)) throw new Error('A bucket is missing');
    return groups.map((keys) => parts.splice(0, keys.length).join(''));
  }

  private keysOf(buckets: readonly BucketRef[]): string[][] {
    return buckets.map(([revision, parts], bucket) =>
      Array.from({ length: parts }, (_, part) =>
        this.key(bucket, revision, part),
      ),
    );
  }

  private key(bucket: number, revision: string, part: number): string {
    return `${this.bucketPrefix}${bucket}.${revision}.${part}`;
  }
}

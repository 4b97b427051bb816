import type { Instant } from '@pbm/shared/dates/day';
import type { ErrorBody } from '@pbm/shared/errors/Refusal';
import type { Resource } from '@pbm/shared/records/resources';
import type { CreateBody, PatchBody } from '@pbm/shared/schemas/bodies';
import type { Write } from '@pbm/shared/writes/write';
import type { Studio } from './Studio';

/** A change as a screen asks for it. The sync object stamps it. */
export type Edit =
  | {
      [R in Resource]:
        | { op: 'create'; resource: R; id: string; body: CreateBody<R> }
        | { op: 'update'; resource: R; id: string; body: PatchBody<R> }
        | { op: 'delete'; resource: R; id: string };
    }[Resource]
  | { op: 'update'; resource: 'me'; id: string; body: PatchBody<'me'> };

/** A refused change, with the changes that were refused because it was. */
export interface NotSaved {
  key: string;
  writes: Write[];
  reason: ErrorBody;
  at: Instant;
}

export interface SyncStatus {
  online: boolean;
  syncing: boolean;
  /** True from a failed cycle until the next one that succeeds. */
  failing: boolean;
  /** The backend answered 401. The queue is kept until the user signs in again. */
  signInEnded: boolean;
  pendingCount: number;
  lastSyncedAt: Instant | null;
  /** Set until the first full pull has ended. */
  firstSync: { done: number; total: number | null } | null;
  notSaved: readonly NotSaved[];
}

/** Something to tell the user once, in a toast. */
export type SyncNotice =
  | { type: 'refused'; notSaved: NotSaved }
  /** A waiting change could not be sent although there is a connection. */
  | { type: 'unreachable' }
  | { type: 'restored'; missing: number }
  | { type: 'storage_failed' };

/** One sign-in's records, queue and sync cycle. */
export interface StudioSync {
  studio(): Studio;
  status(): SyncStatus;
  /** Calls back after `studio()` or `status()` has changed. Returns a way to stop. */
  subscribe(listener: () => void): () => void;
  onNotice(listener: (notice: SyncNotice) => void): () => void;
  /**
   * Checks the edits against the rules, all or none, and resolves once they are in storage.
   * Online it also waits briefly for the backend's answer. It rejects with a Refusal from
   * either side, or with the storage's error, and then the form keeps its contents.
   * A rejection means that no edit stands. One refused after another was taken goes to Not saved.
   */
  save(...edits: Edit[]): Promise<void>;
  /** Runs a cycle now. It never rejects: the outcome is in `status()`. */
  syncNow(): Promise<void>;
  setOnline(online: boolean): void;
  retryNotSaved(key: string): Promise<void>;
  discardNotSaved(key: string): Promise<void>;
  /** Stops all work. Storage stays as it is. */
  close(): Promise<void>;
  /** Stops all work, and removes this account's cache and queue. */
  wipe(): Promise<void>;
}

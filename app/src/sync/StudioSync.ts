import type { Instant } from '@pbm/shared/helpers/dates/day';
import type { ErrorBody } from '@pbm/shared/helpers/errors/Refusal';
import type { Transfer } from '@pbm/shared/rules/payments/transfers';
import type { Clash } from '@pbm/shared/writes/merge/clashRecords';
import type { AnyRecord, Resource } from '@pbm/shared/model/records/resources';
import type { Payment, User } from '@pbm/shared/model/records/types';
import type { PatchBody } from '@pbm/shared/model/requests/bodies';
import type {
  Counted,
  RecordEdit,
} from '@pbm/shared/model/requests/RecordEdit';
import type { Write } from '@pbm/shared/model/requests/write';
import type { Named } from './queue/QueuedSave';
import type { RestoreNews } from './recovery/restoreNews';
import type { Studio } from './Studio';

/** A change as a screen asks for it. A list is given whole, with its items' ids. */
export type Edit =
  | RecordEdit
  | {
      op: 'update';
      resource: 'me';
      id: string;
      body: PatchBody<'me'>;
      opened?: User;
    };

/** A refused save, with the saves that were refused because it was. */
export interface NotSaved {
  key: string;
  writes: Write[];
  /** The write that the reason is about. */
  atFault?: Write;
  /** That write's record, as this device showed it. */
  record?: AnyRecord;
  /** Where that record is part of a split transfer, all its rows. */
  transfer?: Payment[];
  /** The new transfer that the refused save would have recorded. */
  recorded?: Transfer;
  /** The look-alikes that its user had in sight. */
  inSight?: string[];
  about: Named[];
  reason: ErrorBody;
  at: Instant;
  /** The backend has not refused it, but keeps failing on it. It is still sent. */
  isStuck: boolean;
}

export interface SyncStatus {
  online: boolean;
  syncing: boolean;
  /** True from a failed cycle until the next one that succeeds. */
  failing: boolean;
  /** Why this device is not in step with the server, in words for the user. */
  problem: string | null;
  /** The backend answered 401. The queue is kept until the user signs in again. */
  signInEnded: boolean;
  /** The backend's records need newer rules than this app has. The queue is kept until it is updated. */
  needsUpdate: boolean;
  pendingCount: number;
  lastSyncedAt: Instant | null;
  /** Set until the first full pull has ended. */
  firstSync: { done: number; total: number | null } | null;
  notSaved: readonly NotSaved[];
  /** How many clashes between devices wait to be reviewed. */
  clashCount: number;
  restored?: RestoreNews;
}

/** Something to tell the user once, in a toast. */
export type SyncNotice =
  /** The newest of `count` that one cycle has listed. */
  | { type: 'refused'; notSaved: NotSaved; count: number }
  /** A pull has brought a clash to review. */
  | { type: 'clash' }
  /** A waiting change could not be sent although there is a connection. */
  | { type: 'unsent'; reason: string }
  | { type: 'storage_failed' };

export interface PostponedSave {
  take(): Promise<void>;
  drop(): Promise<void>;
}

/** One sign-in's records, queue and sync cycle. */
export interface StudioSync {
  /** Resolves once the stored records are parsed, after which `all` makes nobody wait. */
  allRead: Promise<void>;
  studio(): Studio;
  status(): SyncStatus;
  /** Calls back after `studio()` or `status()` has changed. Returns a way to stop. */
  subscribe(listener: () => void): () => void;
  onNotice(listener: (notice: SyncNotice) => void): () => void;
  /**
   * Checks the edits against the rules, and resolves once they are in storage, as one save that stands
   * or falls whole. It never waits for the network: what the backend refuses goes to Not saved.
   * It rejects with a Refusal or the storage's error, and then no edit stands.
   */
  save(...edits: Edit[]): Promise<void>;
  /** A save that waits to be taken or dropped. If the app ends first, its next start takes it, so it must be safe to repeat. */
  postpone(...edits: Edit[]): PostponedSave;
  /** What deleting a record would take now. The deletion then takes nothing more. */
  countDeletion(resource: Resource, id: string): Promise<Counted>;
  /** Runs a cycle now, even if the device reports no network. It never rejects: the outcome is in `status()`. */
  syncNow(): Promise<void>;
  setOnline(online: boolean): void;
  retryNotSaved(key: string): Promise<void>;
  /** Like `save`, for a form that was opened on a refused save. Its edits are made on top of that save. */
  correctNotSaved(key: string, ...edits: Edit[]): Promise<void>;
  discardNotSaved(key: string): Promise<void>;
  /** Like `save`: makes a deleted record again, with the edit that `clash` holds. */
  takeLostEdit(clash: Clash): Promise<void>;
  /** Like `save`: makes a deleted customer again by name, once however many devices do. Resolves to their new id. */
  addCustomerAgain(id: string, name: string): Promise<string>;
  /** The user has looked at Sync, so the restore is no longer news. */
  noteRestoreSeen(): Promise<void>;
  /** Stops all work. Storage stays as it is. */
  close(): Promise<void>;
  /** Stops all work, and removes this account's cache and queue. */
  wipe(): Promise<void>;
}

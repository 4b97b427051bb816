import { compareText, type Instant } from '@pbm/shared/helpers/dates/day';
import type { ErrorBody } from '@pbm/shared/helpers/errors/Refusal';
import type { AnyRecord, Resource } from '@pbm/shared/model/records/resources';
import type { Save } from '@pbm/shared/model/requests/saves';
import type { Payment } from '@pbm/shared/model/records/types';

export interface Acknowledgement {
  /** The cache's revision at the time. Any other revision was pulled later, and holds the save. */
  revision: string;
  /** The backend's state just after the save. A backup from before it does not know this cursor. */
  cursor?: string;
  /** The numbers of its new documents and credit notes, by id. */
  numbers?: Record<string, string>;
}

export interface Rejection {
  reason: ErrorBody;
  at: Instant;
  /** Saves with the same group are listed as one. Left out, a save joins one that it needs. */
  group?: string;
  /** The record of the write at fault, as this device showed it. Its form opens on this. */
  record?: AnyRecord;
  /** Where that record is part of a split transfer, all its rows. */
  transfer?: Payment[];
}

/** A record that a save was about, by the name that it had then. */
export interface Named {
  resource: Resource;
  id: string;
  name: string;
}

/** One save, from the tap until a pull brings it back or the user discards it. */
export interface QueuedSave extends Save {
  /** Saves are sent in this order. */
  place: number;
  about: Named[];
  sent?: Acknowledgement;
  refused?: Rejection;
  /** The backend fails on this save while it answers otherwise. */
  failed?: Rejection & { times: number };
}

type Placed = Pick<QueuedSave, 'place' | 'key'>;

export const inQueueOrder = (a: Placed, b: Placed): number =>
  a.place - b.place || compareText(a.key, b.key);

export const isWaiting = ({ sent, refused }: QueuedSave): boolean =>
  !sent && !refused;

const FAILURES_BEFORE_LISTING = 3;

/** It still waits and is still sent, but the user is shown it and can discard it. */
export const isStuck = (save: QueuedSave): boolean =>
  isWaiting(save) && (save.failed?.times ?? 0) >= FAILURES_BEFORE_LISTING;

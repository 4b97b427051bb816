import type { Instant } from '@pbm/shared/dates/day';
import type { ErrorBody } from '@pbm/shared/errors/Refusal';
import type { Write } from '@pbm/shared/writes/write';

/** The backend's acknowledgement. */
export interface Receipt {
  /** The cache's revision at the time. Any other revision was pulled later, and holds the write. */
  revision: string;
  /** The backend's state just after the write. A backup from before it does not know this cursor. */
  cursor?: string;
  /** The number of the document in the reply. */
  number?: string | null;
}

export interface Rejection {
  /** Shared by the changes that one Retry sends again. */
  group: string;
  reason: ErrorBody;
  at: Instant;
}

/** One write, from its save until a pull brings it back or the user discards it. */
export interface Queued {
  key: string;
  /** The stored item that holds it, with the other writes of its save. */
  item: string;
  /** Writes are sent in this order. */
  place: number;
  write: Write;
  /** It puts back what a restore took, so it keeps its first stamp when it is retried. */
  recreates?: true;
  sent?: Receipt;
  refused?: Rejection;
}

export const isWaiting = ({ sent, refused }: Queued): boolean =>
  !sent && !refused;

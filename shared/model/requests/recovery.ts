import type { ErrorBody } from '../../helpers/errors/Refusal';
import type { Resource } from '../records/resources';

/** Amounts go up in thousandths' worth of decimals, since the two sides may not agree on the currency. */
export const RECOVERY_DIGITS = 3;

/** The body of `POST /recovery`: what a device holds and a restored backend does not. */
export interface RecoveryRequest {
  /** The cursor of the device's last pull. */
  cursor: string;
  user: object;
  /** Records as the backend once sent them. Null is one that was deleted. */
  records: { resource: Resource; id: string; record: object | null }[];
}

/** A record that could not go back as the device had it. */
export interface LeftOut {
  resource: Resource;
  id: string;
  reason: ErrorBody;
}

export interface RecoveryReply {
  /** How many records were added, changed or removed. */
  putBack: number;
  leftOut: LeftOut[];
}

import { derivedId } from '@pbm/shared/helpers/derivedId';
import { currencyDigits } from '@pbm/shared/helpers/money/currency';
import { isTrace } from '@pbm/shared/model/records/resources';
import { recordToWire } from '@pbm/shared/model/records/wire';
import { CREATE_BODIES, PATCH_BODIES } from '@pbm/shared/model/requests/bodies';
import {
  RECOVERY_DIGITS,
  type RecoveryRequest,
  type LeftOut,
} from '@pbm/shared/model/requests/recovery';
import type { Write } from '@pbm/shared/model/requests/write';
import type { Values } from '@pbm/shared/writes/merge/Spot';
import { dequal } from 'dequal';
import { upgraded } from '../cache/cacheShape';
import type { Records } from '../cache/Records';
import type { Replica } from '../cache/Replica';

/** The fields in which a device's record differs from a restored backend's, with the device's values. */
const differences = (mine: object, theirs: Values = {}): [string, unknown][] =>
  Object.entries(mine).filter(([name, value]) => !dequal(value, theirs[name]));

/** Each record or deletion of `replica`, as it was stored, that the backend's `current` records lack. */
export function lostRecords(
  replica: Replica,
  current: Records,
): RecoveryRequest['records'] {
  return replica
    .everything()
    .flatMap(({ resource, id, record }): RecoveryRequest['records'] => {
      if (!record)
        return current.wasRemoved(resource, id)
          ? []
          : [{ resource, id, record }];
      const theirs = current.get(resource, id);
      // A cache of an earlier release has no word on the newer fields, so the backend's values for them stand.
      const unknown = Object.entries(theirs ?? {}).filter(
        ([name, value]) => !(name in record) && value !== null,
      );
      const mine = {
        ...upgraded(resource, record),
        ...Object.fromEntries(unknown),
      };
      return differences(mine, theirs).length > 0
        ? [
            {
              resource,
              id,
              record: recordToWire(resource, mine, RECOVERY_DIGITS),
            },
          ]
        : [];
    });
}

/** These statuses follow from an invoice's payments, and a write that asked for one would be refused for ever. */
const isNoStep = (status: unknown, theirs: Values | undefined): boolean =>
  status === 'sent'
    ? Boolean(theirs?.sentAt)
    : status === 'draft' || status === 'partially_paid' || status === 'paid';

/** The write that leads from the backend's record to the device's. Undefined where no user could make one. */
export function writeBetween(
  replica: Records,
  current: Records,
  { resource, id }: LeftOut,
): Omit<Write, 'updatedAt'> | undefined {
  if (isTrace(resource)) return undefined;
  const [mine, theirs] = [replica, current].map((each) =>
    each.get(resource, id),
  );
  if (!mine) return { op: 'delete', resource, id, body: {} };

  const { shape } = (theirs ? PATCH_BODIES : CREATE_BODIES)[resource];
  const fields = differences(mine, theirs).filter(
    ([name, value]) =>
      name in shape && !(name === 'status' && isNoStep(value, theirs)),
  );
  if (fields.length === 0) return undefined;
  const digits = currencyDigits(replica.user.currency);
  const body = recordToWire(resource, Object.fromEntries(fields), digits);
  // The id of a deleted record cannot be used again.
  const usable = current.wasRemoved(resource, id) ? derivedId(id) : id;
  return { op: theirs ? 'update' : 'create', resource, id: usable, body };
}

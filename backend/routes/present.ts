import type { ModelName } from '@pbm/shared/model/models';
import { currencyDigits } from '@pbm/shared/helpers/money/currency';
import type { Decimals, DecimalsIn } from '@pbm/shared/model/records/decimals';
import type { AnyRecord } from '@pbm/shared/model/records/resources';
import type { User } from '@pbm/shared/model/records/types';
import { recordToWire, toWire } from '@pbm/shared/model/records/wire';
import type { Services } from '../Services';

/** A reply of figures, with its amounts written in the account's currency. */
export const present = <T>(
  user: User,
  value: T,
  decimals: NoInfer<DecimalsIn<T>>,
): unknown =>
  toWire(value, decimals as Decimals, currencyDigits(user.currency));

/** The same for a record, whose model tells which fields are amounts. */
export const presentRecord = (
  user: User,
  model: ModelName,
  record: object,
): object => recordToWire(model, record, currencyDigits(user.currency));

/** A record with the fields that replies carry and the database does not. */
export function withReplyFields(
  { settings }: Services,
  user: User,
  record: AnyRecord,
): object {
  const { publicUrl } = settings;
  const owned = { ...record, ownerId: user.id };
  if ('token' in record)
    return { ...owned, url: `${publicUrl}/preview/${record.token}` };
  if (!('pageCount' in record)) return owned;
  return {
    ...owned,
    fileKey: `albums/${user.id}/${record.id}`,
    uploadUrl: `${publicUrl}/albums/${record.id}/file`,
  };
}

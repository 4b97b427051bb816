import { fieldsOf } from '@pbm/shared/model/models';
import { currencyDigits } from '@pbm/shared/helpers/money/currency';
import type { Resource } from '@pbm/shared/model/records/resources';
import { recordToWire } from '@pbm/shared/model/records/wire';
import type { Studio } from '@/sync/Studio';
import { fieldLines, type Wording } from './describeValue';

/** What a user has entered in a record, in words. */
export function describeRecord(
  studio: Studio,
  resource: Resource,
  id: string,
  wording: Wording,
): string {
  const record = studio.get(resource, id) ?? {};
  const entered = Object.entries(fieldsOf(resource)).filter(
    ([, { setBy, link }]) => !setBy && !link,
  );
  return fieldLines(
    Object.fromEntries(entered),
    recordToWire(resource, record, currencyDigits(studio.user.currency)),
    wording,
  ).join('\n');
}

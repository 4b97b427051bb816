import { later, type Instant } from '../dates/day';
import type { LinkOf, Resource } from '../records/resources';
import type { BaseRecord } from '../records/types';
import type { RecordSource } from './write';

type Part = { [R in Resource]: [resource: R, link: LinkOf<R>] }[Resource];

const REMOVED_WITH: Partial<Record<Resource, Part[]>> = {
  customers: [
    ['documents', 'customerId'],
    ['notes', 'customerId'],
    ['orders', 'customerId'],
  ],
  orders: [['albums', 'orderId']],
  albums: [['share-links', 'albumId']],
};

/** The latest edit of a record, or of anything that its removal would take along. */
export async function lastEditWithin(
  source: RecordSource,
  resource: Resource,
  { id, updatedAt }: BaseRecord,
): Promise<Instant> {
  let last = updatedAt;
  for (const [part, link] of REMOVED_WITH[resource] ?? []) {
    for (const record of await source.list(part, link, id)) {
      last = later(last, await lastEditWithin(source, part, record));
    }
  }
  return last;
}

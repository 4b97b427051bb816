import { compareText } from '@pbm/shared/helpers/dates/day';
import {
  RESOURCES,
  type AnyRecord,
  type RecordOf,
  type Resource,
} from '@pbm/shared/model/records/resources';
import {
  SYNC_PAGE_DECIMALS,
  type SyncPage,
} from '@pbm/shared/model/requests/syncPage';
import { fromWire } from '@pbm/shared/model/records/wire';
import { callApi } from '../../../app/src/sync/callApi';
import type { Studio } from '../../../app/src/sync/Studio';
import type { Transport } from '../../../app/src/sync/Transport';

export type Snapshot = { [R in Resource]: RecordOf[R][] };

const snapshot = (
  all: (resource: Resource) => readonly AnyRecord[],
): Snapshot =>
  Object.fromEntries(
    RESOURCES.map((resource) => [
      resource,
      all(resource).toSorted((a, b) => compareText(a.id, b.id)),
    ]),
  ) as Snapshot;

export const readPhone = (studio: Studio): Snapshot =>
  snapshot((resource) => studio.all(resource));

function withoutOwner(item: AnyRecord): AnyRecord {
  Reflect.deleteProperty(item, 'ownerId');
  return item;
}

/** A small account's records, straight from the API. */
export async function readBackend(transport: Transport): Promise<Snapshot> {
  const page = await callApi(transport, 'GET', '/sync');
  if (page.more) throw new Error('The account does not fit in one page');
  const { changes } = fromWire(page, SYNC_PAGE_DECIMALS) as SyncPage;
  return snapshot((resource) => changes[resource].items.map(withoutOwner));
}

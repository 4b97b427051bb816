import { RESOURCES, type AnyRecord } from '@pbm/shared/model/records/resources';
import {
  SYNC_PAGE_DECIMALS,
  type SyncPage,
} from '@pbm/shared/model/requests/syncPage';
import { fromWire } from '@pbm/shared/model/records/wire';
import type { Change } from '@pbm/shared/model/requests/write';
import { changeOf, recordKey } from '../cache/Records';
import { requestApi, Unreachable } from '../callApi';
import type { Transport } from '../Transport';

export interface Pulled extends Pick<SyncPage, 'user' | 'cursor' | 'numbers'> {
  /** Where the pull began. Null means that `changes` is everything. */
  since: string | null;
  changes: Map<string, Change>;
  /** Set where the pull ends a recovery. */
  putBack?: number;
}

async function fetchPage(
  transport: Transport,
  since: string | null,
  cursor: string | undefined,
): Promise<SyncPage> {
  const query = since ? `?updatedSince=${encodeURIComponent(since)}` : '';
  const path = `/sync${query}`;
  const reply = await requestApi(transport, { method: 'GET', path, cursor });
  const page = reply.body as { changes?: object } | undefined;
  const changes = page?.changes;
  if (!changes || !RESOURCES.every((each) => each in changes)) {
    throw new Unreachable(200);
  }
  return fromWire(page, SYNC_PAGE_DECIMALS) as SyncPage;
}

/** Gathers a pull's pages, so that they land together. After a failure it goes on where it stopped. */
export class Download {
  readonly changes = new Map<string, Change>();
  total: number | null = null;
  private cursor: string | null;

  constructor(readonly since: string | null) {
    this.cursor = since;
  }

  async finish(
    transport: Transport,
    known: string | undefined,
    onPage: () => void,
  ): Promise<Pulled> {
    const { since, changes } = this;
    for (;;) {
      const page = await fetchPage(transport, this.cursor, known);
      for (const resource of RESOURCES) {
        const items: (AnyRecord & { ownerId?: string })[] =
          page.changes[resource].items;
        for (const item of items) {
          // It is the same in every record, so it is not worth storing.
          const { ownerId: _, ...record } = item;
          changes.set(
            recordKey(resource, item.id),
            changeOf(resource, item.id, record),
          );
        }
        for (const id of page.changes[resource].removed) {
          changes.set(recordKey(resource, id), changeOf(resource, id, null));
        }
      }
      const { cursor, user, numbers, remaining, more } = page;
      this.cursor = cursor;
      if (!more) return { since, changes, user, cursor, numbers };
      if (remaining !== undefined) this.total = changes.size + remaining;
      onPage();
    }
  }
}

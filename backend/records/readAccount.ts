import type { WholeAccount } from '@pbm/shared/views/export/exportFiles';
import { letOthersIn } from '@pbm/shared/helpers/letOthersIn';
import type {
  AnyRecord,
  RecordOf,
  Resource,
} from '@pbm/shared/model/records/resources';
import type { Services } from '../Services';
import { parseCursor } from '../sync/cursor';
import { readChanges } from '../sync/readChanges';
import { AccountRecords } from './AccountRecords';
import { settledOwner, withOwnerSnapshot } from './withOwner';

/**
 * All records of `resources`, as they stand at one moment. One snapshot would hold the embedded database
 * for too long, so they are read in pages, and what changed meanwhile is then pulled as a phone would.
 */
export async function readAccount(
  services: Pick<Services, 'db' | 'clock'>,
  ownerId: string,
  resources: readonly Resource[],
): Promise<WholeAccount> {
  const start = await settledOwner(services, ownerId);
  const stored = new AccountRecords(services.db, start);
  const tables = new Map<Resource, Map<string, AnyRecord>>();
  for (const resource of resources) {
    const records = await stored.all(resource);
    tables.set(resource, new Map(records.map((each) => [each.id, each])));
  }
  const all = <R extends Resource>(resource: R): RecordOf[R][] =>
    [...(tables.get(resource)?.values() ?? [])] as RecordOf[R][];

  for (let after = start.sequence; ; await letOthersIn()) {
    const { changes, user, cursor, more } = await withOwnerSnapshot(
      services,
      ownerId,
      ({ tx, owner }) => readChanges(tx, owner, { after }),
    );
    for (const [resource, table] of tables) {
      for (const each of changes[resource].items) table.set(each.id, each);
      for (const id of changes[resource].removed) table.delete(id);
    }
    if (!more) return { user, all };
    after = parseCursor(cursor)?.position ?? after;
  }
}

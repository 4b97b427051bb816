import { RESOURCES, type Resource } from '@pbm/shared/records/resources';
import type { Change } from '@pbm/shared/writes/write';
import { sql, type SQL } from 'drizzle-orm';
import type { Database } from '../db/Database';
import { issuedStamps } from '../db/models/issuedStamps';
import { ledger, type FieldEdits } from '../db/models/ledger';
import { users, type Owner } from '../db/models/users';
import { insertJson, upsertRows } from '../db/upsertRows';
import { newStampTag, stampAt } from '../sync/cursor';
import { fieldColumns, RECORD_TABLES } from './recordTables';

/** What a user's write stores besides its records. */
export interface Bookkeeping {
  /** Columns of the owner's row. */
  owner?: Partial<Owner>;
  /** Edit times to add to one of the changed records. */
  edited?: { resource: Resource; id: string; fieldEdits: FieldEdits };
}

type Keyed = Pick<Change, 'resource' | 'id'>;
const keyOf = ({ resource, id }: Keyed): string => `${resource}/${id}`;

function recordStatements(
  ownerId: string,
  resource: Resource,
  changes: Change[],
): SQL[] {
  const table = RECORD_TABLES[resource];
  const own = changes.filter((change) => change.resource === resource);
  const rows = own.flatMap(({ record }) =>
    record ? { ...record, ownerId } : [],
  );
  const removed = own.flatMap(({ record, id }) => (record ? [] : id));
  const statements: SQL[] = [];
  if (rows.length > 0) {
    const fields = Object.keys(fieldColumns(resource));
    statements.push(upsertRows(table, rows, ['ownerId', 'id'], fields));
  }
  if (removed.length > 0) {
    statements.push(
      sql`delete from ${table} where "ownerId" = ${ownerId} and id = any(${sql.param(removed)}::uuid[])`,
    );
  }
  return statements;
}

const ledgerStatement = (entries: (typeof ledger.$inferInsert)[]): SQL =>
  sql`${insertJson(ledger, JSON.stringify(entries))}
    on conflict (id, resource, "ownerId") do update set
      stamp = excluded.stamp,
      removed = excluded.removed,
      bytes = excluded.bytes,
      "fieldEdits" = ${ledger}."fieldEdits" || excluded."fieldEdits"`;

/**
 * Stores one write, however many records it touches, in one round trip. Each record takes a stamp
 * of its own, so that a page of a sync can end anywhere. Returns what changed in the owner's row.
 */
export async function storeChanges(
  tx: Database,
  owner: Owner,
  now: number,
  allChanges: Change[],
  { owner: ownerColumns, edited }: Bookkeeping,
): Promise<Partial<Owner>> {
  const ownerId = owner.id;
  const changes = [
    ...new Map(allChanges.map((each) => [keyOf(each), each])).values(),
  ];
  const firstStamp = Math.max(owner.stamp + 1, stampAt(now));
  const entries = changes.map((change, index) => ({
    ownerId,
    resource: change.resource,
    id: change.id,
    stamp: firstStamp + index,
    removed: !change.record,
    bytes: Buffer.byteLength(JSON.stringify(change.record)),
    fieldEdits:
      edited && keyOf(edited) === keyOf(change) ? edited.fieldEdits : {},
  }));
  const head = {
    stamp: entries.at(-1)?.stamp ?? firstStamp,
    stampTag: newStampTag(),
  };
  const updated = { ...ownerColumns, ...head };

  const steps = [
    ...RESOURCES.flatMap((resource) =>
      recordStatements(ownerId, resource, changes),
    ),
    ledgerStatement(entries),
    sql`insert into ${issuedStamps} ("ownerId", stamp, tag) values (${ownerId}, ${head.stamp}, ${head.stampTag})`,
    tx
      .update(users)
      .set(updated)
      .where(sql`id = ${ownerId}`)
      .getSQL(),
  ].map((step, index) => sql`${sql.raw(`step${index}`)} as (${step})`);
  await tx.execute(sql`with ${sql.join(steps, sql`, `)} select`);
  return updated;
}

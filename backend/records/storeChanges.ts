import { RESOURCES, type Resource } from '@pbm/shared/model/records/resources';
import type {
  Change,
  EditTimes,
  Write,
} from '@pbm/shared/model/requests/write';
import { sql, type SQL } from 'drizzle-orm';
import type { Database } from '../db/Database';
import { sequenceRuns } from '../db/models/sequenceRuns';
import { changeLog } from '../db/models/changeLog';
import { users, type Owner } from '../db/models/users';
import { insertJson, upsertRows } from '../db/upsertRows';
import { sequenceAt, type Head } from '../sync/cursor';
import { fieldColumns, RECORD_TABLES } from './recordTables';

/** A change, with the edit times that it adds to its record's. */
export type LoggedChange = Change & { editTimes?: EditTimes };

/** What a write stores besides its records. */
export interface Bookkeeping {
  /** Columns of the owner's row. */
  owner?: Partial<Owner>;
}

export const keyOf = ({
  resource,
  id,
}: Pick<Write, 'resource' | 'id'>): string => `${resource}/${id}`;

export const bytesOf = ({ record }: Change): number =>
  Buffer.byteLength(JSON.stringify(record));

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

const changeLogStatement = (entries: (typeof changeLog.$inferInsert)[]): SQL =>
  sql`${insertJson(changeLog, JSON.stringify(entries))}
    on conflict (id, resource, "ownerId") do update set
      sequence = excluded.sequence,
      removed = excluded.removed,
      bytes = excluded.bytes,
      "editTimes" = ${changeLog}."editTimes" || excluded."editTimes"`;

/**
 * Stores changes in one round trip. Each record takes a sequence
 * number of its own, so that a page of a sync can end anywhere. Returns what changed in the owner's row.
 */
export async function storeChanges(
  tx: Database,
  owner: Owner,
  now: number,
  run: Head,
  allChanges: LoggedChange[],
  { owner: ownerColumns }: Bookkeeping,
): Promise<Partial<Owner>> {
  const ownerId = owner.id;
  const changes = [
    ...new Map(allChanges.map((each) => [keyOf(each), each])).values(),
  ];
  const firstSequence = Math.max(owner.sequence + 1, sequenceAt(now));
  const entries = changes.map((change, index) => ({
    ownerId,
    resource: change.resource,
    id: change.id,
    sequence: firstSequence + index,
    removed: !change.record,
    bytes: bytesOf(change),
    editTimes: change.editTimes ?? {},
  }));
  const head = {
    sequence: entries.at(-1)?.sequence ?? firstSequence,
    runTag: run.runTag,
  };
  const updated = { ...ownerColumns, ...head };

  const steps = [
    ...RESOURCES.flatMap((resource) =>
      recordStatements(ownerId, resource, changes),
    ),
    changeLogStatement(entries),
    sql`delete from ${sequenceRuns} where "ownerId" = ${ownerId} and sequence >= ${run.sequence} and tag = ${run.runTag}`,
    sql`insert into ${sequenceRuns} ("ownerId", sequence, tag) values (${ownerId}, ${head.sequence}, ${head.runTag})`,
    tx
      .update(users)
      .set(updated)
      .where(sql`id = ${ownerId}`)
      .getSQL(),
  ].map((step, index) => sql`${sql.raw(`step${index}`)} as (${step})`);
  await tx.execute(sql`with ${sql.join(steps, sql`, `)} select`);
  return updated;
}

import { sql } from 'drizzle-orm';
import { inflateRawSync } from 'node:zlib';
import type { Database } from './Database';
import { selectRows } from './selectRows';
import { insertJson, upsertRows } from './upsertRows';

interface FiledChange {
  resource: string;
  id: string;
  record: object | null;
  editTimes?: object;
}

const TABLE_NAMES: Record<string, string> = {
  catalog: 'catalogItems',
  'share-links': 'shareLinks',
};

async function store(
  tx: Database,
  ownerId: string,
  { resource, id, record, editTimes = {} }: FiledChange,
): Promise<void> {
  const table = sql.identifier(TABLE_NAMES[resource] ?? resource);
  await tx.execute(
    record
      ? upsertRows(
          table,
          [{ ...record, ownerId }],
          ['ownerId', 'id'],
          // A link's record can have its address, which is not stored.
          Object.keys(record).filter((field) => field !== 'url'),
        )
      : sql`delete from ${table} where "ownerId" = ${ownerId} and id = ${id}`,
  );
  const [head] = await selectRows<{ sequence: string }>(
    tx,
    sql`with owner as (update users set sequence = sequence + 1 where id = ${ownerId} returning sequence)
      update "sequenceRuns" run set sequence = owner.sequence from owner
      where "ownerId" = ${ownerId} and run.sequence = owner.sequence - 1 returning run.sequence::text`,
  );
  const bytes = Buffer.byteLength(JSON.stringify(record));
  const entry = {
    ...head,
    ownerId,
    resource,
    id,
    removed: !record,
    bytes,
    editTimes,
  };
  await tx.execute(
    sql`${insertJson(sql.identifier('changeLog'), JSON.stringify([entry]))}
      on conflict (id, resource, "ownerId") do update set (sequence, removed, bytes, "editTimes") =
      (excluded.sequence, excluded.removed, excluded.bytes, "changeLog"."editTimes" || excluded."editTimes")`,
  );
}

/**
 * Release 0.2 filed a large write in `pendingPieces`, and a crash or a backup could catch it there. SQL cannot
 * inflate them, so this stores them before any later migration runs. It knows the tables as that release had them.
 */
export const finishLargeWrites = (db: Database): Promise<void> =>
  db.transaction(async (tx) => {
    const tables = await selectRows(
      tx,
      sql`select where to_regclass('"pendingPieces"') is not null`,
    );
    if (tables.length === 0) return;
    const pieces = await selectRows<{ ownerId: string; changes: string }>(
      tx,
      sql`with taken as (delete from "pendingPieces" returning *) select * from taken order by place desc`,
    );
    for (const { ownerId, changes } of pieces) {
      const json = inflateRawSync(Buffer.from(changes, 'base64')).toString();
      for (const change of JSON.parse(json) as FiledChange[])
        await store(tx, ownerId, change);
    }
    await tx.execute(sql`update users set "piecesLeft" = 0`);
  });

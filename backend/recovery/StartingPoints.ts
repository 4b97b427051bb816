import { groupBy } from '@pbm/shared/helpers/groupBy';
import { completeRecord } from '@pbm/shared/model/fillFields';
import type { ModelName } from '@pbm/shared/model/models';
import type { User } from '@pbm/shared/model/records/types';
import type { Values } from '@pbm/shared/writes/merge/Spot';
import { UNSEEN } from '@pbm/shared/writes/merge/mergeItems';
import { and, eq, gt, or, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../db/Database';
import { changeLog } from '../db/models/changeLog';
import { startingPoints } from '../db/models/startingPoints';
import { readForIds, readInPages } from '../db/readInPages';
import { rowsAsJson } from '../db/rowsAsJson';
import { upsertRows } from '../db/upsertRows';
import type { Draft } from '../records/draft/Draft';
import type { OpenAccount } from '../records/withOwner';
import type { Sequence } from '../sync/cursor';
import { findFork } from './findFork';

export interface Version {
  resource: ModelName;
  id: string;
  record: object | null;
}

/** Null where the record did not exist, and UNSEEN where there is no telling. */
export type StartingPoint = Values | null | typeof UNSEEN;

const ROWS_A_STATEMENT = 2000;

const keyOf = (resource: ModelName, id: string): string => `${resource}/${id}`;

export async function keepStartingPoints(
  { tx, owner }: OpenAccount,
  source: string,
  sequence: Sequence,
  versions: readonly Version[],
): Promise<void> {
  const rows = versions.map((each) => ({
    ...each,
    ownerId: owner.id,
    source,
    sequence,
  }));
  for (let at = 0; at < rows.length; at += ROWS_A_STATEMENT) {
    await tx.execute(
      upsertRows(
        startingPoints,
        rows.slice(at, at + ROWS_A_STATEMENT),
        ['ownerId', 'source', 'resource', 'id'],
        ['sequence', 'record'],
      ),
    );
  }
}

type Row = typeof startingPoints.$inferSelect;

type Named = Pick<Version, 'resource' | 'id'>;

const inSource = (ownerId: string, source: string): SQL | undefined =>
  and(eq(startingPoints.ownerId, ownerId), eq(startingPoints.source, source));

/** The rows that a source has for these records. */
async function readNamed(
  db: Database,
  ownerId: string,
  source: string,
  named: Named[],
): Promise<Row[]> {
  const found: Row[][] = [];
  for (const [resource, records] of groupBy(named, (each) => each.resource)) {
    const read = (ids: string[]): Promise<Row[]> =>
      rowsAsJson(
        db,
        db
          .select()
          .from(startingPoints)
          .where(
            and(
              inSource(ownerId, source),
              eq(startingPoints.resource, resource),
              sql`${startingPoints.id} = any(${sql.param(ids)}::uuid[])`,
            ),
          ),
      );
    found.push(
      await readForIds(
        records.map(({ id }) => id),
        read,
      ),
    );
  }
  return found.flat();
}

function readSource(
  db: Database,
  ownerId: string,
  source: string,
): Promise<Row[]> {
  const { resource, id } = startingPoints;
  return readInPages<Row>(db, (tx, count, last) =>
    tx
      .select()
      .from(startingPoints)
      .where(
        and(
          inSource(ownerId, source),
          last && sql`(${resource}, ${id}) > (${last.resource}, ${last.id})`,
        ),
      )
      .orderBy(resource, id)
      .limit(count),
  );
}

type LogEntry = Pick<
  typeof changeLog.$inferSelect,
  'resource' | 'id' | 'sequence' | 'removed'
>;

/** The entries of the records that were removed at any time, or changed after `fork`. */
function readLog(
  db: Database,
  ownerId: string,
  fork: Sequence,
): Promise<LogEntry[]> {
  const { resource, id, sequence, removed } = changeLog;
  return readInPages<LogEntry>(db, (tx, count, last) =>
    tx
      .select({ resource, id, sequence, removed })
      .from(changeLog)
      .where(
        and(
          eq(changeLog.ownerId, ownerId),
          or(removed, gt(sequence, fork)),
          last && gt(sequence, last.sequence),
        ),
      )
      .orderBy(sequence)
      .limit(count),
  );
}

/** For each record that was uploaded or has changed, the last state that one device's history and the backend's had in common. */
export class StartingPoints {
  /** Shared by the devices whose lost history this is. */
  readonly history: string;
  /** The owner chose to drop that history, or a device that saw more of it has uploaded it. */
  isSettled = false;
  private readonly kept = new Map<string, object | null>();
  private readonly log = new Map<
    string,
    { isChanged: boolean; removed: boolean }
  >();
  private hasBackup = false;

  private constructor(device: User) {
    this.history = `after ${device.restores.at(-1)?.id ?? 'none'}`;
  }

  static async read(
    { db, owner }: Draft,
    device: User,
    lastSeen: Sequence,
    uploaded: Named[],
  ): Promise<StartingPoints> {
    const points = new StartingPoints(device);
    const fork = findFork(device.restores, owner.restores, lastSeen);
    points.isSettled = fork.rollsBack;

    const log = await readLog(db, owner.id, fork.sequence);
    // A restore's copy always holds the settings, so that row tells whether there is one.
    const named: Named[] = [
      { resource: 'me', id: owner.id },
      ...uploaded,
      ...log,
    ];
    const rows = [
      ...(fork.restoreId
        ? await readNamed(db, owner.id, fork.restoreId, named)
        : []),
      ...(await readSource(db, owner.id, points.history)),
    ];
    for (const { source, resource, id, sequence, record } of rows) {
      const key = keyOf(resource, id);
      const isUpload = source === points.history;
      if (isUpload || !points.kept.has(key)) points.kept.set(key, record);
      if (!isUpload) points.hasBackup = true;
      else if (sequence > lastSeen) points.isSettled = true;
    }

    for (const entry of log) {
      points.log.set(keyOf(entry.resource, entry.id), {
        isChanged: entry.sequence > fork.sequence,
        removed: entry.removed,
      });
    }
    // Settings have no entry of their own, so any later write may have changed them.
    points.log.set(keyOf('me', owner.id), {
      isChanged: owner.sequence > fork.sequence,
      removed: false,
    });
    return points;
  }

  /** `current` is the record as the backend has it now. */
  of(
    resource: ModelName,
    id: string,
    current: Values | undefined,
  ): StartingPoint {
    const key = keyOf(resource, id);
    const kept = this.kept.get(key);
    if (kept) return completeRecord(resource, kept);
    if (kept === null || this.hasBackup) return null;
    // No copy was kept, as when a data folder is put back by hand. The log still tells what is untouched.
    return this.log.get(key)?.isChanged ? UNSEEN : (current ?? null);
  }

  /** Whether a stored record was made after the two histories parted. */
  isNew(resource: ModelName, id: string): boolean {
    const key = keyOf(resource, id);
    return !this.kept.has(key) && (this.log.get(key)?.isChanged ?? false);
  }

  wasRemoved(resource: ModelName, id: string): boolean {
    return this.log.get(keyOf(resource, id))?.removed ?? false;
  }
}

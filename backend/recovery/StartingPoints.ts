import { completeRecord } from '@pbm/shared/model/fillFields';
import type { ModelName } from '@pbm/shared/model/models';
import type { User } from '@pbm/shared/model/records/types';
import type { Values } from '@pbm/shared/writes/merge/Spot';
import { and, eq, gt, or, sql } from 'drizzle-orm';
import { changeLog } from '../db/models/changeLog';
import { startingPoints } from '../db/models/startingPoints';
import { rowsAsJson } from '../db/rowsAsJson';
import { upsertRows } from '../db/upsertRows';
import type { Changeset } from '../records/changeset/Changeset';
import { keyOf } from '../records/storeChanges';
import type { OpenAccount } from '../records/withOwner';
import type { Sequence } from '../sync/cursor';

export interface Version {
  resource: ModelName;
  id: string;
  record: object | null;
}

type Named = Pick<Version, 'resource' | 'id'>;
type Restore = User['restores'][number];

const ROWS_A_STATEMENT = 2000;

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

/** Where a device's history and the backend's part: both have every write up to `sequence`. */
function findFork(
  ofDevice: Restore[],
  ofBackend: Restore[],
  lastSeen: Sequence,
): { sequence: Sequence; missed: Restore[] } {
  const onlyIn = (own: Restore[], other: Restore[]): Restore[] =>
    own.filter(({ id }) => !other.some((each) => each.id === id));
  const missed = onlyIn(ofBackend, ofDevice);
  const partings = [...missed, ...onlyIn(ofDevice, ofBackend)].map(
    ({ backupSequence }) => backupSequence,
  );
  return { sequence: Math.min(lastSeen, ...partings), missed };
}

/** For each uploaded record, the last state that one device's history and the backend's had in common. */
export interface StartingPoints {
  /** Shared by the devices whose lost history this is. */
  history: string;
  /** The owner chose to drop that history, or a device that saw more of it has uploaded it. */
  isSettled: boolean;
  /** The stored records that were made after the two histories parted. */
  madeSince: Named[];
  /** `current` is the record as the backend has it now. Undefined where they had none in common, or there is no telling. */
  of(named: Named, current: Values | undefined): Values | undefined;
  wasRemoved(named: Named): boolean;
}

export async function readStartingPoints(
  { db, owner }: Changeset,
  device: User,
  lastSeen: Sequence,
  uploaded: Named[],
): Promise<StartingPoints> {
  const history = `after ${device.restores.at(-1)?.id ?? 'none'}`;
  const fork = findFork(device.restores, owner.restores, lastSeen);
  const backup = fork.missed.find(
    (each) => each.backupSequence === fork.sequence,
  );

  const { resource, id, sequence, removed, ownerId } = changeLog;
  const log = await rowsAsJson(
    db,
    db
      .select({ resource, id, sequence, removed })
      .from(changeLog)
      .where(
        and(eq(ownerId, owner.id), or(removed, gt(sequence, fork.sequence))),
      ),
  );
  const gone = new Set(log.filter((each) => each.removed).map(keyOf));
  const changed = new Set(log.map(keyOf));
  // Settings have no entry of their own, so any later write may have changed them.
  if (owner.sequence > fork.sequence)
    changed.add(keyOf({ resource: 'me', id: owner.id }));

  // Every copy and upload holds the settings, so their row tells that there is one.
  const ids = [owner, ...uploaded, ...log].map((each) => each.id);
  const read = (
    source: string,
  ): Promise<(typeof startingPoints.$inferSelect)[]> =>
    rowsAsJson(
      db,
      db
        .select()
        .from(startingPoints)
        .where(
          and(
            eq(startingPoints.ownerId, owner.id),
            eq(startingPoints.source, source),
            sql`${startingPoints.id} = any(${sql.param(ids)}::uuid[])`,
          ),
        ),
    );
  const inBackup = backup ? await read(backup.id) : [];
  const uploadedBefore = await read(history);
  const kept = new Map(
    [...inBackup, ...uploadedBefore].map((row) => [keyOf(row), row.record]),
  );

  return {
    history,
    isSettled:
      fork.missed.some(({ rollsBack }) => rollsBack) ||
      uploadedBefore.some((row) => row.sequence > lastSeen),
    madeSince: log.filter((each) => !each.removed && !kept.has(keyOf(each))),
    of(named, current) {
      const key = keyOf(named);
      const record = kept.get(key);
      if (record) return completeRecord(named.resource, record);
      // No copy is kept when a data folder is put back by hand. The log then still tells what is untouched.
      const isUntouched =
        inBackup.length === 0 && !kept.has(key) && !changed.has(key);
      return isUntouched ? current : undefined;
    },
    wasRemoved: (named) => gone.has(keyOf(named)),
  };
}

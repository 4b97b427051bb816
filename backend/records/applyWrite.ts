import { later, toInstant, type Instant } from '@pbm/shared/dates/day';
import { Refusal } from '@pbm/shared/errors/Refusal';
import { MODELS } from '@pbm/shared/model/models';
import type { AnyRecord, Resource } from '@pbm/shared/records/resources';
import { lastEditWithin } from '@pbm/shared/writes/removal';
import { planWrite } from '@pbm/shared/writes/planWrite';
import type { Change, EditTimes, Write } from '@pbm/shared/writes/write';
import { and, eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { randomToken } from '../auth/session';
import { changeLog } from '../db/models/changeLog';
import type { Owner } from '../db/models/users';
import type { Services } from '../Services';
import { requireKnownCursor } from '../sync/cursor';
import { requireAccountRoom } from './accountRoom';
import { takeNumber, takeNumberAgain } from './numbering';
import { withOwnerLock, type LockedAccount } from './withOwner';

export interface WriteRequest extends Omit<Write, 'updatedAt'> {
  /** Left out, the write is later than any before it. */
  updatedAt?: Instant;
  /** The writer's sync cursor, if it keeps one. */
  cursor?: string;
}

export interface WriteResult {
  /** The account after the write. */
  owner: Owner;
  /** The written record as it now stands. Missing once removed, and for `me`. */
  record?: AnyRecord;
  changes: Change[];
}

/** What the backend already knows of the record that a write names. */
interface Target {
  record?: AnyRecord;
  editTimes: EditTimes;
}

export const notFound = (resource: Resource): Refusal =>
  new Refusal('not_found', { detail: MODELS[resource].noun });

export const justAfter = (instant: Instant): Instant =>
  toInstant(Date.parse(instant) + 1);

async function findTarget(
  { tx, owner, records }: LockedAccount,
  { resource, id }: WriteRequest,
): Promise<Target | undefined> {
  if (resource === 'me') return { editTimes: owner.editTimes };
  const [entry] = await tx
    .select({ editTimes: changeLog.editTimes })
    .from(changeLog)
    .where(
      and(
        eq(changeLog.id, id),
        eq(changeLog.resource, resource),
        eq(changeLog.ownerId, owner.id),
      ),
    );
  return entry && { ...entry, record: await records.get(resource, id) };
}

/** Fills in what only the backend can give a new record. */
async function completeRecord(
  { tx, owner }: LockedAccount,
  change: Change,
  { seen }: WriteRequest,
): Promise<void> {
  if (change.resource === 'documents' && change.record) {
    change.record.number ??=
      (await takeNumberAgain(tx, owner.id, seen?.number)) ??
      (await takeNumber(tx, owner.id, change.record));
  } else if (change.resource === 'share-links' && change.record) {
    change.record.token ||= randomToken();
  }
}

/** The time of a write that brings none: late enough to win. */
async function timeAfterEdits(
  { owner, records }: LockedAccount,
  { resource, op }: WriteRequest,
  record: AnyRecord | undefined,
  earliest: Instant,
): Promise<Instant> {
  if (resource === 'me') return later(earliest, justAfter(owner.updatedAt));
  if (!record) return earliest;
  const lastEdit =
    op === 'delete'
      ? await lastEditWithin(records, resource, record)
      : record.updatedAt;
  return later(earliest, justAfter(lastEdit));
}

async function writeTarget(
  account: LockedAccount,
  request: WriteRequest,
  { record, editTimes }: Target,
): Promise<Change[]> {
  const { owner, records: source, now } = account;
  const { resource, id } = request;
  const lastWriteAt = later(now, justAfter(owner.lastWriteAt));
  const updatedAt =
    request.updatedAt ??
    (await timeAfterEdits(account, request, record, lastWriteAt));

  const { changes, user, editedPaths } = await planWrite(
    { source, now, newId: randomUUID, editTimes },
    { ...request, updatedAt },
  );
  if (changes.length === 0 && !user) return [];

  // A full account can still delete, and end a link.
  if (request.op !== 'delete' && !(resource === 'share-links' && record)) {
    const bytes = Buffer.byteLength(JSON.stringify(changes));
    await requireAccountRoom(account, { records: changes.length, bytes });
  }
  for (const change of changes) await completeRecord(account, change, request);
  const times = { ...editTimes };
  for (const path of editedPaths) {
    times[path] = later(times[path] ?? record?.createdAt ?? '', updatedAt);
  }
  await account.commit(
    changes,
    resource === 'me'
      ? { owner: { ...user, editTimes: times, lastWriteAt } }
      : { owner: { lastWriteAt }, edited: { resource, id, editTimes: times } },
  );
  return changes;
}

/** The one path of every create, update and delete: repeat check, merge, rules, store. */
export async function writeLocked(
  account: LockedAccount,
  request: WriteRequest,
): Promise<WriteResult> {
  const { resource, id, op } = request;
  const { owner } = account;
  const target = await findTarget(account, request);
  if (target && op === 'create')
    return { owner, record: target.record, changes: [] };
  if (!target && op !== 'create' && resource !== 'me') throw notFound(resource);

  const changes = await writeTarget(
    account,
    request,
    target ?? { editTimes: {} },
  );
  const own = changes.findLast(
    (each) => each.resource === resource && each.id === id,
  );
  return {
    owner,
    record: own ? (own.record ?? undefined) : target?.record,
    changes,
  };
}

/** One write, in a transaction of its own. */
export const applyWrite = (
  services: Pick<Services, 'db' | 'clock'>,
  ownerId: string,
  request: WriteRequest,
): Promise<WriteResult> =>
  withOwnerLock(services, ownerId, async (account) => {
    const { tx, owner } = account;
    if (request.cursor) await requireKnownCursor(tx, owner, request.cursor);
    return writeLocked(account, request);
  });

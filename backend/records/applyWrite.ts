import { later, toInstant, type Instant } from '@pbm/shared/helpers/dates/day';
import { Refusal } from '@pbm/shared/helpers/errors/Refusal';
import { MODELS } from '@pbm/shared/model/models';
import type { AnyRecord, Resource } from '@pbm/shared/model/records/resources';
import { lastEditWithin } from '@pbm/shared/writes/removal';
import { awaitsNumber } from '@pbm/shared/rules/payments/creditNotes';
import { planWrite } from '@pbm/shared/writes/planWrite';
import type {
  Change,
  EditTimes,
  Write,
} from '@pbm/shared/model/requests/write';
import { randomUUID } from 'node:crypto';
import { randomToken } from '../auth/signIns';
import type { Services } from '../Services';
import { requireKnownCursor } from '../sync/cursor';
import { requireAccountRoom } from './accountRoom';
import type { Changeset } from './changeset/Changeset';
import { withChangeset, type Stored } from './changeset/withChangeset';
import { keyOf } from './storeChanges';

export interface WriteRequest extends Omit<Write, 'updatedAt'> {
  /** Left out, the write is later than any before it. */
  updatedAt?: Instant;
}

export interface WriteResult {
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
  changeset: Changeset,
  { resource, id }: WriteRequest,
): Promise<Target | undefined> {
  const editTimes = changeset.editTimesOf({ resource, id });
  if (!editTimes || resource === 'me') return editTimes && { editTimes };
  return { editTimes, record: await changeset.records.get(resource, id) };
}

/** Fills in what only the backend can give a new record. */
async function completeRecord(
  { numbers }: Changeset,
  change: Change,
  { seen }: WriteRequest,
): Promise<void> {
  if (change.resource === 'documents' && change.record) {
    change.record.number ??= await numbers.take(change.record, seen?.number);
  } else if (change.resource === 'payments' && change.record) {
    if (awaitsNumber(change.record))
      change.record.number = await numbers.take(change.record, seen?.number);
  } else if (change.resource === 'share-links' && change.record) {
    change.record.token ||= randomToken();
  }
}

/** The time of a write that brings none: late enough to win. */
async function timeAfterEdits(
  { owner, records }: Changeset,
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
  changeset: Changeset,
  request: WriteRequest,
  { record, editTimes }: Target,
): Promise<Change[]> {
  const { owner, records: source, now } = changeset;
  const { resource } = request;
  const lastWriteAt = later(now, justAfter(owner.lastWriteAt));
  const updatedAt =
    request.updatedAt ??
    (await timeAfterEdits(changeset, request, record, lastWriteAt));

  const { changes, user, editedPaths } = await planWrite(
    { source, now, newId: randomUUID, editTimes },
    { ...request, updatedAt },
  );
  if (changes.length === 0 && !user) return [];

  // A full account can still delete, and end a link.
  if (request.op !== 'delete' && !(resource === 'share-links' && record)) {
    const bytes = Buffer.byteLength(JSON.stringify(changes));
    const account = {
      db: changeset.db,
      id: owner.id,
      unstored: () => source.changes(),
    };
    await requireAccountRoom(account, { records: changes.length, bytes });
  }
  for (const change of changes)
    await completeRecord(changeset, change, request);
  const times = { ...editTimes };
  for (const path of editedPaths) {
    times[path] = later(times[path] ?? record?.createdAt ?? '', updatedAt);
  }
  changeset.apply(
    changes.map((each) =>
      keyOf(each) === keyOf(request) ? { ...each, editTimes: times } : each,
    ),
    resource === 'me'
      ? { ...user, editTimes: times, lastWriteAt }
      : { lastWriteAt },
  );
  return changes;
}

/** The one path of every create, update and delete: repeat check, merge, rules, changeset. */
export async function addWrite(
  changeset: Changeset,
  request: WriteRequest,
): Promise<WriteResult> {
  const { resource, id, op } = request;
  const target = await findTarget(changeset, request);
  if (target && op === 'create') return { record: target.record, changes: [] };
  if (!target && op !== 'create' && resource !== 'me') throw notFound(resource);

  const changes = await writeTarget(
    changeset,
    request,
    target ?? { editTimes: {} },
  );
  const own = changes.findLast(
    (each) => each.resource === resource && each.id === id,
  );
  return {
    record: own ? (own.record ?? undefined) : target?.record,
    changes,
  };
}

export interface Writing {
  ownerId: string;
  /** Every write that the job may put into the changeset. */
  writes: readonly WriteRequest[];
  /** The writer's sync cursor, if it keeps one. */
  cursor?: string;
}

/** Runs a job that adds writes to a changeset, and stores it. */
export const applyWrites = <T>(
  services: Pick<Services, 'db' | 'clock'>,
  { ownerId, writes, cursor }: Writing,
  job: (changeset: Changeset) => Promise<T>,
): Promise<Stored<T>> =>
  withChangeset(services, ownerId, async (changeset) => {
    if (cursor) await requireKnownCursor(changeset.db, changeset.owner, cursor);
    await changeset.prepare(writes);
    return job(changeset);
  });

/** One write, in a transaction of its own. */
export const applyWrite = (
  services: Pick<Services, 'db' | 'clock'>,
  ownerId: string,
  write: WriteRequest,
  cursor?: string,
): Promise<Stored<WriteResult>> =>
  applyWrites(services, { ownerId, writes: [write], cursor }, (changeset) =>
    addWrite(changeset, write),
  );

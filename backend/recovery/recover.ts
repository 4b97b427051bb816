import { lostValueLine } from '@pbm/shared/writes/activity/lostValueLine';
import { Refusal } from '@pbm/shared/helpers/errors/Refusal';
import {
  newClash,
  type ClashFacts,
} from '@pbm/shared/writes/merge/clashRecords';
import { sumBy } from '@pbm/shared/helpers/money/amount';
import { RECORD_DECIMALS } from '@pbm/shared/model/records/decimals';
import type {
  RecoveryReply,
  RecoveryRequest,
} from '@pbm/shared/model/requests/recovery';
import {
  isTrace,
  type Resource,
  type RecordOf,
} from '@pbm/shared/model/records/resources';
import type { User } from '@pbm/shared/model/records/types';
import { checkCurrency } from '@pbm/shared/writes/checkCurrency';
import { mergeVersions } from '@pbm/shared/writes/merge/mergeVersions';
import { isCurrencyLocked } from '@pbm/shared/writes/settingsRules';
import type { Change } from '@pbm/shared/model/requests/write';
import { WritePlan } from '@pbm/shared/writes/WritePlan';
import { randomUUID } from 'node:crypto';
import { ownerFolder } from '../media/albumFiles';
import type { Changeset } from '../records/changeset/Changeset';
import { requireAccountRoom } from '../records/accountRoom';
import { bytesOf } from '../records/storeChanges';
import { isKnownHead, type Head } from '../sync/cursor';
import { checkEndState } from './checkEndState';
import { EndState } from './EndState';
import { settleNumbers, enteredTwice, numbersGivenTwice } from './findDoubles';
import { followMerges } from './followMerges';
import { keepImports } from './keepImports';
import { uploadsIn, readUpload } from './readUpload';
import { keepParents } from './repairLinks';
import { keepLastStatuses, settleChangeLines } from './settleChangeLines';
import { settleCreditTax } from './settleCreditTax';
import { readStartingPoints, keepStartingPoints } from './StartingPoints';
import { takeUpload, type Recovery } from './takeUpload';

/** A device sends what the backend once sent it. More faults than this are not worth the time that describing each takes. */
const MOST_UNREADABLE = 200;

/** Takes the uploaded records that can be read, and returns them. The rest are left out. */
async function takeUploads(
  { pace, owner }: Changeset,
  recovery: Recovery,
  { records }: RecoveryRequest,
  device: User,
): Promise<Change[]> {
  const { state } = recovery;
  const taken: Change[] = [];
  let unreadable = 0;
  for (const { resource, id, record } of records) {
    await pace();
    try {
      if (record && Object.keys(RECORD_DECIMALS[resource]).length > 0)
        checkCurrency(device, owner);
      const read =
        record && readUpload(resource, id, record, state.get(resource, id));
      const upload = { resource, id, record: read } as Change;
      await takeUpload(recovery, upload);
      taken.push(upload);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      if (error.code === 'invalid' && ++unreadable > MOST_UNREADABLE)
        throw error;
      state.leaveOut(resource, id, error);
    }
  }
  return taken;
}

async function mergeSettings(
  { state, points, context }: Recovery,
  mine: User,
): Promise<User> {
  const theirs = context.source.user;
  const was = points.of({ resource: 'me', id: theirs.id }, theirs);
  const { merged, clashes } = await mergeVersions(context, 'me', {
    was,
    mine,
    theirs,
  });
  state.clashes.push(...clashes);
  const madeSince = <R extends Resource>(resource: R): RecordOf[R][] =>
    points.madeSince.flatMap(({ id }) => state.get(resource, id) ?? []);
  // Money that was entered since the restore must not turn into another currency.
  const isLocked = isCurrencyLocked(
    madeSince('documents'),
    madeSince('payments'),
  );
  const { currency } = isLocked ? theirs : merged;
  const { email, createdAt, restores } = theirs;
  return { ...merged, email, createdAt, restores, currency };
}

async function keepClashes(
  changeset: Changeset,
  facts: ClashFacts[],
): Promise<void> {
  const { now, records } = changeset;
  for (const each of facts.filter(({ resource }) => resource !== 'clashes')) {
    const clash = newClash(each, now);
    changeset.apply([{ resource: 'clashes', id: clash.id, record: clash }]);
    const line = await lostValueLine(records, clash);
    if (line && !(await records.get('activity', line.id)))
      changeset.apply([{ resource: 'activity', id: line.id, record: line }]);
  }
}

/** What the end state adds to the account, less what it replaces or removes. */
function growthOf(state: EndState): { records: number; bytes: number } {
  const changes = state.changes();
  const before = changes.map(
    (each) =>
      ({ ...each, record: state.stored(each.resource, each.id) }) as Change,
  );
  const [is = [], was = []] = [changes, before].map((all) =>
    all.filter(({ record }) => record),
  );
  return {
    records: Math.max(0, is.length - was.length),
    bytes: Math.max(0, sumBy(is, bytesOf) - sumBy(was, bytesOf)),
  };
}

/**
 * Takes back what a restore has undone, from a device that saw it. Records are stored as they stand,
 * numbers included, and merged with whatever has been done since. It is safe to repeat.
 */
export async function recover(
  changeset: Changeset,
  lastSeen: Head,
  request: RecoveryRequest,
  dataDir: string,
): Promise<RecoveryReply & { changes: Change[] }> {
  const { db, owner, records, now, pace } = changeset;
  // The device is merely behind: the backup holds all that it saw.
  if (await isKnownHead(db, owner, lastSeen))
    return { putBack: 0, leftOut: [], changes: [] };

  const device = readUpload('me', owner.id, request.user) as User;
  const points = await readStartingPoints(
    changeset,
    device,
    lastSeen.sequence,
    request.records,
  );
  const state = await EndState.read(records);
  const context = { source: records, now, newId: randomUUID };
  const albums = ownerFolder(dataDir, owner.id);
  const recovery = { db, state, points, context, albums };
  if (!points.isSettled)
    changeset.apply([], await mergeSettings(recovery, device));

  const taken = await takeUploads(changeset, recovery, request, device);
  const uploads = uploadsIn(taken);
  // What is left out is as it was stored again, which may in turn need a parent or follow a merge.
  for (let round = 0, fits = false; !fits; round++) {
    keepParents(state, uploads);
    await pace();
    keepLastStatuses(state, uploads);
    if (round === 0) followMerges(state, uploads);
    await pace();
    fits = checkEndState(state, new WritePlan(context, now), round);
    await pace();
  }
  settleChangeLines(state);
  settleCreditTax(state, uploads, records.user.currency);
  await settleNumbers(changeset, state);
  await pace();

  const changes = state.changes();
  await requireAccountRoom({ db, id: owner.id }, growthOf(state));
  changeset.apply(changes);
  await keepImports(changeset, state);
  await keepClashes(changeset, [
    ...state.clashes.filter(
      ({ recordId, field }) => !state.isLeftOut(recordId, field),
    ),
    ...numbersGivenTwice(state),
    ...(await enteredTwice(recovery, changeset)),
  ]);
  if (!points.isSettled) {
    changeset.alsoStore((account) =>
      keepStartingPoints(account, points.history, lastSeen.sequence, [
        { resource: 'me', id: owner.id, record: device },
        ...taken.filter(({ id }) => !state.isLeftOut(id)),
      ]),
    );
  }
  return {
    putBack: changes.filter(
      ({ resource, id, record }) =>
        !isTrace(resource) && (record ?? state.stored(resource, id)),
    ).length,
    leftOut: points.isSettled ? [] : [...state.leftOut.values()],
    changes,
  };
}

import { lostValueLine } from '@pbm/shared/writes/activity/lostValueLine';
import { parseNumber } from '@pbm/shared/rules/documents/documentNumber';
import { Refusal } from '@pbm/shared/helpers/errors/Refusal';
import {
  newClash,
  type ClashFacts,
} from '@pbm/shared/writes/merge/clashRecords';
import { UNSEEN } from '@pbm/shared/writes/merge/mergeItems';
import { sumBy } from '@pbm/shared/helpers/money/amount';
import { currencyDigits } from '@pbm/shared/helpers/money/currency';
import { RECORD_DECIMALS } from '@pbm/shared/model/records/decimals';
import type {
  RecoveryReply,
  RecoveryRequest,
} from '@pbm/shared/model/requests/recovery';
import { isTrace } from '@pbm/shared/model/records/resources';
import type { User } from '@pbm/shared/model/records/types';
import { checkCurrency } from '@pbm/shared/writes/checkCurrency';
import { isCurrencyLocked } from '@pbm/shared/writes/settingsRules';
import type { Change } from '@pbm/shared/model/requests/write';
import { WritePlan } from '@pbm/shared/writes/WritePlan';
import { randomUUID } from 'node:crypto';
import { ownerFolder } from '../media/albumFiles';
import type { Draft } from '../records/draft/Draft';
import { requireAccountRoom } from '../records/accountRoom';
import { raiseCounters } from '../records/numbering';
import { bytesOf } from '../records/storeChanges';
import { isKnownHead, type Head } from '../sync/cursor';
import { checkEndState } from './checkEndState';
import { EndState } from './EndState';
import { enteredTwice, numbersGivenTwice } from './findDoubles';
import { followMerges } from './followMerges';
import { keepImports } from './keepImports';
import { mergeRecord } from './mergeRecord';
import { readUpload } from './readUpload';
import { followParents, keepParents } from './repairLinks';
import { settleChangeLines } from './settleChangeLines';
import { keepStartingPoints, StartingPoints } from './StartingPoints';
import { takeUpload } from './takeUpload';

/** The uploaded records that can be read. The rest are left out. */
async function readRecords(
  { pace }: Draft,
  state: EndState,
  { records }: RecoveryRequest,
  device: User,
  user: User,
): Promise<Change[]> {
  const changes: Change[] = [];
  for (const { resource, id, record } of records) {
    await pace();
    try {
      if (record && Object.keys(RECORD_DECIMALS[resource]).length > 0)
        checkCurrency({ currency: device.currency }, user);
      const read =
        record && readUpload(resource, id, record, state.get(resource, id));
      changes.push({ resource, id, record: read } as Change);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      state.leaveOut(resource, id, error);
    }
  }
  return changes;
}

async function mergeSettings(
  state: EndState,
  points: StartingPoints,
  mine: User,
  theirs: User,
): Promise<User> {
  if (points.isSettled) return theirs;
  const was = points.of('me', theirs.id, theirs) ?? UNSEEN;
  const { record, clashes } = await mergeRecord(
    'me',
    { was, mine, theirs },
    currencyDigits(theirs.currency),
  );
  state.clashes.push(...clashes);
  const { email, createdAt, restores } = theirs;
  // Money that was entered since the restore must not turn into another currency.
  const isLocked = isCurrencyLocked(
    state.all('documents').filter(({ id }) => points.isNew('documents', id)),
    state.all('payments').filter(({ id }) => points.isNew('payments', id)),
  );
  const { currency } = isLocked ? theirs : (record as User);
  return { ...(record as User), email, createdAt, restores, currency };
}

async function keepClashes(draft: Draft, facts: ClashFacts[]): Promise<void> {
  const { now, records } = draft;
  const changes: Change[] = [];
  for (const each of facts.filter(({ resource }) => resource !== 'clashes')) {
    const clash = newClash(each, now);
    changes.push({ resource: 'clashes', id: clash.id, record: clash });
    const line = await lostValueLine(records, clash);
    if (line && !(await records.get('activity', line.id)))
      changes.push({ resource: 'activity', id: line.id, record: line });
  }
  draft.apply(changes);
}

/** What `changes` add to the account, less what they replace or remove. */
function growthOf(
  { stored }: EndState,
  changes: Change[],
): { records: number; bytes: number } {
  const replaced = changes.flatMap((each) => {
    const record = stored[each.resource].get(each.id);
    return record ? ({ ...each, record } as Change) : [];
  });
  const live = changes.filter(({ record }) => record);
  return {
    records: Math.max(0, live.length - replaced.length),
    bytes: Math.max(0, sumBy(live, bytesOf) - sumBy(replaced, bytesOf)),
  };
}

/**
 * Takes back what a restore has undone, from a device that saw it. Records are stored as they stand,
 * numbers included, and merged with whatever has been done since. It is safe to repeat.
 */
export async function recover(
  draft: Draft,
  lastSeen: Head,
  request: RecoveryRequest,
  dataDir: string,
): Promise<RecoveryReply & { changes: Change[] }> {
  const { db, owner, records, now, pace } = draft;
  // The device is merely behind: the backup holds all that it saw.
  if (await isKnownHead(db, owner, lastSeen))
    return { putBack: 0, leftOut: [], changes: [] };

  const device = readUpload('me', owner.id, request.user) as User;
  const points = await StartingPoints.read(
    draft,
    device,
    lastSeen.sequence,
    request.records,
  );
  const state = await EndState.read(records);
  const user = await mergeSettings(state, points, device, records.user);
  draft.apply([], user);
  const plan = new WritePlan({ source: records, now, newId: randomUUID }, now);

  const uploads = await readRecords(draft, state, request, device, user);
  const merge = {
    db,
    state,
    points,
    digits: plan.digits,
    albums: ownerFolder(dataDir, owner.id),
  };
  for (const upload of uploads) {
    await pace();
    await takeUpload(merge, upload);
  }
  // Each of these goes through the whole account.
  for (const step of [
    () => keepParents(state, uploads),
    () => followMerges(state, uploads),
    () => followParents(state),
    () => checkEndState(state, plan),
    () => settleChangeLines(state),
  ]) {
    step();
    await pace();
  }

  const changes = state.changes();
  await requireAccountRoom({ db, id: owner.id }, growthOf(state, changes));
  draft.apply(changes);
  const numbers = state
    .added('documents')
    .flatMap(({ number }) => parseNumber(number ?? '') ?? []);
  draft.alsoStore(({ tx }) => raiseCounters(tx, owner.id, numbers));
  await keepImports(draft, state);
  await keepClashes(draft, [
    ...state.clashes.filter(
      ({ recordId, field }) => !state.isLeftOut(recordId, field),
    ),
    ...numbersGivenTwice(state),
    ...(await enteredTwice(state, points, records)),
  ]);
  if (!points.isSettled) {
    draft.alsoStore((account) =>
      keepStartingPoints(account, points.history, lastSeen.sequence, [
        { resource: 'me', id: owner.id, record: device },
        ...uploads.filter(({ id }) => !state.isLeftOut(id)),
      ]),
    );
  }
  return {
    putBack: changes.filter(
      ({ resource, id, record }) =>
        !isTrace(resource) && (record ?? state.stored[resource].has(id)),
    ).length,
    leftOut: points.isSettled ? [] : state.leftOut,
    changes,
  };
}

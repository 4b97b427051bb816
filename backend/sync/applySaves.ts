import { Refusal } from '@pbm/shared/helpers/errors/Refusal';
import type { Customer } from '@pbm/shared/model/records/types';
import { newClash } from '@pbm/shared/writes/merge/clashRecords';
import {
  asDuplicate,
  idsOfOther,
  lookAlikes,
  type AlikeSource,
} from '@pbm/shared/writes/merge/lookAlikes';
import type { Save, SaveResult } from '@pbm/shared/model/requests/saves';
import type { Change } from '@pbm/shared/model/requests/write';
import { applyBatch } from '../records/applyBatch';
import type { WriteRequest } from '../records/applyWrite';
import type { Changeset } from '../records/changeset/Changeset';
import { earlierAnswers, rememberAnswers } from './answers';

export interface SaveRequest extends Omit<Save, 'writes'> {
  writes: WriteRequest[];
}

/** It lists the customers once for a whole request, since a device has its own new ones in sight. */
function sourceOfAlikes({ records }: Changeset): AlikeSource {
  let customers: Promise<Customer[]> | undefined;
  return {
    get: records.get.bind(records),
    list: records.list.bind(records),
    all: (resource) => (customers ??= records.all(resource)),
  };
}

async function flagDuplicates(
  changeset: Changeset,
  source: AlikeSource,
  arrived: Pick<WriteRequest, 'resource' | 'id'>[],
  inSight: string[],
): Promise<void> {
  const seen = new Set(inSight);
  const changes = (await lookAlikes(source, arrived))
    .filter((pair) => !idsOfOther(pair).some((id) => seen.has(id)))
    .map((pair) => newClash(asDuplicate(pair), changeset.now))
    .map((record): Change => ({ resource: 'clashes', id: record.id, record }));
  changeset.apply(changes);
}

async function applySave(
  changeset: Changeset,
  source: AlikeSource,
  { writes, alike }: SaveRequest,
): Promise<Change[]> {
  const results = await applyBatch(changeset, writes);
  const arrived = writes.flatMap((write, at): (WriteRequest | Change)[] => {
    const changes = results[at]?.changes ?? [];
    // Two devices that each added a customer may each have recorded their deposit too.
    if (write.body.mergedInto)
      return changes.filter(({ resource }) => resource === 'payments');
    return write.op === 'create' && changes.length > 0 ? [write] : [];
  });
  if (alike) await flagDuplicates(changeset, source, arrived, alike);
  return results.flatMap(({ changes }) => changes);
}

async function numbersOf(
  { records }: Changeset,
  { writes }: SaveRequest,
): Promise<SaveResult> {
  const numbers: Record<string, string> = {};
  for (const { op, resource, id } of writes) {
    // A refund can become a credit note by an update.
    if (
      resource !== 'payments' &&
      !(resource === 'documents' && op === 'create')
    )
      continue;
    const number = (await records.get(resource, id))?.number;
    if (number) numbers[id] = number;
  }
  return Object.keys(numbers).length > 0 ? { numbers } : {};
}

/**
 * Takes a device's saves in order. Each stands or falls whole. One that is sent again gets the answer
 * that it got before, even a refusal: accepted now, it would come after the saves that followed it.
 */
export async function applySaves(
  changeset: Changeset,
  saves: readonly SaveRequest[],
): Promise<{ results: SaveResult[]; changes: Change[] }> {
  const keys = saves.map(({ key }) => key);
  const answers = await earlierAnswers(changeset, keys);
  const source = sourceOfAlikes(changeset);
  const results: SaveResult[] = [];
  const changes: Change[][] = [];
  for (const save of saves) {
    if (!answers.has(save.key)) {
      try {
        changes.push(await applySave(changeset, source, save));
        answers.set(save.key, null);
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        answers.set(save.key, error.toBody());
      }
    }
    const error = answers.get(save.key);
    results.push(error ? { error } : await numbersOf(changeset, save));
  }
  rememberAnswers(changeset, answers);
  return { results, changes: changes.flat() };
}

import { Refusal } from '@pbm/shared/errors/Refusal';
import { newClash } from '@pbm/shared/merge/clashRecords';
import { lookAlikes } from '@pbm/shared/merge/lookAlikes';
import type { Save, SaveResult } from '@pbm/shared/records/saves';
import type { Change } from '@pbm/shared/writes/write';
import { applyBatch } from '../records/applyBatch';
import type { WriteRequest } from '../records/applyWrite';
import type { LockedAccount } from '../records/withOwner';
import { earlierAnswers, rememberAnswers } from './answers';

export interface SaveRequest extends Omit<Save, 'writes'> {
  writes: WriteRequest[];
}

async function flagDuplicates(
  { records, now, commit }: LockedAccount,
  created: WriteRequest[],
  inSight: string[],
): Promise<void> {
  const seen = new Set(inSight);
  const changes = (await lookAlikes(records, created))
    .filter(({ otherId }) => !seen.has(otherId))
    .map((pair) => newClash({ kind: 'duplicate', ...pair }, now))
    .map((record): Change => ({ resource: 'clashes', id: record.id, record }));
  if (changes.length > 0) await commit(changes);
}

async function applySave(
  account: LockedAccount,
  { writes, alike }: SaveRequest,
): Promise<Change[]> {
  const results = await applyBatch(account, writes);
  const effective = writes.filter((_, at) => results[at]?.changes.length);
  if (alike) await flagDuplicates(account, effective, alike);
  return results.flatMap(({ changes }) => changes);
}

async function numbersOf(
  { records }: LockedAccount,
  { writes }: SaveRequest,
): Promise<SaveResult> {
  const ids = writes
    .filter(({ op, resource }) => op === 'create' && resource === 'documents')
    .map(({ id }) => id);
  const documents = await records.getMany('documents', ids);
  if (documents.length === 0) return {};
  const numbers = documents.map(
    ({ id, number }) => [id, number ?? ''] as const,
  );
  return { numbers: Object.fromEntries(numbers) };
}

/**
 * Takes a device's saves in order. Each stands or falls whole. One that is sent again gets the answer
 * that it got before, even a refusal: accepted now, it would come after the saves that followed it.
 */
export async function applySaves(
  account: LockedAccount,
  saves: readonly SaveRequest[],
): Promise<{ results: SaveResult[]; changes: Change[] }> {
  const keys = saves.map(({ key }) => key);
  const answers = await earlierAnswers(account, keys);
  const results: SaveResult[] = [];
  const changes: Change[][] = [];
  for (const save of saves) {
    if (!answers.has(save.key)) {
      try {
        changes.push(await applySave(account, save));
        answers.set(save.key, null);
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        answers.set(save.key, error.toBody());
      }
    }
    const error = answers.get(save.key);
    results.push(error ? { error } : await numbersOf(account, save));
  }
  await rememberAnswers(account, answers);
  return { results, changes: changes.flat() };
}

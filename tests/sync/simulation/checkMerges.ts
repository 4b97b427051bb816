import assert from 'node:assert/strict';
import { sumBy } from '@pbm/shared/helpers/money/amount';
import { dependantsOf } from '@pbm/shared/model/records/resources';
import type { Write } from '@pbm/shared/model/requests/write';
import type { Studio } from '../../../app/src/sync/Studio';
import type { Snapshot } from '../support/readBackend';
import { TODAY } from '../support/TestPhone';
import type { Journal } from './Journal';

const FIGURES = [
  'billed',
  'paid',
  'outstanding',
  'overdue',
  'held',
  'toInvoice',
] as const;

export const mergeIn = (edit: {
  body?: object;
  id: string;
}): string | undefined =>
  (edit.body as { mergedInto?: string } | undefined)?.mergedInto;

/** The sums of what the list shows for every customer. */
export function grandTotals(studio: Studio): number[] {
  const rows = (['all', 'hidden'] as const).flatMap((filter) =>
    studio.customerRows({ today: TODAY, filter }),
  );
  return FIGURES.map((name) => sumBy(rows, ({ totals }) => totals[name]));
}

/** For each customer whom a user has merged or merged into, one id that all those share. */
export function mergedGroups({ saved }: Journal): Map<string, string> {
  const groups = new Map<string, string>();
  for (const edit of saved.flatMap(({ edits }) => edits)) {
    const into = mergeIn(edit);
    if (!into) continue;
    const [from, to] = [edit.id, into].map((id) => groups.get(id) ?? id);
    for (const [id, group] of groups) if (group === from) groups.set(id, to);
    groups.set(edit.id, to).set(into, to);
  }
  return groups;
}

const textsIn = (value: unknown): string[] =>
  JSON.stringify(value).match(/Text \w{8}/g) ?? [];

/** A merge moves details between fields, so each is followed by its text. It must be on a customer who is listed. */
function checkDetails(journal: Journal, listed: Write[], backend: Snapshot) {
  const groups = mergedGroups(journal);
  const accounted = new Set(
    textsIn([
      backend.customers.filter(({ mergedInto }) => !mergedInto),
      [...backend.clashes, ...journal.dismissed].map(
        ({ values }) => values?.lost,
      ),
      [...listed, ...journal.discarded].map(({ body }) => body),
      journal.saved.map(({ entered, replaced }) => {
        const again = textsIn([...entered.values()]);
        return textsIn([...replaced.values()]).filter(
          (text) => !again.includes(text),
        );
      }),
    ]),
  );
  for (const [path, value] of journal.saved.flatMap(({ entered }) => [
    ...entered,
  ])) {
    if (!groups.has(path.split('/')[0])) continue;
    for (const text of textsIn(value))
      assert(accounted.has(text), `Dropped in a merge: ${path} ${text}`);
  }
}

/** Nothing is left with a merged customer, and no detail of theirs is gone unseen. */
export function checkMerges(
  journal: Journal,
  listed: Write[],
  backend: Snapshot,
): void {
  const merged = backend.customers.filter(({ mergedInto }) => mergedInto);
  for (const { resource, link } of dependantsOf('customers')) {
    for (const record of backend[resource]) {
      const to: unknown = Reflect.get(record, link);
      assert(
        !merged.some(({ id }) => id === to),
        `Left behind: ${resource} ${record.id}`,
      );
    }
  }
  checkDetails(journal, listed, backend);
}

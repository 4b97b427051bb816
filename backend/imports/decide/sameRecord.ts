import { groupBy } from '@pbm/shared/helpers/groupBy';
import { LeftOut } from '../Findings';
import type { Entry, Plan } from './Plan';

/** A question offers no more records than this. */
const MOST_OPTIONS = 30;

export const LESS_PAID =
  'less is shown as paid than is recorded here. No payment is removed.';

/** Finds a file's entries among the records that are here. Each record answers for one entry. */
export class Pairs<E, R> {
  readonly found = new Map<E, R>();
  readonly free: Set<R>;

  constructor(
    private readonly entries: E[],
    records: R[],
  ) {
    this.free = new Set(records);
  }

  /** Gives each entry that has none the first free record that has one of its keys, and `fits`. */
  by(
    keyOf: (record: R) => unknown,
    keysOf: (entry: E) => unknown[],
    fits: (entry: E, record: R) => boolean = () => true,
  ): this {
    const groups = groupBy(this.free, keyOf);
    for (const entry of groups.size > 0 ? this.entries : []) {
      for (const key of keysOf(entry)) {
        if (this.found.has(entry)) break;
        const group = groups.get(key) ?? [];
        const at = group.findIndex((record) => fits(entry, record));
        for (const record of at < 0 ? [] : group.splice(at, 1)) {
          this.found.set(entry, record);
          this.free.delete(record);
        }
      }
    }
    return this;
  }
}

/** Asks what to do with a row that differs from the record that is here. False where it is to be added beside that. */
export function wantsUpdate(
  plan: Plan,
  entry: Entry & { number: string },
  inFile: string,
  here: string,
  mayAdd = !entry.number,
): boolean {
  const answer = plan.findings.ask({
    id: `changed:${entry.key}`,
    rows: [entry.row],
    lines: [
      `This has changed for ${entry.person?.name}. Update it?`,
      `In the file: ${inFile}`,
      `Here: ${here}`,
    ],
    options: [
      ['update', 'Update it'],
      ['skip', 'Skip the row'],
      ...(mayAdd ? [['add', 'Add it as another'] as const] : []),
    ],
  });
  if (answer !== 'skip') return answer === 'update';
  plan.passOver(entry);
  throw new LeftOut('You chose to skip it.');
}

export interface Candidate {
  id: string;
  text: string;
  isLikely: boolean;
}

/** The options of a question: the likely records, the `other` choices, then the remaining records. */
export function optionsAround(
  candidates: Candidate[],
  other: [string, string][],
): [string, string][] {
  const those = (wanted: boolean): [string, string][] =>
    candidates
      .filter(({ isLikely }) => isLikely === wanted)
      .slice(-MOST_OPTIONS)
      .map(({ id, text }) => [id, text]);
  return [...those(true), ...other, ...those(false)];
}

/** Asks which of these a row is, if there are any. Undefined where it is a new job. */
export function askWhichJob<C extends Candidate>(
  plan: Plan,
  entry: Entry,
  inFile: () => string,
  candidates: C[],
): C | undefined {
  if (candidates.length === 0) return undefined;
  const answer = plan.findings.ask({
    id: `job:${entry.key}`,
    rows: [entry.row],
    lines: [
      `Is this job of ${entry.person?.name} here already?`,
      `In the file: ${inFile()}`,
    ],
    options: optionsAround(candidates, [['new', 'It is a new one']]),
  });
  return candidates.find(({ id }) => id === answer);
}

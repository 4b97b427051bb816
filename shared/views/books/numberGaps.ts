import { compareText, localDay, type Day } from '../../helpers/dates/day';
import { datedIn, type DayRange } from '../../helpers/dates/period';
import { groupBy } from '../../helpers/groupBy';
import {
  formatNumber,
  parseNumber,
  type DocumentNumber,
  type NumberKind,
} from '../../rules/documents/documentNumber';
import type { ChangeLine } from '../../writes/activity/ChangeLine';

/** A number, or a run of them, that a list would otherwise pass over. */
export interface Gap {
  number: string;
  reason: string;
}

interface Numbered {
  number: string | null;
  date: Day;
  /** Why the period's list lacks it. */
  reason?: string;
}

/** The paper that a change line names, in case it has gone since. */
function paperOf(line: ChangeLine): Numbered {
  const { kind, subject, number, name } = line;
  const [date, day] = [line.date ?? '', localDay(line.createdAt)];
  if (subject === 'invoice')
    return { number, date, reason: `A draft that was deleted on ${day}` };
  const how = kind === 'deleted' ? 'Deleted on' : 'No longer a credit since';
  return { number: name, date, reason: `${how} ${day}` };
}

function unusedRun(before: DocumentNumber, after: DocumentNumber): Gap[] {
  if (after.serial - before.serial < 2) return [];
  const first = formatNumber({ ...before, serial: before.serial + 1 });
  const last = formatNumber({ ...after, serial: after.serial - 1 });
  const number = first === last ? first : `${first} to ${last}`;
  return [{ number, reason: 'Not in use: skipped, or deleted' }];
}

/** Accounts for each number between the period's first and last that none of its `papers` has. */
export function numberGaps(
  kind: NumberKind,
  papers: readonly Numbered[],
  lines: readonly ChangeLine[],
  range: DayRange,
): Gap[] {
  const listed = new Set(datedIn(papers, range));
  // Of several accounts of one number, the last stands.
  const accounts = [
    ...lines
      .filter(
        (line) =>
          line.kind === 'deleted' ||
          (line.kind === 'edited' && line.amount && line.name),
      )
      .sort((a, b) => compareText(a.createdAt, b.createdAt))
      .map(paperOf),
    ...papers.map((paper) => ({
      ...paper,
      reason: `Dated ${paper.date}, outside this period`,
    })),
    ...listed,
  ];
  const known = [
    ...new Map(accounts.map((each) => [each.number, each])).values(),
  ]
    .flatMap((each) => {
      const parsed = parseNumber(each.number ?? '');
      return parsed?.kind === kind ? { ...each, ...parsed } : [];
    })
    .sort((a, b) => a.serial - b.serial);

  return [...groupBy(known, ({ year }) => year).values()].flatMap((ofYear) => {
    const own = datedIn(ofYear, range).map(({ serial }) => serial);
    const [first = 1, last = 0] = [own[0], own.at(-1)];
    return ofYear
      .filter(({ serial }) => serial >= first && serial <= last)
      .flatMap(({ reason, ...each }, place, span) => [
        ...unusedRun(span[place - 1] ?? each, each),
        ...(reason ? [{ number: formatNumber(each), reason }] : []),
      ]);
  });
}

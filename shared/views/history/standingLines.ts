import { compareText, type Day } from '../../helpers/dates/day';
import { formatDay } from '../../helpers/dates/formatDate';
import { groupBy } from '../../helpers/groupBy';
import { sumBy, type Milli } from '../../helpers/money/amount';
import type { Standing } from '../../rules/standing/standing';

export interface StandingLine {
  label: string;
  amount: Milli;
  strong?: boolean;
}

const MOST_DATES = 6;

export const unlessZero = (label: string, amount: Milli): StandingLine[] =>
  amount === 0 ? [] : [{ label, amount }];

const sumOf = (due: Standing['due']): Milli =>
  sumBy(due, ([, amount]) => amount);

export const resultLine = ({
  leftToPay,
  inCredit,
}: Pick<Standing, 'leftToPay' | 'inCredit'>): StandingLine =>
  inCredit > 0
    ? { label: 'In credit', amount: inCredit, strong: true }
    : { label: 'Left to pay', amount: leftToPay, strong: true };

export const heldAndResult = (standing: Standing): StandingLine[] => [
  ...unlessZero('Less held for you', standing.held),
  resultLine(standing),
  ...unlessZero('Held for you, not yet used', standing.heldApart),
];

/** How a paper goes on from what is outstanding to what is left to pay. */
export const closingLines = (standing: Standing): StandingLine[] => [
  ...unlessZero('Still to invoice', standing.toInvoice),
  ...heldAndResult(standing),
];

/** How a statement ends: what is to pay, and when. */
export function standingByDate(standing: Standing, today: Day): StandingLine[] {
  const later = standing.due
    .filter(([day]) => day > today)
    .sort(([a], [b]) => compareText(a, b));
  const byDay = groupBy(later, ([day]) => day);
  return [
    ...unlessZero('Due now', sumOf(standing.due) - sumOf(later)),
    ...(byDay.size > MOST_DATES
      ? unlessZero('Due later', sumOf(later))
      : [...byDay].flatMap(([day, due]) =>
          unlessZero(`Due ${formatDay(day)}`, sumOf(due)),
        )),
    ...closingLines(standing),
  ];
}

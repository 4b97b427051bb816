import type { Meaning } from '@pbm/shared/model/imports/columnMeanings';
import type { FileKind } from '@pbm/shared/model/imports/ImportReport';
import type { Findings } from '../Findings';
import { mostly, type Column } from './describeColumns';
import { readNumber } from './numbers';
import { quoted } from './problems';

const NEEDS: {
  id: string;
  question: string;
  metBy: RegExp;
  offers: [Meaning, string][];
}[] = [
  {
    id: 'column:price',
    question: 'Does one of these columns hold the price?',
    metBy: /^(total|subtotal|lineTotal|lineSubtotal|unitPrice)$/,
    offers: [['total', 'the price']],
  },
  {
    id: 'column:paid',
    question: 'Does one of these columns hold what is paid or left?',
    metBy: /^(paid|balance|agedBalance|accountType|deposit)/,
    offers: [
      ['paid', 'what is paid'],
      ['balance', 'what is left'],
    ],
  },
];

const holdsUnknownAmounts = ({
  meaning,
  rank,
  chosen,
  heading,
  values,
}: Column): boolean =>
  !meaning &&
  !chosen &&
  rank === undefined &&
  !/(\b|_)(id|no|number|year|code)\b/i.test(heading) &&
  mostly(values, readNumber) &&
  values.some((text) => /[1-9]/.test(text));

/** Where a file seems to lack its prices or what was paid, asks about its unknown columns. False while that is open. */
export function settleUnknownAmounts(
  columns: Column[],
  kind: FileKind,
  findings: Findings,
  rows: number[],
): boolean {
  if (kind !== 'invoices' && kind !== 'bookings') return true;
  return NEEDS.every(({ id, question, metBy, offers }) => {
    const unknown = columns.filter(holdsUnknownAmounts);
    if (
      unknown.length === 0 ||
      columns.some(({ meaning = '' }) => metBy.test(meaning))
    )
      return true;
    const choices = unknown.flatMap((column) =>
      offers.map(([meaning, words]) => ({
        column,
        meaning,
        option: [
          `${meaning}:${columns.indexOf(column) + 1}`,
          `${quoted(column.heading)} is ${words}`,
        ] as const,
      })),
    );
    const answer = findings.answerTo<string>({
      id,
      rows,
      lines: [
        question,
        ...unknown.map(
          ({ heading, values }) =>
            `${heading}: ${values.slice(0, 3).join(' · ')}`,
        ),
      ],
      options: [
        ...choices.map(({ option }) => option),
        ['none', 'None of them'],
      ],
    });
    const choice = choices.find(({ option }) => option[0] === answer);
    if (choice) choice.column.meaning = choice.meaning;
    return answer !== undefined;
  });
}

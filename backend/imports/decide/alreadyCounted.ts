import { sumBy } from '@pbm/shared/helpers/money/amount';
import type { Payment } from '@pbm/shared/model/records/types';
import { LeftOut, UNANSWERED } from '../Findings';
import { sumOfKind, type Money } from './placeOnInvoice';
import type { Plan } from './Plan';

/** The listed amounts that these entries replace. Only the user knows whether they are the same money. */
export function alreadyCounted(
  plan: Plan,
  entries: Money[],
  listed: Payment[],
  isOwnExport: boolean,
): Payment[] {
  const doubtful = entries.filter(
    ({ kind, counted }) =>
      !counted &&
      listed.some((row) => row.kind === kind && row.importId !== plan.id),
  );
  if (isOwnExport || !doubtful[0]) return listed;
  const [paid, shown] = [
    sumOfKind(entries, 'payment'),
    sumOfKind(listed, 'payment'),
  ];
  const isExact = [paid, paid - sumOfKind(entries, 'refund')].includes(shown);
  const { customerId, amount } = doubtful[0];
  const name = plan.records.get('customers', customerId)?.name;
  const open = sumBy(
    listed.flatMap(
      (row) => plan.records.get('documents', row.documentId) ?? [],
    ),
    (each) => plan.balanceOf(each).outstanding,
  );
  const looksNew = !isExact && amount > shown && paid <= open;
  const options = [
    ['already', 'Already counted'],
    ['new', 'New money'],
  ] as const;
  const answer = plan.findings.answerTo({
    id: 'counted',
    rows: entries.map(({ row }) => row),
    lines: [
      'Are these payments already counted in the amounts paid that an earlier file listed?',
      `In the file, for example: ${plan.money(paid)} from ${name}`,
      `Here: ${plan.money(shown)} listed as paid`,
    ],
    options: looksNew ? options.toReversed() : [...options],
  });
  if (!answer && !isExact) throw new LeftOut(UNANSWERED);
  return answer === 'new' ? [] : listed;
}

import { dequal } from 'dequal';
import { groupBy } from '../../helpers/groupBy';
import { parseDecimal, sumBy } from '../../helpers/money/amount';
import { oldestFirst } from '../../helpers/recordOrder';
import { ORDER_STATUS_LABELS } from '../../model/records/labels';
import type { ChangeLine, Difference } from '../../writes/activity/ChangeLine';
import { differenceOf } from '../../writes/activity/differences';

const amountLabel = ({ subject, number }: ChangeLine): string =>
  subject === 'tip' ? 'tip' : number ? `amount on ${number}` : 'amount held';

function differencesOfPart(part: ChangeLine): Difference[] {
  const label = amountLabel(part);
  if (part.kind === 'deleted')
    return differenceOf(label, 'amount', [part.amount, null]);
  return part.differences.map((each) =>
    each.form === 'amount' ? { ...each, label } : each,
  );
}

/** The lines of the rows of one transfer as one, at the amount that was sent. */
function asOneLine(parts: ChangeLine[]): ChangeLine | [] {
  const lead = parts.find(({ subject }) => subject !== 'tip') ?? parts[0];
  if (!lead?.transfer) return lead ?? [];
  const { amount } = lead.transfer;
  const numbers = new Set(parts.flatMap(({ number }) => number ?? []));
  const number = [...numbers].sort().join(', ') || null;
  const isTipAlone = lead.subject === 'tip' && lead.amount === amount;
  const subject =
    lead.subject === 'tip' && !isTipAlone ? 'payment' : lead.subject;
  const deleted = sumBy(parts, (part) =>
    part.kind === 'deleted' ? (parseDecimal(part.amount ?? '') ?? 0) : 0,
  );
  const line = { ...lead, subject, amount, number };
  if (deleted === parseDecimal(amount)) return line;

  const differences = parts
    .flatMap(differencesOfPart)
    .filter(
      (each, index, all) =>
        all.findIndex((other) => dequal(other, each)) === index,
    );
  return { ...line, kind: 'edited', differences };
}

const saveOf = ({ id, transfer }: ChangeLine): string =>
  transfer ? `${transfer.id} ${transfer.changedAt}` : id;

/** Change lines as people read them, oldest first. A transfer's line is kept if that of any of its rows `concerns` the reader. */
export const readableLines = (
  lines: readonly ChangeLine[],
  concerns: (line: ChangeLine) => boolean = () => true,
): ChangeLine[] =>
  [...groupBy(oldestFirst(lines), saveOf).values()]
    .filter((parts) => parts.some(concerns))
    .flatMap(asOneLine);

const { shot, editing, delivered } = ORDER_STATUS_LABELS;
const STEPS_OF_WORK: readonly (string | null)[] = [shot, editing, delivered];

/** The steps between an order's booking and its end stand only under the order's own Changes. */
export const concernsCustomer = ({
  kind,
  subject,
  differences,
}: ChangeLine): boolean =>
  kind !== 'edited' ||
  subject !== 'order' ||
  differences.some(
    ({ label, to }) => label !== 'status' || !STEPS_OF_WORK.includes(to),
  );

import { rowsByInvoice } from '../standing/customerFigures';
import { sumBy, type Milli } from '../../helpers/money/amount';
import type { Payment } from '../../model/records/types';
import { inPayingOrder, type OpenInvoice } from './unpaidInvoices';

export const HELD = 'held';
export const TIP = 'tip';
/** Over the unpaid invoices, in paying order. */
export const EARLIEST_DUE = 'earliest due';
/** For a correction: where the transfer's rows are now. */
export const AS_RECORDED = 'as recorded';

export interface Share {
  /** An invoice's id, `HELD` or `TIP`. */
  to: string;
  amount: Milli;
}

export const destinationOf = ({ kind, documentId }: Payment): string =>
  documentId ?? (kind === 'tip' ? TIP : HELD);

export interface SplitChoice {
  /** Where the money goes first: a share's `to`, `EARLIEST_DUE` or `AS_RECORDED`. */
  to: string;
  /** The invoices that can take it, as they would stand without this transfer. */
  unpaid: readonly OpenInvoice[];
  /** The transfer's rows, when it is being corrected. */
  stored?: readonly Payment[];
  /** What becomes of money that no invoice needs. */
  excessTo?: typeof HELD | typeof TIP;
}

export interface Split {
  shares: Share[];
  /** What is left over, where no `excessTo` takes it. */
  excess: Milli;
}

const allOf = (to: string): Share => ({ to, amount: Infinity });

/** The parts of a stored transfer that stay as they are. Only a void invoice has no room for its own. */
export const sharesOnVoid = ({ stored = [], unpaid }: SplitChoice): Share[] =>
  Array.from(rowsByInvoice(stored)).flatMap(([to, rows]) =>
    to && !unpaid.some(({ invoice }) => invoice.id === to)
      ? { to, amount: sumBy(rows, ({ amount }) => amount) }
      : [],
  );

/** The most that each place takes, in turn. */
function turns({ to, unpaid, stored = [], excessTo }: SplitChoice): Share[] {
  const instalments = unpaid
    .flatMap(({ invoice, dues }) => dues.map((due) => ({ ...due, invoice })))
    .sort((a, b) =>
      inPayingOrder([a.invoice, a.dueDate], [b.invoice, b.dueDate]),
    )
    .map(({ invoice, left }) => ({ to: invoice.id, amount: left }));
  const recorded = stored.map((row) => ({
    to: destinationOf(row),
    amount: row.amount,
  }));
  const first =
    to === AS_RECORDED
      ? [...recorded, ...recorded.map((each) => allOf(each.to))]
      : [allOf(to)];
  return [...first, ...instalments, ...(excessTo ? [allOf(excessTo)] : [])];
}

/** Spreads what a client sent. No invoice takes more than is outstanding on it. */
export function splitTransfer(sent: Milli, choice: SplitChoice): Split {
  const onVoid = sharesOnVoid(choice);
  const room = new Map<string, Milli>([
    ...onVoid.map(({ to, amount }) => [to, amount] as const),
    [HELD, Infinity],
    [TIP, Infinity],
    ...choice.unpaid.map(
      ({ invoice, outstanding }) => [invoice.id, outstanding] as const,
    ),
  ]);
  const taken = new Map<string, Milli>();
  let excess = sent;
  for (const { to, amount: most } of [...onVoid, ...turns(choice)]) {
    const before = taken.get(to) ?? 0;
    const amount = Math.min(excess, most, (room.get(to) ?? 0) - before);
    if (amount > 0) taken.set(to, before + amount);
    excess -= amount;
  }
  const shares = Array.from(taken, ([to, amount]) => ({ to, amount }));
  return { shares, excess };
}

import { sumBy, type Milli } from '@pbm/shared/helpers/money/amount';
import type { CellReader } from './CellReader';
import type { InvoiceEntry } from './entries';
import type { EntryRow } from './entryRows';
import { LeftOut } from '../Findings';
import { quoted } from './problems';
import type { InvoiceList, InvoiceRows } from './readPrice';
import { askStatus, isDepositPaid, statusText } from './rowStatus';
import { readRowType, readStatus, type Status } from './words';

type Settlement = Pick<
  InvoiceEntry,
  'stage' | 'total' | 'paid' | 'refunded' | 'credited' | 'tip'
>;

export const statesWhatIsPaid = (cells: CellReader): boolean =>
  cells.has(
    'paid',
    'balance',
    'status',
    'paidDate',
    'accountType',
    'agedBalance',
  );

const isPaidInFull = (status: Status | undefined): boolean =>
  status === 'paid' || status === 'refunded' || status === 'partlyRefunded';

/** What was paid, for a row that gives no amount paid and no balance. */
function paidByStatus(
  { cells, findings }: InvoiceList,
  row: EntryRow,
  total: Milli,
): Milli {
  const text = statusText(cells, row);
  const status = readStatus(text);
  const isDatedPaid = !text && cells.day(row, 'paidDate');
  const isCashSale = readRowType(cells.text(row, 'type')) === 'sale';
  const isFinished = status === 'finished' && !cells.has('paid', 'balance');
  if (isPaidInFull(status) || isDatedPaid || isCashSale || isFinished)
    return total;
  if (status === 'partlyPaid' || isDepositPaid(cells, row)) {
    throw new LeftOut(
      'It is partly paid, and the file does not say by how much.',
    );
  }
  if (!text || status || cells.amount(row, 'paid') !== null) return 0;
  const answer = askStatus(findings, row, text, [
    ['unpaid', 'Not paid'],
    ['paid', 'Paid in full'],
    ['skip', 'Leave these rows out'],
  ]);
  if (answer === 'skip') throw new LeftOut(`Its status is ${quoted(text)}.`);
  return answer === 'paid' ? total : 0;
}

/** A row's amount paid and balance, without those that its other cells overrule. */
function statedAmounts(
  { cells, findings }: InvoiceList,
  row: EntryRow,
  status: Status | undefined,
  total: Milli,
): [paid: Milli | null, balance: Milli | null] {
  const paid = cells.amount(row, 'paid');
  const balance = cells.amount(row, 'balance');
  if (
    isDepositPaid(cells, row) === false &&
    /deposit|retainer|^$/i.test(cells.heading('paid'))
  )
    return balance === 0 ? [null, 0] : [null, null];
  if (
    status !== 'paid' ||
    !balance ||
    balance < 0 ||
    total <= 0 ||
    readRowType(cells.text(row, 'type')) === 'credit'
  )
    return [paid, balance];
  // Some products, and many people, never lower the amount due once it is paid.
  if (paid !== total && balance !== total) {
    findings.notice(
      row.number,
      'the invoice is marked paid, so it counts as paid in full, though it shows a balance.',
    );
  }
  return [null, 0];
}

/** How an invoice stands, from whichever of its status, amount paid and balance the row has. */
function settleRow(
  list: InvoiceList,
  row: EntryRow,
  statedTotal: Milli,
): Settlement {
  const { cells, findings } = list;
  const status = readStatus(statusText(cells, row));
  const [statedPaid, balance] = statedAmounts(list, row, status, statedTotal);
  const tip = Math.abs(cells.amount(row, 'tip') ?? 0);
  // A row with one amount lists what the client was charged, tip and all.
  const hasTip = !cells.has('paid', 'balance') && tip <= statedTotal;
  const isCreditNote = readRowType(cells.text(row, 'type')) === 'credit';
  const total = isCreditNote
    ? -Math.abs(statedTotal)
    : statedTotal - (hasTip ? tip : 0);
  const nothing = { total, paid: 0, refunded: 0, credited: 0, tip: 0 };

  if (status === 'void') {
    if (statedPaid)
      findings.notice(
        row.number,
        'the invoice is void, so what was paid on it is not counted.',
      );
    return { ...nothing, stage: 'void' };
  }
  if (status === 'draft' && !statedPaid) return { ...nothing, stage: 'draft' };
  // Of a credit note, `paid` is the part that was already set against invoices.
  if (total < 0) {
    const unused = Math.abs(balance ?? (isPaidInFull(status) ? 0 : total));
    return { ...nothing, stage: 'sent', paid: Math.max(0, -total - unused) };
  }
  if (balance !== null && balance > total) {
    throw new LeftOut(
      `${cells.heading('balance')} is more than the invoice’s total.`,
    );
  }

  let credited = Math.abs(cells.amount(row, 'credited') ?? 0);
  const statedRefund = Math.abs(cells.amount(row, 'refunded') ?? 0);
  let paid = statedPaid === null ? null : Math.abs(statedPaid);
  if (paid !== null && paid > total) paid = Math.max(total, paid - tip);
  if (balance !== null) {
    paid ??= status === 'writtenOff' ? 0 : total - credited - balance;
    credited = total - paid - balance;
    if (paid < 0 || (credited < 0 && paid <= total)) {
      throw new LeftOut(
        'What is paid and what is left do not add up to its total.',
      );
    }
  } else if (!paid) {
    paid = paidByStatus(list, row, Math.max(0, total - credited));
  } else if (status === 'paid' && paid + credited < total) {
    findings.notice(
      row.number,
      'the invoice is marked paid, so it counts as paid in full, though the amount paid is less.',
    );
    paid = total - credited;
  }
  if (status === 'writtenOff') credited = total - paid;
  const kept = Math.min(paid, total);
  return {
    stage: 'sent',
    total,
    paid,
    credited: Math.max(0, Math.min(credited, total - kept)),
    refunded: Math.min(
      kept,
      statedRefund || (status === 'refunded' ? kept : 0),
    ),
    tip: paid > 0 ? tip : 0,
  };
}

/** An invoice's first row tells how it stands, unless its rows are parts that are each paid or not. */
export function readSettlement(
  list: InvoiceList,
  rows: InvoiceRows,
  total: Milli,
): Settlement {
  const { cells, rowsAddUp } = list;
  const [first] = rows;
  const totalOf = (row: EntryRow): Milli => cells.amount(row, 'total') ?? 0;
  const isOwnPart = (row: EntryRow): boolean =>
    (['status', 'paidDate', 'paid', 'balance'] as const).some((meaning) => {
      const text = cells.text(row, meaning);
      return (
        text !== '' &&
        (text !== cells.text(first, meaning) ||
          text === cells.text(row, 'total'))
      );
    });
  if (
    !rowsAddUp ||
    !rows.slice(1).some(isOwnPart) ||
    rows.some((row) => totalOf(row) <= 0)
  ) {
    return settleRow(list, first, total);
  }
  const all = rows.map((row) => settleRow(list, row, totalOf(row)));
  const standing = all.filter(({ stage }) => stage !== 'void');
  const parts = standing.length > 0 ? standing : all;
  const sum = (field: Exclude<keyof Settlement, 'stage'>): Milli =>
    sumBy(parts, (part) => part[field]);
  return {
    stage: parts.every(({ stage }) => stage === parts[0]?.stage)
      ? (parts[0]?.stage ?? 'sent')
      : 'sent',
    total: sum('total'),
    paid: sum('paid'),
    refunded: sum('refunded'),
    credited: sum('credited'),
    tip: sum('tip'),
  };
}

import { compareText, daysBetween } from '@pbm/shared/helpers/dates/day';
import { groupBy } from '@pbm/shared/helpers/groupBy';
import { pacer } from '@pbm/shared/helpers/letOthersIn';
import { LIMITS } from '@pbm/shared/helpers/limits';
import { sumBy, type Milli } from '@pbm/shared/helpers/money/amount';
import type {
  BankRow,
  MatchedRow,
  Suggestion,
} from '@pbm/shared/model/imports/BankStatement';
import type { Payment } from '@pbm/shared/model/records/types';
import { cashMoved } from '@pbm/shared/rules/payments/rowFigures';
import {
  EARLIEST_DUE,
  splitTransfer,
  type Share,
} from '@pbm/shared/rules/payments/splitTransfer';
import { groupByTransfer } from '@pbm/shared/rules/payments/transfers';
import { Clues, type Ledger } from './Clues';
import { Debts } from './Debts';

const DAYS_APART = 5;

type Found = ReturnType<Clues['in']>;
type Received = Payment & { cash: Milli };

/** As much of a row's text as a payment's reference holds. */
const asReference = (text: string): string =>
  text.length > LIMITS.nameLength
    ? `${text.slice(0, LIMITS.nameLength - 1).replace(/\p{Cs}$/u, '')}…`
    : text;

/** Who a row points to, and any reason not to be sure. */
function pointsTo(
  amount: Milli,
  { named, isOneWord, invoices }: Found,
  debts: Debts,
): { customerId?: string; doubt?: string } {
  const owing = debts.owing(amount);
  if (invoices[0]) {
    const { customerId } = invoices[0];
    const isAgreed =
      invoices.every((each) => each.customerId === customerId) &&
      (named.length === 0 || named.includes(customerId));
    return {
      customerId,
      doubt: isAgreed ? undefined : 'It also names another customer',
    };
  }
  if (!named[0]) {
    const [customerId] = owing.size === 1 ? owing : [];
    return { customerId, doubt: 'Only the amount matches' };
  }
  const customerId = named.find((id) => owing.has(id));
  if (!customerId)
    return { customerId: named[0], doubt: 'Only the name matches' };
  if (isOneWord)
    return { customerId, doubt: 'One word of a name may be anyone’s' };
  return {
    customerId,
    doubt: named.length > 1 ? 'The name also fits another customer' : undefined,
  };
}

function suggest(
  { amount, date }: BankRow,
  found: Found,
  debts: Debts,
): (Suggestion & { shares: Share[] }) | undefined {
  const { customerId, doubt } = pointsTo(amount, found, debts);
  if (!customerId) return undefined;
  const open = debts.of(customerId);
  const numbered = open.filter(({ invoice }) =>
    found.invoices.includes(invoice),
  );
  const exact = open.find(
    ({ outstanding, dues }) =>
      outstanding === amount || dues.some(({ left }) => left === amount),
  );
  const fitsNumbered =
    amount <= sumBy(numbered, ({ outstanding }) => outstanding);
  const { shares, excess } = splitTransfer(amount, {
    to: numbered[0]?.invoice.id ?? exact?.invoice.id ?? EARLIEST_DUE,
    unpaid: fitsNumbered ? numbered : open,
  });
  const isByNumber = found.invoices.length > 0;
  const unsure = [
    doubt,
    excess > 0 && 'It is more than is outstanding',
    isByNumber && numbered.length === 0 && 'The invoice that it names is paid',
    !isByNumber &&
      open.some(
        ({ invoice }) =>
          invoice.id === shares[0]?.to && invoice.issueDate > date,
      ) &&
      'It came before the invoice',
    debts.mayHaveCounted(customerId, amount) &&
      'It may be part of an imported amount paid',
  ].find(Boolean);
  return {
    customerId,
    shares,
    documentIds: shares.map(({ to }) => to),
    sure: !unsure,
    why:
      unsure ||
      (isByNumber
        ? 'It has the invoice’s number'
        : 'The name and the amount match'),
  };
}

/** For each row of money in, the payment that it is already, or whose it seems to be. It changes no record. */
export async function matchRows(
  rows: BankRow[],
  ledger: Ledger,
): Promise<MatchedRow[]> {
  const [clues, debts, pace] = [new Clues(ledger), new Debts(ledger), pacer()];
  const transfers = groupByTransfer(ledger.payments)
    .map((parts): Received => ({ ...parts[0], cash: sumBy(parts, cashMoved) }))
    .filter(({ cash, undated }) => cash > 0 && !undated);
  const byText = groupBy(
    transfers,
    ({ date, reference }) => date + (reference ?? ''),
  );
  const byCustomer = groupBy(
    transfers,
    ({ customerId, cash }) => `${customerId} ${cash}`,
  );
  const answered = new Set<string>();
  function answer(row: MatchedRow, candidates: Received[] = []): boolean {
    row.recordedAs ??=
      candidates.find(({ id }) => !answered.has(id))?.id ?? null;
    if (row.recordedAs) answered.add(row.recordedAs);
    return row.recordedAs !== null;
  }

  const matched = rows.map((row): [MatchedRow, string] => [
    { ...row, text: asReference(row.text), recordedAs: null, suggestion: null },
    row.text,
  ]);
  for (const [row] of matched)
    answer(
      row,
      byText
        .get(row.date + row.text)
        ?.filter(({ cash }) => cash === row.amount),
    );
  // Where a card fee was taken off, the payment that was saved from a row is the larger.
  for (const [row] of matched.filter(([, text]) => text))
    answer(
      row,
      byText.get(row.date + row.text)?.filter(({ cash }) => cash > row.amount),
    );

  const oldestFirst = [...matched].sort(([a], [b]) =>
    compareText(a.date, b.date),
  );
  for (const [row, text] of oldestFirst) {
    await pace();
    if (row.recordedAs) continue;
    const found = clues.in(text);
    const best = suggest(row, found, debts);
    if (!best) continue;
    const { shares, ...suggestion } = best;
    const isRecorded = answer(
      row,
      [suggestion.customerId, ...found.named]
        .flatMap((id) => byCustomer.get(`${id} ${row.amount}`) ?? [])
        .filter(
          ({ date }) => Math.abs(daysBetween(date, row.date)) <= DAYS_APART,
        ),
    );
    if (isRecorded) continue;
    row.suggestion = {
      ...suggestion,
      paidBy: clues.payerAmong(found.names, suggestion.customerId),
    };
    if (suggestion.sure) debts.lower(suggestion.customerId, shares);
  }
  return matched.map(([row]) => row);
}

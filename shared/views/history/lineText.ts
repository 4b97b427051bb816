import { formatShoot, type Reader } from '../../rules/orders/shootTimes';
import { formatDay } from '../../helpers/dates/formatDate';
import { parseDecimal } from '../../helpers/money/amount';
import { moneyFormatter } from '../../helpers/money/formatMoney';
import { KIND_LABELS } from '../../model/records/labels';
import type { ChangeLine, Difference } from '../../writes/activity/ChangeLine';

type Money = (decimal: string) => string;

function valueText(
  { form }: Difference,
  value: string,
  timeZone: string | null,
  money: Money,
  reader: Reader,
): string {
  switch (form) {
    case 'amount':
      return money(value);
    case 'day':
      return formatDay(value);
    case 'instant':
      return formatShoot({ startsAt: value, timeZone }, reader);
    case 'words':
      return `“${value}”`;
    case 'text':
      return value;
  }
}

function differenceText(
  { kind }: ChangeLine,
  difference: Difference,
  money: Money,
  reader: Reader,
): string {
  const { label, item } = difference;
  const textOf = (value: string | null, zone: string | null): string | null =>
    value && valueText(difference, value, zone, money, reader);
  const from = textOf(difference.from, difference.fromZone);
  const to = textOf(difference.to, difference.toZone);
  if (kind === 'moved') return to ? `to ${to}` : `here from ${from}`;
  if (kind === 'lost')
    return `${label} ${from ?? 'empty'} gave way to ${to ?? 'empty'}`;
  if (from && to)
    return `${label}${item ? ` of “${item}”` : ''} from ${from} to ${to}`;
  return `${label}${item ? ` “${item}”` : ''} ${to ? `added (${to})` : `removed (${from})`}`;
}

function subjectText(line: ChangeLine, amount: string): string {
  const { subject, number, name, date } = line;
  const day = date && formatDay(date);
  switch (subject) {
    case 'invoice':
    case 'quotation':
      return `${KIND_LABELS[subject]}${number ? ` ${number}` : ''}`;
    case 'payment':
    case 'refund':
    case 'credit':
    case 'tip':
      return `${KIND_LABELS[subject]} of ${amount} (${[name, day, number].filter(Boolean).join(', ')})`;
    case 'receipt':
      return `${name ? `Credit note ${name}` : 'Receipt'} for ${amount} (${day})`;
    case 'statement':
      return name ? `Statement for “${name}”` : 'Statement';
    case 'order':
    case 'shoot':
      return `Order “${name}”`;
    case 'customer':
      return `Customer “${name}”`;
    case 'expense':
      return `Expense of ${amount} (${day}, ${name})`;
    case 'note':
      return `Note of ${day}`;
  }
}

/** A change line as the history shows it. */
export function lineText(line: ChangeLine, reader: Reader): string {
  const money: Money = (decimal) =>
    moneyFormatter(line.currency, reader.locale)(parseDecimal(decimal) ?? 0);
  const amount = line.amount ? money(line.amount) : '';
  const subject = subjectText(line, amount);
  const isDocument = line.subject === 'invoice' || line.subject === 'quotation';
  const total = isDocument && amount ? ` for ${amount}` : '';
  const differences = line.differences
    .map((each) => differenceText(line, each, money, reader))
    .join('; ');

  switch (line.kind) {
    case 'edited':
      return line.subject === 'order' || line.subject === 'shoot'
        ? `${subject}: ${differences}`
        : `${subject} edited: ${differences}`;
    case 'voided':
    case 'deleted':
    case 'shared':
      return `${subject}${total} ${line.kind}`;
    case 'reminded':
      return `Reminder sent${amount && ` for ${amount}`} on ${line.number ?? 'an invoice'}`;
    case 'moved':
      return `${subject} moved ${differences}`;
    case 'merged':
      return `${subject} merged into this one`;
    case 'lost':
      return `${subject} was changed on two devices: ${differences}`;
  }
}

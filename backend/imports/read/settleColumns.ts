import type { Meaning } from '@pbm/shared/model/imports/columnMeanings';
import type { FileKind } from '@pbm/shared/model/imports/ImportReport';
import { asBookingColumns } from './bookingColumns';
import type { Column } from './describeColumns';
import { readRowType } from './words';

/** Columns of these meanings are joined or added up, where the others take only the surest. */
const SEVERAL: readonly Meaning[] = [
  'email',
  'phone',
  'address',
  'notes',
  'item',
  'tax',
  'lineTax',
  'agedBalance',
  'venue',
  'depositPaid',
  'instalment',
  'instalmentPaid',
  'balancePaid',
];

const CONTACT = /^(customer|partner|company|email|phone|address|notes)|Name$/;
const OF_BOOKINGS =
  /^(shoot|deposit|instalment|balance)|^(venue|title|item|total|taxRate|currency|date|dueDate|paid|method|status|invoiceNumber)$/;

const isPart = ({ hint }: Column): boolean =>
  hint === 'deposit' || hint === 'instalment';

/** "Paid?" and "Payment status" say more about the money than "Status", which may be the job's. */
const isAboutPaying = ({ meaning, heading }: Column): boolean =>
  meaning === 'status' && /pa(id|yment)/i.test(heading);

function fitsKind({ meaning, hint }: Column, kind: FileKind): boolean {
  if (!meaning) return false;
  if (CONTACT.test(meaning)) return true;
  // In a list of invoices or payments, it is the row that was deleted.
  if (meaning === 'hidden') return kind === 'customers' || kind === 'balances';
  if (kind === 'customers') return false;
  if (kind === 'bookings') return OF_BOOKINGS.test(meaning);
  if (kind === 'balances') {
    return meaning === 'date'
      ? hint === undefined
      : /^(total|paid|currency|(opening|aged)?balance)$/i.test(meaning);
  }
  // In a list of payments, the invoice's date is not the payment's.
  if (kind === 'payments' && meaning === 'date')
    return hint !== 'invoices' && hint !== 'lastResort';
  return meaning !== 'openingBalance';
}

/** Settles what each column means in a file of this kind. */
export function settleColumns(described: Column[], kind: FileKind): Column[] {
  const isMemo = ({ heading, chosen }: Column): boolean =>
    !chosen && /^memo$/i.test(heading) && kind === 'customers';
  const columns = (
    kind === 'bookings' ? asBookingColumns(described) : described
  )
    .map((each): Column =>
      isMemo(each) ? { ...each, meaning: 'notes' } : each,
    )
    .map((each) =>
      each.chosen || fitsKind(each, kind)
        ? { ...each }
        : { ...each, meaning: undefined },
    );
  const all = (meaning: Meaning): Column[] =>
    columns.filter((each) => each.meaning === meaning);
  const has = (...meanings: Meaning[]): boolean =>
    meanings.some((meaning) =>
      all(meaning).some(({ values }) => values.length),
    );
  const change = (
    from: Meaning,
    to: Meaning | undefined,
    applies: (column: Column) => boolean = () => true,
  ): void => {
    for (const each of all(from))
      if (!each.chosen && applies(each)) each.meaning = to;
  };
  const isLastResort = ({ hint }: Column): boolean => hint === 'lastResort';

  // With no other day for the job, its "Booking date" is that day.
  if (kind === 'bookings' && all('shootDate').length === 0)
    change('date', 'shootDate', ({ heading }) => /^booking/i.test(heading));
  // A total has the extras that a package's price lacks.
  const isTotal = ({ heading, values }: Column): boolean =>
    /total/i.test(heading) && values.length > 0;
  if (kind === 'bookings' && all('total').some(isTotal))
    change('total', undefined, (each) => !isTotal(each));
  if (has('dueDate')) change('date', undefined, isLastResort);
  if (has('subtotal')) change('total', undefined, isLastResort);
  if (has('balance')) change('paid', undefined, isPart);
  // Beside a status, "Final payment" is what was agreed, unless its heading says that it came.
  if (has('status', 'paidDate'))
    change(
      'paid',
      undefined,
      ({ hint, heading }) =>
        hint === 'instalment' && !/paid|received/i.test(heading),
    );
  // Only a list of what was collected, which says how, dates its rows by their payment.
  if (kind === 'invoices' && !has('method', 'tip', 'date'))
    change('paidDate', 'date', ({ heading }) => /^transaction/i.test(heading));
  // Beside a "Unit amount", as Xero has it, a line's discount is in percent.
  if (all('unitPrice').some(({ heading }) => /unit ?amount/i.test(heading)))
    change('discount', 'discountRate', ({ heading }) =>
      /^discount$/i.test(heading),
    );
  if (has('invoiceNumber')) change('number', undefined, isLastResort);
  if (has('quantity') && !has('unitPrice'))
    change('total', 'unitPrice', ({ heading }) =>
      /^(price|cost)\b/i.test(heading),
    );
  if (has('unitPrice') && !has('lineTotal') && all('total').length > 1)
    change('total', 'lineTotal', ({ heading }) => /^amount\b/i.test(heading));
  if (kind === 'invoices' && !has('invoiceNumber', 'number'))
    change('reference', 'number');
  if (kind === 'payments' && all('paymentFor').length > 0)
    change('number', 'invoiceNumber');
  // Among invoices and payments that have no status, a bare "Balance" is the running one.
  if (
    !has('status') &&
    all('type').some(({ values }) =>
      values.map(readRowType).includes('payment'),
    )
  )
    change('balance', undefined, ({ heading }) => /^balance$/i.test(heading));
  // Notes are kept from clients, unless they come from our own export's invoices.
  if (has('broughtForward')) change('notes', 'printedNotes');
  // Some exports name the studio itself in every row.
  if (kind !== 'customers' && has('customer'))
    change('company', undefined, ({ values }) => values.length === 1);
  // "Nom" beside "Prénom", like "Name" beside "Vorname", is the last name.
  if (has('firstName') && !has('lastName'))
    change('customer', 'lastName', ({ heading }) =>
      /^(nom|name|naam)$/i.test(heading),
    );
  if (has('lastName') && !has('firstName'))
    change('customer', 'firstName', ({ heading }) =>
      /^(name|nombre|nome)$/i.test(heading),
    );

  for (const meaning of new Set(
    columns.flatMap((each) => each.meaning ?? []),
  )) {
    const [best] = all(meaning).sort(
      (a, b) =>
        Number(b.chosen ?? false) - Number(a.chosen ?? false) ||
        Number(b.values.length > 0) - Number(a.values.length > 0) ||
        Number(isAboutPaying(b)) - Number(isAboutPaying(a)) ||
        (a.rank ?? 0) - (b.rank ?? 0) ||
        // Of several instalments, the last one says whether all is paid.
        (a.hint === 'instalment' ? columns.indexOf(b) - columns.indexOf(a) : 0),
    );
    if (meaning === 'status')
      change(
        meaning,
        'secondStatus',
        (each) => each !== best && each.hint !== 'instalment',
      );
    const addsUp =
      SEVERAL.includes(meaning) || (meaning === 'paid' && best && isPart(best));
    // A total of the tax, or an address in one piece, makes its parts needless.
    const isWhole = /total|formatted|full ?address/i.test(best?.heading ?? '');
    if (!addsUp || isWhole) change(meaning, undefined, (each) => each !== best);
  }
  return columns;
}

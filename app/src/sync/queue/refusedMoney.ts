import { derivedId } from '@pbm/shared/helpers/derivedId';
import { sumBy, type Milli } from '@pbm/shared/helpers/money/amount';
import { currencyDigits } from '@pbm/shared/helpers/money/currency';
import { DEFAULTS } from '@pbm/shared/model/fillFields';
import type { Payment, Customer } from '@pbm/shared/model/records/types';
import type { RecordEdit } from '@pbm/shared/model/requests/RecordEdit';
import { withBookings } from '@pbm/shared/rules/orders/bookEnquiries';
import {
  moneyMovedBy,
  alikeTransfers,
} from '@pbm/shared/rules/payments/alikeTransfers';
import { cashMoved } from '@pbm/shared/rules/payments/rowFigures';
import { HELD, destinationOf } from '@pbm/shared/rules/payments/splitTransfer';
import { transferEdits } from '@pbm/shared/rules/payments/transferEdits';
import {
  transferOf,
  type Transfer,
} from '@pbm/shared/rules/payments/transfers';
import { unpaidInvoices } from '@pbm/shared/rules/payments/unpaidInvoices';
import { survivorOf } from '@pbm/shared/rules/people/survivorOf';
import type { Studio } from '../Studio';
import type { NotSaved } from '../StudioSync';
import { enteredIn } from './enteredIn';
import type { QueuedSave } from './QueuedSave';

// Money that changed hands is never doubled by a refused save, and never lost with one.

/** The transfer that a save records. Undefined where it moves no cash, or changes money that was recorded before. */
export function transferRecordedBy({
  writes,
  about,
  refused,
}: QueuedSave): Transfer | undefined {
  const money = writes.filter(({ resource }) => resource === 'payments');
  const created = money.filter(
    ({ op, seen }) => op === 'create' && !seen?.transfer,
  );
  if (!money.every(({ id }) => created.some((each) => each.id === id)))
    return undefined;
  const customerId = about.find(({ resource }) => resource === 'customers')?.id;
  const rows = created.map((write) => {
    const { id, updatedAt: createdAt } = write;
    return {
      ...DEFAULTS.payments,
      id,
      createdAt,
      customerId,
      ...enteredIn(write),
    } as Payment;
  });
  const atFault = writes[refused?.reason.index ?? 0];
  const row = rows.find(({ id }) => id === atFault?.id) ?? rows[0];
  return row && cashMoved(row) ? transferOf(row, rows) : undefined;
}

/** Whose money a row is now. Undefined where its customer has been deleted. */
export const customerOfRow = (
  studio: Studio,
  { documentId, customerId }: Payment,
): Customer | undefined =>
  survivorOf(
    studio.get('documents', documentId ?? '')?.customerId ?? customerId,
    (id) => studio.get('customers', id),
  );

/** The standing transfer that a refused one is alike to, unless its user had that in sight. */
export function recordedAlready(
  studio: Studio,
  { recorded, inSight = [] }: NotSaved,
): Transfer | undefined {
  const customer = recorded && customerOfRow(studio, recorded[0]);
  // Of two that were made as two and both refused, one that stands accounts only for the first.
  if (!customer || inSight.some((id) => !studio.get('payments', id)))
    return undefined;
  return alikeTransfers(
    moneyMovedBy(recorded),
    studio.recordsOf(customer.id).payments,
  ).find((rows) => !rows.some(({ id }) => inSight.includes(id)));
}

/** Records a refused payment after all. What its invoices can no longer take is held. */
export function keepingEdits(studio: Studio, recorded: Transfer): RecordEdit[] {
  const [first] = recorded;
  const { id, date, method, reference, paidBy } = first;
  const customerId = customerOfRow(studio, first)?.id ?? first.customerId;
  const records = studio.recordsOf(customerId);
  const unpaid = unpaidInvoices(records.documents, records.payments);
  const roomFor = ({ documentId, kind }: Payment): Milli =>
    kind === 'tip'
      ? Infinity
      : (unpaid.find(({ invoice }) => invoice.id === documentId)?.outstanding ??
        0);
  const placed = recorded.map((row) => ({
    to: destinationOf(row),
    amount: Math.min(row.amount, roomFor(row)),
  }));
  const held =
    moneyMovedBy(recorded).cash - sumBy(placed, ({ amount }) => amount);
  const shares = [...placed, { to: HELD, amount: held }].filter(
    ({ amount }) => amount > 0,
  );
  const edits = transferEdits(
    { customerId, shares, date, method, reference, paidBy },
    [],
    {
      digits: currencyDigits(studio.user.currency),
      idOf: (key) => derivedId('kept', id, key),
    },
  );
  return withBookings(edits, records);
}

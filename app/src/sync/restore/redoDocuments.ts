import { later } from '@pbm/shared/dates/day';
import { sumBy, type Milli } from '@pbm/shared/money/amount';
import { amountCredited, amountPaid } from '@pbm/shared/payments/rowFigures';
import type { BillingDocument, Payment } from '@pbm/shared/records/types';
import { msAfter, type Redo } from './Redo';

interface RowStep {
  row: Payment;
  removes: boolean;
  /** What the step adds to the amount paid, and to all that is settled. */
  cash: Milli;
  settled: Milli;
}

const settledBy = (row: Payment): Milli =>
  amountPaid(row) + amountCredited(row);

/** Money out comes first, unless that would refund what is not yet paid. */
function rowSteps(redo: Redo, invoiceId: string): RowStep[] {
  const { before, after } = redo;
  const step = (row: Payment, removes: boolean): RowStep => {
    const current = after.get('payments', row.id);
    const added = (measure: (row: Payment) => Milli): Milli =>
      (removes ? 0 : measure(row)) - (current ? measure(current) : 0);
    return { row, removes, cash: added(amountPaid), settled: added(settledBy) };
  };
  const steps = [
    ...before
      .list('payments', 'documentId', invoiceId)
      .filter((row) => redo.isLost('payments', row))
      .map((row) => step(row, false)),
    ...after
      .list('payments', 'documentId', invoiceId)
      .filter((row) => redo.isRevived('payments', row))
      .map((row) => step(row, true)),
  ].sort((a, b) => a.cash - b.cash);
  const paid = sumBy(
    after.list('payments', 'documentId', invoiceId),
    amountPaid,
  );
  const taken = sumBy(steps, ({ cash }) => Math.max(0, -cash));
  return taken <= paid ? steps : steps.reverse();
}

function redoRows(redo: Redo, steps: readonly RowStep[]): void {
  for (const { row, removes } of steps) {
    if (removes) redo.add('delete', 'payments', row.id, row.updatedAt);
    else redo.put('payments', row);
  }
}

/**
 * An invoice that was lowered after a refund cannot take its first payment as it now is.
 * Gives the total that it needs on the way, or null where its own will do or the end would not fit.
 */
function roomNeeded(
  redo: Redo,
  { id, total }: BillingDocument,
  steps: readonly RowStep[],
): Milli | null {
  let settled = sumBy(redo.after.list('payments', 'documentId', id), settledBy);
  let peak = settled;
  for (const step of steps) peak = Math.max(peak, (settled += step.settled));
  return steps.length > 0 && peak > total && settled <= total ? peak : null;
}

/** A document is made from an order, so one that outlived its order gets one for a moment. */
function putDocument(
  redo: Redo,
  document: BillingDocument,
  newId: () => string,
): void {
  const { id, orderId, sourceQuotationId, customerId, createdAt } = document;
  if (orderId || sourceQuotationId || redo.after.get('documents', id)) {
    return redo.put('documents', document);
  }
  const standIn = newId();
  const order = { customerId, title: document.orderTitle };
  redo.add('create', 'orders', standIn, createdAt, order);
  redo.put('documents', { ...document, orderId: standIn });
  redo.add('delete', 'orders', standIn, createdAt);
}

/** Until it is sent or paid, a document follows its customer, who may since have been renamed. */
function redoBillTo(redo: Redo, document: BillingDocument): void {
  const { id, billTo, customerId, updatedAt } = document;
  const customer = redo.before.get('customers', customerId);
  const follows = redo.after.get('documents', id)?.billToFixed === false;
  const differs =
    customer?.name !== billTo.name || customer.address !== billTo.address;
  if (follows && differs) {
    redo.add('update', 'documents', id, msAfter(updatedAt, 1), { billTo });
  }
}

function redoDocument(
  redo: Redo,
  document: BillingDocument,
  newId: () => string,
): void {
  const { id, sentAt } = document;
  const current = redo.after.get('documents', id);
  const isLost = redo.isLost('documents', document);
  const steps = rowSteps(redo, id);
  const final = isLost || !current ? document : current;
  const room = roomNeeded(redo, final, steps);

  if (isLost && !(current && room)) putDocument(redo, document, newId);
  if (isLost || steps.length > 0) redoBillTo(redo, document);
  if (isLost && sentAt && !current?.sentAt) {
    redo.add('update', 'documents', id, sentAt, { status: 'sent' });
  }
  if (!room) return redoRows(redo, steps);

  const edited = later(document.updatedAt, final.updatedAt);
  const line = { description: document.orderTitle, qty: 1, unitPrice: room };
  redo.add('update', 'documents', id, msAfter(edited, 2), {
    lines: [line],
    discount: 0,
  });
  redoRows(redo, steps);
  redo.patch('documents', { ...final, updatedAt: msAfter(edited, 3) });
}

function redoStatus(redo: Redo, document: BillingDocument): void {
  const { id, status, updatedAt } = document;
  const isChosen = ['void', 'accepted', 'declined'].includes(status);
  if (!isChosen || !redo.isLost('documents', document)) return;
  // Converting a quotation marks it accepted, so its own status is always set again.
  redo.add('update', 'documents', id, updatedAt, { status });
}

export function redoDocuments(redo: Redo, newId: () => string): void {
  const { before, after } = redo;
  for (const document of after.all('documents')) {
    const { id, kind, customerId, updatedAt } = document;
    const goesWithCustomer =
      kind === 'quotation' && before.wasRemoved('customers', customerId);
    if (!redo.isRevived('documents', document) || goesWithCustomer) continue;
    redoRows(redo, rowSteps(redo, id));
    redo.add('delete', 'documents', id, updatedAt);
  }

  const documents = before.all('documents');
  const quotations = documents.filter(({ kind }) => kind === 'quotation');
  // A quotation can be converted again only once its earlier invoice is void.
  const invoices = documents
    .filter(({ kind }) => kind === 'invoice')
    .sort((a, b) => Number(b.status === 'void') - Number(a.status === 'void'));
  for (const quotation of quotations) redoDocument(redo, quotation, newId);
  for (const invoice of invoices) {
    redoDocument(redo, invoice, newId);
    redoStatus(redo, invoice);
  }
  for (const quotation of quotations) redoStatus(redo, quotation);
}

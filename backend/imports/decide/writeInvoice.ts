import { later, type Day } from '@pbm/shared/helpers/dates/day';
import { formatDay, formatMonth } from '@pbm/shared/helpers/dates/formatDate';
import type { Milli } from '@pbm/shared/helpers/money/amount';
import type { BillingDocument } from '@pbm/shared/model/records/types';
import { byIssue } from '@pbm/shared/rules/orders/orderBilling';
import type { InvoiceEntry } from '../read/entries';
import { fitPrice } from './fitPrice';
import type { Plan } from './Plan';

type Facts = Pick<InvoiceEntry, 'row' | 'total' | 'issueDate'> &
  Partial<InvoiceEntry & Pick<BillingDocument, 'orderId' | 'instalments'>>;

/** A customer's invoices, oldest first. */
export const invoicesFor = (
  plan: Plan,
  customerId: string,
): BillingDocument[] =>
  plan.records
    .list('documents', customerId)
    .filter(({ kind }) => kind === 'invoice')
    .sort(byIssue);

/** Adds an invoice, or writes `facts` over `current`. */
export async function writeInvoice(
  plan: Plan,
  customerId: string,
  facts: Facts,
  current?: BillingDocument,
): Promise<BillingDocument> {
  const { issueDate, stage = 'sent', orderId, instalments } = facts;
  const { number = '', title = '', notes = '', broughtForward = false } = facts;
  const orderTitle = title || (current?.orderTitle ?? '');
  const keepsPrice =
    current?.total === facts.total && !plan.memory.isStandIn(current);
  // A file that gives no due date takes away neither the one that is here nor its instalments.
  const agreed =
    current && current.dueDate > current.issueDate ? current.dueDate : '';
  const dueDate = facts.dueDate ?? later(agreed, issueDate);
  const values = {
    ...(!keepsPrice &&
      fitPrice(plan, {
        lines: [],
        tax: 0,
        taxRate: null,
        ...facts,
        title: orderTitle,
      })),
    issueDate,
    dueDate,
    orderId,
    instalments,
    notes: notes || current?.notes,
  };
  const permit = {
    customerId,
    orderTitle,
    broughtForward,
    number:
      number ||
      (current?.number ?? plan.numbers.next(broughtForward ? 'BF' : 'IMP')),
    sentAt:
      current?.sentAt ??
      (stage === 'draft' ? null : `${issueDate}T12:00:00.000Z`),
  };
  const invoice = await (current
    ? plan.update(
        'documents',
        current.id,
        { ...values, status: stage === 'void' ? stage : undefined },
        permit,
      )
    : plan.create(
        'documents',
        { ...values, kind: 'invoice' },
        { ...permit, status: stage },
      ));
  plan.numbers.index(invoice);
  return invoice;
}

/** One side of a question. */
export const describeBill = (
  plan: Plan,
  what: string,
  day: Day | undefined,
  total: Milli,
  paid: Milli,
): string =>
  `${what}${day ? ` of ${formatDay(day)}` : ''}, ${plan.money(total)} with ${plan.money(paid)} paid`;

export const describeInvoice = (plan: Plan, invoice: BillingDocument): string =>
  describeBill(
    plan,
    `Invoice ${invoice.number}`,
    invoice.issueDate,
    invoice.total,
    plan.balanceOf(invoice).paid,
  );

/** A last line for a question whose answer may change what an ended month has invoiced. */
export function endedMonthWarning(
  plan: Plan,
  invoice: BillingDocument | undefined,
  total: Milli,
): string {
  const hasEnded =
    invoice && invoice.issueDate < plan.occasion.today.slice(0, 7);
  return hasEnded && invoice.status !== 'draft' && invoice.total !== total
    ? `\nUpdating changes what was invoiced in ${formatMonth(invoice.issueDate)}, which has ended, by ${plan.money(total - invoice.total)}.`
    : '';
}

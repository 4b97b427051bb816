import { toDecimal, type Milli } from '../../helpers/money/amount';
import { currencyDigits } from '../../helpers/money/currency';
import type {
  BillingDocument,
  Customer,
  Order,
  Payment,
} from '../../model/records/types';
import type { RecordSource } from '../../model/requests/write';
import type { Subject } from './ChangeLine';

type Account = Pick<RecordSource, 'user'>;

export const amountText = ({ user }: Account, amount: Milli): string =>
  toDecimal(amount, currencyDigits(user.currency));

export const customerSubject = (customer: Customer): Subject => ({
  subject: 'customer',
  recordId: customer.id,
  customerId: customer.mergedInto ?? customer.id,
  name: customer.name,
});

export const orderSubject = ({ id, customerId, title }: Order): Subject => ({
  subject: 'order',
  recordId: id,
  customerId,
  orderId: id,
  name: title,
});

export const documentSubject = (
  source: Account,
  document: BillingDocument,
): Subject => ({
  subject: document.kind,
  recordId: document.id,
  customerId: document.customerId,
  orderId: document.orderId,
  documentId: document.id,
  number: document.number,
  date: document.issueDate,
  amount: amountText(source, document.total),
});

export async function rowSubject(
  source: RecordSource,
  { id, kind, customerId, documentId, date, amount }: Payment,
): Promise<Subject> {
  const invoice = documentId ? await source.get('documents', documentId) : null;
  return {
    subject: kind,
    recordId: id,
    customerId,
    orderId: invoice?.orderId ?? null,
    documentId,
    number: invoice?.number ?? null,
    date,
    amount: amountText(source, amount),
  };
}

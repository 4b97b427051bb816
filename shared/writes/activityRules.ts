import {
  finalLineId,
  newLine,
  type ChangeLine,
  type Subject,
} from './activity/ChangeLine';
import {
  amountText,
  customerSubject,
  documentSubject,
  orderSubject,
  rowSubject,
} from './activity/subjects';
import { invalid, Refusal } from '../helpers/errors/Refusal';
import { transferTotal } from '../rules/payments/moneyWords';
import { transferOf } from '../rules/payments/transfers';
import type { ResourceRules } from './ResourceRules';
import type { RecordSource } from '../model/requests/write';

type Paper = Pick<ChangeLine, 'subject' | 'recordId'>;

async function paperSubject(
  source: RecordSource,
  { subject, recordId }: Paper,
): Promise<Subject | undefined> {
  if (subject === 'statement') {
    const order = await source.get('orders', recordId);
    if (order) return orderSubject(order);
    const customer = await source.get('customers', recordId);
    return customer && { ...customerSubject(customer), name: null };
  }
  if (subject === 'receipt') {
    const row = await source.get('payments', recordId);
    if (!row) return undefined;
    const rows = await source.list('payments', 'customerId', row.customerId);
    const amount = amountText(source, transferTotal(transferOf(row, rows)));
    return { ...(await rowSubject(source, row)), amount, name: row.number };
  }
  const document = await source.get('documents', recordId);
  return document?.kind === subject
    ? documentSubject(source, document)
    : undefined;
}

function refuse(): never {
  throw new Refusal('invalid', {
    detail: 'A change line cannot be edited or deleted.',
  });
}

/** A client reports a paper shared and a reminder sent. `rememberChanges` makes every other line. */
export const activityRules: ResourceRules<'activity'> = {
  async create(plan, { id, kind, subject, recordId, amount }) {
    const { source } = plan;
    if (kind === 'reminded' && subject !== 'invoice')
      throw invalid('subject', 'A reminder is about an invoice.');
    // The client holds the paper even if another device has deleted its record since.
    const about =
      (await paperSubject(source, { subject, recordId })) ??
      (await source.get('activity', finalLineId('deleted', recordId)));
    if (!about?.customerId)
      throw new Refusal('not_found', { field: 'recordId', detail: subject });
    const facts = {
      ...about,
      kind,
      subject,
      ...(kind === 'reminded' && { amount }),
    };
    plan.put('activity', newLine(facts, id, plan.at, source.user.currency));
  },
  update: refuse,
  remove: refuse,
};

import { sentAsPrinted } from '../merge/paperInSight';
import { derivedId } from '../../helpers/derivedId';
import type { Customer } from '../../model/records/types';
import type { Change, RecordSource, Write } from '../../model/requests/write';
import type { WritePlan } from '../WritePlan';
import {
  finalLineId,
  newLine,
  withoutCustomer,
  type ChangeLine,
  type LineFacts,
} from './ChangeLine';
import { documentLines } from './documentLines';
import { expenseLines } from './expenseLines';
import { lostValueLine } from './lostValueLine';
import { deletedOrderLine, orderLines } from './orderLines';
import { paymentLines } from './paymentLines';
import { customerSubject } from './subjects';

const mergeLines = (before: Customer, after: Customer | null): LineFacts[] =>
  after?.mergedInto && !before.mergedInto
    ? [{ ...customerSubject(after), kind: 'merged' }]
    : [];

async function linesOf(
  source: RecordSource,
  write: Write,
  { resource, id, record }: Change,
): Promise<LineFacts[]> {
  if (resource === 'documents') {
    const before = await source.get(resource, id);
    if (!before) return [];
    const [was] = record ? sentAsPrinted(write, [before, record]) : [before];
    return documentLines(source, was, record);
  }
  if (resource === 'payments') {
    const before = await source.get(resource, id);
    return before ? paymentLines(source, before, record, write.updatedAt) : [];
  }
  if (resource === 'expenses') {
    const before = await source.get(resource, id);
    return before ? expenseLines(source, before, record) : [];
  }
  if (resource === 'orders') {
    const before = await source.get(resource, id);
    return before ? orderLines(source, before, record) : [];
  }
  if (resource === 'customers' && record?.mergedInto) {
    const before = await source.get(resource, id);
    return before ? mergeLines(before, record) : [];
  }
  return [];
}

/** A line's id follows from its write, so a phone and the backend make the same line, and a repeat makes none. */
function lineOf(
  plan: WritePlan,
  { body }: Write,
  facts: LineFacts,
): ChangeLine {
  const { kind, subject, recordId, orderId } = facts;
  const id =
    kind === 'edited' || kind === 'moved'
      ? derivedId(
          kind,
          recordId,
          plan.at,
          body,
          subject,
          subject === 'order' && orderId,
        )
      : finalLineId(kind, recordId);
  return newLine(facts, id, plan.at, plan.source.user.currency);
}

/** A deleted customer's lines go too, but every number that was given out stays accounted for. */
async function keepNumbers(plan: WritePlan, write: Write): Promise<void> {
  const { source, outcome } = plan;
  const documents = await source.list('documents', 'customerId', write.id);
  const orders = await source.list('orders', 'customerId', write.id);
  const kept = documents
    .flatMap((document) => documentLines(source, document, null))
    .concat(orders.map(deletedOrderLine))
    .map((facts) => lineOf(plan, write, facts))
    .concat(await source.list('activity', 'customerId', write.id))
    .flatMap((line) => withoutCustomer(line) ?? []);
  const ids = new Set(kept.map(({ id }) => id));
  outcome.changes = outcome.changes.filter(({ id }) => !ids.has(id));
  for (const line of kept) plan.put('activity', line);
}

/** An order that goes to another customer takes its lines along. */
async function followOrder(
  plan: WritePlan,
  orderId: string,
  customerId: string,
): Promise<void> {
  const before = await plan.source.get('orders', orderId);
  if (!before || before.customerId === customerId) return;
  for (const line of await plan.source.list(
    'activity',
    'customerId',
    before.customerId,
  )) {
    if (line.orderId === orderId) plan.put('activity', { ...line, customerId });
  }
}

/** Adds the change lines that a planned write leaves. It runs last, so no line can sway the write. */
export async function rememberChanges(
  plan: WritePlan,
  write: Write,
): Promise<void> {
  if (write.op === 'create') return;
  const { source, outcome } = plan;
  const own = outcome.changes.findLast(
    ({ resource, id }) => resource === write.resource && id === write.id,
  );
  if (own?.resource === 'customers' && !own.record)
    return keepNumbers(plan, write);

  const facts = own ? await linesOf(source, write, own) : [];
  const lines = facts.map((each) => lineOf(plan, write, each));
  for (const { resource, record } of outcome.changes) {
    const lost =
      resource === 'clashes' && record && (await lostValueLine(source, record));
    if (lost) lines.push(lost);
  }
  const movedTo =
    own?.resource === 'orders' &&
    'customerId' in write.body &&
    own.record?.customerId;
  if (movedTo) await followOrder(plan, write.id, movedTo);
  for (const line of lines) {
    if (await source.get('activity', line.id)) continue;
    plan.put(
      'activity',
      movedTo && line.orderId ? { ...line, customerId: movedTo } : line,
    );
  }
}

import {
  cashFigures,
  cashRecordsIn,
} from '@pbm/shared/views/dashboard/cashFlow';
import { periodRange } from '@pbm/shared/helpers/dates/period';
import { customerTotals } from '@pbm/shared/views/history/customerTotals';
import { sumBy } from '@pbm/shared/helpers/money/amount';
import { newUser } from '@pbm/shared/model/records/newUser';
import { expect, test } from 'vitest';
import type { CustomerQuery } from '../../app/src/sync/Studio';
import type { ApiReply } from '../../app/src/sync/Transport';
import { makeStudio } from '../../bench/studio';
import { create, newJob, paymentOn, remove, update } from './support/edits';
import { pageOf } from './support/pageOf';
import { readPhone } from './support/readBackend';
import { TestPhone, TODAY } from './support/TestPhone';

const user = newUser(
  '00000000-0000-4000-8000-000000000001',
  'owner@example.com',
  '2027-01-01T00:00:00.000Z',
);
const { records, ledger } = makeStudio('usual');

/** A phone whose pulls are answered by `pages`, in turn, until they run out. */
function phoneFor(pages: ApiReply[]) {
  const transport = async () =>
    pages.shift() ?? Promise.reject(new Error('No signal'));
  return TestPhone.open({ user, transport }, { online: false });
}

async function pull(phone: TestPhone) {
  phone.sync.setOnline(true);
  await phone.idle();
  phone.sync.setOnline(false);
}

async function reopenedWith(...pages: ApiReply[]) {
  const phone = await phoneFor(pages);
  while (pages.length > 0) await pull(phone);
  await phone.restart();
  return phone;
}

const byId = (a: { id: string }, b: { id: string }) => (a.id < b.id ? -1 : 1);

test('a cache that outgrew its buckets gives right answers the moment it opens', async () => {
  const { customers, ...rest } = records;
  const { studio } = await reopenedWith(
    pageOf(user, { customers }),
    pageOf(user, rest),
  );
  for (const { customer, totals } of studio.customerRows({ today: TODAY })) {
    const documents = records.documents.filter(
      ({ customerId }) => customerId === customer.id,
    );
    const payments = records.payments.filter(
      ({ customerId }) => customerId === customer.id,
    );
    const orders = records.orders.filter(
      ({ customerId }) => customerId === customer.id,
    );
    expect(totals).toEqual(
      customerTotals({ orders, documents, payments }, user, TODAY),
    );
  }
  const invoiced = records.payments.filter(({ documentId }) => documentId);
  for (const payment of invoiced.slice(-30)) {
    expect(
      studio.list('payments', 'documentId', payment.documentId),
    ).toContainEqual(payment);
    expect(studio.get('documents', payment.documentId)?.customerId).toBe(
      payment.customerId,
    );
  }
  const stored = readPhone(studio);
  expect(stored.customers).toEqual(customers.toSorted(byId));
  expect(stored.orders).toEqual(records.orders.toSorted(byId));
  expect(stored.documents).toEqual(records.documents.toSorted(byId));
});

test('a record that moves to a customer in another bucket leaves the first', async () => {
  const moved = records.orders
    .slice(-20)
    .map((order) => ({ ...order, customerId: ledger.heavy.id }));
  const { studio } = await reopenedWith(
    pageOf(user, records),
    pageOf(user, { orders: moved }),
  );
  for (const { id, customerId } of records.orders.slice(-20)) {
    expect(
      studio.recordsOf(customerId).orders.map((order) => order.id),
    ).not.toContain(id);
  }
  expect(studio.recordsOf(ledger.heavy.id).orders).toHaveLength(353);
});

test('saving a payment writes one key and renews only its own customer', async () => {
  const phone = await reopenedWith(pageOf(user, records));
  const { typical, heavy } = ledger;
  const before = phone.studio.customerRows({ today: TODAY });
  const [ownRecords, otherRecords] = [typical, heavy].map(({ id }) =>
    phone.studio.recordsOf(id),
  );
  await phone.save(paymentOn(ownRecords?.documents[0] ?? typical, 1));

  const after = phone.studio.customerRows({ today: TODAY });
  expect(after.filter((row, index) => row !== before[index])).toMatchObject([
    {
      customer: { id: typical.id },
      totals: { paid: typical.paid * 10 + 1000 },
    },
  ]);
  expect(phone.studio.recordsOf(heavy.id)).toBe(otherRecords);
  expect(phone.studio.recordsOf(typical.id).orders).toBe(ownRecords?.orders);
  expect(phone.storage.writes).toBe(1);
});

test('pages land together, with progress, and an interrupted pull goes on where it stopped', async () => {
  const { payments, ...rest } = records;
  const first = pageOf(user, rest);
  Object.assign(first.body as object, {
    more: true,
    remaining: 4000,
    cursor: 'halfway',
  });
  const pages = [first];
  const phone = await phoneFor(pages);
  await pull(phone);
  expect(phone.status.firstSync).toEqual({ done: 5000, total: 9000 });
  expect(phone.studio.all('documents')).toEqual([]);

  pages.push(pageOf(user, { payments }));
  const paths: string[] = [];
  phone.network = ({ path }, deliver) => (paths.push(path), deliver());
  await pull(phone);
  expect(paths).toEqual(['/sync?updatedSince=halfway']);
  expect(phone.status.firstSync).toBeNull();
  expect(phone.studio.totalsOf(ledger.heavy.id, TODAY).paid).toBe(
    ledger.heavy.paid * 10,
  );
});

test('no stored value passes 2 MB, however much one customer has', async () => {
  const notes = records.notes.slice(0, 120).map((note, index) => ({
    ...note,
    customerId: ledger.heavy.id,
    text: '山'.repeat(index) + '📷'.repeat(9000),
  }));
  const phone = await reopenedWith(pageOf(user, { notes }));
  const sizes = [...phone.storage.values.values()].map((text) =>
    Buffer.byteLength(text),
  );
  expect(Math.max(...sizes)).toBeLessThan(2_000_000);
  expect(readPhone(phone.studio).notes).toEqual(notes.toSorted(byId));
});

test('the customer list filters, searches and sorts, and follows changes and the day', async () => {
  const phone = await phoneFor([]);
  const names = (query: Partial<CustomerQuery> = {}) =>
    phone.studio
      .customerRows({ today: TODAY, ...query })
      .map(({ customer }) => customer.name);
  const [small, large] = [newJob(100), newJob(900)];
  const emile = create('customers', { name: 'émile Roy' });
  await phone.save(...small.edits, ...large.edits, emile);
  expect(names()).toEqual(['Ada Quinn', 'Ada Quinn', 'émile Roy']);

  await phone.save(
    update(large.customer, { name: 'Zoë Hart' }),
    update(small.invoice, { status: 'sent' }),
  );
  expect(names()).toEqual(['Ada Quinn', 'émile Roy', 'Zoë Hart']);
  expect(names({ sort: 'owed' })).toEqual([
    'Zoë Hart',
    'Ada Quinn',
    'émile Roy',
  ]);
  expect(names({ filter: 'owing' })).toEqual(['Ada Quinn', 'Zoë Hart']);
  expect(names({ search: ' hart ZOE' })).toEqual(['Zoë Hart']);
  expect(names({ filter: 'overdue' })).toEqual([]);
  expect(names({ filter: 'overdue', today: '2027-04-01' })).toEqual([
    'Ada Quinn',
  ]);

  await phone.save(remove(large.customer), remove(emile));
  expect(names()).toEqual(['Ada Quinn']);
  expect(names({ filter: 'hidden' })).toEqual(['Zoë Hart']);
  const owing = [small, large].map(({ customer }) =>
    phone.studio.totalsOf(customer.id, TODAY),
  );
  expect(phone.studio.outstanding()).toEqual({
    total: sumBy(owing, ({ outstanding }) => outstanding),
    customerCount: 2,
  });
});

test('revenue from stored sums agrees with the payments, also under unsent edits', async () => {
  const phone = await reopenedWith(pageOf(user, records));
  const [moved, deleted] = records.payments;
  const ranges = [moved.date, deleted.date, TODAY].flatMap((day) => [
    periodRange('month', day),
    periodRange('year', day),
  ]);
  function expectAgreement() {
    const { studio } = phone;
    const quick = ranges.map((range) => studio.revenueIn(range));
    const cash = { payments: studio.all('payments'), expenses: [] };
    expect(quick).toEqual(
      ranges.map((range) => cashFigures(cashRecordsIn(cash, range)).revenue),
    );
    return quick;
  }
  const before = expectAgreement();
  await phone.sync.save(
    update({ resource: 'payments', id: moved.id }, { date: TODAY }),
    remove({ resource: 'payments', id: deleted.id }),
  );
  await phone.restart();
  expect(expectAgreement()).not.toEqual(before);
});

test('outstanding from stored figures agrees with the records, also under unsent edits', async () => {
  const phone = await reopenedWith(pageOf(user, records));
  function expectAgreement() {
    const { studio } = phone;
    const quick = studio.outstanding();
    const owed = studio
      .all('customers')
      .map(({ id }) => customerTotals(studio.recordsOf(id), user, TODAY))
      .filter(({ outstanding }) => outstanding > 0);
    expect(quick).toEqual({
      total: sumBy(owed, ({ outstanding }) => outstanding),
      customerCount: owed.length,
    });
    return quick;
  }
  const before = expectAgreement();
  await phone.sync.save(
    ...newJob(100).edits,
    remove({ resource: 'payments', id: records.payments[0].id }),
  );
  expect(expectAgreement().customerCount).toBe(before.customerCount + 1);
  await phone.restart();
  expectAgreement();
  await phone.sync.save({
    op: 'update',
    resource: 'me',
    id: user.id,
    body: { defaultTaxRate: 20 },
  });
  expectAgreement();
});

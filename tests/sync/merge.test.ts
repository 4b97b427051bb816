import { expect, test } from 'vitest';
import { create, newJob, paymentOn, remove, update } from './support/edits';
import { readBackend, readPhone } from './support/readBackend';
import { TestPhone, TODAY } from './support/TestPhone';
import { useBackend } from './support/useBackend';

const backend = useBackend();

async function twoJobs() {
  const account = await backend.newAccount();
  const phone = await TestPhone.open(account);
  const [old, kept] = [newJob(700), newJob(1200)];
  await phone.save(...old.edits, ...kept.edits);
  const merge = update(old.customer, { mergedInto: kept.customer.id });
  const customerId = old.customer.id;
  const lateWork = [
    update(old.customer, { phone: '111' }),
    paymentOn(old.invoice, 200),
    create('payments', { customerId, amount: 30, date: TODAY, method: 'cash' }),
    create('orders', { customerId, title: 'Album' }),
    create('notes', { customerId, date: TODAY, text: 'Called' }),
  ];

  /** Each phone, also once it has read its storage again, has everything under one customer. */
  async function expectOneCustomer(id: string, ...phones: TestPhone[]) {
    for (const each of [...phones, ...phones]) await each.connect();
    const stored = await readBackend(account.transport);
    expect(stored.clashes).toEqual([]);
    for (const each of phones) {
      expect(each.status).toMatchObject({ pendingCount: 0, notSaved: [] });
      await each.restart();
      expect(each.studio.customerRows({ today: TODAY })).toMatchObject([
        {
          customer: { id, phone: '111' },
          totals: { billed: 1_900_000, paid: 200_000, held: 30_000 },
        },
      ]);
      expect(each.studio.recordsOf(id)).toMatchObject({
        orders: { length: 3 },
        notes: { length: 1 },
      });
      expect(readPhone(each.studio)).toEqual(stored);
    }
  }

  const open = () => TestPhone.open(account, { now: Date.now() + 60_000 });
  return { phone, old, kept, merge, lateWork, open, expectOneCustomer };
}

test.each([true, false])(
  'an offline phone still writes to the old customer; the merge arrives first: %s',
  async (isMergeFirst) => {
    const { phone, old, kept, merge, lateWork, open, expectOneCustomer } =
      await twoJobs();
    const other = await open();
    for (const each of [phone, other]) each.sync.setOnline(false);
    await phone.save(merge);
    expect(phone.header(kept.customer.id)).toEqual([1900, 0, 1900]);
    for (const edit of [...lateWork, remove(old.customer)])
      await other.save(edit);

    const phones = isMergeFirst ? [phone, other] : [other, phone];
    await expectOneCustomer(kept.customer.id, ...phones);
  },
);

test('two phones merge the same two customers in opposite directions', async () => {
  const { phone, old, kept, merge, lateWork, open, expectOneCustomer } =
    await twoJobs();
  const other = await open();
  other.sync.setOnline(false);
  await other.save(
    update(kept.customer, { mergedInto: old.customer.id }),
    ...lateWork,
  );
  await phone.save(merge);
  await expectOneCustomer(kept.customer.id, phone, other);
});

test.each(['the merge', 'the work', 'a merge the other way'])(
  'a restore has lost %s',
  async (lost) => {
    const { phone, old, kept, merge, lateWork, open, expectOneCustomer } =
      await twoJobs();
    const restore = await backend.backUp();
    const back = update(kept.customer, { mergedInto: old.customer.id });
    await phone.save(
      ...(lost === 'the merge'
        ? [merge]
        : lost === 'the work'
          ? lateWork
          : [back, ...lateWork]),
    );
    phone.sync.setOnline(false);
    await restore();

    const other = await open();
    await other.save(...(lost === 'the merge' ? lateWork : [merge]));
    await expectOneCustomer(kept.customer.id, phone, other);
  },
);

test('a search follows a save and a merge', async () => {
  const { phone, old, kept, merge } = await twoJobs();
  const found = (search: string) =>
    phone.studio
      .customerRows({ today: TODAY, search })
      .map(({ customer }) => customer.id);
  expect(found('giro')).toEqual([]);
  await phone.save(paymentOn(old.invoice, 5, { reference: 'Giro 7' }));
  expect(found('giro')).toEqual([old.customer.id]);
  await phone.save(merge);
  expect(found('giro')).toEqual([kept.customer.id]);
  expect(found('INV-2027-0001')).toEqual([kept.customer.id]);
});

import { expect, test } from 'vitest';
import { countDeletion } from './withWhatWasSeen';
import { TestStudio, TODAY } from '../../testing/TestStudio';

async function twoCustomers(oldDetails = {}, keptDetails = {}) {
  const studio = new TestStudio();
  const old = await studio.create('customers', {
    name: 'Pria Shah',
    ...oldDetails,
  });
  const kept = await studio.create('customers', {
    name: 'Priya Shah',
    ...keptDetails,
  });
  const merge = (id = old.id, mergedInto = kept.id) =>
    studio.write({
      resource: 'customers',
      op: 'update',
      id,
      body: { mergedInto },
      seen: {},
    });
  return {
    studio,
    old,
    kept,
    merge,
    survivor: () => studio.read('customers', kept.id),
  };
}

test('everything moves, no total changes, and only papers that were issued keep their payer', async () => {
  const { studio, old, kept, merge } = await twoCustomers();
  const sent = await studio.sent(900, { taxRate: 20 });
  const draft = await studio.draft(50);
  await studio.pay(sent, 200);
  await studio.create('payments', {
    customerId: old.id,
    amount: 70,
    date: TODAY,
    method: 'cash',
  });
  await studio.create('notes', { customerId: old.id, date: TODAY, text: 'Hi' });
  const before = studio.totals();

  await merge();

  expect(studio.totals()).toEqual(before);
  const owners = Object.values(studio.records())
    .flat()
    .map((each) => each.customerId);
  expect(owners).toEqual(Array(6).fill(kept.id));
  expect(studio.read('documents', sent.id).billTo.name).toBe('Pria Shah');
  expect(studio.read('documents', draft.id).billTo.name).toBe('Priya Shah');
  // The invoice names the first payer. The receipt for held money has only its row.
  expect(studio.rows('payments').map(({ paidBy }) => paidBy)).toEqual([
    null,
    'Pria Shah',
  ]);
});

test('no contact detail or pinned note is dropped', async () => {
  const { merge, survivor } = await twoCustomers(
    {
      phone: '111',
      email: 'pria@example.com',
      address: '1 Old Road',
      notes: 'VIP',
      contacts: [{ name: 'Ravi', role: 'Father' }, { name: 'Tessa' }],
    },
    {
      phone: '222',
      address: '2 New Road',
      notes: 'VIP guests',
      contacts: [{ name: 'Tessa' }],
    },
  );
  await merge();
  expect(survivor()).toMatchObject({
    name: 'Priya Shah',
    phone: '222',
    email: 'pria@example.com',
    address: '2 New Road',
    notes: 'VIP guests\n\nVIP\n\nOther address: 1 Old Road',
    contacts: [
      { name: 'Tessa' },
      { name: 'Pria Shah', phone: '111' },
      { name: 'Ravi', role: 'Father' },
    ],
  });
});

test('the same details in another spelling are not doubled', async () => {
  const { merge, survivor, kept } = await twoCustomers(
    { name: 'priya shah', phone: '07911-123456', notes: 'VIP' },
    { phone: '07911 123456', notes: 'VIP' },
  );
  await merge();
  expect(survivor()).toEqual({ ...kept, updatedAt: expect.any(String) });
});

test('notes that would not fit refuse the merge', async () => {
  const { merge } = await twoCustomers(
    { notes: 'a'.repeat(15_000) },
    { notes: 'b'.repeat(15_000) },
  );
  await expect(merge()).rejects.toThrow('no room for the notes of both');
});

test('a later edit of the old customer changes only what came from them', async () => {
  const { studio, old, merge, survivor } = await twoCustomers(
    { phone: '111', email: 'a@example.com', notes: 'Gate code 1' },
    { phone: '222', notes: 'Pays late' },
  );
  await merge();
  await studio.update('customers', old.id, {
    phone: '333',
    email: 'b@example.com',
    notes: 'Gate code $&',
    contacts: [{ name: 'Ravi' }],
  });
  expect(survivor()).toMatchObject({
    phone: '222',
    email: 'b@example.com',
    notes: 'Pays late\n\nGate code $&',
    contacts: [{ name: 'Pria Shah', phone: '333' }, { name: 'Ravi' }],
  });
});

test('a later edit leaves alone a contact that was changed on the survivor', async () => {
  const { studio, old, kept, merge, survivor } = await twoCustomers(
    { phone: '111' },
    { phone: '222' },
  );
  await merge();
  const contacts = [{ ...survivor().contacts[0], phone: '444' }];
  await studio.update('customers', kept.id, { contacts });
  await studio.update('customers', old.id, { phone: '333' });
  expect(survivor().contacts.map(({ phone }) => phone)).toEqual(['444', '333']);
  expect(new Set(survivor().contacts.map(({ id }) => id)).size).toBe(2);
});

test('a repeat, a merge back and a delete of the old id do nothing, and a third customer is refused', async () => {
  const { studio, old, kept, merge } = await twoCustomers();
  await merge();
  const third = await studio.create('customers', { name: 'Third' });
  const before = studio.rows('customers');
  await merge();
  await merge(kept.id, old.id);
  await studio.remove('customers', old.id);
  await expect(merge(old.id, third.id)).rejects.toThrow('merged into Priya');
  expect(studio.rows('customers')).toEqual(before);
});

test('an old id leads through two merges, and goes when the survivor is removed', async () => {
  const { studio, old, kept, merge } = await twoCustomers();
  const last = await studio.create('customers', { name: 'Last' });
  await merge();
  await merge(kept.id, last.id);
  const order = await studio.order({ customerId: old.id.toUpperCase() });
  expect(order.customerId).toBe(last.id);
  await studio.remove('customers', last.id);
  expect(studio.rows('customers')).toEqual([]);
});

test('a deletion that was asked for before the merge still stands', async () => {
  const { studio, merge } = await twoCustomers();
  const { id } = await studio.pay(await studio.sent(900), 200);
  const context = { source: studio, now: '', newId: () => '' };
  const removes = await countDeletion(context, { resource: 'payments', id });
  await merge();
  await studio.write({
    resource: 'payments',
    op: 'delete',
    id,
    body: {},
    seen: { removes },
  });
  expect(studio.rows('payments')).toEqual([]);
});

test('a hidden customer comes back with a merge or with an order', async () => {
  const { studio, old, kept, merge, survivor } = await twoCustomers();
  const { id: orderId } = await studio.order({ customerId: kept.id });
  await studio.sent(700, { orderId });
  const moved = await studio.order({ customerId: old.id });
  for (const step of [
    () => studio.order({ customerId: kept.id }),
    () => studio.update('orders', moved.id, { customerId: kept.id }),
    () => merge(),
  ]) {
    await studio.remove('customers', kept.id);
    expect(survivor().deletedAt).not.toBeNull();
    await step();
    expect(survivor().deletedAt).toBeNull();
  }
});

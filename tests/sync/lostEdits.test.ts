import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { openClashes } from '../../app/src/sync/openClashes';
import { refusedRecord } from '../../app/src/sync/queue/correction';
import { canComeBack, lostEditIn } from '../../app/src/sync/queue/lostEdits';
import { create, invoiceFor, paymentOn, remove, update } from './support/edits';
import { goodNetwork, TestPhone, TODAY } from './support/TestPhone';
import {
  goOffline,
  losesReplies,
  syncInTurn,
  twoPhones,
} from './support/twoPhones';
import { useBackend } from './support/useBackend';

const backend = useBackend();
const setUp = async () => twoPhones(await backend.newAccount());

const take = (phone: TestPhone) =>
  phone.sync.takeLostEdit(openClashes(phone.studio)[0]);

async function expectSettled(...phones: TestPhone[]) {
  await syncInTurn(...phones);
  for (const { status, studio } of phones) {
    expect(status).toMatchObject({ pendingCount: 0, notSaved: [] });
    expect(studio.all('clashes')).toEqual([]);
  }
}

/** `a` has edited a note offline, and `b` has deleted it. */
async function editedNote() {
  const job = await setUp();
  const { a, b, customer } = job;
  const body = { customerId: customer.id, date: TODAY, text: 'Old' };
  const note = create('notes', body);
  await a.save(note);
  await b.connect();
  goOffline(a);
  await a.save(update(note, { text: 'Worth keeping' }));
  await b.save(remove(note));
  return { ...job, note };
}

test('a lost edit shows once on each device, also when a reply is lost', async () => {
  const { a, b } = await editedNote();
  a.network = (request, deliver) =>
    (request.path.endsWith('/lost-edits') ? losesReplies : goodNetwork)(
      request,
      deliver,
    );
  await a.connect();
  a.network = goodNetwork;
  await a.restart();
  await syncInTurn(a, b);
  expect(a.status).toMatchObject({ notSaved: [{}], clashCount: 0 });
  expect(b.status).toMatchObject({ notSaved: [], clashCount: 1 });
  expect(openClashes(b.studio).map(lostEditIn)).toMatchObject([
    {
      about: [{ name: 'Ada Quinn' }],
      write: { body: { text: 'Worth keeping' } },
    },
  ]);
});

test('taken on two devices, it comes back once and is settled on all', async () => {
  const { account, a, b } = await editedNote();
  await syncInTurn(a, b);
  const c = await TestPhone.open(account);
  goOffline(b, c);
  await take(b);
  await take(c);
  await expectSettled(b, c, a);
  expect(a.studio.all('notes')).toMatchObject([{ text: 'Worth keeping' }]);
});

test('a correction that arrives after it was taken changes the same record', async () => {
  const { a, b, note } = await editedNote();
  await syncInTurn(a, b);
  goOffline(a);
  const date = '2026-01-02';
  await a.sync.correctNotSaved(
    a.status.notSaved[0].key,
    update(note, { date }),
  );
  await take(b);
  await expectSettled(b, a);
  expect(b.studio.all('notes')).toMatchObject([
    { text: 'Worth keeping', date },
  ]);
});

test.each(['editing', 'deleting'])(
  'dismissed on the %s device, it goes from both',
  async (side) => {
    const { a, b } = await editedNote();
    await syncInTurn(a, b);
    const [{ id }] = b.studio.all('clashes');
    await (side === 'editing'
      ? a.sync.discardNotSaved(a.status.notSaved[0].key)
      : b.save({ op: 'delete', resource: 'clashes', id }));
    await expectSettled(a, b);
    expect(a.studio.all('notes')).toEqual([]);
  },
);

test('an invoice comes back once, with its lines, order and customer', async () => {
  const { account, a, b, customer, invoice } = await setUp();
  goOffline(a);
  const lines = [{ description: 'Film', qty: 1, unitPrice: 500 }];
  await a.save(update(invoice, { lines }));
  for (const gone of [invoice, customer]) await b.save(remove(gone));
  await syncInTurn(a, b);
  const c = await TestPhone.open(account);
  goOffline(b, c);
  await take(b);
  await take(c);
  await expectSettled(b, c, a);
  const customers = a.studio.all('customers');
  expect(customers).toMatchObject([{ name: 'Ada Quinn' }]);
  expect(a.studio.all('orders')).toHaveLength(1);
  expect(a.header(customers[0].id)).toEqual([500, 0, 500]);
});

test('a payment that no longer fits when it is taken can be corrected', async () => {
  const { a, b, customer, invoice } = await setUp();
  const payment = paymentOn(invoice, 400);
  await a.save(payment);
  await b.connect();
  goOffline(a);
  await a.save(update(payment, { amount: 500 }));
  await b.save(remove(payment));
  await syncInTurn(a, b);
  goOffline(b);
  await take(b);
  await a.save(paymentOn(invoice, 800));
  await b.connect();

  const [{ key, atFault }] = b.status.notSaved;
  const taken = { ...payment, id: atFault?.id ?? '' };
  await b.sync.correctNotSaved(key, update(taken, { amount: 300 }));
  await expectSettled(b, a);
  expect(a.header(customer.id)).toEqual([1100, 1100, 0]);
});

test('a save that holds more than the edit stays listed, and joins the record that came back', async () => {
  const { a, b, customer, order, invoice } = await setUp();
  goOffline(a);
  await a.save(update(order, { title: 'Elopement' }), invoiceFor(order, 300));
  for (const gone of [invoice, order]) await b.save(remove(gone));
  await syncInTurn(a, b);
  await take(b);
  await syncInTurn(b, a);

  await a.sync.correctNotSaved(a.status.notSaved[0].key, update(order, {}));
  await expectSettled(a, b);
  expect(b.studio.all('orders')).toMatchObject([{ title: 'Elopement' }]);
  expect(b.header(customer.id)).toEqual([300, 0, 300]);
});

describe('an edit of a split transfer', () => {
  /** 300 on the invoice and 200 held, which both phones have. `a` is offline. */
  async function splitTransfer() {
    const job = await setUp();
    const { a, b, customer, invoice } = job;
    const shared = {
      transferId: randomUUID(),
      date: TODAY,
      method: 'card' as const,
      customerId: customer.id,
    };
    const paid = paymentOn(invoice, 300, shared);
    const held = create('payments', { ...shared, amount: 200 });
    await a.save(paid, held);
    await b.connect();
    goOffline(a);
    const edits = {
      amount: [update(held, { amount: 250 })],
      tip: [create('payments', { ...shared, kind: 'tip', amount: 50 })],
      date: [paid, held].map((row) => update(row, { date: '2027-01-02' })),
    };
    return { ...job, paid, held, edits };
  }

  test.each([
    ['amount', '550.00', [250, 300]],
    ['tip', '550.00', [50, 200, 300]],
    ['date', '500.00', [200, 300]],
  ] as const)(
    'that was deleted shows on both devices, and comes back whole and once: %s',
    async (kind, amount, parts) => {
      const { account, a, b, paid, held, edits } = await splitTransfer();
      await a.save(...edits[kind]);
      await b.save(remove(paid), remove(held));
      await syncInTurn(a, b);
      expect(a.status).toMatchObject({ notSaved: [{}], clashCount: 0 });
      expect(openClashes(b.studio).map(lostEditIn)).toMatchObject([
        { write: { body: { amount } } },
      ]);

      const c = await TestPhone.open(account);
      goOffline(b, c);
      await take(b);
      await take(c);
      await expectSettled(b, c, a);
      const rows = a.studio.all('payments');
      expect(
        rows.map((row) => row.amount / 1000).sort((x, y) => x - y),
      ).toEqual(parts);
      expect(
        new Set(rows.map((row) => `${row.transferId} ${row.date}`)).size,
      ).toBe(1);
    },
  );

  test('brings back no part that the other device has moved into the rest', async () => {
    const { a, b, paid, held, edits } = await splitTransfer();
    await a.save(...edits.date);
    await b.save(update(paid, { amount: 500 }), remove(held));
    await syncInTurn(a, b);
    expect(
      openClashes(b.studio).map((clash) =>
        canComeBack(b.studio, lostEditIn(clash)),
      ),
    ).toEqual([false]);
    expect(refusedRecord(a.studio, a.status.notSaved[0])).toBeUndefined();
  });
});

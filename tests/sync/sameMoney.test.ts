import { sumBy } from '@pbm/shared/helpers/money/amount';
import { cashMoved } from '@pbm/shared/rules/payments/rowFigures';
import type { Transfer } from '@pbm/shared/rules/payments/transfers';
import { randomUUID } from 'node:crypto';
import { expect, test, describe } from 'vitest';
import { openClashes } from '../../app/src/sync/openClashes';
import {
  keepingEdits,
  recordedAlready,
} from '../../app/src/sync/queue/refusedMoney';
import { invoiceFor, remove, update, paymentOn, create } from './support/edits';
import { TODAY, type TestPhone } from './support/TestPhone';
import { syncInTurn, goOffline, twoPhones } from './support/twoPhones';
import { useBackend } from './support/useBackend';

const backend = useBackend();
const setUp = async () => twoPhones(await backend.newAccount());

const received = ({ studio }: TestPhone) =>
  sumBy(studio.all('payments'), cashMoved) / 1000;
const depositFor = ({ id }: { id: string }, amount: number) =>
  create('payments', { customerId: id, amount, date: TODAY, method: 'cash' });

describe('a payment that two devices recorded in full', () => {
  async function bothRecorded(amount: number, more = {}) {
    const job = await setUp();
    const { a, b, invoice } = job;
    goOffline(a, b);
    await a.save(paymentOn(invoice, amount, { reference: 'Quinn 14' }));
    await b.save(paymentOn(invoice, amount, more));
    await syncInTurn(a, b);
    await b.restart();
    return { ...job, card: b.status.notSaved[0] };
  }

  test('is known as already recorded, and discarding it leaves it received once', async () => {
    const { a, b, card } = await bothRecorded(1100);
    expect(recordedAlready(b.studio, card)).toEqual(a.studio.all('payments'));
    await b.sync.discardNotSaved(card.key);
    await syncInTurn(b, a);
    expect([a, b].map(received)).toEqual([1100, 1100]);
    expect(b.status.notSaved).toEqual([]);
  });

  test.each([
    [1100, 1100],
    [700, 300],
  ])(
    'can be kept as paid twice, unflagged, and what the invoice cannot take of %i is held',
    async (amount, held) => {
      const { a, b, card, customer } = await bothRecorded(amount);
      await b.sync.correctNotSaved(
        card.key,
        ...keepingEdits(b.studio, card.recorded as Transfer),
      );
      await syncInTurn(b, a);
      expect(a.studio.totalsOf(customer.id, TODAY)).toMatchObject({
        paid: 1_100_000,
        held: held * 1000,
      });
      expect(b.status).toMatchObject({ notSaved: [], clashCount: 0 });
    },
  );

  test('is another payment where it names another reference', async () => {
    const { b, card } = await bothRecorded(1100, { reference: 'Quinn 15' });
    expect(recordedAlready(b.studio, card)).toBeUndefined();
  });
});

test('of two equal payments that one device refused, one that stands accounts for one', async () => {
  const { a, b, invoice } = await setUp();
  goOffline(b);
  await a.save(paymentOn(invoice, 550), paymentOn(invoice, 100));
  for (const each of [550, 550]) await b.save(paymentOn(invoice, each));
  await b.connect();
  expect(b.status.notSaved).toHaveLength(2);
  expect(
    b.status.notSaved.filter((card) => recordedAlready(b.studio, card)),
  ).toHaveLength(1);
});

test.each([
  ['a day apart', { date: '2027-03-14' }, 1],
  ['three days apart', { date: '2027-03-18' }, 1],
  ['four days apart', { date: '2027-03-19' }, 0],
  [
    'with the payer and reference spelt otherwise',
    { paidBy: ' MIRA  lind', reference: 'inv 2027/1' },
    1,
  ],
  ['from another payer', { paidBy: 'Ben Lind' }, 0],
  ['with another reference', { reference: 'INV-2027-2' }, 0],
  ['in the other direction', { kind: 'refund' }, 0],
] as const)(
  'equal transfers from two devices, %s, are flagged on both if they are alike',
  async (_, more, flags) => {
    const { a, b, invoice } = await twoPhones(await backend.newAccount(), 2000);
    await a.save(paymentOn(invoice, 500));
    await b.connect();
    goOffline(a, b);
    await a.save(
      paymentOn(invoice, 400, { paidBy: 'Mira Lind', reference: 'INV-2027-1' }),
    );
    await b.save(paymentOn(invoice, 400, more));
    await syncInTurn(a, b);
    for (const { status } of [a, b])
      expect(status).toMatchObject({ clashCount: flags, notSaved: [] });
  },
);

test('a transfer made with another in sight is not flagged, even once that one is split otherwise', async () => {
  const { a, b, customer, invoice } = await setUp();
  const shared = { transferId: randomUUID(), customerId: customer.id };
  const paid = paymentOn(invoice, 300, shared);
  const tip = paymentOn(invoice, 100, { ...shared, kind: 'tip' });
  await a.save(paid, tip);
  await b.connect();
  goOffline(b);
  await b.save(paymentOn(invoice, 400));
  await a.save(update(tip, { amount: 400 }), remove(paid));
  await b.connect();
  expect([received(b), b.status.clashCount]).toEqual([800, 0]);
});

describe('a customer whom two devices added', () => {
  const MIRA = {
    name: 'Mira Lind',
    email: 'mira@example.com',
    phone: '+44 7911 123456',
  };

  test.each([
    [{ name: 'lind,  MIRA' }, 1],
    [{ name: 'Mrs L', email: 'Mira@Example.com' }, 1],
    [{ name: 'Mrs L', phone: '07911-123456' }, 1],
    [{ name: 'Mira Lund' }, 0],
  ])('is flagged by one name, e-mail or phone: %o', async (twin, flags) => {
    const { a, b } = await setUp();
    goOffline(a, b);
    await a.save(create('customers', MIRA));
    await b.save(create('customers', twin));
    await syncInTurn(a, b);
    expect([a, b].map(({ status }) => status.clashCount)).toEqual([
      flags,
      flags,
    ]);

    await b.save(create('customers', MIRA));
    expect(b.status.clashCount).toBe(flags);
  });

  test('is flagged until the merge, which then flags the deposit that each recorded', async () => {
    const { a, b } = await setUp();
    const [first, second] = [
      create('customers', MIRA),
      create('customers', MIRA),
    ];
    goOffline(a, b);
    await a.save(first, depositFor(first, 500));
    await b.save(second, depositFor(second, 500));
    await syncInTurn(a, b);
    expect(openClashes(a.studio)).toMatchObject([{ resource: 'customers' }]);

    await a.save(update(second, { mergedInto: first.id }));
    await b.connect();
    expect(openClashes(b.studio)).toMatchObject([
      { kind: 'duplicate', resource: 'payments' },
    ]);
  });
});

describe('money that was received can be kept', () => {
  test.each(['made again', 'replaced by another'])(
    'when its customer was deleted, and is %s',
    async (way) => {
      const { a, b, customer } = await setUp();
      const gone = create('customers', { name: 'Bo Lind' });
      const enquiry = create('orders', {
        customerId: gone.id,
        title: 'Family',
      });
      await a.save(gone, enquiry);
      await b.connect();
      goOffline(b);
      await a.save(remove(gone));
      await b.save(
        depositFor(gone, 500),
        update(enquiry, { status: 'booked' }),
      );
      await b.connect();

      const [{ key, recorded }] = b.status.notSaved;
      expect(recorded).toMatchObject([
        { customerId: gone.id, amount: 500_000 },
      ]);
      const id =
        way === 'made again'
          ? await b.sync.addCustomerAgain(gone.id, 'Bo Lind')
          : customer.id;
      await b.sync.correctNotSaved(key, depositFor({ id }, 500));
      await syncInTurn(b, a);
      expect(a.studio.totalsOf(id, TODAY).held).toBe(500_000);
      expect(b.status).toMatchObject({ notSaved: [], clashCount: 0 });
    },
  );

  test('when the refused invoice that it paid is discarded', async () => {
    const { a, b, order, invoice } = await setUp();
    goOffline(b);
    const second = invoiceFor(order, 300);
    await b.save(second);
    await b.save(paymentOn(second, 300));
    for (const each of [invoice, order]) await a.save(remove(each));
    await b.connect();

    await b.sync.discardNotSaved(b.status.notSaved[0].key);
    expect(b.status.notSaved).toMatchObject([
      { recorded: [{ amount: 300_000 }] },
    ]);
  });
});

import { randomUUID } from 'node:crypto';
import { moveToHeld } from '@pbm/shared/rules/payments/heldEdits';
import { planTransfer } from '@pbm/shared/rules/payments/planTransfer';
import { AS_RECORDED, HELD } from '@pbm/shared/rules/payments/splitTransfer';
import { groupByTransfer } from '@pbm/shared/rules/payments/transfers';
import { unpaidInvoices } from '@pbm/shared/rules/payments/unpaidInvoices';
import { describe, expect, test } from 'vitest';
import { refusedRecord } from '../../app/src/sync/queue/correction';
import type { Edit } from '../../app/src/sync/StudioSync';
import { invoiceFor, oneLine, paymentOn, update } from './support/edits';
import { readBackend, readPhone } from './support/readBackend';
import { TestPhone, TODAY } from './support/TestPhone';
import { goOffline, syncInTurn, twoPhones } from './support/twoPhones';
import { useBackend } from './support/useBackend';

// Saves that were worked out from records which another device had changed meanwhile.

const backend = useBackend();
const context = { digits: 2, idOf: () => randomUUID(), format: String };

/** Two phones, both offline, that know an invoice of 1,000 and whatever `more` adds. */
async function apart(more: (invoice: { id: string }) => Edit[] = () => []) {
  const phones = await twoPhones(await backend.newAccount(), 1000);
  await phones.a.save(...more(phones.invoice));
  await phones.b.connect();
  goOffline(phones.a, phones.b);
  return phones;
}

describe('the money that a client sent', () => {
  const paid = () => apart((invoice) => [paymentOn(invoice, 1000)]);
  const received = ({ studio }: TestPhone) =>
    studio.all('payments').reduce((sum, { amount }) => sum + amount, 0) / 1000;

  function lowerTo(phone: TestPhone, price: number) {
    const [{ id }] = phone.studio.all('documents');
    const rows = phone.studio.all('payments');
    return phone.save(
      ...moveToHeld(rows, (1000 - price) * 1000, context),
      update({ resource: 'documents', id }, { lines: oneLine(price) }),
    );
  }

  function correctTo(phone: TestPhone, amount: number) {
    const [stored] = groupByTransfer(phone.studio.all('payments'));
    const [{ customerId }] = stored;
    const unpaid = unpaidInvoices(phone.studio.all('documents'), []);
    return phone.save(
      ...planTransfer(
        { customerId, amount: String(amount), date: TODAY, method: 'cash' },
        { to: AS_RECORDED, unpaid, stored, excessTo: HELD },
        context,
      ),
    );
  }

  test.each([
    ['each lower its invoice', lowerTo, 700, 600, 1000],
    ['each raise it', correctTo, 1300, 1400, 1300],
    ['make the same correction', correctTo, 1300, 1300, 1300],
    ['raise and lower it', correctTo, 1300, 900, 1300],
    ['lower and raise it', correctTo, 900, 1300, 900],
  ])(
    'does not grow when two devices %s',
    async (_, act, first, second, sum) => {
      const { account, a, b } = await paid();
      await act(a, first);
      await act(b, second);
      await syncInTurn(a, b);
      expect(received(b)).toBe(sum);
      expect(readPhone(b.studio)).toEqual(await readBackend(account.transport));
      const { notSaved } = b.status;
      expect(notSaved).toMatchObject([
        { reason: { code: 'changed_elsewhere' } },
      ]);
      expect(refusedRecord(b.studio, notSaved[0])).toBeUndefined();
    },
  );

  test('is split once by two devices that split it alike', async () => {
    const { a, b } = await paid();
    await lowerTo(a, 700);
    await lowerTo(b, 700);
    await syncInTurn(a, b);
    expect([received(b), b.status.notSaved]).toEqual([1000, []]);
  });

  test('can be corrected time and again on one device', async () => {
    const { a } = await paid();
    for (const amount of [1300, 1400, 900, 1200]) await correctTo(a, amount);
    await a.connect();
    expect([received(a), a.status.notSaved]).toEqual([1200, []]);
  });

  test('is listed as one transfer where a restore cannot take it back', async () => {
    const { account, a, order, invoice } = await apart();
    const second = invoiceFor(order, 500);
    await a.connect();
    await a.save(second);
    const restore = await backend.backUp();
    const transferId = randomUUID();
    await a.save(
      paymentOn(invoice, 1000, { transferId }),
      paymentOn(second, 500, { transferId }),
    );
    await restore();
    await (await TestPhone.open(account)).save(paymentOn(second, 500));
    await a.connect();
    expect(received(a)).toBe(500);
    expect(a.status.notSaved.map(({ writes }) => writes.length)).toEqual([2]);
  });
});

describe('a paper that was sent offline', () => {
  test('stays as the client has it', async () => {
    const { account, a, b, customer, order, invoice } = await apart();
    await a.save(update(invoice, { status: 'sent' }));
    const printed = a.studio.get('documents', invoice.id);
    const { id } = account.user;
    await b.save(
      update(customer, { name: 'Ada Reyes' }),
      update(order, {
        title: 'Elopement',
        events: [{ startsAt: '2027-06-01T10:00:00.000Z' }],
      }),
      { op: 'update', resource: 'me', id, body: { businessName: 'Reyes' } },
    );
    await syncInTurn(b, a);
    expect(b.studio.get('documents', invoice.id)).toMatchObject({
      billTo: { name: 'Ada Quinn' },
      orderTitle: 'Wedding',
      issued: printed?.issued,
    });
    expect(b.studio.all('activity')).toEqual([]);
  });

  test('takes an edit of the draft as an edit of what was sent', async () => {
    const { a, b, invoice } = await apart();
    await a.save(update(invoice, { status: 'sent' }));
    const billTo = { name: 'Quinn Ltd' };
    await b.save(update(invoice, { lines: oneLine(1200), billTo }));
    await syncInTurn(b, a);
    expect(a.studio.get('documents', invoice.id)).toMatchObject({
      billTo,
      total: 1_200_000,
    });
    expect(
      a.studio.all('activity').map((line) => line.differences),
    ).toMatchObject([
      [
        { label: 'total', from: '1000.00', to: '1200.00' },
        { label: 'payer', from: 'Ada Quinn', to: 'Quinn Ltd' },
      ],
    ]);
  });
});

describe('an instalment that a lower total trims', () => {
  const instalments = [{ dueDate: '2027-03-10', amount: 600 }];
  const SHOWN = [
    { field: 'instalments', values: { lost: { amount: '600.00' } } },
  ];

  test('is shown as lost if that device had not seen it', async () => {
    const { a, b, invoice } = await apart();
    await a.save(update(invoice, { instalments }));
    await b.save(update(invoice, { lines: oneLine(500) }));
    await syncInTurn(a, b);
    expect(a.studio.get('documents', invoice.id)?.instalments).toEqual([]);
    expect(a.studio.all('clashes')).toMatchObject(SHOWN);
  });

  test('is shown as lost if a restore had hidden it', async () => {
    const { account, a, invoice } = await apart();
    const restore = await backend.backUp();
    await a.connect();
    await a.save(update(invoice, { instalments }));
    await restore();
    const other = await TestPhone.open(account);
    await other.save(update(invoice, { lines: oneLine(500) }));
    await a.connect();
    expect(a.studio.all('clashes')).toMatchObject(SHOWN);
  });

  test('just goes if it was in sight', async () => {
    const { a, invoice } = await apart();
    await a.save(update(invoice, { instalments }));
    await a.save(update(invoice, { lines: oneLine(500) }));
    await a.connect();
    expect(a.studio.get('documents', invoice.id)?.instalments).toEqual([]);
    expect(a.studio.all('clashes')).toEqual([]);
  });
});

test('money entered after a restore keeps its currency, and the lost history’s is listed in its own', async () => {
  const { account, a, invoice } = await apart();
  const restore = await backend.backUp();
  await a.connect();
  const { id } = account.user;
  await a.save({ op: 'update', resource: 'me', id, body: { currency: 'EUR' } });
  await a.save(paymentOn(invoice, 300));
  await restore();
  await (await TestPhone.open(account)).save(paymentOn(invoice, 200));
  await a.connect();

  expect(a.studio.user.currency).toBe('USD');
  expect(a.studio.all('payments')).toMatchObject([{ amount: 200_000 }]);
  expect(a.status.notSaved.flatMap(({ writes }) => writes)).toContainEqual(
    expect.objectContaining({
      body: expect.objectContaining({ amount: '300.00' }),
      seen: { currency: 'EUR' },
    }),
  );
});

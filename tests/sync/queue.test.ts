import { Refusal } from '@pbm/shared/helpers/errors/Refusal';
import { describe, expect, test } from 'vitest';
import type { Edit } from '../../app/src/sync/StudioSync';
import {
  create,
  invoiceFor,
  newJob,
  oneLine,
  paymentOn,
  remove,
  update,
} from './support/edits';
import { readBackend, readPhone } from './support/readBackend';
import { goodNetwork, TestPhone } from './support/TestPhone';
import { losesReplies, twoPhones } from './support/twoPhones';
import { useBackend } from './support/useBackend';

const backend = useBackend();

describe('a change', () => {
  test('is recorded once after a lost reply and a double tap', async () => {
    const { account, a, invoice, customer } = await twoPhones(
      await backend.newAccount(),
    );
    const payment = paymentOn(invoice, 400);
    a.network = losesReplies;
    await Promise.all([a.save(payment), a.save(payment)]);
    expect(a.status).toMatchObject({ pendingCount: 1, failing: true });

    a.network = goodNetwork;
    await a.connect();
    expect((await readBackend(account.transport)).payments).toHaveLength(1);
    expect(a.header(customer.id)).toEqual([1100, 400, 700]);
    expect(a.status).toMatchObject({ pendingCount: 0, notSaved: [] });
  });

  test('is saved without waiting for the network', async () => {
    const { a, invoice, customer } = await twoPhones(
      await backend.newAccount(),
    );
    a.network = () => new Promise(() => {});
    await a.sync.save(paymentOn(invoice, 400));
    expect(a.header(customer.id)).toEqual([1100, 400, 700]);
  });

  test('and those behind it count once when their answer is lost', async () => {
    const { a, b, customer, order } = await twoPhones(
      await backend.newAccount(),
    );
    a.sync.setOnline(false);
    await a.save(update(customer, { notes: 'First' }));
    await a.save(update(customer, { notes: 'Second' }));
    await a.save(update(order, { status: 'booked' }));
    await a.save(update(order, { status: 'cancelled' }));
    a.network = losesReplies;
    await a.connect();
    await b.connect();
    await b.save(update(customer, { notes: '' }));

    a.network = goodNetwork;
    await a.connect();
    expect(a.studio.get('customers', customer.id)?.notes).toBe('');
    expect(a.studio.all('clashes')).toEqual([]);
    expect(a.status).toMatchObject({ pendingCount: 0, notSaved: [] });
  });

  test('made offline shows at once, survives a restart and syncs an hour later', async () => {
    const account = await backend.newAccount();
    const phone = await TestPhone.open(account, { online: false });
    const { customer, invoice, edits } = newJob(1000);
    await phone.save(...edits);
    await phone.save(update(invoice, { lines: oneLine(1500) }));
    await phone.save(paymentOn(invoice, 1500));
    await phone.restart();
    expect(phone.header(customer.id)).toEqual([1500, 1500, 0]);
    expect(phone.studio.isPending(invoice.id)).toBe(true);
    expect(phone.studio.get('documents', invoice.id)?.number).toBeNull();

    phone.clock.advance(3_600_000);
    await phone.connect();
    expect(phone.header(customer.id)).toEqual([1500, 1500, 0]);
    expect(phone.studio.isPending(invoice.id)).toBe(false);
    expect(phone.studio.get('documents', invoice.id)?.number).toBe(
      'INV-2027-0001',
    );
  });

  test('merges with another phone’s by field, and a slow clock still edits what it saw', async () => {
    const { account, a, b, customer } = await twoPhones(
      await backend.newAccount(),
    );
    b.sync.setOnline(false);
    await b.save(update(customer, { name: 'Earlier', phone: '555 0100' }));
    a.clock.advance(60_000);
    await a.save(update(customer, { name: 'Later' }));
    await b.connect();
    expect(b.studio.get('customers', customer.id)).toMatchObject({
      name: 'Later',
      phone: '555 0100',
    });

    const slow = await TestPhone.open(account, { now: Date.now() - 3_600_000 });
    await slow.save(update(customer, { name: 'Last' }));
    expect(slow.studio.get('customers', customer.id)?.name).toBe('Last');
  });

  test.each(['cancel', 'void', 'delete'])(
    'that was acknowledged is not listed after a crash at any point: %s',
    async (ending) => {
      const account = await backend.newAccount();
      for (let writes = 0, crashed = true; crashed; writes++) {
        const phone = await TestPhone.open(account, { online: false });
        const { order, invoice, edits } = newJob(1000);
        await phone.save(...edits);
        await phone.connect();
        phone.sync.setOnline(false);
        const payment = paymentOn(invoice, 100);
        const steps = {
          cancel: [
            update(order, { status: 'booked' }),
            update(order, { status: 'cancelled' }),
          ],
          void: [
            update(invoice, { status: 'sent' }),
            update(invoice, { status: 'void' }),
          ],
          delete: [payment, update(payment, { amount: 200 }), remove(payment)],
        }[ending];
        for (const step of steps ?? []) await phone.save(step);

        phone.storage.writesLeft = writes;
        await phone.connect();
        crashed = phone.storage.crashed;
        await phone.restart();
        await phone.connect();
        expect(phone.status).toMatchObject({ pendingCount: 0, notSaved: [] });
        expect(readPhone(phone.studio)).toEqual(
          await readBackend(account.transport),
        );
      }
    },
  );
});

describe('a refusal', () => {
  test('of the second of two offline payments is listed with its reason', async () => {
    const { a, b, invoice, customer } = await twoPhones(
      await backend.newAccount(),
    );
    for (const phone of [a, b]) {
      phone.sync.setOnline(false);
      await phone.save(paymentOn(invoice, 700));
    }
    await a.connect();
    await b.connect();
    await b.restart();
    expect(a.header(customer.id)).toEqual([1100, 700, 400]);
    expect(b.header(customer.id)).toEqual([1100, 700, 400]);
    expect(a.status.notSaved).toEqual([]);
    expect(b.status.notSaved).toMatchObject([
      {
        writes: [{ resource: 'payments', body: { amount: 700 } }],
        reason: {
          message: 'That is more than the $400.00 outstanding on this invoice.',
        },
      },
    ]);

    await b.sync.discardNotSaved(b.status.notSaved[0]?.key ?? '');
    await b.restart();
    expect(b.status.notSaved).toEqual([]);
  });

  test('stands when its answer is lost, though the save would now fit', async () => {
    const { a, b, invoice, customer } = await twoPhones(
      await backend.newAccount(),
    );
    a.sync.setOnline(false);
    await a.save(update(invoice, { lines: oneLine(500) }));
    const payment = paymentOn(invoice, 700);
    await b.save(payment);
    a.network = losesReplies;
    await a.connect();
    await b.save(remove(payment));

    a.network = goodNetwork;
    await a.connect();
    expect(a.header(customer.id)).toEqual([1100, 0, 1100]);
    await a.sync.retryNotSaved(a.status.notSaved[0]?.key ?? '');
    await a.idle();
    expect(a.header(customer.id)).toEqual([500, 0, 500]);
  });

  test('of one part of a save lists all of it, and none of it stands', async () => {
    const { account, a, b, invoice, customer } = await twoPhones(
      await backend.newAccount(),
    );
    await a.save(paymentOn(invoice, 700));
    const edits = [
      update(customer, { name: 'Never' }),
      paymentOn(invoice, 700),
    ];
    await b.save(...edits);
    expect(b.notices).toMatchObject([
      { type: 'refused', notSaved: { writes: edits, atFault: edits[1] } },
    ]);
    expect(b.header(customer.id)).toEqual([1100, 700, 400]);
    expect((await readBackend(account.transport)).customers[0]?.name).toBe(
      'Ada Quinn',
    );
  });

  test('of an order takes all that depends on it, with one notice and one Retry', async () => {
    const { a, b, invoice, customer } = await twoPhones(
      await backend.newAccount(),
    );
    await a.save(paymentOn(invoice, 1100));
    b.sync.setOnline(false);
    const order = create('orders', { customerId: customer.id, title: 'Album' });
    const second = invoiceFor(order, 500);
    const saves = [
      [order, paymentOn(invoice, 100)],
      [second],
      [update(second, { status: 'sent' })],
      [paymentOn(second, 400)],
    ];
    const other = create('customers', { name: 'Bo Lind' });
    for (const edits of [...saves, [other]]) await b.save(...edits);
    await b.connect();
    expect(b.studio.get('customers', other.id)).toBeDefined();
    expect(b.notices).toMatchObject([
      { type: 'refused', count: 1, notSaved: { writes: saves.flat() } },
    ]);

    await a.save(update(invoice, { lines: oneLine(1200) }));
    await b.sync.retryNotSaved(b.status.notSaved[0]?.key ?? '');
    await b.idle();
    expect(b.status).toMatchObject({ pendingCount: 0, notSaved: [] });
    expect(b.header(customer.id)).toEqual([1700, 1600, 100]);
  });

  test('by the phone’s own rules stores no part of the save', async () => {
    const { a, invoice } = await twoPhones(await backend.newAccount());
    a.sync.setOnline(false);
    const { studio } = a;
    const { writes } = a.storage;
    await expect(
      a.save(paymentOn(invoice, 700), paymentOn(invoice, 700)),
    ).rejects.toThrow(Refusal);
    const lines = Array.from({ length: 20 }, () => ({
      description: '山'.repeat(20_000),
      qty: 1,
      unitPrice: 1,
    }));
    await expect(a.save(update(invoice, { lines }))).rejects.toMatchObject({
      code: 'too_large',
    });
    expect(a.studio).toBe(studio);
    expect(a.storage.writes).toBe(writes);
  });
});

describe('an edit’s time', () => {
  const HOUR_MS = 3_600_000;

  test('from the future stays with its own record', async () => {
    const { account, a, b, customer, invoice } = await twoPhones(
      await backend.newAccount(),
    );
    const now = Date.now() + 3 * HOUR_MS;
    const fast = await TestPhone.open(account, { now });
    await fast.save(update(customer, { name: 'From the future' }));
    await a.connect();
    await a.save(update(customer, { name: 'Ada Lind' }));
    await a.save(update(invoice, { lines: oneLine(200) }));

    b.clock.advance(HOUR_MS);
    await b.save(update(invoice, { lines: oneLine(300) }));
    expect(b.header(customer.id)).toEqual([300, 0, 300]);
    expect(b.studio.get('customers', customer.id)?.name).toBe('Ada Lind');
  });

  test('does not keep a deletion from what its user saw', async () => {
    const { account, a } = await twoPhones(await backend.newAccount());
    const { customer, order } = newJob(0);
    await a.save(customer);
    const now = Date.now() + HOUR_MS;
    await (await TestPhone.open(account, { now })).save(order);
    await a.connect();
    await a.save(remove(customer));
    expect(a.studio.get('orders', order.id)).toBeUndefined();
  });

  test('keeps the order of records that are made in one instant', async () => {
    const { a, invoice } = await twoPhones(await backend.newAccount());
    const rows = [10, 20, 30].map((amount) => paymentOn(invoice, amount));
    await a.save(...rows);
    const times = rows.map(({ id }) => a.studio.get('payments', id)?.createdAt);
    expect([...new Set(times)].sort()).toEqual(times);
  });
});

describe('a refused payment', () => {
  /** 900 is recorded offline and then `followed`, while another phone leaves 400 outstanding. */
  async function refused(
    followed: (payment: ReturnType<typeof paymentOn>) => Edit[],
  ) {
    const { a, b, invoice, customer } = await twoPhones(
      await backend.newAccount(),
    );
    b.sync.setOnline(false);
    const payment = paymentOn(invoice, 900);
    for (const edit of [payment, ...followed(payment)]) await b.save(edit);
    await a.save(paymentOn(invoice, 700));
    await b.connect();
    return { phone: b, customer };
  }

  async function retry(phone: TestPhone) {
    for (const { key } of phone.status.notSaved)
      await phone.sync.retryNotSaved(key);
    await phone.connect();
  }

  const corrected = (payment: ReturnType<typeof paymentOn>) => [
    update(payment, { amount: 9 }),
    update(payment, { amount: 90, reference: 'Aunt' }),
  ];

  test('that was corrected is listed and retried as corrected', async () => {
    const { phone, customer } = await refused(corrected);
    expect(phone.status.notSaved).toMatchObject([
      { writes: [{ op: 'create', body: { amount: 90, reference: 'Aunt' } }] },
    ]);
    await retry(phone);
    expect(phone.header(customer.id)).toEqual([1100, 790, 310]);
    expect(phone.status).toMatchObject({ pendingCount: 0, notSaved: [] });
  });

  test('that was deleted again is not listed', async () => {
    const { phone, customer } = await refused((payment) => [
      ...corrected(payment),
      remove(payment),
    ]);
    await phone.restart();
    expect(phone.header(customer.id)).toEqual([1100, 700, 400]);
    expect(phone.status).toMatchObject({ pendingCount: 0, notSaved: [] });
  });

  test('keeps its correction, wherever the Retry crashes', async () => {
    for (let writes = 0, crashed = true; crashed; writes++) {
      const { phone, customer } = await refused(corrected);
      phone.storage.writesLeft = writes;
      await retry(phone).catch(() => expect(phone.storage.crashed).toBe(true));
      crashed = phone.storage.crashed;
      await phone.restart();
      await retry(phone);
      expect(phone.header(customer.id)).toEqual([1100, 790, 310]);
      expect(phone.status.notSaved).toEqual([]);
    }
  });
});

test('a Retry folds no edit past a write that needs the earlier state', async () => {
  const phone = await TestPhone.open(await backend.newAccount(), {
    online: false,
  });
  const { customer, invoice, edits } = newJob(1000);
  await phone.save(...edits);
  await phone.save(paymentOn(invoice, 1000));
  await phone.save(paymentOn(invoice, 400, { kind: 'refund' }));
  await phone.save(update(invoice, { lines: oneLine(600) }));
  const results = Array(4).fill({ error: { code: 'invalid', message: 'No.' } });
  phone.network = async ({ method }, deliver) =>
    method === 'POST' ? { status: 200, body: { results } } : deliver();
  await phone.connect();

  phone.network = goodNetwork;
  await phone.sync.retryNotSaved(phone.status.notSaved[0]?.key ?? '');
  await phone.connect();
  expect(phone.header(customer.id)).toEqual([600, 600, 0]);
});

import { randomUUID } from 'node:crypto';
import { recordToWire } from '@pbm/shared/model/records/wire';
import { describe, expect, test } from 'vitest';
import { refusedRecord } from '../../app/src/sync/queue/correction';
import type { Edit } from '../../app/src/sync/StudioSync';
import { create, invoiceFor, paymentOn, remove, update } from './support/edits';
import { readBackend } from './support/readBackend';
import {
  goodNetwork,
  TestPhone,
  TODAY,
  type Network,
} from './support/TestPhone';
import { goOffline, twoPhones } from './support/twoPhones';
import { useBackend } from './support/useBackend';

const backend = useBackend();
const setUp = async () => twoPhones(await backend.newAccount());

describe('a refused save', () => {
  test('names its customer, order and invoice as they were, and can go to another invoice', async () => {
    const { a, b, customer, order, invoice } = await setUp();
    goOffline(a);
    await a.save(paymentOn(invoice, 400));
    const other = invoiceFor(order, 900);
    await b.save(
      remove(invoice),
      other,
      update(customer, { name: 'Ada Lind' }),
    );
    await a.connect();
    await a.restart();
    const [{ key, about }] = a.status.notSaved;
    expect(about.map(({ name }) => name)).toEqual([
      'Ada Quinn',
      'Wedding',
      'INV-2027-0001',
    ]);

    await a.sync.correctNotSaved(key, paymentOn(other, 400));
    await a.connect();
    expect(a.header(customer.id)).toEqual([900, 400, 500]);
    expect(a.status).toMatchObject({ pendingCount: 0, notSaved: [] });
  });

  test('stays listed when its correction is refused at once', async () => {
    const { a, b, invoice } = await setUp();
    await b.save(paymentOn(invoice, 700));
    const payment = paymentOn(invoice, 700);
    await a.save(payment);
    const { notSaved } = a.status;
    await expect(
      a.sync.correctNotSaved(notSaved[0].key, update(payment, { amount: 500 })),
    ).rejects.toMatchObject({ code: 'payment_too_large' });
    expect(a.status.notSaved).toEqual(notSaved);
  });

  test('that is corrected brings along what was built on it', async () => {
    const { a, b, customer } = await setUp();
    const gone = create('customers', { name: 'Bo Lind' });
    await a.save(gone);
    await b.connect();
    goOffline(a);
    const order = create('orders', { customerId: gone.id, title: 'Family' });
    await a.save(order);
    await a.save(invoiceFor(order, 300));
    await b.save(remove(gone));
    await a.connect();

    const [card] = a.status.notSaved;
    expect(refusedRecord(a.studio, card)).toMatchObject({ title: 'Family' });
    await a.sync.correctNotSaved(
      card.key,
      update(order, { customerId: customer.id }),
    );
    await a.idle();
    expect(a.header(customer.id)).toEqual([1400, 0, 1400]);
    expect(a.status).toMatchObject({ pendingCount: 0, notSaved: [] });
  });

  test('of a list is corrected without undoing another device’s line', async () => {
    const { a, b, invoice, customer } = await setUp();
    const stored = a.studio.get('documents', invoice.id)?.lines ?? [];
    const [line] = recordToWire('documents', { lines: stored }, 2).lines;
    goOffline(a);
    await a.save(update(invoice, { lines: [{ ...line, unitPrice: 500 }] }));
    const prints = { description: 'Prints', qty: 1, unitPrice: 100 };
    await b.save(
      update(invoice, { lines: [line, prints] }),
      paymentOn(invoice, 800),
    );
    await a.connect();

    const [card] = a.status.notSaved;
    const edit = update(invoice, { lines: [{ ...line, unitPrice: 700 }] });
    const opened = refusedRecord(a.studio, card);
    await a.sync.correctNotSaved(card.key, { ...edit, opened } as Edit);
    await a.idle();
    expect(a.header(customer.id)).toEqual([800, 800, 0]);
    expect(a.status).toMatchObject({ notSaved: [], clashCount: 0 });
  });

  test('keeps its other writes when the form adds to the same records', async () => {
    const { a, b, order, invoice } = await setUp();
    const line = (description: string) => ({
      id: randomUUID(),
      description,
      qty: 1,
      unitPrice: 100,
    });
    const [film, prints] = [line('Film'), line('Prints')];
    await b.save(paymentOn(invoice, 200));
    await a.save(
      update(invoice, { lines: [film] }),
      update(order, { lines: [film] }),
    );

    await a.sync.correctNotSaved(
      a.status.notSaved[0].key,
      update(invoice, { lines: [film, prints] }),
      update(order, { lines: [prints] }),
    );
    await a.idle();
    expect(a.studio.get('orders', order.id)?.lines).toHaveLength(2);
    expect(a.status).toMatchObject({ pendingCount: 0, notSaved: [] });
  });

  test.each([
    ['its order, which the save also edits', true, false],
    ['its order', false, false],
    ['its order and its customer', false, true],
  ])(
    'of an invoice that lost %s is saved with them made again',
    async (_, editsOrder, losesCustomer) => {
      const { a, b, customer, order, invoice } = await setUp();
      goOffline(a);
      const second = invoiceFor(order, 300);
      await a.save(
        ...(editsOrder ? [update(order, { taxRate: 0 })] : []),
        second,
      );
      await a.save(paymentOn(second, 100));
      for (const gone of [invoice, losesCustomer ? customer : order])
        await b.save(remove(gone));
      await a.connect();

      const [{ key }] = a.status.notSaved;
      await a.sync.correctNotSaved(
        key,
        update(editsOrder ? order : second, {}),
      );
      await a.idle();
      await b.connect();
      expect(a.status.notSaved).toEqual([]);
      const [{ id, customerId, title }, ...more] = b.studio.all('orders');
      expect([title, more]).toEqual(['Wedding', []]);
      expect(b.studio.all('customers')).toMatchObject([{ name: 'Ada Quinn' }]);
      expect(b.studio.get('documents', second.id)?.orderId).toBe(id);
      expect(b.header(customerId)).toEqual([300, 100, 200]);
    },
  );

  test('of a record that was deleted can be saved as a new one', async () => {
    const { a, b, customer } = await setUp();
    const note = create('notes', {
      customerId: customer.id,
      date: TODAY,
      text: 'Old',
    });
    await a.save(note);
    await b.connect();
    goOffline(a);
    await a.save(update(note, { text: 'Worth keeping' }));
    await b.save(remove(note));
    await a.connect();

    await a.sync.correctNotSaved(a.status.notSaved[0].key, update(note, {}));
    await a.idle();
    await b.connect();
    expect(b.studio.all('notes')).toMatchObject([
      { customerId: customer.id, date: TODAY, text: 'Worth keeping' },
    ]);
  });
});

describe('a save that the server keeps failing on', () => {
  const failsOnPoison: Network = async (request, deliver) =>
    JSON.stringify(request).includes('Poison')
      ? {
          status: 500,
          body: { error: { code: 'server_error', message: 'No.' } },
        }
      : deliver();

  /** Twenty new customers wait, and one of them, with an order behind it, cannot be stored. */
  async function stuck() {
    const account = await backend.newAccount();
    const phone = await TestPhone.open(account);
    goOffline(phone);
    for (let n = 0; n < 20; n++) {
      const customer = create('customers', {
        name: n === 6 ? 'Poison' : `No. ${n}`,
      });
      await phone.save(customer);
      if (n !== 6) continue;
      await phone.save(
        create('orders', { customerId: customer.id, title: 'Family' }),
      );
    }
    phone.network = failsOnPoison;
    await phone.connect();
    expect((await readBackend(account.transport)).customers).toHaveLength(19);
    expect(phone.status).toMatchObject({ pendingCount: 2, notSaved: [] });

    await phone.sync.syncNow();
    await phone.sync.syncNow();
    expect(phone.status).toMatchObject({
      failing: false,
      notSaved: [{ isStuck: true, about: [{ name: 'Poison' }] }],
    });
    return phone;
  }

  test('holds up nothing unrelated, and goes through once the server can take it', async () => {
    const phone = await stuck();
    phone.network = goodNetwork;
    await phone.sync.syncNow();
    expect(phone.status).toMatchObject({ pendingCount: 0, notSaved: [] });
    expect(phone.studio.all('orders')).toHaveLength(1);
  });

  test('can be discarded, and what needed it is then listed', async () => {
    const phone = await stuck();
    await phone.sync.discardNotSaved(phone.status.notSaved[0].key);
    await phone.idle();
    expect(phone.status).toMatchObject({
      pendingCount: 0,
      notSaved: [{ isStuck: false, writes: [{ resource: 'orders' }] }],
    });
  });
});

test('a long queue goes up in few requests, and its refusals are told once', async () => {
  const { a, b, customer, invoice } = await setUp();
  goOffline(a);
  for (let n = 0; n < 450; n++) {
    const note = { customerId: customer.id, date: TODAY, text: `No. ${n}` };
    await a.save(n % 10 ? create('notes', note) : paymentOn(invoice, 1));
  }
  await b.save(paymentOn(invoice, 1100));
  const methods: string[] = [];
  a.network = (request, deliver) => {
    methods.push(request.method);
    return deliver();
  };
  await a.connect();
  expect(methods).toEqual(['POST', 'POST', 'POST', 'GET']);
  expect(a.notices).toMatchObject([{ type: 'refused', count: 45 }]);
  expect(a.studio.all('notes')).toHaveLength(405);
});

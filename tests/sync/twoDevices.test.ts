import { randomUUID } from 'node:crypto';
import { linesTotal } from '@pbm/shared/rules/documents/documentTotal';
import { recordToWire } from '@pbm/shared/model/records/wire';
import { describe, expect, test } from 'vitest';
import { dismissal, takingLostValue } from '../../app/src/sync/clashEdits';
import { openClashes } from '../../app/src/sync/openClashes';
import type { Edit } from '../../app/src/sync/StudioSync';
import { create, invoiceFor, paymentOn, remove, update } from './support/edits';
import { readBackend, readPhone } from './support/readBackend';
import { TestPhone, TODAY } from './support/TestPhone';
import { goOffline, syncInTurn, twoPhones } from './support/twoPhones';
import { useBackend } from './support/useBackend';

const backend = useBackend();
const setUp = async (price?: number) =>
  twoPhones(await backend.newAccount(), price);

const MINUTE_MS = 60_000;
const line = (description: string, unitPrice: number) => ({
  id: randomUUID(),
  description,
  qty: 1,
  unitPrice,
});

/** An order's or an invoice's lines, as a form on `phone` would give them back. */
function linesOn({ studio }: TestPhone, id: string) {
  const record = studio.get('orders', id) ?? studio.get('documents', id);
  return recordToWire('orders', { lines: record?.lines ?? [] }, 2).lines;
}

const withChange = <T>(items: T[], at: number, change: object): T[] =>
  items.map((item, index) => (index === at ? { ...item, ...change } : item));

/** Two phones, both offline, that know an order of three lines and 600. */
async function orderOfThree() {
  const phones = await setUp();
  const { a, b, order } = phones;
  const lines = [line('Day', 300), line('Album', 200), line('Prints', 100)];
  await a.save(update(order, { lines }));
  await b.connect();
  goOffline(a, b);
  return { ...phones, lines };
}

describe('lists merge', () => {
  test('a tick made offline changes that tick and nothing else', async () => {
    const { a, b, order, lines } = await orderOfThree();
    const raised = withChange(lines, 1, { unitPrice: 250 });
    await b.save(update(order, { lines: [...raised, line('Film', 800)] }));
    await b.connect();
    a.clock.advance(MINUTE_MS);
    await a.save(
      update(order, { lines: withChange(lines, 2, { delivered: true }) }),
    );
    await syncInTurn(a, b);

    for (const { studio } of [a, b]) {
      const merged = studio.get('orders', order.id)?.lines ?? [];
      expect(linesTotal(merged)).toBe(1_450_000);
      expect(merged.map(({ delivered }) => delivered)).toEqual([
        false,
        false,
        true,
        false,
      ]);
      expect(studio.all('clashes')).toEqual([]);
    }
  });

  test('two events added offline both stand', async () => {
    const { a, b, order } = await orderOfThree();
    const startsAt = '2027-06-01T10:00:00Z';
    await a.save(update(order, { events: [{ type: 'Ceremony', startsAt }] }));
    await b.save(update(order, { events: [{ type: 'Engagement', startsAt }] }));
    await syncInTurn(a, b);
    for (const { studio } of [a, b]) {
      expect(studio.get('orders', order.id)?.events).toMatchObject([
        { type: 'Ceremony' },
        { type: 'Engagement' },
      ]);
    }
  });

  test('a raised and paid invoice takes later wording that arrived first', async () => {
    const { a, b, invoice, customer } = await setUp(1000);
    goOffline(a, b);
    const lines = linesOn(a, invoice.id);
    await a.save(
      update(invoice, { lines: withChange(lines, 0, { unitPrice: 1500 }) }),
    );
    await a.save(paymentOn(invoice, 1500));
    b.clock.advance(MINUTE_MS);
    await b.save(
      update(invoice, {
        lines: withChange(lines, 0, { description: 'Full day' }),
      }),
    );
    await syncInTurn(b, a);
    for (const phone of [a, b]) {
      expect(phone.header(customer.id)).toEqual([1500, 1500, 0]);
      expect(linesOn(phone, invoice.id)).toMatchObject([
        { description: 'Full day' },
      ]);
      expect(phone.status).toMatchObject({ notSaved: [], clashCount: 0 });
    }
  });

  test('a form that was open while a line arrived leaves that line', async () => {
    const { a, b, order, lines } = await orderOfThree();
    const opened = a.studio.get('orders', order.id);
    await b.save(update(order, { lines: [...lines, line('Film', 800)] }));
    await syncInTurn(b, a);
    const edit = update(order, { lines: [lines[2], lines[0]] });
    await a.save({ ...edit, opened } as Edit);
    expect(linesOn(a, order.id).map((each) => each.description)).toEqual([
      'Prints',
      'Day',
      'Film',
    ]);
  });

  test.each(['edit', 'removal'])(
    'an edit and a removal of one line: the later %s stands, and the other can be taken',
    async (later) => {
      const { a, b, order, lines } = await orderOfThree();
      (later === 'edit' ? a : b).clock.advance(MINUTE_MS);
      await a.save(update(order, { lines: withChange(lines, 2, { qty: 5 }) }));
      await b.save(update(order, { lines: lines.slice(0, 2) }));
      await syncInTurn(a, b);
      const quantities = () => linesOn(b, order.id).map(({ qty }) => qty);
      const outcomes = [
        [1, 1, 5],
        [1, 1],
      ];
      if (later === 'removal') outcomes.reverse();
      expect(quantities()).toEqual(outcomes[0]);

      const [clash] = openClashes(b.studio);
      await b.save(...(takingLostValue(b.studio, clash) ?? []));
      expect(quantities()).toEqual(outcomes[1]);
    },
  );

  test('two edits that make an unsound event are not saved', async () => {
    const { a, b, order } = await orderOfThree();
    const at = (hour: number) => `2027-06-01T${hour}:00:00Z`;
    const event = { id: randomUUID(), startsAt: at(10), endsAt: at(18) };
    await a.save(update(order, { events: [event] }));
    await syncInTurn(a, b);
    goOffline(a, b);
    await a.save(update(order, { events: [{ ...event, startsAt: at(16) }] }));
    await b.save(update(order, { events: [{ ...event, endsAt: at(12) }] }));
    await syncInTurn(a, b);
    expect(b.status.notSaved).toMatchObject([
      { reason: { message: 'The end must be later than the start.' } },
    ]);
  });
});

describe('a value that lost', () => {
  test.each(['first', 'second'])(
    'is shown on both devices until one dismisses it, when the later arrives %s',
    async (arrival) => {
      const { a, b, customer } = await setUp();
      goOffline(a, b);
      await a.save(update(customer, { notes: 'Earlier' }));
      b.clock.advance(MINUTE_MS);
      await b.save(update(customer, { notes: 'Later' }));
      await (arrival === 'first' ? syncInTurn(b, a) : syncInTurn(a, b));
      for (const { studio, notices } of [a, b]) {
        expect(studio.get('customers', customer.id)?.notes).toBe('Later');
        expect(openClashes(studio)).toMatchObject([
          {
            recordId: customer.id,
            field: 'notes',
            values: { lost: 'Earlier' },
          },
        ]);
        expect(notices).toEqual([{ type: 'clash' }]);
      }

      await a.save(dismissal(openClashes(a.studio)[0]));
      await b.connect();
      expect(b.status.clashCount).toBe(0);
    },
  );

  test('is shown once, as its writer last left it', async () => {
    const { a, b, customer } = await setUp();
    goOffline(a, b);
    await a.save(update(customer, { notes: 'Draft' }));
    await a.save(update(customer, { notes: 'Final' }));
    b.clock.advance(MINUTE_MS);
    await b.save(update(customer, { notes: 'Later' }));
    await syncInTurn(b, a);
    expect(openClashes(b.studio)).toMatchObject([
      { values: { lost: 'Final' } },
    ]);
  });

  test('is not made by an edit that had the latest in sight, though its clock is a day slow', async () => {
    const { account, a, customer } = await setUp();
    await a.save(update(customer, { notes: 'Seen' }));
    const slow = await TestPhone.open(account, {
      now: Date.now() - 86_400_000,
    });
    await slow.save(update(customer, { notes: 'Replaced' }));
    expect(await readBackend(account.transport)).toMatchObject({
      customers: [{ notes: 'Replaced' }],
      clashes: [],
    });
  });
});

describe('a deletion', () => {
  async function customerAlone() {
    const phones = await setUp();
    const customer = create('customers', { name: 'Bo Lind' });
    await phones.a.save(customer);
    await phones.b.connect();
    const order = create('orders', {
      customerId: customer.id,
      title: 'Family',
    });
    return { ...phones, customer, order };
  }

  test('takes no order that its user had not heard of', async () => {
    const { a, b, customer, order } = await customerAlone();
    goOffline(a);
    await b.save(order);
    a.clock.advance(MINUTE_MS);
    await a.save(remove(customer));
    await syncInTurn(a, b);
    for (const { studio } of [a, b]) {
      expect(studio.get('orders', order.id)?.customerId).toBe(customer.id);
      expect(openClashes(studio)).toMatchObject([
        { kind: 'deletion', recordId: customer.id },
      ]);
    }

    await a.save(remove(customer));
    expect(a.studio.get('orders', order.id)).toBeUndefined();
    expect(a.status.clashCount).toBe(0);
  });

  test('takes no order that arrived while its question was open', async () => {
    const { a, b, customer, order } = await customerAlone();
    const counted = await a.sync.countDeletion('customers', customer.id);
    await b.save(order);
    await a.connect();
    await a.save({ ...remove(customer), counted } as Edit);
    expect(a.studio.get('orders', order.id)).toBeDefined();
    expect(a.status.clashCount).toBe(1);
  });

  test('that loses takes the rest of its save with it', async () => {
    const { a, b, invoice, customer } = await setUp();
    const payment = paymentOn(invoice, 100);
    await a.save(payment);
    await b.connect();
    goOffline(a);
    await b.save(update(payment, { amount: 150 }));
    await a.save(remove(payment), paymentOn(invoice, 100));
    await a.connect();
    expect(a.header(customer.id)).toEqual([1100, 150, 950]);
    expect(a.status.notSaved).toMatchObject([
      { reason: { code: 'changed_elsewhere' } },
    ]);
  });

  test('of an order keeps an expense that was on its way', async () => {
    const { a, b, order } = await setUp();
    goOffline(a);
    const body = {
      orderId: order.id,
      amount: 40,
      category: 'Travel',
      date: TODAY,
    };
    await a.save(create('expenses', body));
    await b.save(remove(order));
    await a.connect();
    expect(a.studio.all('expenses')).toMatchObject([
      { orderId: null, amount: 40_000 },
    ]);
    expect(a.status).toMatchObject({ pendingCount: 0, notSaved: [] });
  });
});

test('no row of a transfer stands when one is refused', async () => {
  const { account, a, b, order, invoice, customer } = await setUp(1000);
  const second = invoiceFor(order, 500);
  await a.save(second);
  await b.connect();
  goOffline(a);
  const transferId = randomUUID();
  await a.save(
    paymentOn(invoice, 1000, { transferId }),
    paymentOn(second, 500, { transferId }),
  );
  await b.save(paymentOn(second, 500));
  await a.connect();

  expect(a.header(customer.id)).toEqual([1500, 500, 1000]);
  expect(readPhone(a.studio)).toEqual(await readBackend(account.transport));
  expect(a.status.notSaved).toMatchObject([
    { writes: [{ body: { amount: 1000 } }, { body: { amount: 500 } }] },
  ]);
  expect(a.status.notSaved[0].about[0].name).toBe('Ada Quinn');
});

describe('a possible duplicate', () => {
  test('is the same amount, customer and day from two devices, however it was split', async () => {
    const { a, b, invoice, customer } = await setUp();
    goOffline(a, b);
    const transferId = randomUUID();
    const first = paymentOn(invoice, 300);
    await a.save(first);
    await a.save(paymentOn(invoice, 200));
    await b.save(
      paymentOn(invoice, 200, { transferId }),
      create('payments', {
        customerId: customer.id,
        amount: 100,
        date: TODAY,
        method: 'card',
        transferId,
      }),
    );
    await b.save(paymentOn(invoice, 200, { date: '2027-03-11' }));
    await syncInTurn(a, b);
    expect(openClashes(a.studio)).toMatchObject([
      { kind: 'duplicate', resource: 'payments', otherId: first.id },
    ]);

    await a.save(remove(first));
    expect(a.status.clashCount).toBe(0);
  });

  test('is not a tip that both added to one transfer, which stands once', async () => {
    const { a, b, invoice, customer } = await setUp();
    const transferId = randomUUID();
    await a.save(paymentOn(invoice, 300, { transferId, date: TODAY }));
    await b.connect();
    goOffline(a, b);
    const tips = [a, b].map(() =>
      create('payments', {
        customerId: customer.id,
        kind: 'tip',
        amount: 40,
        date: TODAY,
        method: 'card',
        transferId,
      }),
    );
    await a.save(tips[0]);
    await b.save(tips[1]);
    await syncInTurn(a, b);
    expect(
      b.studio.all('payments').filter(({ kind }) => kind === 'tip'),
    ).toMatchObject([{ id: tips[0].id }]);
    expect(b.status.notSaved).toMatchObject([
      { reason: { code: 'changed_elsewhere' } },
    ]);
  });

  test('is an order that both billed', async () => {
    const { a, b, order } = await setUp();
    goOffline(a, b);
    const invoices = [invoiceFor(order, 500), invoiceFor(order, 400)];
    await a.save(invoices[0]);
    await b.save(invoices[1]);
    await syncInTurn(a, b);
    expect(openClashes(a.studio)).toMatchObject([
      { kind: 'duplicate', otherId: invoices[0].id, recordId: invoices[1].id },
    ]);
  });

  test('is not what a user entered with the other in sight', async () => {
    const { a, b, order, invoice } = await setUp();
    await a.save(paymentOn(invoice, 300));
    await b.connect();
    await b.save(paymentOn(invoice, 300), invoiceFor(order, 500));
    expect(b.studio.all('clashes')).toEqual([]);
  });
});

test('amounts entered in one currency are refused once the account has another', async () => {
  const { account, a, b, order, invoice, lines } = await orderOfThree();
  const { id } = account.user;
  await b.save({ op: 'update', resource: 'me', id, body: { currency: 'EUR' } });
  await a.save(paymentOn(invoice, 100));
  await a.save(
    update(order, { lines: withChange(lines, 0, { delivered: true }) }),
  );
  await syncInTurn(b, a);
  expect(a.studio.all('payments')).toEqual([]);
  expect(linesOn(a, order.id)[0]).toMatchObject({ delivered: true });
  expect(a.status.notSaved.map(({ reason }) => reason.message)).toEqual([
    'This was entered in USD, and the account is now in EUR. Check its amounts, and save it again.',
  ]);
});

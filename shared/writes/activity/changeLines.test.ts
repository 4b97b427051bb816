import { beforeEach, describe, expect, test } from 'vitest';
import { countDeletion } from '../merge/withWhatWasSeen';
import { moveToHeld } from '../../rules/payments/heldEdits';
import { oneLine, TestStudio } from '../../testing/TestStudio';
import { EDIT_CONTEXT, receive } from '../../testing/transferSteps';
import { readableLines } from '../../views/history/readableLines';
import { lineText } from '../../views/history/lineText';
import { timelineOf } from '../../views/history/timeline';
import { TIP } from '../../rules/payments/splitTransfer';

let studio: TestStudio;
beforeEach(() => {
  studio = new TestStudio();
});

const reader = { locale: 'en-US', timeZone: 'America/New_York' };
const texts = (customerId?: string | null) =>
  readableLines(studio.rows('activity'))
    .filter(
      (line) => customerId === undefined || line.customerId === customerId,
    )
    .map((line) => lineText(line, reader));

/** Only the backend numbers a document, so a test does it here. */
function numbered<T extends { id: string }>(document: T, number: string) {
  studio.read('documents', document.id).number = number;
  return document;
}

describe('a document', () => {
  test('leaves no line while it is a draft, nor by being sent or paid', async () => {
    const draft = await studio.draft(900);
    await studio.update('documents', draft.id, { lines: oneLine(700) });
    await studio.update('documents', draft.id, { status: 'sent' });
    await studio.pay(draft, 700);
    await studio.update('documents', draft.id, { lines: oneLine(700) });
    expect(texts()).toEqual([]);
  });

  test('once sent, tells of everything that its client would see changed', async () => {
    const { id } = numbered(await studio.sent(900), 'INV-2027-0001');
    await studio.update('documents', id, {
      lines: [...oneLine(900), { description: 'Album', qty: 2, unitPrice: 50 }],
      taxRate: 10,
      dueDate: '2027-04-30',
      instalments: [{ dueDate: '2027-03-10', amount: 100 }],
      billTo: { name: 'Quinn Ltd' },
    });
    await studio.update('documents', id, { status: 'void' });
    await studio.update('documents', id, { status: 'void' });
    expect(texts()).toEqual([
      'Invoice INV-2027-0001 edited: total from $900.00 to $1,100.00; line “Album” added ($100.00); tax from 0% to 10%; ' +
        'due date from 31 Mar 2027 to 30 Apr 2027; instalment due 10 Mar 2027 added ($100.00); payer from “Ada Quinn” to “Quinn Ltd”',
      'Invoice INV-2027-0001 for $1,100.00 voided',
    ]);
  });

  test('keeps its amounts in the currency that they had', async () => {
    const quotation = await studio.sent('100.50', { kind: 'quotation' });
    await studio.update('documents', quotation.id, { discount: '0.25' });
    await studio.update('documents', quotation.id, { status: 'declined' });
    await studio.settings({ currency: 'JPY' });
    expect(texts()).toEqual([
      'Quotation edited: total from $100.50 to $100.25; discount from $0.00 to $0.25',
      'Quotation edited: status from Sent to Declined',
    ]);
  });
});

test('a money row is named as it was, and both invoices know of a move', async () => {
  const first = numbered(await studio.sent(900), 'INV-2027-0001');
  const second = numbered(await studio.sent(900), 'INV-2027-0002');
  const { id } = await studio.pay(first, 200);
  await studio.update('payments', id, { amount: 250, documentId: second.id });
  await studio.update('payments', id, { documentId: null, method: 'cash' });
  expect(texts()).toEqual([
    'Payment of $200.00 (15 Mar 2027, INV-2027-0001) edited: amount from $200.00 to $250.00; moved from INV-2027-0001 to INV-2027-0002',
    'Payment of $250.00 (15 Mar 2027, INV-2027-0002) edited: moved from INV-2027-0002 to held money; method from Bank transfer to Cash',
  ]);
  expect(studio.rows('activity')[0]).toMatchObject({
    documentId: second.id,
    formerDocumentId: first.id,
  });
});

describe('an order', () => {
  const ceremony = {
    type: 'Ceremony',
    startsAt: '2027-06-12T14:00:00Z',
    timeZone: 'Europe/Rome',
  };

  test('tells of its status, its price with tax and its shoots, and not of a tick', async () => {
    const { id, lines } = await studio.order({
      lines: oneLine(1000),
      taxRate: 20,
      events: [ceremony],
    });
    await studio.update('orders', id, {
      lines: [{ ...lines[0], unitPrice: 1000, delivered: true }],
      events: [ceremony],
    });
    await studio.update('orders', id, { status: 'booked', discount: 100 });
    await studio.update('orders', id, {
      events: [{ ...ceremony, startsAt: '2027-09-04T14:00:00Z' }],
    });
    await studio.update('orders', id, { events: [] });
    await studio.remove('orders', id);
    expect(texts()).toEqual([
      'Order “Wedding”: status from Enquiry to Booked; price from $1,200.00 to $1,080.00',
      'Order “Wedding”: Ceremony moved from Sat 12 Jun 2027, 4:00 PM Rome time to Sat 4 Sep 2027, 4:00 PM Rome time',
      'Order “Wedding”: Ceremony removed (Sat 4 Sep 2027, 4:00 PM Rome time)',
      'Order “Wedding” deleted',
    ]);
  });

  test('takes its lines to another customer, and both histories say so', async () => {
    const order = await studio.order();
    const bo = await studio.create('customers', { name: 'Bo' });
    await studio.update('orders', order.id, { status: 'booked' });
    await studio.update('orders', order.id, { customerId: bo.id });
    expect(texts(order.customerId)).toEqual(['Order “Wedding” moved to Bo']);
    expect(texts(bo.id)).toEqual([
      'Order “Wedding”: status from Enquiry to Booked',
      'Order “Wedding” moved here from Ada Quinn',
    ]);
  });
});

test('a merge brings the lines along, and adds one however often it is sent', async () => {
  const order = await studio.order();
  const bo = await studio.create('customers', { name: 'Bo' });
  await studio.update('orders', order.id, { status: 'booked' });
  const merge = () =>
    studio.write({
      resource: 'customers',
      id: order.customerId,
      op: 'update',
      body: { mergedInto: bo.id },
      seen: {},
    });
  await merge();
  await merge();
  expect(texts(bo.id)).toEqual([
    'Order “Wedding”: status from Enquiry to Booked',
    'Customer “Ada Quinn” merged into this one',
  ]);
  expect(texts()).toHaveLength(2);
});

test('a value that lost stays in the history once its clash is dismissed', async () => {
  const { id } = await studio.create('customers', {
    name: 'Ada',
    notes: 'Vegan',
  });
  const lose = () =>
    studio.write(
      { resource: 'customers', id, op: 'update', body: { notes: 'Nuts' } },
      { notes: '2099-01-01T00:00:00.000Z' },
    );
  await lose();
  await studio.remove('clashes', studio.rows('clashes')[0].id);
  await lose();
  expect(texts()).toEqual([
    'Customer “Ada” was changed on two devices: notes “Nuts” gave way to “Vegan”',
  ]);
});

describe('deleting a customer', () => {
  test('leaves of their lines only the numbers that were given out', async () => {
    const draft = numbered(await studio.draft(900), 'INV-2027-0001');
    numbered(await studio.sent(500, { kind: 'quotation' }), 'QUO-2027-0001');
    await studio.remove('documents', draft.id);
    await studio.update('orders', String(draft.orderId), { lines: oneLine(5) });
    await studio.remove('customers', draft.customerId);
    expect(texts(null)).toEqual([
      'Invoice INV-2027-0001 deleted',
      'Quotation QUO-2027-0001 deleted',
    ]);
    expect(studio.rows('activity')).toMatchObject([
      { date: '2027-03-01', name: null, amount: null },
      { date: '2027-03-01', name: null, amount: null },
    ]);
  });

  test.each(['device', 'script'])(
    'by a %s is not stopped by a line that it has not seen',
    async (writer) => {
      const { id } = await studio.create('customers', { name: 'Ada' });
      const target = { resource: 'customers', id } as const;
      const removes = await countDeletion(
        { source: studio, now: '', newId: () => '' },
        target,
      );
      await studio.write({
        resource: 'activity',
        id: crypto.randomUUID(),
        op: 'create',
        body: { kind: 'shared', subject: 'statement', recordId: id },
        updatedAt: '2099-01-01T00:00:00.000Z',
      });
      await studio.write({
        ...target,
        op: 'delete',
        body: {},
        ...(writer === 'device' && { seen: { removes } }),
      });
      expect([...studio.rows('customers'), ...studio.rows('activity')]).toEqual(
        [],
      );
    },
  );
});

describe('a client', () => {
  test('reports a reminder, and a receipt even of a payment that has gone since', async () => {
    const invoice = numbered(await studio.sent(900), 'INV-2027-0001');
    const row = await studio.pay(invoice, 200);
    await studio.create('activity', {
      kind: 'reminded',
      subject: 'invoice',
      recordId: invoice.id,
      amount: '700',
    });
    await studio.remove('payments', row.id);
    await studio.create('activity', {
      kind: 'shared',
      subject: 'receipt',
      recordId: row.id,
    });
    expect(texts()).toEqual([
      'Reminder sent for $700.00 on INV-2027-0001',
      'Payment of $200.00 (15 Mar 2027, INV-2027-0001) deleted',
      'Receipt for $200.00 (15 Mar 2027) shared',
    ]);
  });

  test('can make up no other line, and change or delete none', async () => {
    const { id: recordId } = await studio.sent(900);
    const report = { kind: 'shared', subject: 'invoice', recordId };
    await expect(
      studio.create('activity', { ...report, kind: 'voided' }),
    ).rejects.toMatchObject({ field: 'kind' });
    const line = await studio.create('activity', report);
    await expect(
      studio.update('activity', line.id, { amount: '1' }),
    ).rejects.toMatchObject({ code: 'field_fixed' });
    await expect(studio.remove('activity', line.id)).rejects.toThrow(
      'cannot be edited or deleted',
    );
    expect(await studio.update('activity', line.id, { number: 'X' })).toEqual(
      line,
    );
  });
});

test('a payment that is partly moved to held does not read as a smaller payment', async () => {
  const invoice = numbered(await studio.sent(900), 'INV-2027-0001');
  const row = await studio.pay(invoice, 900);
  await studio.save(moveToHeld([row], 200_000, EDIT_CONTEXT));
  expect(texts()).toEqual([
    expect.stringContaining('amount on that invoice from $900.00 to $700.00'),
  ]);
});

test('refreshing an invoice tells of its new details', async () => {
  const { id } = numbered(await studio.sent(900), 'INV-2027-0001');
  await studio.settings({ taxId: 'GB1' });
  await studio.update('documents', id, { refreshedAt: '2027-03-16T00:00:00Z' });
  expect(texts().at(-1)).toContain('heading from “Wedding” to “Wedding, GB1”');
});

test('the rows of a transfer that one save changes read as one line, at the amount that was sent', async () => {
  numbered(await studio.sent(1000), 'INV-2027-0001');
  numbered(await studio.sent(800), 'INV-2027-0002');
  await receive(studio, 1500);
  await receive(
    studio,
    1400,
    { stored: studio.rows('payments') },
    { date: '2027-03-14' },
  );
  await studio.save(
    studio
      .rows('payments')
      .map(({ id }) => ({ op: 'delete', resource: 'payments', id })),
  );
  expect(texts()).toEqual([
    'Payment of $1,500.00 (15 Mar 2027, INV-2027-0001, INV-2027-0002) edited: date from 15 Mar 2027 to 14 Mar 2027; amount on INV-2027-0002 from $500.00 to $400.00',
    'Payment of $1,400.00 (14 Mar 2027, INV-2027-0001, INV-2027-0002) deleted',
  ]);
});

test('deleting one row of a transfer does not read as deleting the transfer', async () => {
  numbered(await studio.sent(1000), 'INV-2027-0001');
  await receive(studio, 1040, { excessTo: TIP });
  await studio.remove('payments', studio.rows('payments')[1].id);
  expect(texts()).toEqual([
    'Payment of $1,040.00 (15 Mar 2027) edited: tip removed ($40.00)',
  ]);
});

test('a customer’s timeline has an order’s booking and its end, and not the steps between', async () => {
  const { id } = await studio.order();
  for (const status of [
    'booked',
    'shot',
    'editing',
    'delivered',
    'completed',
    'cancelled',
  ])
    await studio.update('orders', id, { status });
  expect(texts()).toHaveLength(6);
  expect(
    timelineOf([], studio.rows('activity')).map(
      ({ record }) => record.differences[0].to,
    ),
  ).toEqual(['Booked', 'Completed', 'Cancelled']);
});

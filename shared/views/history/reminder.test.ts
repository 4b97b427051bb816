import { beforeEach, expect, test } from 'vitest';
import { PaperReader } from '../../testing/PaperReader';
import { TestStudio } from '../../testing/TestStudio';

let studio: TestStudio;
let customer;
beforeEach(async () => {
  studio = new TestStudio();
  await studio.settings({
    businessName: 'Northlight',
    paymentInstructions: 'IBAN GB00',
  });
  customer = await studio.create('customers', {
    name: 'Ada Quinn',
    email: 'ada@example.com',
    contacts: [
      { name: 'Pat Planner', email: 'pat@example.com' },
      { name: 'Tom Quinn', email: 'tom@example.com' },
    ],
  });
});

const reminders = () => new PaperReader(studio).reminders();

const merge = ({ id }) =>
  studio.write({
    op: 'update',
    resource: 'customers',
    id,
    body: { mergedInto: customer.id },
    seen: {},
  });

/** Only the backend numbers an invoice, so this does it. */
async function late(amount: number, body = {}) {
  const invoice = await studio.sent(amount, { dueDate: '2027-03-02', ...body });
  invoice.number = `INV-2027-000${studio.rows('documents').length}`;
  return invoice;
}

test('a reminder asks for what is overdue, and stops once that is paid', async () => {
  const invoice = await late(1000, {
    dueDate: '2027-03-31',
    instalments: [
      { dueDate: '2027-03-05', amount: 300 },
      { dueDate: '2027-03-14', amount: 200 },
    ],
  });
  await studio.pay(invoice, 100);
  expect(reminders()).toMatchObject([
    {
      to: 'ada@example.com',
      subject: 'Reminder: $400.00 overdue on invoice INV-2027-0001',
      message: `Hello Ada Quinn,

This is a reminder that $400.00 is overdue on invoice INV-2027-0001 (Wedding), since 5 Mar 2027.

Thank you for the $100.00 paid so far. A further $500.00 is outstanding, and not yet overdue.

How to pay:
IBAN GB00

If you have already paid, please ignore this message.

Thank you,
Northlight`,
    },
  ]);
  await studio.pay(invoice, 400);
  expect(reminders()).toEqual([]);
});

test('one message lists all that a payer has overdue, with a link for the sum', async () => {
  await studio.settings({
    payLink: 'https://pay.example/{amount}?for={number}',
  });
  await late(360);
  await late(120, { dueDate: '2027-03-09' });
  const [{ message }, ...others] = reminders();
  expect(others).toEqual([]);
  expect(message).toContain(`$480.00 is overdue on 2 invoices:
- $360.00 on invoice INV-2027-0001 (Wedding), since 2 Mar 2027
- $120.00 on invoice INV-2027-0002 (Wedding), since 9 Mar 2027

Pay online:
https://pay.example/480.00?for=INV-2027-0001%20INV-2027-0002
`);
});

test('each payer is told only of their own invoices, at their present address or else the customer’s', async () => {
  await late(100);
  await late(200, { billTo: { name: 'tom  quinn' } });
  await late(300, { billTo: { name: 'Uncle Joe' } });
  await late(400, { billTo: { name: 'Quinn Ltd' } });
  const [pat, tom] = customer.contacts;
  await studio.update('customers', customer.id, {
    name: 'Ada Stone',
    contacts: [pat, { ...tom, name: 'Thomas', email: 'thomas@example.com' }],
  });
  expect(
    reminders().map(({ to, overdue, message }) => [
      to,
      overdue,
      message.split(',')[0],
    ]),
  ).toEqual([
    ['ada@example.com', 100_000, 'Hello Ada Stone'],
    ['thomas@example.com', 200_000, 'Hello Thomas'],
    ['ada@example.com', 300_000, 'Hello Ada Stone'],
    ['ada@example.com', 400_000, 'Hello Ada Stone'],
  ]);
  expect(reminders()[2].message).toContain('This was billed to Uncle Joe.');
});

test('a payer who is added as a contact later is reminded at that address', async () => {
  await late(300, { billTo: { name: 'Uncle Joe' } });
  await studio.update('customers', customer.id, {
    contacts: [{ name: 'Uncle Joe', email: 'joe@example.com' }],
  });
  await late(100, { billTo: { name: 'Uncle Joe' } });
  expect(reminders()).toMatchObject([
    { to: 'joe@example.com', overdue: 400_000 },
  ]);
});

test('a contact stays the payer through a new name and a merge', async () => {
  const duplicate = await studio.create('customers', {
    name: 'A. Quinn',
    contacts: [{ name: 'Mum', email: 'mira@example.com' }],
  });
  const order = await studio.order({ customerId: duplicate.id });
  await late(360, { orderId: order.id, billTo: { name: 'Mum' } });
  await studio.update('customers', duplicate.id, {
    contacts: [{ ...duplicate.contacts[0], name: 'Mira Quinn' }],
  });
  await merge(duplicate);
  expect(reminders()).toMatchObject([{ to: 'mira@example.com' }]);
});

test.each(['customer', null])(
  'a merged duplicate’s invoice, whose party is %s, is chased at the survivor’s address',
  async (party) => {
    const duplicate = await studio.create('customers', {
      name: 'A. Quinn',
      email: 'old@example.com',
    });
    const order = await studio.order({ customerId: duplicate.id });
    (await late(360, { orderId: order.id })).billTo.party = party;
    await merge(duplicate);
    expect(reminders()).toMatchObject([
      { to: 'ada@example.com', payer: 'Ada Quinn' },
    ]);
  },
);

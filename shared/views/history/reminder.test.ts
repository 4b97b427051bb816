import { expect, test } from 'vitest';
import { TestStudio, TODAY } from '../../testing/TestStudio';
import { paymentReminder } from './reminder';

async function setUp(body: Record<string, unknown>) {
  const studio = new TestStudio();
  await studio.settings({
    businessName: 'Northlight',
    paymentInstructions: 'IBAN GB00',
  });
  const customer = await studio.create('customers', {
    name: 'Ada Quinn',
    email: 'ada@example.com',
    contacts: [
      { name: 'Pat Planner', email: 'pat@example.com' },
      { name: 'Tom Quinn', email: 'tom@example.com' },
    ],
  });
  const { id } = await studio.sent(1000, body);
  const remind = () =>
    paymentReminder(
      { user: studio.user, locale: 'en-US', today: TODAY },
      { ...studio.read('documents', id), number: 'INV-2027-0001' },
      studio.rows('payments'),
      customer,
    );
  return { studio, id, remind };
}

test('a reminder asks for what is due by today, and stops once that is paid', async () => {
  const { studio, id, remind } = await setUp({
    instalments: [
      { dueDate: '2027-03-05', amount: 300 },
      { dueDate: TODAY, amount: 200 },
    ],
  });
  await studio.pay({ id }, 100);
  expect(remind()).toEqual({
    to: 'ada@example.com',
    dueNow: 400_000,
    subject: 'Reminder: $400.00 due on invoice INV-2027-0001',
    message: `Hello Ada Quinn,

This is a reminder that $400.00 is now due on invoice INV-2027-0001 (Wedding). The earliest part was due on 5 Mar 2027. Thank you for the $100.00 paid so far. A further $500.00 falls due later.

How to pay:
IBAN GB00

If you have already paid, please ignore this message.

Thank you,
Northlight`,
  });
  await studio.pay({ id }, 400);
  expect(remind()).toBeNull();
});

test('it goes to the contact who is the payer', async () => {
  const { remind } = await setUp({
    dueDate: '2027-03-02',
    billTo: { name: 'Tom Quinn' },
  });
  expect(remind()).toMatchObject({
    to: 'tom@example.com',
    message: expect.stringMatching(/^Hello Tom Quinn,/),
  });
});

test('it greets the customer when it goes to them in place of a payer without an address', async () => {
  const { remind } = await setUp({
    dueDate: '2027-03-02',
    billTo: { name: 'Uncle Joe' },
  });
  expect(remind()).toMatchObject({
    to: 'ada@example.com',
    message: expect.stringMatching(/^Hello Ada Quinn,/),
  });
});

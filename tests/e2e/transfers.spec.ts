import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { linesOf, type ApiClient } from '../support/ApiClient';
import {
  button,
  choose,
  dialog,
  expectTotals,
  field,
  figure,
  fill,
  openCustomer,
  openRecord,
  openTab,
  recordPayment,
  shown,
  tap,
} from './support/screens';
import { sharePaper } from './support/sharePaper';
import { expect, test } from './support/test';

const total = (page: Page, label: string) =>
  page.getByTestId(`total-${label}`).filter({ visible: true });

async function sent(account: ApiClient, amount: number, fields = {}) {
  const { id } = await account.invoice(amount, {
    issueDate: '2026-01-01',
    ...fields,
  });
  return account.edit('documents', id, { status: 'sent' });
}

test('too much is refused, then held, and is one entry with one receipt', async ({
  page,
  account,
  signIn,
}) => {
  const { customerId } = await sent(account, 1260);
  await signIn(page);
  await openCustomer(page, 'Asha Rao');

  await tap(page, 'Record payment');
  await tap(page, 'Someone else paid');
  await fill(page, { Amount: '1,300', 'Paid by': 'Vikram Rao' });
  await tap(page, 'Save payment');
  await expect(page.getByRole('alert')).toContainText(
    'more than the $1,260.00 outstanding',
  );
  await tap(page, 'Hold the rest');
  expect(
    (await sharePaper(page.getByRole('status'), 'Share receipt')).text,
  ).toMatch(
    /\$1,300\.00.*Received from\s*Vikram Rao.*On behalf of\s*Asha Rao.*\$1,260\.00.*held for you\s*\$40\.00/s,
  );
  await expectTotals(page, '1,260 / 1,260 / 0');
  await expect(total(page, 'In credit')).toContainText('$40.00');
  await expect(button(page, /^Payment/)).toHaveText([
    /\$40\.00 held.*\$1,300\.00Balance -\$40\.00/,
  ]);

  await tap(page, /^In credit/);
  await tap(page, 'Use it, or refund it');
  await tap(page, /^Refund/);
  await fill(page, { Amount: '41', Date: '2020-01-01' });
  await tap(page, 'Save refund');
  await tap(dialog(page, '1 Jan 2020 is before any payment'), 'Keep this date');
  await expect(page.getByRole('alert')).toContainText(
    'more than the $40.00 held',
  );
  await fill(page, { Amount: '40' });
  await tap(page, 'Save refund');
  await tap(page, 'Keep this date');
  await expect(total(page, 'In credit')).toHaveCount(0);
  await expect
    .poll(async () =>
      (await account.history(customerId)).entries
        .filter(({ kind }) => kind === 'payment' || kind === 'refund')
        .map(({ amount }) => amount),
    )
    .toEqual(['40.00', '1260.00', '40.00']);
});

test('a typed amount stays, and one transfer is found, moved and deleted whole', async ({
  page,
  account,
  signIn,
}) => {
  const { id: orderId } = await account.order();

  const numbered = async (amount: number) =>
    String((await sent(account, amount, { orderId })).number);
  const [first, second, last] = [
    await numbered(500),
    await numbered(700),
    await numbered(900),
  ];
  const goesTo = async (number: string) => {
    await tap(page, /^Goes to/);
    await dialog(page, 'Goes to').getByText(number).click();
  };
  await signIn(page);
  await openCustomer(page, 'Asha Rao');

  await tap(page, 'Record payment');
  await goesTo(last);
  await expect(field(page, 'Amount')).toHaveValue('900.00');
  await fill(page, { Amount: '700' });
  await goesTo(first);
  await goesTo(last);
  await expect(field(page, 'Amount')).toHaveValue('700.00');
  await fill(page, { Amount: '1500' });
  await tap(page, 'Save payment');
  await tap(page, 'Dismiss');
  await expectTotals(page, '2,100 / 1,500 / 600');

  await tap(page, 'Search history');
  await fill(page, { 'Filter history': '1,500' });
  await expect(button(page, /Balance \$/)).toHaveText([
    /\$1,500\.00Balance \$600\.00/,
  ]);
  await tap(page, /^Payment/);
  await tap(page, /^Edit payment/);
  await fill(page, { Amount: '700' });
  await goesTo(second);
  await tap(page, 'Save payment');
  await expectTotals(page, '2,100 / 700 / 1,400');
  await openTab(page, 'Payments');
  await expect(button(page, /^Payment/)).toHaveText([
    new RegExp(`transfer · ${second}.*\\$700\\.00$`),
  ]);
  await tap(page, /^Payment/);
  await tap(page, 'Delete payment');
  await tap(dialog(page, 'Delete this payment?'), 'Delete');
  await expectTotals(page, '2,100 / 0 / 2,100');
});

test('a deposit is used on a later invoice, and Overdue shows only what is late', async ({
  page,
  account,
  signIn,
}) => {
  const { id: orderId } = await account.order();
  await page.clock.setSystemTime(new Date('2027-01-06T12:00:00Z'));
  await signIn(page);
  await openCustomer(page, 'Asha Rao');
  await recordPayment(page, '300');
  await tap(page, 'Dismiss');
  await expect(total(page, 'In credit')).toContainText('$300.00');

  const due = (amount: number, dueDate: string) =>
    sent(account, amount, { orderId, dueDate });
  await due(320, '2026-01-10');
  await due(3000, '2027-01-05');
  await due(2500, '2027-06-01');
  await page.reload();
  await expect(total(page, 'Left to pay')).toContainText('$5,520.00');
  await tap(page, /^Left to pay/);
  await tap(page, 'Use it, or refund it');
  await tap(page, /^Use \$300\.00 on INV-2026-0001/);
  await expectTotals(page, '5,820 / 300 / 5,520');
  await expect(
    shown(page, '$3,020.00 overdue, the oldest for 361 days'),
  ).toBeVisible();

  await page.goto(new URL('/app/customers?filter=overdue', page.url()).href);
  await expect(button(page, /^Asha Rao/)).toContainText('$3,020.00');
  await expect(shown(page, '1 customer · $3,020.00 overdue')).toBeVisible();
});

test('Revenue lists a transfer once, and the cash on a void invoice looks as live as it counts', async ({
  page,
  account,
  signIn,
}) => {
  const { id, customerId } = await sent(account, 600);
  const cash = { date: '2027-01-05', transferId: randomUUID() };
  await account.payment(id, 600, cash);
  await account.payment(id, 25, { ...cash, kind: 'tip' });
  await account.payment(id, 600, { ...cash, kind: 'refund' });
  await account.edit('documents', id, { status: 'void' });
  await page.clock.setSystemTime(new Date('2027-01-06T12:00:00Z'));
  await signIn(page);

  await tap(page, /^Revenue collected/);
  await expect(figure(page, 'Revenue collected')).toContainText('$25.00');
  await expect(button(page, /^Payment/)).toHaveText([/\$25\.00 tip\$625\.00$/]);
  const refund = () => button(page, /^Refund/).getByText('-$600.00');
  await expect(refund()).toHaveCSS('text-decoration-line', 'none');
  await openRecord(page, 'customers', customerId);
  await expect(refund()).toHaveCSS('text-decoration-line', 'line-through');
});

test('money books its enquiry, is not recorded twice unasked, and goes back the way that it came', async ({
  page,
  account,
  signIn,
}) => {
  const wedding = await account.order({ lines: linesOf(900) });
  const { customerId } = wedding;
  const portraits = await account.order({ customerId, title: 'Portraits' });
  const invoice = await sent(account, 500, { orderId: portraits.id });
  await signIn(page);

  await openRecord(page, 'documents', invoice.id);
  await tap(page, 'Record payment');
  await page.getByRole('radio', { name: 'Card' }).click();
  await tap(page, 'Someone else paid');
  await fill(page, { 'Paid by': 'Ben Rao' });
  await tap(page, 'Save payment');
  await expectTotals(page, '500 / 500 / 0');
  await choose(page, /^Refund/);
  await expect(field(page, 'Refunded to')).toHaveValue('Ben Rao');
  await expect(page.getByRole('radio', { name: 'Card' })).toBeChecked();

  await openRecord(page, 'customers', customerId);
  await recordPayment(page, '500');
  await tap(dialog(page, '$500.00 is already recorded'), 'Go back');
  await fill(page, { Amount: '200' });
  await tap(page, 'Save payment');
  await tap(dialog(page, 'Book “Wedding”?'), 'Book it');
  await expect(total(page, 'Left to pay')).toContainText('$700.00');
  for (const { id } of [wedding, portraits])
    await expect
      .poll(() => account.read('orders', id))
      .toMatchObject({ status: 'booked' });
});

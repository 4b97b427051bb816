import {
  button,
  choose,
  dialog,
  expectTotals,
  field,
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

test('a part payment leaves the rest outstanding, and too much is refused', async ({
  page,
  account,
  signIn,
}) => {
  const invoice = await account.invoice(1100);
  await signIn(page);
  await openRecord(page, 'documents', invoice.id);
  await recordPayment(page, '400');
  await expect(shown(page, 'Partially paid')).toBeVisible();
  await recordPayment(page, '800');
  await expect(page.getByRole('alert')).toContainText(
    'more than the $700.00 outstanding',
  );
  expect(await account.totals(invoice.customerId)).toBe(
    '1100.00 / 400.00 / 700.00',
  );
  expect((await account.read('documents', invoice.id)).status).toBe(
    'partially_paid',
  );
});

test('two taps pay the oldest invoice, and a larger transfer is split oldest first', async ({
  page,
  account,
  signIn,
}) => {
  const { id: orderId, customerId } = await account.order();
  async function dated(amount: number, issueDate: string) {
    const { id } = await account.invoice(amount, { orderId, issueDate });
    return account.edit('documents', id, { status: 'sent' });
  }
  const [newest, middle, oldest] = [
    await dated(900, '2026-03-01'),
    await dated(500, '2026-02-01'),
    await dated(300, '2026-01-01'),
  ];
  await signIn(page);
  await openCustomer(page, 'Asha Rao');

  await tap(page, 'Record payment');
  await tap(page, 'Save payment');
  await expectTotals(page, '1,700 / 300 / 1,400');

  await tap(page, 'Record payment');
  await fill(page, { Amount: '1,500' });
  await tap(page, 'Save payment');
  await expect(page.getByRole('alert')).toContainText(
    '$1,400.00 outstanding on these invoices',
  );
  await fill(page, { Amount: '700' });
  await expect(dialog(page, 'Record payment')).toContainText(
    `${middle.number}, in full$500.00${newest.number}, in part$200.00`,
  );
  await tap(page, 'Save payment');
  await expectTotals(page, '1,700 / 1,000 / 700');
  await expect
    .poll(async () =>
      (await account.history(customerId)).entries
        .filter(({ kind }) => kind === 'payment')
        .map(({ number, amount }) => [number, amount]),
    )
    .toEqual([
      [oldest.number, '300.00'],
      [middle.number, '500.00'],
      [newest.number, '200.00'],
    ]);
});

test('a payment has a receipt, and can be corrected and deleted', async ({
  page,
  account,
  signIn,
}) => {
  const invoice = await account.invoice(1000);
  await account.payment(invoice.id, 400, { reference: 'From her father' });
  await signIn(page);
  await openCustomer(page, 'Asha Rao');
  await openTab(page, 'Payments');

  await tap(page, /From her father/);
  expect((await sharePaper(page, 'Share receipt')).text).toMatch(
    /Receipt.*\$400\.00/s,
  );

  await tap(page, /From her father/);
  await tap(page, 'Edit payment');
  await fill(page, { Amount: '1000.01' });
  await tap(page, 'Save payment');
  await expect(page.getByRole('alert')).toContainText(
    'more than the $1,000.00',
  );
  await fill(page, { Amount: '450' });
  await tap(page, 'Save payment');
  await expectTotals(page, '1,000 / 450 / 550');

  await tap(page, /From her father/);
  await tap(page, 'Delete payment');
  await tap(dialog(page, 'Delete this payment?'), 'Delete');
  await expectTotals(page, '1,000 / 0 / 1,000');
  await expect(shown(page, 'No payments yet')).toBeVisible();
});

test('a part-paid invoice can be edited, and what is paid beyond its new total is held', async ({
  page,
  account,
  signIn,
}) => {
  const invoice = await account.invoice(1000);
  await account.payment(invoice.id, 400);
  await signIn(page);
  await openRecord(page, 'documents', invoice.id);
  await tap(page, 'Edit');
  await fill(page, { Price: '1200' });
  await tap(page, 'Save');
  await expectTotals(page, '1,200 / 400 / 800');
  await tap(page, 'Edit');
  await fill(page, { Price: '300' });
  await tap(page, 'Save');
  await tap(dialog(page, 'Hold $100.00 for the customer?'), 'Hold it');
  await expectTotals(page, '300 / 300 / 0');
  await expect
    .poll(async () => (await account.history(invoice.customerId)).totals.held)
    .toBe('100.00');
});

test('an invoice is voided once its payment is refunded, and its rows stay listed', async ({
  page,
  account,
  signIn,
}) => {
  const invoice = await account.invoice(1000);
  await account.payment(invoice.id, 400, { date: '2026-12-01' });
  await signIn(page);
  await openRecord(page, 'documents', invoice.id);
  await choose(page, 'Void');
  const offer = dialog(page, 'Void this invoice?');
  await expect(offer).toContainText('The $400.00 paid on it will be held');
  await tap(offer, 'Cancel');

  await choose(page, /^Refund/);
  await tap(page, 'Save refund');
  await expect(page.getByRole('alert')).toHaveText('Choose one of the two.');
  await page.getByRole('radio', { name: 'Owed again' }).click();
  await tap(page, 'Save refund');
  await expectTotals(page, '1,000 / 0 / 1,000');
  await choose(page, 'Void');
  await tap(dialog(page, 'Void this invoice?'), 'Void');

  await tap(page, /^Asha Rao/);
  await expectTotals(page, '0 / 0 / 0');
  await openTab(page, 'Payments');
  await expect(button(page, /Void invoice/)).toHaveCount(2);
});

test("a payment is dated by the phone's day, and keeps that day in any zone", async ({
  account,
  signIn,
  newPhone,
}) => {
  const invoice = await account.invoice(1000, { issueDate: '2026-12-01' });
  await account.edit('documents', invoice.id, { status: 'sent' });
  const phones = [];
  for (const [timezoneId, now] of [
    ['America/Los_Angeles', '2026-12-31T23:30:00-08:00'],
    ['Pacific/Auckland', '2027-01-01T00:30:00+13:00'],
  ] as const) {
    const page = await newPhone({ timezoneId });
    await page.clock.setSystemTime(new Date(now));
    await signIn(page);
    await openCustomer(page, 'Asha Rao');
    await recordPayment(page, String(100 + phones.length));
    await expect(page.getByRole('dialog')).toHaveCount(0);
    phones.push(page);
  }
  for (const page of phones) {
    await openRecord(page, 'documents', invoice.id);
    await expect(button(page, /^Payment/)).toHaveText([
      /31 Dec 2026/,
      /1 Jan 2027/,
    ]);
  }
});

test('an amount field shows how it read the text, or says why it cannot', async ({
  page,
  account,
  signIn,
}) => {
  await account.invoice(200_000);
  await signIn(page);
  await openCustomer(page, 'Asha Rao');
  await tap(page, 'Record payment');
  const amount = field(page, 'Amount');
  const readings = {
    '123,00': '123.00',
    '1.250,50': '1250.50',
    '1,250.50': '1250.50',
    '1 250,5': '1250.50',
    '$1,250': '1250.00',
    '1,23,456.50': '123456.50',
    '.5': '0.50',
  };
  for (const [typed, read] of Object.entries(readings)) {
    await amount.fill(typed);
    await amount.blur();
    await expect(amount).toHaveValue(read);
  }
  for (const typed of ['12,3,4', '-5', '1e3', '12.345']) {
    await amount.fill(typed);
    await expect(page.getByRole('alert')).toHaveCount(0);
    await amount.blur();
    await expect(page.getByRole('alert')).toBeVisible();
    await expect(amount).toHaveValue(typed);
  }
});

test('yen have no decimals, and paying the rounded total settles the invoice', async ({
  page,
  account,
  signIn,
}) => {
  await account.ok('PATCH', '/me', { currency: 'JPY' });
  await account.invoice(33_333, { taxRate: 10 });
  await signIn(page);
  await openCustomer(page, 'Asha Rao');
  await recordPayment(page, '36,666');
  await expectTotals(page, '36,666 / 36,666 / 0');
});

test('a lost reply and a double tap give one payment', async ({
  page,
  account,
  signIn,
  expectError,
}) => {
  expectError(/sync/);
  const { customerId } = await account.invoice(1100);
  await signIn(page);
  await openCustomer(page, 'Asha Rao');
  await page.route(
    '**/sync',
    (route) => route.fetch().then(() => route.abort()),
    { times: 1 },
  );
  await tap(page, 'Record payment');
  await fill(page, { Amount: '400' });
  await button(page, 'Save payment').evaluate((save: HTMLElement) => {
    save.click();
    save.click();
  });

  await page.waitForResponse('**/sync');
  await expect(shown(page, 'Pending sync')).toHaveCount(0);
  await expectTotals(page, '1,100 / 400 / 700');
  expect(await account.totals(customerId)).toBe('1100.00 / 400.00 / 700.00');
});

test('a payment dated in the future is confirmed first', async ({
  page,
  account,
  signIn,
}) => {
  await account.invoice(100);
  await signIn(page);
  await openCustomer(page, 'Asha Rao');
  await tap(page, 'Record payment');
  await fill(page, { Date: '2099-01-01' });
  await tap(page, 'Save payment');
  await tap(dialog(page, '1 Jan 2099 is in the future'), 'Change it');
  await expect(field(page, 'Date')).toHaveValue('2099-01-01');
  await tap(page, 'Save payment');
  await tap(page, 'Keep this date');
  await expectTotals(page, '100 / 100 / 0');
});

import type { Page } from '@playwright/test';
import {
  button,
  choose,
  dialog,
  field,
  figure,
  fill,
  openRecord,
  paper,
  shown,
  tap,
} from './support/screens';
import { downloadedPdf, sharePaper } from './support/sharePaper';
import { expect, test } from './support/test';

const money = (amount: number) =>
  amount.toLocaleString('en-US', { style: 'currency', currency: 'USD' });

const total = (page: Page, label: string) =>
  page.getByTestId(`total-${label}`).filter({ visible: true });

const pick = (page: Page, name: string) =>
  page.getByRole('radio', { name, exact: true }).last().click();

async function share(page: Page) {
  await tap(page, 'Share');
  await expect(shown(page, 'Marked as sent.')).toBeVisible();
  await tap(page, 'Dismiss');
}

async function pay(page: Page, amount: number) {
  await choose(page, 'Record payment');
  await fill(page, { Amount: String(amount) });
}

async function savePayment(page: Page, label = 'Save payment') {
  await tap(page, label);
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test('one wedding reads the same in the header, the order and the statement, from enquiry to completed', async ({
  page,
  account,
  signIn,
}) => {
  test.slow();
  await account.ok('PATCH', '/me', {
    businessName: 'North Light',
    defaultTaxRate: 20,
  });
  const { id: orderId, customerId } = await account.order({
    date: '2027-03-01',
    lines: [{ description: 'Full day', qty: 1, unitPrice: 3000 }],
    events: [{ startsAt: '2027-08-24T12:00:00Z', location: 'The Mill' }],
  });
  await account.edit('customers', customerId, {
    contacts: [{ name: 'Dev Rao' }],
  });
  await page.clock.setSystemTime(new Date('2027-03-01T12:00:00Z'));
  await signIn(page);

  const books = {
    agreed: 3600,
    invoiced: 0,
    paid: 0,
    held: 0,
    overdue: 0,
    isBooked: false,
  };

  async function expectAgreement() {
    const { agreed, invoiced, paid, held, overdue, isBooked } = books;
    const outstanding = invoiced - paid;
    const toInvoice = isBooked ? agreed - invoiced : 0;
    const left = outstanding + toInvoice - held;
    const answer = left < 0 ? 'In credit' : 'Left to pay';
    await expect
      .poll(async () => (await account.history(customerId)).totals)
      .toMatchObject({
        outstanding: outstanding.toFixed(2),
        toInvoice: toInvoice.toFixed(2),
        held: held.toFixed(2),
        unsent: '0.00',
      });

    await openRecord(page, 'customers', customerId);
    await expect(total(page, 'Outstanding')).toContainText(money(outstanding));
    await expect(total(page, 'Paid')).toContainText(money(paid));
    if (toInvoice || held)
      await expect(total(page, answer)).toContainText(money(Math.abs(left)));
    await expect(
      shown(page, `${money(overdue)} overdue, the oldest`),
    ).toHaveCount(overdue ? 1 : 0);

    await tap(page, 'Statement');
    const { text } = await sharePaper(page, 'Share statement');
    expect(text).toContain(`Billed ${money(invoiced)}`);
    expect(text).toContain(`${answer} ${money(Math.abs(left))}`);
    if (toInvoice)
      expect(text).toContain(`Still to invoice ${money(toInvoice)}`);
    if (overdue) expect(text).toContain(`Due now ${money(overdue)}`);

    await openRecord(page, 'orders', orderId);
    await expect(figure(page, 'Total')).toContainText(money(agreed));
    await expect(figure(page, 'Invoiced')).toContainText(money(invoiced));
    await expect(figure(page, 'Paid')).toContainText(money(paid));
    if (invoiced)
      await expect(total(page, 'Left to pay')).toContainText(money(left));
    await expect(shown(page, `${money(held)} is held`)).toHaveCount(
      held ? 1 : 0,
    );
  }

  await test.step('a quotation is previewed, shared by mistake, and shared', async () => {
    await expectAgreement();
    await tap(page, 'Create quotation');
    await tap(page, 'Save');
    await tap(page, 'Preview and print');
    await expect(paper(page)).toContainText(
      /24 Aug 2027 · The Mill.*\$3,600\.00/s,
    );
    await tap(page, 'Share');
    await tap(page, 'Undo');
    await expect(shown(page, /^Draft$/)).toBeVisible();
    await share(page);
    await choose(page, 'Mark as accepted');
    await expect(shown(page, /^Accepted$/)).toBeVisible();
    books.isBooked = true;
    await expectAgreement();
  });

  await test.step('30% arrives before its invoice', async () => {
    await pay(page, 1080);
    await savePayment(page);
    books.held = 1080;
    await expectAgreement();
  });

  await test.step('sharing the retainer offers that money', async () => {
    await tap(page, /^QUO-2027-0001/);
    await tap(page, 'Convert to invoice');
    await pick(page, 'Percentage');
    await tap(page, 'Save');
    await tap(page, 'Share');
    const offer = dialog(page, 'Use held money first?');
    expect((await sharePaper(offer, 'Use $1,080.00')).text).toMatch(
      /Agreed total \$3,600\.00.*Left to pay \$2,520\.00/s,
    );
    Object.assign(books, {
      invoiced: 1080,
      paid: 1080,
      held: 0,
    });
    await expect(shown(page, 'Marked as sent.')).toBeHidden();
    await expectAgreement();
  });

  await test.step('the balance is billed to a parent, in two instalments', async () => {
    await tap(page, 'Create invoice');
    await tap(page, 'Pay in instalments');
    await pick(page, 'Before shoot');
    await fill(page, { Percentage: '50', 'Days before the shoot': '115' });
    await expect(shown(page, '1 May 2027')).toBeVisible();
    await expect(field(page, 'The rest is due')).toHaveValue('2027-08-10');
    await tap(page, 'Dev Rao');
    await tap(page, 'Save');
    const { text } = await downloadedPdf(page, () => share(page));
    expect(text).toContain('Due 1 May 2027 $1,260.00');
    expect(text).toMatch(/Dev Rao.*INV-2027-0001/);
    books.invoiced = 3600;
    await expectAgreement();
  });

  await test.step('the parent pays the first', async () => {
    await page.clock.setSystemTime(new Date('2027-04-30T12:00:00Z'));
    await page.reload();
    await pay(page, 1260);
    await tap(page, 'Someone else paid');
    await fill(page, { 'Paid by': 'Dev Rao' });
    await savePayment(page);
    const { text } = await sharePaper(page, 'Share receipt');
    expect(text).toContain('Dev Rao');
    expect(text).not.toContain('Left to pay');
    books.paid += 1260;
    await expectAgreement();
  });

  await test.step('an album is added', async () => {
    await tap(page, 'Create quotation');
    await fill(page, { Description: 'Album', Price: '500' });
    await tap(page, 'Save');
    await choose(page, 'Mark as accepted');
    await tap(page, 'Add to the price');
    books.agreed += 600;
    await expectAgreement();

    await tap(page, /^QUO-2027-0002/);
    await tap(page, 'Convert to invoice');
    await tap(page, 'Save');
    await share(page);
    await tap(page, 'Record payment');
    await savePayment(page);
    books.invoiced += 600;
    books.paid += 600;
    await expectAgreement();
  });

  await test.step('the second instalment is late, and comes with a tip', async () => {
    await page.clock.setSystemTime(new Date('2027-08-12T12:00:00Z'));
    books.overdue = 1260;
    await expectAgreement();
    await pay(page, 1300);
    await tap(page, 'Save payment');
    await savePayment(page, 'Call it a tip');
    Object.assign(books, { paid: 4200, overdue: 0 });
    await expectAgreement();
  });

  await test.step('the order is completed, with nothing to warn of', async () => {
    for (const line of ['Full day', 'Album']) {
      await page.getByRole('checkbox', { name: `${line} delivered` }).click();
    }
    for (const status of ['Shot', 'Editing', 'Delivered', 'Completed']) {
      await tap(page, `Advance to ${status}`);
    }
    await expect
      .poll(async () => (await account.read('orders', orderId)).status)
      .toBe('completed');
    await expectAgreement();
  });
});

test('dates follow their invoice and its shoot, and a retainer alone does not complete an order', async ({
  page,
  account,
  signIn,
}) => {
  const order = await account.order({
    status: 'booked',
    lines: [{ description: 'Full day', qty: 1, unitPrice: 3000 }],
    events: [{ startsAt: '2027-01-30T12:00:00Z' }],
  });
  const quotation = await account.invoice(3000, {
    kind: 'quotation',
    orderId: order.id,
    dueDate: '2027-01-12',
  });
  const draft = await account.invoice(500, { orderId: order.id });
  await page.clock.setSystemTime(new Date('2027-01-20T12:00:00Z'));
  await signIn(page);
  await expect(
    page.getByRole('group', { name: 'Still to invoice' }),
  ).toContainText('$2,500.00');

  await openRecord(page, 'documents', quotation.id);
  await expect(shown(page, /^Expired$/)).toBeVisible();
  await tap(page, 'Convert to invoice');
  await tap(dialog(page, 'This quotation has expired'), 'Cancel');

  await openRecord(page, 'documents', draft.id);
  await tap(page, 'Edit');
  await fill(page, { 'Issue date': '2026-12-31' });
  await expect(field(page, 'Due date')).toHaveValue('2027-01-31');
  await tap(page, 'Save');
  await tap(page, 'Use a copy');
  await expect(
    page.getByRole('heading', { name: 'INV-2026-0001' }),
  ).toBeVisible();
  expect((await account.get(`/documents/${draft.id}`)).status).toBe(404);

  await tap(page, /^Wedding/);
  await tap(page, 'Edit');
  await fill(page, { Date: '2027-02-06' });
  await tap(page, 'Save');
  await tap(page, 'Move them');
  await expect(button(page, /^INV-2026-0001/)).toContainText('Due 7 Feb 2027');

  await test.step('completing warns of what is not invoiced', async () => {
    await pay(page, 500);
    await tap(page, 'Save payment');
    // Being paid puts the draft into the books of its month, which has ended.
    await savePayment(page, 'Change the books');
    for (const status of ['Shot', 'Editing', 'Delivered', 'Completed']) {
      await tap(page, `Advance to ${status}`);
    }
    await expect(dialog(page, 'Complete this order?')).toContainText(
      '$2,500.00 is not invoiced',
    );
  });
});

test('a paid invoice is voided into held money, which cancelling then bills as a fee', async ({
  page,
  account,
  signIn,
}) => {
  const { id, orderId, customerId } = await account.invoice(1000);
  await account.payment(id, 400);
  await signIn(page);
  await openRecord(page, 'documents', id);
  await choose(page, 'Void');
  await tap(page, 'Hold it and void');
  await tap(page, /^Wedding/);
  await expect(shown(page, '$400.00 is held')).toBeVisible();

  await choose(page, 'Cancel order');
  await pick(page, 'Bill as a fee');
  await tap(page.getByRole('dialog'), 'Cancel order');
  await expect(figure(page, 'Paid')).toContainText('$400.00');
  await expect
    .poll(async () => (await account.history(customerId)).totals)
    .toMatchObject({ billed: '400.00', paid: '400.00', held: '0.00' });
  expect((await account.read('orders', orderId)).status).toBe('cancelled');
});

test('a first invoice offers the quotation that differs, and completing counts held money', async ({
  page,
  account,
  signIn,
}) => {
  const { id: orderId, customerId } = await account.order({
    lines: [{ description: 'Full day', qty: 1, unitPrice: 3000 }],
    taxRate: 20,
  });
  const { id } = await account.invoice(3000, {
    kind: 'quotation',
    orderId,
    discount: 300,
    dueDate: '2099-01-01',
  });
  await account.edit('documents', id, { status: 'sent' });
  await account.ok('POST', '/payments', {
    customerId,
    amount: 500,
    date: '2027-01-02',
    method: 'cash',
  });
  await signIn(page);
  await openRecord(page, 'orders', orderId);
  await tap(page, 'Create invoice');
  await tap(page, 'Convert the quotation');
  await tap(page, 'Replace the price');
  await pick(page, 'Percentage');
  await tap(page, 'Save');
  await expect(total(page, 'Outstanding')).toContainText('$972.00');

  await tap(page, /^Wedding/);
  await expect(total(page, 'Left to pay')).toContainText('$2,740.00');
  for (const status of ['Shot', 'Editing', 'Delivered', 'Completed']) {
    await tap(page, `Advance to ${status}`);
  }
  await expect(dialog(page, 'Complete this order?')).toContainText(
    'You hold $500.00 of theirs, not yet used. With that, $2,740.00 is left to pay.',
  );
  await tap(page, 'Invoice it first');
  await expect(figure(page, 'Total')).toContainText('$2,268.00');
});

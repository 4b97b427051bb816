import type { Page } from '@playwright/test';
import { linesOf } from '../support/ApiClient';
import {
  button,
  choose,
  dialog,
  expectTotals,
  field,
  figure,
  fill,
  goBack,
  openCustomer,
  openRecord,
  openTab,
  shown,
  tap,
} from './support/screens';
import { sharePaper } from './support/sharePaper';
import { expect, test } from './support/test';

async function startOrder(page: Page, title: string, fromCatalogue: RegExp) {
  await openTab(page, 'Orders');
  await tap(page, 'New order');
  await page.getByRole('radio', { name: 'Existing customer' }).click();
  await tap(page, 'Customer: Choose');
  await tap(dialog(page, 'Customer'), 'Asha Rao');
  await fill(page, { Title: title });
  await tap(page, 'From catalogue');
  await tap(dialog(page, 'Catalogue'), fromCatalogue);
}

test('check 2: a package sets revenue and cost, and an expense comes off the profit', async ({
  page,
  account,
  signIn,
}) => {
  const service = async (name: string, price: number, cost: number) => ({
    catalogItemId: (
      await account.create('catalog', { type: 'service', name, price, cost })
    ).id,
    qty: 1,
  });
  await account.create('packages', {
    name: 'Both',
    price: 700,
    items: [await service('A', 500, 100), await service('B', 300, 50)],
  });
  await account.customer();
  await signIn(page);
  await startOrder(page, 'Portraits', /^Both/);
  await tap(page, 'Save');
  await expect(figure(page, 'Revenue')).toContainText('$700.00');
  await expect(figure(page, 'Cost')).toContainText('$150.00');
  await tap(page, 'Add expense');
  await expect(shown(page, /lines already cost \$150\.00/)).toBeVisible();
  await fill(page, { Amount: '50', Category: 'Travel' });
  await tap(page.getByRole('dialog'), /^Save/);
  await expect(figure(page, 'Profit')).toContainText('$500.00');
});

test('three prints in a package of 1,000 are shown, assigned and ticked as one, and copied to another day', async ({
  page,
  account,
  signIn,
}) => {
  const print = await account.create('catalog', {
    type: 'deliverable',
    kind: 'print',
    name: 'Print',
    price: 100,
  });
  await account.create('packages', {
    name: 'Wall set',
    price: 1000,
    items: [{ catalogItemId: print.id, qty: 3 }],
  });
  await account.customer();
  await signIn(page);
  await startOrder(page, 'Hallway', /^Wall set/);
  await expect(figure(page, 'Total')).toContainText('$1,000.00');

  await expect(shown(page, '3 × Print')).toBeVisible();
  await tap(page, 'Add event');
  await tap(page, /^Type, end/);
  await fill(page, {
    'Event type': 'Party',
    Date: '2099-06-06',
    'Start time': '20:00',
    'End time': '01:00',
    Location: 'Old mill',
  });
  await page.getByRole('checkbox', { name: 'Print' }).click();
  await expect(shown(page, '5 hours, ending the next day')).toBeVisible();
  await tap(page, 'Save');

  await expect(figure(page, 'Revenue')).toContainText('$1,000.00');
  await expect(
    shown(page, /6 Jun 2099, 8:00.PM to Sun 7 Jun 2099, 1:00.AM\s+Old mill/),
  ).toBeVisible();
  const stored = async () => (await account.sync()).changes.orders.items;
  await expect.poll(stored).toHaveLength(1);
  const [order] = await stored();
  expect(order?.events[0]?.assignedLineIds).toEqual([
    order?.lines[0]?.id,
    order?.lines[1]?.id,
  ]);
  await expect(shown(page, '3 × about $333.33 · Wall set')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Print delivered' }).click();
  await expect
    .poll(stored)
    .toMatchObject([{ lines: [{ delivered: true }, { delivered: true }] }]);

  await tap(page, 'Copy order');
  await page.getByRole('radio', { name: 'Existing customer' }).click();
  await expect(shown(page, /^This overlaps Hallway/)).toBeVisible();
  await fill(page, { Date: '2099-07-04', 'Start time': '18:30' });
  await tap(page, 'Change its lines');
  await expect(field(page, 'Price')).toHaveCount(2);
  await tap(page, /^Discount/);
  await fill(page, { Discount: '2000' });
  await tap(page, /^Discount/);
  await tap(page, 'Save');
  await expect(shown(page, /^The discount cannot be more/)).toBeVisible();
  await fill(page, { Discount: '100' });
  await tap(page, 'Save');
  await expect(
    shown(page, /4 Jul 2099, 6:30.PM to 11:30.PM\s+Old mill/),
  ).toBeVisible();
  await expect(figure(page, 'Revenue')).toContainText('$900.00');
  await expect(page.getByRole('checkbox')).not.toBeChecked();
  await tap(page, /^Asha Rao/);
  await tap(page, 'Show 2 later shoots');
  await expect(button(page, /6 Jun 2099.*Old mill/)).toBeVisible();
});

test('check 4: a quotation converts to a numbered invoice with its tax', async ({
  page,
  account,
  signIn,
}) => {
  const quotation = await account.invoice(1000, {
    kind: 'quotation',
    dueDate: '2099-01-01',
    taxRate: 10,
  });
  await signIn(page);
  await openRecord(page, 'documents', quotation.id);
  await choose(page, 'Mark as declined');
  await expect(shown(page, /^Declined$/)).toBeVisible();
  await tap(page, 'Convert to invoice');
  await tap(page, 'Save');
  const number = `INV-${new Date().getUTCFullYear()}-0001`;
  await expect(page.getByRole('heading', { name: number })).toBeVisible();
  await expectTotals(page, '1,100 / 0 / 1,100');
  expect((await account.sync()).changes.documents.items).toContainEqual(
    expect.objectContaining({
      number,
      total: '1100.00',
      sourceQuotationId: quotation.id,
    }),
  );
  await goBack(page);
  await expect(shown(page, /^Accepted$/)).toBeVisible();
  await expect(button(page, 'Convert to invoice')).toHaveCount(0);
});

test('check 6: sharing a draft opens its paper and marks it sent', async ({
  page,
  account,
  signIn,
}) => {
  const invoice = await account.invoice(1000);
  await signIn(page);
  await openRecord(page, 'documents', invoice.id);
  expect((await sharePaper(page)).text).toContain(`${invoice.number}`);
  await expect(shown(page, /^Sent$/)).toBeVisible();
  await expect
    .poll(async () => (await account.read('documents', invoice.id)).status)
    .toBe('sent');
});

test('check 7: the step to Completed warns of a line that is not delivered', async ({
  page,
  account,
  signIn,
}) => {
  const { id } = await account.order({ status: 'booked', lines: linesOf(0) });
  for (const status of ['shot', 'editing'])
    await account.edit('orders', id, { status });
  await signIn(page);
  await openRecord(page, 'orders', id);
  await tap(page, 'Advance to Delivered');
  await tap(page, 'Advance to Completed');
  const warning = dialog(page, 'Complete this order?');
  await expect(warning).toContainText('1 line not yet delivered.');
  await tap(warning, 'Cancel');
  await expect(
    page.getByRole('img', { name: 'Status: Delivered' }),
  ).toBeVisible();

  await page.getByRole('checkbox', { name: 'Photography delivered' }).click();
  await expect(page.getByRole('checkbox')).toBeChecked();
  await tap(page, 'Advance to Completed');
  await expect(
    page.getByRole('img', { name: 'Status: Completed' }),
  ).toBeVisible();
});

test('after a retainer only the rest is invoiced, also once the order is deleted', async ({
  page,
  account,
  signIn,
}) => {
  const { id: orderId } = await account.order({ lines: linesOf(3000) });
  await account.invoice(3000, {
    orderId,
    kind: 'quotation',
    taxRate: 10,
    dueDate: '2099-01-01',
  });
  await account.invoice(900, { orderId, taxRate: 10 });
  await signIn(page);
  await openCustomer(page, 'Asha Rao');
  await openTab(page, 'Orders');
  await tap(page, /^Wedding/);
  await tap(page, 'Create invoice');
  await expect(field(page, 'Price with tax')).toHaveValue('2310.00');
  await goBack(page);

  await choose(page, 'Delete order');
  await tap(page, 'Delete');
  await expect(shown(page, 'No orders yet')).toBeVisible();
  await expectTotals(page, '990 / 0 / 990');
  await openTab(page, 'Invoices');
  await tap(page, /^QUO-/);
  await tap(page, 'Convert to invoice');
  await expect(field(page, 'Price with tax')).toHaveValue('2310.00');
});

test('the invoice editor marks each field at fault and keeps the rest', async ({
  page,
  account,
  signIn,
}) => {
  const { id } = await account.order({ lines: linesOf(500) });
  await signIn(page);
  await openRecord(page, 'orders', id);
  await tap(page, 'Create invoice');
  await fill(page, { Quantity: '1.5', Discount: 'half', Notes: 'Thank you' });
  await tap(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText([
    /whole number/,
    /plain number/,
  ]);
  await fill(page, { Quantity: '2', Discount: '1001' });
  await tap(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText(
    'The discount cannot be more than the lines.',
  );
  await fill(page, { Discount: '', 'Due date': '2001-01-01' });
  await tap(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText(
    'This cannot be before the issue date.',
  );
  await expect(field(page, 'Notes')).toHaveValue('Thank you');
});

test('the list finds an order by its title or its customer', async ({
  page,
  account,
  signIn,
}) => {
  await account.order();
  await account.order({
    title: 'Headshots',
    customerId: (await account.customer({ name: 'Zoë Hill' })).id,
  });
  await signIn(page);
  await openTab(page, 'Orders');
  for (const [search, title] of [
    ['zoe', /Headshots/],
    ['WEDD', /Wedding/],
  ] as const) {
    await fill(page, { 'Search orders': search });
    await expect(button(page, /Enquiry/)).toHaveText([title]);
  }
});

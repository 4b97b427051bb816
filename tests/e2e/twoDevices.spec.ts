import type { Page } from '@playwright/test';
import { expectAccessible } from './support/expectAccessible';
import {
  button,
  expectTotals,
  field,
  fill,
  goBack,
  openCustomer,
  openRecord,
  recordPayment,
  shown,
  tap,
} from './support/screens';
import { expect, test } from './support/test';

async function reconnect(phone: Page) {
  const pulled = phone.waitForResponse(/\/sync\?/);
  await phone.context().setOffline(false);
  await pulled;
}

test('a tick made offline leaves the lines that another device added and raised', async ({
  page,
  account,
  signIn,
  newPhone,
}) => {
  const { id } = await account.order({
    lines: [
      { description: 'Day', qty: 1, unitPrice: 300 },
      { description: 'Prints', qty: 1, unitPrice: 100 },
      { description: 'Album', qty: 1, unitPrice: 200 },
    ],
  });
  const other = await newPhone();
  for (const phone of [page, other]) {
    await signIn(phone);
    await openRecord(phone, 'orders', id);
  }
  const tick = page.getByRole('checkbox', { name: 'Prints delivered' });
  await tick.waitFor();
  await page.context().setOffline(true);

  await tap(other, 'Edit');
  await fill(other, { Price: '250' });
  await tap(other, 'Add line');
  await fill(other, { Description: 'Film', Price: '800' });
  await tap(other, 'Save');
  const lines = async () => (await account.read('orders', id)).lines;
  await expect.poll(lines).toHaveLength(4);

  await tick.click();
  await expect(tick).toBeChecked();
  await reconnect(page);
  await expect(shown(page, '$1,450.00').first()).toBeVisible();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(1);
  expect((await lines()).filter(({ delivered }) => delivered)).toMatchObject([
    { description: 'Prints' },
  ]);
});

test('of two offline notes the later stands, and both devices show the other', async ({
  page,
  account,
  signIn,
  newPhone,
}) => {
  const { id } = await account.customer();
  const other = await newPhone();
  for (const [phone, notes] of [
    [page, 'Prefers mornings'],
    [other, 'Call after six'],
  ] as const) {
    await signIn(phone);
    await openCustomer(phone, 'Asha Rao');
    await phone.context().setOffline(true);
    await tap(phone, 'Edit');
    await fill(phone, { Notes: notes });
    await tap(phone, 'Save');
    await goBack(phone);
  }
  await reconnect(other);
  await reconnect(page);
  await other.reload();

  for (const phone of [page, other]) {
    await tap(phone, 'Two devices: 1 change to review');
    await expect(shown(phone, 'Two devices changed this: Notes')).toBeVisible();
    await expect(shown(phone, 'Prefers mornings')).toBeVisible();
  }
  await expectAccessible(other);
  const notes = async () => (await account.read('customers', id)).notes;
  expect(await notes()).toBe('Call after six');

  await tap(other, 'Use the other');
  await expect.poll(notes).toBe('Prefers mornings');
  await tap(page, 'Sync now');
  await expect(shown(page, 'Two devices changed this')).toHaveCount(0);
});

test('a refused transfer is one card, and is corrected in its form', async ({
  page,
  account,
  signIn,
}) => {
  const first = await account.invoice(1000);
  const second = await account.invoice(500, { orderId: first.orderId });
  await signIn(page);
  await openCustomer(page, 'Asha Rao');
  await page.context().setOffline(true);
  await recordPayment(page, '1500');
  await expectTotals(page, '1,500 / 1,500 / 0');
  await account.payment(second.id, 500);
  await reconnect(page);
  await expectTotals(page, '1,500 / 500 / 1,000');

  await tap(page, 'Review');
  await expect(shown(page, /^Asha Rao · Wedding · INV/)).toBeVisible();
  await expect(shown(page, 'Amount: $1,500.00')).toHaveCount(1);
  await tap(page, 'Correct');
  await expect(field(page, 'Amount')).toHaveValue(/^1,?500/);
  await fill(page, { Amount: '1000' });
  await tap(page, 'Save payment');
  await expect(shown(page, 'The server has refused nothing.')).toBeVisible();
  await expect
    .poll(() => account.totals(first.customerId))
    .toBe('1500.00 / 1500.00 / 0.00');
});

test('an order whose customer was deleted opens in its form, and goes to another', async ({
  page,
  account,
  signIn,
}) => {
  const gone = await account.customer();
  const { id } = await account.customer({ name: 'Ben Hill' });
  await signIn(page);
  await openCustomer(page, 'Asha Rao');
  await page.context().setOffline(true);
  await tap(page, 'New order');
  await fill(page, { Title: 'Family' });
  await tap(page, 'Save');
  await expect(button(page, 'Edit')).toBeVisible();
  await account.remove('customers', gone.id);
  await reconnect(page);

  await tap(page, 'Review');
  await expect(shown(page, 'Asha Rao · Family')).toBeVisible();
  await expect(button(page, 'Retry')).toHaveCount(0);
  await tap(page, 'Correct');
  await expect(field(page, 'Title')).toHaveValue('Family');
  await tap(page, /^Customer/);
  await tap(page.getByRole('dialog'), /^Ben Hill/);
  await tap(page, 'Save');
  await expect(shown(page, 'The server has refused nothing.')).toBeVisible();
  await expect
    .poll(async () => (await account.sync()).changes.orders.items)
    .toMatchObject([{ title: 'Family', customerId: id }]);
});

test('an edit of a deleted order shows on the other device, where one tap brings it back', async ({
  page,
  account,
  signIn,
  newPhone,
}) => {
  const { id } = await account.order();
  await signIn(page);
  await openRecord(page, 'orders', id);
  await page.context().setOffline(true);
  await tap(page, 'Edit');
  await fill(page, { Title: 'Elopement' });
  await tap(page, 'Save');
  await expect(button(page, 'Edit')).toBeVisible();
  await account.remove('orders', id);
  const shared = page.waitForResponse(/\/sync\/lost-edits/);
  await reconnect(page);
  await shared;

  const other = await newPhone();
  await signIn(other);
  await tap(other, /^Two devices/);
  await expect(shown(other, 'Asha Rao · Elopement')).toBeVisible();
  await expect(other.getByText('Title: Elopement')).toBeVisible();
  await tap(other, 'Bring it back');
  await expect(button(other, 'Bring it back')).toHaveCount(0);
  await expect
    .poll(async () => (await account.sync()).changes)
    .toMatchObject({
      orders: { items: [{ title: 'Elopement' }] },
      clashes: { items: [] },
    });
});

test('an edit of a deleted transfer shows whole on both devices, and comes back whole', async ({
  page,
  account,
  signIn,
  newPhone,
}) => {
  const { id, customerId } = await account.invoice(1000);
  const transferId = crypto.randomUUID();
  const rows = [
    await account.payment(id, 600, { transferId, reference: 'Deposit' }),
    await account.payment(id, 25, { transferId, kind: 'tip' }),
  ];
  await signIn(page);
  await openRecord(page, 'customers', customerId);
  await tap(page, /Deposit/);
  await page.context().setOffline(true);
  await tap(page, 'Edit payment');
  await fill(page, { Amount: '725' });
  await tap(page, 'Save payment');
  await expect(field(page, 'Amount')).toHaveCount(0);
  for (const row of rows) await account.remove('payments', row.id);
  const shared = page.waitForResponse(/\/sync\/lost-edits/);
  await reconnect(page);
  await shared;

  const other = await newPhone();
  await signIn(other);
  await tap(other, /^Two devices/);
  await page.goto('/app/sync');
  for (const phone of [other, page]) {
    await expect(phone.getByText('Amount: $725.00')).toBeVisible();
  }
  await tap(page, 'Bring it back');
  await expect(button(page, /^(Discard|Leave deleted)$/)).toHaveCount(0);
  await expect
    .poll(async () => (await account.history(customerId)).totals.paid)
    .toBe('700.00');
});

test('a payment that two devices recorded is received once, by the card’s main action', async ({
  page,
  account,
  signIn,
  newPhone,
}) => {
  const { customerId } = await account.invoice(1100);
  const other = await newPhone();
  for (const phone of [other, page]) {
    await signIn(phone);
    await openCustomer(phone, 'Asha Rao');
    await phone.context().setOffline(true);
    await recordPayment(phone, '1100');
    await expectTotals(phone, '1,100 / 1,100 / 0');
  }
  await reconnect(other);
  await reconnect(page);

  await expect(
    shown(page, 'Not saved. Already recorded on another device.'),
  ).toBeVisible();
  await tap(page, 'Review');
  await expect(button(page, 'They paid twice')).toBeVisible();
  await expect(button(page, /^(Correct|Retry)$/)).toHaveCount(0);
  await tap(page, 'Discard this one');
  await expect(shown(page, 'The server has refused nothing.')).toBeVisible();
  expect((await account.history(customerId)).totals).toMatchObject({
    paid: '1100.00',
    held: '0.00',
  });
});

test('a deposit is kept when its customer was deleted, and a customer added twice is merged', async ({
  page,
  account,
  signIn,
}) => {
  const gone = await account.customer();
  await signIn(page);
  await openCustomer(page, 'Asha Rao');
  await page.context().setOffline(true);
  await recordPayment(page, '500');
  await expect(field(page, 'Amount')).toHaveCount(0);
  await account.remove('customers', gone.id);
  await reconnect(page);

  await tap(page, 'Review');
  await page.context().setOffline(true);
  const { id } = await account.customer({ phone: '555 0100' });
  await tap(page, 'Correct');
  await tap(page, 'Add Asha Rao again');
  await expect(field(page, 'Amount')).toHaveValue(/^500/);
  await tap(page, 'Save payment');
  await expect(shown(page, 'The server has refused nothing.')).toBeVisible();
  await reconnect(page);

  await expect(shown(page, /each added this customer/)).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'Merge');
  await tap(page.getByRole('dialog'), /^Merge/);
  await expect(shown(page, /each added this customer/)).toHaveCount(0);
  await expect
    .poll(async () => (await account.history(id)).totals.held)
    .toBe('500.00');
});

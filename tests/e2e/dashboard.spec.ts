import type { Page } from '@playwright/test';
import type { ApiClient } from '../support/ApiClient';
import { expectAccessible } from './support/expectAccessible';
import { saveSheet } from './support/saveSheet';
import { button, fill, openTab, tap } from './support/screens';
import { expect, test } from './support/test';

test.beforeEach(({ page }) => page.clock.setSystemTime('2027-03-15T09:00Z'));

const tile = (page: Page, label: string) =>
  button(page, new RegExp(`^${label}, `));

async function expectTiles(page: Page, figures: Record<string, string>) {
  for (const [label, figure] of Object.entries(figures)) {
    await expect(
      tile(page, label).getByText(figure, { exact: true }),
    ).toBeVisible();
  }
}

async function send(account: ApiClient, amount: number, fields = {}) {
  const { id } = await account.invoice(amount, fields);
  return account.edit('documents', id, { status: 'sent' });
}

test('check 1: a new account has no customers, zeros, and a prompt for its first service', async ({
  app,
}) => {
  await openTab(app, 'Customers');
  await expect(app.getByText('No customers yet')).toBeVisible();
  await openTab(app, 'Dashboard');
  await expectTiles(app, {
    'Revenue collected': '$0.00',
    Expenses: '$0.00',
    Profit: '$0.00',
    Outstanding: '$0.00',
    Upcoming: '0',
  });

  await tap(app, 'Add your first service');
  await fill(app, { Name: 'Portrait hour', Price: '150' });
  await saveSheet(app);
  await expect(button(app, /Portrait hour.*\$150\.00/)).toBeVisible();
  await app.goBack();
  await expect(tile(app, 'Profit')).toBeVisible();
  await expect(button(app, 'Add your first service')).toBeHidden();
});

test('the figures follow the period, and each tile opens what adds up to it', async ({
  page,
  account,
  signIn,
}) => {
  const calledOff = await send(account, 3000);
  await account.payment(calledOff.id, 1000, { date: '2027-03-10' });
  await account.payment(calledOff.id, 2000, { kind: 'credit' });
  await account.payment(calledOff.id, 400, {
    kind: 'refund',
    credited: true,
    date: '2027-04-02',
  });
  const hidden = await send(account, 2000);
  await account.payment(hidden.id, 1500, { date: '2027-02-01' });
  await account.remove('customers', hidden.customerId);
  await signIn(page);

  await expectTiles(page, { Profit: '$1,000.00', Outstanding: '$500.00' });
  await openTab(page, 'Quarter');
  await expectTiles(page, { 'Revenue collected': '$2,500.00' });
  await openTab(page, 'Year');
  await expectTiles(page, { Profit: '$2,100.00', Outstanding: '$500.00' });
  await expect(
    page.getByRole('img', { name: /^Cash flow/ }),
  ).toHaveAccessibleName(/March 2027: \$1,000\.00; April 2027: -\$400\.00/);
  await expectAccessible(page);
  await openTab(page, 'By week');
  await tap(page, 'Show figures');
  await expect(page.getByTestId('figure-29 Mar to 4 Apr')).toContainText(
    '-$400.00',
  );

  await tile(page, 'Revenue collected').click();
  await expect(page.getByTestId('figure-Revenue collected')).toContainText(
    '$2,100.00',
  );
  await expect(button(page, /Asha Rao/)).toHaveCount(3);
  await page.goBack();

  await tile(page, 'Outstanding').click();
  for (const label of ['Outstanding today', 'Of which from hidden customers']) {
    await expect(page.getByTestId(`figure-${label}`)).toContainText('$500.00');
  }
  await expectAccessible(page);
  await tap(page, /INV-/);
  await expect(page).toHaveURL(new RegExp(`/documents/${hidden.id}`));
});

test('an expense without an order is added, corrected and deleted from its tile', async ({
  app,
  account,
}) => {
  await tile(app, 'Expenses').click();
  await tap(app, 'Add expense');
  await fill(app, { Amount: '1,200', Category: 'Lens' });
  await expectAccessible(app);
  await saveSheet(app);
  await tap(app, /Lens/);
  await fill(app, { Amount: '950.5' });
  await saveSheet(app);
  await expect
    .poll(async () => (await account.ok('GET', '/expenses')).items)
    .toMatchObject([{ amount: '950.50', date: '2027-03-15', orderId: null }]);

  await app.goBack();
  await expectTiles(app, { Expenses: '$950.50', Profit: '-$950.50' });
  await tile(app, 'Profit').click();
  await tap(app, /Lens/);
  await tap(app, 'Delete expense');
  await tap(app, 'Delete');
  await expect(app.getByTestId('figure-Profit')).toHaveText('Profit$0.00');
});

test('each kind of pending action, and a booking, opens its record', async ({
  page,
  account,
  signIn,
}) => {
  const album = await account.create('catalog', {
    type: 'deliverable',
    name: 'Linen album',
    price: 400,
  });
  const order = await account.order({
    status: 'booked',
    events: [{ startsAt: '2027-03-20T10:00:00Z' }],
    lines: [
      { catalogItemId: album.id, description: 'Album', qty: 1, unitPrice: 400 },
    ],
  });
  const overdue = await send(account, 100, { dueDate: '2027-01-20' });
  for (const amount of [1, 2, 3]) await send(account, amount);
  const draft = await account.invoice(200);
  const quotation = await send(account, 300, { kind: 'quotation' });
  await signIn(page);

  for (const [name, id] of Object.entries({
    'Overdue invoices': overdue.id,
    'Not sent, and past due': draft.id,
    'Events in the next 7 days': order.id,
    'Awaiting a reply': quotation.id,
    'Not yet delivered': order.id,
  })) {
    await page
      .getByRole('group', { name })
      .getByRole('button', { name: /Asha Rao/ })
      .first()
      .click();
    await expect(page).toHaveURL(new RegExp(id));
    await page.goBack();
  }

  // Six lists share the room, so each shows two.
  await expect(
    page
      .getByRole('group', { name: 'Overdue invoices' })
      .getByText(/overdue ·/),
  ).toHaveCount(2);
  await tap(page, 'See all 4');
  await expect(button(page, /^Asha Rao.*INV-/)).toHaveCount(4);
  await page.goBack();
  await expectTiles(page, { Upcoming: '1', 'Next 30 days': '1' });
  await tile(page, 'Upcoming').click();
  await tap(page, /^Wedding/);
  await expect(page).toHaveURL(new RegExp(order.id));
});

test('the largest amounts fit the narrowest phone', async ({
  page,
  account,
  signIn,
}) => {
  const [amount, date] = [1_250_000_000, '2027-03-02'];
  await account.payment((await send(account, 2 * amount)).id, amount, { date });
  await account.create('expenses', { amount: 2 * amount, category: 'A', date });
  await page.setViewportSize({ width: 320, height: 640 });
  await signIn(page);

  const figures = page.getByRole('button').getByText(/^-?\$[\d,]{13}\.00$/);
  await expect(figures.nth(3)).toBeVisible();
  for (const figure of await figures.all()) {
    const lines = await figure.evaluate((element) => {
      const range = element.ownerDocument.createRange();
      range.selectNodeContents(element);
      return [...range.getClientRects()].map(({ right }) => right);
    });
    expect(lines).toHaveLength(1);
    expect(lines[0]).toBeLessThanOrEqual(320 - 16);
  }
});

test('a past period stays in view as its length changes, and takes a new expense', async ({
  app,
}) => {
  const expectPeriod = (name: string) =>
    expect(app.getByRole('heading', { name, exact: true })).toBeVisible();
  for (let month = 0; month < 4; month++) await tap(app, 'Previous month');
  await openTab(app, 'Quarter');
  await expectPeriod('Q4 2026');
  await openTab(app, 'Year');
  await expectPeriod('2026');
  await openTab(app, 'Month');
  await expectPeriod('November 2026');

  await tile(app, 'Expenses').click();
  await tap(app, 'Add expense');
  await fill(app, { Amount: '80', Category: 'Rent' });
  await saveSheet(app);
  await expect(button(app, /Rent.*30 Nov 2026/)).toBeVisible();
});

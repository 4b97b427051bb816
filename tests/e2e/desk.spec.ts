import type { Page } from '@playwright/test';
import { linesOf, type ApiClient } from '../support/ApiClient';
import { expectAccessible } from './support/expectAccessible';
import {
  button,
  dialog,
  expectTotals,
  field,
  fill,
  openRecord,
  shown,
  tap,
} from './support/screens';
import { expect, test } from './support/test';

const DESK = { width: 1440, height: 900 };

/** Asha has every figure that a customer's panel can show. */
async function seed(account: ApiClient) {
  const asha = await account.customer({
    name: 'Asha Rao',
    phone: '+44 20 7946 0958',
    email: 'asha.rao@example.com',
    address: '12 Mill Lane\nBath',
  });
  await account.customer({ name: 'Ben Cole' });
  const order = await account.order({
    customerId: asha.id,
    date: '2026-01-01',
    status: 'booked',
    lines: linesOf(5000),
  });
  const dates = {
    orderId: order.id,
    issueDate: '2026-01-02',
    dueDate: '2026-01-16',
  };
  const invoice = await account.invoice(3000, dates);
  await account.payment(invoice.id, 1000, { date: '2026-02-01' });
  await account.invoice(500, dates);
  await account.create('payments', {
    customerId: asha.id,
    documentId: null,
    amount: '300',
    date: '2026-02-03',
    method: 'cash',
  });
  return asha;
}

const section = (page: Page, name: string) =>
  page.getByRole('navigation').getByRole('tab', { name });

test('a desk keeps the list beside a history, which is a table', async ({
  account,
  signIn,
  newPhone,
}) => {
  await seed(account);
  const page = await newPhone({ viewport: DESK });
  await signIn(page);
  await section(page, 'Customers').click();
  await expect(shown(page, 'Choose a customer')).toBeVisible();

  await button(page, /^Asha Rao/).press('Enter');
  await expect(page.getByTestId('table-head')).toHaveText(
    'DateDetailsBilledReceivedBalance',
  );
  await expect(
    button(
      page,
      /^2 Jan INV-2026-0001.* Billed \$3,000.00 Balance \$3,000.00$/,
    ),
  ).toBeVisible();
  await expect(
    button(page, /^3 Feb .* Received \$300.00 Balance \$2,200.00$/),
  ).toBeVisible();
  await expect(button(page, /^Asha Rao/)).toHaveAttribute(
    'aria-current',
    'true',
  );
  await page.keyboard.press('Tab');
  await expect(page.getByRole('link', { name: 'Go back' })).toBeFocused();
  await expectAccessible(page);

  await tap(page, 'Record payment');
  await fill(page, { Amount: '200' });
  await page.keyboard.press('Enter');
  await expect(button(page, /^Asha Rao.*\$2,300.00/)).toBeVisible();
  await page.getByRole('tab', { name: 'Owing' }).click();
  await expect(button(page, /^Ben Cole/)).toBeHidden();
  await expectTotals(page, '3,500 / 1,200 / 2,300');
  await page.getByRole('tab', { name: 'All', exact: true }).click();

  // Another customer takes the place of all that is open, so one Back leads to the list.
  await tap(page, /^2 Jan INV-2026-0001/);
  await expect(page).toHaveURL(/documents/);
  await tap(page, /^Ben Cole/);
  await expect(page.getByRole('heading', { name: 'Ben Cole' })).toBeVisible();
  await expect(page).toHaveURL(/customers\/\w/);
  await page.goBack();
  await expect(shown(page, 'Choose a customer')).toBeVisible();
});

test('an address opens beside the list, and typed text outlives resizing and a stray click', async ({
  account,
  signIn,
  newPhone,
}) => {
  const asha = await seed(account);
  const page = await newPhone({ viewport: DESK, colorScheme: 'dark' });
  await signIn(page);
  await openRecord(page, 'customers', asha.id);
  await expect(section(page, 'Customers')).toHaveAttribute(
    'aria-selected',
    'true',
  );
  await expectAccessible(page);

  await tap(page, 'Edit');
  await fill(page, { Name: 'Asha Rao-Cole' });
  await page.setViewportSize({ width: 390, height: 844 });
  await expect(page.getByRole('navigation')).toBeHidden();
  await page.setViewportSize({ width: 1024, height: 768 });
  for (const away of [button(page, /^Ben Cole/), section(page, 'Orders')]) {
    await away.click();
    await tap(page, 'Keep editing');
    await expect(field(page, 'Name')).toHaveValue('Asha Rao-Cole');
  }
  await section(page, 'Orders').click();
  await tap(page, 'Discard');
  await expect(page).toHaveURL(/\/orders$/);
  await expect(button(page, /Asha Rao.*\$5,000.00/)).toBeVisible();
});

test('on a phone the history starts high, whatever the panel shows', async ({
  account,
  app: page,
}) => {
  await openRecord(page, 'customers', (await seed(account)).id);
  await expect(shown(page, /overdue, the oldest/)).toBeVisible();
  await expect(button(page, /^Left to pay/)).toBeVisible();
  const tabs = await page
    .getByRole('tablist', { name: 'History' })
    .boundingBox();
  expect(tabs && tabs.y + tabs.height).toBeLessThan(844 * 0.4);

  await page.setViewportSize({ width: 320, height: 568 });
  await expect(button(page, /Balance \$2,200.00/)).toBeInViewport({ ratio: 1 });
  await tap(page, /^Contact details/);
  await expect(dialog(page, 'Contact details')).toContainText(
    '12 Mill Lane, Bath',
  );
});

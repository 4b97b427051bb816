import type { Locator, Page } from '@playwright/test';
import { CORE_INVOICE, doCoreJob } from '../support/coreJob';
import {
  button,
  dialog,
  expectTotals,
  field,
  openRecord,
  shown,
} from './support/screens';
import { downloadedPdf } from './support/sharePaper';
import { expect, test } from './support/test';

test.use({ hasTouch: true, isMobile: true });

/** One finger, put down on `target` and moved by `dx` and `dy` before it lifts. */
async function drag(page: Page, target: Locator, dx: number, dy: number) {
  const box = await target.boundingBox();
  if (!box) throw new Error('There is nothing to touch');
  const devtools = await page.context().newCDPSession(page);
  const at = (share: number) => [
    {
      x: box.x + box.width / 2 + dx * share,
      y: box.y + box.height / 2 + dy * share,
    },
  ];
  for (const [type, touchPoints] of [
    ['touchStart', at(0)],
    ['touchMove', at(0.5)],
    ['touchMove', at(1)],
    ['touchEnd', []],
  ] as const) {
    await devtools.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [...touchPoints],
    });
  }
}

test('a finger does the core job', async ({ page, account, signIn }) => {
  await account.ok('PATCH', '/me', { businessName: 'Lumen Studio' });
  await signIn(page);
  const invoice = await doCoreJob({
    tap: (name) => button(page, name).tap(),
    openTab: (name) => page.getByRole('tab', { name }).tap(),
    async type(label, text) {
      await field(page, label).tap();
      await page.keyboard.press('ControlOrMeta+a');
      await page.keyboard.insertText(text);
    },
    expectTotals: (totals) => expectTotals(page, totals),
    readPaper: async (action) => (await downloadedPdf(page, action)).text,
  });
  expect(invoice).toMatch(CORE_INVOICE);
});

test('a finger records a payment once, leaves the field as it taps, and can still choose a file', async ({
  page,
  account,
  signIn,
}) => {
  const { customerId } = await account.invoice(1000);
  await signIn(page);
  await openRecord(page, 'customers', customerId);

  await button(page, 'Record payment').tap();
  await expect(dialog(page, 'Record payment')).toBeFocused();
  await field(page, 'Amount').tap();
  await expect(field(page, 'Amount')).toBeFocused();
  await field(page, 'Amount').fill('250');
  await page.getByRole('radio', { name: 'Cash' }).tap();
  await expect(field(page, 'Amount')).not.toBeFocused();
  await expect(field(page, 'Amount')).toHaveValue('250.00');
  await button(page, 'Save payment').tap();
  await expectTotals(page, '1,000 / 250 / 750');
  await expect
    .poll(async () => (await account.ok('GET', '/payments')).items)
    .toMatchObject([{ amount: '250.00', method: 'cash' }]);

  // A browser opens its file chooser only for a real tap.
  await page.goto('/app/customers/import');
  const choosing = page.waitForEvent('filechooser');
  await button(page, /^Choose/).tap();
  await choosing;
});

test('a stepper counts each tap once, and a finger that scrolls or slides off presses nothing', async ({
  page,
  account,
  signIn,
}) => {
  for (let count = 10; count < 40; count++)
    await account.customer({ name: `Client ${count}` });
  await signIn(page);

  await page.getByRole('tab', { name: 'Year' }).tap();
  await button(page, 'Previous year').tap();
  await button(page, 'Previous year').tap();
  await expect(
    shown(page, new RegExp(`^${new Date().getUTCFullYear() - 2}$`)),
  ).toBeVisible();

  await page.getByRole('tab', { name: 'Customers' }).tap();
  await drag(page, button(page, /^Client 12/), 80, 0);
  await drag(page, button(page, /^Client 16/), 0, -200);
  await expect(button(page, /^Client 10/)).not.toBeInViewport();
  await expect(page).toHaveURL(/customers$/);
});

test('a picker that a finger opens shows no focus ring until a key is pressed', async ({
  app: page,
  account,
}) => {
  const { id } = await account.customer();
  await page.goto(`/app/orders/form?customerId=${id}`);
  await button(page, /^Customer:/).tap();
  const focused = dialog(page, 'Customer').locator('button:focus');
  await expect(focused).toHaveCSS('outline-style', 'none');
  await page.keyboard.press('Tab');
  await expect(focused).toHaveCSS('outline-style', 'auto');
});

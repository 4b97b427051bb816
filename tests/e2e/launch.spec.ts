import type { Page } from '@playwright/test';
import { expectTotals, openCustomer } from './support/screens';
import { expect, test } from './support/test';

const NAME = 'Zoë 山田 📷';

/** Reopens the app with the server out of reach, and counts the buckets that the page itself reads. */
async function reopen(page: Page) {
  await page.route(
    ({ pathname }) => !pathname.startsWith('/app/'),
    () => {},
  );
  await page.addInitScript(() => {
    const { get } = IDBObjectStore.prototype;
    const reads: string[] = Object.assign(window, { reads: [] }).reads;
    IDBObjectStore.prototype.get = function (key) {
      if (String(key).includes('/bucket/')) reads.push(String(key));
      return get.call(this, key);
    };
  });
  await page.goto('/app/');
  await openCustomer(page, NAME);
  await expectTotals(page, '1,000 / 0 / 1,000');
  return page.evaluate<number>('reads.length');
}

test.beforeEach(async ({ page, account, signIn }) => {
  const { id: customerId } = await account.customer({ name: NAME });
  const { id: orderId } = await account.order({ customerId });
  await account.invoice(1000, { orderId });
  await signIn(page);
});

test('a launch takes the stored records from its worker', async ({ page }) => {
  expect(await reopen(page)).toBe(0);
});

test('the stored records also open when the worker cannot start', async ({
  page,
  context,
  expectError,
}) => {
  expectError(/linesWorker|ERR_FAILED/);
  await context.route('**/linesWorker*', (route) => route.abort());
  expect(await reopen(page)).toBeGreaterThan(0);
});

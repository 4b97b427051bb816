import type { Locator, Page } from '@playwright/test';
import {
  button,
  choose,
  dialog,
  field,
  fill,
  openCustomer,
  openRecord,
  openTab,
  shown,
  tap,
} from './support/screens';
import { expect, test } from './support/test';

/** Two taps on one spot, the second as soon as `ready` has taken the first one's place. */
async function doubleTap(page: Page, target: Locator, ready: Locator) {
  const { x = 0, y = 0, height = 0 } = (await target.boundingBox()) ?? {};
  const spot = [x + 30, y + height / 2] as const;
  // With the page's clock stopped, the second tap is quick however slow this machine is.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  await page.mouse.click(...spot);
  await ready.waitFor();
  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });
  await page.clock.resume();
}

test('a double tap on Advance moves an order one step, and selects no text', async ({
  page,
  account,
  signIn,
}) => {
  const { id } = await account.order();
  await page.clock.install();
  await signIn(page);
  await openRecord(page, 'orders', id);
  await doubleTap(
    page,
    button(page, 'Advance to Booked'),
    button(page, 'Advance to Shot'),
  );
  expect(await page.evaluate('getSelection().type')).not.toBe('Range');
  await tap(page, 'Advance to Shot');
  await tap(page, 'Dismiss');
  await expect
    .poll(async () => (await account.read('orders', id)).status)
    .toBe('shot');
  await expect(button(page, 'Advance to Editing')).toBeVisible();
});

test("the browser's Back asks before typed text is lost, and closes a sheet or dialog first", async ({
  page,
  account,
  signIn,
}) => {
  await account.customer();
  await signIn(page);
  await openCustomer(page, 'Asha Rao');
  await tap(page, 'Statement');
  await page.goBack();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await choose(page, 'Delete');
  await dialog(page, 'Delete Asha Rao?').waitFor();
  await page.goBack();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await tap(page, 'Edit');
  await fill(page, { Address: '1 Mill Lane' });
  await page.goBack();
  await tap(page, 'Keep editing');
  await expect(field(page, 'Address')).toHaveValue('1 Mill Lane');
  await page.goBack();
  await tap(page, 'Discard');
  await expect(button(page, 'Statement')).toBeVisible();
  await page.goBack();
  await expect(field(page, 'Search customers')).toBeVisible();
});

test('an error on a picker shows beside Save, and a two-day event keeps its length when moved', async ({
  page,
  account,
  signIn,
}) => {
  const { id } = await account.order({
    events: [
      { startsAt: '2099-06-19T14:00:00Z', endsAt: '2099-06-20T18:00:00Z' },
    ],
  });
  await signIn(page);
  await openRecord(page, 'orders', id);
  await tap(page, 'Edit');
  await fill(page, { Date: '2099-05-15' });
  await expect(field(page, 'End date, if a later day')).toHaveValue(
    '2099-05-16',
  );
  await tap(page, 'Add event');
  await tap(page, 'Save');
  await expect(shown(page, 'Not saved. Choose a date.')).toBeInViewport();
});

test('a search that only a hidden customer matches says so', async ({
  page,
  account,
  signIn,
}) => {
  await account.remove('customers', (await account.invoice(100)).customerId);
  await signIn(page);
  await openTab(page, 'Customers');
  await fill(page, { 'Search customers': 'asha' });
  await expect(shown(page, '1 hidden customer matches')).toBeVisible();
  await tap(page, 'Show');
  await expect(button(page, /^Asha Rao/)).toBeVisible();
});

test('a list under another screen keeps only the rows that were in sight', async ({
  page,
  account,
  signIn,
}) => {
  for (let n = 100; n < 220; n++)
    await account.customer({ name: `Client ${n}` });
  await signIn(page);
  await openCustomer(page, 'Client 100');
  await tap(page, 'New order');
  await field(page, 'Title').waitFor();
  expect(await page.getByText(/^Client \d+$/).count()).toBeLessThan(60);
});

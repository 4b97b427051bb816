import type { Page } from '@playwright/test';
import { linesOf } from '../support/ApiClient';
import {
  button,
  dialog,
  expectTotals,
  field,
  figure,
  fill,
  openCustomer,
  openRecord,
  openTab,
  shown,
  tap,
} from './support/screens';
import { downloadedPdf } from './support/sharePaper';
import { expect, test } from './support/test';

const API = /^(?!.*\/app\/)/;

/** Holds back the matching requests until the returned function is called. */
async function stall(page: Page, address: RegExp) {
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route(address, (route) => released.then(() => route.continue()));
  return release;
}

test('Next numbers opens before the server answers, and keeps what is typed as the connection comes and goes', async ({
  app: page,
  context,
  account,
  expectError,
}) => {
  expectError(/numbering/);
  const opener = button(page, /^Next numbers/);
  const sheet = dialog(page, /^Next numbers in/);
  const invoice = field(page, 'Next invoice number');
  await openTab(page, 'Settings');

  await page.route(/\/numbering\?/, (route) => route.fulfill({ status: 503 }));
  await opener.press('Enter');
  await expect(sheet.getByRole('alert')).toContainText('(503)');
  const answer = await stall(page, /\/numbering\?/);
  await button(sheet, 'Retry').press('Enter');
  await expect(shown(page, 'Asking the server…')).toBeVisible();
  answer();
  await expect(invoice).toHaveValue('1');
  await expect(sheet).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(opener).toBeFocused();

  await page.unrouteAll();
  await context.setOffline(true);
  await opener.press('Enter');
  await expect(button(sheet, 'Retry')).toBeVisible();
  await context.setOffline(false);
  await fill(page, { 'Next invoice number': '413' });

  await context.setOffline(true);
  await button(sheet, 'Save').press('Enter');
  await button(page, 'Set them').press('Enter');
  await expect(button(page.getByRole('status'), 'Retry')).toBeVisible();
  await expect(invoice).toHaveValue('413');
  await context.setOffline(false);
  await button(sheet, 'Save').press('Enter');
  await button(page, 'Set them').press('Enter');
  await expect(shown(page, 'The next numbers are set.')).toBeVisible();
  expect((await account.ok('GET', '/numbering')).invoice).toMatch(/-0413$/);
});

test('Share says that it waits for a new invoice’s number, and shares once however often it is tapped', async ({
  page,
  account,
  signIn,
}) => {
  const { id } = await account.order({ lines: linesOf(100) });
  await signIn(page);
  await openRecord(page, 'orders', id);
  await tap(page, 'Create invoice');
  const answer = await stall(page, API);
  await tap(page, 'Save');
  await tap(page, 'Share');
  await expect(page.getByRole('status')).toContainText('to number this');
  await tap(page, 'Share');

  let downloads = 0;
  page.on('download', () => downloads++);
  expect((await downloadedPdf(page, answer)).text).toMatch(/INV-\d{4}-0001/);
  await expect(page.getByRole('status')).toContainText('Marked as sent.');
  expect(downloads).toBe(1);
});

test.describe('by touch', () => {
  test.use({ hasTouch: true, isMobile: true });

  test('a tick, a save and a share act while the server says nothing, and reach another device when it does', async ({
    page,
    account,
    signIn,
    newPhone,
  }) => {
    test.slow();
    const { id } = await account.order({
      lines: [{ description: 'Prints', qty: 1, unitPrice: 1000 }],
    });
    await signIn(page);
    await openRecord(page, 'orders', id);
    await button(page, 'Create invoice').tap();
    await fill(page, { 'Tax rate (%)': '10%' });
    await expect(figure(page, 'Total')).toContainText('$1,100.00');
    await button(page, 'Save').tap();
    await expect(shown(page, /^INV-/).first()).toBeVisible();

    const answer = await stall(page, API);
    const { text } = await downloadedPdf(page, () =>
      button(page, 'Share').tap(),
    );
    expect(text).toContain('$1,100.00');
    await button(page, 'Record payment').tap();
    await fill(page, { Amount: '400' });
    // A tap leaves nothing with the focus.
    await page.getByRole('radio', { name: 'Cash' }).tap();
    await page.keyboard.press('Escape');
    await button(dialog(page, /^Discard/), 'Keep editing').tap();
    await button(page, 'Save payment').tap();
    await expectTotals(page, '1,100 / 400 / 700');

    await page.getByRole('link', { name: 'Go back' }).tap();
    const tick = page.getByRole('checkbox', { name: 'Prints delivered' });
    await tick.tap();
    await expect(tick).toBeChecked();
    await button(page, 'Edit').tap();
    await fill(page, { Title: 'Wedding in June' });
    await button(page, 'Save').tap();
    await expect(shown(page, 'Wedding in June').first()).toBeVisible();
    expect((await account.ok('GET', '/payments')).items).toEqual([]);

    answer();
    await expect
      .poll(() => account.read('orders', id))
      .toMatchObject({
        title: 'Wedding in June',
        lines: [{ delivered: true }],
      });
    const other = await newPhone();
    await signIn(other);
    await openCustomer(other, 'Asha Rao');
    await expectTotals(other, '1,100 / 400 / 700');
  });
});

import type { Page } from '@playwright/test';
import { monthOfPayments } from '../support/monthOfPayments';
import { expectAccessible } from './support/expectAccessible';
import { button, dialog, fill, shown, tap } from './support/screens';
import { expect, test } from './support/test';

async function pick(page: Page, csv: string | Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await tap(page, /^Choose (a|another) file$/);
  await (
    await chooser
  ).setFiles({
    name: 'january.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(csv),
  });
}

test('a month’s fourteen payments are recorded in at most twenty taps, and never twice', async ({
  page,
  account,
  signIn,
}) => {
  const { customerIds, csv } = await monthOfPayments(account);
  await page.clock.install({ time: '2027-01-31T12:00:00Z' });
  await signIn(page);
  let taps = 0;
  await page.exposeFunction('countTap', () => taps++);
  await page.evaluate(
    "addEventListener('pointerdown', () => countTap(), true)",
  );

  await page.getByRole('tab', { name: 'Customers' }).click();
  await tap(page, 'More for all customers');
  await tap(page, /^Bank statement/);
  await pick(page, csv);
  await page.getByRole('checkbox', { name: /C MARSH/ }).click();
  await expectAccessible(page);
  await page.getByRole('checkbox', { name: /PAYPAL/ }).click();
  await tap(page, /STRIPE/);
  await dialog(page, 'Whose payment is it?').getByText('Ida Nyström').click();
  await fill(page, { Amount: '800' });
  await tap(page, 'Save payment');
  await button(page, /^Record 13 payments/).dblclick();
  await expect(shown(page, '13 payments recorded.')).toBeVisible();
  expect(taps).toBeLessThanOrEqual(20);

  await pick(page, csv);
  await expect(
    page.getByText('Recorded', { exact: true }).first(),
  ).toBeVisible();
  await expect(button(page, 'Choose another file')).toBeVisible();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(0);
  await expect
    .poll(async () => (await account.sync()).changes.payments.items)
    .toHaveLength(14);
  expect(await account.totals(customerIds[11])).toBe(
    '1500.00 / 750.00 / 750.00',
  );
  expect(await account.totals(customerIds[13])).toBe('800.00 / 800.00 / 0.00');
  expect((await account.sync()).changes.expenses.items).toMatchObject([
    { amount: '12.20' },
  ]);
});

test('the device remembers which way a bank writes money in', async ({
  app: page,
  expectError,
}) => {
  expectError(/400/);
  const month = (name: string) =>
    `Dato,Tekst,Sum,Art\n2027-01-13,Shop 1,5.00,ud\n2027-01-14,${name},120.50,ind`;
  await page.goto('/app/bank');
  await pick(page, month('Ada'));
  await tap(page, 'The rows with “ind” under “Art”');
  await expect(page.getByRole('checkbox')).toHaveAccessibleName(
    'Record Ada ind',
  );
  await page.reload();
  await pick(page, month('Bo'));
  await expect(page.getByRole('checkbox')).toHaveAccessibleName(
    'Record Bo ind',
  );
});

test('a statement’s names follow the encoding that is picked', async ({
  app: page,
}) => {
  const inWindows1250 = Buffer.from(
    'Date;Description;Amount\n2026-12-14;\xa3ucja W\xeagrzyn;500.00\n2026-12-15;Fee;-5.00',
    'latin1',
  );
  await page.getByRole('tab', { name: 'Customers' }).click();
  await tap(page, 'More for all customers');
  await tap(page, /^Bank statement/);
  await pick(page, inWindows1250);

  for (const [encoding, name] of [
    ['Western European', '£ucja Wêgrzyn'],
    ['Central European', 'Łucja Węgrzyn'],
  ]) {
    await tap(page, 'Names look wrong');
    await tap(page.getByRole('dialog'), encoding);
    await expect(shown(page, name)).toBeVisible();
  }
});

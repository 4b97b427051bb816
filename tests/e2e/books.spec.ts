import type { Page } from '@playwright/test';
import { unzipSync } from 'fflate';
import { readFile } from 'node:fs/promises';
import { expectAccessible } from './support/expectAccessible';
import { button, fill, openTab, tap } from './support/screens';
import { expect, test } from './support/test';

async function download(page: Page, label: string | RegExp) {
  const [file] = await Promise.all([
    page.waitForEvent('download'),
    tap(page, label),
  ]);
  return readFile(await file.path());
}

test('the books show any dates and share their lists, and everything exports with no connection', async ({
  page,
  account,
  signIn,
}) => {
  await page.clock.setSystemTime('2027-01-25T09:00Z');
  await account.patch('/me', { taxName: 'VAT' });
  const { id, customerId } = await account.invoice(1000, { taxRate: 20 });
  await account.edit('documents', id, { status: 'sent' });
  await account.payment(id, 300);
  await account.create('payments', {
    customerId,
    kind: 'tip',
    amount: 40,
    date: '2027-01-20',
    method: 'cash',
  });
  await signIn(page);

  await expect(
    button(page, /^Profit, \$340\.00.*VAT in it: \$50\.00/),
  ).toBeVisible();
  await tap(page, /^Books/);
  const figure = (list: string, label: string) =>
    page.getByTestId(`books-${list}`).getByTestId(`figure-${label}`);
  await expect(figure('invoices', 'VAT')).toContainText('$200.00');
  await expect(figure('money', 'Tips')).toContainText('$40.00');
  await expect(figure('debts', 'Not yet due')).toContainText('$900.00');
  await expectAccessible(page);
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.setViewportSize({ width: 320, height: 900 });

  await fill(page, { To: '2027-03-31' });
  await expect(figure('debts', '31 to 60 days late')).toContainText('$900.00');
  expect(String(await download(page, 'Share invoices as CSV'))).toContain(
    'INV-2027-0001,2027-01-10,Asha Rao,Wedding,,1000.00,200.00,1200.00',
  );
  await fill(page, { To: '2026-12-31' });
  await expect(page.getByRole('alert')).toContainText('not before it');

  await page.goBack();
  await page.context().setOffline(true);
  await openTab(page, 'Settings');
  const files = unzipSync(await download(page, /^Export everything/));
  expect(Buffer.from(files['invoices.csv']).toString()).toContain(
    'INV-2027-0001',
  );
});

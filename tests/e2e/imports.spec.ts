import * as xlsx from '@e965/xlsx';
import type { Page } from '@playwright/test';
import { expectAccessible } from './support/expectAccessible';
import {
  button,
  choose,
  dialog,
  expectTotals,
  fill,
  goBack,
  openCustomer,
  openTab,
  recordPayment,
  shown,
  tap,
} from './support/screens';
import { sharePaper } from './support/sharePaper';
import { expect, test } from './support/test';

const INVOICES = `Invoices 2025

Invoice #;Client;Date;Due;Total;VAT;So far
HR-0412;Zoë Müller;03/04/2025;01/04/2025;1.200,00;200,00;400,00
HR-0413;Zoë Müller;05/06/2025;05/07/2025;300,00;50,00;300,00
HR-0414;Kofi Osei;07/08/2025;07/09/2025;ask;;
HR-0415;Kofi Osei;07/08/2025;01/08/2025;90,00;;
Total;;;;1.590,00;250,00;700,00`;

async function pick(page: Page, name: string, text: string | Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await tap(page, /^Choose (a|another) file$/);
  await (
    await chooser
  ).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(text) });
}

test('an empty account moves in, takes a payment and prints a statement, and a second device has it all', async ({
  app: page,
  newPhone,
  signIn,
  expectError,
}) => {
  expectError(/400|409/);
  await openTab(page, 'Customers');
  await tap(page, 'Import from a file');
  await pick(page, 'Invoices.csv', INVOICES);

  await test.step('the preview asks what is open, and takes a correction', async () => {
    await expect(
      shown(page, 'Does the day or the month come first'),
    ).toBeVisible();
    await tap(page, 'Day first: 31/01');
    await expect(shown(page, 'every invoice counts as unpaid')).toBeVisible();
    await tap(page, /^So far/);
    await tap(dialog(page, 'What is “So far”?'), 'Amount paid');
    await expectTotals(page, '1,590 / 700 / 890');
    await expect(
      shown(page, 'This adds 2 customers, 3 invoices, 2 payments'),
    ).toBeVisible();
    await expect(shown(page, 'Total “ask” is not an amount.')).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Import').last().click();
    await tap(page, 'See customers');
  });

  await test.step('an imported invoice is paid, edited and printed', async () => {
    await tap(page, /^Zoë Müller/);
    await expectTotals(page, '1,500 / 700 / 800');
    await recordPayment(page, '500');
    await expectTotals(page, '1,500 / 1,200 / 300');
    await tap(page, /^HR-0412/);
    await tap(page, 'Edit');
    await fill(page, { Notes: 'Due before its issue, as it always was' });
    await tap(page, 'Save');
    await expect(shown(page, /^Due before its issue/)).toBeVisible();
    await goBack(page);
    await tap(page, 'Statement');
    expect((await sharePaper(page, 'Share statement')).text).toMatch(
      /3 Apr 2025\s*Invoice HR-0412.*\$1,200\.00.*Exact date unknown.*\$400\.00.*Invoice HR-0413.*\$500\.00\s*\$300\.00/s,
    );
  });

  const other = await newPhone();
  await test.step('the second device counts only dated money as collected, and voids an invoice', async () => {
    await signIn(other);
    await expect(other.getByRole('button', { name: /^Revenue/ })).toContainText(
      '$500.00',
    );
    await openCustomer(other, 'Zoë Müller');
    await expectTotals(other, '1,500 / 1,200 / 300');
    await goBack(other);
    await tap(other, /^Kofi Osei/);
    await tap(other, /^HR-0415/);
    await choose(other, 'Void');
    await tap(dialog(other, 'Void this invoice?'), 'Void');
    await goBack(other);
    await expectTotals(other, '0 / 0 / 0');
    await goBack(other);
  });

  await test.step('an opening balance is brought forward and undone, and the first import no longer can be', async () => {
    await tap(other, 'Import');
    await pick(other, 'Balances.csv', 'Customer,Balance\nLena Voss,250');
    await expectTotals(other, '250 / 0 / 250');
    await button(other, 'Import').last().click();
    await tap(other, 'See customers');
    await tap(other, /^Lena Voss/);
    await expect(button(other, /^Brought forward/)).toContainText('$250.00');
    await goBack(other);

    await tap(other, 'Import');
    await expect(button(other, 'Undo')).toHaveCount(2);
    await button(other, 'Undo').first().click();
    await tap(other.getByRole('dialog'), 'Undo import');
    await expect(button(other, 'Undo')).toHaveCount(1);
    await tap(other, 'Undo');
    await tap(other.getByRole('dialog'), 'Undo import');
    await expect(shown(other, /cannot be undone.*HR-0412/)).toBeVisible();
    await goBack(other);
    await expect(button(other, /^Lena Voss/)).toHaveCount(0);
  });
});

test('a workbook’s other sheets are named, and offered in turn', async ({
  app: page,
}) => {
  const book = xlsx.utils.book_new();
  for (const year of ['2024', '2025']) {
    const rows = [
      ['Invoice', 'Client', 'Date', 'Total', 'Paid'],
      [`${year}-1`, 'Kofi Osei', `${year}-03-14`, 100, 0],
    ];
    xlsx.utils.book_append_sheet(book, xlsx.utils.aoa_to_sheet(rows), year);
  }
  await openTab(page, 'Customers');
  await tap(page, 'Import from a file');
  await pick(
    page,
    'Books.xlsx',
    xlsx.write(book, { type: 'buffer' }) as Buffer,
  );
  await expect(shown(page, 'Import the others in turn: “2025”.')).toBeVisible();
  await tap(page, 'Import');
  await tap(page, 'Go on to the sheet “2025”');
  await expect(shown(page, 'This adds 1 invoice')).toBeVisible();
  await tap(page, 'Import');
  await expect(shown(page, 'Added 1 invoice')).toBeVisible();
  await expect(button(page, /^Go on to the sheet/)).toHaveCount(0);
});

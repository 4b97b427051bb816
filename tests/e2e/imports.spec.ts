import * as xlsx from '@e965/xlsx';
import type { Page } from '@playwright/test';
import { listAll } from '../imports/importApi';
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

async function pick(
  page: Page,
  name: string,
  text: string | Buffer,
  kind = 'Invoices',
) {
  const chooser = page.waitForEvent('filechooser');
  await tap(page, /^Choose (a|another) file$/);
  await (
    await chooser
  ).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(text) });
  await expect(shown(page, 'What does this file list?')).toBeVisible();
  await expect(button(page, 'Import')).toHaveCount(0);
  await tap(page, new RegExp(`^${kind}.*It looks like this`));
}

const answer = (page: Page, name: string) =>
  page.getByRole('radio', { name }).click();

async function confirm(page: Page) {
  await button(page, 'Import').last().click();
  await expect(button(page, 'See customers')).toBeVisible();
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
    await answer(page, 'None of them');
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
    await tap(page, /^Correct it/);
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
    await pick(
      other,
      'Balances.csv',
      'Customer,Balance\nLena Voss,250',
      'Opening balances',
    );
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
    await expect(other.getByRole('dialog')).toContainText(
      'The books of April 2025',
    );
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
  await tap(page, /^Invoices/);
  await expect(shown(page, 'This adds 1 invoice')).toBeVisible();
  await tap(page, 'Import');
  await expect(shown(page, 'Added 1 invoice')).toBeVisible();
  await expect(button(page, /^Go on to the sheet/)).toHaveCount(0);
});

test('a sheet of bookings brings its orders, and a later payment is asked about', async ({
  app: page,
}) => {
  await openTab(page, 'Customers');
  await tap(page, 'Import from a file');
  await pick(
    page,
    'Weddings.csv',
    `Couple,Wedding date,Venue,Package,Price,Deposit
Ada & Al King,14/06/2031,Oak Barn,Full day,"$2,400",$500
Bo & Cy Lund,TBC,,Half day,"$1,300",$300
Total,,,,"$3,700",$800`,
    'Bookings',
  );
  await expectTotals(page, '3,700 / 800 / 2,900');
  await expect(shown(page, 'add up to the file’s own total')).toBeVisible();
  await tap(page, /^Shoots without a time/);
  await tap(page.getByRole('dialog'), '09:30');
  await confirm(page);

  await pick(
    page,
    'Received.csv',
    'Client,Payment date,Amount\nAda King,2026-09-01,1900\nBo Lund,2026-09-01,1000',
    'Payments',
  );
  await expect(
    shown(page, 'Is Ada King a customer who is here?'),
  ).toBeVisible();
  await tap(page, /^The same for all/);
  await expect(button(page, 'Import the rest')).toBeDisabled();
  await answer(page, 'New money');
  await expect(shown(page, 'was $1,900.00')).toBeVisible();
  await expectAccessible(page);
  await confirm(page);
  await tap(page, 'See customers');
  await tap(page, /^Ada & Al King/);
  await expectTotals(page, '2,400 / 2,400 / 0');
  await tap(page, /^Full day/);
  await expect(shown(page, /14 Jun 2031, 9:30/)).toBeVisible();
});

test('an imported invoice is attached to its order, which then counts once', async ({
  app: page,
  account,
}) => {
  await openTab(page, 'Customers');
  await tap(page, 'Import from a file');
  await pick(
    page,
    'Invoices.csv',
    'Invoice,Client,Date,Total,Paid\nA1,Ada,2026-02-10,900,900\nA2,Ada,2026-03-10,2100,0',
  );
  await confirm(page);
  await tap(page, 'See customers');
  await tap(page, /^Ada/);
  await tap(page, 'New order');
  await fill(page, { Title: 'Wedding' });
  await tap(page, 'Save');
  await tap(dialog(page, 'Is invoice A2 for this order?'), 'Attach it');
  await expect(button(page, /^A2/)).toBeVisible();
  await goBack(page);
  await tap(page, /^A1/);
  await tap(page, 'Attach to an order');
  await tap(dialog(page, 'Attach to an order'), /^Wedding/);
  await tap(dialog(page, 'Attach it to Wedding?'), 'Attach');

  await expect
    .poll(async () =>
      (await listAll(account, 'documents')).every(({ orderId }) => orderId),
    )
    .toBe(true);
  const [{ id, customerId }] = await listAll(account, 'orders');
  await account.edit('orders', id, {
    lines: [{ description: 'Full day', qty: 1, unitPrice: 3000 }],
  });
  expect((await account.history(customerId)).totals.leftToPay).toBe('2100.00');
});

test('the names in the preview follow the encoding that is picked', async ({
  app: page,
  account,
}) => {
  const inWindows1250 = Buffer.from(
    'Name;Phone\n\xa3ucja W\xeagrzyn;600 100 200',
    'latin1',
  );
  await openTab(page, 'Customers');
  await tap(page, 'Import from a file');
  await pick(page, 'Clients.csv', inWindows1250, 'Customers');

  for (const [encoding, name] of [
    ['Western European', '£ucja Wêgrzyn'],
    ['Central European', 'Łucja Węgrzyn'],
  ]) {
    await tap(page, /^Encoding/);
    await tap(page.getByRole('dialog'), encoding);
    await expect(page.getByText(name).first()).toBeVisible();
  }
  await confirm(page);
  expect(await listAll(account, 'customers')).toMatchObject([
    { name: 'Łucja Węgrzyn' },
  ]);
});

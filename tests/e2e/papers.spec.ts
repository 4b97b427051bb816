import { PAGE_MARGIN } from '@pbm/shared/views/papers/pageSetup';
import type { Page } from '@playwright/test';
import type { ApiClient } from '../support/ApiClient';
import type { PdfReader } from '../support/PdfReader';
import { TINY_LOGO } from '../support/tinyLogo';
import { openRecord, tap } from './support/screens';
import { sharePaper } from './support/sharePaper';
import { expect, test } from './support/test';

const daysFromNow = (days: number) =>
  new Date(Date.now() + days * 86_400_000).toISOString().slice(0, 10);

async function sent(account: ApiClient, amount: number, fields = {}) {
  const dates = { issueDate: daysFromNow(-9), dueDate: daysFromNow(-2) };
  const { id } = await account.invoice(amount, { ...dates, ...fields });
  return account.edit('documents', id, { status: 'sent' });
}

/** Its fonts are embedded, and the margins hold nothing but each page's foot. */
function expectWellMade(pdf: PdfReader, subject: RegExp) {
  expect([...new Set(pdf.fontsEmbedded())]).toEqual([true]);
  const feet = pdf.pages.map(
    (_, index) => `${subject.source} Page ${index + 1} of ${pdf.pages.length}`,
  );
  // A word's box is a little taller than its line.
  expect(pdf.wordsInMargins(PAGE_MARGIN - 2).join(' ')).toMatch(
    new RegExp(`^${feet.join(' ')}$`),
  );
}

async function shareDocument(page: Page, id: string) {
  await openRecord(page, 'documents', id);
  return sharePaper(page);
}

test('each paper is a PDF with its figures, the letterhead, and codes that pay what is due', async ({
  page,
  account,
  signIn,
}) => {
  test.slow();
  await account.ok('PATCH', '/me', {
    currency: 'EUR',
    businessName: 'Łucja & Co\nPhotography',
    invoiceHeading: 'Tax invoice',
    payLink: 'https://pay.example/to?sum={amount}&for={number}',
    iban: 'DE89 3704 0044 0532 0130 00',
  });
  await account.create('logos', { image: TINY_LOGO });
  const { id: customerId } = await account.customer({
    name: 'Żaneta Gęślą <b>',
    taxId: 'PL 526 000',
  });
  const { id: orderId } = await account.order({ customerId });
  const quotation = await sent(account, 900, { orderId, kind: 'quotation' });
  const invoice = await sent(account, 1230, {
    orderId,
    taxRate: 23,
    taxIncluded: true,
    reference: 'PO-77',
    terms: 'Copyright stays with the studio.',
    dueDate: daysFromNow(30),
    instalments: [{ amount: 500, dueDate: daysFromNow(-3) }],
  });
  const fathers = await sent(account, 75, {
    orderId,
    billTo: { name: 'Her father' },
  });
  const date = daysFromNow(-5);
  await account.payment(invoice.id, 200, { date, reference: 'First part' });
  await signIn(page);

  await test.step('an invoice asks for what is due now', async () => {
    const pdf = await shareDocument(page, invoice.id);
    expectWellMade(pdf, /Tax invoice INV-\d+-0001/);
    expect(pdf.fileName).toBe(
      `Tax-invoice-${invoice.number}-Żaneta-Gęślą-b.pdf`,
    );
    expect(pdf.pictures()).toEqual(['4×2']);
    expect(pdf.text).toMatch(
      /Due now €300\.00 Billed to Żaneta Gęślą <b> Tax number: PL 526 000 .*PO-77 .*Photography 1 €1,000\.00 €1,230\.00 €1,230\.00 .*Outstanding €1,030\.00 .*Copyright stays/,
    );
    const link = `https://pay.example/to?sum=300.00&for=${invoice.number}`;
    expect(pdf.links()).toEqual([link]);
    expect(await pdf.codeAbove('Pay')).toBe(link);
    expect((await pdf.codeAbove('Bank')).split('\n')).toEqual([
      ...['BCD', '002', '1', 'SCT', ''],
      'Łucja & Co Photography',
      'DE89370400440532013000',
      ...['EUR300.00', '', ''],
      invoice.number,
    ]);
  });

  await test.step('a receipt', async () => {
    await tap(page, /First part/);
    const pdf = await sharePaper(page, 'Share receipt');
    expectWellMade(pdf, /Receipt \d+ \w+ \d+/);
    expect(pdf.text).toMatch(/Received with thanks €200\.00 .*€1,030\.00/);
  });

  await test.step('a quotation asks for no money', async () => {
    const pdf = await shareDocument(page, quotation.id);
    expectWellMade(pdf, /Quotation QUO-\d+-0001/);
    expect(pdf.text).toContain('Quoted €900.00');
    expect(pdf.text).not.toContain('How to pay');
  });

  await test.step('a credit note', async () => {
    const credit = { kind: 'credit', date, reference: 'Late album' };
    await account.payment(fathers.id, 15, credit);
    await openRecord(page, 'documents', fathers.id);
    await tap(page, /Late album/);
    const pdf = await sharePaper(page, 'Share credit note');
    expectWellMade(pdf, /Credit note CN-\d+-0001/);
    expect(pdf.text).toMatch(/€15\.00 Credited to Her father/);
  });

  await test.step('a reminder takes along only its payer’s invoices', async () => {
    await tap(page, /^Remind/);
    const pdf = await sharePaper(page, 'Share as a PDF, with the invoice');
    expectWellMade(pdf, /Reminder \d+ \w+ \d+ with 1 invoice/);
    expect(pdf.text).toMatch(/Less credit note CN-\d+-0001/);
    expect(pdf.pages).toEqual([
      expect.stringContaining('Overdue €60.00 Prepared for Her father'),
      expect.stringContaining(`Tax invoice ${fathers.number}`),
    ]);
    expect(pdf.pages[0]).not.toContain(invoice.number);
    await expect(page.getByRole('status')).toContainText('Reminder logged.');
  });

  await test.step('and so does a statement', async () => {
    await openRecord(page, 'customers', customerId);
    await tap(page, 'Statement');
    await page.getByRole('checkbox', { name: /1 open invoice/ }).click();
    const pdf = await sharePaper(page, 'Share statement');
    expectWellMade(pdf, /Statement \d+ \w+ \d+ with 1 invoice/);
    expect(pdf.pages).toEqual([
      expect.stringContaining('Closing balance €1,090.00'),
      expect.stringContaining(`Tax invoice ${invoice.number}`),
    ]);
  });
});

test.describe('in India', () => {
  test.use({ locale: 'en-IN' });

  test('500 lines and a long name stay inside the margins, with a UPI code at the end', async ({
    page,
    account,
    signIn,
  }) => {
    await account.ok('PATCH', '/me', {
      currency: 'INR',
      businessName: 'Rao & Sons\nam=1',
      upiId: 'rao@okbank',
    });
    const name = `प्रिया शर्मा ${'W'.repeat(150)}`;
    const prints = Array.from({ length: 500 }, (_, n) => `Print no. ${n + 1}`);
    const invoice = await sent(account, 0, {
      billTo: { name },
      taxRate: 18,
      lines: prints.map((description) => ({
        description,
        qty: 2,
        unitPrice: 125_000,
      })),
    });
    await signIn(page);

    const pdf = await shareDocument(page, invoice.id);

    expectWellMade(pdf, /Invoice INV-\d+-0001/);
    expect(pdf.text.replaceAll('W ', 'W')).toContain(name);
    expect(pdf.text.match(/Print no\. \d+ 2 \S+ \S+/g)).toEqual(
      prints.map((print) => `${print} 2 ₹1,25,000.00 ₹2,50,000.00`),
    );
    for (const text of pdf.pages.filter((each) => each.includes('Print no.')))
      expect(text.match(/Description Qty Price Amount/g)).toHaveLength(1);
    expect(pdf.text).toContain('Total ₹14,75,00,000.00');
    const upi = new URL(await pdf.codeAbove('UPI', pdf.pages.length));
    expect(upi.href).toMatch(/^upi:\/\/pay\?/);
    expect([...upi.searchParams]).toEqual([
      ['pa', 'rao@okbank'],
      ['pn', 'Rao & Sons am=1'],
      ['am', '147500000.00'],
      ['cu', 'INR'],
      ['tn', invoice.number],
    ]);
  });
});

test('Japanese, Arabic and Hebrew names are text, each in its own direction', async ({
  page,
  account,
  signIn,
}) => {
  await account.ok('PATCH', '/me', { currency: 'JPY' });
  const billTo = { name: '山田 さくら', address: 'فاطمة خديجة Ltd\nדנה' };
  const invoice = await sent(account, 250_000, { billTo });
  await signIn(page);

  const pdf = await shareDocument(page, invoice.id);

  expectWellMade(pdf, /Invoice INV-\d+-0001/);
  expect(pdf.text).toContain('Total ¥250,000');
  // The words are read from left to right, so those of the Arabic line come last first.
  expect(pdf.text.replace(/\p{Bidi_Control}/gu, '')).toContain(
    '山田 さくら Ltd خديجة فاطمة דנה',
  );
});

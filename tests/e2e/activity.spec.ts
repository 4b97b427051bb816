import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { linesOf, type ApiClient } from '../support/ApiClient';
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
  shown,
  tap,
} from './support/screens';
import { sharePaper } from './support/sharePaper';
import { expect, test } from './support/test';

const daysAgo = (days: number) =>
  new Date(Date.now() - days * 86_400_000).toISOString().slice(0, 10);

async function sent(account: ApiClient, amount: number, fields: object = {}) {
  const { id } = await account.invoice(amount, { ...fields });
  return account.edit('documents', id, { status: 'sent' });
}

async function activityOf(account: ApiClient, customerId: string) {
  const { items } = await account.ok<{ items: { text: string }[] }>(
    'GET',
    `/customers/${customerId}/activity`,
  );
  return items.map(({ text }) => text);
}

const CHANGE = /(edited: |deleted$|shared$)/;

test('an edit and two deletions made offline show at once, once, and move nothing', async ({
  page,
  account,
  signIn,
}) => {
  const { id: orderId, customerId } = await account.order();
  const invoice = await sent(account, 900, { orderId });
  await account.payment(invoice.id, 200);
  const draft = await account.invoice(50, { orderId });
  await signIn(page);
  await openCustomer(page, 'Asha Rao');
  await page.context().setOffline(true);

  await tap(page, new RegExp(`^${invoice.number}`));
  await tap(page, 'Edit');
  await fill(page, { Price: '700' });
  await tap(page, 'Save');
  await tap(page, /^Payment/);
  await tap(page, /^Delete/);
  await tap(page, 'Delete');
  const lines = [
    `Invoice ${invoice.number} edited: total from $900.00 to $700.00; price of “Photography” from $900.00 to $700.00`,
    `Payment of $200.00 (10 Jan 2027, ${invoice.number}) deleted`,
    `Invoice ${draft.number} for $50.00 deleted`,
  ];
  await expect(shown(page, CHANGE)).toHaveText(lines.slice(0, 2).reverse());
  await expectAccessible(page);
  await goBack(page);
  await tap(page, new RegExp(`^${draft.number}`));
  await choose(page, /^Delete/);
  await tap(page, 'Delete');
  await expect(shown(page, CHANGE)).toHaveText(lines.toReversed());
  await expectTotals(page, '700 / 0 / 700');
  await expectAccessible(page);

  await page.context().setOffline(false);
  await expect.poll(() => activityOf(account, customerId)).toEqual(lines);
  await tap(page, 'Statement');
  const { text } = await sharePaper(page, 'Share statement');
  expect(text).toContain('$700.00');
  expect(text).not.toMatch(/\$900|\$200|deleted/);
  await expect(shown(page, CHANGE)).toHaveText([
    'Statement shared',
    ...lines.toReversed(),
  ]);

  await tap(page, 'Hide changes');
  await expect(shown(page, CHANGE)).toHaveCount(0);
  await page.reload();
  await expect(button(page, 'Show changes')).toBeVisible();
  await tap(page, 'Search history');
  await fill(page, { 'Filter history': '200' });
  await expect(shown(page, CHANGE)).toHaveText([lines[1]]);
});

const overdueRows = (page: Page) =>
  button(page.getByRole('group', { name: 'Overdue invoices' }), /overdue/);

test('the overdue list leads with who and how much, and a reminder takes two taps', async ({
  page,
  account,
  signIn,
}) => {
  await account.ok('PATCH', '/me', {
    businessName: 'Northlight',
    paymentInstructions: 'IBAN GB00 & ref #1',
  });
  const { id: customerId } = await account.customer({
    email: 'asha@example.com',
  });
  const { id: orderId } = await account.order({ customerId });
  const issued = { orderId, issueDate: daysAgo(400) };
  await account.payment(
    (await sent(account, 500, { ...issued, dueDate: daysAgo(361) })).id,
    480,
    { date: daysAgo(370) },
  );
  const invoice = await sent(account, 5500, {
    ...issued,
    dueDate: daysAgo(-30),
    instalments: [{ dueDate: daysAgo(1), amount: 3000 }],
  });
  await page.addInitScript(() => {
    // Catches the mail link on its way out of the browser.
    const navigation = Reflect.get(window, 'navigation') as EventTarget;
    navigation.addEventListener('navigate', (event) => {
      const { url } = Reflect.get(event, 'destination') as { url: string };
      if (!url.startsWith('mailto:')) return;
      event.preventDefault();
      Object.assign(window, { mailed: url });
    });
  });
  await signIn(page);
  await expect(overdueRows(page)).toHaveText([
    /^Asha Rao\$20\.00361 days overdue/,
    /^Asha Rao\$3,000\.001 day overdue/,
  ]);
  await expect(shown(page, 'Not reminded yet')).toHaveCount(2);
  await expectAccessible(page);

  await tap(page, `Remind about ${invoice.number}`);
  await expectAccessible(page);
  await tap(dialog(page, 'Reminder'), 'Send by e-mail');
  await expect(shown(page, /reminded/)).toHaveText([
    'Last reminded today',
    'Last reminded today',
  ]);
  const mail = new URL(
    await page.evaluate(() => String(Reflect.get(window, 'mailed'))),
  );
  expect(mail.pathname).toBe('asha@example.com');
  expect(mail.searchParams.get('body')).toMatch(
    new RegExp(
      `\\$3,020\\.00 is overdue.*\\$3,000\\.00 on invoice ${invoice.number}.*further \\$2,500\\.00.*\r\nIBAN GB00 & ref #1\r\n`,
      's',
    ),
  );
  await expect
    .poll(() => activityOf(account, customerId))
    .toEqual([
      expect.stringContaining('Reminder sent for $20.00'),
      `Reminder sent for $3,000.00 on ${invoice.number}`,
    ]);
});

test('the filter finds what a row shows, and the tabs count what they name', async ({
  page,
  account,
  signIn,
}) => {
  const { id: customerId } = await account.customer({ notes: 'Avoid Fridays' });
  const { id: orderId } = await account.order({
    customerId,
    date: '2025-03-01',
    lines: linesOf(11_000),
    events: [
      {
        type: 'Ceremony',
        startsAt: '2025-06-14T13:00:00Z',
        timeZone: 'Europe/Rome',
        location: 'Villa Aurelia',
      },
    ],
  });
  const dates = { orderId, issueDate: '2025-03-02', dueDate: '2025-03-20' };
  await sent(account, 11_000, {
    ...dates,
    kind: 'quotation',
    dueDate: '2099-01-01',
  });
  const invoice = await sent(account, 10_000, dates);
  await account.payment(invoice.id, 1000, { date: '2025-03-05' });
  await account.payment(invoice.id, 2000, {
    date: '2025-04-05',
    reference: 'FP884213',
  });
  await account.payment(invoice.id, 1250, {
    date: '2025-05-05',
    kind: 'refund',
  });
  await account.edit('documents', (await account.invoice(100, dates)).id, {
    status: 'void',
  });
  await signIn(page);
  await openCustomer(page, 'Asha Rao');
  await expect(page.getByRole('tab', { name: /^(Invoices|Notes)/ })).toHaveText(
    ['Invoices2', 'Notes1'],
  );

  await tap(page, 'Search history');
  const rows = button(page, /Balance \$|Pinned note|Wedding/);
  for (const [filter, expected] of Object.entries({
    '1,000': [/Payment5 Mar/],
    '1 000,00': [/Payment5 Mar/],
    '-$1,250.00': [/Refund.*-\$1,250\.00/],
    April: [/Payment5 Apr/],
    '5 may': [/Refund/],
    'april 1,000': [],
    overdue: [/INV-2025-0001/],
    void: [/INV-2025-0002/],
    '0002': [/INV-2025-0002/],
    '8842': [/FP884213/],
    villa: [/Ceremony.*3:00.PM Rome time/],
    fridays: [/Pinned note/],
  })) {
    await fill(page, { 'Filter history': filter });
    await expect(rows, filter).toHaveText(expected);
  }

  await openTab(page, 'Notes');
  await expect(rows).toHaveText([/Avoid Fridays/]);
  await expect(shown(page, 'No notes yet')).toHaveCount(0);
  const [file] = await Promise.all([
    page.waitForEvent('download'),
    choose(page, 'Export history as CSV'),
  ]);
  expect(await readFile(await file.path(), 'utf8')).toContain(
    ',Pinned note,,Avoid Fridays,',
  );
});

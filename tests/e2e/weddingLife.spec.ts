import {
  choose,
  dialog,
  expectTotals,
  field,
  figure,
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

test("a wedding's whole life, from quotation to refund", async ({
  page,
  account,
  signIn,
}) => {
  test.slow();
  await account.ok('PATCH', '/me', {
    businessName: 'North Light Studio',
    paymentInstructions: 'Sort code 00-00-00',
  });
  const { id: customerId } = await account.customer({
    notes: 'Haggles over everything',
  });
  await account.order({
    customerId,
    date: '2027-03-01',
    lines: [
      { description: 'Full day', qty: 1, unitPrice: 3000, unitCost: 777 },
    ],
  });
  await page.clock.setSystemTime(new Date('2027-03-01T12:00:00Z'));
  await signIn(page);
  await openCustomer(page, 'Asha Rao');
  await tap(page, /^Wedding/);

  await test.step('quotation', async () => {
    await tap(page, 'Create quotation');
    await tap(page, 'Save');
    expect((await sharePaper(page)).text).toContain('QUO-2027-0001');
    await expect(shown(page, /^Sent$/)).toBeVisible();
    await goBack(page);
  });

  await test.step('retainer', async () => {
    await tap(page, 'Create invoice');
    await page.getByRole('radio', { name: 'Amount' }).click();
    await fill(page, { 'Amount with tax': '900' });
    await tap(page, 'Save');
    await choose(page, 'Mark as sent');
    await recordPayment(page, '900');
    await expectTotals(page, '900 / 900 / 0');
    await goBack(page);
    await expect(figure(page, 'Still to invoice')).toContainText('$2,100.00');
  });

  await test.step('balance invoice and part payment', async () => {
    await tap(page, /^QUO-2027-0001/);
    await tap(page, 'Convert to invoice');
    await expect(field(page, 'Price')).toHaveValue('2100.00');
    await tap(page, 'Save');
    expect((await sharePaper(page)).text).toContain('INV-2027-0002');
    await recordPayment(page, '600');
    await tap(page, /^Asha Rao/);
    await expectTotals(page, '3,000 / 1,500 / 1,500');
    await expect(shown(page, /overdue/i)).toHaveCount(0);
  });

  await test.step('overdue, and a statement in two taps', async () => {
    await page.clock.setSystemTime(new Date('2027-03-25T12:00:00Z'));
    await page.reload();
    await expect(
      shown(page, '$1,500.00 overdue, the oldest for 10 days'),
    ).toBeVisible();
    await tap(page, 'Statement');
    const { text } = await sharePaper(page, 'Share statement');
    expect(text).toMatch(
      /North Light Studio.*INV-2027-0001.*INV-2027-0002.*\$1,500\.00.*Sort code/s,
    );
    expect(text).not.toMatch(/Haggles|777|QUO-/);
  });

  await test.step('cancellation', async () => {
    await openTab(page, 'Orders');
    await tap(page, /^Wedding/);
    await choose(page, 'Cancel order');
    const sheet = dialog(page, 'Cancel this order?');
    await expect(sheet.getByRole('radio')).toHaveText(['Credit', 'Still owed']);
    await sheet.getByRole('radio', { name: 'Credit' }).click();
    await tap(sheet, 'Cancel order');
    await expect(shown(page, /^Cancelled$/)).toBeVisible();
  });

  await test.step('refund', async () => {
    await tap(page, /^INV-2027-0002/);
    await choose(page, /^Refund/);
    await page.getByRole('radio', { name: 'No longer owed' }).click();
    await tap(page, 'Save refund');
    await expect(shown(page, /^Credited$/)).toBeVisible();
    await tap(page, /^Asha Rao/);
    await expectTotals(page, '900 / 900 / 0');
    await expect
      .poll(() => account.totals(customerId))
      .toBe('900.00 / 900.00 / 0.00');
  });
});

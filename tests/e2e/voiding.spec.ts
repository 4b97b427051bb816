import {
  choose,
  dialog,
  expectTotals,
  fill,
  openRecord,
  shown,
  tap,
} from './support/screens';
import { expect, test } from './support/test';

test('an invoice is shared just before a reload, paid with another, part refunded and voided, and its transfer corrected', async ({
  page,
  account,
  signIn,
}) => {
  test.slow();
  const { id: orderId, customerId } = await account.order();
  const first = await account.invoice(1000, { orderId, taxRate: 20 });
  const second = await account.invoice(500, { orderId });
  await page.setViewportSize({ width: 360, height: 740 });
  await page.clock.setSystemTime(new Date('2027-03-01T12:00:00Z'));
  await signIn(page);

  await test.step('Share stands although the page goes within its undo time', async () => {
    await openRecord(page, 'documents', first.id);
    await tap(page, 'Share');
    await tap(page, 'Keep its date');
    await expect(shown(page, 'Marked as sent.')).toBeVisible();
    await page.reload();
    await expect(shown(page, /^Sent$/)).toBeVisible();
  });

  const transferId = crypto.randomUUID();
  await account.payment(first.id, 1200, { transferId });
  await account.payment(second.id, 500, { transferId });
  await account.payment(first.id, 120, { kind: 'refund' });
  const january = () =>
    account.ok('GET', '/reports/books?from=2027-01-01&to=2027-01-31');
  const before = await january();

  await test.step('voiding leaves January’s books as they were', async () => {
    await page.reload();
    await expectTotals(page, '1,200 / 1,080 / 120');
    await choose(page, 'Void');
    await tap(page, 'Hold it and void');
    await expect.poll(() => account.totals(customerId)).toMatch(/^500\.00/);
    expect(await january()).toEqual(before);
  });

  await test.step('no number in the history breaks in two', async () => {
    await openRecord(page, 'customers', customerId);
    const numbers = shown(page, /^INV-2027-000\d$/);
    await expect.poll(() => numbers.count()).toBeGreaterThan(4);
    const lines = await numbers.evaluateAll((all) =>
      all.map((each) => each.getClientRects().length),
    );
    expect(new Set(lines)).toEqual(new Set([1]));
  });

  await test.step('the transfer is corrected around its void part', async () => {
    await tap(page, /^Payment .*\$1,700\.00/);
    await tap(page, 'Edit payment');
    await fill(page, { Amount: '1750', Reference: 'RAO' });
    await tap(page, 'Save payment');
    await tap(page, 'Change the books');
    await expect(dialog(page, 'Edit payment')).toBeHidden();
    await expect
      .poll(async () => (await account.history(customerId)).totals.held)
      .toBe('1130.00');
    await tap(page, /^Payment .*RAO.*\$1,750\.00/);
    await tap(page, 'Delete payment');
    await expect(
      shown(page, 'The $120.00 on a void invoice stays.'),
    ).toBeVisible();
    await tap(page, 'Delete');
    await tap(page, 'Change the books');
    await expectTotals(page, '500 / 0 / 500');
  });
});

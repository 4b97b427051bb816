import { expect, test } from 'vitest';
import { MODELS } from '../../model/models';
import { fileOf } from '../../testing/fileOf';
import { paperText } from '../../testing/paperText';
import { oneLine, TestStudio } from '../../testing/TestStudio';
import { creditNotePaper } from './creditNotePaper';

async function credited(...amounts: number[]) {
  const studio = new TestStudio();
  const invoice = await studio.sent(1000, { taxRate: 20, taxIncluded: true });
  for (const amount of amounts)
    await studio.pay(invoice, amount, { kind: 'credit' });
  const taxes = () =>
    studio.rows('payments').map(({ tax }) => Number(tax) / 1000);
  return { studio, invoice, taxes, credits: studio.rows('payments') };
}

function lastPaper(studio: TestStudio) {
  const context = { user: studio.user, locale: 'en-US', today: '2027-03-20' };
  const [row] = studio.rows('payments').slice(-1);
  return paperText(
    creditNotePaper(context, row, studio.rows('documents')[0], fileOf(studio)),
  );
}

test('credits that add up to the invoice add up to its tax', async () => {
  const { invoice, taxes } = await credited(250, 250, 250, 250);
  expect(invoice.tax).toBe(166_670);
  expect(taxes()).toEqual([41.67, 41.67, 41.66, 41.67]);
});

test('a credit keeps its tax until its own amount or its invoice is corrected', async () => {
  const { studio, invoice, taxes, credits } = await credited(250, 250, 250);
  await studio.remove('payments', credits[0].id);
  await studio.update('payments', credits[2].id, {
    date: '2027-03-02',
    reference: 'Goodwill',
  });
  await studio.update('documents', invoice.id, { notes: 'Thank you' });
  expect(taxes()).toEqual([41.67, 41.66]);

  await studio.update('payments', credits[1].id, { amount: 750 });
  expect(taxes()).toEqual([125.01, 41.66]);

  await studio.update('documents', invoice.id, {
    lines: oneLine(1100),
    taxRate: 10,
  });
  expect(taxes()).toEqual([68.18, 22.73]);
});

test('a last cent takes back what rounding gave the others, and can be stored', async () => {
  const { studio, invoice, taxes, credits } = await credited(
    333.33,
    333.33,
    333.33,
  );
  // Earlier releases rounded each credit by itself.
  for (const credit of credits) credit.tax = 55_560;
  await studio.pay(invoice, 0.01, { kind: 'credit' });
  expect(taxes()).toEqual([55.56, 55.56, 55.56, -0.01]);
  expect(MODELS.payments.fields.tax.schema.parse('-0.010')).toBe(-10);
});

test('a credited refund’s paper is a credit note to the invoice’s payer, with its tax', async () => {
  const studio = new TestStudio();
  const billTo = { name: 'Quinn Ltd', address: '4 Mill Lane' };
  const invoice = await studio.sent(1000, { taxRate: 20, billTo });
  await studio.pay(invoice, 1200);
  await studio.pay(invoice, 240, {
    kind: 'refund',
    credited: true,
    paidBy: 'Ben',
  });
  const text = lastPaper(studio);
  expect(text).toContain('Credit note Number pending');
  expect(text).toContain('Credited to Quinn Ltd 4 Mill Lane');
  expect(text).toContain('Written off and refunded $240.00');
  expect(text).toContain('Without tax $200.00 Tax at 20% $40.00 Total $240.00');
});

test('at 0%, a credit note shows its tax only if it was made under a tax number', async () => {
  const studio = new TestStudio();
  const invoice = await studio.sent(1000);
  await studio.pay(invoice, 100, { kind: 'credit' });
  await studio.settings({ taxId: 'GB123' });
  expect(lastPaper(studio)).not.toMatch(/Tax at|GB123/);
  await studio.pay(invoice, 100, { kind: 'credit' });
  expect(lastPaper(studio)).toContain(
    'Without tax $100.00 Tax at 0% $0.00 Total $100.00',
  );
});

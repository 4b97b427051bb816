import { expect, test } from 'vitest';
import { TestStudio, TODAY } from '../../testing/TestStudio';

test('drafts count as billed, but are neither overdue nor on a statement', async () => {
  const studio = new TestStudio();
  const dueDate = '2027-03-14';
  await studio.sent(1000, { dueDate });
  await studio.draft(400, { dueDate });
  await studio.sent(9000, { dueDate, kind: 'quotation' });

  expect(studio.header()).toEqual([1400, 0, 1400]);
  expect(studio.totals()).toMatchObject({
    unsent: 400_000,
    overdue: 1_000_000,
    overdueSince: dueDate,
  });
  expect(studio.statement().closing).toBe(1_000_000);
});

test('an invoice due today is not overdue', async () => {
  const studio = new TestStudio();
  await studio.sent(1000, { dueDate: TODAY });
  expect(studio.totals()).toMatchObject({ overdue: 0, overdueSince: null });
});

test('a statement opens with what was owed before it, and includes both its days', async () => {
  const studio = new TestStudio();
  const invoice = await studio.sent(3000, { issueDate: '2026-11-01' });
  await studio.pay(invoice, 1000, { date: '2026-11-05' });
  await studio.pay(invoice, 500, { date: '2027-02-10' });

  for (const [from, to] of [
    ['2027-01-01', '2027-03-31'],
    ['2027-02-10', '2027-02-10'],
  ]) {
    expect(studio.statement({ from, to })).toMatchObject({
      opening: 2_000_000,
      entries: [{ date: '2027-02-10', balance: 1_500_000 }],
      closing: 1_500_000,
    });
  }
});

test('within a day, entries run by kind and then by creation', async () => {
  const studio = new TestStudio();
  const { customerId } = await studio.order();
  await studio.create('notes', { customerId, date: TODAY, text: 'Rang' });
  const invoice = await studio.sent(1000, { issueDate: TODAY });
  await studio.pay(invoice, 100, { kind: 'credit' });
  await studio.pay(invoice, 300);
  await studio.pay(invoice, 50, { kind: 'refund' });
  await studio.pay(invoice, 200);
  await studio.sent(900, { issueDate: TODAY, kind: 'quotation' });

  expect(
    studio.history().map(({ kind, balance }) => `${kind} ${balance / 1000}`),
  ).toEqual([
    'order 0',
    'quotation 0',
    'invoice 1000',
    'payment 700',
    'payment 500',
    'refund 550',
    'credit 450',
    'note 450',
  ]);
});

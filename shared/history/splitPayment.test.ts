import { expect, test } from 'vitest';
import { TestStudio } from '../testing/TestStudio';
import { splitPayment, unpaidInvoices } from './splitPayment';

test('a transfer fills the oldest unpaid invoice first, and never more than is owed', async () => {
  const studio = new TestStudio();
  const newer = await studio.sent(500, { issueDate: '2027-02-01' });
  const older = await studio.sent(1000, { issueDate: '2027-01-01' });
  await studio.pay(older, 400);
  await studio.pay(await studio.sent(70, { issueDate: '2026-01-01' }), 70);
  await studio.sent(9000, { issueDate: '2026-01-01', kind: 'quotation' });
  const unpaid = unpaidInvoices(
    studio.rows('documents'),
    studio.rows('payments'),
  );
  const split = (transfer: number) =>
    splitPayment(transfer, unpaid)?.map(({ invoice, amount }) => [
      invoice.id,
      amount,
    ]);

  expect(split(600_000)).toEqual([[older.id, 600_000]]);
  expect(split(600_010)).toEqual([
    [older.id, 600_000],
    [newer.id, 10],
  ]);
  expect(split(1_100_000)).toEqual([
    [older.id, 600_000],
    [newer.id, 500_000],
  ]);
  expect(splitPayment(1_100_010, unpaid)).toBeNull();
});

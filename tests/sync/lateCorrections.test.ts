import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { guardEndedMonths } from '../../app/src/sync/guardEndedMonths';
import { oneLine, paymentOn, remove, update } from './support/edits';
import { TestPhone } from './support/TestPhone';
import { goOffline, twoPhones } from './support/twoPhones';
import { useBackend } from './support/useBackend';

const backend = useBackend();

async function sentInMarch() {
  const phones = await twoPhones(await backend.newAccount(), 1000);
  await phones.a.save(update(phones.invoice, { status: 'sent' }));
  await phones.b.connect();
  return phones;
}

describe('an edit that was refused in March, and is taken up in May', () => {
  async function refusedLowering() {
    const { a, b, invoice } = await sentInMarch();
    goOffline(a);
    await a.save(update(invoice, { lines: oneLine(500) }));
    const payment = paymentOn(invoice, 700);
    await b.save(payment);
    await a.connect();
    await a.save(remove(payment));

    const user = { agrees: false, asked: '' };
    const sync = guardEndedMonths(a.sync, {
      clock: { now: () => Date.parse('2027-05-10'), after: () => () => {} },
      newId: randomUUID,
      locale: 'en-US',
      async confirm({ message }) {
        user.asked = message;
        return user.agrees;
      },
    });
    const total = () => a.studio.get('documents', invoice.id)?.total;
    return { a, sync, user, invoice, total, key: a.status.notSaved[0].key };
  }

  test('names the month before Retry changes it', async () => {
    const { a, sync, user, total, key } = await refusedLowering();
    await expect(sync.retryNotSaved(key)).rejects.toThrow('stay as they were');
    expect(user.asked).toContain('Invoiced from $1,000.00 to $500.00');
    expect([total(), a.status.notSaved.length]).toEqual([1_000_000, 1]);

    user.agrees = true;
    await sync.retryNotSaved(key);
    await a.idle();
    expect([total(), a.status.notSaved.length]).toEqual([500_000, 0]);
  });

  test('names the month when Correct changes only its notes', async () => {
    const { sync, user, invoice, key } = await refusedLowering();
    await expect(
      sync.correctNotSaved(key, update(invoice, { notes: 'As agreed' })),
    ).rejects.toThrow('stay as they were');
    expect(user.asked).toContain('Invoiced from $1,000.00 to $500.00');
  });
});

test('a credit that comes back after a restore takes its tax from the invoice as it was corrected since', async () => {
  const { account, a, b, invoice } = await sentInMarch();
  const restore = await backend.backUp();
  const credit = paymentOn(invoice, 240, { kind: 'credit' });
  await a.save(credit);
  goOffline(a, b);
  await restore();

  const other = await TestPhone.open(account, { now: Date.now() + 60_000 });
  await other.save(update(invoice, { taxRate: 20 }));
  await a.connect();
  expect(a.studio.get('payments', credit.id)).toMatchObject({
    number: 'CN-2027-0001',
    tax: 40_000,
  });
});

import { expect, test } from 'vitest';
import { callApi } from '../../app/src/sync/callApi';
import { create, invoiceFor, newJob, remove } from './support/edits';
import { TestPhone, TODAY } from './support/TestPhone';
import { useBackend } from './support/useBackend';

const backend = useBackend();

async function backedUpJob() {
  const account = await backend.newAccount();
  const phone = await TestPhone.open(account);
  const job = newJob(1000);
  await phone.save(...job.edits);
  return { ...job, account, phone, restore: await backend.backUp() };
}

test.each([
  ['the app', 'PATCH', { invoice: 'INV-2027-0200' }],
  ['a script', 'POST', { numbers: ['INV-2027-0199'] }],
] as const)(
  'a next number that %s set since the backup is kept after a restore on a new disk',
  async (_, method, body) => {
    const { account, phone, order, restore } = await backedUpJob();
    for (const invoice of ['INV-2027-2000', 'INV-2027-0002']) {
      await callApi(account.transport, 'PATCH', '/numbering', { invoice });
      await phone.connect();
    }
    await callApi(account.transport, method, '/numbering', body);
    await phone.connect();
    await restore();
    expect(
      await callApi(account.transport, 'GET', '/numbering?year=2027'),
    ).toMatchObject({ invoice: 'INV-2027-0002' });

    await phone.connect();
    const next = invoiceFor(order, 1);
    await phone.save(next);
    expect(phone.studio.get('documents', next.id)?.number).toBe(
      'INV-2027-0200',
    );
  },
);

test('a credit note’s number is pending offline, kept through a restore, and never reused', async () => {
  const { phone, invoice, restore } = await backedUpJob();
  const [deleted, kept, last, next] = [1, 2, 3, 4].map((amount) =>
    create('payments', {
      kind: 'credit',
      documentId: invoice.id,
      amount,
      date: TODAY,
    }),
  );
  const numberOf = ({ id }: { id: string }) =>
    phone.studio.get('payments', id)?.number;
  phone.sync.setOnline(false);
  await phone.save(deleted, kept, last);
  expect(numberOf(kept)).toBeNull();
  await phone.connect();
  await phone.save(remove(deleted), remove(last));
  await restore();

  await phone.connect();
  await phone.save(next);
  expect([kept, next].map(numberOf)).toEqual(['CN-2027-0002', 'CN-2027-0004']);
});

import { expect, test } from 'vitest';
import { TestPhone } from '../sync/support/TestPhone';
import { useBackend } from '../sync/support/useBackend';
import { balances, importFile } from './importApi';

const backend = useBackend();

const LIST =
  'Invoice,Client,Date,Total,Paid,Date paid\nA1,Ada,2025-01-10,1000,700,2025-03-01';
const PAYMENTS =
  'Payment date,Client,Invoice,Amount\n2025-01-20,Ada,A1,400\n2025-03-01,Ada,A1,300';
const UNNAMED = PAYMENTS.replaceAll('A1', '');
const BALANCE = 'Client,Balance,As of\nAda,300,2025-06-30';

/** An account whose `lost` file came after the backup, and has come back from a phone. */
async function recovered(lost: string, backedUp?: string) {
  const account = await backend.newAccount();
  const api = await backend.api(account.user.email);
  if (backedUp) await importFile(api, backedUp);
  const restore = await backend.backUp();
  const report = await importFile(api, lost);
  const phone = await TestPhone.open(account);
  await restore();
  await phone.connect();
  return { api, report };
}

test('an import that only brought new customers is listed again, and can be undone', async () => {
  const { api, report } = await recovered(LIST);
  const { id, kind, created, totals } = report;
  expect((await api.get('/imports')).body.items).toMatchObject([
    { id, kind, created, totals, undo: 'added' },
  ]);
  expect((await api.delete(`/imports/${id}`)).status).toBe(204);
  expect(await balances(api)).toEqual({});
});

test('one that may have replaced earlier money says that it cannot', async () => {
  const { api, report } = await recovered(PAYMENTS, LIST);
  expect((await api.get('/imports')).body.items).toMatchObject([
    { undo: 'none' },
    { undo: 'whole' },
  ]);
  expect((await api.delete(`/imports/${report.id}`)).body.error?.code).toBe(
    'import_restored',
  );
  expect(await balances(api)).toEqual({ Ada: '1000.00 / 700.00 / 300.00' });
});

test.each([
  ['a list, then its payments', LIST, PAYMENTS, '1000.00 / 700.00 / 300.00'],
  ['payments, then their list', PAYMENTS, LIST, '1000.00 / 700.00 / 300.00'],
  [
    'payments that name no invoice, then the list',
    UNNAMED,
    LIST,
    '1000.00 / 700.00 / 300.00',
  ],
  [
    'a balance, then payments that it counts',
    BALANCE,
    UNNAMED,
    '300.00 / 0.00 / 300.00',
  ],
])('nothing doubles across the restore: %s', async (_name, lost, next, Ada) => {
  const { api } = await recovered(lost);
  for (const file of [lost, next, lost]) await importFile(api, file);
  expect(await balances(api)).toEqual({ Ada });
});

test('payments that know their invoice by another number do not come twice', async () => {
  const lost = PAYMENTS.replaceAll('A1', 'PX-7');
  const { api } = await recovered(lost, LIST.replace('1000', '700'));
  await importFile(api, lost);
  expect(await balances(api)).toEqual({ Ada: '700.00 / 700.00 / 0.00' });
});

import { completeRecord } from '@pbm/shared/model/fillFields';
import { expect, test } from 'vitest';
import { listsOf } from '../../backend/imports/Imported';
import { Account } from './Account';
import stored from './fixtures/imports-0.2.json';

/** An account as the importer of 0.2 left it, after the fixture's files. */
function upgraded() {
  const account = new Account();
  const lists: Record<string, object[] | undefined> = stored.records;
  account.records = listsOf((name) =>
    (lists[name] ?? []).map((each) => completeRecord(name, each) as never),
  );
  account.imports = structuredClone(stored.imports) as never;
  return account;
}

test('the files that an earlier release took add nothing and ask nothing', async () => {
  const account = upgraded();
  for (const file of stored.files)
    expect(await account.take(...file)).toMatchObject({
      changes: [],
      asked: [],
    });
});

test('its imports are undone one by one', () => {
  const account = upgraded();
  for (const totals of stored.totals.toReversed()) {
    expect(account.totals()).toBe(totals);
    account.undoLast();
  }
  expect(Object.values(account.records).flat()).toEqual([]);
});

test('later files replace its amounts paid, complete its invoices and use what it held', async () => {
  const account = upgraded();
  const payments = await account.take(
    'Payment date,Client,Invoice,Amount',
    '2025-02-11,Bo,B1,100',
    '2025-02-20,Bo,B1,200',
  );
  expect(payments).toMatchObject({
    asked: ['counted'],
    totals: { paid: 0, held: 0 },
  });
  const invoices = await account.take(
    'Invoice,Client,Date,Total,Paid',
    'D1,Di,2025-01-05,90,70',
    'E1,Ed,2025-01-05,60,60',
  );
  expect(invoices).toMatchObject({
    asked: [],
    totals: { billed: 80_000, paid: 60_000, held: -60_000 },
  });
});

import type { User } from '@pbm/shared/model/records/types';
import { expect, test } from 'vitest';
import { refusedRecord } from '../../app/src/sync/queue/correction';
import type { ApiRequest } from '../../app/src/sync/Transport';
import format1 from './fixtures/format1.json';
import { readPhone } from './support/readBackend';
import { TestPhone, TODAY } from './support/TestPhone';

// The fixture is a phone's storage as release 0.1 left it. It is never written again.
test('a cache and queue in format 1 open, and what waits is sent', async () => {
  const requests: ApiRequest[] = [];
  const transport = (request: ApiRequest) => {
    requests.push(request);
    return Promise.reject(new Error('No signal'));
  };
  const phone = await TestPhone.open(
    { user: format1.user as User, transport },
    { values: new Map(Object.entries(format1.values)), online: false },
  );

  expect(phone.studio.customerRows({ today: TODAY })).toMatchObject([
    {
      customer: { name: 'Ada Quinn' },
      totals: { billed: 1_600_000, paid: 750_000, unsent: 500_000 },
    },
    { customer: { name: 'Zoë Müller-Ortiz' }, totals: { billed: 0 } },
  ]);
  expect(readPhone(phone.studio)).toMatchObject({
    catalog: [{ name: 'Full day' }],
    packages: [{ name: 'Gold' }],
    orders: [{ title: 'Wedding' }],
    expenses: [{ amount: 35_000 }],
    notes: [{ text: 'Prefers mornings.' }],
  });
  expect(phone.status).toMatchObject({
    firstSync: null,
    pendingCount: 2,
    notSaved: [
      {
        reason: { code: 'payment_too_large' },
        writes: [{ body: { amount: 700 } }],
      },
    ],
  });

  const [refused] = phone.status.notSaved;
  expect(refusedRecord(phone.studio, refused)).toMatchObject({
    amount: 700_000,
    customerId:
      refused.about.find(({ name }) => name === 'Ada Quinn')?.id ?? '',
  });

  // The payment of 50 was acknowledged, so the invoice behind it goes first.
  await phone.connect();
  expect(requests[0]).toMatchObject({
    method: 'POST',
    path: '/sync',
    body: { saves: [{ writes: [{ op: 'create', resource: 'documents' }] }] },
    cursor: expect.any(String),
  });
});

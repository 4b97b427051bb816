import type { User } from '@pbm/shared/model/records/types';
import { isCredit } from '@pbm/shared/rules/payments/creditNotes';
import { fileURLToPath } from 'node:url';
import { expect, onTestFinished, test } from 'vitest';
import { recordedAlready } from '../../app/src/sync/queue/refusedMoney';
import { restore } from '../../backend/backup/restore';
import { createLogger } from '../../backend/config/createLogger';
import { createSite } from '../support/createSite';
import stored from './fixtures/studio-0.2.0-phone.json';
import stored021 from './fixtures/studio-0.2.1-phone.json';
import { readBackend } from './support/readBackend';
import { signInPhone } from './support/signInPhone';
import { TestPhone } from './support/TestPhone';

const openOffline = ({ user, values }: { user: object; values: object }) =>
  TestPhone.open(
    {
      user: user as User,
      transport: () => Promise.reject(new Error('No signal')),
    },
    { values: new Map(Object.entries(values)), online: false },
  );

async function signInToRestored(phone: TestPhone, backup: string) {
  const site = await createSite();
  const file = fileURLToPath(new URL(backup, import.meta.url));
  await restore(site.settings, createLogger(), file, { force: false });
  const backend = await site.start();
  onTestFinished(() => backend.close().then(site.remove));
  phone.account = await signInPhone(backend, phone.account.user.email);
}

// Both were written by release 0.2.0, and are never made again. The phone has a refused payment of
// 700. After the backup it took 50 and ticked a line, offline.
test(
  'a backup of format 2 and a queue of format 2 open whole',
  { timeout: 180_000 },
  async () => {
    const phone = await openOffline(stored);
    const [{ id }] = phone.studio.all('customers');
    const notSaved = [{ reason: { code: 'payment_too_large' } }];
    expect(phone.header(id)).toEqual([1700, 750, 950]);
    expect(phone.status).toMatchObject({ pendingCount: 2, notSaved });

    await signInToRestored(phone, 'fixtures/studio-0.2.0.tar.gz');
    const restored = await readBackend(phone.account.transport);
    expect(restored).toMatchObject({
      customers: [{ contacts: [{ name: 'Mira Lind' }] }],
      orders: [{ events: [{ timeZone: 'Europe/Rome' }] }],
    });
    expect(restored.documents).toContainEqual(
      expect.objectContaining({
        taxIncluded: true,
        tax: 100_000,
        instalments: [expect.objectContaining({ amount: 200_000 })],
      }),
    );
    expect(restored.payments).toHaveLength(5);

    await phone.connect();
    expect(phone.status).toMatchObject({ pendingCount: 0, notSaved });
    expect(phone.header(id)).toEqual([1700, 750, 950]);
    expect((await readBackend(phone.account.transport)).orders).toMatchObject([
      { lines: [{ delivered: true }] },
    ]);
  },
);

// Written by release 0.2.1. The backup has a credit of 120 and a payment of 700, which the phone recorded
// too, and had refused. After the backup it credited 60. Then, offline, it took 50, changed a draft's
// payer and sent it, and deleted another draft and a customer with a quotation.
test(
  'a backup and a phone from 0.2.1 open whole, and their credits are numbered once',
  { timeout: 180_000 },
  async () => {
    const phone = await openOffline(stored021);
    const [{ id }] = phone.studio.all('customers');
    expect(phone.header(id)).toEqual([1320, 750, 570]);
    expect(phone.status.pendingCount).toBe(5);

    await signInToRestored(phone, 'fixtures/studio-0.2.1.tar.gz');
    await phone.connect();
    expect(phone.status).toMatchObject({
      failing: false,
      pendingCount: 0,
      notSaved: [{}],
    });
    expect(
      recordedAlready(phone.studio, phone.status.notSaved[0]),
    ).toHaveLength(1);
    expect(phone.header(id)).toEqual([1320, 750, 570]);
    const { customers, documents, payments, clashes } = await readBackend(
      phone.account.transport,
    );
    expect({ customers, clashes }).toMatchObject({
      customers: [{ id }],
      clashes: [],
    });
    expect(documents.toSorted((a, b) => a.total - b.total)).toMatchObject([
      { status: 'sent', billTo: { name: 'Mira Quinn' } },
      { status: 'partially_paid' },
    ]);
    const issued = { businessName: 'Northlight Studio' };
    expect(
      payments.filter(isCredit).sort((a, b) => b.amount - a.amount),
    ).toMatchObject([
      { number: 'CN-2027-0001', tax: 20_000, issued },
      { number: 'CN-2027-0002', tax: 10_000, issued },
    ]);
  },
);

import type { User } from '@pbm/shared/model/records/types';
import { fileURLToPath } from 'node:url';
import { expect, onTestFinished, test } from 'vitest';
import { restore } from '../../backend/backup/restore';
import { createLogger } from '../../backend/config/createLogger';
import { createSite } from '../support/createSite';
import stored from './fixtures/studio-0.2.0-phone.json';
import { readBackend } from './support/readBackend';
import { signInPhone } from './support/signInPhone';
import { TestPhone } from './support/TestPhone';

// Both were written by release 0.2.0, and are never made again. The phone has a refused payment of
// 700. After the backup it took 50 and ticked a line, offline.
const BACKUP = fileURLToPath(
  new URL('fixtures/studio-0.2.0.tar.gz', import.meta.url),
);

test(
  'a backup of format 2 and a queue of format 2 open whole',
  { timeout: 180_000 },
  async () => {
    const noServer = () => Promise.reject(new Error('No signal'));
    const phone = await TestPhone.open(
      { user: stored.user as User, transport: noServer },
      { values: new Map(Object.entries(stored.values)), online: false },
    );
    const [{ id }] = phone.studio.all('customers');
    const notSaved = [{ reason: { code: 'payment_too_large' } }];
    expect(phone.header(id)).toEqual([1700, 750, 950]);
    expect(phone.status).toMatchObject({ pendingCount: 2, notSaved });

    const site = await createSite();
    await restore(site.settings, createLogger(), BACKUP, { force: false });
    const backend = await site.start();
    onTestFinished(() => backend.close().then(site.remove));
    phone.account = await signInPhone(backend, stored.user.email);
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

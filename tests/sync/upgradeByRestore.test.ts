import type { User } from '@pbm/shared/model/records/types';
import { fileURLToPath } from 'node:url';
import { expect, onTestFinished, test } from 'vitest';
import { callApi } from '../../app/src/sync/callApi';
import { restore } from '../../backend/backup/restore';
import { createLogger } from '../../backend/config/createLogger';
import { createSite } from '../support/createSite';
import stored from './fixtures/studio-0.1.0-phone.json';
import { readBackend } from './support/readBackend';
import { signInPhone } from './support/signInPhone';
import { TestPhone } from './support/TestPhone';

// Both were written by release 0.1.0, and are never made again. After the backup, the phone raised
// the first invoice, sent a second and took 100 on it. Then, offline, it took 50 and ticked a line.
const BACKUP = fileURLToPath(
  new URL('fixtures/studio-0.1.0.tar.gz', import.meta.url),
);
// That release gave this cursor just before the backup's last write, which was a payment.
const CURSOR_BEFORE_PAYMENT = '2027-01-06T11:32:06.625000788320566Z';

test(
  'a phone and an older backup from 0.1.0 make one whole studio',
  { timeout: 180_000 },
  async () => {
    const noServer = () => Promise.reject(new Error('No signal'));
    const phone = await TestPhone.open(
      { user: stored.user as User, transport: noServer },
      { values: new Map(Object.entries(stored.values)), online: false },
    );
    const [{ id }] = phone.studio.all('customers');
    expect(phone.header(id)).toEqual([1920, 450, 1470]);
    expect(phone.status).toMatchObject({ firstSync: null, pendingCount: 2 });

    const site = await createSite();
    await restore(site.settings, createLogger(), BACKUP, { force: false });
    const backend = await site.start();
    onTestFinished(() => backend.close().then(site.remove));
    phone.account = await signInPhone(backend, stored.user.email);
    const since = (cursor: string) =>
      callApi(phone.account.transport, 'GET', `/sync?updatedSince=${cursor}`);
    expect(await since(CURSOR_BEFORE_PAYMENT)).toMatchObject({
      changes: {
        customers: { items: [] },
        orders: { items: [] },
        payments: { items: [{}] },
      },
    });
    await expect(
      since(CURSOR_BEFORE_PAYMENT.replace('566Z', '567Z')),
    ).rejects.toMatchObject({ code: 'cursor_unknown' });
    await phone.connect();

    expect(phone.status).toMatchObject({
      failing: false,
      pendingCount: 0,
      notSaved: [],
    });
    expect(phone.header(id)).toEqual([1920, 450, 1470]);
    const { documents, orders, clashes } = await readBackend(
      phone.account.transport,
    );
    expect(documents.toSorted((a, b) => b.total - a.total)).toMatchObject([
      { number: 'INV-2027-0001', total: 1_320_000, tax: 220_000 },
      { number: 'INV-2027-0002', total: 600_000, tax: 100_000 },
    ]);
    for (const { issued } of documents)
      expect(issued?.businessName).toBe('Northlight Studio');
    expect(orders).toMatchObject([
      { lines: [{ delivered: true }], priceConfirmed: false },
    ]);
    expect(clashes).toEqual([]);
  },
);

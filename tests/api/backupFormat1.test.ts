import { RESOURCES } from '@pbm/shared/model/records/resources';
import { fileURLToPath } from 'node:url';
import { expect, onTestFinished, test } from 'vitest';
import { restore } from '../../backend/backup/restore';
import { createLogger } from '../../backend/config/createLogger';
import { signIn } from '../support/ApiClient';
import { createSite } from '../support/createSite';
import { START } from './useBackend';

// Written by release 0.1.0. Never make it again: every later release must restore this very file.
const FIXTURE = fileURLToPath(
  new URL('fixtures/backup-format-1.tar.gz', import.meta.url),
);
const CURSOR_AT_BACKUP = '2027-01-15T12:00:00.000017550862287Z';

test('a backup of format 1 restores', { timeout: 180_000 }, async () => {
  const site = await createSite();
  await restore(site.settings, createLogger(), FIXTURE, { force: false });
  const backend = await site.start(() => START);
  onTestFinished(() => backend.close().then(site.remove));
  const api = await signIn(backend, 'studio@example.com');

  const { changes, user } = await api.sync();
  expect((await api.sync(CURSOR_AT_BACKUP)).changes.payments.items).toEqual([]);
  expect(user).toMatchObject({
    businessName: 'Northlight Studio',
    currency: 'EUR',
  });
  expect(
    RESOURCES.filter((resource) => changes[resource].items.length === 0),
  ).toEqual(['logos', 'clashes', 'activity']);
  expect(changes.customers.removed).toEqual([
    '00000000-0000-4000-8000-000000000001',
  ]);

  const [{ id }] = changes.customers.items;
  expect(await api.totals(id)).toBe('1000.00 / 300.00 / 700.00');
  expect(
    await api.edit('customers', id, {
      phone: 'An older edit',
      updatedAt: '2027-01-15T12:30:00Z',
    }),
  ).toMatchObject({ name: 'Zoë 山田', phone: '+44 20 7946 0958' });
  expect(changes.orders.items).toMatchObject([
    { taxRate: null, priceConfirmed: false, events: [{ timeZone: null }] },
  ]);
  expect(changes.documents.items).toMatchObject([
    { total: '1100.00', tax: '100.00' },
  ]);
  expect((await api.invoice(1)).number).toBe('INV-2027-0002');

  await api.edit('share-links', changes['share-links'].items[0].id, {
    paused: false,
  });
  const { pages } = await api.ok<{ pages: { url: string }[] }>(
    'GET',
    `/view/${changes['share-links'].items[0].token}`,
  );
  const { pathname, search } = new URL(pages[0].url, backend.url);
  expect(
    (await fetch(backend.url + pathname + search)).headers.get('Content-Type'),
  ).toBe('image/jpeg');
});

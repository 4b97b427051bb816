import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import pg from 'pg';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { openServerDatabase } from '../../backend/db/openServerDatabase';
import { ApiClient, paymentBody, signIn } from '../support/ApiClient';
import { createSite, ENGINES, type Site } from '../support/createSite';
import { SERVER_URL } from '../support/testDatabase';
import { outcome } from './useBackend';

// Races can only happen on a PostgreSQL server. Without one, a single embedded backend takes both parts.
let site: Site;
let backends: Awaited<ReturnType<Site['start']>>[];

beforeAll(async () => {
  site = await createSite();
  // Started together, so that they race to migrate and to make the signing key.
  backends = await Promise.all(
    SERVER_URL ? [site.start(), site.start()] : [site.start()],
  );
});

afterAll(async () => {
  for (const backend of backends) await backend.close();
  await site.remove();
});

const atOnce = <T>(
  count: number,
  token: string,
  job: (api: ApiClient) => Promise<T>,
) =>
  Promise.all(
    Array.from({ length: count }, (_, n) =>
      job(new ApiClient(backends[n % backends.length].url, token)),
    ),
  );

test('50 simultaneous invoices get 50 consecutive numbers', async () => {
  const api = await signIn(backends[0]);
  const orderId = (await api.order()).id;
  const invoices = await atOnce(50, api.token, (each) =>
    each.invoice(100, { orderId }),
  );
  expect(invoices.map(({ number }) => number).sort()).toEqual(
    Array.from(
      { length: 50 },
      (_, n) => `INV-2027-${String(n + 1).padStart(4, '0')}`,
    ),
  );
});

test('simultaneous payments never exceed the total', async () => {
  const api = await signIn(backends[0]);
  const { id, customerId } = await api.invoice(1000);
  const replies = await atOnce(30, api.token, (each) =>
    outcome(each.post('/payments', paymentBody(id, 300))),
  );
  expect(replies.sort()).toEqual([
    ...Array(3).fill('201'),
    ...Array(27).fill('409 payment_too_large'),
  ]);
  expect(await api.totals(customerId)).toBe('1000.00 / 900.00 / 100.00');
});

test('a phone that syncs during simultaneous writes misses none', async () => {
  const api = await signIn(backends[0]);
  const seen: string[] = [];
  let cursor = '';
  const pull = async () => {
    const page = await api.sync(cursor);
    cursor = page.cursor;
    seen.push(...page.changes.customers.items.map(({ id }) => id));
  };
  let writing = true;
  const written = atOnce(60, api.token, (each) => each.customer()).finally(
    () => (writing = false),
  );
  while (writing) await pull();
  await pull();
  expect(seen.sort()).toEqual((await written).map(({ id }) => id).sort());
});

test('a code and its tries are shared', async () => {
  const email = 'shared@example.com';
  const [first, last] = [backends[0], backends[backends.length - 1]].map(
    ({ url }) => new ApiClient(url),
  );
  const verify = () =>
    outcome(
      last.post('/auth/verify', { email, code: backends[0].codeFor(email) }),
    );
  await first.ok('POST', '/auth/code', { email });
  expect(await verify()).toBe('200');

  await first.ok('POST', '/auth/code', { email });
  await atOnce(5, '', (each) =>
    each.post('/auth/verify', { email, code: 'wrong' }),
  );
  expect(await verify()).toBe('401 wrong_code');
});

test.each(ENGINES.filter((engine) => engine === 'server'))(
  'the backends outlive a %s that drops their connections',
  async () => {
    const api = await signIn(backends[0]);
    const admin = new pg.Client(site.settings.databaseUrl);
    await admin.connect();
    for (const { services } of backends) services.logger.silent = true;
    for (let outage = 0; outage < 15; outage++) {
      const writes = atOnce(20, api.token, (each) =>
        each.post('/customers', { name: 'Asha' }),
      );
      await setTimeout(outage * 3);
      await admin.query(
        'select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()',
      );
      await writes;
    }
    await admin.end();
    await expect
      .poll(() => atOnce(20, api.token, (each) => each.customer()), {
        timeout: 30_000,
      })
      .toHaveLength(20);
  },
);

test.each(ENGINES.filter((engine) => engine === 'server'))(
  'a %s database that cannot hold every name is refused at the start',
  async () => {
    const name = `pbm_test_${randomUUID().replaceAll('-', '')}`;
    const admin = new pg.Client(SERVER_URL);
    await admin.connect();
    await admin.query(
      `create database ${name} encoding 'LATIN1' locale 'C' template template0`,
    );
    onTestFinished(async () => {
      await admin.query(`drop database ${name} with (force)`);
      await admin.end();
    });
    const url = Object.assign(new URL(SERVER_URL ?? ''), { pathname: name });
    await expect(
      openServerDatabase(url.href, backends[0].services.logger),
    ).rejects.toThrow(/^DATABASE_URL: .*LATIN1.*UTF8/);
  },
);

import { RESOURCES } from '@pbm/shared/model/records/resources';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { backedUpTables } from '../../backend/backup/backedUpTables';
import { ApiClient, signIn } from '../support/ApiClient';
import { seedEveryResource } from '../support/seedEveryResource';
import { outcome, useBackend } from './useBackend';

const world = useBackend();

async function twoAccounts() {
  const theirs = await seedEveryResource(world.backend.services, world.api);
  return {
    theirs,
    before: await world.api.sync(),
    other: await signIn(world.backend),
  };
}

test("a second account can see and change nothing of the first's", async () => {
  const { theirs, before, other } = await twoAccounts();
  for (const resource of RESOURCES) {
    const { id, body } = theirs[resource];
    for (const method of ['GET', 'PATCH', 'DELETE']) {
      const reply = other.send(
        method,
        `/${resource}/${id}`,
        method === 'PATCH' ? body : undefined,
      );
      expect(await outcome(reply), `${method} ${resource}`).toBe(
        '404 not_found',
      );
    }
    expect((await other.get(`/${resource}`)).body).toMatchObject({
      items: [],
      removed: [],
    });
  }
  for (const view of ['history', 'statement', 'activity']) {
    expect(
      await outcome(other.get(`/customers/${theirs.customers.id}/${view}`)),
    ).toBe('404 not_found');
  }
  expect((await other.get('/reminders')).body.items).toEqual([]);
  expect(
    Object.values((await other.sync()).changes).flatMap(({ items }) => items),
  ).toEqual([]);

  await other.ok('POST', '/numbering', { numbers: ['INV-2027-0500'] });
  await other.ok('PATCH', '/me', { id: before.user.id, currency: 'JPY' });
  await other.ok('DELETE', '/me');
  expect(await world.api.sync()).toEqual(before);
  expect((await world.api.invoice(1)).number).toBe('INV-2027-0002');
});

test("a record cannot point at another account's", async () => {
  const { theirs, other } = await twoAccounts();
  for (const resource of RESOURCES.filter(
    (each) => !['customers', 'catalog', 'logos', 'clashes'].includes(each),
  )) {
    expect(
      await outcome(other.post(`/${resource}`, theirs[resource].body)),
      resource,
    ).toBe('404 not_found');
  }
  const own = await seedEveryResource(world.backend.services, other);
  for (const [resource, body] of [
    ['orders', { customerId: theirs.customers.id }],
    ['notes', { orderId: theirs.orders.id }],
    ['expenses', { orderId: theirs.orders.id }],
    ['packages', theirs.packages.body],
  ] as const) {
    expect(
      await outcome(other.patch(`/${resource}/${own[resource].id}`, body)),
      resource,
    ).toBe('404 not_found');
  }
});

test('two accounts can use the same ids', async () => {
  const { theirs, before, other } = await twoAccounts();
  const { id } = theirs.customers;
  expect(await other.post('/customers', { id, name: 'Mine' })).toMatchObject({
    status: 201,
    body: { name: 'Mine' },
  });
  expect((await other.history(id)).entries).toEqual([]);
  await other.edit('customers', id, { name: 'Still mine' });
  await other.remove('customers', id);
  expect(await world.api.sync()).toEqual(before);
});

test('without a token, every private route answers 401', async () => {
  const { theirs } = await twoAccounts();
  const routes = [
    ...[
      'GET /me',
      'PATCH /me',
      'DELETE /me',
      'GET /sync',
      'GET /reminders',
      'POST /numbering',
      'POST /auth/sign-out',
    ],
    ...['history', 'statement', 'activity'].map(
      (view) => `GET /customers/${theirs.customers.id}/${view}`,
    ),
    ...RESOURCES.flatMap((resource) => [
      `GET /${resource}`,
      `POST /${resource}`,
      ...['GET', 'PATCH', 'DELETE'].map(
        (method) => `${method} /${resource}/${theirs[resource].id}`,
      ),
    ]),
  ];
  for (const token of ['', 'made-up']) {
    for (const route of routes) {
      const [method, path] = route.split(' ');
      expect(
        await outcome(
          new ApiClient(world.backend.url, token).send(method, path),
        ),
        route,
      ).toBe('401 not_signed_in');
    }
  }
});

test('deleting an account leaves no row of it', async () => {
  const { api, backend } = world;
  await seedEveryResource(backend.services, api);
  const { id, email } = await api.me();
  const { db } = backend.services;
  const tables = await backedUpTables(db);
  const tablesWithRows = async () => {
    const counts = await Promise.all(
      tables
        .map((name) => sql`${sql.identifier(name)}`)
        .map((table) =>
          db.$count(table, sql`${table}::text like ${`%${id}%`}`),
        ),
    );
    return tables.filter(
      (name, index) => counts[index] > 0 && name !== 'removedAccounts',
    );
  };
  expect(await tablesWithRows()).toEqual(
    expect.arrayContaining(['users', 'customers', 'payments', 'sessions']),
  );
  await api.ok('DELETE', '/me');
  expect(await tablesWithRows()).toEqual([]);
  expect(await outcome(api.get('/me'))).toBe('401 not_signed_in');
  expect((await (await signIn(backend, email)).me()).id).not.toBe(id);
});

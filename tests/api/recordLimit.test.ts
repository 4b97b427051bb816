import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { listAll, sendFile } from '../imports/importApi';
import { outcome, useBackend } from './useBackend';

// The real limit would take minutes to reach.
vi.mock('@pbm/shared/helpers/limits', async (original) => {
  const { LIMITS } = await original<{ LIMITS: object }>();
  return { LIMITS: { ...LIMITS, accountRecords: 10 } };
});

const world = useBackend();
const FULL = '413 account_full';
const customers = (length: number) =>
  Array.from({ length }, () => ({
    resource: 'customers',
    op: 'create',
    id: randomUUID(),
    body: { name: 'Asha' },
  }));
const batch = (writes: object[]) =>
  outcome(world.api.post('/batch', { writes }));
const stored = async () => (await listAll(world.api, 'customers')).length;

test('an account takes records up to its limit, counting those of the same batch', async () => {
  expect(await batch(customers(11))).toBe(FULL);
  expect(await stored()).toBe(0);
  const first = customers(10);
  expect(await batch(first)).toBe('200');
  expect(await outcome(world.api.post('/customers', { name: 'Ben' }))).toBe(
    FULL,
  );
  expect(
    await batch([{ ...first[0], op: 'delete', body: {} }, ...customers(1)]),
  ).toBe('200');
  expect(await stored()).toBe(10);
});

test('an import that would pass the limit is refused whole', async () => {
  await batch(customers(4));
  const importOf = (length: number) => {
    const rows = Array.from(
      { length },
      (_, n) => `Client ${n},c${n}@example.com`,
    );
    return outcome(sendFile(world.api, ['Name,E-mail', ...rows].join('\n')));
  };
  expect(await importOf(7)).toBe(FULL);
  expect(await stored()).toBe(4);
  expect(await importOf(6)).toMatch(/^20/);
  expect(await stored()).toBe(10);
});

test('a recovery is no way past the limit', async () => {
  await batch(customers(1));
  const [customer] = await listAll(world.api, 'customers');
  const user = await world.api.ok('GET', '/me');
  const recoveryOf = (length: number) => {
    const records = customers(length).map(({ resource, id }) => ({
      resource,
      id,
      record: customer,
    }));
    const cursor = '2020-01-01T00:00:00.000000000000001Z';
    return outcome(world.api.post('/recovery', { cursor, user, records }));
  };
  expect(await recoveryOf(10)).toBe(FULL);
  expect(await stored()).toBe(1);
  expect(await recoveryOf(9)).toBe('200');
  expect(await stored()).toBe(10);
});

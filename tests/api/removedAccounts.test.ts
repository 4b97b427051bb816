import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import { users } from '../../backend/db/models/users';
import * as albumFiles from '../../backend/media/albumFiles';
import { removeLeftovers } from '../../backend/media/removeLeftovers';
import { closeAccount } from '../../backend/records/removeAccount';
import { signIn } from '../support/ApiClient';
import { outcome, useBackend } from './useBackend';

const world = useBackend();

async function accountWithFiles() {
  const { services } = world.backend;
  const { id } = await world.api.me();
  const album = { ownerId: id, id: randomUUID() };
  const folder = albumFiles.albumFolder(services.settings.dataDir, album);
  await mkdir(folder, { recursive: true });
  const [row] = await services.db.select().from(users).where(eq(users.id, id));
  return { services, row, folder };
}

/** Leaves things as a crash just after the commit would. */
async function deleteAccountButNotFiles() {
  const removal = vi
    .spyOn(albumFiles, 'removeFolder')
    .mockRejectedValue(new Error('Cut short'));
  await world.api.ok('DELETE', '/me').finally(() => removal.mockRestore());
}

test('the next start removes the files of an account whose deletion was cut short', async () => {
  const { services, folder } = await accountWithFiles();
  await deleteAccountButNotFiles();
  expect(existsSync(folder)).toBe(true);
  await removeLeftovers(services);
  expect(existsSync(folder)).toBe(false);
});

test('an account is shut from the moment it is closed, and the next start removes its rows', async () => {
  const { services, row, folder } = await accountWithFiles();
  await world.api.invoice(100);
  await closeAccount(services.db, row.id);
  expect(await outcome(world.api.get('/me'))).toBe('401 not_signed_in');
  world.now += 3_600_000;
  const again = await signIn(world.backend, row.email);
  expect((await again.me()).id).not.toBe(row.id);

  await removeLeftovers(services);
  expect(await services.db.$count(users, eq(users.id, row.id))).toBe(0);
  expect(existsSync(folder)).toBe(false);
});

test('the files stay if a restore has brought that account back', async () => {
  const { services, row, folder } = await accountWithFiles();
  await deleteAccountButNotFiles();
  await services.db.insert(users).values(row);
  await removeLeftovers(services);
  expect(existsSync(folder)).toBe(true);

  // A second restore, of a backup from before the account.
  await services.db.delete(users).where(eq(users.id, row.id));
  await removeLeftovers(services);
  expect(existsSync(folder)).toBe(true);
});

test('the files of an account that a restored database merely lacks stay', async () => {
  const { services, row, folder } = await accountWithFiles();
  await services.db.delete(users).where(eq(users.id, row.id));
  await removeLeftovers(services);
  expect(existsSync(folder)).toBe(true);
});

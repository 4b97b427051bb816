import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import { users } from '../../backend/db/models/users';
import * as albumFiles from '../../backend/media/albumFiles';
import { removeLeftovers } from '../../backend/media/removeLeftovers';
import { useBackend } from './useBackend';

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

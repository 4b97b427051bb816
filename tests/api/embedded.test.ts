import { sql } from 'drizzle-orm';
import fs from 'node:fs';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { takeDailyBackup } from '../../backend/backup/takeDailyBackup';
import { openEmbeddedDatabase } from '../../backend/db/embedded/openEmbeddedDatabase';
import { signIn } from '../support/ApiClient';
import { createSite, type Site } from '../support/createSite';
import { runCli } from '../support/runCli';
import { START } from './useBackend';

let site: Site;
let backend: Awaited<ReturnType<Site['start']>>;

beforeAll(async () => {
  site = await createSite('embedded');
  backend = await site.start();
});
afterAll(() => backend.close().then(site.remove));

/** The inodes that `work` flushed to the disk. */
async function flushedBy(work: () => Promise<unknown>) {
  const inodes: number[] = [];
  const { fsyncSync } = fs;
  const spy = vi.spyOn(fs, 'fsyncSync').mockImplementation((descriptor) => {
    inodes.push(fs.fstatSync(descriptor).ino);
    fsyncSync(descriptor);
  });
  await work().finally(() => spy.mockRestore());
  return inodes;
}

const inodeOf = (...path: string[]) =>
  fs.statSync(join(site.settings.dataDir, 'database', ...path)).ino;

test('every commit reaches fsync on the log before its reply', async () => {
  const api = await signIn(backend);
  for (let write = 0; write < 20; write++) {
    const flushed = await flushedBy(() => api.customer());
    const segments = fs.readdirSync(
      join(site.settings.dataDir, 'database/pg_wal'),
    );
    expect(
      segments.filter((name) => flushed.includes(inodeOf('pg_wal', name))),
    ).not.toEqual([]);
  }
});

test('a checkpoint flushes the tables', async () => {
  const { db } = backend.services;
  await (await signIn(backend)).customer();
  const [{ path }] = await db
    .select({ path: sql<string>`pg_relation_filepath('customers')` })
    .from(sql`(select) one`);
  expect(await flushedBy(() => db.execute(sql`checkpoint`))).toContain(
    inodeOf(path),
  );
});

test('it starts on Windows, which cannot flush a folder', async () => {
  const windows = await createSite('embedded');
  onTestFinished(windows.remove);
  const { fsyncSync } = fs;
  let refused = 0;
  const flush = vi.spyOn(fs, 'fsyncSync').mockImplementation((descriptor) => {
    if (!fs.fstatSync(descriptor).isDirectory()) return fsyncSync(descriptor);
    // Thrown every time, the error would hang the test in place of failing it.
    if (refused++ === 0)
      throw Object.assign(new Error('operation not permitted'), {
        code: 'EPERM',
      });
  });
  const platform = vi
    .spyOn(process, 'platform', 'get')
    .mockReturnValue('win32');
  try {
    const database = await openEmbeddedDatabase(
      join(windows.folder, 'database'),
    );
    await database.db.execute(sql`checkpoint`);
    await database.close();
    expect(flush).toHaveBeenCalled();
  } finally {
    flush.mockRestore();
    platform.mockRestore();
  }
  expect(refused).toBe(0);
});

test('a second backend on the same folder is refused', async () => {
  const { code, stderr } = await runCli([], site.environment);
  expect(code).toBe(1);
  expect(stderr).toBe(
    `DATA_DIR: ${site.settings.dataDir} is in use by another backend or command. Stop that one first.\n`,
  );
});

test('the data folder is private', () => {
  expect(fs.statSync(site.settings.dataDir).mode & 0o777).toBe(0o700);
});

test('the dump service answers only to its secret', async () => {
  const { url } = JSON.parse(
    fs.readFileSync(join(site.settings.dataDir, 'dump-service.json'), 'utf8'),
  );
  const folder = join(site.folder, 'dump');
  expect(
    (await fetch(`${url}/?folder=${folder}`, { method: 'POST' })).status,
  ).toBe(401);
  expect(fs.existsSync(folder)).toBe(false);
});

test('the last seven daily backups are kept', async () => {
  await signIn(backend);
  for (let day = 0; day < 9; day++) {
    await takeDailyBackup({
      ...backend.services,
      clock: () => START + day * 86_400_000,
    });
  }
  expect(fs.readdirSync(join(site.settings.dataDir, 'backups'))).toEqual(
    [17, 18, 19, 20, 21, 22, 23].map((day) => `daily-2027-01-${day}.tar.gz`),
  );
});

import { existsSync, statSync } from 'node:fs';
import { mkdir, mkdtemp, rm, utimes } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { readSettings } from '../../backend/config/readSettings';
import { createBackend, type Backend } from '../../backend/createBackend';
import { albums } from '../../backend/db/models/albums';
import {
  albumFolder,
  pageFile,
  uploadsFolder,
} from '../../backend/media/albumFiles';
import {
  claimNextAlbum,
  releaseClaim,
  renewClaim,
} from '../../backend/media/renderClaims';
import { ApiClient, signIn } from '../support/ApiClient';
import { startTestBackend } from '../support/startTestBackend';
import { createTestDatabase, type TestDatabase } from '../support/testDatabase';
import { newAlbum, processed, uploadPdf } from './albumApi';
import { plainPages, samplePdf } from './samplePdf';

let dataDir: string;
let database: TestDatabase;
let backend: Backend;
let api: ApiClient;
let code = '';

const start = () =>
  createBackend({
    settings: readSettings({
      PORT: '0',
      DATA_DIR: dataDir,
      DATABASE_URL: database.url,
    }),
    mailer: { delivery: 'console', sendCode: (_, sent) => void (code = sent) },
  });

async function restart(meanwhile: () => unknown) {
  await backend.close();
  await meanwhile();
  backend = await start();
  api = new ApiClient(backend.url, api.token);
}

beforeAll(async () => {
  dataDir = await mkdtemp(join(tmpdir(), 'pbm-restart-'));
  database = await createTestDatabase();
  backend = await start();
  api = await signIn({ url: backend.url, codeFor: () => code });
});
afterAll(async () => {
  await backend.close();
  await database.drop();
  await rm(dataDir, { recursive: true });
});

test('rendering that a restart interrupted resumes where it stopped', async () => {
  const album = await newAlbum(api);
  const page = (number: number) =>
    join(albumFolder(dataDir, album), pageFile(number));
  await uploadPdf(api, album.id, await samplePdf(plainPages(40)));
  const first = await vi.waitFor(() => statSync(page(1)), {
    timeout: 30_000,
    interval: 10,
  });

  await restart(() => expect(existsSync(page(40))).toBe(false));
  expect(await processed(api, album.id)).toMatchObject({
    status: 'ready',
    pageCount: 40,
  });
  expect(statSync(page(1)).mtimeMs).toBe(first.mtimeMs);
});

test('a start clears what a crash left, and keeps files that the database does not know', async () => {
  const deleted = await newAlbum(api);
  await api.remove('albums', deleted.id);
  const upload = join(uploadsFolder(dataDir), 'album-half');
  const folders = [
    upload,
    albumFolder(dataDir, deleted),
    albumFolder(dataDir, { ...deleted, id: crypto.randomUUID() }),
  ];

  await restart(async () => {
    for (const folder of folders) await mkdir(folder, { recursive: true });
    await utimes(upload, 0, 0);
  });
  expect(folders.map((folder) => existsSync(folder))).toEqual([
    false,
    false,
    true,
  ]);
});

test('one backend at a time holds an album, until its claim lapses', async ({
  onTestFinished,
}) => {
  // With its timer stopped, the backend's own queue leaves the claiming to this test.
  vi.useFakeTimers({ toFake: ['setInterval'] });
  const own = await startTestBackend().finally(() => vi.useRealTimers());
  onTestFinished(own.close);
  const { db } = own.services;
  const { id } = await newAlbum(await signIn(own));
  await db.update(albums).set({ status: 'processing' });

  const claims = await Promise.all([1, 2, 3, 4].map(() => claimNextAlbum(db)));
  const [first, ...others] = claims.filter((claim) => claim !== undefined);
  expect([first?.id, others]).toEqual([id, []]);

  await db
    .update(albums)
    .set({ renderLeaseUntil: sql`now() - interval '1 second'` });
  const second = await claimNextAlbum(db);
  if (!first || !second) throw new Error('The album was not claimed');
  await releaseClaim(db, first);
  expect(await renewClaim(db, first)).toBe(false);
  expect(await renewClaim(db, second)).toBe(true);
  expect(await claimNextAlbum(db)).toBeUndefined();
});

import { existsSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { albumFolder, type AlbumKey } from '../../backend/media/albumFiles';
import type { StandIn } from '../../backend/startStandIn';
import { signIn, type ApiClient } from '../support/ApiClient';
import { startTestBackend } from '../support/startTestBackend';
import { newAlbum, processed, readyAlbum, uploadPdf } from './albumApi';
import { plainPages, samplePdf } from './samplePdf';

vi.setConfig({ testTimeout: 120_000 });

let backend: StandIn;
let api: ApiClient;

const setQuota = (bytes: number) =>
  void (backend.services.settings.albumQuotaBytes = bytes);
const folderOf = (album: AlbumKey) =>
  albumFolder(backend.services.settings.dataDir, album);
const bytesOnDisk = (album: AlbumKey) =>
  readdirSync(folderOf(album)).reduce(
    (sum, name) => sum + statSync(join(folderOf(album), name)).size,
    0,
  );

beforeAll(async () => void (backend = await startTestBackend()));
afterAll(() => backend.close());
beforeEach(async () => {
  setQuota(1e9);
  api = await signIn(backend);
});

test('the quota counts an account’s own PDFs and images to the byte, until one is deleted', async () => {
  const first = await readyAlbum(api);
  const pdf = await samplePdf(plainPages(2));
  const second = await newAlbum(api);
  setQuota(bytesOnDisk(first) + pdf.length - 1);

  // The first album's pages have no noted weight at first, like those of release 0.1.0.
  for (let tries = 0; tries < 2; tries++) {
    expect(await uploadPdf(api, second.id, pdf)).toMatchObject({
      status: 413,
      body: { error: { code: 'album_quota' } },
    });
  }
  await readyAlbum(await signIn(backend));
  await api.remove('albums', first.id);
  await uploadPdf(api, second.id, pdf);
  expect((await processed(api, second.id)).status).toBe('ready');
});

test.each([2, 1000])(
  'an album of %i pages whose images pass the quota fails, and keeps no files',
  async (pageCount) => {
    const pdf = await samplePdf(plainPages(pageCount));
    const album = await newAlbum(api);
    setQuota(pdf.length + 1000);

    expect((await uploadPdf(api, album.id, pdf)).status).toBe(200);
    expect(await processed(api, album.id)).toMatchObject({
      status: 'failed',
      sizeBytes: 0,
      error: expect.stringMatching(/^Your albums would pass/),
    });
    expect(existsSync(folderOf(album))).toBe(false);
  },
);

import { once } from 'node:events';
import { existsSync, readdirSync } from 'node:fs';
import { readFile, rm } from 'node:fs/promises';
import { request, type IncomingMessage } from 'node:http';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { LIMITS } from '@pbm/shared/helpers/limits';
import sharp from 'sharp';
import {
  afterAll,
  beforeAll,
  beforeEach,
  expect,
  onTestFinished,
  test,
  vi,
} from 'vitest';
import {
  albumFolder,
  ownerFolder,
  uploadsFolder,
} from '../../backend/media/albumFiles';
import type { StandIn } from '../../backend/startStandIn';
import { ApiClient, signIn } from '../support/ApiClient';
import { startTestBackend } from '../support/startTestBackend';
import {
  dayLink,
  newAlbum,
  processed,
  readyAlbum,
  uploadPdf,
} from './albumApi';
import { plainPages, samplePdf } from './samplePdf';

const PART_HEAD =
  '--edge\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n';
const PART_END = '\r\n--edge--\r\n';
const PATIENCE = { timeout: 30_000 };

let backend: StandIn;
let api: ApiClient;
let dataDir: string;

beforeAll(async () => {
  backend = await startTestBackend();
  dataDir = backend.services.settings.dataDir;
});
afterAll(() => backend.close());
beforeEach(async () => {
  api = await signIn(backend);
});

const uploads = () => readdirSync(uploadsFolder(dataDir), { recursive: true });

/** An upload whose body the test sends piece by piece. */
function beginUpload(albumId: string, headers = {}) {
  const upload = request(`${backend.url}/albums/${albumId}/file`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${api.token}`,
      'Content-Type': 'multipart/form-data; boundary=edge',
      ...headers,
    },
  });
  const reply = new Promise<IncomingMessage>((resolve) =>
    upload.on('response', resolve),
  );
  upload.on('error', () => undefined).write(PART_HEAD);
  onTestFinished(() => void upload.destroy());
  return { upload, reply };
}

test('a PDF goes from uploading through processing to ready, and phones pull that', async () => {
  const album = await newAlbum(api);
  const pdf = await samplePdf(plainPages(3));
  expect(album).toMatchObject({
    status: 'uploading',
    uploadUrl: `${backend.url}/albums/${album.id}/file`,
  });
  const { cursor } = await api.sync();

  expect(await uploadPdf(api, album.id, pdf)).toMatchObject({
    status: 200,
    body: { status: 'processing' },
  });
  await processed(api, album.id);
  expect((await api.sync(cursor)).changes.albums?.items).toMatchObject([
    { status: 'ready', pageCount: 3, sizeBytes: pdf.length, error: null },
  ]);
  expect(
    await readFile(join(albumFolder(dataDir, album), 'album.pdf')),
  ).toEqual(pdf);
  expect(uploads()).toEqual([]);
  expect((await uploadPdf(api, album.id, pdf)).body.error?.code).toBe(
    'album_busy',
  );
});

test('an unreadable PDF fails and is not kept, and a second try works', async () => {
  const album = await newAlbum(api);
  const pdf = await samplePdf(plainPages(2));
  await uploadPdf(api, album.id, pdf.subarray(0, -200));
  expect(await processed(api, album.id)).toMatchObject({
    status: 'failed',
    error: 'Could not read this PDF',
    sizeBytes: 0,
  });
  expect(existsSync(albumFolder(dataDir, album))).toBe(false);

  await uploadPdf(api, album.id, pdf);
  expect(await processed(api, album.id)).toMatchObject({
    status: 'ready',
    pageCount: 2,
    error: null,
  });
});

test('only its owner can upload to an album or see its cover', async () => {
  const [ready, empty] = [await readyAlbum(api), await newAlbum(api)];
  const [other, visitor] = [await signIn(backend), new ApiClient(backend.url)];
  const cover = ({ token }: ApiClient) =>
    fetch(`${backend.url}/albums/${ready.id}/cover`, {
      headers: { Authorization: `Bearer ${token}` },
    });

  expect((await cover(api)).headers.get('Content-Type')).toBe('image/jpeg');
  expect((await cover(other)).status).toBe(404);
  expect((await cover(visitor)).status).toBe(401);
  expect((await uploadPdf(other, empty.id, 'x')).status).toBe(404);
  expect((await uploadPdf(visitor, empty.id, 'x')).status).toBe(401);
});

test('its owner alone can page through an album, which counts no view', async () => {
  const album = await readyAlbum(api, [{}, { size: [1600, 800] }]);
  const link = await dayLink(api, album.id);
  const page = (number: unknown, { token } = api) =>
    fetch(`${backend.url}/albums/${album.id}/pages/${String(number)}`, {
      headers: { Authorization: `Bearer ${token}` },
    });

  const image = sharp(await (await page(2)).arrayBuffer());
  expect(await image.metadata()).toMatchObject({ width: 2048, height: 1024 });
  for (const number of [0, 3, 'album.pdf'])
    expect((await page(number)).status).toBe(404);
  expect((await page(1, await signIn(backend))).status).toBe(404);
  expect((await api.read('share-links', link.id)).views).toBe(0);
});

test('the owner sees a damaged photo exactly as the client will', async () => {
  const noise = { type: 'gaussian', mean: 60, sigma: 30 } as const;
  const photo = await sharp({
    create: {
      width: 600,
      height: 600,
      channels: 3,
      background: 'black',
      noise,
    },
  })
    .jpeg()
    .toBuffer();
  const cutOff = photo.subarray(0, photo.length / 4);
  const album = await readyAlbum(api, [{ photo }, { photo: cutOff }]);
  const bytesAt = async (url: string, headers = {}) =>
    Buffer.from(await (await fetch(url, { headers })).arrayBuffer());
  const [whole, damaged] = await Promise.all(
    [1, 2].map((page) =>
      bytesAt(`${backend.url}/albums/${album.id}/pages/${page}`, {
        Authorization: `Bearer ${api.token}`,
      }),
    ),
  );
  const brightness = async (image: Buffer) =>
    (await sharp(image).stats()).channels[0].mean;
  expect(await brightness(damaged)).toBeGreaterThan(
    (await brightness(whole)) + 20,
  );

  const { token } = await dayLink(api, album.id);
  const { pages } = await api.ok<{ pages: { url: string }[] }>(
    'GET',
    `/view/${token}`,
  );
  const clients = await bytesAt(new URL(pages[1].url, backend.url).href);
  expect(clients.equals(damaged)).toBe(true);
});

test('a request without the file gets 400 and changes nothing', async () => {
  const { id } = await newAlbum(api);
  const unfinished = beginUpload(id);
  unfinished.upload.end('%PDF');

  expect((await unfinished.reply).statusCode).toBe(400);
  expect(await uploadPdf(api, id, 'x', 'pdf')).toMatchObject({
    status: 400,
    body: { error: { field: 'file' } },
  });
  expect((await api.post(`/albums/${id}/file`, {})).status).toBe(400);
  expect((await api.read('albums', id)).status).toBe('uploading');
  expect(uploads()).toEqual([]);
});

test('a file announced as too large gets 413 before it is sent', async () => {
  const { id } = await newAlbum(api);
  const reply = await beginUpload(id, { 'Content-Length': 2 * LIMITS.pdfBytes })
    .reply;
  expect(reply.statusCode).toBe(413);
  expect(await json(reply)).toMatchObject({
    error: { message: 'This is too large. The limit is 200 MB.' },
  });
});

test.each([
  [0, 200],
  [1, 413],
])(
  'a file of 200 MiB and %i bytes, of unannounced length, gets %i',
  async (extra, status) => {
    const { id } = await newAlbum(api);
    const { upload, reply } = beginUpload(id);
    const mebibyte = Buffer.alloc(1024 * 1024);
    for (let sent = 0; sent < LIMITS.pdfBytes; sent += mebibyte.length) {
      if (!upload.write(mebibyte)) await once(upload, 'drain');
    }
    upload.end('x'.repeat(extra) + PART_END);
    expect((await reply).statusCode).toBe(status);
    expect(uploads()).toEqual([]);
  },
);

test('an interrupted upload leaves no file, and can be started again', async () => {
  const album = await newAlbum(api);
  const { upload } = beginUpload(album.id);
  upload.write(Buffer.alloc(200_000));
  await vi.waitFor(() => expect(uploads()).toHaveLength(2), PATIENCE);
  upload.destroy();

  await vi.waitFor(() => expect(uploads()).toEqual([]), PATIENCE);
  expect(existsSync(albumFolder(dataDir, album))).toBe(false);
  expect((await uploadPdf(api, album.id, 'x')).status).toBe(200);
});

test('an album deleted during its upload leaves no file', async () => {
  const album = await newAlbum(api);
  const { upload, reply } = beginUpload(album.id);
  upload.write(Buffer.alloc(200_000));
  await vi.waitFor(() => expect(uploads()).toHaveLength(2), PATIENCE);
  await api.remove('albums', album.id);
  upload.end(PART_END);

  expect((await reply).statusCode).toBe(404);
  expect(uploads()).toEqual([]);
  expect(existsSync(albumFolder(dataDir, album))).toBe(false);
});

test('files go with their album, also in the middle of rendering, with its order and with the account', async () => {
  const [ofOrder, kept] = [await readyAlbum(api), await readyAlbum(api)];
  const rendering = await newAlbum(api);
  await uploadPdf(api, rendering.id, await samplePdf(plainPages(300)));
  await vi.waitFor(
    () =>
      expect(readdirSync(albumFolder(dataDir, rendering))).toContain(
        'page-1.jpg',
      ),
    PATIENCE,
  );

  await api.remove('albums', rendering.id);
  await api.remove('orders', ofOrder.orderId);
  expect(readdirSync(ownerFolder(dataDir, kept.ownerId))).toEqual([kept.id]);
  await api.ok('DELETE', '/me');
  expect(existsSync(ownerFolder(dataDir, kept.ownerId))).toBe(false);
});

test('an album that has lost its files takes its PDF again, and its links work once more', async () => {
  const album = await readyAlbum(api);
  const link = await dayLink(api, album.id);
  await rm(albumFolder(dataDir, album), { recursive: true });
  expect((await fetch(link.url)).status).toBe(410);

  await uploadPdf(api, album.id, await samplePdf(plainPages(1)));
  expect(await processed(api, album.id)).toMatchObject({
    status: 'ready',
    pageCount: 1,
  });
  expect((await fetch(link.url)).status).toBe(200);
});

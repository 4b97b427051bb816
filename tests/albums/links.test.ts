import { PassThrough } from 'node:stream';
import sharp from 'sharp';
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';
import winston from 'winston';
import type { StandIn } from '../../backend/startStandIn';
import type { Preview } from '../../backend/viewer/Preview';
import { ApiClient, signIn, type Stored } from '../support/ApiClient';
import { startTestBackend } from '../support/startTestBackend';
import { dayLink, readyAlbum, revoke } from './albumApi';

const ENDED = 'This preview is no longer available.';

let backend: StandIn;
let api: ApiClient;
let album: Stored<'albums'>;
let fixedTime: number | undefined;
let log = '';

beforeAll(async () => {
  const stream = new PassThrough().on(
    'data',
    (line: Buffer) => (log += line.toString()),
  );
  backend = await startTestBackend({
    clock: () => fixedTime ?? Date.now(),
    logger: winston.createLogger({
      level: 'silly',
      transports: new winston.transports.Stream({ stream }),
    }),
  });
  api = await signIn(backend);
  await api.ok('PATCH', '/me', { businessName: 'Northlight' });
  album = await readyAlbum(api, [{}, { size: [1600, 800] }]);
});
afterAll(() => backend.close());
afterEach(() => {
  fixedTime = undefined;
  vi.restoreAllMocks();
});

const view = (token: string, query = '') =>
  new ApiClient(backend.url).get<Preview>(`/view/${token}${query}`);
const firstImage = async (token: string) =>
  String((await view(token, '?renew=1')).body.pages[0]?.url);
const statusOf = async (url: string | URL) => (await fetch(url)).status;

test('a link gives the title, the business and an image of each page, and nothing else', async () => {
  const { token } = await dayLink(api, album.id);
  const { body } = await view(token);
  const url: unknown = expect.not.stringContaining(token);
  expect(body).toEqual({
    title: 'Wedding album',
    businessName: 'Northlight',
    pages: [
      { url, width: 1085, height: 1536 },
      { url, width: 2048, height: 1024 },
    ],
  });
  for (const { url, ...size } of body.pages) {
    const image = await (await fetch(url)).arrayBuffer();
    expect(await sharp(image).metadata()).toMatchObject({
      format: 'jpeg',
      ...size,
    });
  }
});

test('only an opening counts as a view, also when many come at once', async () => {
  const { id, token, url } = await dayLink(api, album.id);
  await fetch(url);
  await fetch(`${backend.url}/view/${token}`, { method: 'HEAD' });
  await fetch(await firstImage(token));
  expect(await api.read('share-links', id)).toMatchObject({
    views: 0,
    lastViewedAt: null,
  });

  fixedTime = Date.now();
  await Promise.all(Array.from({ length: 8 }, () => view(token)));
  expect(await api.read('share-links', id)).toMatchObject({
    views: 8,
    lastViewedAt: new Date(fixedTime).toISOString(),
  });
});

test('an image address lasts ten minutes, and renewing gives a fresh one', async () => {
  const { token } = await dayLink(api, album.id);
  fixedTime = Date.now();
  const image = await firstImage(token);
  fixedTime += 10 * 60_000 - 1;
  expect(await statusOf(image)).toBe(200);
  fixedTime += 1;
  expect(await statusOf(image)).toBe(403);
  expect(await statusOf(await firstImage(token))).toBe(200);
});

test('an image address with any part changed is refused', async () => {
  const [link, other] = [
    await dayLink(api, album.id),
    await dayLink(api, album.id),
  ];
  const image = await firstImage(link.token);
  for (const changed of [
    image.replace('/1?', '/2?'),
    image.replace('/1?', '/album.pdf?'),
    image.replace(link.id, other.id),
    image.replace('expires=', 'expires=9'),
    image.slice(0, -1),
    `${image}&signature=x`,
    image.replace(/\?.*/, ''),
  ]) {
    expect(await statusOf(changed), changed).toBe(403);
  }
});

test.each([
  ['revoked', (link: Stored<'share-links'>) => revoke(api, link.id)],
  [
    'expired',
    (link: Stored<'share-links'>) => (fixedTime = Date.parse(link.expiresAt)),
  ],
  [
    'of a deleted album',
    (link: Stored<'share-links'>) => api.remove('albums', link.albumId),
  ],
])(
  'a link that is %s ends its page, its list and its signed images',
  async (_, end) => {
    const link = await dayLink(api, (await readyAlbum(api, [{}])).id);
    fixedTime = Date.parse(link.expiresAt) - 1;
    const image = await firstImage(link.token);
    expect(await statusOf(image)).toBe(200);
    await end(link);

    const page = await fetch(link.url);
    expect([page.status, await page.text()]).toEqual([
      410,
      expect.stringContaining(ENDED),
    ]);
    expect(await view(link.token)).toMatchObject({
      status: 410,
      body: { error: { message: ENDED } },
    });
    expect((await view(link.token, '?renew=1')).status).toBe(410);
    expect(await statusOf(image)).toBe(410);
  },
);

test.each(['unknown', '%00', '%F0%9F%93%B7'])(
  'the token %s gets 410',
  async (token) => {
    expect((await view(token)).status).toBe(410);
    expect(await statusOf(`${backend.url}/preview/${token}`)).toBe(410);
  },
);

test('no route serves the PDF, not even to its owner', async () => {
  const { token } = await dayLink(api, album.id);
  const key = `/albums/${album.ownerId}/${album.id}`;
  for (const path of [
    key,
    `${key}/album.pdf`,
    `/albums/${album.id}/file`,
    `/preview/${token}/album.pdf`,
    `/view/${token}/album.pdf`,
  ]) {
    expect((await api.get(path)).status, path).toBe(404);
  }
});

test('public replies are not cached, indexed or passed on as a referrer', async () => {
  const { token, url } = await dayLink(api, album.id);
  for (const address of [
    url,
    `${backend.url}/view/${token}`,
    await firstImage(token),
  ]) {
    expect(Object.fromEntries((await fetch(address)).headers)).toMatchObject({
      'cache-control': 'no-store',
      'referrer-policy': 'no-referrer',
      'x-robots-tag': 'noindex, nofollow, noarchive',
    });
  }
});

test('a failure is logged without the token', async () => {
  const { token } = await dayLink(api, album.id);
  vi.spyOn(backend.services.db, 'transaction').mockRejectedValueOnce(
    new Error('disk trouble'),
  );
  expect((await view(token)).status).toBe(500);
  await vi.waitFor(() => expect(log).toContain('disk trouble'));
  expect(log).not.toContain(token);
});

import type { Page } from '@playwright/test';
import { rm, truncate, writeFile } from 'node:fs/promises';
import { LIMITS } from '@pbm/shared/helpers/limits';
import { albumFolder } from '../../backend/media/albumFiles';
import { DAY_MS, dayLink, readyAlbum } from '../albums/albumApi';
import { plainPages, samplePdf } from '../albums/samplePdf';
import { button, shown, tap } from './support/screens';
import { expect, test } from './support/test';

const ENDED = 'This preview is no longer available.';
const RENDERED = { timeout: 60_000 };

async function choosePdf(
  app: Page,
  file: Buffer | string,
  name = 'Asha and Dev.pdf',
) {
  const chooser = app.waitForEvent('filechooser');
  await app.getByRole('button', { name: /^Choose (another )?PDF$/ }).click();
  await (
    await chooser
  ).setFiles(
    typeof file === 'string'
      ? file
      : { name, mimeType: 'application/pdf', buffer: file },
  );
  await expect(button(app, 'Choose another PDF')).toBeVisible();
}

async function openUploadForm(app: Page, orderId: string) {
  await app.goto(`/app/orders/${orderId}`);
  await tap(app, 'Upload album');
}

test('check 8: a 1-day link flips its pages, offers no download and counts one view', async ({
  app,
  account,
  newPhone,
  backend,
}) => {
  await openUploadForm(app, (await account.order()).id);
  await choosePdf(app, await samplePdf(plainPages(4)));
  await expect(app.getByLabel('Title')).toHaveValue('Asha and Dev');
  await tap(app, 'Upload');
  await expect
    .poll(async () => (await account.sync()).changes.albums.items, RENDERED)
    .toMatchObject([{ status: 'ready' }]);
  // The usual poll is 30 seconds away.
  await expect(shown(app, /^Ready$/)).toBeVisible({ timeout: 6000 });

  await app.getByRole('radio', { name: '1 day' }).click();
  await tap(app, 'Generate link');
  await expect(shown(app, '0 views')).toBeVisible();
  await app.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await tap(app, 'Copy link');
  await expect(shown(app, 'Link copied')).toBeVisible();
  const address = await app.evaluate(() => navigator.clipboard.readText());
  const [link] = (await account.sync()).changes['share-links']?.items ?? [];
  expect(address).toBe(`${backend.url}/preview/${link?.token}`);
  expect(
    (Date.parse(String(link?.expiresAt)) - Date.now()) / DAY_MS,
  ).toBeCloseTo(1, 1);

  const client = await newPhone();
  await client.goto(address);
  await expect(
    client.getByRole('heading', { name: 'Asha and Dev' }),
  ).toBeVisible();
  await tap(client, 'Next page');
  await expect(shown(client, '2 / 4')).toBeVisible();
  await expect(client.getByAltText('Page 2')).toBeVisible();
  await expect(client.getByRole('button')).toHaveCount(2);
  await expect(client.locator('a, [download]')).toHaveCount(0);

  await app.reload();
  await expect(shown(app, /^1 view ·/)).toBeVisible();
});

test('check 9: a revoked link and an expired link are no longer available', async ({
  app,
  account,
  newPhone,
  clock,
  expectError,
}) => {
  expectError(/410/);
  const album = await readyAlbum(account);
  const revoked = await dayLink(account, album.id);
  await app.goto(`/app/albums/${album.id}`);
  await tap(app, 'Revoke');
  await tap(app.getByRole('dialog'), 'Revoke');
  await expect(shown(app, /^Revoked$/)).toBeVisible();
  await expect(shown(app, /^Pending sync$/)).toHaveCount(0);

  const client = await newPhone();
  await client.goto(revoked.url);
  await expect(shown(client, ENDED)).toBeVisible();

  const expiring = await dayLink(account, album.id);
  await client.goto(expiring.url);
  await expect(client.getByAltText('Page 1')).toBeVisible();
  clock.advance(DAY_MS + 1000);
  await client.reload();
  await expect(shown(client, ENDED)).toBeVisible();
});

test('check 12: a text file renamed to .pdf fails, and can be tried again', async ({
  app,
  account,
}) => {
  await openUploadForm(app, (await account.order()).id);
  await choosePdf(app, Buffer.from('Shot list: rings, cake'));
  await tap(app, 'Upload');
  await expect(shown(app, 'Could not read this PDF')).toBeVisible(RENDERED);
  await expect(shown(app, /^Failed$/)).toBeVisible();

  await tap(app, 'Try again');
  await choosePdf(app, await samplePdf(plainPages(2)));
  await tap(app, 'Upload');
  await expect(shown(app, /^Ready$/)).toBeVisible(RENDERED);

  await tap(app, 'Delete album');
  await tap(app, 'Delete');
  await expect(
    shown(app, 'Upload a PDF to give your client a preview.'),
  ).toBeVisible();
});

test('a missing or oversized PDF is refused before anything is sent', async ({
  app,
  account,
}) => {
  await openUploadForm(app, (await account.order()).id);
  await tap(app, 'Upload');
  await expect(shown(app, /^Choose the album’s PDF/)).toBeVisible();

  const path = test.info().outputPath('huge.pdf');
  await writeFile(path, '');
  await truncate(path, LIMITS.pdfBytes + 1);
  await choosePdf(app, path);
  await tap(app, 'Upload');
  await expect(
    shown(app, /^This is too large\. The limit is 200 MB/),
  ).toBeVisible();
  expect((await account.sync()).changes.albums?.items ?? []).toEqual([]);
});

test('the bar follows the upload, and cancelling leaves no album', async ({
  app,
  account,
}) => {
  await openUploadForm(app, (await account.order()).id);
  await choosePdf(app, Buffer.alloc(8_000_000));
  const network = await app.context().newCDPSession(app);
  await network.send('Network.enable');
  await network.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: 100_000,
  });
  await tap(app, 'Upload');
  await expect(
    app.getByRole('progressbar', { name: 'Upload' }),
  ).toHaveAttribute('aria-valuenow', /^[1-9]\d?$/);

  await tap(app, 'Cancel upload');
  await expect(app.getByRole('progressbar', { name: 'Upload' })).toHaveCount(0);
  await expect
    .poll(async () => (await account.sync()).changes.albums?.items ?? [])
    .toEqual([]);
  await expect(app.getByLabel('Title')).toHaveValue('Asha and Dev');
});

test('offline, neither an upload nor a link is queued, and a revocation says that it waits', async ({
  app,
  account,
}) => {
  const album = await readyAlbum(account);
  const link = await dayLink(account, album.id);
  await app.goto(`/app/orders/${album.orderId}`);
  await shown(app, 'Wedding album').click();
  await app.context().setOffline(true);
  const offline = app
    .getByRole('alert')
    .filter({ hasText: "You're offline", visible: true });

  await tap(app, 'Revoke');
  await tap(app.getByRole('dialog'), 'Revoke');
  await expect(
    shown(app, 'The link still works until this device has synced.'),
  ).toBeVisible();
  await tap(app, 'Generate link');
  await expect(offline).toBeVisible();

  await tap(app, 'Delete album');
  await expect(
    shown(app, /Preview links keep working until this device has synced/),
  ).toBeVisible();
  await tap(app.getByRole('dialog'), 'Cancel');

  await app.goBack();
  await tap(app, 'Upload album');
  await choosePdf(app, await samplePdf([{}]));
  await tap(app, 'Upload');
  await expect(offline).toBeVisible();

  await app.context().setOffline(false);
  await expect.poll(async () => (await fetch(link.url)).status).toBe(410);
  const { changes } = await account.sync();
  expect(changes.albums?.items).toHaveLength(1);
  expect(changes['share-links']?.items).toHaveLength(1);
});

test('a custom end is kept to the minute, and one past 90 days is refused', async ({
  app,
  account,
  expectError,
}) => {
  expectError(/400/);
  const dayIn = (days: number) =>
    new Date(Date.now() + days * DAY_MS).toISOString().slice(0, 10);
  await app.goto(`/app/albums/${(await readyAlbum(account)).id}`);
  await app.getByRole('radio', { name: 'Custom' }).click();
  await app.getByLabel('End date').fill(dayIn(92));
  await tap(app, 'Generate link');
  await expect(
    shown(app, 'A link lasts from 1 hour to 90 days.'),
  ).toBeVisible();

  const day = dayIn(45);
  await app.getByLabel('End date').fill(day);
  await app.getByLabel('End time').fill('18:30');
  await tap(app, 'Generate link');
  await expect(shown(app, /^Active$/)).toBeVisible();
  expect((await account.sync()).changes['share-links']?.items).toMatchObject([
    { expiresAt: `${day}T18:30:00.000Z` },
  ]);
});

test('the title follows the file until one is typed, and a discarded upload takes its Retry along', async ({
  app,
  account,
  expectError,
}) => {
  expectError(/ERR_FAILED/);
  await openUploadForm(app, (await account.order()).id);
  const pdf = await samplePdf([{}]);
  const title = app.getByLabel('Title');
  await choosePdf(app, pdf, 'Asha wedding.pdf');
  await choosePdf(app, pdf, 'Mira portraits.pdf');
  await expect(title).toHaveValue('Mira portraits');
  await title.fill('For Mira');
  await choosePdf(app, pdf, 'final v2.pdf');
  await expect(shown(app, /^final v2\.pdf/)).toBeVisible();
  await expect(title).toHaveValue('For Mira');

  await app.route('**/file', (route) => route.abort());
  await tap(app, 'Upload');
  await expect(button(app, 'Retry')).toBeVisible();
  await app.goBack();
  await tap(app.getByRole('dialog'), 'Discard');
  await expect(button(app, 'Upload album')).toBeVisible();
  // Counted at once, since a toast also goes by itself in time.
  expect(await button(app, 'Retry').count()).toBe(0);
});

test('the owner pages through an album, retries a page and renames it, and a refused upload changes nothing', async ({
  app,
  account,
  backend,
  expectError,
}) => {
  expectError(/404|409|503/);
  const album = await readyAlbum(account, plainPages(3));
  const link = await dayLink(account, album.id);
  await app.route('**/pages/1', (route) => route.fulfill({ status: 503 }));
  await app.goto(`/app/albums/${album.id}`);
  await expect(
    shown(app, /^This page did not load\. The server is down/),
  ).toBeVisible();
  await app.unroute('**/pages/1');
  await tap(app, 'Retry');
  await expect(app.getByAltText('Page 1')).toHaveJSProperty(
    'naturalHeight',
    1536,
  );
  await tap(app, 'Next page');
  await expect(app.getByAltText('Page 2')).toHaveJSProperty(
    'naturalHeight',
    1536,
  );
  expect((await account.read('share-links', link.id)).views).toBe(0);

  const title = async () => (await account.read('albums', album.id)).title;
  await tap(app, 'Rename album');
  await app.getByLabel('Title').fill('Asha and Dev');
  await tap(app, 'Save');
  await expect.poll(title).toBe('Asha and Dev');

  await app.goto(
    `/app/albums/new?orderId=${album.orderId}&albumId=${album.id}`,
  );
  await choosePdf(app, await samplePdf([{}]));
  await app.getByLabel('Title').fill('Second try');
  await tap(app, 'Upload');
  await expect(shown(app, 'This album already has its PDF.')).toBeVisible();
  expect(await title()).toBe('Asha and Dev');

  const folder = albumFolder(backend.services.settings.dataDir, album);
  await rm(folder, { recursive: true });
  await tap(app, 'Upload');
  await expect(shown(app, /^1 page ·/)).toBeVisible(RENDERED);
  await expect.poll(title).toBe('Second try');

  await rm(folder, { recursive: true });
  await app.reload();
  await expect(
    shown(app, /^The server has lost this album’s files/),
  ).toBeVisible();
});

test('after a lost reply, the same length makes no second link, and another length is kept', async ({
  app,
  account,
  expectError,
}) => {
  expectError(/ERR_FAILED/);
  await app.goto(`/app/albums/${(await readyAlbum(account)).id}`);
  await app.getByRole('radio', { name: '30 days' }).click();
  let isLosing = true;
  await app.route(/\/share-links$|\/sync\?/, async (route) => {
    if (!isLosing) return route.continue();
    await route.fetch();
    return route.abort();
  });
  for (const name of ['Generate link', 'Retry']) {
    const lost = app.waitForEvent('requestfailed', (request) =>
      request.url().endsWith('/share-links'),
    );
    await tap(app, name);
    await lost;
  }
  await expect(button(app, 'Retry')).toBeVisible();

  isLosing = false;
  await app.getByRole('radio', { name: '1 day' }).click();
  await tap(app, 'Generate link');
  await expect(shown(app, /^Active$/)).toHaveCount(2);
  const links = (await account.sync()).changes['share-links']?.items ?? [];
  const days = links.map(({ expiresAt }) =>
    Math.round((Date.parse(String(expiresAt)) - Date.now()) / DAY_MS),
  );
  expect(days.toSorted((a, b) => a - b)).toEqual([1, 30]);
});

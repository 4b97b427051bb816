import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { dayLink, readyAlbum, revoke } from '../albums/albumApi';
import { plainPages, type SamplePage } from '../albums/samplePdf';
import { expect, test } from './support/test';

const ENDED = 'This preview is no longer available.';
const SPREAD: SamplePage = { size: [1600, 800] };

const counter = (page: Page) => page.locator('#counter');

async function swipe(page: Page, from: number, to: number) {
  const touch = await page.context().newCDPSession(page);
  const at = (x: number) => [{ x, y: 400 }];
  await touch.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: at(from),
  });
  for (const x of [(from + to) / 2, to]) {
    await touch.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: at(x),
    });
  }
  await touch.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}

async function turnTo(page: Page, text: string) {
  await page.keyboard.press('ArrowRight');
  await expect(counter(page)).toHaveText(text);
}

test.use({ hasTouch: true });

test('pages turn by swipe, tap and arrow keys, and only those nearby are loaded', async ({
  page,
  account,
  backend,
}) => {
  await account.ok('PATCH', '/me', { businessName: 'Light & <i>Co' });
  const album = await readyAlbum(account, plainPages(12), 'דנה 山田 <b>&Co');
  const requests: string[] = [];
  page.on('request', (request) => requests.push(request.url()));
  await page.goto((await dayLink(account, album.id)).url);
  await expect(page.getByRole('heading')).toHaveText('דנה 山田 <b>&Co');
  await expect(page.getByText('Light & <i>Co')).toBeVisible();
  await expect(counter(page)).toHaveText('1 / 12');

  const steps: [() => Promise<void>, number][] = [
    [() => swipe(page, 300, 100), 2],
    [() => page.touchscreen.tap(330, 400), 3],
    [() => page.keyboard.press('ArrowRight'), 4],
    [() => swipe(page, 100, 300), 3],
    [() => page.touchscreen.tap(50, 400), 2],
    [() => page.keyboard.press('ArrowLeft'), 1],
  ];
  for (const [turn, number] of steps) {
    await turn();
    await expect(counter(page)).toHaveText(`${number} / 12`);
    await expect(
      page.getByAltText(`Page ${number}`, { exact: true }),
    ).toBeVisible();
  }

  const loaded = requests
    .flatMap((url) => /\/(\d+)\?expires/.exec(url)?.[1] ?? [])
    .map(Number);
  expect(Math.max(...loaded)).toBe(6);
  expect(new Set(requests.map((url) => new URL(url).origin))).toEqual(
    new Set([backend.url]),
  );
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
});

for (const [shape, pages, counters] of [
  ['portrait pages', plainPages(4), ['2 / 4', '2–3 / 4', '2–3 / 4']],
  [
    'wide spreads',
    [{ size: [800, 800] }, SPREAD, SPREAD, SPREAD],
    ['2 / 4', '2 / 4', '2 / 4'],
  ],
] satisfies [string, SamplePage[], string[]][]) {
  test(`${shape} fill a phone, a phone on its side and a desktop without spilling over`, async ({
    page,
    account,
  }) => {
    await page.goto(
      (await dayLink(account, (await readyAlbum(account, pages)).id)).url,
    );
    await expect(counter(page)).toHaveText('1 / 4');
    await turnTo(page, '2 / 4');
    const screens = [
      { width: 320, height: 568 },
      { width: 844, height: 390 },
      { width: 1440, height: 900 },
    ];
    for (const [index, screen] of screens.entries()) {
      await page.setViewportSize(screen);
      await expect(counter(page)).toHaveText(String(counters[index]));
      for (const leaf of await page.locator('.leaf:visible').all()) {
        await expect(leaf).toBeInViewport({ ratio: 0.999 });
      }
      await expect
        .poll(async () => {
          const { width = 0, height = 0 } =
            (await page.locator('#book').boundingBox()) ?? {};
          return Math.max(width / screen.width, height / screen.height);
        })
        .toBeGreaterThan(0.7);
    }
  });
}

test('after 15 minutes the pages still turn and load, and the view counts once', async ({
  page,
  account,
  clock,
  expectError,
}) => {
  // Only the backend's clock moves, as when a phone sleeps, so an old address may be tried first.
  expectError(/403.*page-images/);
  const link = await dayLink(
    account,
    (await readyAlbum(account, plainPages(5))).id,
  );
  await page.goto(link.url);
  await expect(page.getByAltText('Page 3')).toBeAttached();
  clock.advance(15 * 60_000);

  for (const number of [2, 3, 4, 5]) await turnTo(page, `${number} / 5`);
  await expect(page.getByAltText('Page 5')).toBeVisible();
  await expect(page.getByAltText('Page 5')).toHaveJSProperty(
    'naturalHeight',
    1536,
  );
  expect((await account.read('share-links', link.id)).views).toBe(1);
});

test('a link that ends while it is open takes the pages away by itself', async ({
  page,
  account,
  expectError,
}) => {
  expectError(/410/);
  const link = await dayLink(account, (await readyAlbum(account)).id);
  await page.clock.install();
  await page.goto(link.url);
  await expect(page.getByAltText('Page 2')).toBeAttached();
  await revoke(account, link.id);
  await page.clock.fastForward(20_000);

  await expect(page.getByRole('heading')).toHaveText(ENDED);
  await expect(page.locator('img')).toHaveCount(0);
});

test('pages that a lost connection held back load when it returns', async ({
  page,
  account,
}) => {
  await page.goto(
    (await dayLink(account, (await readyAlbum(account, plainPages(4))).id)).url,
  );
  await expect(page.getByAltText('Page 3')).toBeAttached();
  await page.context().setOffline(true);
  await turnTo(page, '2 / 4');
  await expect(page.getByRole('status')).toContainText('could not be loaded');

  await page.context().setOffline(false);
  await expect(page.getByAltText('Page 4')).toBeAttached();
  await expect(page.getByRole('status')).toBeEmpty();
});

test('a page whose request stalls is given up and tried again, and later pages load', async ({
  page,
  account,
}) => {
  const album = await readyAlbum(account, plainPages(3));
  await page.clock.install();
  await page.route(/\/2\?expires/, () => undefined, { times: 1 });
  const stalled = page.waitForRequest(/\/2\?expires/);
  await page.goto((await dayLink(account, album.id)).url);
  await stalled;

  await page.clock.fastForward(10_000);
  await expect(page.getByAltText('Page 3')).toBeAttached();
  await page.clock.fastForward(3000);
  await expect(page.getByAltText('Page 2')).toBeAttached();
  await expect(page.getByRole('status')).toBeEmpty();
});

test('a single page among spreads is not folded, a reload keeps the place, and an open book is idle', async ({
  page,
  account,
}) => {
  const album = await readyAlbum(account, [SPREAD, SPREAD, {}, SPREAD]);
  const { url } = await dayLink(account, album.id);
  await page.goto(url);
  await expect(counter(page)).toHaveText('1 / 4');
  await turnTo(page, '2 / 4');
  await turnTo(page, '3 / 4');
  const single = page.getByAltText('Page 3');
  await expect(page.locator('.leaf:visible img')).toHaveCount(1);

  await page.reload();
  await expect(counter(page)).toHaveText('3 / 4');
  await expect(single).toBeVisible();
  expect(page.url()).toBe(url);
  await turnTo(page, '4 / 4');

  const framesAskedFor = () =>
    page.evaluate(async () => {
      const requestFrame = window.requestAnimationFrame;
      let count = 0;
      window.requestAnimationFrame = (draw) => (count++, requestFrame(draw));
      for (let frame = 0; frame < 10; frame++) await new Promise(requestFrame);
      window.requestAnimationFrame = requestFrame;
      return count;
    });
  expect(await framesAskedFor()).toBe(0);
});

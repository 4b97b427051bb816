import { signInOnScreen } from './support/signInOnScreen';
import { expect } from './support/test';
import { test } from './support/withProxy';
import { button, tap } from './support/screens';

test.use({ serviceWorkers: 'allow' });

test('the web app reopens with no connection, on any screen', async ({
  page,
  context,
  account,
  signIn,
  expectError,
}) => {
  const customer = await account.customer({ name: 'Mina Okafor' });
  await signIn(page);
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);

  expectError(/ERR_INTERNET_DISCONNECTED/);
  await context.setOffline(true);
  // Playwright's offline switch does not reach a service worker's own requests.
  await context.route('**', (route) => route.abort('internetdisconnected'));
  await page.goto(`/app/customers/${customer.id}`);

  await expect(page.getByText('Mina Okafor').first()).toBeVisible();
});

test('after a release the cached app opens, whatever the line does, and offers the new one once it is whole', async ({
  page,
  backend,
  account,
  reverseProxy,
  expectError,
}) => {
  expectError(/404|fetching the script/);
  const server = { ...backend, url: reverseProxy.url };
  await signInOnScreen(page, server, (await account.me()).email);
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  const dashboard = page.getByRole('tab', { name: 'Dashboard' });
  const offer = button(page, /A new version is ready/);
  const newBuild = page.locator('meta[name="new-build"]');
  await expect(dashboard).toBeVisible();
  await expect(offer).toBeHidden();

  reverseProxy.answer = () => ({ status: 404, body: 'No such host' });
  await page.reload();
  await expect(dashboard).toBeVisible();

  // The new build changes the page and adds a script, which the weak signal holds back.
  let deliverScript = () => {};
  const scriptDelivered = new Promise<void>((done) => (deliverScript = done));
  let isScriptAsked = false;
  reverseProxy.answer = async (path) => {
    if (path === '/app/new.js') {
      isScriptAsked = true;
      await scriptDelivered;
      return { status: 200, body: '', type: 'text/javascript' };
    }
    if (!/^\/app\/(serviceWorker\.js|index\.html)?$/.test(path)) return null;
    const reply = await fetch(backend.url + path);
    const body = (await reply.text())
      .replace(
        /url:"index\.html",revision:"\w+"/,
        'url:"new.js",revision:"2"},{url:"index.html",revision:"2"',
      )
      .replace(
        '</head>',
        '<meta name="new-build"><script src="/app/new.js"></script></head>',
      );
    return { status: 200, body, type: reply.headers.get('content-type') };
  };
  await page.evaluate(() =>
    document.dispatchEvent(new Event('visibilitychange')),
  );
  await expect.poll(() => isScriptAsked).toBe(true);
  await page.reload();
  await expect(dashboard).toBeVisible();
  await expect(newBuild).toHaveCount(0);
  await expect(offer).toBeHidden();

  deliverScript();
  await tap(page, /A new version is ready/);
  await expect(newBuild).toHaveCount(1);
  await expect(dashboard).toBeVisible();
  await expect(offer).toBeHidden();
});

test('the web app can be installed, and asks to keep its storage', async ({
  page,
  context,
  signIn,
}) => {
  await page.addInitScript(() => {
    const persist = navigator.storage.persist.bind(navigator.storage);
    navigator.storage.persist = () => {
      document.documentElement.dataset.asked = 'yes';
      return persist();
    };
  });
  await signIn(page);
  await expect(page.locator('html')).toHaveAttribute('data-asked', 'yes');

  const devTools = await context.newCDPSession(page);
  const { url, errors, data } = await devTools.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  const { display, start_url, icons } = JSON.parse(data ?? '');
  expect(display).toBe('standalone');
  expect(new URL(start_url, url).pathname).toBe('/app/');
  const sizeOf = (src: string) =>
    page.evaluate(async (address) => {
      const image = Object.assign(new Image(), { src: address });
      await image.decode();
      return `${image.width}x${image.height}`;
    }, new URL(src, url).href);
  expect(icons.map(({ sizes }) => sizes)).toEqual(
    expect.arrayContaining(['192x192', '512x512']),
  );
  for (const { src, sizes } of icons) expect(await sizeOf(src)).toBe(sizes);
  const forIphone = page.locator('link[rel="apple-touch-icon"]');
  expect(await sizeOf(`${await forIphone.getAttribute('href')}`)).toBe(
    '192x192',
  );
});

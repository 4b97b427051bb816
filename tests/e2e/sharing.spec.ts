import type { Page } from '@playwright/test';
import type { ApiClient } from '../support/ApiClient';
import { openRecord, paper, shown, tap } from './support/screens';
import { sharePaper } from './support/sharePaper';
import { signInOnScreen } from './support/signInOnScreen';
import { expect } from './support/test';
import { test } from './support/withProxy';

const today = new Date().toISOString().slice(0, 10);
const draftFor = (account: ApiClient, name: string) =>
  account.invoice(100, { billTo: { name }, issueDate: today, dueDate: today });
const toast = (page: Page) => page.getByRole('status');

test('a draft becomes Sent only when the share sheet takes its file', async ({
  page,
  account,
  signIn,
}) => {
  const { id, number } = await draftFor(account, 'Asha Rao');
  const refusals = ['AbortError', 'NotAllowedError'];
  const offered: string[] = [];
  await page.exposeFunction('offerToSheet', (file: string) => {
    offered.push(file);
    return refusals.shift();
  });
  // Chromium on Linux has no share sheet.
  await page.addInitScript(`
    navigator.canShare = () => true;
    navigator.share = async ({ files: [file] }) => {
      const refusal = await offerToSheet([file.name, file.type, await file.slice(0, 4).text()].join(' '));
      if (refusal) throw new DOMException('', refusal);
    };`);
  await signIn(page);
  await openRecord(page, 'documents', id);

  await test.step('printing and a cancelled share leave a draft', async () => {
    await tap(page, 'Preview and print');
    await expect(paper(page)).toContainText('$100.00');
    await tap(page, 'Share');
    await expect
      .poll(() => offered)
      .toEqual([`Invoice-${number}-Asha-Rao.pdf application/pdf %PDF`]);
  });

  await test.step('a tap that has grown too old is asked for again', async () => {
    await tap(page, 'Share');
    await expect(toast(page)).toContainText('The PDF is ready.');
    await expect(shown(page, /^Draft$/)).toBeVisible();
    await expect(shown(page, /shared/i)).toHaveCount(0);
    await tap(toast(page), 'Share it');
  });

  await expect
    .poll(async () => (await account.read('documents', id)).status)
    .toBe('sent');
  await expect(shown(page, /shared/i)).toHaveCount(1);
});

test('with no service worker the PDF maker loads by itself, and a sheet that is closed while it does shares nothing', async ({
  page,
  backend,
  account,
  reverseProxy,
  expectError,
}) => {
  const { customerId } = await draftFor(account, 'Asha Rao');
  let deliver: (() => void) | undefined;
  reverseProxy.answer = (path) =>
    path.endsWith('.wasm')
      ? new Promise((pass) => (deliver = () => pass(null)))
      : null;
  await page.clock.install();
  const server = { ...backend, url: reverseProxy.url };
  await signInOnScreen(page, server, (await account.me()).email);
  await page.getByRole('tab', { name: 'Dashboard' }).waitFor();
  await openRecord(page, 'customers', customerId);
  await tap(page, 'Statement');
  await page.clock.fastForward(10_000);
  await expect.poll(() => deliver).toBeDefined();

  await tap(page, 'Share statement');
  await expect(toast(page)).toContainText('Making the PDF…');
  await page.keyboard.press('Escape');
  await tap(page, 'Statement');
  deliver?.();
  await expect(toast(page)).toHaveCount(0);

  expectError(/502/);
  reverseProxy.answer = () => ({ status: 502, body: '' });
  const { text } = await sharePaper(page, 'Share statement');
  expect(text).toContain('Asha Rao');
  await expect(shown(page, /^Statement shared/)).toHaveCount(1);
});

test.describe('installed', () => {
  test.use({ serviceWorkers: 'allow' });

  test('with no connection a PDF is made in Latin and in a script used before, and any other says why not', async ({
    page,
    backend,
    account,
    reverseProxy,
    expectError,
  }) => {
    test.slow();
    const names = ['山田', 'Łukasz Żółć', '鈴木 翔', 'محمد', 'ᏣᎳᎩ'];
    const [before, polish, japanese, arabic, cherokee] = await Promise.all(
      names.map((name) => draftFor(account, name)),
    );
    const asked = new Set<string>();
    reverseProxy.answer = (path) => (asked.add(path), null);
    const askedFor = (part: string) =>
      [...asked].filter((path) => path.includes(part)).length;
    const server = { ...backend, url: reverseProxy.url };

    await page.goto(`${server.url}/app/`, { waitUntil: 'networkidle' });
    expect(askedFor('/app/pdf/') + askedFor('/app/fonts/')).toBe(0);
    await signInOnScreen(page, server, (await account.me()).email);
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    expect(askedFor('/app/fonts/')).toBe(0);
    await openRecord(page, 'documents', before.id);
    await sharePaper(page);
    // The rest of the font follows by itself, and this slice comes last.
    await expect
      .poll(() => askedFor('noto-sans-jp-0-'), { timeout: 60_000 })
      .toBe(1);

    expectError(/502/);
    reverseProxy.answer = () => ({ status: 502, body: '' });
    const browser = await page.context().newCDPSession(page);
    await browser.send('Network.clearBrowserCache');

    for (const { id, billTo } of [polish, japanese]) {
      await openRecord(page, 'documents', id);
      expect((await sharePaper(page)).text).toContain(billTo.name);
    }
    for (const [{ id, billTo }, why] of [
      [arabic, 'is not on this device yet'],
      [cherokee, 'has no font for “Ꮳ Ꮃ Ꭹ”'],
    ] as const) {
      await openRecord(page, 'documents', id);
      await tap(page, 'Share');
      await expect(toast(page)).toContainText(why);
      await tap(toast(page), 'Print');
      await expect(paper(page)).toContainText(billTo.name);
      await expect(shown(page, /^Draft$/)).toBeVisible();
    }
  });
});

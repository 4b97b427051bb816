import { parse } from 'acorn';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { hasHashedName } from '../../backend/http/hasHashedName';
import { watchFirstVisit } from '../../bench/browser/watchFirstVisit';
import { listFiles } from '../../scripts/build/listFiles';
import { webDir } from '../../scripts/paths';
import { fillSignIn } from './support/signInOnScreen';
import { expect } from './support/test';
import { test } from './support/withProxy';

const build = process.env.WEB_DIR ?? webDir;

test.use({ serviceWorkers: 'allow' });

test('the page paints before its script arrives, and no file is downloaded twice', async ({
  page,
  backend,
  account,
  reverseProxy,
}) => {
  const asked: string[] = [];
  const splash = page.getByText('Opening your studio');
  reverseProxy.answer = async (path) => {
    if (hasHashedName(path)) asked.push(path);
    if (path.includes('/entry-')) await splash.waitFor();
    return null;
  };
  await page.goto(reverseProxy.url, { waitUntil: 'networkidle' });
  await expect(splash).toBeHidden();
  expect(asked.join()).not.toContain('.wasm');

  await fillSignIn(page, backend, (await account.me()).email);
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  expect(asked.join()).toContain('.wasm');
  expect(asked).toEqual([...new Set(asked)]);
});

test('signing in needs at most 0.85 MB', async ({ page }) => {
  test.skip(
    !existsSync(join(build, '.built-from')),
    'Only `npm run build` compresses the files',
  );
  const { bytes } = await watchFirstVisit(page, '/');
  expect(bytes).toBeGreaterThan(100_000);
  expect(bytes).toBeLessThan(850_000);
});

test('the scripts, libraries included, have no syntax that is too new for iOS 16.4', () => {
  const scripts = listFiles(build).filter((file) => file.endsWith('.js'));
  expect(scripts.join()).toContain('entry-');
  for (const file of scripts) {
    const options = { ecmaVersion: 2022, allowImportExportEverywhere: true };
    expect(
      () => parse(readFileSync(file, 'utf8'), options),
      file,
    ).not.toThrow();
  }
});

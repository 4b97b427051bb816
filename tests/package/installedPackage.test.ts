import { chromium } from '@playwright/test';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { name, version } from '../../package.json';
import { rootDir } from '../../scripts/paths';
import { browserOptions } from '../../scripts/testing/browserOptions';
import { dayLink, readyAlbum } from '../albums/albumApi';
import { openRecord } from '../e2e/support/screens';
import { sharePaper } from '../e2e/support/sharePaper';
import { signInOnScreen } from '../e2e/support/signInOnScreen';
import { signIn } from '../support/ApiClient';

const folder = mkdtempSync(join(tmpdir(), 'pbm-package-'));
const command = join(folder, 'node_modules/.bin', name);

// Only these, so that a developer's own DATABASE_URL or SMTP_URL is never used.
const settings = (data: string) => ({
  cwd: folder,
  env: { PATH: process.env.PATH, PORT: '0', DATA_DIR: join(folder, data) },
});

const run = (data: string, ...args: string[]) =>
  String(execFileSync(command, args, settings(data)));

async function serve(data: string) {
  const child = spawn(command, {
    ...settings(data),
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const stop = async () => {
    child.kill('SIGTERM');
    return (await exited)[0];
  };
  onTestFinished(stop);
  let output = '';
  child.stdout.on('data', (text) => (output += text));
  const printed = (pattern: RegExp) =>
    vi.waitUntil(() => pattern.exec(output)?.[1], { timeout: 90_000 });
  return {
    url: await printed(/(http:\S+)\/app\//),
    async codeFor(email: string) {
      const code = await printed(new RegExp(`${email}\\D+(\\d{6})`));
      // The next sign-in must not find this one.
      output = '';
      return code;
    },
    stop,
  };
}

function packTarball() {
  execFileSync('npm', ['pack', '--silent', '--pack-destination', folder], {
    cwd: rootDir,
  });
  return join(folder, `${name}-${version}.tgz`);
}

beforeAll(() => {
  writeFileSync(join(folder, 'package.json'), '{}');
  const source = process.env.PACKAGE_SOURCE ?? packTarball();
  execFileSync('npm', ['install', '--no-audit', source], { cwd: folder });
});

afterAll(() => rmSync(folder, { recursive: true }));

test('it brings none of the build tools', () => {
  const installed = readdirSync(join(folder, 'node_modules'));
  expect(installed).toContain('express');
  expect(
    installed.filter((each) =>
      /^@?(expo|react|metro|babel|esbuild|typescript|tsx)\b/.test(each),
    ),
  ).toEqual([]);
});

test('it has --version and --help', () => {
  expect(run('unused', '--version').trim()).toBe(version);
  expect(run('unused', '--help')).toMatch(/backup[^]*restore/);
});

test('it serves the app with every file that the app needs offline', async () => {
  const { url } = await serve('app');
  const page = await (await fetch(url)).text();
  expect(page).toContain('<title>Photographer Business Manager</title>');

  const worker = await (await fetch(`${url}/app/serviceWorker.js`)).text();
  const files = [...worker.matchAll(/url:"([^"]+)"/g)].map((match) => match[1]);
  expect(files.filter((file) => file.endsWith('.woff2'))).not.toEqual([]);
  for (const file of files) {
    const reply = await fetch(`${url}/app/${file}`, { method: 'HEAD' });
    expect(reply.status, file).toBe(200);
  }
});

test('its web app makes an invoice’s PDF, with a font that it serves', async () => {
  const server = await serve('papers');
  const account = await signIn(server);
  await account.ok('PATCH', '/me', { currency: 'USD' });
  const invoice = await account.invoice(1000, { billTo: { name: '山田' } });
  const browser = await chromium.launch(browserOptions());
  onTestFinished(() => browser.close());
  const page = await browser.newPage({ locale: 'en-US' });
  await signInOnScreen(page, server, (await account.me()).email);
  await page.getByRole('tab', { name: 'Dashboard' }).waitFor();
  await openRecord(page, 'documents', invoice.id);

  const { text } = await sharePaper(page);

  expect(text).toMatch(/Billed to 山田 .*Total \$1,000\.00/);
});

test('it renders an album and serves the viewer', async () => {
  const server = await serve('albums');
  const account = await signIn(server);
  const { token } = await dayLink(account, (await readyAlbum(account)).id);

  const { pages } = await account.ok('GET', `/view/${token}`);
  const typeOf = async (path: string) =>
    (await fetch(new URL(path, server.url), { method: 'HEAD' })).headers.get(
      'content-type',
    );
  expect(await typeOf(pages[1].url)).toMatch(/^image\//);
  expect(await typeOf('/viewer/viewer.js')).toMatch(/javascript/);
  expect(await typeOf('/viewer/viewer.css')).toMatch(/css/);
});

test('it stops cleanly, and a backup restores into another folder', async () => {
  const first = await serve('first');
  const account = await signIn(first, 'ines@example.com');
  const invoice = await account.invoice(1000, { taxRate: 10 });
  await account.payment(invoice.id, 400);
  expect(await first.stop()).toBe(0);

  run('first', 'backup', 'studio.tar.gz');
  run('second', 'restore', 'studio.tar.gz');

  const restored = await signIn(await serve('second'), 'ines@example.com');
  expect(await restored.totals(invoice.customerId)).toBe(
    '1100.00 / 400.00 / 700.00',
  );
});

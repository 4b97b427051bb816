import type { Page } from '@playwright/test';
import decodeQR from 'qr/decode.js';
import sharp from 'sharp';
import { signIn as signInOverApi } from '../support/ApiClient';
import { expectAccessible } from './support/expectAccessible';
import {
  button,
  dialog,
  field,
  fill,
  openTab,
  shown,
  tap,
} from './support/screens';
import { signInOnScreen } from './support/signInOnScreen';
import { expect, test } from './support/test';

const DIGITS = /^(\d{4} ){4}\d{4}$/;

async function scan(page: Page) {
  const { data, info } = await sharp(
    await page.getByRole('img', { name: /^QR code/ }).screenshot(),
  )
    .resize(660)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return new URL(decodeQR({ width: info.width, height: info.height, data }));
}

test('a phone comes in by the QR code, and signing it out names and ends those that it let in', async ({
  page,
  backend,
  newPhone,
  expectError,
}) => {
  expectError(/401/);
  const email = 'asha+r&d@example.com';
  const account = await signInOverApi(backend, email);
  await account.ok('PATCH', '/me', { currency: 'USD' });
  await signInOnScreen(page, backend, email);
  await openTab(page, 'Settings');
  await tap(page, 'Add a phone');
  await expect(shown(page, /^A phone cannot reach this address/)).toBeVisible();
  await tap(page, 'How to fix');
  await expect(shown(page, /DOMAIN=/)).toBeVisible();
  await tap(page, 'Close');

  const { settings } = backend.services;
  settings.publicUrl = 'https://studio.test';
  await tap(page, 'Add a phone');
  const link = await scan(page).finally(
    () => (settings.publicUrl = backend.url),
  );
  expect(link.href.split('#')[0]).toBe('https://studio.test/app/sign-in');
  expect(link.hash).toContain(
    (await shown(page, DIGITS).innerText()).replaceAll(' ', ''),
  );
  await expectAccessible(page);
  await tap(page, 'Close');

  const scanned = backend.url + link.pathname + link.hash;
  const lost = await newPhone({
    userAgent: 'Mozilla/5.0 (iPhone; like Mac OS X) Safari/604.1',
  });
  await lost.goto(scanned);
  await expect(shown(lost, `Sign in as ${email}?`)).toBeVisible();
  await expect(shown(lost, /Add to Home Screen/)).toBeVisible();
  await tap(lost, 'Sign in');
  await openTab(lost, 'Settings');
  expect(lost.url()).not.toContain('#');
  await lost.goto(scanned);
  await openTab(lost, 'Settings');
  await tap(lost, 'Add a phone');

  const finder = await newPhone({ userAgent: 'Android Chrome' });
  await finder.goto(scanned);
  await tap(finder, 'Sign in');
  await expect(shown(finder, /^This code has been used/)).toBeVisible();
  await tap(finder, 'Use another address');
  await fill(finder, { 'E-mail address': email });
  await tap(finder, 'I have a code');
  await fill(finder, { Code: await shown(lost, DIGITS).innerText() });
  await tap(finder, 'Sign in');
  await openTab(finder, 'Customers');

  const feed = await account.ok<{ url: string }>('POST', '/calendar-feed');
  await tap(page, 'Signed-in devices');
  await expect(shown(page, 'This device')).toBeVisible();
  await tap(page, 'Sign out Safari on iPhone');
  const question = dialog(page, 'Sign out Safari on iPhone?');
  await expect(question).toContainText('Chrome on Android');
  await tap(question, 'Sign out');
  await tap(dialog(page, /^End your calendar’s address too/), 'End it');
  await expect.poll(async () => (await fetch(feed.url)).status).toBe(404);
  await expect(button(page, /^Sign out .* on (iPhone|Android)/)).toHaveCount(0);
  for (const phone of [lost, finder]) {
    await phone.reload();
    await expect(button(phone, /Sign in again/)).toBeVisible();
  }
});

test('a sign-out made offline reaches the server later', async ({
  app,
  account,
  context,
  expectError,
}) => {
  expectError(/ERR_INTERNET_DISCONNECTED|ERR_FAILED/);
  const signIns = async () =>
    (await account.get<{ items: unknown[] }>('/devices')).body.items.length;
  await openTab(app, 'Settings');
  await context.route('**/auth/sign-out', (route) => route.abort());
  await tap(app, /^Sign out/);
  await Promise.all([
    app.waitForEvent('requestfailed'),
    tap(dialog(app, 'Sign out?'), 'Sign out'),
  ]);
  await expect(button(app, 'Send code')).toBeVisible();
  expect(await signIns()).toBe(2);

  await context.unroute('**/auth/sign-out');
  await app.reload();
  await expect.poll(signIns).toBe(1);
});

test('the code step survives reopening, and the currency step names the address and leads back', async ({
  page,
  backend,
}) => {
  const email = 'mistyped@example.com';
  await page.goto('/');
  await fill(page, { 'E-mail address': email });
  await tap(page, 'Send code');
  await field(page, 'Code').waitFor();
  await page.reload();
  await fill(page, { Code: backend.codeFor(email) });
  await tap(page, 'Sign in');

  await expect(shown(page, email)).toBeVisible();
  await tap(page, 'Currency: USD');
  await page.getByRole('textbox', { name: 'Search' }).fill('euro');
  await tap(page, /^EUR/);
  await expect(button(page, 'Currency: EUR')).toBeVisible();
  await tap(page, 'Use another address');
  await tap(dialog(page, 'Sign out?'), 'Sign out');
  await expect(field(page, 'E-mail address')).toHaveValue('');
});

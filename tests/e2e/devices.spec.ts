import {
  button,
  dialog,
  field,
  fill,
  openTab,
  shown,
  tap,
} from './support/screens';
import { expect, test } from './support/test';

test('a second device comes in by a spare code, and the first signs it out', async ({
  app,
  account,
  backend,
  newPhone,
  expectError,
}) => {
  expectError(/401/);
  await openTab(app, 'Settings');
  await tap(app, 'Signed-in devices');
  await tap(app, 'Get a code for another device');
  const code = await shown(app, /^(\d{4} ){4}\d{4}$/).innerText();
  await tap(app, 'Close');

  const lost = await newPhone({
    userAgent: 'Mozilla/5.0 (iPhone; like Mac OS X) Safari/604.1',
  });
  await lost.goto(`${backend.url}/app/`);
  await fill(lost, { 'E-mail address': (await account.me()).email });
  await tap(lost, 'I have a code');
  await fill(lost, { Code: code });
  await tap(lost, 'Sign in');
  await openTab(lost, 'Customers');

  await tap(app, 'Signed-in devices');
  await expect(shown(app, 'This device')).toBeVisible();
  await tap(app, 'Sign out Safari on iPhone');
  await tap(dialog(app, 'Sign out Safari on iPhone?'), 'Sign out');
  await expect(button(app, 'Sign out Safari on iPhone')).toHaveCount(0);
  await lost.reload();
  await expect(button(lost, /Sign in again/)).toBeVisible();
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

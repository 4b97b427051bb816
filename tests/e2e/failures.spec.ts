import {
  button,
  fill,
  goBack,
  openRecord,
  shown,
  tap,
} from './support/screens';
import { expect, test } from './support/test';

test('a wrong server address is named beside its field', async ({
  app: page,
  backend,
  expectError,
}) => {
  expectError(/40[14]/);
  await page.route('**/blog/**', (route) =>
    route.fulfill({ status: 404, body: '<h1>Not found</h1>' }),
  );
  await page.goto('/app/settings');
  await tap(page, /^Server address/);
  const tryAt = async (path: string) => {
    await fill(page, {
      'Server address': backend.url + path,
      'E-mail address': 'asha@example.com',
    });
    await tap(page, 'Send code');
  };

  await tryAt('/api');
  await expect(
    shown(page, `There is no sign-in at this path. Try ${backend.url}`),
  ).toBeVisible();
  await tryAt('/blog');
  await expect(shown(page, /^Something other than your server/)).toBeVisible();
});

test('a paper that waits for its number says what holds it up', async ({
  page,
  account,
  signIn,
  expectError,
}) => {
  expectError(/502|401/);
  const order = await account.order({
    lines: [{ description: 'Day', qty: 1, unitPrice: 900 }],
  });
  await signIn(page);
  await openRecord(page, 'orders', order.id);
  await expect(button(page, 'Create invoice')).toBeVisible();
  let failure: object = { status: 502, body: 'Bad gateway' };
  await page.route('**/sync*', (route) => route.fulfill(failure));
  const toast = page.getByRole('status');

  await tap(page, 'Create invoice');
  await tap(page, 'Save');
  await expect(toast).toContainText(/down or restarting \(502\).*are kept/);
  await tap(page, 'Share');
  await expect(toast).toContainText(/down or restarting \(502\).*its number/);

  const error = { code: 'not_signed_in', message: 'Please sign in again.' };
  failure = { status: 401, json: { error } };
  await tap(page, 'Share');
  await expect(toast).toContainText(/^Your sign-in has ended.*its number/);
});

test('old figures are dated, and get no all-clear', async ({
  page,
  signIn,
  expectError,
}) => {
  expectError(/500/);
  await page.clock.setFixedTime('2027-03-01T09:00Z');
  await signIn(page);
  await page.route('**/sync*', (route) => route.fulfill({ status: 500 }));
  await page.clock.setFixedTime('2027-03-04T09:00Z');
  await page.reload();

  await tap(page, /Not syncing\s+Figures as of Mon 1 Mar 2027/);
  await expect(shown(page, /^The server had a problem \(500\)/)).toBeVisible();
  await expect(shown(page, 'No change is waiting')).toBeHidden();

  await page.unrouteAll();
  await tap(page, 'Sync now');
  await expect(shown(page, 'No change is waiting')).toBeVisible();
  await goBack(page);
  await expect(shown(page, /Figures as of/)).toBeHidden();
});

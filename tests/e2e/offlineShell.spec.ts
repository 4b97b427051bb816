import { expect, test } from './support/test';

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

import type { Page } from '@playwright/test';
import { expectAccessible } from './support/expectAccessible';
import { saveSheet } from './support/saveSheet';
import { button, dialog, fill, openTab, tap } from './support/screens';
import { expect, test } from './support/test';

async function pickCurrency(page: Page, code: string) {
  await tap(page, /^Currency and tax/);
  await tap(page, /^Currency: /);
  await page.getByRole('textbox', { name: 'Search' }).fill(code);
  await tap(page, new RegExp(`^${code}`));
}

test('Light takes over from a dark system at once, offline too', async ({
  page,
  account,
  signIn,
}) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await signIn(page);
  await openTab(page, 'Settings');
  const heading = page.getByRole('heading', { name: 'Theme' });
  const tabBar = page.getByRole('tablist').locator('..');
  await expect(page.getByRole('radio', { name: 'System' })).toBeChecked();
  await expect(heading).toHaveCSS('color', 'rgb(238, 244, 244)');
  await expect(tabBar).toHaveCSS('background-color', 'rgb(15, 20, 21)');

  await page.context().setOffline(true);
  await expect(page.getByText(/^Offline/)).toBeVisible();
  await page.getByRole('radio', { name: 'Light' }).click();
  await expect(heading).toHaveCSS('color', 'rgb(16, 26, 27)');
  await expect(tabBar).toHaveCSS('background-color', 'rgb(255, 255, 255)');

  await page.context().setOffline(false);
  await expect.poll(account.me).toMatchObject({ theme: 'light' });
});

test('a new currency keeps face values, and a sent invoice locks it', async ({
  page,
  account,
  signIn,
  expectError,
}) => {
  await account.create('catalog', { type: 'service', name: 'Day', price: 500 });
  await signIn(page);
  await openTab(page, 'Settings');
  await pickCurrency(page, 'JPY');
  await fill(page, { 'Default tax rate (%)': '8.875%' });
  await tap(page, 'Save');
  await tap(page, 'Switch and round');
  await expect(button(page, /JPY · 8\.875% tax/)).toBeVisible();
  await tap(page, /^Catalogue/);
  await expect(button(page, /^Day.*¥500$/)).toBeVisible();
  await page.goBack();

  // Sent from elsewhere while the sheet is open, so that it is the backend that refuses.
  await pickCurrency(page, 'EUR');
  const { id } = await account.invoice(500);
  await account.edit('documents', id, { status: 'sent' });
  expectError(/409/);
  await tap(page, 'Save');
  const reason = page.getByText(/currency cannot change/);
  await expect(reason).toBeVisible();

  await page.reload();
  await tap(page, /^Currency and tax JPY/);
  await expect(reason).toBeVisible();
  await expect(button(page, /^Currency: /)).toBeHidden();
  await fill(page, { 'Default tax rate (%)': '10' });
  await saveSheet(page);
  await expect(button(page, /JPY · 10% tax/)).toBeVisible();
});

test('the calendar feed is turned on, given a new address and turned off', async ({
  app,
}) => {
  const address = app.getByText(/\.ics$/);
  await openTab(app, 'Settings');
  await tap(app, /^Shoots in your calendar/);
  await tap(app, 'Turn on');
  const first = await address.innerText();
  expect(await (await fetch(first)).text()).toContain('BEGIN:VCALENDAR');
  await expect(app.getByText(/ignore its alarms/)).toBeVisible();
  await expectAccessible(app);

  await tap(app, 'New address');
  await tap(app, 'Make a new one');
  await expect(address).not.toHaveText(first);
  const second = await address.innerText();
  await tap(app, 'Turn off');
  await tap(dialog(app, 'End this address?'), 'Turn off');
  await expect(button(app, 'Turn on')).toBeVisible();
  for (const url of [first, second])
    expect((await fetch(url)).status).toBe(404);
});

test('deleting the account needs a fresh code and a connection', async ({
  app,
  account,
  backend,
  expectError,
}) => {
  expectError(/401/);
  const { email } = await account.me();
  await openTab(app, 'Settings');
  await tap(app, 'Delete account');
  const usedCode = backend.codeFor(email);
  await tap(app, 'Send code');
  await fill(app, { Code: usedCode });
  await tap(app, 'Delete everything');
  await expect(app.getByText('That code is wrong')).toBeVisible();
  await fill(app, { Code: backend.codeFor(email) });

  await app.context().setOffline(true);
  await expect(app.getByText("You're offline")).toBeVisible();
  await expect(button(app, 'Delete everything')).toBeDisabled();
  expect((await account.get('/me')).status).toBe(200);

  // A sync still under way would be refused once the account has gone.
  await Promise.all([
    app.waitForResponse(/\/sync/),
    app.context().setOffline(false),
  ]);
  await tap(app, 'Delete everything');
  await expect(button(app, 'Send code')).toBeVisible();
  expect((await account.get('/me')).status).toBe(401);
  await app.reload();
  await expect(button(app, 'Send code')).toBeVisible();
});

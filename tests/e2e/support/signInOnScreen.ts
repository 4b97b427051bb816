import type { Page } from '@playwright/test';
import type { SignInServer } from '../../support/ApiClient';

/** Goes through the sign-in screen. A new account is then asked for its currency. */
export async function signInOnScreen(
  page: Page,
  server: SignInServer,
  email: string,
) {
  await page.goto(`${server.url}/app/`);
  await fillSignIn(page, server, email);
}

/** The same steps, wherever they are already shown. */
export async function fillSignIn(
  page: Page,
  server: SignInServer,
  email: string,
) {
  await page.getByLabel('Server address', { exact: true }).fill(server.url);
  await page.getByLabel('E-mail address').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  const codeField = page.getByLabel('Code', { exact: true });
  await codeField.waitFor();
  await codeField.fill(await server.codeFor(email));
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

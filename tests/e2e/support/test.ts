import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { resolve } from 'node:path';
import type { StandIn } from '../../../backend/startStandIn';
import { webDir } from '../../../scripts/paths';
import {
  signIn as signInOverApi,
  type ApiClient,
} from '../../support/ApiClient';
import { startTestBackend } from '../../support/startTestBackend';
import { BrowserErrors } from './BrowserErrors';
import { MovableClock } from './MovableClock';
import { signInOnScreen } from './signInOnScreen';

export { expect };

interface WorkerFixtures {
  backendClock: MovableClock;
  backend: StandIn;
}

interface TestFixtures {
  browserErrors: BrowserErrors;
  /** The backend's clock. It is put right again after each test. */
  clock: MovableClock;
  /** A fresh account over REST, with its currency (USD) confirmed. */
  account: ApiClient;
  /** Signs a page in as `account`, through the screen. */
  signIn: (page: Page) => Promise<void>;
  /** `page`, signed in as `account` and on the Dashboard. */
  app: Page;
  /** Allows console errors whose text or address matches. */
  expectError: (pattern: RegExp) => void;
  /** A page in another, clean browser. */
  newPhone: (options?: BrowserContextOptions) => Promise<Page>;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  backendClock: [({}, use) => use(new MovableClock()), { scope: 'worker' }],

  backend: [
    async ({ backendClock }, use) => {
      const backend = await startTestBackend({
        webDir: resolve(process.env.WEB_DIR ?? webDir),
        clock: backendClock.now,
      });
      await use(backend);
      await backend.close();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  baseURL: ({ backend }, use) => use(backend.url),

  async clock({ backendClock }, use) {
    await use(backendClock);
    backendClock.reset();
  },

  async browserErrors({}, use) {
    const errors = new BrowserErrors();
    await use(errors);
    expect(errors.unexpected(), 'errors in the browser').toEqual([]);
  },

  context: ({ context, browserErrors }, use) =>
    use(browserErrors.watch(context)),

  expectError: ({ browserErrors }, use) =>
    use((pattern) => browserErrors.allow(pattern)),

  async account({ backend }, use) {
    const account = await signInOverApi(backend);
    await account.ok('PATCH', '/me', { currency: 'USD' });
    await use(account);
  },

  signIn: ({ account, backend }, use) =>
    use(async (page) => {
      await signInOnScreen(page, backend, (await account.me()).email);
      await expect(page.getByRole('tab', { name: 'Dashboard' })).toBeVisible();
    }),

  async app({ page, signIn }, use) {
    await signIn(page);
    await use(page);
  },

  async newPhone({ browser, browserErrors }, use) {
    const contexts: BrowserContext[] = [];
    await use(async (options) => {
      const context = browserErrors.watch(await browser.newContext(options));
      contexts.push(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

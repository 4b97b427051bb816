import { defineConfig } from '@playwright/test';
import { browserOptions } from './scripts/testing/browserOptions';

const { args = [], ...browser } = browserOptions();

export default defineConfig({
  testDir: 'tests/e2e',
  testMatch: '**/*.spec.ts',
  fullyParallel: true,
  // The default is half. A test spends much of its time waiting for a frame or an answer.
  workers: '100%',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 150_000,
  expect: { timeout: 15_000 },
  use: {
    // Without a GPU, Chromium would emulate one, which costs more than drawing plainly.
    launchOptions: { ...browser, args: [...args, '--disable-gpu'] },
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 15_000,
    // Requests that pass through a service worker escape `page.route`.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
});

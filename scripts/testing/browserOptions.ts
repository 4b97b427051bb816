import type { LaunchOptions } from '@playwright/test';
import { findBrowser } from './findBrowser';

/** For `chromium.launch`. Playwright itself turns off background networking. */
export function browserOptions(): LaunchOptions {
  return { executablePath: findBrowser(), args: ['--disable-quic'] };
}

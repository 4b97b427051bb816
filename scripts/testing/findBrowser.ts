import { chromium } from '@playwright/test';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { findProgram } from './findProgram';

/** The machine's Chrome or Chromium, or else one that Playwright has installed. */
export function findBrowser(): string | undefined {
  const { CHROME_PATH, PROGRAMFILES = '' } = process.env;
  return (
    CHROME_PATH ??
    findProgram(
      'chromium',
      'google-chrome',
      'google-chrome-stable',
      'chromium-browser',
    ) ??
    [
      '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
      '/Applications/Chromium.app/Contents/MacOS/Chromium',
      join(PROGRAMFILES, 'Google/Chrome/Application/chrome.exe'),
      chromium.executablePath(),
    ].find((path) => existsSync(path))
  );
}

import type { Locator, Page } from '@playwright/test';
import { PdfReader } from '../../support/PdfReader';
import { tap } from './screens';

/** The PDF that is downloaded as `action` is done. */
export async function downloadedPdf(page: Page, action: () => unknown) {
  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: 45_000 }),
    action(),
  ]);
  return new PdfReader(await download.path(), download.suggestedFilename());
}

/** Taps a button that shares a paper, and reads the file. */
export const sharePaper = (scope: Page | Locator, name = 'Share') =>
  downloadedPdf('page' in scope ? scope.page() : scope, () => tap(scope, name));

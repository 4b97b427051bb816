import { expect, type Page } from '@playwright/test';
import { tap } from './screens';

/** Saves the open sheet, and waits for it to close. */
export async function saveSheet(page: Page) {
  await tap(page, 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();
}

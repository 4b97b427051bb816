import { expect, type Locator, type Page } from '@playwright/test';

type Name = string | RegExp;

export const button = (scope: Page | Locator, name: Name) =>
  scope.getByRole('button', { name, exact: true });

export const tap = (scope: Page | Locator, name: Name) =>
  button(scope, name).click();

export const openTab = (page: Page, name: string) =>
  page.getByRole('tab', { name: new RegExp(`^${name}`) }).click();

// Screens lower in the stack stay in the page, out of sight.
export const shown = (page: Page, text: Name) =>
  page.getByText(text).filter({ visible: true });

export const field = (page: Page, label: string) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });

export const dialog = (page: Page, name: Name) =>
  page.getByRole('dialog', { name });

export const figure = (page: Page, label: string) =>
  page.getByTestId(`figure-${label}`).filter({ visible: true });

export async function fill(page: Page, values: Record<string, string>) {
  for (const [label, value] of Object.entries(values)) {
    await field(page, label).last().fill(value);
  }
}

export const goBack = (page: Page) =>
  page.getByRole('link', { name: /back/i }).click();

export async function choose(page: Page, action: Name) {
  await tap(page, 'More actions');
  await tap(page.getByRole('dialog'), action);
}

export async function openCustomer(page: Page, name: string) {
  await openTab(page, 'Customers');
  await tap(page, new RegExp(`^${name}`));
}

/** Opens a record by its address, in a page that is signed in. */
export const openRecord = (page: Page, resource: string, id: string) =>
  page.goto(new URL(`/app/${resource}/${id}`, page.url()).href);

export async function recordPayment(page: Page, amount: string) {
  await tap(page, 'Record payment');
  await fill(page, { Amount: amount });
  await tap(page, 'Save payment');
}

/** `billed / paid / outstanding`, as the panel in sight shows them, without the currency sign. */
export async function expectTotals(page: Page, expected: string) {
  const read = async (label: string) =>
    (
      await page
        .getByTestId(`total-${label}`)
        .filter({ visible: true })
        .innerText()
    ).replace(/[^\d.,]|\.00$/g, '');
  await expect
    .poll(async () =>
      (await Promise.all(['Billed', 'Paid', 'Outstanding'].map(read))).join(
        ' / ',
      ),
    )
    .toBe(expected);
}

/** The text of the paper that was last sent to the print dialog. */
export const paper = (page: Page) =>
  page.frameLocator('#paper').locator('body');

import {
  button,
  dialog,
  field,
  fill,
  goBack,
  openRecord,
  openTab,
  shown,
  tap,
} from './support/screens';
import { expect, test } from './support/test';

test('a long list reaches its end, lets go of distant rows, and keeps its place under another screen', async ({
  page,
  account,
  signIn,
}) => {
  for (let number = 100; number < 250; number++)
    await account.customer({ name: `Client ${number}` });
  await signIn(page);
  await openTab(page, 'Customers');
  await expect(button(page, /^Client 100/)).toBeInViewport();
  await expect(button(page, /^Client 249/)).toHaveCount(0);

  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(button(page, /^Client 249/)).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50] });
  await expect(button(page, /^Client 100/)).toHaveCount(0);

  await tap(page, /^Client 249/);
  await goBack(page);
  await expect(button(page, /^Client 249/)).toBeInViewport();

  await fill(page, { 'Search customers': 'client 1' });
  await expect(button(page, /^Client 100/)).toBeInViewport();
});

test('a long order is edited a page at a time, and a fault on another page is brought into sight', async ({
  page,
  account,
  signIn,
}) => {
  const lines = Array.from({ length: 40 }, (_, index) => ({
    description: `Print ${index + 1}`,
    qty: 1,
    unitPrice: 10,
  }));
  const { id } = await account.order({ lines });
  await signIn(page);
  await openRecord(page, 'orders', id);
  await tap(page, 'Edit');
  const description = (line: number) =>
    page
      .getByRole('group', { name: `Line ${line}`, exact: true })
      .getByLabel('Description');

  await description(2).fill('');
  await tap(page, 'Next lines');
  await description(21).fill('Canvas');
  await tap(page, 'Add line');
  await expect(description(41)).toBeFocused();
  await description(41).fill('Frame');
  await fill(page, { Price: '5' });

  await tap(page, 'Save');
  await expect(description(2)).toBeFocused();
  await expect(description(2)).toBeInViewport();
  await description(2).fill('Poster');
  await tap(page, 'Save');

  await expect
    .poll(async () =>
      (await account.read('orders', id)).lines.map((line) => line.description),
    )
    .toEqual([
      ...lines
        .map((line) => line.description)
        .with(1, 'Poster')
        .with(20, 'Canvas'),
      'Frame',
    ]);
});

test('a sheet takes the focus, closes on Escape, asks first if it was typed in, and gives the focus back', async ({
  page,
  account,
  signIn,
}) => {
  const { customerId } = await account.invoice(100);
  await signIn(page);
  await openRecord(page, 'customers', customerId);
  const sheet = dialog(page, 'Record payment');

  await button(page, 'Record payment').press('Enter');
  await expect(sheet).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(sheet).toHaveCount(0);
  await expect(button(page, 'Record payment')).toBeFocused();

  await page.keyboard.press('Space');
  await fill(page, { Amount: '7' });
  await page.keyboard.press('Escape');
  await expect(button(page, 'Discard')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(shown(page, /^Discard/)).toHaveCount(0);
  await expect(field(page, 'Amount')).toHaveValue(/^7/);
});

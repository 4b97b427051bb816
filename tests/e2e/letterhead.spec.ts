import type { Page } from '@playwright/test';
import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { expectAccessible } from './support/expectAccessible';
import { button, field, fill, openTab, shown, tap } from './support/screens';
import { expect, test } from './support/test';

const sample = (page: Page) =>
  page.frameLocator('iframe[title^="Sample"]').locator('body');

async function pick(page: Page, name: string, buffer: Buffer) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tap(page, /^(Choose|Change) logo/),
  ]);
  const mimeType = name.endsWith('.png') ? 'image/png' : 'image/jpeg';
  await chooser.setFiles({ name, mimeType, buffer });
}

/** Noise, which no format can compress. */
const noise = (width: number, height: number) =>
  sharp(randomBytes(width * height * 4), {
    raw: { width, height, channels: 4 },
  });

test('the sample follows the business details, and the logo is made small, kept offline and replaced', async ({
  app,
  account,
  context,
  expectError,
}) => {
  expectError(/ERR_INTERNET_DISCONNECTED/);
  const logos = async () => (await account.sync()).changes.logos.items;
  await openTab(app, 'Settings');
  await expect(button(app, /^Sync Last synced/)).toBeVisible();
  await expectAccessible(app);
  await context.setOffline(true);
  await tap(app, /^Business details/);
  await tap(app, 'Heading and terms');
  await fill(app, {
    'Business name': ' North <b>Light ',
    Address: '1 Quay St\nLeith',
    Phone: '0131 496 0000',
    'E-mail': 'studio',
    'Tax number': 'GB123',
    'Invoice heading': 'Tax invoice',
    'Terms for invoices': 'Due in 14 days.',
    'Terms for quotations': 'A deposit holds the date.',
  });
  await expect(sample(app)).toContainText('North <b>Light');
  await expect(sample(app)).toContainText(/Tax invoice.*Due in 14 days/s);
  await openTab(app, 'Sample quotation');
  await expect(sample(app)).toContainText('A deposit holds the date.');

  await pick(app, 'logo.png', Buffer.from('Not a picture'));
  await expect(shown(app, /^This could not be read as a PNG/)).toBeVisible();
  await pick(app, 'logo.png', Buffer.alloc(20 * 2 ** 20 + 1));
  await expect(shown(app, 'Choose a picture of up to 20 MB.')).toBeVisible();
  await pick(app, 'logo.png', await noise(1600, 800).png().toBuffer());
  await expect(sample(app).locator('img[src*="png"]')).toBeVisible();
  await tap(app, 'Save');
  await expect(shown(app, /^Enter an e-mail address/)).toBeVisible();
  await expectAccessible(app);
  await fill(app, { 'E-mail': 'studio@example.com' });
  await tap(app, 'Save');

  await tap(app, /^Business details North <b>Light/);
  await expect(sample(app).locator('img[src*="png"]')).toBeVisible();
  await context.setOffline(false);
  await expect.poll(logos).toHaveLength(1);
  const [{ image, width, height }] = await logos();
  expect(width / height).toBeCloseTo(2, 1);
  const stored = sharp(Buffer.from(image.split(',')[1], 'base64'));
  expect(await stored.stats()).toMatchObject({ isOpaque: false });
  expect(await account.me()).toMatchObject({
    businessAddress: '1 Quay St\nLeith',
    businessPhone: '0131 496 0000',
    businessEmail: 'studio@example.com',
    taxId: 'GB123',
    invoiceHeading: 'Tax invoice',
    invoiceTerms: 'Due in 14 days.',
    quotationTerms: 'A deposit holds the date.',
  });

  // As a camera stores a picture that was taken upright.
  const upright = noise(1200, 600).withMetadata({ orientation: 6 });
  await pick(app, 'logo.jpg', await upright.jpeg().toBuffer());
  await expect(sample(app).locator('img[src*="jpeg"]')).toBeVisible();
  await tap(app, 'Save');
  await expect.poll(logos).toMatchObject([{ width: 200, height: 400 }]);
  await tap(app, /^Business details/);
  await tap(app, 'Remove logo');
  await expect(sample(app).locator('img')).toHaveCount(0);
  await tap(app, 'Save');
  await expect.poll(logos).toEqual([]);
});

test('a wrong way to pay is refused beside its field, and the right ones show on the sample', async ({
  app,
  account,
}) => {
  await openTab(app, 'Settings');
  await tap(app, /^How to pay/);
  await tap(app, 'Bank transfer by IBAN');
  await tap(app, 'UPI');
  await fill(app, {
    'Pay link': 'javascript:alert(1)',
    IBAN: 'DE89 3704 0044 0532 0130 01',
    'UPI ID': 'studio',
    'Other instructions': 'Account 42',
  });
  await tap(app, 'Save');
  await expect(app.getByRole('alert')).toHaveText([
    /starts with https/,
    /not a valid IBAN/,
    /Enter a UPI ID/,
  ]);
  await expect(field(app, 'Pay link')).toHaveValue('javascript:alert(1)');
  await expect(sample(app)).toContainText('Account 42');
  await expect(sample(app).locator('a')).toHaveCount(0);

  await fill(app, {
    'Pay link': 'pay.example/{amount}',
    IBAN: 'de89 3704 0044 0532 0130 00',
    'UPI ID': '',
  });
  await expect(sample(app).locator('a').first()).toHaveAttribute(
    'href',
    'https://pay.example/2250.00',
  );
  await expect(sample(app)).toContainText('DE89 3704 0044 0532 0130 00');
  await tap(app, 'Save');
  await expect.poll(account.me).toMatchObject({
    payLink: 'https://pay.example/{amount}',
    iban: 'DE89370400440532013000',
    paymentInstructions: 'Account 42',
  });
});

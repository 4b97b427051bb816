// What an iPhone does to a page, acted out in Chromium. WebKitGTK has no notch, keyboard or older release.
import type { Locator, Page } from '@playwright/test';
import { button, field, openCustomer, shown } from './support/screens';
import { expect, test } from './support/test';

test.use({ hasTouch: true, isMobile: true });

const expectBetween = (target: Locator, top: number, bottom: number) =>
  expect(async () => {
    const box = await target.boundingBox();
    expect(box?.y).toBeGreaterThanOrEqual(top);
    expect(box && box.y + box.height).toBeLessThanOrEqual(bottom + 0.5);
  }).toPass({ timeout: 10_000 });

/** The keyboard leaves the page its size, and may slide it up by `offsetTop`. */
const setVisiblePart = (page: Page, part: Partial<VisualViewport>) =>
  page.evaluate((values) => {
    for (const [name, value] of Object.entries(values))
      Object.defineProperty(visualViewport, name, { value, writable: true });
    visualViewport?.dispatchEvent(new Event('resize'));
  }, part);

test('controls stay clear of the notch, the home bar and the keyboard', async ({
  page,
  account,
  signIn,
}) => {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', {
    insets: { top: 47, bottom: 34 },
  });
  await account.invoice(1000);
  await signIn(page);
  await expect(page.locator('meta[name=viewport]')).toHaveAttribute(
    'content',
    /viewport-fit=cover/,
  );
  const expectClear = (target: Locator) => expectBetween(target, 47, 844 - 34);
  await expectClear(page.getByRole('heading', { name: 'Dashboard' }));
  await expectClear(page.getByRole('tab', { name: 'Customers' }));
  await openCustomer(page, 'Asha Rao');
  await expectClear(page.getByRole('link', { name: 'Go back' }));
  await expectClear(button(page, 'Record payment'));
  await button(page, 'Record payment').tap();
  const save = button(page, 'Save payment');
  await expectClear(save);

  await field(page, 'Reference').tap();
  await setVisiblePart(page, { offsetTop: 100, height: 400 });
  await expectBetween(field(page, 'Reference'), 100, 440);
  await expectBetween(save, 440, 500);

  // Pinching to zoom is no keyboard.
  await setVisiblePart(page, { offsetTop: 0, height: 422, scale: 2 });
  await expectBetween(save, 700, 844 - 34);
});

test('a covered screen is hidden where content-visibility is unknown, as before iOS 18', async ({
  page,
  account,
  signIn,
}) => {
  await page.route('**/app/', async (route) => {
    const response = await route.fetch();
    const html = await response.text();
    const body = html.replaceAll('content-visibility', 'unknown-property');
    await route.fulfill({ response, body });
  });
  await account.invoice(1000);
  await signIn(page);
  expect(await page.content()).toContain('unknown-property');
  await expect(shown(page, /^Revenue collected$/)).toBeVisible();
  await openCustomer(page, 'Asha Rao');
  await expect(button(page, 'Record payment')).toBeVisible();
  await expect(shown(page, /^Revenue collected$/)).toBeHidden();
  await expect(field(page, 'Search customers')).toBeHidden();
});

import type { Page } from '@playwright/test';
import { linesOf, type ApiClient } from '../support/ApiClient';
import { seriousViolations } from './support/expectAccessible';
import { choose, goBack, openTab, tap } from './support/screens';
import { expect, test } from './support/test';

const NAME = 'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff de la Cruz!';
const HUGE = 1_250_000_000;

async function seedExtremes(account: ApiClient) {
  const { id: customerId } = await account.customer({
    name: NAME,
    phone: '+44 20 7946 0958',
    email: 'maximiliana.wolfeschlegelsteinhausen@example.com',
    notes: 'Call after six.',
  });
  const events = [
    {
      type: 'Ceremony',
      startsAt: '2099-06-06T10:00:00Z',
      location: 'The old mill',
    },
  ];
  const { id: orderId } = await account.order({
    customerId,
    date: '2026-01-01',
    lines: linesOf(4 * HUGE),
    events,
  });
  const past = { orderId, issueDate: '2026-01-02', dueDate: '2026-01-16' };
  await account.invoice(HUGE, { ...past, kind: 'quotation' });
  await account.invoice(HUGE, past);
  const invoice = await account.invoice(2 * HUGE, past);
  await account.payment(invoice.id, HUGE, {
    date: '2026-02-01',
    reference: 'First half',
  });
  await account.create('notes', {
    customerId,
    date: '2026-02-02',
    text: 'Promised the rest by March.',
  });
}

/** Text that runs off the screen or out of its own box. The line of contact details is cut by design, and opens whole. */
const clippedText = (page: Page) =>
  page.evaluate(() =>
    [
      ...document.querySelectorAll<HTMLElement>(
        '.text, [dir="auto"]:not(input, textarea)',
      ),
    ]
      .filter(
        (text) =>
          text.checkVisibility() &&
          !text.closest(
            '[inert], [aria-hidden="true"], button[aria-label^="Contact details"]',
          ),
      )
      .filter((text) => {
        const { left, right } = text.getBoundingClientRect();
        return (
          left < 0 ||
          right > innerWidth ||
          text.scrollWidth > text.clientWidth + 1
        );
      })
      .map((text) => text.innerText),
  );

for (const colorScheme of ['light', 'dark'] as const) {
  for (const viewport of [
    { width: 320, height: 568 },
    { width: 390, height: 844 },
  ]) {
    test(`nothing is clipped or inaccessible: ${colorScheme}, ${viewport.width} wide`, async ({
      account,
      signIn,
      newPhone,
    }, info) => {
      test.slow();
      await seedExtremes(account);
      const page = await newPhone({ colorScheme, viewport });
      await signIn(page);

      async function check(screen: string) {
        const serious = await seriousViolations(page);
        await page.screenshot({ path: info.outputPath(`${screen}.png`) });
        expect.soft(serious, screen).toEqual([]);
        expect.soft(await clippedText(page), screen).toEqual([]);
      }

      await openTab(page, 'Customers');
      await check('customers');
      await tap(page, /^Maximiliana/);
      await check('customer');
      await tap(page, /^Contact details/);
      await check('contact details');
      await tap(page, 'Close');
      for (const sheet of ['Record payment', 'Statement']) {
        await tap(page, sheet);
        await check(sheet);
        await tap(page, 'Close');
      }
      for (const tab of ['Notes', 'Payments', 'Orders', 'Invoices', 'All']) {
        await openTab(page, tab);
        await page.mouse.wheel(0, 300);
        await check(tab);
      }
      await openTab(page, 'Invoices');
      await tap(page, /^INV-2026-0002/);
      await check('invoice');
      await choose(page, /^Refund/);
      await check('refund');
      await tap(page, 'Close');
      await tap(page, 'Edit');
      await tap(page, /^Correct it/);
      await check('invoice form');
      await goBack(page);
      await tap(page, 'Wedding Order');
      await check('order');
      await tap(page, 'Edit');
      await check('order form');
    });
  }
}

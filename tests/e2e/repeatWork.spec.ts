import type { Locator } from '@playwright/test';
import { expectAccessible } from './support/expectAccessible';
import { button, expectTotals, field, shown } from './support/screens';
import { expect, test } from './support/test';

const FAMILIES =
  'Abara Bianchi Castillo Dubois Eriksen Fujita Goldberg Haddad Ivanov Jensen Kowalski Lindqvist'.split(
    ' ',
  );

const hasFocus = (target: Locator) =>
  target.evaluate((element) => element === document.activeElement);

test('twelve mini shoots, each with a new customer, an invoice and a payment, take at most 120 taps', async ({
  app: page,
  account,
}, info) => {
  test.slow();
  let taps = 0;
  async function press(target: Locator) {
    taps++;
    await target.click();
  }
  const tap = (name: string) => press(button(page, name));
  // Reaching a field is a tap too, unless it already has the focus.
  async function type(label: string, text: string) {
    if (!(await hasFocus(field(page, label)))) taps++;
    await field(page, label).fill(text);
  }
  const hourOf = (index: number) => `${String(8 + index).padStart(2, '0')}:00`;

  await press(page.getByRole('tab', { name: 'Orders' }));
  for (const [index, name] of FAMILIES.entries()) {
    if (index > 0) await press(page.getByRole('link', { name: /back/i }));
    await tap(index > 0 ? 'Copy order' : 'New order');
    await type('Name', name);
    await type('E-mail', `${name}@example.com`);
    if (index === 0) {
      await type('Title', 'Autumn mini');
      await tap('Add event');
      await type('Date', '2099-10-10');
      await type('Location', 'Orchard');
      await tap('Add line');
      await type('Description', 'Mini shoot');
      await type('Price', '150');
    }
    await type('Start time', hourOf(index));
    for (const step of [
      'Save',
      'Create invoice',
      'Save',
      'Record payment',
      'Save payment',
    ])
      await tap(step);
    await expectTotals(page, '150 / 150 / 0');
  }
  info.annotations.push({ type: 'taps', description: String(taps) });
  expect(taps).toBeLessThanOrEqual(120);

  await expect
    .poll(async () => (await account.sync()).changes.payments.items)
    .toHaveLength(12);
  const { customers, orders } = (await account.sync()).changes;
  for (const [index, name] of FAMILIES.entries()) {
    const id = customers.items.find((each) => each.name === name)?.id ?? '';
    expect(await account.totals(id)).toBe('150.00 / 150.00 / 0.00');
    expect(
      orders.items.filter(({ customerId }) => customerId === id),
    ).toMatchObject([
      {
        status: 'booked',
        events: [
          {
            startsAt: `2099-10-10T${hourOf(index)}:00.000Z`,
            location: 'Orchard',
          },
        ],
      },
    ]);
  }
});

test('at a desk, the keyboard alone takes a new customer to a payment and finds them again', async ({
  app: page,
}, info) => {
  await page.setViewportSize({ width: 1440, height: 900 });
  const { keyboard } = page;
  let tabs = 0;
  async function tabTo(target: Locator, key = 'Tab') {
    while (!(await hasFocus(target))) {
      expect(++tabs, 'presses of Tab').toBeLessThanOrEqual(30);
      await keyboard.press(key);
    }
  }
  async function press(name: string, key?: string) {
    await tabTo(button(page, name), key);
    await keyboard.press('Enter');
  }
  async function typeIn(label: string, text: string) {
    await expect(field(page, label)).toBeFocused();
    await keyboard.type(text);
  }

  await expect(page.getByRole('navigation')).toBeVisible();
  await keyboard.press('/');
  await expect(field(page, 'Search customers')).toBeFocused();
  await press('Add customer', 'Shift+Tab');
  await typeIn('Name', '\n');
  await expect(page.getByRole('alert')).toHaveText(/Name is required/);
  await typeIn('Name', 'Zoë Müller c/o Lotus\n');
  await press('New order');
  await typeIn('Title', 'Portraits');
  await press('Add line');
  await typeIn('Description', 'Half day');
  await tabTo(field(page, 'Price'));
  await typeIn('Price', '500\n');
  await press('Create invoice');
  await typeIn('Description', '\n');
  await press('Record payment');
  await typeIn('Amount', '200\n');
  await expect(shown(page, 'Payment saved.')).toBeVisible();
  await expectAccessible(page);

  await keyboard.press('/');
  await typeIn('Search customers', 'mueller\n');
  await expect(
    page.getByRole('heading', { name: 'Zoë Müller c/o Lotus' }),
  ).toBeVisible();
  await expectTotals(page, '500 / 200 / 300');
  info.annotations.push({ type: 'presses of Tab', description: String(tabs) });
});

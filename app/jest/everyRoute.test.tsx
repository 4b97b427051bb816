import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { linesOf } from '../../tests/support/ApiClient';
import {
  goTo,
  newAccount,
  setOnline,
  signIn,
  signInAs,
  tap,
  type,
} from './support/actions';

const daysAhead = (days: number) => new Date(Date.now() + days * 86_400_000);
const today = new Date().toLocaleDateString('en-CA');

async function seedStudio() {
  const account = await newAccount();
  const { id: orderId, customerId } = await account.order({
    status: 'booked',
    lines: linesOf(1000),
    events: [{ type: 'Ceremony', startsAt: daysAhead(3).toISOString() }],
  });
  const dates = { issueDate: '2020-01-10', dueDate: '2020-02-10' };
  const invoice = await account.invoice(1000, { orderId, ...dates });
  await account.edit('documents', invoice.id, { status: 'sent' });
  await account.payment(invoice.id, 400, { date: today });
  await account.create('expenses', {
    date: today,
    amount: 55,
    category: 'Travel',
  });
  const item = await account.create('catalog', {
    type: 'service',
    name: 'Half day',
    price: 500,
  });
  const { id: packageId } = await account.create('packages', {
    name: 'Gold',
    price: 700,
    items: [{ catalogItemId: item.id, qty: 2 }],
  });
  const album = await account.create('albums', { orderId, title: 'Proofs' });
  const ids = {
    customerId,
    orderId,
    packageId,
    documentId: invoice.id,
    albumId: album.id,
  };
  return { account, ids };
}

/** For each route's file, an address that opens it, and text that it then shows. */
const ROUTES: Record<string, [address: string, shows: string | RegExp]> = {
  customers: ['/customers', 'Asha Rao'],
  orders: ['/orders', 'Wedding'],
  calendar: ['/calendar', /^Hide cancelled/],
  settings: ['/settings', 'Business details'],
  index: ['/', 'Revenue collected'],
  '+not-found': ['/no/such/screen', 'Revenue collected'],
  'albums/[id]': ['/albums/{albumId}', 'Proofs'],
  'albums/new': ['/albums/new?orderId={orderId}', 'Choose PDF'],
  bank: ['/bank', 'See who has paid'],
  'catalog/index': ['/catalog', 'Half day'],
  'catalog/package': ['/catalog/package?id={packageId}', /Half day/],
  'customers/[id]': ['/customers/{customerId}', /^Balance \$600\.00/],
  'customers/form': ['/customers/form?id={customerId}', /^Pinned above/],
  'customers/import': ['/customers/import', 'Bring your history'],
  'dashboard/bookings': ['/dashboard/bookings?list=upcoming', 'Wedding'],
  'dashboard/books': ['/dashboard/books', 'Money received'],
  'dashboard/expenses': ['/dashboard/expenses', /Travel/],
  'dashboard/outstanding': ['/dashboard/outstanding', /INV-2020-0001/],
  'dashboard/pending': ['/dashboard/pending?group=overdue', / in all/],
  'dashboard/profit': ['/dashboard/profit', /Travel/],
  'dashboard/revenue': ['/dashboard/revenue', /· Cash/],
  'documents/[id]': ['/documents/{documentId}', 'Photography'],
  'documents/form': ['/documents/form?id={documentId}', 'Line 1'],
  'orders/[id]': ['/orders/{orderId}', 'Photography'],
  'orders/form': ['/orders/form?id={orderId}', 'Line 1'],
  'settings/business': ['/settings/business', 'Choose logo'],
  'settings/pay': ['/settings/pay', 'Bank transfer by IBAN'],
  sync: ['/sync', 'Not saved'],
};

/** These open only in the states that the last two tests bring about. */
const OPENED_APART = ['sign-in', 'welcome', 'correct'];

test('no route is left out of these tests', () => {
  const files = readdirSync(join(__dirname, '../src/app'), { recursive: true })
    .map((path) => String(path).replaceAll('\\', '/'))
    .filter((path) => /(?<!_layout)\.tsx?$/.test(path))
    .map((path) => path.replace(/\(\w+\)\/|\.tsx?$/g, ''));
  expect([...Object.keys(ROUTES), ...OPENED_APART].sort()).toEqual(
    files.sort(),
  );
});

test('every route shows its records, with no warning from React', async () => {
  const { account, ids } = await seedStudio();
  const warnings = jest.spyOn(console, 'error');
  await signInAs(account);
  for (const [address, shows] of Object.values(ROUTES)) {
    await goTo(address.replace(/{(\w+)}/, (_, name) => ids[name]));
    await screen.findAllByText(shows);
    if (router.canDismiss()) await act(async () => router.dismissAll());
  }
  expect(warnings).not.toHaveBeenCalled();
});

test('a new account is welcomed after signing in', async () => {
  await signIn('ines@example.com');
  await tap('Open my studio');
  await screen.findByLabelText('Dashboard');
});

test('a refused change opens in its own form', async () => {
  const account = await newAccount();
  const { id } = await account.invoice(1000, {
    issueDate: today,
    dueDate: today,
  });
  await signInAs(account);
  await goTo(`/documents/form?id=${id}`);
  await setOnline(false);
  await type('Price', '100');
  await tap('Save');
  await account.payment(id, 400, { date: today });
  await setOnline(true);

  await goTo('/sync');
  await tap(/^Correct/);
  await waitFor(() =>
    expect(screen.getByLabelText('Price')).toHaveDisplayValue(/^100\b/),
  );
});

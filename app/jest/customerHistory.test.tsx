import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { signIn as signInOverApi } from '../../tests/support/ApiClient';
import {
  expectTotals,
  goTo,
  newAccount,
  setOnline,
  signIn,
  signInAs,
  tap,
  type,
} from './support/actions';
import { backend } from './support/backend';
import { openApp } from './support/openApp';

const sheetClosed = (field: string) =>
  waitFor(() => expect(screen.queryByLabelText(field)).toBeNull());

test('a new account takes a customer from order to invoice, payment and note', async () => {
  await signIn('ines@example.com');
  await tap('Open my studio');
  await tap('Customers', Platform.select({ ios: 'button', android: 'tab' }));
  await screen.findByText('No customers yet');

  await tap('Add your first customer');
  await type('Phone', '020 7946 0958');
  await tap('Save');
  expect(await screen.findByRole('alert')).toHaveTextContent(/Name/);
  expect(screen.getByLabelText('Phone')).toHaveDisplayValue('020 7946 0958');
  await type('Name', 'Asha Rao');
  await tap('Save');

  await tap('New order');
  await type('Title', 'Wedding');
  await tap('Add line');
  await type('Description', 'Full day');
  await type('Price', '1,000');
  await tap('Save');

  await tap('Create invoice');
  await type('Tax rate (%)', '10');
  await screen.findByText('$1,100.00');
  await tap('Save');

  await tap('Record payment');
  await type('Amount', '400');
  await tap('Save payment');
  await sheetClosed('Amount');
  await screen.findByText(/^Part/);

  await tap(/Asha Rao/);
  await tap(/^Notes/, 'tab');
  await tap('Add note');
  await type('Text', 'Prefers candid shots');
  await tap('Save note');
  await sheetClosed('Text');
  await screen.findByText('Prefers candid shots');
  await expectTotals({
    Billed: '$1,100.00',
    Paid: '$400.00',
    Outstanding: '$700.00',
  });

  await tap('Record payment');
  await type('Amount', '800');
  await tap('Save payment');
  expect(await screen.findByRole('alert')).toHaveTextContent(/\$700\.00/);
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue(/^800/);

  const account = await signInOverApi(backend, 'ines@example.com');
  await waitFor(async () => {
    const { items } = await account.ok('GET', '/customers');
    const { entries } = await account.history(items[0].id);
    expect(entries.map(({ kind }) => kind)).toEqual([
      'order',
      'invoice',
      'payment',
      'note',
    ]);
    expect(await account.totals(items[0].id)).toBe('1100.00 / 400.00 / 700.00');
  });
});

test('reopened offline, it shows the history and the waiting change, and sends it later', async () => {
  const account = await newAccount();
  const { id, customerId } = await account.invoice(1100);
  await account.payment(id, 400);
  await signInAs(account);

  await setOnline(false);
  await goTo(`/customers/${customerId}`);
  await tap('Record payment');
  await type('Amount', '200');
  await tap('Save payment');
  await sheetClosed('Amount');
  await screen.unmountAsync();

  openApp();
  // The payment, and the booking of its enquiry.
  await screen.findByText(/Pending sync: 2 changes/);
  await goTo(`/customers/${customerId}`);
  await expectTotals({
    Billed: '$1,100.00',
    Paid: '$600.00',
    Outstanding: '$500.00',
  });
  expect(screen.getByRole('tab', { name: /^Payments/ })).toHaveTextContent(
    'Payments2',
  );
  // The payment, and the order that it booked.
  expect(screen.getAllByText('Pending sync')).toHaveLength(2);
  expect(await account.totals(customerId)).toBe('1100.00 / 400.00 / 700.00');

  await setOnline(true);
  await waitFor(() => expect(screen.queryByText('Pending sync')).toBeNull());
  expect(await account.totals(customerId)).toBe('1100.00 / 600.00 / 500.00');
});

test('too much is refused, then kept as a tip, and a deposit is held', async () => {
  const account = await newAccount();
  const { customerId } = await account.invoice(1260);
  await signInAs(account);
  await goTo(`/customers/${customerId}`);

  await tap('Record payment');
  await type('Amount', '1300');
  await tap('Save payment');
  await tap('Call it a tip');
  await sheetClosed('Amount');
  await screen.findByText(/\$40\.00 tip/);
  await screen.findByRole('button', { name: 'Share receipt' });

  await tap('Record payment');
  await type('Amount', '300');
  await tap('Save payment');
  await sheetClosed('Amount');
  expect(await screen.findByTestId('total-In credit')).toHaveTextContent(
    /\$300\.00/,
  );
  await expectTotals({
    Billed: '$1,260.00',
    Paid: '$1,260.00',
    Outstanding: '$0.00',
  });
});

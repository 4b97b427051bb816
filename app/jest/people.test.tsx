import { screen, waitFor } from '@testing-library/react-native';
import { Alert } from 'react-native';
import { goTo, newAccount, signInAs, tap, type } from './support/actions';

test('a customer is added from the order form, merged, and deleted from their order', async () => {
  const account = await newAccount();
  const kept = await account.customer({ name: 'Priya Shah' });
  await signInAs(account);

  await goTo('/orders/form');
  await type('Title', 'Wedding');
  await type('Name', 'Pria Shah');
  await screen.findByText('Priya Shah has a name much like this one.');
  await tap('Save');

  await tap(/Pria Shah/);
  await tap('More actions');
  await tap(/Merge with a duplicate/);
  await tap(/Priya Shah/);
  await tap(/Priya Shah/, 'radio');
  await tap('Merge');
  await screen.findByLabelText(/^Contact details: .*Pria Shah/);
  await waitFor(async () =>
    expect(await account.read('customers', kept.id)).toMatchObject({
      contacts: [{ name: 'Pria Shah' }],
    }),
  );

  jest
    .spyOn(Alert, 'alert')
    .mockImplementation((_title, _message, buttons) =>
      buttons?.find(({ text }) => text === 'Delete')?.onPress?.(),
    );
  await tap('More actions');
  await tap(/Delete/);
  await screen.findByText('No customers yet');
  expect(screen.queryByText('This order is not here')).toBeNull();
});

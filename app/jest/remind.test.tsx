import { screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { goTo, newAccount, signInAs, tap } from './support/actions';

test('a reminder goes to the share sheet, and is logged unless the sheet is dismissed', async () => {
  const account = await newAccount();
  const { id, customerId } = await account.invoice(700, {
    issueDate: '2020-01-01',
    dueDate: '2020-01-15',
  });
  await account.edit('documents', id, { status: 'sent' });
  const share = jest
    .spyOn(Share, 'share')
    .mockResolvedValueOnce({ action: Share.dismissedAction })
    .mockResolvedValueOnce({ action: Share.sharedAction });
  await signInAs(account);
  await goTo(`/documents/${id}`);

  await tap(/^Remind about/);
  await tap('Share message');
  await waitFor(() => expect(share).toHaveBeenCalledTimes(1));
  await tap('Share message');

  await screen.findByText('Last reminded today');
  expect(share.mock.calls[1][0].message).toContain(
    '$700.00 is overdue on invoice INV-2020-0001',
  );
  await waitFor(async () =>
    expect(
      await account.ok('GET', `/customers/${customerId}/activity`),
    ).toMatchObject({ items: [{ kind: 'reminded' }] }),
  );
});

import { screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { goTo, newAccount, signInAs, tap, type } from './support/actions';
import { pickDate } from './support/pickDate';

async function openDraft() {
  const account = await newAccount();
  const invoice = await account.invoice(1000, { taxRate: 10 });
  await signInAs(account);
  await goTo(`/documents/${invoice.id}`);
  await screen.findByText('Draft');
  return { stored: () => account.read('documents', invoice.id) };
}

test('sharing a draft opens its PDF in the share sheet and marks it Sent', async () => {
  const { stored } = await openDraft();

  await tap('Share');

  await screen.findByText(/^(Sent|Overdue)/);
  expect(shareAsync).toHaveBeenCalledTimes(1);
  const [uri, options] = jest.mocked(shareAsync).mock.calls[0];
  expect(uri).toMatch(/INV-2027-0001.*\.pdf$/);
  expect(options).toMatchObject({
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
  const paper = await new File(uri).text();
  expect(paper).toContain('Asha Rao');
  expect(paper).toContain('$1,100.00');
  await waitFor(async () => expect((await stored()).status).toBe('sent'));
});

test('a preview that is closed, and a share that is undone, leave a draft', async () => {
  const { stored } = await openDraft();
  jest.mocked(printAsync).mockRejectedValueOnce(
    Object.assign(new Error('Printing did not complete'), {
      code: 'ERR_PRINT_INCOMPLETE',
    }),
  );

  await tap('Preview and print');
  await waitFor(() => expect(printAsync).toHaveBeenCalledTimes(1));
  const [{ uri = '' }] = jest.mocked(printAsync).mock.calls[0];
  expect(await new File(uri).text()).toContain('$1,100.00');
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();

  await tap('Share');
  await tap('Undo');
  await screen.findByText('Draft');
  expect((await stored()).status).toBe('draft');
});

test('a draft stays a draft when its PDF cannot be made', async () => {
  const { stored } = await openDraft();
  jest
    .mocked(printToFileAsync)
    .mockRejectedValueOnce(new Error('No space left'));

  await tap('Share');

  await screen.findByRole('button', { name: 'Retry' });
  expect(shareAsync).not.toHaveBeenCalled();
  expect((await stored()).status).toBe('draft');
});

test('the system picker sets a day, with no shift at either end of it', async () => {
  const { stored } = await openDraft();
  await tap('Edit');

  await pickDate('Issue date', new Date(2027, 2, 1, 0, 10));
  await pickDate('Due date', new Date(2027, 2, 31, 23, 50));
  await tap('Save');

  await waitFor(async () =>
    expect(await stored()).toMatchObject({
      issueDate: '2027-03-01',
      dueDate: '2027-03-31',
    }),
  );
});

test('the system picker sets an event’s day and times in the phone’s zone', async () => {
  const account = await newAccount();
  const order = await account.order();
  await signInAs(account);
  await goTo(`/orders/form?id=${order.id}`);
  await tap('Add event');
  await tap(/^Type, end/);
  await type('Event type', 'Ceremony');

  await pickDate('Date', new Date(2027, 5, 12));
  await pickDate('Start time', new Date(2001, 0, 15, 14, 30));
  await pickDate('End time', new Date(2001, 0, 15, 18, 0));
  await tap('Save');

  await waitFor(async () =>
    expect((await account.read('orders', order.id)).events).toMatchObject([
      {
        startsAt: new Date(2027, 5, 12, 14, 30).toISOString(),
        endsAt: new Date(2027, 5, 12, 18, 0).toISOString(),
      },
    ]),
  );
});

import { screen, waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { strFromU8, unzipSync } from 'fflate';
import { Alert } from 'react-native';
import { goTo, newAccount, setOnline, signInAs, tap } from './support/actions';

const sharedUri = async (count: number) => {
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(count));
  return jest.mocked(shareAsync).mock.calls[count - 1][0];
};

test('the export reaches the share sheet as a whole ZIP, offline and a second time too', async () => {
  const account = await newAccount();
  await account.customer({ name: 'Zoë Müller' });
  await signInAs(account);
  await goTo('/settings');
  await setOnline(false);

  await tap(/^Export everything/);
  const first = await new File(await sharedUri(1)).bytes();
  await tap(/^Export everything/);
  const second = await new File(await sharedUri(2)).bytes();

  expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/\.zip$/), {
    mimeType: 'application/zip',
    UTI: 'public.zip-archive',
  });
  expect(second).toHaveLength(first.length);
  expect(strFromU8(unzipSync(second)['customers.csv'])).toContain('Zoë Müller');
});

test('signing out removes every copy of a shared paper', async () => {
  const alert = jest.spyOn(Alert, 'alert');
  const account = await newAccount();
  const invoice = await account.invoice(1000);
  await signInAs(account);
  await goTo(`/documents/${invoice.id}`);
  await tap('Share');
  const shared = new File(await sharedUri(1));
  const printed = new Directory(Paths.cache, 'Print');
  expect([shared.exists, printed.exists]).toEqual([true, true]);

  await goTo('/settings');
  await tap(/^Sign out/);
  alert.mock.lastCall?.[2]?.[1].onPress?.();

  await screen.findByRole('button', { name: 'Send code' });
  expect([shared.exists, printed.exists]).toEqual([false, false]);
});

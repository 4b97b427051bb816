import { act, screen } from '@testing-library/react-native';
import axios from 'axios';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { router } from 'expo-router';
import { goTo, newAccount, signInAs, tap } from './support/actions';
import { installNativeFormData, phoneUpload } from './support/phoneUpload';

const ROWS =
  'Client,Date,Amount\nAda,2025-03-14,120.00\nShop,2025-03-15,-20.00';

test('a file that Import handed to the bank screen is still there on coming back', async () => {
  const file = new File(Paths.cache, 'DocumentPicker', '1.csv');
  file.create({ intermediates: true });
  const { uri } = file;
  installNativeFormData();
  jest.spyOn(axios, 'post').mockImplementation(phoneUpload({ [uri]: ROWS }));
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri, name: 'rows.csv', size: 70, lastModified: 0 }],
  });
  await signInAs(await newAccount());
  await goTo('/customers/import');
  await tap('Choose a file');
  await tap(/^Bank statement/);
  await screen.findByText('No match');

  await act(async () => router.back());
  expect(file.exists).toBe(true);
  await act(async () => router.back());
  expect(file.exists).toBe(false);
});

import { screen } from '@testing-library/react-native';
import axios from 'axios';
import { getDocumentAsync } from 'expo-document-picker';
import {
  expectTotals,
  goTo,
  newAccount,
  setOnline,
  signInAs,
  tap,
} from './support/actions';
import { installNativeFormData, phoneUpload } from './support/phoneUpload';

const uri = 'file:///cache/DocumentPicker/1.csv';
const INVOICES =
  'Invoice,Client,Date,Total,Paid\nHR-0412,Zoë Müller,2025-03-14,1200,400';

test('a picked file needs a connection, is previewed, and then is on the phone', async () => {
  installNativeFormData();
  jest
    .spyOn(axios, 'post')
    .mockImplementation(phoneUpload({ [uri]: INVOICES }));
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri, name: 'Zoë’s invoices.csv', size: 70, lastModified: 0 }],
  });
  await signInAs(await newAccount());
  await goTo('/customers/import');

  await setOnline(false);
  await tap('Choose a file');
  await screen.findByText("You're offline.");
  await setOnline(true);
  await tap('Choose a file');
  await screen.findByText('It looks like this');
  await tap(/^Invoices/);
  await screen.findByText('This adds 1 customer, 1 invoice, 1 payment');
  await tap('Import');
  await screen.findByText('Zoë’s invoices.csv');
  await tap('See customers');
  await tap(/Zoë Müller/);
  await expectTotals({ Outstanding: '$800.00' });
});

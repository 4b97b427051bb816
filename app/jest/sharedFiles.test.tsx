import { screen, waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { strFromU8, unzipSync } from 'fflate';
import { Alert, Platform } from 'react-native';
import { TINY_LOGO } from '../../tests/support/tinyLogo';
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

test('with no connection, a statement and its open invoices reach the share sheet as one PDF, with the logo and a way to pay', async () => {
  const account = await newAccount();
  await account.ok('PATCH', '/me', { payLink: 'https://pay.example/{amount}' });
  await account.create('logos', { image: TINY_LOGO });
  const line = { description: 'Print', qty: 1, unitPrice: 10 };
  const own = await account.invoice(0, { lines: Array(30).fill(line) });
  const { orderId, customerId } = own;
  const other = await account.invoice(50, { orderId, billTo: { name: 'Dev' } });
  for (const { id } of [own, other])
    await account.edit('documents', id, { status: 'sent' });
  await signInAs(account);
  await goTo(`/customers/${customerId}`);
  await setOnline(false);

  await tap('Statement');
  await tap(/1 open invoice/, 'checkbox');
  await tap('Share statement');

  const uri = await sharedUri(1);
  const html = (await new File(uri).text()).replaceAll('&#x2F;', '/');
  expect(uri).toMatch(/Statement-.*-with-1-invoice-Asha-Rao\.pdf$/);
  expect(html.match(/<h1>\w+/g)).toEqual(['<h1>Statement', '<h1>Invoice']);
  expect(html).toContain(`src="${TINY_LOGO}"`);
  expect(html).toContain('href="https://pay.example/300.00"');
  // WebKit repeats no headings, so on iOS each page of lines is a table.
  expect(html.match(/<thead>/g)).toHaveLength(Platform.OS === 'ios' ? 3 : 2);
  await screen.findByText(/^Statement shared/);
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

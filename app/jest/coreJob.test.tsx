import { screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { CORE_INVOICE, doCoreJob } from '../../tests/support/coreJob';
import {
  expectTotals,
  newAccount,
  signInAs,
  tap,
  type,
} from './support/actions';

// The other tests take these libraries' quick stand-ins.
jest.doMock('@gorhom/bottom-sheet', () =>
  jest.requireActual('@gorhom/bottom-sheet/src'),
);
jest.dontMock('react-native-reanimated');

/** The names of the components and native views around an element. */
const around = (element): string[] => {
  const { type, parent } = element;
  const name = type.displayName ?? type.render?.name ?? type.name ?? type;
  return [name, ...(parent ? around(parent) : [])];
};

// The sheet warns that its scroll view has no native handle, which nothing has here.
beforeEach(() => void jest.spyOn(console, 'warn').mockImplementation());

test('the core job runs through the native navigator, list and sheet', async () => {
  const account = await newAccount();
  await account.ok('PATCH', '/me', { businessName: 'Lumen Studio' });
  await signInAs(account);

  const invoice = await doCoreJob({
    tap,
    type,
    openTab: (name) =>
      tap(name, Platform.select({ ios: 'button', android: 'tab' })),
    expectTotals(totals) {
      const [Billed, Paid, Outstanding] = totals
        .split(' / ')
        .map((dollars) => `$${dollars}.00`);
      return expectTotals({ Billed, Paid, Outstanding });
    },
    async readPaper(action) {
      await action();
      await waitFor(() => expect(shareAsync).toHaveBeenCalled());
      return new File(jest.mocked(shareAsync).mock.calls[0][0]).text();
    },
  });
  expect(invoice).toMatch(CORE_INVOICE);

  // FlashList goes by this name.
  const payment = around(await screen.findByText('Balance $700.00'));
  expect(payment).toEqual(
    expect.arrayContaining(['RecyclerViewComponent', 'RNSScreenStack']),
  );
  await tap('Record payment');
  expect(around(await screen.findByLabelText('Amount'))).toContain(
    'BottomSheetTextInput',
  );
});

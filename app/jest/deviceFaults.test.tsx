import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { setNotificationChannelAsync } from 'expo-notifications';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { goTo, newAccount, signInAs, tap } from './support/actions';
import { openApp } from './support/openApp';
import { phone } from './support/phone';

const expectSignedOut = () =>
  screen.findByRole('button', { name: 'Send code' });

describe('in Expo Go', () => {
  beforeEach(() => void (phone.isExpoGo = true));

  test('a PDF is shared, though the printed file is out of reach', async () => {
    const account = await newAccount();
    const invoice = await account.invoice(1000);
    await signInAs(account);
    await goTo(`/documents/${invoice.id}`);

    await tap('Share');

    await waitFor(() => expect(shareAsync).toHaveBeenCalled());
    const [uri] = jest.mocked(shareAsync).mock.calls[0];
    expect(await new File(uri).text()).toContain('$1,000.00');
  });
});

test.each([
  ['Expo Go', true, undefined],
  ['a build', false, Platform.OS === 'android' ? 'reminders' : undefined],
])('%s sets reminders on a channel that it has', async (_, isGo, channelId) => {
  phone.isExpoGo = isGo;
  const account = await newAccount();
  const startsAt = new Date(Date.now() + 10 * 86_400_000).toISOString();
  await account.order({ events: [{ startsAt }] });

  await signInAs(account);

  await waitFor(() => expect(phone.notifications.size).toBe(2));
  for (const { trigger } of phone.notifications.values())
    expect(trigger.channelId).toBe(channelId);
  const [made] = jest.mocked(setNotificationChannelAsync).mock.lastCall ?? [];
  expect(made).toBe(channelId);
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

test('a secure store that cannot be read means signed out, and signing in mends it', async () => {
  const account = await newAccount();
  await signInAs(account);
  screen.unmount();
  phone.lostKeys.add('sign-in.v1').add('sign-outs.v1');

  await signInAs(account);

  screen.unmount();
  openApp();
  await screen.findByLabelText('Dashboard');
});

test('a reinstall starts signed out, and ends the sign-in that the keychain kept', async () => {
  const account = await newAccount();
  const devices = async () => (await account.ok('GET', '/devices')).items;
  await signInAs(account);
  expect(await devices()).toHaveLength(2);
  screen.unmount();
  await AsyncStorage.clear();

  openApp();

  await expectSignedOut();
  await waitFor(async () => expect(await devices()).toHaveLength(1));
  screen.unmount();
  openApp();
  await expectSignedOut();
});

test('an update from the first release, which left no mark, stays signed in', async () => {
  await signInAs(await newAccount());
  screen.unmount();
  await AsyncStorage.removeItem('has-secrets');

  openApp();

  await screen.findByLabelText('Dashboard');
});

import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { getDocumentAsync } from 'expo-document-picker';
import { Alert, Linking } from 'react-native';
import { WebView } from 'react-native-webview';
import { ApiClient } from '../../tests/support/ApiClient';
import { TINY_LOGO } from '../../tests/support/tinyLogo';
import {
  goTo,
  newAccount,
  setOnline,
  signInAs,
  tap,
  type,
} from './support/actions';
import { backend } from './support/backend';
import { mockResize } from './support/mockManipulator';

jest.mock('expo-clipboard', () => ({
  setStringAsync: jest.fn(async () => true),
}));

const sample = () => screen.UNSAFE_getByType(WebView).props.source.html;

async function pick(name: string) {
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [
      { uri: `file:///${name}`, name, mimeType: 'image/png', lastModified: 0 },
    ],
  });
  await tap('Choose logo');
}

test('a logo is made small and saved offline, and the sample follows each form', async () => {
  const account = await newAccount();
  await signInAs(account);
  await setOnline(false);
  await goTo('/settings');
  await tap(/Business details/);
  await type('Business name', 'North Light');
  await pick('broken.png');
  await screen.findByText(/^This could not be read/);
  await pick('logo.png');
  await screen.findByLabelText('Your logo');
  expect(mockResize).toHaveBeenCalledWith({ width: 800, height: 200 });
  await waitFor(() => expect(sample()).toMatch(/<img.*North Light/s));
  await tap('Save');

  await tap(/How to pay/);
  await type('Pay link', 'http://pay.example');
  await tap('Save');
  await screen.findByText(/starts with https/);
  await type('Pay link', 'pay.example');
  await waitFor(() => expect(sample()).toContain('pay.example'));
  await tap('Save');
  await setOnline(true);
  await waitFor(async () =>
    expect(await account.sync()).toMatchObject({
      user: { businessName: 'North Light', payLink: 'https://pay.example' },
      changes: { logos: { items: [{ image: TINY_LOGO }] } },
    }),
  );
});

test('the calendar feed goes to the calendar app and the clipboard, and Add a phone gives a code that works', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const account = await newAccount();
  await signInAs(account);
  await goTo('/settings');
  await tap(/Shoots in your calendar/);
  await tap('Turn on');
  await tap('Add to Apple Calendar');
  await tap('Copy address');
  const { url } = await account.ok<{ url: string }>('GET', '/calendar-feed');
  expect(openUrl).toHaveBeenCalledWith(url.replace('http:', 'webcal:'));
  expect(setStringAsync).toHaveBeenCalledWith(url);
  await tap('Close');

  await tap(/Add a phone/);
  const digits = await screen.findByText(/^(\d{4} ){4}\d{4}$/);
  const { email } = await account.me();
  const reply = await new ApiClient(backend.url).post('/auth/verify', {
    email,
    code: digits.props.children,
  });
  expect(reply.status).toBe(200);
});

test('switching account, and then signing out, leaves no records of any account', async () => {
  const [first, second] = [await newAccount(), await newAccount()];
  const [{ id }, { email }] = [await first.me(), await second.me()];
  const stored = async () =>
    (await AsyncStorage.getAllKeys()).filter((key) => /^studio/.test(key));
  const alert = jest
    .spyOn(Alert, 'alert')
    .mockImplementation((_, __, buttons) => buttons?.at(-1)?.onPress?.());
  await first.customer();
  await signInAs(first);
  expect((await stored()).join()).toContain(id);
  await goTo('/settings');
  await tap(/Server address/);
  await type('E-mail address', email);
  await tap('Send code');
  await screen.findByLabelText('Code');
  await type('Code', await backend.codeFor(email));
  await tap('Sign in');
  await waitFor(async () => expect((await stored()).join()).not.toContain(id));

  await screen.findByLabelText('Dashboard');
  await AsyncStorage.setItem(`studio/server/${id}/queue/1`, '{}');
  await goTo('/settings');
  await tap(/Sign out/);
  await screen.findByText('Send code');
  expect(await stored()).toEqual([]);
  expect(alert.mock.calls.map(([, message]) => message)).toEqual([
    expect.stringMatching(/^Switching removes the records/),
    expect.stringMatching(/^1 unsent change will be lost/),
  ]);
});

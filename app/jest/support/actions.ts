import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router, type Href } from 'expo-router';
import {
  signIn as signInOverApi,
  type ApiClient,
} from '../../../tests/support/ApiClient';
import { backend } from './backend';
import { openApp } from './openApp';
import { phone } from './phone';

export async function tap(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export async function type(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
  await act(async () => fireEvent(field, 'blur', { nativeEvent: {} }));
}

export const setOnline = (isConnected: boolean) =>
  act(async () => {
    phone.online = isConnected;
    phone.connectionListeners.forEach((listener) => listener({ isConnected }));
  });

/** A fresh account over REST, with its currency confirmed. */
export async function newAccount() {
  const account = await signInOverApi(backend);
  await account.ok('PATCH', '/me', { currency: 'USD' });
  return account;
}

/** Opens the app and goes through the sign-in screen. */
export async function signIn(email: string) {
  openApp();
  await type('Server address', backend.url);
  await type('E-mail address', email);
  await tap('Send code');
  await screen.findByLabelText('Code');
  await type('Code', await backend.codeFor(email));
  await tap('Sign in');
}

/** Signs in as an account that exists, and waits for the tabs. */
export async function signInAs(account: ApiClient) {
  await signIn((await account.me()).email);
  await screen.findByLabelText('Dashboard');
}

export const goTo = (path: Href) => act(async () => router.push(path));

/** Waits until the totals header reads these amounts. */
export const expectTotals = (totals: Record<string, string>) =>
  waitFor(() => {
    for (const [label, amount] of Object.entries(totals)) {
      expect(screen.getByTestId(`total-${label}`)).toHaveTextContent(
        label + amount,
      );
    }
  });

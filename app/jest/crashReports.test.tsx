// These tests run the real SDK, and read what it hands to its native side to send.
jest.unmock('@sentry/react-native');

const DSN = 'https://key@sentry.invalid/1';
const SECRETS = ['Zoë Müller', 'zoe@example.com', 'secret-token'];

const send = jest.fn();
const initNativeSdk = jest.fn();

const nativeSentry = {
  initNativeSdk,
  captureEnvelope: send,
  fetchNativeRelease: async () => ({ id: 'app', version: '1', build: '1' }),
  fetchNativeDeviceContexts: async () => ({
    user: { email: SECRETS[1] },
    contexts: { device: { name: SECRETS[0], model: 'Pixel 9' } },
    breadcrumbs: [{ category: 'http', data: { url: SECRETS[2] } }],
  }),
};

function launch(dsn?: string) {
  jest.resetModules();
  if (dsn) process.env.EXPO_PUBLIC_SENTRY_DSN = dsn;
  require('react-native').NativeModules.RNSentry = new Proxy(nativeSentry, {
    get: (known, name) => Reflect.get(known, name) ?? (async () => null),
  });
  const { CrashBoundary } = require('@/components/shell/CrashBoundary');
  const { reportCrash } = require('@/platform/crashReports');
  return {
    CrashBoundary,
    reportCrash,
    Sentry: require('@sentry/react-native'),
  };
}

const sent = () =>
  send.mock.calls.map(([envelope]) =>
    Buffer.from(envelope, 'base64').toString(),
  );

beforeEach(() => {
  // The SDK starts a cache's timer as it loads, and never stops it.
  jest.spyOn(globalThis, 'setInterval').mockImplementation();
  jest.replaceProperty(globalThis as { __DEV__?: boolean }, '__DEV__', false);
  send.mockResolvedValue(true);
  initNativeSdk.mockResolvedValue(true);
});

afterEach(async () => {
  await require('@sentry/react-native').close();
  delete process.env.EXPO_PUBLIC_SENTRY_DSN;
  jest.restoreAllMocks();
});

test('without a DSN, nothing starts and nothing is sent', () => {
  const { Sentry, reportCrash } = launch();
  reportCrash(new Error('Broken'));
  expect(Sentry.getClient()).toBeUndefined();
  expect(initNativeSdk).not.toHaveBeenCalled();
});

test('with one, it starts once, and the native side may send nothing unscrubbed', () => {
  launch(DSN);
  expect(initNativeSdk.mock.calls).toMatchObject([
    [{ dsn: DSN, maxBreadcrumbs: 0, enableNativeCrashHandling: false }],
  ]);
});

test('a report says where the code failed, and holds no customer data or token', async () => {
  const { Sentry, reportCrash } = launch(DSN);
  const [name, email, token] = SECRETS;
  const url = `https://studio.example/preview/${token}`;
  Sentry.addBreadcrumb({ category: 'touch', message: name });
  Sentry.setTag('screen', name);

  function totalUp() {
    return new TypeError(`Cannot bill ${name}\n at ${name} (${url}:1:2)`, {
      cause: new Error(email),
    });
  }
  reportCrash(totalUp());
  reportCrash({ [String(name)]: email, headers: { Authorization: token } });
  reportCrash(`Bearer ${token}`);
  await Sentry.flush();

  expect(sent()).toHaveLength(3);
  expect(sent()[0]).toContain('"type":"TypeError"');
  expect(sent()[0]).toContain('"function":"totalUp"');
  expect(sent()[0]).toContain('Pixel 9');
  for (const secret of SECRETS) expect(sent().join()).not.toContain(secret);
});

test('an unreachable Sentry is silent', async () => {
  const { Sentry, reportCrash } = launch(DSN);
  const logged = jest.spyOn(console, 'error');
  send.mockRejectedValue(new TypeError('Network request failed'));
  reportCrash(new Error('Broken'));
  await Sentry.flush();
  expect(send).toHaveBeenCalledTimes(1);
  expect(logged).not.toHaveBeenCalled();
});

test('a screen that crashes is reported, and offers a way back', async () => {
  const { Sentry, CrashBoundary } = launch(DSN);
  const { createElement } = require('react');
  const { Text } = require('react-native');
  const { fireEvent, render } = require('@testing-library/react-native/pure');
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  let broken = true;
  function Screen() {
    if (broken) throw new RangeError('Broken');
    return createElement(Text, null, 'Dashboard');
  }

  const view = render(
    createElement(CrashBoundary, null, createElement(Screen)),
  );
  await Sentry.flush();
  expect(sent()).toEqual([expect.stringContaining('"type":"RangeError"')]);

  broken = false;
  fireEvent.press(view.getByRole('button', { name: 'Start again' }));
  expect(view.queryByText('Dashboard')).not.toBeNull();
  view.unmount();
});

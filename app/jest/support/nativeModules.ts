// Stand-ins for the native side of each module. The app's own code is never replaced.
import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock('@sentry/react-native', () => ({
  init: jest.fn(),
  captureException: jest.fn(),
}));
jest.mock('expo-crypto', () => ({
  randomUUID: require('node:crypto').randomUUID,
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [
    { languageTag: 'en-US', regionCode: 'US', decimalSeparator: '.' },
  ],
  getCalendars: () => [{ firstWeekday: 1, timeZone: process.env.TZ }],
}));

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
    ),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(60),
  };
});

jest.mock('expo/src/environment/ExpoGo', () => ({
  isRunningInExpoGo: () => require('./phone').phone.isExpoGo,
  getExpoGoProjectConfig: () => null,
}));

jest.mock('expo-secure-store', () => {
  const { keychain, lostKeys } = require('./phone').phone;
  return {
    async getItemAsync(key) {
      if (lostKeys.has(key)) throw new Error('Could not decrypt the value');
      return keychain.get(key) ?? null;
    },
    async setItemAsync(key, value) {
      if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key');
      lostKeys.delete(key);
      keychain.set(key, value);
    },
  };
});

jest.mock('@react-native-community/netinfo', () => {
  const { phone } = require('./phone');
  return {
    configure: jest.fn(),
    fetch: async () => ({ isConnected: phone.online }),
    addEventListener(listener) {
      phone.connectionListeners.add(listener);
      return () => phone.connectionListeners.delete(listener);
    },
  };
});

jest.mock('expo-notifications', () => {
  const { notifications } = require('./phone').phone;
  const permission = async () => ({
    status: 'granted',
    granted: true,
    canAskAgain: true,
  });
  return {
    __esModule: true,
    ...jest.requireActual('expo-notifications/build/Notifications.types'),
    ...jest.requireActual(
      'expo-notifications/build/NotificationChannelManager.types',
    ),
    getPermissionsAsync: permission,
    requestPermissionsAsync: permission,
    scheduleNotificationAsync: async (request) =>
      void notifications.set(request.identifier, request),
    cancelScheduledNotificationAsync: async (id) =>
      void notifications.delete(id),
    cancelAllScheduledNotificationsAsync: async () => notifications.clear(),
    getAllScheduledNotificationsAsync: async () => [...notifications.values()],
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(async () => {
      if (require('./phone').phone.isExpoGo) throw new Error('Call rejected');
    }),
    dismissAllNotificationsAsync: jest.fn(),
    getLastNotificationResponse: () => null,
    clearLastNotificationResponse: jest.fn(),
    addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  };
});

jest.mock('expo-sharing', () => ({
  shareAsync: jest.fn(async (uri) => {
    const { File } = require('expo-file-system');
    if (!uri.startsWith('file:') || !new File(uri).exists)
      throw new Error('Not allowed to read file under given URL.');
  }),
}));
jest.mock('expo-print', () => ({
  printAsync: jest.fn(async () => undefined),
  // The "PDF" holds the page that it was made from, so that a test can read what was shared.
  printToFileAsync: jest.fn(async ({ html, base64 }) => {
    const { File, Paths } = require('expo-file-system');
    const name = `${require('node:crypto').randomUUID()}.pdf`;
    const printed = {
      numberOfPages: 1,
      base64: base64 ? Buffer.from(html).toString('base64') : undefined,
    };
    // Expo Go prints into its own cache, which the file system keeps from the app.
    if (require('./phone').phone.isExpoGo)
      return { ...printed, uri: `file:///host.exp.exponent/Print/${name}` };
    const file = new File(Paths.cache, 'Print', name);
    file.create({ intermediates: true });
    file.write(html);
    return { ...printed, uri: file.uri };
  }),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: require('./mockManipulator'),
}));
jest.mock('react-native-webview', () => ({ WebView: () => null }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

// Android's dialogs. `pickDate` answers for them.
for (const dialog of ['Date', 'Time', 'MaterialDate', 'MaterialTime']) {
  jest.doMock(
    `@react-native-community/datetimepicker/src/specs/NativeModule${dialog}Picker`,
    () => ({ dismiss: jest.fn() }),
  );
}

import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';
import { version } from '../package.json';

const identifier = 'app.photographerbusinessmanager';
const brand = '#14555A';

const serverIsPlainHttp = /^http:/i.test(
  process.env.EXPO_PUBLIC_SERVER_URL ?? '',
);

const config: ExpoConfig = {
  name: 'Photographer Business Manager',
  slug: 'photographer-business-manager',
  scheme: 'photographer-business-manager',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: identifier,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSLocalNetworkUsageDescription:
        'Reaches your own server when it runs on this network.',
    },
  },
  android: {
    package: identifier,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: brand,
    },
    // Android 12 and later delay reminders without it.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
  },
  web: { output: 'single', favicon: './assets/favicon.png', themeColor: brand },
  plugins: [
    'expo-router',
    'expo-font',
    './plugins/withStorageSize.js',
    './plugins/withoutHangReports.js',
    'expo-image',
    'expo-localization',
    '@react-native-community/datetimepicker',
    [
      'expo-build-properties',
      {
        // Release builds block plain http unless they are made for such a server.
        android: { usesCleartextTraffic: serverIsPlainHttp },
        // Without it, an app built with the iOS 27 SDK ends at launch.
        ios: { enableSceneSupport: true },
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: brand },
    ],
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 140, backgroundColor: brand },
    ],
  ],
  experiments: {
    typedRoutes: true,
    reactCompiler: true,
    // Set by the web export alone, since it would also move a phone build's assets.
    baseUrl: process.env.WEB_BASE_URL,
  },
};

// Reminders are local. The push entitlement would rule out signing with a free Apple account.
export default withEntitlementsPlist(config, (project) => {
  delete project.modResults['aps-environment'];
  return project;
});

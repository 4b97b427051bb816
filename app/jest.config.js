const { getAndroidPreset, getIOSPreset } = require('jest-expo/config');

// Far from UTC, so that a day that passes through a time zone shows.
process.env.TZ = 'Pacific/Auckland';

// The app's own code goes through the React Compiler, as it does in a real build.
function withCompiler(transform) {
  const [, options] = transform['\\.[jt]sx?$'];
  const caller = { ...options.caller, supportsReactCompiler: true };
  return { '/app/src/.+\\.tsx?$': ['babel-jest', { caller }], ...transform };
}

const project = ({ watchPlugins: _, ...preset }) => ({
  ...preset,
  testMatch: ['<rootDir>/jest/**/*.test.tsx'],
  transform: withCompiler(preset.transform),
  resolver: 'react-native-worklets/jest/resolver.js',
  moduleNameMapper: {
    ...preset.moduleNameMapper,
    '^@/(.*)$': '<rootDir>/src/$1',
    // A phone's XMLHttpRequest is native, so requests go through Node's http.
    '^axios$': require.resolve('axios'),
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|@sentry|@gorhom|@shopify|standard-navigation|gifted-charts-core|dinero.js|uuid|image-dimensions|ibantools|country-to-currency))',
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  setupFiles: [...preset.setupFiles, '<rootDir>/jest/support/nativeModules.ts'],
  setupFilesAfterEnv: ['<rootDir>/jest/support/eachTest.ts'],
});

module.exports = {
  projects: [project(getIOSPreset()), project(getAndroidPreset())],
  // The first test of a file also compiles the app.
  testTimeout: 240_000,
};

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// These settings are written into the code, so cached code must not outlive them.
config.cacheVersion = JSON.stringify(
  Object.entries(process.env)
    .filter(([name]) => /^EXPO_PUBLIC_(SERVER_URL|SENTRY_DSN)$/.test(name))
    .sort(),
);

module.exports = config;

const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } =
  AndroidConfig.Manifest;

// Sentry sends "not responding" reports without passing through `beforeSend`. From Android 11 on,
// no option in JavaScript stops them.
module.exports = (config) =>
  withAndroidManifest(config, (manifest) => {
    addMetaDataItemToMainApplication(
      getMainApplicationOrThrow(manifest.modResults),
      'io.sentry.anr.enable',
      'false',
    );
    return manifest;
  });

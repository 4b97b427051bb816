const { withGradleProperties } = require('expo/config-plugins');

const KEY = 'AsyncStorage_db_size_in_MB';
// A ceiling, not a reservation. Android's default of 6 MB is full at about 5,000 invoices.
const MEGABYTES = 512;

module.exports = (config) =>
  withGradleProperties(config, (gradle) => {
    gradle.modResults = [
      ...gradle.modResults.filter(({ key }) => key !== KEY),
      { type: 'property', key: KEY, value: String(MEGABYTES) },
    ];
    return gradle;
  });

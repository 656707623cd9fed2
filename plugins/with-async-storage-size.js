// @ts-check
const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB';
const DATABASE_SIZE_MB = 512;

/**
 * Raises Android's AsyncStorage limit, whose default of 6 MB holds less than a year of records.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withAsyncStorageSize = (config) =>
  withGradleProperties(config, (gradleConfig) => {
    const otherEntries = gradleConfig.modResults.filter(
      (entry) => entry.type !== 'property' || entry.key !== PROPERTY_KEY,
    );
    gradleConfig.modResults = [
      ...otherEntries,
      { type: 'property', key: PROPERTY_KEY, value: String(DATABASE_SIZE_MB) },
    ];
    return gradleConfig;
  });

module.exports = withAsyncStorageSize;

const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB';

/** Raises AsyncStorage's total size on Android from its default of 6 MB to `sizeInMegabytes`. */
module.exports = function withAsyncStorageSize(config, { sizeInMegabytes }) {
  return withGradleProperties(config, (gradleConfig) => {
    const otherProperties = gradleConfig.modResults.filter(({ key }) => key !== PROPERTY_KEY);
    const property = { type: 'property', key: PROPERTY_KEY, value: String(sizeInMegabytes) };
    return { ...gradleConfig, modResults: [...otherProperties, property] };
  });
};

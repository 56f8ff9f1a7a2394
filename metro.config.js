const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// jschardet's default export imports node:zlib. Its "browser" export is plain JavaScript.
config.resolver.unstable_conditionNames = [...config.resolver.unstable_conditionNames, 'browser'];

module.exports = config;

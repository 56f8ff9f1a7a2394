const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// jschardet's default export imports node:zlib. Its "browser" export is plain JavaScript.
config.resolver.unstable_conditionNames = [...config.resolver.unstable_conditionNames, 'browser'];

// @exodus/bytes maps this path both in "exports" and in its legacy "react-native" field. Metro
// applies the legacy field first and then warns that "exports" lacks the result.
config.resolver.resolveRequest = (context, moduleName, platform) =>
  context.resolveRequest(
    moduleName === '@exodus/bytes/utf16.js' ? { ...context, mainFields: ['main'] } : context,
    moduleName,
    platform,
  );

module.exports = config;

const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const rootConfig = require('../metro.config');
const { version } = require('../package.json');

const config = getDefaultConfig(__dirname);

// The web build inlines the app config into a cached module, which would keep the previous version.
config.cacheVersion = version;
config.watchFolders = [path.join(__dirname, '..')];
config.resolver.unstable_conditionNames = rootConfig.resolver.unstable_conditionNames;

module.exports = config;

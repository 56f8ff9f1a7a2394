const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const rootConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);

config.watchFolders = [path.join(__dirname, '..')];
config.resolver.unstable_conditionNames = rootConfig.resolver.unstable_conditionNames;

module.exports = config;

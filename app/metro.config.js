const {join} = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel writes the address into the code, so each one needs its own cache.
  cacheVersion: process.env.SUNUP_SERVER_URL || 'demo',
  watchFolders: ['../domain', '../node_modules'].map(folder =>
    join(__dirname, folder),
  ),
});

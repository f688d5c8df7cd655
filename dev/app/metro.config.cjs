// The app's Metro settings, with the local PushService in place of the real one.
const {join} = require('node:path');
const {mergeConfig} = require('@react-native/metro-config');
const config = require('../../app/metro.config');

const LOCAL_PUSH_SERVICE = join(__dirname, 'localPushService.js');

module.exports = mergeConfig(config, {
  watchFolders: [...config.watchFolders, __dirname],
  resolver: {
    resolveRequest: (context, name, platform) =>
      context.resolveRequest(
        context,
        name.endsWith('/pushService') ? LOCAL_PUSH_SERVICE : name,
        platform,
      ),
  },
});

const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

let demo;

/** React Native's environment, with one demo server for each Jest worker. */
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    const {startTestDemo} = await import('../../support/demo.js');
    demo ??= await startTestDemo();
    this.global.sunupDemo = demo;
    this.global.process.env.SUNUP_SERVER_URL = demo.url;
  }
};

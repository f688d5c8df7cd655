import React from 'react';
import {nativeModules} from './nativeModules';
import {phone, system} from './phone';

const SCREEN = {width: 390, height: 844, scale: 3, fontScale: 1};

const listen = (event, listener) => {
  system.on(event, listener);
  return {remove: () => system.off(event, listener)};
};

const asyncStorage = {
  getItem: async key => phone.storage.get(key) ?? null,
  setItem: async (key, value) => {
    phone.storage.set(key, value);
  },
  removeItem: async key => {
    phone.storage.delete(key);
  },
  getAllKeys: async () => [...phone.storage.keys()],
  multiGet: async keys =>
    keys.map(key => [key, phone.storage.get(key) ?? null]),
  multiRemove: async keys => keys.forEach(key => phone.storage.delete(key)),
};

const netInfo = {
  configure: () => {},
  fetch: async () => ({isConnected: phone.isOnline}),
  addEventListener: listener => {
    netInfo.fetch().then(listener);
    return listen('network', listener).remove;
  },
};

const MOCKS = {
  // Each run of the app loads its modules anew, but the test renderer stays.
  react: () => React,
  '@react-native-async-storage/async-storage': () => asyncStorage,
  '@react-native-community/netinfo': () => netInfo,
  'expo/virtual/streams': () => ({}),
  'expo-image': () => ({Image: 'ExpoImage'}),
  'expo-image-picker': () => ({
    launchImageLibraryAsync: async () => ({canceled: true, assets: null}),
  }),
  'react-native-safe-area-context': () =>
    require('react-native-safe-area-context/jest/mock').default,
};

/** Forgets every loaded module, and joins the next ones to `phone`. */
export const mockLibraries = () => {
  jest.resetModules();
  Object.entries(MOCKS).forEach(([name, mock]) => jest.doMock(name, mock));

  const native = require('react-native');
  const {OS} = native.Platform;
  jest
    .spyOn(native.Platform, 'Version', 'get')
    .mockReturnValue(OS === 'ios' ? '26.0' : 36);
  Object.assign(native.NativeModules, nativeModules(OS));
  Object.assign(native.Linking, {
    addEventListener: listen,
    getInitialURL: async () => phone.initialUrl,
    openURL: async url => phone.opened.push(url),
    openSettings: async () => phone.opened.push('settings:'),
  });
  Object.defineProperties(native.AppState, {
    addEventListener: {value: listen},
    currentState: {get: () => phone.appState},
  });
  native.useColorScheme.mockImplementation(() => phone.colorScheme);
  native.Dimensions.set({window: SCREEN, screen: SCREEN});
  return native;
};

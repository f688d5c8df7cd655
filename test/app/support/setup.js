import {format} from 'node:util';
import '@testing-library/react-native/dont-cleanup-after-each';
import {configure} from '@testing-library/react-native';
import {quitApp} from './appProcess';
import {phone} from './phone';

// Replies from a real server arrive when they will, not inside act().
global.IS_REACT_ACT_ENVIRONMENT = false;
configure({asyncUtilTimeout: 30_000});

const consoleError = jest.spyOn(console, 'error').mockImplementation();

// The stack navigator and react-native-modal still use InteractionManager.
const {warn} = console;
console.warn = (...parts) =>
  /^InteractionManager/.test(parts[0]) || warn(...parts);

beforeEach(async () => {
  consoleError.mockClear();
  phone.reset();
  await global.sunupDemo.reset();
});

afterEach(async () => {
  await quitApp();
  const errors = consoleError.mock.calls.map(call => format(...call));
  if (errors.length > 0) {
    throw new Error(`The app logged errors:\n${errors.join('\n')}`);
  }
});

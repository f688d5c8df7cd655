import {cleanupAsync, renderAsync} from '@testing-library/react-native';
import {mockLibraries} from './mockLibraries';
import {phone} from './phone';
import {startRuntime} from './runtime';

let endRuntime;

export const quitApp = async () => {
  await cleanupAsync();
  endRuntime?.();
};

/** Runs the app's entry file in a new process, and gives what it registered. */
export const startProcess = async () => {
  await quitApp();
  endRuntime = startRuntime();
  const {AppRegistry} = mockLibraries();
  const components = jest.spyOn(AppRegistry, 'registerComponent');
  const tasks = jest.spyOn(AppRegistry, 'registerHeadlessTask');
  require('../../../app/index');
  return Object.fromEntries([...components.mock.calls, ...tasks.mock.calls]);
};

/** A cold start, from the home screen or by `link`. A running app is ended first. */
export const launchApp = async (link = null) => {
  Object.assign(phone, {initialUrl: link, appState: 'active'});
  const App = (await startProcess()).Sunup();
  await renderAsync(<App />);
};

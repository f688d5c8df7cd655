import {once} from 'node:events';
import {startProcess} from './appProcess';
import {phone, system} from './phone';

const PRESS = 1;
const NOTIFEE_EVENT = 'app.notifee.notification-event';

// Each run of the app has a React Native of its own.
const native = () => require('react-native');

/** The person taps a notification while the app is running. */
export const tapNotification = notification =>
  native().DeviceEventEmitter.emit(NOTIFEE_EVENT, {
    type: PRESS,
    detail: {notification},
  });

/** The system starts the closed app, with no screen, for a background fetch. */
export const runBackgroundFetch = async () => {
  phone.appState = 'background';
  const {BackgroundFetch} = await startProcess();
  const finished = once(system, 'taskFinished');
  const event = {taskId: 'react-native-background-fetch', timeout: false};
  if (native().Platform.OS === 'android') {
    BackgroundFetch()(event);
  } else {
    native().DeviceEventEmitter.emit('fetch', event);
  }
  expect(await finished).toEqual([event.taskId]);
};

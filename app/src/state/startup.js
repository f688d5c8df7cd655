import {focusManager} from '@tanstack/react-query';
import {AppState} from 'react-native';
import {live} from '../services/live';
import {restoreSession, watchSession} from './account';
import {startClock, tickClock} from './clock';
import {watchConnectivity} from './connectivity';
import {watchCounts} from './counts';
import {startOfflineCopy} from './offlineCopy';
import {watchProviderReturns} from './providerFlow';

const watchForeground = () => {
  const subscription = AppState.addEventListener('change', state => {
    focusManager.setFocused(state !== 'background');
    if (state === 'active') {
      tickClock();
      live.connect();
    }
  });
  return () => subscription.remove();
};

/**
 * Reads what the device has kept and starts listening, with no request to wait
 * for. Resolves with a function that stops it all.
 */
export const startApp = async () => {
  const stops = await Promise.all([
    watchCounts(),
    startClock(),
    startOfflineCopy(),
    restoreSession().then(watchSession),
  ]);
  stops.push(
    watchConnectivity(),
    watchForeground(),
    watchProviderReturns(),
    live.disconnect,
  );
  live.connect();
  return () => stops.forEach(stop => stop());
};

import BackgroundFetch from 'react-native-background-fetch';
import {credentials} from './credentials';
import {notifier} from './notifier';
import {collectPushes} from './outbox';

const SCHEDULE = {
  minimumFetchInterval: 15,
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
  // With these, Android goes on after the app is closed or the phone restarts.
  enableHeadless: true,
  startOnBoot: true,
  stopOnTerminate: false,
};

const takeTurn = async taskId => {
  if (!credentials.token()) {
    // The keychain stays shut until the phone is first unlocked.
    await credentials.restore().catch(() => {});
  }
  await collectPushes(notifier.show);
  BackgroundFetch.finish(taskId);
};

/** Collects pushes whenever the system gives a closed app a turn. Phones only. */
export const collectPushesInBackground = () => {
  BackgroundFetch.registerHeadlessTask(async ({taskId, timeout}) =>
    timeout ? BackgroundFetch.finish(taskId) : takeTurn(taskId),
  );
  // This is refused where Background App Refresh is switched off.
  BackgroundFetch.configure(SCHEDULE, takeTurn, BackgroundFetch.finish).catch(
    () => {},
  );
};

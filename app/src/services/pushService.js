import {Platform} from 'react-native';
import {api} from './api';
import {live} from './live';
import {notifier} from './notifier';
import {collectPushes} from './outbox';

// The socket may connect before anybody listens for pushes.
let hasConnected = false;
live.on('connect', () => {
  hasConnected = true;
});

/** The PushService. With no push vendor, pushes wait in the server's outbox. */
export const pushService = {
  requestPermission: notifier.requestPermission,

  /** Registers this device. Pushes go by session, so the token is only a name. */
  getToken: async () => {
    const token = `${Platform.OS}-${Date.now()}`;
    await api.post('/devices', {token, platform: Platform.OS});
    return token;
  },

  /** Gives each `{id, type, title, body, link}` until the returned function is called. */
  onMessage: handler => {
    const stops = ['connect', 'push'].map(event =>
      live.on(event, () => collectPushes(handler)),
    );
    if (hasConnected) {
      collectPushes(handler);
    }
    return () => stops.forEach(stop => stop());
  },

  /** Gives the link of each tapped push until the returned function is called. */
  onOpen: notifier.onPress,
};

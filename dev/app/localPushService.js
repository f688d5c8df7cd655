import {notifier} from '../../app/src/services/notifier';
import {createSignal} from '../../app/src/utils/signal';

const messages = createSignal();

/** A PushService that never asks the server. Its pushes come from `firePush`. */
export const pushService = {
  requestPermission: notifier.requestPermission,
  getToken: async () => 'local-push-token',
  onMessage: messages.listen,
  onOpen: notifier.onPress,
};

// A global, to be within reach of the debugger's console too.
global.firePush = push =>
  messages.emit({
    id: String(Date.now()),
    type: 'follow',
    title: 'A local push',
    body: 'It opens Trending.',
    link: 'app.sunup://trending',
    ...push,
  });

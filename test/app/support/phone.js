import {EventEmitter} from 'node:events';

/** What the system tells the running app: `url`, `change` and `network`. */
export const system = new EventEmitter().setMaxListeners(0);

const factorySettings = () => ({
  isOnline: true,
  appState: 'active',
  colorScheme: 'light',
  initialUrl: null,
  /** Who the provider answers as. With `null`, its page is closed unanswered. */
  login: 'sam',
  storage: new Map(),
  keychain: new Map(),
  /** Addresses opened in a browser, and `settings:` for the system's settings. */
  opened: [],
  /** Each API call so far, such as `GET /days/today`. */
  requests: [],
  /** Stands between the app and the server, to delay, drop or answer a call. */
  intercept: (call, send) => send(),
  /** What the person answers when asked to allow notifications. */
  allowsNotifications: true,
  permissionPrompts: 0,
  channels: [],
  notifications: [],
  initialNotification: null,
  backgroundFetch: null,
});

/** Everything outside the app's process. It outlives a restart, but not a test. */
export const phone = {
  ...factorySettings(),
  reset: () => Object.assign(phone, factorySettings()),
  setOnline: isOnline => {
    phone.isOnline = isOnline;
    system.emit('network', {isConnected: isOnline});
  },
  setAppState: appState => {
    phone.appState = appState;
    system.emit('change', appState);
  },
  openLink: url => system.emit('url', {url}),
};

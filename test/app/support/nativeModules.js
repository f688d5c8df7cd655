import {passProvider} from '../../support/signInSteps';
import {phone, system} from './phone';

const PERMISSION = {notAsked: -1, denied: 0, granted: 1};
const EMITTER = {addListener: () => {}, removeListeners: () => {}};

const isSignIn = url => new URL(url).searchParams.has('redirect_uri');

const answer = url => passProvider(url, {login_hint: phone.login}).then(String);

const inAppBrowser = {
  isAvailable: async () => true,
  close: () => {},
  closeAuth: () => {},
  // iOS hands the redirect to the caller.
  openAuth: async url =>
    phone.login ? {type: 'success', url: await answer(url)} : {type: 'cancel'},
  // Android has only a tab, and its redirect arrives as a link.
  open: async ({url}) => {
    if (!isSignIn(url)) {
      phone.opened.push(url);
    } else if (phone.login) {
      phone.openLink(await answer(url));
      return {type: 'dismiss'};
    }
    return {type: 'cancel'};
  },
};

const keychain = {
  setGenericPasswordForOptions: async ({service}, username, password) => {
    phone.keychain.set(service, {service, username, password});
    return {service};
  },
  getGenericPasswordForOptions: async ({service}) =>
    phone.keychain.get(service) ?? false,
  resetGenericPasswordForOptions: async ({service} = {}) => {
    phone.keychain.delete(service);
    return true;
  },
};

const notifee = os => {
  const status = () => {
    if (phone.permissionPrompts === 0) {
      // Android doesn't tell "not asked" from "denied".
      return os === 'ios' ? PERMISSION.notAsked : PERMISSION.denied;
    }
    return phone.allowsNotifications ? PERMISSION.granted : PERMISSION.denied;
  };
  return {
    ...EMITTER,
    ANDROID_API_LEVEL: 36,
    getNotificationSettings: async () => ({authorizationStatus: status()}),
    requestPermission: async () => {
      phone.permissionPrompts += 1;
      return {authorizationStatus: status()};
    },
    openNotificationSettings: async () => phone.opened.push('settings:'),
    createChannels: async channels => {
      phone.channels = channels;
    },
    displayNotification: async notification => {
      const hasChannel =
        os === 'ios' ||
        phone.channels.some(({id}) => id === notification.android.channelId);
      if (hasChannel && status() === PERMISSION.granted) {
        phone.notifications.push(notification);
      }
    },
    cancelAllNotifications: async () => {
      phone.notifications = [];
    },
    getInitialNotification: async () => {
      const {initialNotification} = phone;
      phone.initialNotification = null;
      return initialNotification;
    },
  };
};

const backgroundFetch = {
  ...EMITTER,
  configure: async config => {
    phone.backgroundFetch = config;
  },
  stop: async () => {
    phone.backgroundFetch = null;
  },
  finish: taskId => system.emit('taskFinished', taskId),
};

/** The native halves of the app's libraries. Their JavaScript runs for real. */
export const nativeModules = os => ({
  NotifeeApiModule: notifee(os),
  RNBackgroundFetch: backgroundFetch,
  RNInAppBrowser: inAppBrowser,
  RNKeychainManager: keychain,
});

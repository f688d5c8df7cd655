import {BROWSER_BASE} from '../../../domain/appLinks.js';

const {serviceWorker} = navigator;
const IS_SUPPORTED = Boolean(serviceWorker && window.Notification);

const PERMISSIONS = {
  default: 'undecided',
  denied: 'denied',
  granted: 'granted',
};

const permission = () =>
  IS_SUPPORTED ? PERMISSIONS[Notification.permission] : 'unsupported';

// On phones, only a service worker may show a notification.
const withWorker = async work =>
  permission() === 'granted' && work(await serviceWorker.ready);

/** The browser's notifications. A page has no way to open their settings. */
export const notifier = {
  permission,

  requestPermission: async () =>
    IS_SUPPORTED && Notification.requestPermission(),

  // The tag makes one notification of a push that several tabs collect.
  show: ({id, title, body, link}) =>
    withWorker(worker =>
      worker.showNotification(title, {
        body,
        tag: id,
        icon: `${BROWSER_BASE}/apple-touch-icon.png`,
        data: {link},
      }),
    ),

  clear: () =>
    withWorker(async worker =>
      (await worker.getNotifications()).forEach(shown => shown.close()),
    ),

  onPress: listener => {
    const report = ({data}) => listener(data.link);
    serviceWorker?.addEventListener('message', report);
    return () => serviceWorker?.removeEventListener('message', report);
  },
};

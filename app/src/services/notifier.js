import notifee, {
  AndroidStyle,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import escape from 'lodash/escape';
import {Linking, Platform} from 'react-native';
import {NOTIFICATION_KINDS} from '../constants/notifications';
import {PALETTES} from '../constants/theme';
import {createSignal} from '../utils/signal';

const IS_ANDROID = Platform.OS === 'android';

const CHANNELS = Object.entries(NOTIFICATION_KINDS).map(
  ([id, {name, description}]) => ({id, name, description, sound: 'default'}),
);

const REFUSALS = {
  [AuthorizationStatus.NOT_DETERMINED]: 'undecided',
  [AuthorizationStatus.DENIED]: 'denied',
};

const pressed = createSignal();

const reportPress = async ({type, detail}) =>
  type === EventType.PRESS && pressed.emit(detail.notification);

notifee.onForegroundEvent(reportPress);
notifee.onBackgroundEvent(reportPress);

// Android reads a notification's text as HTML.
const asText = text => (IS_ANDROID ? escape(text) : text);

/** The system's notifications. */
export const notifier = {
  /** "granted", "denied" or "undecided". */
  permission: async () => {
    const {authorizationStatus} = await notifee.getNotificationSettings();
    return REFUSALS[authorizationStatus] ?? 'granted';
  },

  requestPermission: () => notifee.requestPermission(),

  openSettings: () =>
    IS_ANDROID ? notifee.openNotificationSettings() : Linking.openSettings(),

  show: async ({id, type, title, body, link}) => {
    await notifee.createChannels(CHANNELS);
    await notifee.displayNotification({
      id,
      title: asText(title),
      body: asText(body),
      data: {link},
      android: {
        channelId: type,
        smallIcon: 'ic_notification',
        color: PALETTES.light.accent,
        pressAction: {id: 'default'},
        style: {type: AndroidStyle.BIGTEXT, text: asText(body)},
      },
      ios: {threadId: type, sound: 'default'},
    });
  },

  clear: () => notifee.cancelAllNotifications(),

  /** Gives the link of each tapped notification, and of one that started the app. */
  onPress: listener => {
    let lastId;
    // A tap that starts the app can be reported both ways.
    const open = ({id, data}) => {
      if (id !== lastId) {
        lastId = id;
        listener(data.link);
      }
    };
    notifee
      .getInitialNotification()
      .then(initial => initial && open(initial.notification));
    return pressed.listen(open);
  },
};

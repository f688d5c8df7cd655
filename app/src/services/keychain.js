import * as Keychain from 'react-native-keychain';

const ITEM = {service: 'app.sunup.session'};

/** Where the session token outlives the process. */
export const keychain = {
  read: async () => (await Keychain.getGenericPassword(ITEM)).password ?? null,
  write: token =>
    Keychain.setGenericPassword('session', token, {
      ...ITEM,
      // Background fetch needs it while the phone is locked.
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  clear: () => Keychain.resetGenericPassword(ITEM),
};

import {keychain} from './keychain';
import {storage} from './storage';

const MEMBER_KEY = 'member';

let token = null;

/** The session's token, in memory and in the keychain, and whose it is. */
export const credentials = {
  token: () => token,

  /** The kept session's member id, or null. Rejects if the keychain is shut. */
  restore: async () => {
    const memberId = await storage.read(MEMBER_KEY);
    if (!memberId) {
      // On iOS a keychain item outlives the installation that made it.
      await keychain.clear();
      return null;
    }
    token = await keychain.read();
    return token && memberId;
  },

  save: async (memberId, newToken) => {
    await keychain.write(newToken);
    await storage.write(MEMBER_KEY, memberId);
    token = newToken;
  },

  clear: () => {
    token = null;
    return Promise.allSettled([storage.remove(MEMBER_KEY), keychain.clear()]);
  },
};

import {storage} from './storage';

/** A browser has no keychain; the page's own storage is the nearest thing. */
export const keychain = {
  read: () => storage.read('token'),
  write: token => storage.write('token', token),
  clear: () => storage.remove('token'),
};

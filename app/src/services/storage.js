import AsyncStorage from '@react-native-async-storage/async-storage';

const PREFIX = 'sunup:';

const parse = text => {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
};

const keysUnder = async prefix =>
  (await AsyncStorage.getAllKeys()).filter(key =>
    key.startsWith(PREFIX + prefix),
  );

const readUnder = async prefix =>
  (await AsyncStorage.multiGet(await keysUnder(prefix))).map(([key, text]) => [
    key.slice(PREFIX.length),
    parse(text),
  ]);

const nothing = () => null;

/**
 * JSON kept on the device. All of it can be fetched or chosen again, so a full
 * or damaged store reads as empty and never stops the app.
 */
export const storage = {
  read: key => AsyncStorage.getItem(PREFIX + key).then(parse, nothing),
  readUnder: prefix => readUnder(prefix).catch(() => []),
  write: (key, value) =>
    AsyncStorage.setItem(PREFIX + key, JSON.stringify(value)).catch(nothing),
  remove: key => AsyncStorage.removeItem(PREFIX + key).catch(nothing),
  removeUnder: prefix =>
    keysUnder(prefix)
      .then(keys => keys.length > 0 && AsyncStorage.multiRemove(keys))
      .catch(nothing),
};

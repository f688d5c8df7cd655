import {
  closeSync,
  mkdirSync,
  openSync,
  readFileSync,
  writeFileSync,
} from 'node:fs';
import {join, resolve} from 'node:path';
import {tryLock} from 'fs-native-extensions';
import {invalid} from '../errors.js';

/**
 * Takes `folder` for this process alone and returns a function that frees it.
 * The operating system holds the lock, so a killed process leaves none behind.
 */
export const lockFolder = folder => {
  mkdirSync(folder, {recursive: true, mode: 0o700});
  const holderFile = join(folder, 'lock.pid');
  const descriptor = openSync(join(folder, 'lock'), 'a+');
  if (!tryLock(descriptor)) {
    closeSync(descriptor);
    const holder = readFileSync(holderFile, {encoding: 'utf8', flag: 'a+'});
    throw invalid(
      `The data folder ${resolve(folder)} is in use by Sunup process ${holder}. ` +
        'Stop that process, then run this command again.',
    );
  }
  writeFileSync(holderFile, String(process.pid));
  return () => closeSync(descriptor);
};

import {createReadStream} from 'node:fs';
import {pipeline} from 'node:stream';
import {createGunzip} from 'node:zlib';
import split from 'split2';
import {invalid} from '../../platform/errors.js';

// A backup is gzipped lines of JSON: a header, then `{table, rows}` for each batch
// of rows, written as PostgreSQL writes a record. Gzip's checksum seals it.

export const FORMAT = 'sunup-backup-1';

export const toLine = entry => `${JSON.stringify(entry)}\n`;

export const notABackup = file =>
  invalid(
    `${file} is cut off, damaged or not a Sunup backup. Nothing was changed.`,
  );

export async function* readEntries(file) {
  try {
    // Errors reach the reader of the last stream.
    yield* pipeline(
      createReadStream(file),
      createGunzip(),
      split(JSON.parse),
      () => {},
    );
  } catch (error) {
    throw error.syscall ? error : notABackup(file);
  }
}

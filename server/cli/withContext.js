import {existsSync} from 'node:fs';
import {resolve} from 'node:path';
import {openContext} from '../context.js';
import {invalid} from '../platform/errors.js';
import {readSettings} from '../platform/settings.js';

/** Runs one command's `work` on the database that the settings name. */
export const withContext = async work => {
  const context = await openContext({settings: readSettings(process.env)});
  try {
    return await work(context);
  } finally {
    await context.db.close();
  }
};

/** The same, for a command that would mislead if it ran on a new, empty database. */
export const withExistingContext = work => {
  const {DATABASE_URL, DATA_DIR} = readSettings(process.env);
  if (!DATABASE_URL && !existsSync(DATA_DIR)) {
    throw invalid(
      `There is no database in ${resolve(DATA_DIR)}. Set DATA_DIR or DATABASE_URL.`,
    );
  }
  return withContext(work);
};

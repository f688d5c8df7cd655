import {openContext} from '../context.js';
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

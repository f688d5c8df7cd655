import {mkdir, readdir, rm} from 'node:fs/promises';
import {join} from 'node:path';
import {writeBackup} from './backup.js';

const KEPT = 7;
const RETRY_SECONDS = 10 * 60;
const DAILY_BACKUP = /^sunup-\d{4}-\d\d-\d\d\.backup$/;

/** Keeps one backup for each of the last seven UTC days that the server ran. */
export const scheduleDailyBackups = context => {
  const folder = join(context.settings.DATA_DIR, 'backups');
  context.jobs.every(RETRY_SECONDS, 'daily backup', async () => {
    await mkdir(folder, {recursive: true});
    const todays = `sunup-${context.clock.today()}.backup`;
    if (!(await readdir(folder)).includes(todays)) {
      await writeBackup(context, join(folder, todays));
    }
    const names = (await readdir(folder)).sort();
    const expired = names
      .filter(name => DAILY_BACKUP.test(name))
      .slice(0, -KEPT);
    const cutShort = names.filter(name => name.endsWith('.backup.partial'));
    await Promise.all(
      [...expired, ...cutShort].map(name => rm(join(folder, name))),
    );
  });
};

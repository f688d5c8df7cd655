import {existsSync} from 'node:fs';
import {Command} from 'commander';
import {countOf} from '../../domain/text.js';
import {
  findWrongCounters,
  restoreBackup,
  writeBackup,
} from '../features/maintenance/index.js';
import {openDatabase, openEngine} from '../platform/database/index.js';
import {invalid} from '../platform/errors.js';
import {createLog} from '../platform/log.js';
import {readSettings} from '../platform/settings.js';
import {withExistingContext} from './withContext.js';

export const backupCommand = new Command('backup')
  .description('write the whole database, images included, to one file')
  .argument('<file>', 'a file that does not exist yet')
  .action(async file => {
    if (existsSync(file)) {
      throw invalid(`${file} already exists. Choose another name.`);
    }
    await withExistingContext(context => writeBackup(context, file));
    console.log(`Backed up to ${file}.`);
  });

export const restoreCommand = new Command('restore')
  .description('fill an empty database, embedded or PostgreSQL, from a backup')
  .argument('<file>', 'a backup of either kind of database')
  .action(async file => {
    const settings = readSettings(process.env);
    const db = openDatabase(
      await openEngine(settings),
      createLog(settings.LOG_LEVEL),
    );
    const {createdAt} = await restoreBackup(db, file).finally(db.close);
    console.log(`Restored the backup of ${createdAt}.`);
  });

export const checkCommand = new Command('check')
  .description('compare every counter with its rows; changes nothing')
  .action(async () => {
    const wrong = await withExistingContext(findWrongCounters);
    for (const {counter, id, stored, counted} of wrong) {
      console.log(`${counter} ${id}: stored ${stored}, counted ${counted}`);
    }
    if (wrong.length > 0) {
      throw invalid(`Found ${countOf(wrong.length, 'wrong counter')}.`);
    }
    console.log('Every counter matches its rows.');
  });

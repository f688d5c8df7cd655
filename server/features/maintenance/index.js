export {writeBackup} from './backup.js';
export {findWrongCounters} from './check.js';
export {scheduleDailyBackups} from './dailyBackups.js';
export {restoreBackup} from './restore.js';

import {EventEmitter} from 'node:events';
import {FEATURES} from './features/index.js';
import {createCache} from './platform/cache.js';
import {createClock} from './platform/clock.js';
import {openDatabase, openEngine} from './platform/database/index.js';
import {claimInstallation} from './platform/installation.js';
import {createJobs} from './platform/jobs.js';
import {createLog} from './platform/log.js';

/** Lets each feature check its settings and write the rows it can't do without. */
export const prepareFeatures = async context => {
  for (const feature of FEATURES) {
    await feature.prepare?.(context);
  }
};

/**
 * Opens and migrates the database, and returns what every feature's functions
 * take as their first argument. `context.db.close()` ends it.
 */
export const openContext = async ({
  settings,
  kind = 'real',
  clock = createClock(),
  log = createLog(settings.LOG_LEVEL),
  engine,
}) => {
  engine ??= await openEngine(settings);
  const db = openDatabase(engine, log);
  try {
    await db.migrate();
    const secretFor = await claimInstallation(db, kind);
    const events = new EventEmitter();
    const cache = createCache(events);
    const jobs = createJobs({db, clock, log});
    const context = {settings, db, clock, cache, events, jobs, log, secretFor};
    engine.scheduleUpkeep?.(context);
    await prepareFeatures(context);
    return context;
  } catch (error) {
    await db.close();
    throw error;
  }
};

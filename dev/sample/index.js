import {sql} from 'kysely';
import {dayOf} from '../../domain/days.js';
import {invalid} from '../../server/platform/errors.js';
import {inTransaction} from '../../server/platform/transaction.js';
import {TEST_LOGINS} from '../testLogins.js';
import {seedSample} from './seed.js';
import {topUpSample} from './topUp.js';
import {createWorld} from './world.js';

export {artRoutes} from './art.js';
export {EXTREMES} from './extremes.js';

const CHECK_SECONDS = 10;

// In a schema of its own, since it is no part of Sunup's data.
const createStateTable = ({db}) =>
  db.rows(sql`
    create schema if not exists demo;
    create table if not exists demo.sample (size_name text, made_on date, filled_through date)`);

const readState = ({db}) => db.row(sql`select * from demo.sample`);

const refuseDatabase = contents => {
  throw invalid(
    `This demo database already holds ${contents}. Change DEMO_SAMPLE to match, or DEMO_DATABASE to a new one.`,
  );
};

const seed = async (context, sizeName, report) => {
  const {db, clock} = context;
  const {isUsed} = await db.row(sql`
    select exists (select from products) or count(*) > ${TEST_LOGINS.length} as is_used from members`);
  if (isUsed) {
    refuseDatabase('data made with DEMO_SAMPLE=none');
  }
  const madeOn = clock.today();
  await seedSample(context, createWorld({sizeName, madeOn}), report);
  await db.rows(
    sql`insert into demo.sample values (${sizeName}, ${madeOn}, ${madeOn})`,
  );
};

const topUp = async (context, state) => {
  const now = context.clock.now();
  const today = dayOf(now);
  if (state.filledThrough < today) {
    await topUpSample(context, createWorld(state), {...state, today, now});
    await context.db.rows(
      sql`update demo.sample set filled_through = ${today}`,
    );
  }
};

// One transaction, so that a start which is cut short leaves no half of a sample.
const fill = (context, sizeName, report) =>
  inTransaction(context, async context => {
    await context.db.rows(sql`lock table demo.sample in exclusive mode`);
    const state = await readState(context);
    await (state ? topUp(context, state) : seed(context, sizeName, report));
  });

// The embedded database has a job for this, which would stall the first visit.
const tidyUp = ({db, jobs, settings}) =>
  settings.DATABASE_URL ? db.rows(sql`vacuum analyze`) : jobs.runDue();

/**
 * Makes the `usual` or `large` sample where there is none, brings it up to
 * today, and has the context's jobs add each new day. `report` hears each step.
 */
export const keepSample = async (context, sizeName, report = () => {}) => {
  await createStateTable(context);
  const state = await readState(context);
  if (state && state.sizeName !== sizeName) {
    refuseDatabase(`the ${state.sizeName} sample`);
  }
  await fill(context, sizeName, report);
  if (!state) {
    await tidyUp(context);
  }
  context.jobs.every(CHECK_SECONDS, 'top up the sample', async () => {
    if ((await readState(context)).filledThrough < context.clock.today()) {
      await fill(context, sizeName, report);
    }
  });
};

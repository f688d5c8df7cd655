import {setImmediate} from 'node:timers/promises';
import {sql} from 'kysely';
import {shiftDay} from '../../domain/days.js';
import {updateProduct} from '../../server/features/products/index.js';
import {MAKER} from '../testLogins.js';
import {storeActivity} from './activity.js';
import {DAYS_AHEAD, planBoards, storeLaunches} from './launches.js';
import {planReactions, readFirstNames, storeReactions} from './reactions.js';

// After a longer absence the days before these stay empty, to keep the start short.
const MOST_DAYS_FILLED = 14;

/** Planned launches as they now stand: one may have been moved or hidden since. */
const keepStanding = async ({db}, launches) => {
  const products = await db.rows(sql`
    select id, launch_day, maker_ids from products
    where id = any(${launches.map(launch => launch.id)}) and not hidden`);
  const byId = new Map(products.map(product => [product.id, product]));
  return launches
    .filter(({id, launchDay}) => byId.get(id)?.launchDay === launchDay)
    .map(launch => ({...launch, ...byId.get(launch.id)}));
};

/** Hands the test maker the first of `launches`, unless they have one on those days. */
const provideForMaker = async (context, launches) => {
  const isInNeed = await context.db.row(sql`
    select id from members m where id = ${MAKER.id} and not exists (
      select from product_makers
      where member_id = m.id and launch_day = any(${launches.map(launch => launch.launchDay)}))`);
  const [launch] = await keepStanding(context, launches);
  if (isInNeed && launch) {
    await updateProduct(context, launch.id, {makerIds: [MAKER.id]});
  }
};

/** Adds what has happened on the days after `filledThrough`. */
export const topUpSample = async (
  context,
  world,
  {filledThrough, today, now},
) => {
  const scheduledThrough = shiftDay(filledThrough, DAYS_AHEAD);
  const gapEnd = shiftDay(today, -MOST_DAYS_FILLED);
  const launches = [
    ...planBoards(
      world,
      shiftDay(today, DAYS_AHEAD),
      day => day > filledThrough && (day <= scheduledThrough || day > gapEnd),
    ),
  ].flat();
  const onDays = isWanted =>
    launches.filter(({launchDay}) => isWanted(launchDay));

  await storeLaunches(
    context,
    onDays(day => day > scheduledThrough),
  );
  await provideForMaker(
    context,
    onDays(day => day === today),
  );
  await provideForMaker(
    context,
    onDays(day => day > today),
  );

  const opened = await keepStanding(
    context,
    onDays(day => day <= today),
  );
  const moment = {now, firstNames: await readFirstNames(context)};
  for (const day of new Set(opened.map(launch => launch.launchDay))) {
    const board = opened.filter(launch => launch.launchDay === day);
    // The embedded database runs on the main thread, which also has to serve.
    await setImmediate();
    await storeReactions(context, planReactions(world, board, moment));
  }
  await storeActivity(
    context,
    opened
      .filter(({makerIds}) => makerIds.includes(MAKER.id))
      .map(({id}) => id),
  );
};

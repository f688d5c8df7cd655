import {subHours} from 'date-fns/subHours';
import {sql} from 'kysely';
import {shiftDay, startOfDay} from '../../domain/days.js';
import {indexMembers} from '../../server/features/searchIndex/index.js';
import {MAKER} from '../testLogins.js';
import {markActivityRead, storeActivity} from './activity.js';
import {bulkLoad} from './bulkLoad.js';
import {addExtremes} from './extremes.js';
import {planFollows, storeFollows} from './follows.js';
import {DAYS_AHEAD, planBoards, storeLaunches} from './launches.js';
import {furnishTestMembers, planMembers, storeMembers} from './people.js';
import {planReactions, readFirstNames, storeReactions} from './reactions.js';
import {stageAnsweredQuestion, stageReports} from './scenes.js';

const LAUNCHES_PER_BATCH = 3000;
const HOURS_UNREAD = 2;
const BULKY_TABLES = [
  'votes',
  'follows',
  'comments',
  'activity',
  'product_makers',
];

function* inBatches(boards) {
  let batch = [];
  for (const board of boards) {
    if (batch.length >= LAUNCHES_PER_BATCH) {
      yield batch;
      batch = [];
    }
    batch.push(...board);
  }
  yield batch;
}

const addHistory = async (context, world, now, report) => {
  const noticedSince = shiftDay(world.madeOn, -world.daysOfActivity);
  const isNoticed = ({launchDay, makerIds}) =>
    launchDay >= noticedSince || makerIds.includes(MAKER.id);

  report('members and follows');
  await furnishTestMembers(context);
  await storeMembers(context, planMembers(world));
  await storeFollows(
    context,
    planFollows(world, now),
    startOfDay(noticedSince),
  );
  const moment = {now, firstNames: await readFirstNames(context)};

  const noticedIds = [];
  const boards = planBoards(world, shiftDay(world.madeOn, DAYS_AHEAD));
  for (const launches of inBatches(boards)) {
    report(`launches from ${launches[0].launchDay}`);
    await storeLaunches(context, launches);
    await storeReactions(context, planReactions(world, launches, moment));
    noticedIds.push(...launches.filter(isNoticed).map(launch => launch.id));
  }

  report('Activity and reports');
  const stageDay = shiftDay(world.madeOn, -2);
  const [[stage]] = planBoards(world, stageDay, day => day === stageDay);
  await stageAnsweredQuestion(context, stage);
  await stageReports(context, world, stage);
  await storeActivity(context, noticedIds);
  if (world.hasExtremes) {
    await addExtremes(context, world, moment);
  }
  report('indexes');
};

/** Fills a database that holds only the test members. `report` hears of each step. */
export const seedSample = async (context, world, report) => {
  const now = context.clock.now();
  await bulkLoad(context, BULKY_TABLES, () =>
    addHistory(context, world, now, report),
  );
  await markActivityRead(context, subHours(now, HOURS_UNREAD));
  const members = await context.db.rows(sql`select id from members`);
  await indexMembers(
    context,
    members.map(member => member.id),
  );
};

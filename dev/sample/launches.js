import {utc} from '@date-fns/utc';
import {differenceInDays} from 'date-fns/differenceInDays';
import {sql} from 'kysely';
import {FIRST_DAY, shiftDay, startOfDay} from '../../domain/days.js';
import {insertProducts} from '../../server/features/products/index.js';
import {logoIdOf} from './art.js';
import {FEATURED_LAUNCHES} from './cast.js';
import {inventProduct} from './ideas.js';
import {pickMaker} from './people.js';
import {idFor, randomFor} from './random.js';

/** Launches are scheduled this far ahead, so a new day's board is never empty. */
export const DAYS_AHEAD = 3;

const RECENT_DAYS = 21;
const VOTES_KEPT_PER_RANK = 0.8;

/** Gives a product its id, website, submission time and, if it has none, makers. */
export const planLaunch = (world, launchDay, product) => {
  const random = randomFor('launch', launchDay, product.name, product.tagline);
  const createdAt = random.time(
    startOfDay(shiftDay(launchDay, -20)),
    startOfDay(shiftDay(launchDay, -DAYS_AHEAD)),
  );
  const makers = Array.from({length: random.chance(0.15) ? 2 : 1}, () =>
    pickMaker(product.field, world.membersBy(createdAt), random),
  );
  return {
    id: idFor('launch', launchDay, product.name, product.tagline),
    launchDay,
    createdAt,
    websiteUrl: `https://${product.name.replace(' ', '').toLowerCase()}.example.com/`,
    makerIds: [...new Set(makers)],
    ...product,
  };
};

const planBoard = (world, {day, age, serials}) => {
  const random = randomFor('board', day);
  const featured = FEATURED_LAUNCHES.filter(launch => launch.age === age);
  const winningVotes = world.winningVotes(age, random);
  const invented = serials.slice(featured.length).map((serial, index) => {
    const place = featured.length + index;
    const votes =
      winningVotes * VOTES_KEPT_PER_RANK ** place * random.between(0.88, 1.12) +
      (place === 0 ? world.breakoutVotes(age, random) : random.between(0, 3));
    return {
      ...inventProduct(serial, {isRecent: age < RECENT_DAYS}),
      votes: Math.round(votes),
      place,
    };
  });
  return [...featured, ...invented].map(product =>
    planLaunch(world, day, product),
  );
};

/**
 * Yields the launches of each day up to `lastDay` that `isWanted`. They depend
 * only on the world and the day, so a scheduled launch is found again later.
 */
export function* planBoards(world, lastDay, isWanted = () => true) {
  let age = differenceInDays(world.madeOn, FIRST_DAY, {in: utc});
  let nextSerial = 0;
  for (let day = FIRST_DAY; day <= lastDay; day = shiftDay(day, 1)) {
    const length = world.launchCount(age, randomFor('count', day));
    if (isWanted(day)) {
      const serials = Array.from({length}, (_, index) => nextSerial + index);
      yield planBoard(world, {day, age, serials});
    }
    nextSerial += length;
    age -= 1;
  }
}

/**
 * Stores launches as products. Those of past days carry their votes until
 * `storeReactions` writes the rows: filing them twice would double the time.
 */
export const storeLaunches = async (context, launches) => {
  const categories = await context.db.rows(
    sql`select id, icon from categories`,
  );
  const icons = new Map(categories.map(({id, icon}) => [id, icon]));
  const today = context.clock.today();
  await insertProducts(
    context,
    launches.map(({logo, votes, field, ownThreads, ...product}) => ({
      ...product,
      logoId: logoIdOf({
        ...logo,
        icon: logo.icon ?? icons.get(product.categoryIds[0]),
      }),
      carriedVotes: product.launchDay < today ? votes : 0,
    })),
  );
};

import {sql} from 'kysely';
import {
  FIRST_DAY,
  firstDayOfPeriod,
  isDay,
  shiftDay,
} from '../../../domain/days.js';
import {invalid} from '../../platform/errors.js';
import {
  isPublic,
  productColumns,
  rankOrder,
  selectProductList,
  unrankedColumns,
} from '../products/index.js';

const TRENDING_SIZE = 100;

const findNearestDay = async (context, day) => {
  const nearest = await context.db.row(sql`
    select day from (values
      ((select max(launch_day) from products p where ${isPublic(context)} and launch_day < ${day})),
      ((select min(launch_day) from products p where ${isPublic(context)} and launch_day > ${day}))
    ) as neighbour (day)
    order by abs(day - ${day}::date), day limit 1`);
  return nearest.day;
};

/** A day's whole board. An empty one names the nearest day with launches. */
export const readDay = async (context, dayOrToday) => {
  const today = context.clock.today();
  const day = dayOrToday === 'today' ? today : dayOrToday;
  if (!isDay(day) || day < FIRST_DAY || day > today) {
    throw invalid(`Choose a day from ${FIRST_DAY} to ${today}.`);
  }
  const items = await selectProductList(
    context,
    sql`
      select ${unrankedColumns}, row_number() over (order by ${rankOrder}) as rank
      from products p where p.launch_day = ${day} and ${isPublic(context)}
      order by ${rankOrder}`,
  );
  const nearestDay =
    items.length > 0 ? null : await findNearestDay(context, day);
  return {day, today, items, nearestDay};
};

/** With the day before as `previous`, so one request readies both. */
export const readDayAndPrevious = async (context, dayOrToday) => {
  const board = await readDay(context, dayOrToday);
  return board.day === FIRST_DAY
    ? board
    : {...board, previous: await readDay(context, shiftDay(board.day, -1))};
};

export const readTrending = (context, period) =>
  selectProductList(
    context,
    sql`
      select ${productColumns} from products p
      where ${isPublic(context)}
        and p.launch_day >= ${firstDayOfPeriod(period, context.clock.today())}
      order by ${rankOrder} limit ${sql.lit(TRENDING_SIZE)}`,
  );

import {sql} from 'kysely';
import {isDay, shiftDay} from '../../../domain/days.js';

export const DAYS_AHEAD = 90;

export const isOpenDay = ({clock}, day) =>
  isDay(day) &&
  day >= clock.today() &&
  day <= shiftDay(clock.today(), DAYS_AHEAD);

/** Each day that a launch can be set for: `{day, launchCount}`. */
export const listOpenDays = ({db, clock}) =>
  db.rows(sql`
    select day,
      (select count(*) from products where launch_day = day and not hidden) as launch_count
    from (
      select ${clock.today()}::date + generate_series(0, ${sql.lit(DAYS_AHEAD)}) as day
    ) open_days
    order by day`);

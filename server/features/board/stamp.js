import {sql} from 'kysely';
import {isDay} from '../../../domain/days.js';
import {readCategoryLabels} from '../products/index.js';

/**
 * A text that changes whenever a past day's board does, and is far quicker to
 * read. Today changes too often to have one, and an empty day speaks of others.
 */
export const readDayStamp = async (context, day) => {
  if (!isDay(day) || day >= context.clock.today()) {
    return null;
  }
  // xmin is the transaction that last wrote a row. With the hidden rows in it,
  // no stamp ever comes back.
  const {writers} = await context.db.row(sql`
    select string_agg(xmin::text, ' ')
      || array(select xmin from products where launch_day = ${day} and hidden)::text as writers
    from products where launch_day = ${day} and not hidden`);
  return writers && writers + (await readCategoryLabels(context)).stamp;
};

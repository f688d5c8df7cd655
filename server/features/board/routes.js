import {PERIOD_DAYS} from '../../../domain/days.js';
import {wholeList} from '../../platform/paging.js';
import * as schema from '../../platform/schemas.js';
import {sharedReply} from '../../platform/sharedReply.js';
import {productSchema} from '../products/index.js';
import {readDay, readDayAndPrevious, readTrending} from './service.js';
import {readDayStamp} from './stamp.js';

const dayFields = {
  day: schema.day,
  today: schema.day,
  items: schema.arrayOf(productSchema),
  nearestDay: schema.nullable(schema.day),
};

export const routes = async (app, {context}) => {
  app.get(
    '/days/:day',
    {
      config: {access: 'anyone'},
      schema: {
        summary: "A day's launches in rank order",
        params: schema.object({
          day: {...schema.text, description: 'YYYY-MM-DD, or `today`'},
        }),
        querystring: schema.object(
          {},
          {previous: {...schema.boolean, description: 'Add the day before'}},
        ),
        response: {
          200: schema.object(dayFields, {previous: schema.object(dayFields)}),
        },
      },
    },
    sharedReply(
      context,
      ({params, query}) =>
        (query.previous ? readDayAndPrevious : readDay)(context, params.day),
      ({params, query}) => !query.previous && readDayStamp(context, params.day),
    ),
  );

  app.get(
    '/trending',
    {
      config: {access: 'anyone'},
      schema: {
        summary: 'The 100 most voted launches of the last 7, 30 or 365 days',
        querystring: schema.object(
          {},
          {
            period: {
              ...schema.oneOf(Object.keys(PERIOD_DAYS)),
              default: 'week',
            },
          },
        ),
        response: {200: schema.listOf(productSchema)},
      },
    },
    sharedReply(context, async ({query}) =>
      wholeList(await readTrending(context, query.period)),
    ),
  );
};

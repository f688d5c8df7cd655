import {pageQuery} from '../../platform/paging.js';
import * as schema from '../../platform/schemas.js';
import {sharedReply} from '../../platform/sharedReply.js';
import {productSchema} from '../products/index.js';
import {readLaunchFigures} from './figures.js';
import {createVoteQueue} from './queue.js';
import {listUpvoted} from './upvoted.js';

const countFields = {
  productId: schema.id,
  voteCount: schema.integer,
  version: schema.integer,
};

export const routes = async (app, {context}) => {
  const castVote = createVoteQueue(context);

  for (const [method, voted, summary] of [
    ['PUT', true, 'Upvote a product; a repeat changes nothing'],
    ['DELETE', false, 'Take an upvote back; a repeat changes nothing'],
  ]) {
    app.route({
      method,
      url: '/votes/:productId',
      config: {access: 'member'},
      schema: {
        summary,
        params: schema.object({productId: schema.id}),
        response: {200: schema.object({...countFields, voted: schema.boolean})},
      },
      handler: ({viewer, params}) =>
        castVote({
          memberId: viewer.memberId,
          productId: params.productId,
          voted,
        }),
    });
  }

  app.get(
    '/products/:id/figures',
    {
      config: {access: 'anyone'},
      schema: {
        summary: "A product's rank, gap to the next rank and votes by hour",
        params: schema.object({id: schema.id}),
        response: {
          200: schema.object({
            ...countFields,
            launchDay: schema.day,
            rank: schema.integer,
            votesBehind: schema.nullable(schema.integer),
            votesLastHour: schema.integer,
            votesByHour: schema.arrayOf(schema.integer),
          }),
        },
      },
    },
    sharedReply(context, ({params}) => readLaunchFigures(context, params.id)),
  );

  app.get(
    '/me/upvotes',
    {
      config: {access: 'member'},
      schema: {
        summary: 'The products that the member upvoted, latest first',
        querystring: schema.object({}, pageQuery),
        response: {200: schema.listOf(productSchema)},
      },
    },
    ({viewer, query}) => listUpvoted(context, viewer.memberId, query),
  );
};

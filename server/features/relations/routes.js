import {pageQuery} from '../../platform/paging.js';
import * as schema from '../../platform/schemas.js';
import {sharedReply} from '../../platform/sharedReply.js';
import {
  memberParams,
  memberSchema,
  readPublicMemberId,
} from '../members/index.js';
import {block, unblock} from './blocks.js';
import {setFollowing} from './follows.js';
import {listRelated, readRelations, readRelationTo} from './lists.js';

const memberPage = {
  querystring: schema.object({}, pageQuery),
  response: {200: schema.listOf(memberSchema)},
};

const followRoutes = (app, context) => {
  for (const [method, following, summary] of [
    ['PUT', true, 'Follow a member; a repeat changes nothing'],
    ['DELETE', false, 'Stop following a member; a repeat changes nothing'],
  ]) {
    app.route({
      method,
      url: '/follows/:makerId',
      config: {access: 'member'},
      schema: {
        summary,
        params: schema.object({makerId: schema.id}),
        response: {
          200: schema.object({
            following: schema.boolean,
            followerCount: schema.integer,
            version: schema.integer,
          }),
        },
      },
      handler: ({viewer, params}) =>
        setFollowing(context, {
          followerId: viewer.memberId,
          makerId: params.makerId,
          following,
        }),
    });
  }

  for (const [kind, summary] of [
    ['followers', 'Those who follow a member, latest first'],
    ['following', 'Those whom a member follows, latest first'],
  ]) {
    app.get(
      `/users/:id/${kind}`,
      {
        config: {access: 'anyone'},
        schema: {summary, params: memberParams, ...memberPage},
      },
      sharedReply(context, async ({params, query}) => {
        const memberId = await readPublicMemberId(context, params.id);
        return listRelated(context, memberId, kind, query);
      }),
    );
  }
};

const blockRoutes = (app, context) => {
  for (const [method, change, summary] of [
    ['PUT', block, 'Block a member, which ends the follows between the two'],
    ['DELETE', unblock, 'Unblock a member'],
  ]) {
    app.route({
      method,
      url: '/blocks/:userId',
      config: {access: 'member'},
      schema: {
        summary,
        params: schema.object({userId: schema.id}),
        response: {204: schema.noContent},
      },
      handler: async ({viewer, params}, reply) => {
        await change(context, {
          blockerId: viewer.memberId,
          blockedId: params.userId,
        });
        return reply.code(204).send();
      },
    });
  }

  app.get(
    '/blocks',
    {
      config: {access: 'member'},
      schema: {
        summary: 'Those whom the member blocked, latest first',
        ...memberPage,
      },
    },
    ({viewer, query}) =>
      listRelated(context, viewer.memberId, 'blocked', query),
  );
};

export const routes = async (app, {context}) => {
  followRoutes(app, context);
  blockRoutes(app, context);

  app.get(
    '/me/relations',
    {
      config: {access: 'member'},
      schema: {
        summary: 'What the member upvoted, and whom they follow or blocked',
        response: {
          200: schema.object({
            votedProductIds: schema.arrayOf(schema.id),
            followingIds: schema.arrayOf(schema.id),
            blockedIds: schema.arrayOf(schema.id),
          }),
        },
      },
    },
    ({viewer}) => readRelations(context, viewer.memberId),
  );

  app.get(
    '/me/relations/:userId',
    {
      config: {access: 'member'},
      schema: {
        summary: 'Whether someone follows the member',
        params: schema.object({userId: schema.id}),
        response: {200: schema.object({followsYou: schema.boolean})},
      },
    },
    async ({viewer, params}) => {
      const otherId = await readPublicMemberId(context, params.userId);
      return readRelationTo(context, viewer.memberId, otherId);
    },
  );
};

import {pageQuery, wholeList} from '../../platform/paging.js';
import * as schema from '../../platform/schemas.js';
import {sharedReply} from '../../platform/sharedReply.js';
import {
  memberFields,
  memberParams,
  readPublicMemberId,
} from '../members/index.js';
import {productFields, productSchema} from '../products/index.js';
import {noteFeedVisit, readFeed} from './feed.js';
import {listLaunchesOf, listOwnLaunches} from './launches.js';
import {readProfile} from './profile.js';
import {suggestMakers} from './suggestions.js';

const querystring = schema.object({}, pageQuery);

const profileSchema = schema.object({
  ...memberFields,
  websiteUrl: schema.text,
  imported: schema.boolean,
  createdAt: schema.time,
  launchCount: schema.integer,
  upvotesReceived: schema.integer,
  daysWon: schema.integer,
  topThreeFinishes: schema.integer,
});

const ownLaunchSchema = schema.object({
  ...productFields,
  rank: schema.nullable(schema.integer),
});

const feedSchema = schema.listOf(
  schema.object({...productFields, isNew: schema.boolean}),
  {readAt: schema.time},
);

const suggestionSchema = schema.object({
  ...memberFields,
  recentUpvotes: schema.integer,
});

const profileRoutes = (app, context) => {
  app.get(
    '/users/:id',
    {
      config: {access: 'anyone'},
      schema: {
        summary: "A member's profile, with the figures of their launches",
        params: memberParams,
        response: {200: profileSchema},
      },
    },
    sharedReply(context, ({params}) => readProfile(context, params.id)),
  );

  app.get(
    '/users/:id/products',
    {
      config: {access: 'anyone'},
      schema: {
        summary: "A member's launches, newest first",
        params: memberParams,
        querystring,
        response: {200: schema.listOf(productSchema)},
      },
    },
    sharedReply(context, async ({params, query}) => {
      const memberId = await readPublicMemberId(context, params.id);
      return listLaunchesOf(context, memberId, query);
    }),
  );

  app.get(
    '/me/launches',
    {
      config: {access: 'member'},
      schema: {
        summary: "The member's launches, scheduled ones too, newest first",
        querystring,
        response: {200: schema.listOf(ownLaunchSchema)},
      },
    },
    ({viewer, query}) => listOwnLaunches(context, viewer.memberId, query),
  );
};

const feedRoutes = (app, context) => {
  app.get(
    '/me/feed',
    {
      config: {access: 'member'},
      schema: {
        summary: 'Launches by the makers whom the member follows, newest first',
        querystring,
        response: {200: feedSchema},
      },
    },
    ({viewer, query}) => readFeed(context, viewer.memberId, query),
  );

  app.post(
    '/me/feed/seen',
    {
      config: {access: 'account'},
      schema: {
        summary: 'Note a visit to the feed, so that what it showed is not new',
        body: schema.object({
          readAt: {
            ...schema.text,
            pattern: '^2\\d{3}-\\d\\d-\\d\\dT[\\d:.]{8,12}Z$',
            description: 'The `readAt` of the feed that was shown',
          },
        }),
        response: {204: schema.noContent},
      },
    },
    async ({viewer, body}, reply) => {
      await noteFeedVisit(context, viewer.memberId, body.readAt);
      return reply.code(204).send();
    },
  );

  app.get(
    '/me/suggestions',
    {
      config: {access: 'member'},
      schema: {
        summary: 'Makers to follow, by upvotes received in the last 30 days',
        response: {200: schema.listOf(suggestionSchema)},
      },
    },
    async ({viewer}) =>
      wholeList(await suggestMakers(context, viewer.memberId)),
  );
};

export const routes = async (app, {context}) => {
  profileRoutes(app, context);
  feedRoutes(app, context);
};

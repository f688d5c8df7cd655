import {pageQuery} from '../../platform/paging.js';
import * as schema from '../../platform/schemas.js';
import {
  listActivity,
  listActivityGroups,
  markActivityRead,
} from './activity.js';
import {acknowledgePushes, collectPushes, registerDevice} from './outbox.js';
import {ACTIVITY_TYPES} from './rules.js';
import {activityFields} from './shape.js';

// All of this is part of reading, which a suspended member may still do.
const config = {access: 'account'};
const querystring = schema.object({}, pageQuery);

const activityList = fields =>
  schema.listOf(schema.object(fields), {
    unreadCount: {...schema.integer, description: 'Counted up to 100'},
  });

const pushSchema = schema.object({
  id: schema.id,
  type: schema.oneOf(ACTIVITY_TYPES),
  title: schema.text,
  body: schema.text,
  link: schema.text,
});

export const routes = async (app, {context}) => {
  const list = (url, summary, reply, handler) =>
    app.get(
      url,
      {config, schema: {summary, querystring, response: {200: reply}}},
      handler,
    );

  const command = (url, summary, body, run) =>
    app.post(
      url,
      {config, schema: {summary, body, response: {204: schema.noContent}}},
      async (request, reply) => {
        await run(request);
        return reply.code(204).send();
      },
    );

  list(
    '/activity',
    "The member's Activity, newest first, one item for each event",
    activityList(activityFields),
    ({viewer, query}) => listActivity(context, viewer.memberId, query),
  );

  list(
    '/activity/groups',
    "The member's Activity, with a product's upvotes of one day as one item",
    activityList({...activityFields, count: schema.integer}),
    ({viewer, query}) => listActivityGroups(context, viewer.memberId, query),
  );

  command(
    '/activity/read',
    'Mark Activity as read: all of it, or up to one item',
    schema.nullable(schema.object({}, {untilId: schema.id})),
    ({viewer, body}) =>
      markActivityRead(context, viewer.memberId, body?.untilId),
  );

  command(
    '/devices',
    'Have pushes queued for this session, until it ends',
    schema.object({
      token: {...schema.text, minLength: 1, maxLength: 4096},
      platform: schema.oneOf(['ios', 'android', 'web']),
    }),
    ({viewer, body}) => registerDevice(context, viewer, body),
  );

  list(
    '/pushes',
    "The pushes that this session's device has not acknowledged, oldest first",
    schema.listOf(pushSchema),
    ({viewer, query}) => collectPushes(context, viewer, query),
  );

  command(
    '/pushes/ack',
    'Acknowledge pushes, so that they are not collected again',
    schema.object({ids: {...schema.arrayOf(schema.id), maxItems: 1000}}),
    ({viewer, body}) => acknowledgePushes(context, viewer, body.ids),
  );
};

import formbody from '@fastify/formbody';
import * as schema from '../../platform/schemas.js';
import {meSchema} from '../members/index.js';
import {returnAddressFor, startSignIn} from './attempts.js';
import {linkingRoutes} from './linkingRoutes.js';
import {listProviders} from './providers/index.js';
import {
  finishBody,
  params,
  providerAnswer,
  providerId,
  startSchema,
} from './schemas.js';
import {finishSignIn} from './signIn.js';

// A plugin of its own, so that no other API route reads forms.
const callbackRoutes = async (app, {context}) => {
  await app.register(formbody);
  for (const [method, part, summary] of [
    ['GET', 'querystring', 'Where Google, GitHub and X send people back'],
    ['POST', 'body', 'Where Apple sends people back, with a form'],
  ]) {
    app.route({
      method,
      url: '/auth/:provider/callback',
      config: {access: 'anyone'},
      preHandler: app.limit.signIns,
      schema: {
        summary,
        params,
        [part]: providerAnswer,
        response: {
          303: {...schema.noContent, description: 'On to the client'},
        },
      },
      handler: async ({params, body, query}, reply) =>
        reply
          .header('cache-control', 'no-store')
          .redirect(
            await returnAddressFor(context, params.provider, body ?? query),
            303,
          ),
    });
  }
};

export const routes = async (app, {context}) => {
  app.register(callbackRoutes, {context});
  app.register(linkingRoutes, {context});

  app.get(
    '/auth/providers',
    {
      config: {access: 'anyone'},
      schema: {
        summary: 'The sign-in providers that are set up',
        response: {200: schema.object({providers: schema.arrayOf(providerId)})},
      },
    },
    () => ({providers: listProviders(context)}),
  );

  const step = {
    config: {access: 'anyone'},
    preHandler: app.limit.signIns,
    onSend: async (request, reply) => {
      reply.header('cache-control', 'private, no-store');
    },
  };

  app.post(
    '/auth/:provider/start',
    {...step, schema: {summary: 'Start a sign-in', ...startSchema}},
    ({params, body}) => startSignIn(context, {...body, ...params}),
  );

  app.post(
    '/auth/:provider',
    {
      ...step,
      schema: {
        summary: "Trade the provider's code for a session",
        params,
        body: finishBody,
        response: {
          200: schema.object({
            token: schema.text,
            user: meSchema,
            isNew: schema.boolean,
          }),
        },
      },
    },
    ({params, body}) => finishSignIn(context, {...body, ...params}),
  );
};

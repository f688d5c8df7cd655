import {wholeList} from '../../platform/paging.js';
import * as schema from '../../platform/schemas.js';
import {meSchema} from '../members/index.js';
import {startSignIn} from './attempts.js';
import {listIdentities} from './identities.js';
import {linkProvider, unlinkProvider} from './linking.js';
import {finishBody, params, providerId, startSchema} from './schemas.js';

const identitySchema = schema.object({
  provider: providerId,
  login: schema.nullable(schema.text),
});

export const linkingRoutes = async (app, {context}) => {
  const config = {access: 'member'};

  app.get(
    '/me/providers',
    {
      config,
      schema: {
        summary: "The member's ways to sign in",
        response: {200: schema.listOf(identitySchema)},
      },
    },
    async ({viewer}) =>
      wholeList(await listIdentities(context, viewer.memberId)),
  );

  app.post(
    '/me/providers/:provider/start',
    {
      config,
      preHandler: app.limit.signIns,
      schema: {summary: 'Start linking a provider', ...startSchema},
    },
    ({viewer, params, body}) =>
      startSignIn(context, {...body, ...params, sessionId: viewer.sessionId}),
  );

  app.post(
    '/me/providers/:provider',
    {
      config,
      preHandler: app.limit.signIns,
      schema: {
        summary: 'Link a provider, from the session that started',
        params,
        body: finishBody,
        response: {200: meSchema},
      },
    },
    ({viewer, params, body}) =>
      linkProvider(context, viewer, {...body, ...params}),
  );

  app.delete(
    '/me/providers/:provider',
    {
      config,
      schema: {
        summary: 'Unlink a provider, unless it is the last',
        params,
        response: {200: meSchema},
      },
    },
    ({viewer, params}) =>
      unlinkProvider(context, viewer.memberId, params.provider),
  );
};

import Ajv from 'ajv';
import {sql} from 'kysely';
import {FEATURES} from './features/index.js';
import {guardRoutes} from './features/sessions/index.js';
import {Refusal} from './platform/errors.js';
import * as schema from './platform/schemas.js';

const AJV_OPTIONS = {useDefaults: true, removeAdditional: true};

/** The HTTP API: every feature's routes behind one guard and one error shape. */
export const api = async (app, {context}) => {
  // An address holds only text, but in JSON a wrong type is a wrong request.
  const bodies = new Ajv(AJV_OPTIONS);
  const addresses = new Ajv({...AJV_OPTIONS, coerceTypes: true});
  app.setValidatorCompiler(route =>
    (route.httpPart === 'body' ? bodies : addresses).compile(route.schema),
  );

  // Many clients label every request as JSON, those with no body too.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser(
    'application/json',
    {parseAs: 'string'},
    (request, body, done) =>
      body ? parseJson(request, body, done) : done(null),
  );

  app.setNotFoundHandler(() => {
    throw new Refusal(404, 'not_found', 'The API has no such route.');
  });
  // The app sets its clock by this, so a phone's wrong time changes nothing.
  app.addHook('onRequest', (request, reply, done) => {
    reply.header('x-server-time', String(context.clock.now().getTime()));
    done();
  });
  guardRoutes(app, context);

  app.get(
    '/health',
    {
      config: {access: 'anyone'},
      schema: {
        summary: 'Whether the database answers',
        response: {200: schema.object({status: schema.text})},
      },
    },
    () => context.db.row(sql`select 'ok' as status`),
  );

  for (const {routes} of FEATURES.filter(feature => feature.routes)) {
    app.register(routes, {context});
  }
};

import * as schema from '../../platform/schemas.js';
import {closeSession} from './service.js';

export const routes = async (app, {context}) => {
  app.delete(
    '/session',
    {
      config: {access: 'account'},
      schema: {
        summary: 'Sign out on this device',
        response: {204: schema.noContent},
      },
    },
    async ({viewer}, reply) => {
      await closeSession(context, viewer.sessionId);
      return reply.code(204).send();
    },
  );
};

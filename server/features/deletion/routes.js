import * as schema from '../../platform/schemas.js';
import {deleteAccount} from './service.js';

export const routes = async (app, {context}) => {
  app.delete(
    '/me',
    {
      config: {access: 'account'},
      schema: {
        summary: 'Delete the account, and sign out all its devices',
        response: {204: schema.noContent},
      },
    },
    async ({viewer}, reply) => {
      await deleteAccount(context, viewer.memberId);
      return reply.code(204).send();
    },
  );
};

import {deleteAccount} from '../../features/deletion/index.js';
import {closeSession} from '../../features/sessions/index.js';
import {invalid} from '../../platform/errors.js';
import {describeCookies} from './cookies.js';
import {addFormPage} from './formPage.js';

export const accountPage = async (app, {context}) => {
  const {session} = describeCookies(context.settings);

  addFormPage(app, '/account', {
    view: 'member/account',
    config: {whileSuspended: true},
    intents: {
      signOut: async ({viewer}, target, reply) => {
        await closeSession(context, viewer.sessionId);
        reply.clearCookie(session.name, session.options);
      },
      deleteAccount: async ({viewer, body}, target, reply) => {
        if (body.get('confirmation')?.trim() !== 'DELETE') {
          throw invalid('Type DELETE, in capitals, to confirm.', {
            field: 'confirmation',
          });
        }
        await deleteAccount(context, viewer.memberId);
        reply.clearCookie(session.name, session.options);
      },
    },
    destinations: {signOut: () => '/sign-in', deleteAccount: () => '/sign-in'},
  });
};

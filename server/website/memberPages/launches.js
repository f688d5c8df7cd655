import {
  acceptInvitation,
  declineInvitation,
  inviteMaker,
  listInvitationsTo,
  listInvited,
  readOwnLaunch,
  removeFromLaunch,
  withdrawLaunch,
} from '../../features/launches/index.js';
import {listOwnLaunches} from '../../features/makers/index.js';
import {addFormPage} from './formPage.js';
import {pageAskedFor} from './paging.js';

/** My launches, and the page of each. */
export const launchPages = async (app, {context}) => {
  addFormPage(app, '/launches', {
    view: 'member/launches',
    load: async ({viewer, query}) => ({
      invitations: await listInvitationsTo(context, viewer.memberId),
      list: await listOwnLaunches(context, viewer.memberId, {
        ...pageAskedFor(query),
        withHidden: true,
      }),
    }),
    intents: {
      accept: ({viewer}, id) => acceptInvitation(context, viewer.memberId, id),
      decline: ({viewer}, id) =>
        declineInvitation(context, viewer.memberId, id),
    },
  });

  addFormPage(app, '/launches/:id', {
    view: 'member/launch',
    load: async ({viewer, params}) => ({
      product: await readOwnLaunch(context, viewer.memberId, params.id),
      invited: await listInvited(context, params.id),
    }),
    intents: {
      invite: ({viewer, params, body}) =>
        inviteMaker(context, viewer.memberId, params.id, body.get('handle')),
      remove: ({viewer, params}, leaverId) =>
        removeFromLaunch(context, viewer.memberId, params.id, leaverId),
      leave: ({viewer: {memberId}, params}) =>
        removeFromLaunch(context, memberId, params.id, memberId),
      withdraw: ({viewer, params}) =>
        withdrawLaunch(context, viewer.memberId, params.id),
    },
    destinations: {leave: () => '/launches', withdraw: () => '/launches'},
  });
};

import {readDay} from '../../features/board/index.js';
import {listCategories} from '../../features/categories/index.js';
import {memberNotFound} from '../../features/members/index.js';
import {
  findMemberRecord,
  listLog,
  listOpenReports,
  listSuspended,
  listUpcoming,
  listVoters,
  moderate,
} from '../../features/moderation/index.js';
import {readAnyProduct} from '../../features/products/index.js';
import {listBannedTerms} from '../../features/screening/index.js';
import {forbidden} from '../../platform/errors.js';
import {loadCategoryPicker} from './categoryPicker.js';
import {addFormPage} from './formPage.js';
import {pageAskedFor} from './paging.js';

const VOTERS_PER_PAGE = 100;
const ON_TARGETS = [
  'hide',
  'unhide',
  'dismiss',
  'suspend',
  'restore',
  'removeVotes',
];

const PAGES = {
  '': {
    view: 'reports',
    load: async (context, {query}) => ({
      list: await listOpenReports(context, pageAskedFor(query)),
    }),
  },
  '/upcoming': {
    view: 'upcoming',
    load: async (context, {query}) => ({
      list: await listUpcoming(context, pageAskedFor(query)),
    }),
  },
  '/board': {
    view: 'board',
    load: async (context, {query}) => ({
      board: await readDay(context, String(query.day ?? 'today')),
    }),
  },
  '/products/:id': {
    view: 'product',
    actions: ['hide', 'unhide', 'setCategories'],
    load: async (context, {params: {id}, query, body}) => ({
      product: await readAnyProduct(context, id),
      list: await listVoters(context, id, pageAskedFor(query, VOTERS_PER_PAGE)),
      history: await listLog(context, {targetId: id}),
      ...(await loadCategoryPicker(context, body)),
    }),
  },
  '/members': {
    view: 'members',
    load: async (context, {query}) => {
      const handle = String(query.handle ?? '');
      return {
        handle,
        found: await findMemberRecord(context, handle),
        list: await listSuspended(context, pageAskedFor(query)),
      };
    },
  },
  '/members/:handle': {
    view: 'member',
    load: async (context, {params}) => {
      const member = await findMemberRecord(context, params.handle);
      if (!member) {
        throw memberNotFound();
      }
      return {member, history: await listLog(context, {targetId: member.id})};
    },
  },
  '/categories': {
    view: 'categories',
    actions: ['addCategory', 'renameCategory'],
    load: async context => ({categories: await listCategories(context)}),
  },
  '/banned': {
    view: 'banned',
    actions: ['ban', 'unban'],
    load: async context => ({terms: await listBannedTerms(context)}),
  },
  '/log': {
    view: 'log',
    load: async (context, {query}) => ({
      list: await listLog(context, pageAskedFor(query)),
    }),
  },
};

export const moderationPages = async (app, {context}) => {
  app.addHook('onRequest', async ({viewer}) => {
    if (!viewer.moderator || viewer.suspended) {
      throw forbidden('Only moderators can open this page.');
    }
  });

  // A button names its target as TYPE/ID; where a list picks it, the id is a field.
  const toIntent =
    action =>
    ({viewer, body}, target) => {
      const [targetType, targetId = body.get('targetId') ?? ''] =
        target.split('/');
      return moderate(context, viewer.memberId, {
        ...Object.fromEntries(body),
        categoryIds: body.getAll('categoryIds'),
        action,
        targetType,
        targetId,
      });
    };

  for (const [path, {view, load, actions = ON_TARGETS}] of Object.entries(
    PAGES,
  )) {
    addFormPage(app, `/moderation${path}`, {
      view: `moderation/${view}`,
      load: request => load(context, request),
      intents: {
        ...Object.fromEntries(
          actions.map(action => [action, toIntent(action)]),
        ),
        preview: () => {},
      },
    });
  }
};

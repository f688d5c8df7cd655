import cookie from '@fastify/cookie';
import csrfProtection from '@fastify/csrf-protection';
import {readMe} from '../../features/members/index.js';
import {findViewer, refuseSuspended} from '../../features/sessions/index.js';
import {signedOut} from '../../platform/errors.js';
import {HTML, render} from '../render.js';
import {accountPage} from './account.js';
import {describeCookies} from './cookies.js';
import {readFormBodies} from './formBodies.js';
import {launchPages} from './launches.js';
import {launchFormPages} from './launchForm.js';
import {moderationPages} from './moderation.js';
import {signInPages, signInPath} from './signIn.js';

const SIGNED_OUT =
  'Sign in again in a new tab, then reload this page to send what you typed.';

const signedInPages = async (app, {context}) => {
  const {csrf} = describeCookies(context.settings);

  app.addHook('onRequest', async (request, reply) => {
    const {viewer, method, routeOptions} = request;
    if (method !== 'POST') {
      return viewer ? undefined : reply.redirect(signInPath(request.url));
    }
    if (!viewer) {
      throw signedOut(SIGNED_OUT);
    }
    if (!routeOptions.config.whileSuspended) {
      refuseSuspended(viewer);
    }
    return app.limit.writes(request);
  });

  await readFormBodies(app);
  await app.register(csrfProtection, {
    cookieKey: csrf.name,
    cookieOpts: csrf.options,
    csrfOpts: {hmacKey: context.secretFor('forms')},
    getToken: request => request.body.get('_csrf'),
    getUserInfo: request => request.viewer.memberId,
    logLevel: 'debug',
  });
  app.addHook('preHandler', (request, reply, done) =>
    request.method === 'POST'
      ? app.csrfProtection(request, reply, done)
      : done(),
  );

  app.decorate('sendPage', async (reply, view, data) => {
    const {viewer} = reply.request;
    const me = await readMe(context, viewer.memberId);
    const csrfToken = reply.generateCsrf({userInfo: viewer.memberId});
    return reply
      .type(HTML)
      .send(render(context, view, {viewer, me, csrfToken, ...data}));
  });

  for (const pages of [
    launchFormPages,
    launchPages,
    accountPage,
    moderationPages,
  ]) {
    app.register(pages, {context});
  }
};

/** The pages that know who is asking, from a session cookie. */
export const memberPages = async (app, {context}) => {
  const {session} = describeCookies(context.settings);
  await app.register(cookie);
  app.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'private, no-store');
    const token = request.cookies[session.name];
    request.viewer = token && (await findViewer(context, token));
  });
  app.register(signInPages, {context});
  app.register(signedInPages, {context});
};

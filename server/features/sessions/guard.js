import {forbidden, signedOut} from '../../platform/errors.js';
import {findViewer} from './service.js';

const BEARER = /^Bearer (\S+)$/i;
const READS = ['GET', 'HEAD'];

export const refuseSuspended = viewer => {
  if (viewer.suspended) {
    throw forbidden('Your account is suspended, so it can only read.');
  }
};

/**
 * Makes each route say who may call it, as `config.access`:
 * - `anyone`: no token is looked at
 * - `viewer`: guests too; a token, when sent, must be good
 * - `member`: signed in, and for a write not suspended
 * - `account`: signed in, suspended or not
 * Behind the last three, `request.viewer` is who is asking.
 */
export const guardRoutes = (app, context) => {
  const guard = access => async (request, reply) => {
    reply.header('cache-control', 'private, no-store');
    const {authorization} = request.headers;
    if (!authorization && access === 'viewer') {
      return;
    }
    const token = authorization?.match(BEARER)?.[1];
    request.viewer = token && (await findViewer(context, token));
    if (!request.viewer) {
      throw signedOut();
    }
    if (!READS.includes(request.method)) {
      if (access === 'member') {
        refuseSuspended(request.viewer);
      }
      await app.limit.writes(request);
    }
  };

  app.addHook('onRoute', route => {
    const access = route.config?.access;
    if (['viewer', 'member', 'account'].includes(access)) {
      route.onRequest = [guard(access), route.onRequest ?? []].flat();
    } else if (access !== 'anyone') {
      throw new Error(`${route.method} ${route.url} needs config.access`);
    }
  });
};

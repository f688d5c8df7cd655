import rateLimit from '@fastify/rate-limit';
import {tooFast} from './errors.js';

export const MAX_BODY_BYTES = 256 * 1024;

const TRACKED_CLIENTS = 50_000;

const byMember = request => request.viewer.memberId;

// Per minute and process. Those by address allow for many phones behind one.
const RATES = {
  requests: {max: 12_000},
  signIns: {max: 600},
  writes: {max: 600, keyGenerator: byMember},
  posts: {max: 30, keyGenerator: byMember},
  uploads: {max: 20, keyGenerator: byMember},
};

/**
 * Counts every request by address, and offers the other rates as hooks:
 * `preHandler: app.limit.posts`.
 */
export const addLimits = async (app, {RATE_LIMIT_SCALE}) => {
  await app.register(rateLimit, {global: false});

  const toHook = rate => {
    const count = app.createRateLimit({
      ...rate,
      max: Math.ceil(rate.max * RATE_LIMIT_SCALE),
      cache: TRACKED_CLIENTS,
    });
    return async request => {
      const {isExceeded, ttlInSeconds} = await count(request);
      if (isExceeded) {
        throw tooFast(ttlInSeconds);
      }
    };
  };

  const hooks = Object.entries(RATES).map(([name, rate]) => [
    name,
    toHook(rate),
  ]);
  app.decorate('limit', Object.fromEntries(hooks));
  app.addHook('onRequest', app.limit.requests);
};

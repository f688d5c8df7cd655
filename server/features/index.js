import * as auth from './auth/index.js';
import * as board from './board/index.js';
import * as categories from './categories/index.js';
import * as comments from './comments/index.js';
import * as deletion from './deletion/index.js';
import * as launches from './launches/index.js';
import * as makers from './makers/index.js';
import * as members from './members/index.js';
import * as notifications from './notifications/index.js';
import * as products from './products/index.js';
import * as relations from './relations/index.js';
import * as reports from './reports/index.js';
import * as search from './search/index.js';
import * as searchIndex from './searchIndex/index.js';
import * as sessions from './sessions/index.js';
import * as votes from './votes/index.js';

/**
 * The features that the server calls by itself. Each may export:
 * - `prepare(context)`, run whenever the database is opened
 * - `routes`, a Fastify plugin under /api
 * - `start(context)`, which schedules its jobs when a server starts
 */
export const FEATURES = [
  searchIndex,
  members,
  sessions,
  auth,
  products,
  board,
  notifications,
  votes,
  relations,
  makers,
  categories,
  search,
  comments,
  reports,
  launches,
  deletion,
];

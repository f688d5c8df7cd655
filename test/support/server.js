import {after, beforeEach} from 'node:test';
import {openMemoryEngine} from '../../dev/memoryDatabase.js';
import {createSettableClock} from '../../dev/settableClock.js';
import {startServer} from '../../server/app.js';
import {openContext} from '../../server/context.js';
import {createMember} from '../../server/features/members/index.js';
import {createProduct} from '../../server/features/products/index.js';
import {openSession} from '../../server/features/sessions/index.js';
import {castVotes} from '../../server/features/votes/index.js';
import {newId} from '../../server/platform/ids.js';
import {readSettings} from '../../server/platform/settings.js';
import {apiClient} from './apiClient.js';
import {emptyDatabase} from './emptyDatabase.js';
import {freePort} from './freePort.js';
import {createPostgresDatabase, TEST_DATABASE_URL} from './postgres.js';

/** Each test starts at noon on this day. */
export const TODAY = '2026-03-10';

const fixtures = (context, url) => {
  /** A signed-in Member, with its `token` and `get`, `put` and the rest. */
  const member = async (name = `member-${newId()}`) => {
    const created = await createMember(context, {
      name,
      login: name.toLowerCase(),
    });
    const token = await openSession(context, created.id);
    return {...created, token, ...apiClient(url, token)};
  };

  const addVotes = async (productId, count) => {
    const wishes = [];
    while (wishes.length < count) {
      wishes.push({memberId: (await member()).id, productId, voted: true});
    }
    await castVotes(context, wishes);
  };

  /** A product, launched today unless told otherwise, with `votes` real votes. */
  const product = async ({votes = 0, ...draft} = {}) => {
    const created = await createProduct(context, {
      name: 'Ledgerleaf',
      tagline: 'Bookkeeping for one-person companies',
      websiteUrl: `https://${newId()}.example.com`,
      launchDay: context.clock.today(),
      ...draft,
    });
    await addVotes(created.id, votes);
    return created;
  };

  return {member, product, addVotes};
};

/**
 * Starts the real server on a database of its own: PostgreSQL when
 * TEST_DATABASE_URL is set, and otherwise the embedded one, in memory.
 * `env` adds settings; `extend` and `log` go to the server.
 */
export const startTestServer = async ({env, extend, log} = {}) => {
  const bringsDatabase = env?.DATABASE_URL || env?.DATA_DIR;
  const postgres =
    TEST_DATABASE_URL && !bringsDatabase
      ? await createPostgresDatabase()
      : null;
  const settings = readSettings({
    PORT: await freePort(),
    LOG_LEVEL: 'error',
    RATE_LIMIT_SCALE: 1000,
    ...(postgres && {DATABASE_URL: postgres.url}),
    ...env,
  });
  const clock = createSettableClock();
  clock.set(`${TODAY}T12:00:00Z`);
  const engine =
    postgres || bringsDatabase ? undefined : await openMemoryEngine();
  const context = await openContext({settings, clock, engine, log});
  const app = await startServer(context, {extend});
  // Jobs run when a test says so, with `runJobs`.
  await context.jobs.stop();
  const url = `http://127.0.0.1:${settings.PORT}`;

  return {
    app,
    context,
    clock,
    url,
    guest: apiClient(url),
    ...fixtures(context, url),
    runJobs: context.jobs.runDue,
    close: async () => {
      await app.close();
      await postgres?.drop();
    },
  };
};

/** One server for a test file, emptied before each test. */
export const useTestServer = async options => {
  const server = await startTestServer(options);
  const {context} = server;
  beforeEach(async () => {
    server.clock.set(`${TODAY}T12:00:00Z`);
    await emptyDatabase(context);
  });
  after(server.close);
  return server;
};

import {hash, randomBytes} from 'node:crypto';
import DataLoader from 'dataloader';
import {subHours} from 'date-fns/subHours';
import {sql} from 'kysely';
import {newId} from '../../platform/ids.js';

export const SESSION_IDLE_DAYS = 180;

// Noting every use would turn each read into a write.
const HOURS_BETWEEN_NOTED_USES = 24;

const hashOf = token => hash('sha256', token, 'base64url');

const idleLimit = ({clock}) => subHours(clock.now(), SESSION_IDLE_DAYS * 24);

export const openSession = async ({db, clock}, memberId) => {
  const token = randomBytes(32).toString('base64url');
  await db.rows(sql`
    insert into sessions (id, token_hash, member_id, last_used_at)
    values (${newId()}, ${hashOf(token)}, ${memberId}, ${clock.now()})`);
  return token;
};

const selectSessions = async (context, hashes) => {
  const sessions = await context.db.rows(sql`
    select s.token_hash, s.id as session_id, s.member_id, s.last_used_at, m.suspended, m.moderator
    from sessions s join members m on m.id = s.member_id
    where s.token_hash = any((select ${hashes}::text[])::text[])
      and s.last_used_at > ${idleLimit(context)}`);
  const byHash = new Map(
    sessions.map(({tokenHash, ...session}) => [tokenHash, session]),
  );
  return hashes.map(tokenHash => byHash.get(tokenHash));
};

const loaders = new WeakMap();

/** Requests that arrive together look their sessions up in one query. */
const loaderOf = context => {
  if (!loaders.has(context.db)) {
    loaders.set(
      context.db,
      new DataLoader(hashes => selectSessions(context, hashes), {
        cache: false,
        batchScheduleFn: setImmediate,
      }),
    );
  }
  return loaders.get(context.db);
};

const loadViewer = async (context, token) => {
  const {db, clock} = context;
  const session = await loaderOf(context).load(hashOf(token));
  if (!session) {
    return undefined;
  }
  const {lastUsedAt, ...viewer} = session;
  if (lastUsedAt < subHours(clock.now(), HOURS_BETWEEN_NOTED_USES)) {
    await db.rows(sql`
      update sessions set last_used_at = ${clock.now()} where id = ${viewer.sessionId}`);
  }
  return viewer;
};

/** Who holds `token`, or undefined. */
export const findViewer = (context, token) =>
  context.cache.read({key: token, until: 'sessions:closed'}, () =>
    loadViewer(context, token),
  );

const closeWhere = async ({db, events}, condition) => {
  const closed = await db.rows(
    sql`delete from sessions where ${condition} returning id`,
  );
  if (closed.length > 0) {
    events.emit('sessions:closed', {sessionIds: closed.map(({id}) => id)});
  }
};

export const closeSession = (context, sessionId) =>
  closeWhere(context, sql`id = ${sessionId}`);

export const closeSessionsOf = (context, memberId) =>
  closeWhere(context, sql`member_id = ${memberId}`);

export const start = context =>
  context.jobs.every(3600, 'prune sessions', () =>
    closeWhere(context, sql`last_used_at <= ${idleLimit(context)}`),
  );

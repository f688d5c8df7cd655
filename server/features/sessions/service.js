import {hash, randomBytes} from 'node:crypto';
import {sql} from 'kysely';
import {newId} from '../../platform/ids.js';

const hashOf = token => hash('sha256', token, 'base64url');

export const openSession = async ({db, clock}, memberId) => {
  const token = randomBytes(32).toString('base64url');
  await db.rows(sql`
    insert into sessions (id, token_hash, member_id, last_used_at)
    values (${newId()}, ${hashOf(token)}, ${memberId}, ${clock.now()})`);
  return token;
};

/** Who holds `token`, or undefined. */
export const findViewer = ({db, cache}, token) =>
  cache.read({key: token, until: 'sessions:closed'}, () =>
    db.row(sql`
      select s.id as session_id, s.member_id, m.suspended, m.moderator
      from sessions s join members m on m.id = s.member_id
      where s.token_hash = ${hashOf(token)}`),
  );

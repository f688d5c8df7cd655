import {sql} from 'kysely';
import {indexMembers} from '../server/features/searchIndex/index.js';
import {inTransaction} from '../server/platform/transaction.js';
import {attachTestLogin} from './provider/index.js';

export const MEMBER = {
  id: 'testmember',
  login: 'sam',
  name: 'Sam Rivera',
  note: 'A member who upvotes and follows',
};

export const MAKER = {
  id: 'testmaker',
  login: 'mara',
  name: 'Mara Okafor',
  note: 'A maker with a launch today',
};

export const MODERATOR = {
  id: 'testmoderator',
  login: 'noor',
  name: 'Noor Haddad',
  note: 'A moderator',
};

/** Who the local provider offers. It answers as the first unless one is picked. */
export const TEST_LOGINS = [MEMBER, MAKER, MODERATOR];

/** Gives each test login its member, also after that account was deleted. */
export const addTestMembers = context =>
  inTransaction(context, async context => {
    for (const {id, login, name} of TEST_LOGINS) {
      const added = await context.db.row(sql`
        insert into members (id, handle, display_name, moderator, created_at)
        values (${id}, ${login}, ${name}, ${id === MODERATOR.id}, ${context.clock.now()})
        on conflict do nothing returning id`);
      if (added) {
        await attachTestLogin(context, id, login);
        await indexMembers(context, [id]);
      }
    }
  });

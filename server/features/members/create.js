import {sql} from 'kysely';
import {newId} from '../../platform/ids.js';
import {memberColumns, toMember} from './shape.js';

export const createMember = async (context, {name, login}) =>
  toMember(
    context,
    await context.db.row(sql`
      insert into members as m (id, handle, display_name, created_at)
      values (${newId()}, ${login}, ${name}, ${context.clock.now()})
      returning ${memberColumns}`),
  );

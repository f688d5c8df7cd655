import {sql} from 'kysely';
import {checkField, FIELDS} from '../../../domain/fields.js';
import {notFound} from '../../platform/errors.js';
import {memberColumns, selectMembers} from './shape.js';

export const memberNotFound = () => notFound('This profile');

const hasHandle = typed =>
  sql`m.handle = ${checkField(FIELDS.handle, typed).value ?? ''}`;

/** Picks from `members m` the one whom everybody may see, by id or `@handle`. */
export const isPublicMember = reference => sql`(
  ${reference.startsWith('@') ? hasHandle(reference) : sql`m.id = ${reference}`}
  and not m.suspended)`;

/** The id behind an id or `@handle`, or a 404. */
export const readPublicMemberId = async ({db}, reference) => {
  const member = await db.row(
    sql`select m.id from members m where ${isPublicMember(reference)}`,
  );
  if (!member) {
    throw memberNotFound();
  }
  return member.id;
};

/**
 * The Member with a handle as someone typed it, with `imported`, `suspended`
 * and `moderator`, or undefined.
 */
export const findMemberByHandle = async (context, typed) => {
  const [member] = await selectMembers(
    context,
    sql`
      select ${memberColumns}, m.imported, m.suspended, m.moderator
      from members m where ${hasHandle(typed)}`,
  );
  return member;
};

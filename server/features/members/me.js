import {sql} from 'kysely';
import {PROFILE_FIELDS} from '../../../domain/fields.js';
import {invalid, signedOut} from '../../platform/errors.js';
import {readFields} from '../../platform/fields.js';
import {inTransaction} from '../../platform/transaction.js';
import {refuseBanned} from '../screening/index.js';
import {indexMembers} from '../searchIndex/index.js';
import {lockMembers} from './counters.js';
import {memberColumns, selectMembers} from './shape.js';

/** A member as they see themselves. */
export const readMe = async (context, memberId) => {
  const [me] = await selectMembers(
    context,
    sql`
      select ${memberColumns}, m.website_url, m.suspended, m.moderator,
        array(select provider::text from identities where member_id = m.id order by 1) as providers,
        json_build_object(
          'upvotes', m.notify_upvotes, 'comments', m.notify_comments, 'follows', m.notify_follows
        ) as prefs
      from members m where m.id = ${memberId}`,
  );
  if (!me) {
    throw signedOut();
  }
  return me;
};

const refuseTakenHandle = error => {
  throw error.constraint === 'members_handle_key'
    ? invalid('That handle is taken.', {field: 'handle'})
    : error;
};

/** Changes those of the four profile fields that `input` holds. */
export const updateProfile = (context, memberId, input) =>
  inTransaction(context, async context => {
    await lockMembers(context, [memberId]);
    const before = await readMe(context, memberId);
    const after = readFields(PROFILE_FIELDS, {...before, ...input});
    // A word that was banned later doesn't stand in the way of other edits.
    const changes = Object.entries(after).filter(
      ([field, value]) => value !== before[field],
    );
    await refuseBanned(context, Object.fromEntries(changes));
    const update = sql`
      update members set
        display_name = ${after.displayName}, handle = ${after.handle},
        bio = ${after.bio}, website_url = ${after.websiteUrl}
      where id = ${memberId}`;
    await context.db.rows(update).catch(refuseTakenHandle);
    await indexMembers(context, [memberId]);
    return {...before, ...after};
  });

/** Sets the notification switches that are given, and returns all three. */
export const updatePrefs = async (context, memberId, prefs) => {
  await context.db.rows(sql`
    update members set
      notify_upvotes = coalesce(${prefs.upvotes}, notify_upvotes),
      notify_comments = coalesce(${prefs.comments}, notify_comments),
      notify_follows = coalesce(${prefs.follows}, notify_follows)
    where id = ${memberId}`);
  return (await readMe(context, memberId)).prefs;
};

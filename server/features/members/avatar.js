import {sql} from 'kysely';
import {encodeImage} from '../../platform/images.js';
import {inTransaction} from '../../platform/transaction.js';
import {deleteImages, storeImage} from '../images/index.js';

export const AVATAR_FIELD = 'avatar';

const encodeAvatar = bytes =>
  encodeImage(bytes, {fit: 'cover', field: AVATAR_FIELD});

const replaceAvatarWhere = (context, condition, encoded) =>
  inTransaction(context, async context => {
    const {db} = context;
    const member = await db.row(
      sql`select id, avatar_id from members where ${condition} for no key update`,
    );
    if (member) {
      const avatarId = encoded && (await storeImage(context, encoded));
      await db.rows(
        sql`update members set avatar_id = ${avatarId} where id = ${member.id}`,
      );
      await deleteImages(context, [member.avatarId]);
    }
  });

export const setAvatar = async (context, memberId, bytes) =>
  replaceAvatarWhere(context, sql`id = ${memberId}`, await encodeAvatar(bytes));

/** Takes a provider's picture, unless the member has one by now. */
export const adoptAvatar = async (context, memberId, bytes) =>
  replaceAvatarWhere(
    context,
    sql`id = ${memberId} and avatar_id is null`,
    await encodeAvatar(bytes),
  );

export const removeAvatar = (context, memberId) =>
  replaceAvatarWhere(context, sql`id = ${memberId}`, null);

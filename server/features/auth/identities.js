import {sql} from 'kysely';
import {queueRevocation, sealGrant} from './grants.js';

/**
 * The id of the member who signs in as this person, if any. Until the commit,
 * nobody else can claim the identity and that member can't be deleted.
 */
export const lockIdentity = async ({db}, {provider, subject}) => {
  await db.rows(
    sql`select pg_advisory_xact_lock(hashtext(${provider}), hashtext(${subject}))`,
  );
  const owner = await db.row(sql`
    select m.id from identities i join members m on m.id = i.member_id
    where i.provider = ${provider} and i.subject = ${subject} for key share of m`);
  return owner?.id;
};

/** Gives a member a way to sign in, or brings a known one up to date. */
export const saveIdentity = async (context, memberId, person) => {
  const {provider, subject, login = null, grant} = person;
  const sealedGrant = grant ? await sealGrant(context, grant) : null;
  await context.db.rows(sql`
    insert into identities (provider, subject, member_id, login, sealed_grant, created_at)
    values (${provider}, ${subject}, ${memberId}, ${login}, ${sealedGrant}, ${context.clock.now()})
    on conflict (provider, subject) do update set login = excluded.login,
      sealed_grant = coalesce(excluded.sealed_grant, identities.sealed_grant)`);
};

export const listIdentities = ({db}, memberId) =>
  db.rows(sql`
    select provider, login from identities where member_id = ${memberId} order by provider`);

/** Removes one provider's identity, or all, and has their grants revoked. */
export const removeIdentitiesOf = async (context, memberId, provider) => {
  const removed = await context.db.rows(sql`
    delete from identities
    where member_id = ${memberId} and provider = coalesce(${provider ?? null}, provider)
    returning provider, sealed_grant`);
  for (const identity of removed.filter(({sealedGrant}) => sealedGrant)) {
    await queueRevocation(context, identity);
  }
};

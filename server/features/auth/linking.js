import {sql} from 'kysely';
import {PROVIDER_NAMES} from '../../../domain/providers.js';
import {invalid, repeated, signedOut} from '../../platform/errors.js';
import {inTransaction} from '../../platform/transaction.js';
import {readMe} from '../members/index.js';
import {redeemAttempt} from './attempts.js';
import {
  listIdentities,
  lockIdentity,
  removeIdentitiesOf,
  saveIdentity,
} from './identities.js';
import {listProviders} from './providers/index.js';

/** A member's providers, which nobody else can change until the commit. */
const lockLinked = async (context, memberId) => {
  const member = await context.db.row(
    sql`select id from members where id = ${memberId} for no key update`,
  );
  if (!member) {
    throw signedOut();
  }
  const identities = await listIdentities(context, memberId);
  return identities.map(identity => identity.provider);
};

export const linkProvider = async (context, {memberId, sessionId}, answer) => {
  const person = await redeemAttempt(context, {...answer, sessionId});
  const name = PROVIDER_NAMES[person.provider];
  return inTransaction(context, async context => {
    const ownerId = await lockIdentity(context, person);
    const linked = await lockLinked(context, memberId);
    if (ownerId && ownerId !== memberId) {
      throw repeated(
        `That ${name} account already belongs to another Sunup member.`,
      );
    }
    if (!ownerId && linked.includes(person.provider)) {
      throw repeated(`Another ${name} account is linked. Unlink it first.`);
    }
    await saveIdentity(context, memberId, person);
    return readMe(context, memberId);
  });
};

export const unlinkProvider = (context, memberId, provider) =>
  inTransaction(context, async context => {
    const linked = await lockLinked(context, memberId);
    // A provider that the operator has switched off is no way back in.
    const hasAnother = listProviders(context).some(
      other => other !== provider && linked.includes(other),
    );
    if (linked.includes(provider) && !hasAnother) {
      throw invalid('This is your only way to sign in. Link another first.');
    }
    await removeIdentitiesOf(context, memberId, provider);
    return readMe(context, memberId);
  });

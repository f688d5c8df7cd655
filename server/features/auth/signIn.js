import {inTransaction} from '../../platform/transaction.js';
import {createMember, readMe} from '../members/index.js';
import {openSession} from '../sessions/index.js';
import {redeemAttempt} from './attempts.js';
import {takeAvatar} from './avatar.js';
import {lockIdentity, saveIdentity} from './identities.js';

const admit = (context, person) =>
  inTransaction(context, async context => {
    const knownId = await lockIdentity(context, person);
    const {name, login} = person;
    const memberId = knownId ?? (await createMember(context, {name, login})).id;
    await saveIdentity(context, memberId, person);
    const token = await openSession(context, memberId);
    return {memberId, token, isNew: !knownId};
  });

/** Trades a provider's code for a session. A first sign-in makes the member. */
export const finishSignIn = async (
  context,
  {provider, code, state, verifier},
) => {
  const answer = {provider, code, state, verifier};
  const person = await redeemAttempt(context, answer);
  const {memberId, token, isNew} = await admit(context, person);
  if (isNew) {
    await takeAvatar(context, memberId, person);
  }
  return {token, isNew, user: await readMe(context, memberId)};
};

import {hash} from 'node:crypto';
import {PROVIDER_NAMES} from '../../domain/providers.js';
import {saveIdentity} from '../../server/features/auth/index.js';

/** A login's lasting id at one provider: a number, as GitHub needs. */
export const idOf = (provider, login) =>
  hash('sha256', `${provider} ${login}`, 'buffer').readUIntBE(0, 6);

/** Makes `login` open this member, whichever provider is chosen. */
export const attachTestLogin = async (context, memberId, login) => {
  for (const provider of Object.keys(PROVIDER_NAMES)) {
    const subject = String(idOf(provider, login));
    await saveIdentity(context, memberId, {provider, subject});
  }
};

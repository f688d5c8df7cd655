import {createPrivateKey} from 'node:crypto';
import {SignJWT} from 'jose';
import {wrongSetting} from '../../../platform/settings.js';

const parseKey = text => {
  try {
    // Many places that hold settings take only one line, with \n written out.
    return createPrivateKey(text.replaceAll('\\n', '\n'));
  } catch {
    return null;
  }
};

/** The name in the `user` field that Apple posts on a first authorisation. */
export const readPostedName = user => {
  try {
    const {firstName, lastName} = JSON.parse(user).name;
    return [firstName, lastName].join(' ');
  } catch {
    return '';
  }
};

export const apple = ({CLIENT_ID, TEAM_ID, KEY_ID, PRIVATE_KEY, ISSUER}) => {
  const key = parseKey(PRIVATE_KEY);
  if (key?.asymmetricKeyDetails.namedCurve !== 'prime256v1') {
    throw wrongSetting('APPLE_PRIVATE_KEY', "the text of Apple's .p8 key file");
  }

  const signSecret = () =>
    new SignJWT({iss: TEAM_ID, sub: CLIENT_ID, aud: ISSUER})
      .setProtectedHeader({alg: 'ES256', kid: KEY_ID})
      .setIssuedAt()
      .setExpirationTime('5 minutes')
      .sign(key);

  return {
    authenticate: async (server, client, body) => {
      body.set('client_id', CLIENT_ID);
      body.set('client_secret', await signSecret());
    },
    // Apple offers no PKCE, so the nonce ties its code to the verifier.
    askFor: challenge => ({
      scope: 'name',
      response_mode: 'form_post',
      nonce: challenge,
    }),
    toPerson: ({sub}, tokens) => ({subject: sub, grant: tokens.refresh_token}),
  };
};

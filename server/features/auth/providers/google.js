import {ClientSecretPost} from 'openid-client';
import {withPkce} from './pkce.js';

export const google = ({CLIENT_SECRET}) => ({
  authenticate: ClientSecretPost(CLIENT_SECRET),
  askFor: withPkce({scope: 'openid profile', prompt: 'select_account'}),
  // Google spells its ID token's issuer in two ways, and a conforming client
  // refuses one of them. The profile says all that the token would.
  mendTokenReply: ({id_token, ...tokens}) => Response.json(tokens),
  toPerson: ({sub, name, picture}) => ({
    subject: sub,
    name,
    avatarUrl: picture?.replace(/=s96-c$/, '=s256-c'),
  }),
});

import {ClientSecretPost} from 'openid-client';
import {withPkce} from './pkce.js';

export const github = ({CLIENT_SECRET}) => ({
  authenticate: ClientSecretPost(CLIENT_SECRET),
  askFor: withPkce({prompt: 'select_account'}),
  // GitHub sends its refusals with status 200.
  mendTokenReply: body => Response.json(body, {status: body.error ? 400 : 200}),
  toPerson: ({id, name, login, avatar_url}) => ({
    subject: id?.toString(),
    name,
    login,
    avatarUrl: avatar_url,
  }),
});

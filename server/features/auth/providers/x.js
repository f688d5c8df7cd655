import {withPkce} from './pkce.js';

export const x = ({CLIENT_ID, CLIENT_SECRET}) => ({
  // The library's Basic header percent-encodes - and _, which X's secrets hold.
  authenticate: (server, client, body, headers) => {
    const pair = Buffer.from(`${CLIENT_ID}:${CLIENT_SECRET}`);
    headers.set('authorization', `Basic ${pair.toString('base64')}`);
  },
  askFor: withPkce({scope: 'users.read tweet.read'}),
  toPerson: ({data}) => ({
    subject: data.id,
    name: data.name,
    login: data.username,
    avatarUrl: data.profile_image_url?.replace(/_normal(?=\.\w+$)/, '_400x400'),
  }),
});

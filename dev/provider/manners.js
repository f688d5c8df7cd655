import {newSecret} from './tickets.js';

// How Google, GitHub and X differ; endpoints.js says what each entry means.

const hasSecretInBody = (clientId, secret) => request =>
  request.body.client_id === clientId && request.body.client_secret === secret;

export const google = ({clientId, signIdToken}) => {
  const secret = newSecret();
  return {
    credentials: {CLIENT_SECRET: secret},
    codeSeconds: 600,
    callbackExtras: () => ({iss: 'https://accounts.google.com'}),
    accepts: query => query.scope?.includes('openid'),
    isClient: hasSecretInBody(clientId, secret),
    tokenExtras: async ({id}) => ({
      expires_in: 3599,
      id_token: await signIdToken({iss: 'accounts.google.com', sub: `${id}`}),
    }),
    profile: ({id, name, picture}) => ({sub: `${id}`, name, picture}),
  };
};

export const github = ({clientId}) => {
  const secret = newSecret();
  return {
    credentials: {CLIENT_SECRET: secret},
    codeSeconds: 600,
    callbackExtras: () => ({iss: 'https://github.com/login/oauth'}),
    accepts: () => true,
    isClient: hasSecretInBody(clientId, secret),
    wrongClient: [200, {error: 'incorrect_client_credentials'}],
    wrongCode: [200, {error: 'bad_verification_code'}],
    prefersForms: true,
    tokenExtras: () => ({scope: ''}),
    profile: ({id, login, name = null, picture}) => ({
      id,
      login,
      name,
      avatar_url: picture,
    }),
  };
};

export const x = ({clientId}) => {
  const secret = newSecret();
  return {
    credentials: {CLIENT_SECRET: secret},
    codeSeconds: 30,
    accepts: ({scope, code_challenge}) =>
      scope === 'users.read tweet.read' && code_challenge,
    isClient: ({headers}) =>
      headers.authorization === `Basic ${btoa(`${clientId}:${secret}`)}`,
    wrongClient: [401, {error: 'unauthorized_client'}],
    wrongCode: [400, {error: 'invalid_request'}],
    tokenExtras: () => ({expires_in: 7200}),
    profile: ({id, login, name, picture}) => ({
      data: {id: `${id}`, name, username: login, profile_image_url: picture},
    }),
  };
};

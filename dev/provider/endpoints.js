import {hash} from 'node:crypto';
import {sendChoice, sendFormPost} from './pages.js';
import {idOf} from './people.js';
import {createTickets} from './tickets.js';

const TOKEN_SECONDS = 3600;

const provesChallenge = ({code_challenge}, {code_verifier = ''}) =>
  !code_challenge ||
  code_challenge === hash('sha256', code_verifier, 'base64url');

/**
 * One provider's endpoints. Its `manner` holds what sets it apart:
 * - `accepts(query)` and `isClient(request)`: what it demands of a caller
 * - `callbackExtras(person)`, `tokenExtras(person, query)` and `profile(person)`:
 *   what it tells
 * - `cancelError`, `wrongClient` and `wrongCode`: how it refuses
 * - `codeSeconds`, `prefersForms` and `revoke(token)`
 */
export const endpoints = async (app, options) => {
  const {provider, manner, clientId, callbackUrl, logins} = options;
  const {
    cancelError = 'access_denied',
    wrongClient = [400, {error: 'invalid_client'}],
    wrongCode = [400, {error: 'invalid_grant'}],
  } = manner;
  const codes = createTickets(manner.codeSeconds);
  const accessTokens = createTickets(TOKEN_SECONDS);

  const agree = query => {
    const {login_hint: login, name = login, picture} = query;
    const id = idOf(provider, login);
    const person = {id, login, name: name || undefined, picture};
    return {
      code: codes.issue({person, query}),
      ...manner.callbackExtras?.(person),
    };
  };

  app.get('/authorize', ({query}, reply) => {
    if (
      query.client_id !== clientId ||
      query.redirect_uri !== callbackUrl ||
      query.response_type !== 'code' ||
      !manner.accepts(query)
    ) {
      return reply.code(400).send({error: 'invalid_request'});
    }
    if (!query.login_hint && !query.cancel) {
      return sendChoice(reply, {provider, logins, query});
    }
    const answer = {
      ...(query.cancel ? {error: cancelError} : agree(query)),
      state: query.state,
    };
    return query.response_mode === 'form_post'
      ? sendFormPost(reply, callbackUrl, answer)
      : reply.redirect(`${callbackUrl}?${new URLSearchParams(answer)}`);
  });

  const exchange = async request => {
    if (!(await manner.isClient(request))) {
      return wrongClient;
    }
    const {body} = request;
    const {person, query} = codes.spend(body.code) ?? {};
    if (
      !person ||
      body.grant_type !== 'authorization_code' ||
      body.redirect_uri !== callbackUrl ||
      !provesChallenge(query, body)
    ) {
      return wrongCode;
    }
    const tokens = {
      access_token: accessTokens.issue(person),
      token_type: 'bearer',
      ...(await manner.tokenExtras(person, query)),
    };
    return [200, tokens];
  };

  app.post('/token', async (request, reply) => {
    const [status, body] = await exchange(request);
    const isForm =
      manner.prefersForms && request.headers.accept !== 'application/json';
    return reply
      .code(status)
      .send(isForm ? new URLSearchParams(body).toString() : body);
  });

  if (manner.profile) {
    app.get('/profile', ({headers}, reply) => {
      const token = headers.authorization?.replace(/^Bearer /, '');
      const person = accessTokens.read(token);
      return person && headers['user-agent']
        ? manner.profile(person)
        : reply.code(401).send({error: 'invalid_token'});
    });
  }

  if (manner.revoke) {
    app.post('/revoke', async (request, reply) => {
      if (!(await manner.isClient(request))) {
        return reply.code(wrongClient[0]).send(wrongClient[1]);
      }
      manner.revoke(request.body.token);
      return reply.send();
    });
  }
};

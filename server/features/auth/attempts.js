import {hash} from 'node:crypto';
import {addMinutes} from 'date-fns/addMinutes';
import {subHours} from 'date-fns/subHours';
import {sql} from 'kysely';
import {
  randomPKCECodeVerifier,
  randomState,
  ResponseBodyError,
} from 'openid-client';
import {APP_SCHEME, AUTH_PATH, BROWSER_BASE} from '../../../domain/appLinks.js';
import {returnProblem} from '../../../domain/providers.js';
import {cleanLine} from '../../../domain/text.js';
import {invalid, Refusal} from '../../platform/errors.js';
import {readPostedName} from './providers/apple.js';
import {findProvider} from './providers/index.js';

export const ATTEMPT_MINUTES = 10;

// No caller chooses where a code is sent. Paths are under PUBLIC_URL.
const RETURN_ADDRESSES = {
  phone: APP_SCHEME + AUTH_PATH,
  web: `${BROWSER_BASE}/${AUTH_PATH}`,
  website: '/sign-in/finish',
};

const CANCELS = ['access_denied', 'user_cancelled_authorize'];

const challengeOf = verifier => hash('sha256', verifier, 'base64url');

/** Step one. With a `sessionId` the attempt can only link, and only for it. */
export const startSignIn = async (
  context,
  {provider, client, sessionId = null},
) => {
  const verifier = randomPKCECodeVerifier();
  const challenge = challengeOf(verifier);
  const state = randomState();
  const authorizeUrl = findProvider(context, provider).authorizeUrl({
    state,
    challenge,
  });
  await context.db.rows(sql`
    insert into sign_in_attempts (state, provider, client, challenge, session_id, expires_at)
    values (${state}, ${provider}, ${client}, ${challenge}, ${sessionId},
      ${addMinutes(context.clock.now(), ATTEMPT_MINUTES)})`);
  return {authorizeUrl, verifier, state};
};

const outcomeOf = (attempt, {code, error}) => {
  if (CANCELS.includes(error)) {
    return {error: 'access_denied'};
  }
  if (!attempt?.isAlive) {
    return {error: 'expired'};
  }
  return code && !error ? {code} : {error: 'failed'};
};

/**
 * Step two: the address that hands the provider's answer to the client that
 * started. An answer that nobody asked for is explained by the website.
 */
export const returnAddressFor = async (context, provider, answer) => {
  const {db, clock, settings} = context;
  const name = cleanLine(readPostedName(answer.user)) || null;
  const attempt = await db.row(sql`
    update sign_in_attempts set name = coalesce(name, ${name})
    where state = ${answer.state ?? ''} and provider = ${provider}
    returning client, state, expires_at > ${clock.now()} as is_alive`);
  const address = new URL(
    RETURN_ADDRESSES[attempt?.client ?? 'website'],
    settings.PUBLIC_URL,
  );
  address.search = new URLSearchParams({
    ...outcomeOf(attempt, answer),
    ...(attempt && {state: attempt.state}),
  });
  return address.href;
};

// Apple redeems another attempt's code; only its token's nonce gives that away.
const isWrongCode = error =>
  error instanceof ResponseBodyError ||
  error.code === 'OAUTH_JWT_CLAIM_COMPARISON_FAILED';

const explain = ({log}, {id, name}, error) => {
  if (isWrongCode(error)) {
    const reason = error.error ?? error.code;
    log.warn({provider: id, reason}, 'A sign-in was refused');
    return invalid(`${name} didn't accept that sign-in. Please try again.`);
  }
  return new Refusal(
    503,
    'unavailable',
    `${name} can't confirm who you are right now. Try again in a moment.`,
    {cause: error},
  );
};

/** Step three: spends the attempt, and asks the provider whose code it is. */
export const redeemAttempt = async (context, answer) => {
  const {code, state, verifier, sessionId = null} = answer;
  const provider = findProvider(context, answer.provider);
  const challenge = challengeOf(verifier);
  const attempt = await context.db.row(sql`
    delete from sign_in_attempts
    where state = ${state} and provider = ${provider.id} and challenge = ${challenge}
      and session_id is not distinct from ${sessionId}
      and expires_at > ${context.clock.now()}
    returning name`);
  if (!attempt) {
    throw invalid(returnProblem('expired'));
  }
  try {
    const person = await provider.identify({code, verifier, challenge});
    return {provider: provider.id, name: attempt.name, ...person};
  } catch (error) {
    throw explain(context, provider, error);
  }
};

// For an hour, someone who was too slow is still sent back to their own client.
export const pruneAttempts = ({db, clock}) =>
  db.rows(sql`
    delete from sign_in_attempts where expires_at < ${subHours(clock.now(), 1)}`);

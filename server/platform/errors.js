/**
 * A request or command that can't be done, with a message fit to show.
 * `field` names the input at fault, so that a form can put it there.
 */
export class Refusal extends Error {
  constructor(status, code, message, {cause, ...details} = {}) {
    super(message, {cause});
    Object.assign(this, {status, code}, details);
  }
}

export const signedOut = (message = 'Sign in to continue.') =>
  new Refusal(401, 'signed_out', message);

export const forbidden = message => new Refusal(403, 'forbidden', message);

export const notFound = (what = 'This page') =>
  new Refusal(404, 'not_found', `${what} is no longer available.`);

export const repeated = (message, details) =>
  new Refusal(409, 'repeat', message, details);

export const tooLarge = (message, details) =>
  new Refusal(413, 'too_large', message, details);

export const invalid = (message, details) =>
  new Refusal(422, 'invalid', message, details);

export const tooFast = retryAfter =>
  new Refusal(429, 'too_fast', "That's too fast. Try again in a minute.", {
    retryAfter,
  });

export const unavailable = cause =>
  new Refusal(
    503,
    'unavailable',
    "Sunup can't answer right now. Try again in a moment.",
    {cause, retryAfter: 2},
  );

const isUnstorableValue = error => error.severity && /^22/.test(error.code);

/** Any thrown error, as what a visitor may be told about it. */
export const toRefusal = error => {
  if (error instanceof Refusal) {
    return error;
  }
  if (error.validation) {
    return invalid(`That request isn't valid: ${error.message}.`);
  }
  if (error.statusCode === 413) {
    return tooLarge('That is too large to send.');
  }
  if (error.statusCode === 403) {
    return forbidden("That isn't allowed.");
  }
  if (error.statusCode < 500 || isUnstorableValue(error)) {
    return invalid("That request couldn't be read.");
  }
  return new Refusal(500, 'internal', 'Something went wrong on our side.', {
    cause: error,
  });
};

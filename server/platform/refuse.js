import {toRefusal} from './errors.js';

/** Sets the status and headers for a thrown error, and returns what to say. */
export const refuse = (error, request, reply) => {
  const refusal = toRefusal(error);
  if (refusal.status >= 500 && refusal.cause) {
    request.log.error({err: refusal.cause, req: request}, 'A request failed');
  }
  if (refusal.retryAfter) {
    reply.header('retry-after', refusal.retryAfter);
  }
  reply.code(refusal.status).header('cache-control', 'no-store');
  return refusal;
};

export const refuseAsJson = (error, request, reply) => {
  const {code, message, field} = refuse(error, request, reply);
  return reply.send({code, message, field});
};

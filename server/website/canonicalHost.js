import {isLoopback} from '../platform/settings.js';

/**
 * An `onRequest` hook. To a browser, localhost and 127.0.0.1 are two sites
 * with separate cookies and storage, and a sign-in returns only to PUBLIC_URL.
 */
export const redirectToPublicUrl = ({PUBLIC_URL}) => {
  const {hostname} = new URL(PUBLIC_URL);
  const isLocal = isLoopback(hostname);
  return (request, reply, done) => {
    if (
      isLocal &&
      request.method === 'GET' &&
      request.hostname !== hostname &&
      isLoopback(request.hostname)
    ) {
      reply.redirect(PUBLIC_URL + request.url);
    } else {
      done();
    }
  };
};

import {hash} from 'node:crypto';
import {gzipSync} from 'node:zlib';

const JSON_TYPE = 'application/json; charset=utf-8';
const SMALLEST_WORTH_COMPRESSING = 1400;
// Higher levels take twice the time for a few percent. A cached reply holds on
// to its whole chunk, so that is small.
const GZIP = {level: 1, chunkSize: 4096};

const finish = (body, type, acceptsGzip) => {
  const bytes = Buffer.from(body);
  const headers = {
    'content-type': type,
    'cache-control': 'no-cache',
    etag: `W/"${hash('sha1', bytes, 'base64url')}"`,
    vary: 'accept-encoding',
  };
  return acceptsGzip && bytes.length >= SMALLEST_WORTH_COMPRESSING
    ? {
        bytes: gzipSync(bytes, GZIP),
        headers: {...headers, 'content-encoding': 'gzip'},
      }
    : {bytes, headers};
};

/**
 * A route handler for a reply that is the same for every viewer. `render`
 * gives its body, which is kept as it is sent until the next commit. Where
 * `stampOf(request)` gives a text, the body is made again only once that differs.
 */
export const sharedBody =
  (context, type, render, stampOf) => async (request, reply) => {
    const {headers, url} = request;
    const acceptsGzip = Boolean(headers['accept-encoding']?.includes('gzip'));
    // With the day in the key, midnight takes effect at once.
    const key = context.clock.today() + acceptsGzip + url;
    const kept = await context.cache.read({key}, async () => {
      const make = async () =>
        finish(await render(request, reply), type, acceptsGzip);
      const stamp = await stampOf?.(request);
      return stamp ? context.cache.readStamped({key, stamp}, make) : make();
    });
    reply.headers(kept.headers);
    return headers['if-none-match']?.includes(kept.headers.etag)
      ? reply.code(304).send()
      : kept.bytes;
  };

/** `sharedBody` for JSON, shaped by the route's reply schema. */
export const sharedReply = (context, load, stampOf) =>
  sharedBody(
    context,
    JSON_TYPE,
    async (request, reply) => reply.serialize(await load(request)),
    stampOf,
  );

import {hash} from 'node:crypto';
import {gzipSync} from 'node:zlib';

const JSON_TYPE = 'application/json; charset=utf-8';
const SMALLEST_WORTH_COMPRESSING = 1400;
// Higher levels take twice the time for a few percent.
const GZIP = {level: 2};

const finish = (body, type) => {
  const bytes = Buffer.from(body);
  const headers = {
    'content-type': type,
    'cache-control': 'no-cache',
    etag: `W/"${hash('sha1', bytes, 'base64url')}"`,
    vary: 'accept-encoding',
  };
  return {bytes, headers, gzipped: null};
};

/**
 * A route handler for a reply that is the same for every viewer. `render`
 * gives its body, whose bytes, ETag and gzip are kept until the next commit.
 */
export const sharedBody = (context, type, render) => async (request, reply) => {
  // With the day in the key, midnight takes effect at once.
  const key = context.clock.today() + request.url;
  const kept = await context.cache.read({key}, async () =>
    finish(await render(request, reply), type),
  );
  reply.headers(kept.headers);
  if (request.headers['if-none-match']?.includes(kept.headers.etag)) {
    return reply.code(304).send();
  }
  if (
    kept.bytes.length < SMALLEST_WORTH_COMPRESSING ||
    !request.headers['accept-encoding']?.includes('gzip')
  ) {
    return kept.bytes;
  }
  reply.header('content-encoding', 'gzip');
  kept.gzipped ??= gzipSync(kept.bytes, GZIP);
  return kept.gzipped;
};

/** `sharedBody` for JSON, shaped by the route's reply schema. */
export const sharedReply = (context, load) =>
  sharedBody(context, JSON_TYPE, async (request, reply) =>
    reply.serialize(await load(request)),
  );

import assert from 'node:assert/strict';

/** Every item of the list at `path`, read by `client` in pages of `limit`. */
export const readAllPages = async (client, path, limit = 100) => {
  const items = [];
  let cursor = '';
  while (cursor !== null) {
    const query = new URLSearchParams({limit, cursor});
    const {status, body} = await client.get(
      `${path}${path.includes('?') ? '&' : '?'}${query}`,
    );
    assert.equal(status, 200);
    items.push(...body.items);
    cursor = body.nextCursor;
  }
  return items;
};

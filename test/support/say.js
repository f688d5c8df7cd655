import assert from 'node:assert/strict';

/** Posts a comment that must be accepted, and returns it. */
export const say = async (member, product, body, more) => {
  const reply = await member.post(`/products/${product.id}/comments`, {
    body,
    ...more,
  });
  assert.equal(reply.status, 201, reply.body.message);
  return reply.body;
};

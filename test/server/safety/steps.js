export const comment = async (member, product, body = 'Nice work', parentId) =>
  (await member.post(`/products/${product.id}/comments`, {body, parentId}))
    .body;

export const report = (member, targetType, {id}, fields) =>
  member.post('/reports', {
    targetType,
    targetId: id,
    reason: 'spam',
    ...fields,
  });

/** Reads through `client`: a product's own reply, or a member's. */
export const readersFor = client => ({
  readProduct: async ({id}) => (await client.get(`/products/${id}`)).body,
  readMember: async ({id}) => (await client.get(`/users/${id}`)).body,
  readComments: async ({id}) =>
    (await client.get(`/products/${id}/comments`)).body.items,
});

/** Pinglet, at ten votes, with a comment each by teo and rin. */
export const addDiscussion = async demo => {
  const product = await demo.product({name: 'Pinglet', votes: 10});
  const [teo, rin] = [await demo.member('teo'), await demo.member('rin')];
  const path = `products/${product.id}`;
  await rin.post(`/${path}/comments`, {body: 'Lovely work'});
  await teo.post(`/${path}/comments`, {body: 'Buy followers here'});
  return {product, path, teo, rin};
};

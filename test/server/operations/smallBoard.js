import sharp from 'sharp';
import {storeImage} from '../../../server/features/images/index.js';
import {startTestServer} from '../../support/server.js';

export const AWKWARD_TEXT =
  'Quotes " \' \\ (brackets), commas\nand lines: 日本語 🌅 NULL';

/**
 * Fills the database that `env` names with a little of everything, at the real
 * time, and closes it. Returns `{members, products, comment}`.
 */
export const writeSmallBoard = async env => {
  const server = await startTestServer({env});
  server.clock.set(Date.now());
  const members = await Promise.all(
    Array.from({length: 8}, () => server.member()),
  );
  const [mara, teo] = members;
  const logo = sharp({
    create: {width: 8, height: 8, channels: 3, background: 'teal'},
  });
  const products = [
    await server.product({
      description: AWKWARD_TEXT,
      makerIds: [mara.id],
      categoryIds: ['accounting', 'freelancing'],
      logoId: await storeImage(server.context, await logo.webp().toBuffer()),
      votes: 2,
    }),
    await server.product({
      name: 'Pinglet',
      makerIds: [teo.id],
      categoryIds: ['monitoring'],
    }),
  ];
  await teo.put(`/follows/${mara.id}`);
  const {body: comment} = await teo.post(
    `/products/${products[0].id}/comments`,
    {body: AWKWARD_TEXT},
  );
  await server.close();
  return {members, products, comment};
};

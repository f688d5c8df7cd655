import assert from 'node:assert/strict';
import {insertProducts} from '../../server/features/products/index.js';

/** Stores launches in one go, as an import does, and returns their ids. */
export const addLaunches = (context, launches) =>
  insertProducts(
    context,
    launches.map(launch => ({
      name: 'Quillbox',
      tagline: 'Just launched',
      description: '',
      websiteUrl: 'https://example.com/',
      launchDay: context.clock.today(),
      makerIds: [],
      categoryIds: [],
      ...launch,
    })),
  );

/** Every item of a paged route, whose `path` already has a query. */
export const readAllPages = async (client, path, cursor = '') => {
  const {status, body} = await client.get(`${path}&cursor=${cursor}`);
  assert.equal(status, 200);
  return body.nextCursor
    ? [...body.items, ...(await readAllPages(client, path, body.nextCursor))]
    : body.items;
};

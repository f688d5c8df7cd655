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

import {sql} from 'kysely';
import {
  listCategoryProducts,
  readCategory,
} from '../../features/categories/index.js';
import {listLaunchesOf, readProfile} from '../../features/makers/index.js';
import {
  isPublic,
  selectProducts,
  unrankedColumns,
} from '../../features/products/index.js';
import {paths} from '../paths.js';
import {sharedViews} from './sharedView.js';

const FEED_PAGE = {limit: 100};

const listLatest = context =>
  selectProducts(
    context,
    sql`
      select ${unrankedColumns} from products p where ${isPublic(context)}
      order by p.launch_day desc, p.created_at desc, p.id limit ${sql.lit(FEED_PAGE.limit)}`,
  );

/** Atom feeds of the newest launches: all, one maker's and one category's. */
export const feeds = async (app, {context}) => {
  const atom = sharedViews(context, 'application/atom+xml; charset=utf-8');
  const addFeed = (path, load) =>
    app.get(paths.feed(path), atom('xml/feed', load));

  addFeed('', async () => ({
    title: 'New on Sunup',
    products: await listLatest(context),
  }));

  addFeed('/makers/:handle', async ({params}) => {
    const maker = await readProfile(context, `@${params.handle}`);
    const {items} = await listLaunchesOf(context, maker.id, FEED_PAGE);
    return {
      title: `${maker.displayName} on Sunup`,
      path: paths.maker(maker),
      products: items,
    };
  });

  addFeed('/categories/:slug', async ({params}) => {
    const category = await readCategory(context, params.slug);
    const {items} = await listCategoryProducts(context, category.id, FEED_PAGE);
    return {
      title: `${category.name} on Sunup`,
      path: paths.category(category),
      products: items,
    };
  });
};

import {FIRST_DAY, isDay, shiftDay} from '../../../domain/days.js';
import {readDay, readDayStamp} from '../../features/board/index.js';
import {
  listCategories,
  listCategoryProducts,
  readCategory,
} from '../../features/categories/index.js';
import {listLaunchesOf, readProfile} from '../../features/makers/index.js';
import {readProduct} from '../../features/products/index.js';
import {PAGE_SIZE} from '../../platform/paging.js';
import {noSuchPage} from '../errorPages.js';
import {HTML} from '../render.js';
import {sharedViews} from './sharedView.js';

const PODIUM = 3;

const hasBoard = ({clock}, day) =>
  isDay(day) && day >= FIRST_DAY && day <= clock.today();

const listLeaders = async (context, day, exceptId) => {
  const {items = []} = hasBoard(context, day)
    ? await readDay(context, day)
    : {};
  return items.filter(({id}) => id !== exceptId).slice(0, PODIUM);
};

export const pages = async (app, {context}) => {
  const page = sharedViews(context, HTML);

  app.get(
    '/',
    page('public/home', async () => {
      const board = await readDay(context, 'today');
      const winners = await listLeaders(context, shiftDay(board.day, -1));
      return {board, winners};
    }),
  );

  app.get(
    '/days/:day',
    page(
      'public/day',
      async ({params: {day}}) => {
        if (day !== 'today' && !hasBoard(context, day)) {
          throw noSuchPage();
        }
        return {board: await readDay(context, day)};
      },
      ({params}) => readDayStamp(context, params.day),
    ),
  );

  app.get(
    '/products/:id',
    page('public/product', async ({params}) => {
      const product = await readProduct(context, params.id);
      const sameDay = await listLeaders(context, product.launchDay, product.id);
      return {product, sameDay};
    }),
  );

  app.get(
    '/makers/:handle',
    page('public/maker', async ({params}) => {
      const maker = await readProfile(
        context,
        params.handle.replace(/^@?/, '@'),
      );
      const list = await listLaunchesOf(context, maker.id, {limit: PAGE_SIZE});
      return {maker, list};
    }),
  );

  app.get(
    '/categories',
    page('public/categories', async () => ({
      categories: await listCategories(context),
    })),
  );

  app.get(
    '/categories/:slug',
    page('public/category', async ({params, query}) => {
      const sort = query.sort === 'votes' ? 'votes' : 'newest';
      const category = await readCategory(context, params.slug);
      const list = await listCategoryProducts(context, category.id, {sort});
      return {category, list, sort};
    }),
  );

  app.get('/terms', page('public/terms'));
  app.get('/privacy', page('public/privacy'));
};

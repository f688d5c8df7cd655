import {sql} from 'kysely';
import {isDay} from '../../../domain/days.js';
import {listCategories} from '../../features/categories/index.js';
import {isPublic} from '../../features/products/index.js';
import {noSuchPage} from '../errorPages.js';
import {paths} from '../paths.js';
import {sharedViews} from './sharedView.js';

const STANDING_PAGES = ['/', '/categories', '/terms', '/privacy'];

// Steps through the index a month at a time, instead of reading every product.
const listMonths = context =>
  context.db.rows(sql`
    with recursive months (first_launch) as (
      select min(p.launch_day) from products p where ${isPublic(context)}
      union all
      select (
        select min(p.launch_day) from products p
        where ${isPublic(context)}
          and p.launch_day >= (date_trunc('month', first_launch) + interval '1 month')::date)
      from months where first_launch is not null)
    select to_char(first_launch, 'YYYY-MM') as month from months where first_launch is not null`);

const listPagesOfMonth = async (context, firstDay) => {
  const products = await context.db.rows(sql`
    select p.id, p.launch_day,
      array(select handle from members where id = any(p.maker_ids) and not suspended) as handles
    from products p
    where ${isPublic(context)} and p.launch_day >= ${firstDay}
      and p.launch_day < (${firstDay}::date + interval '1 month')::date
    order by p.launch_day, p.id`);
  return new Set(
    products.flatMap(product => [
      paths.day(product.launchDay),
      paths.product(product),
      ...product.handles.map(handle => paths.maker({handle})),
    ]),
  );
};

/** A sitemap may hold 50,000 addresses, so each month has its own. */
export const sitemaps = async (app, {context}) => {
  const xml = sharedViews(context, 'application/xml; charset=utf-8');
  const text = sharedViews(context, 'text/plain; charset=utf-8');

  app.get('/robots.txt', text('robots'));
  app.get(
    '/sitemap.xml',
    xml('xml/sitemapIndex', async () => ({
      names: ['pages', ...(await listMonths(context)).map(row => row.month)],
    })),
  );
  app.get(
    '/sitemap-pages.xml',
    xml('xml/sitemap', async () => ({
      pages: [
        ...STANDING_PAGES,
        ...(await listCategories(context)).map(paths.category),
      ],
    })),
  );
  app.get(
    '/sitemap-:month.xml',
    xml('xml/sitemap', async ({params}) => {
      const firstDay = `${params.month}-01`;
      const pages =
        isDay(firstDay) && (await listPagesOfMonth(context, firstDay));
      if (!pages.size) {
        throw noSuchPage();
      }
      return {pages};
    }),
  );
};

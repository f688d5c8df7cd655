import {sql} from 'kysely';
import {notFound} from '../../platform/errors.js';
import {memberColumns, toMember} from '../members/index.js';
import {isPublic, productColumns, selectProducts} from './shape.js';

export const productNotFound = () => notFound('This product');

const readWhere = async (context, condition) => {
  const [product] = await selectProducts(
    context,
    sql`
      select ${productColumns}, p.description, p.website_url, p.hidden,
        (select coalesce(json_agg(maker), '[]') from (
          select ${memberColumns}
          from unnest(p.maker_ids) with ordinality as listed (id, position)
          join members m on m.id = listed.id and not m.suspended
          order by listed.position) maker) as makers
      from products p where ${condition}`,
  );
  if (!product) {
    throw productNotFound();
  }
  product.makers = product.makers.map(maker => toMember(context, maker));
  return product;
};

/** A public product with its description, website and makers, or a 404. */
export const readProduct = (context, id) =>
  readWhere(context, sql`p.id = ${id} and ${isPublic(context)}`);

/** The same for its makers and moderators: scheduled and hidden ones too. */
export const readAnyProduct = (context, id) =>
  readWhere(context, sql`p.id = ${id}`);

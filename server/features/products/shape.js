import {sql} from 'kysely';
import {toPage} from '../../platform/paging.js';
import * as schema from '../../platform/schemas.js';
import {imageUrl} from '../images/index.js';

// Every fragment here speaks of `products p`.

/** The one definition of a product that everybody may see. */
export const isPublic = ({clock}) =>
  sql`(not p.hidden and p.launch_day <= ${clock.today()})`;

/** `compareRank`, in SQL. */
export const rankOrder = sql`p.vote_count desc, p.created_at, p.id`;

/** Follows `select …`: the products `r` that rank above `p` on its day. */
export const fromProductsAbove = sql`
  from products r
  where r.launch_day = p.launch_day and not r.hidden and r.vote_count >= p.vote_count
    and (r.vote_count > p.vote_count or (r.created_at, r.id) < (p.created_at, p.id))`;

export const dayRank = sql`(select count(*) + 1 ${fromProductsAbove})`;

// Lists are far quicker to read as JSON than as PostgreSQL's arrays.
export const unrankedColumns = sql`
  p.id, p.name, p.tagline, p.logo_id, p.launch_day, p.vote_count, p.version,
  p.comment_count, p.created_at,
  to_json(p.maker_ids) as maker_ids, to_json(p.category_ids) as category_ids`;

export const productColumns = sql`${unrankedColumns}, ${dayRank} as rank`;

export const productFields = {
  id: schema.id,
  name: schema.text,
  tagline: schema.text,
  logoUrl: schema.nullable(schema.text),
  launchDay: schema.day,
  rank: schema.integer,
  voteCount: schema.integer,
  version: schema.integer,
  commentCount: schema.integer,
  makerIds: schema.arrayOf(schema.id),
  categories: schema.arrayOf(
    schema.object({id: schema.id, slug: schema.text, name: schema.text}),
  ),
  createdAt: schema.time,
};

export const productSchema = schema.object(productFields);

export const categoriesById = ({db, cache}) =>
  cache.read({key: 'categoriesById', until: 'categories:changed'}, async () => {
    const rows = await db.rows(sql`select id, slug, name from categories`);
    return new Map(rows.map(category => [category.id, category]));
  });

/** Runs a query that selects `productColumns`, and returns Products. */
export const selectProducts = async (context, query) => {
  const categories = await categoriesById(context);
  const products = await context.db.rows(query);
  for (const product of products) {
    product.logoUrl = imageUrl(context, product.logoId);
    product.categories = product.categoryIds
      .map(id => categories.get(id))
      .filter(Boolean);
  }
  return products;
};

/** `selectProducts` for a query that ends in `limit ${limit + 1}`. */
export const selectProductPage = async (context, query, limit, keyOf) =>
  toPage(await selectProducts(context, query), limit, keyOf);

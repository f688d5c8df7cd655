import {hash} from 'node:crypto';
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

// Named to suit `json_agg` too. JSON is far quicker to read than PostgreSQL's arrays.
export const unrankedColumns = sql`
  p.id, p.name, p.tagline, p.logo_id as "logoId", p.launch_day as "launchDay",
  p.vote_count as "voteCount", p.version, p.comment_count as "commentCount",
  to_json(p.maker_ids) as "makerIds", to_json(p.category_ids) as "categoryIds",
  p.created_at as "createdAt"`;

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

/** What products say of their categories, `byId`, and a `stamp` that changes with it. */
export const readCategoryLabels = ({db, cache}) =>
  cache.read({key: 'categoryLabels', until: 'categories:changed'}, async () => {
    const rows = await db.rows(
      sql`select id, slug, name from categories order by id`,
    );
    return {
      byId: new Map(rows.map(category => [category.id, category])),
      stamp: hash('sha1', JSON.stringify(rows)),
    };
  });

const toProducts = async (context, products) => {
  const {byId: categories} = await readCategoryLabels(context);
  for (const product of products) {
    product.createdAt = new Date(product.createdAt);
    product.logoUrl = imageUrl(context, product.logoId);
    product.categories = product.categoryIds
      .map(id => categories.get(id))
      .filter(Boolean);
  }
  return products;
};

/** Runs a query that selects `productColumns`, and returns Products. */
export const selectProducts = async (context, query) =>
  toProducts(context, await context.db.rows(query));

/** `selectProducts` for a long list, which is quicker to read as one value. */
export const selectProductList = async (context, query) => {
  const {list} = await context.db.row(
    sql`select json_agg(listed) as list from (${query}) listed`,
  );
  return toProducts(context, list ?? []);
};

/** `selectProducts` for a query that ends in `limit ${limit + 1}`. */
export const selectProductPage = async (context, query, limit, keyOf) =>
  toPage(await selectProducts(context, query), limit, keyOf);

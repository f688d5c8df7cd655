import {sql} from 'kysely';
import {refuseProblems} from '../../platform/fields.js';
import {newId} from '../../platform/ids.js';
import {inTransaction} from '../../platform/transaction.js';
import {deleteImages} from '../images/index.js';
import {indexProducts, unindexProducts} from '../searchIndex/index.js';
import {lockProducts} from './counters.js';
import {checkProduct} from './draft.js';
import {productNotFound, readAnyProduct} from './read.js';
import {readCategoryLabels} from './shape.js';
import {websiteKey} from './website.js';

// A day that has not come is nobody's business, so its changes stay quiet.
const announceDays = ({events, clock}, products) => {
  events.emit('products:changed');
  for (const day of new Set(products.map(product => product.launchDay))) {
    if (day <= clock.today()) {
      events.emit('day:changed', {day});
    }
  }
};

const readDraft = async (context, draft) => {
  const {values, problems} = checkProduct(draft);
  const {byId: categories} = await readCategoryLabels(context);
  if (!values.categoryIds.every(id => categories.has(id))) {
    problems.categoryIds = 'Choose categories from the list.';
  }
  const makers = await context.db.rows(sql`
    select id from members where id = any(${values.makerIds}) order by id for key share`);
  if (makers.length < values.makerIds.length) {
    problems.makerIds = 'One of those makers is not a member.';
  }
  refuseProblems(problems);
  return {...draft, ...values};
};

/**
 * Stores many products whose values came from `checkProduct`, and returns their
 * ids. Each may add `id`, `logoId`, `carriedVotes` and `createdAt`.
 */
export const insertProducts = (context, products) =>
  inTransaction(context, async context => {
    const createdAt = context.clock.now();
    const rows = products.map(product => ({
      id: newId(),
      carriedVotes: 0,
      createdAt,
      ...product,
      websiteKey: websiteKey(product.websiteUrl),
    }));
    await context.db.rows(sql`
      insert into products (
        id, name, tagline, description, website_url, website_key, logo_id, launch_day,
        maker_ids, category_ids, created_at, carried_votes, vote_count)
      select *, "carriedVotes" from json_to_recordset(${JSON.stringify(rows)}) as given (
        id text, name text, tagline text, description text, "websiteUrl" text,
        "websiteKey" text, "logoId" text, "launchDay" date, "makerIds" text[],
        "categoryIds" text[], "createdAt" timestamptz, "carriedVotes" integer)`);
    const ids = rows.map(row => row.id);
    await indexProducts(context, ids);
    announceDays(context, rows);
    return ids;
  });

export const createProduct = (context, draft) =>
  inTransaction(context, async context => {
    const [id] = await insertProducts(context, [
      await readDraft(context, draft),
    ]);
    return readAnyProduct(context, id);
  });

/** Changes the fields given. Who may change what is the caller's to decide. */
export const updateProduct = (context, id, changes) =>
  inTransaction(context, async context => {
    await lockProducts(context, [id]);
    const before = await readAnyProduct(context, id);
    const after = await readDraft(context, {...before, ...changes});
    await context.db.rows(sql`
      update products set
        name = ${after.name}, tagline = ${after.tagline}, description = ${after.description},
        website_url = ${after.websiteUrl}, website_key = ${websiteKey(after.websiteUrl)},
        logo_id = ${after.logoId}, launch_day = ${after.launchDay},
        maker_ids = ${after.makerIds}, category_ids = ${after.categoryIds}
      where id = ${id}`);
    if (after.logoId !== before.logoId) {
      await deleteImages(context, [before.logoId]);
    }
    await indexProducts(context, [id]);
    announceDays(context, [before, after]);
    return readAnyProduct(context, id);
  });

export const setProductHidden = (context, id, hidden) =>
  inTransaction(context, async context => {
    const changed = await context.db.rows(sql`
      update products set hidden = ${hidden} where id = ${id} returning launch_day`);
    if (changed.length === 0) {
      throw productNotFound();
    }
    announceDays(context, changed);
  });

export const deleteProducts = (context, ids) =>
  inTransaction(context, async context => {
    await unindexProducts(context, ids);
    const deleted = await context.db.rows(sql`
      delete from products where id = any(${ids}) returning logo_id, launch_day`);
    await deleteImages(
      context,
      deleted.map(product => product.logoId),
    );
    announceDays(context, deleted);
  });

/** Takes a member off their products; scheduled ones left with no maker go. */
export const removeMaker = (context, memberId) =>
  inTransaction(context, async context => {
    const products = await context.db.rows(sql`
      update products set maker_ids = array_remove(maker_ids, ${memberId})
      where id in (select product_id from product_makers where member_id = ${memberId})
      returning id, launch_day, maker_ids`);
    const abandoned = products.filter(
      ({launchDay, makerIds}) =>
        launchDay > context.clock.today() && makerIds.length === 0,
    );
    await deleteProducts(
      context,
      abandoned.map(product => product.id),
    );
    announceDays(context, products);
  });

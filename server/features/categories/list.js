import {sql} from 'kysely';
import {notFound} from '../../platform/errors.js';
import * as schema from '../../platform/schemas.js';

const {compare} = new Intl.Collator('en');

export const categoryFields = {
  id: schema.id,
  slug: schema.text,
  name: schema.text,
  icon: {...schema.text, description: 'A Material Design Icons name'},
  description: schema.text,
  aliases: schema.arrayOf(schema.text),
  productCount: schema.integer,
  todayCount: schema.integer,
};

export const categorySchema = schema.object(categoryFields);

// The kept totals include scheduled products, which are few and are taken off.
const selectCategories = async ({db}, today) => {
  const categories = await db.rows(sql`
    select c.id, c.slug, c.name, c.icon, c.description, to_json(c.aliases) as aliases,
      coalesce(total.product_count, 0) - coalesce(recent.scheduled, 0) as product_count,
      coalesce(recent.today, 0) as today_count
    from categories c
    left join (
      select category_id, product_count from category_pairs where category_id = other_id
    ) total on total.category_id = c.id
    left join (
      select category_id,
        count(*) filter (where p.launch_day = ${today}) as today,
        count(*) filter (where p.launch_day > ${today}) as scheduled
      from products p, unnest(p.category_ids) category_id
      where p.launch_day >= ${today} and not p.hidden group by 1
    ) recent on recent.category_id = c.id`);
  return categories.sort((a, b) => compare(a.name, b.name));
};

/** Every category from A to Z, with its counts of public products. */
export const listCategories = context => {
  const today = context.clock.today();
  return context.cache.read(
    {key: `categories ${today}`, until: 'products:changed'},
    () => selectCategories(context, today),
  );
};

export const findCategory = async (context, idOrSlug) => {
  const categories = await listCategories(context);
  const category = categories.find(
    ({id, slug}) => id === idOrSlug || slug === idOrSlug,
  );
  if (!category) {
    throw notFound('This category');
  }
  return category;
};

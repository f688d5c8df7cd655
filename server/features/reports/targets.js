import {sql} from 'kysely';
import {isPublic} from '../products/index.js';

const QUERIES = {
  product: (context, ids) => sql`
    select p.id, p.name as label, p.maker_ids as author_ids, p.hidden,
      concat_ws(chr(10), p.name, p.tagline, p.website_url, nullif(p.description, '')) as text,
      ${isPublic(context)} as is_public
    from products p where p.id = any(${ids})`,
  comment: (context, ids) => sql`
    select c.id, 'Comment on ' || p.name as label, c.hidden, c.body as text,
      array_remove(array[c.author_id::text], null) as author_ids,
      c.is_public and ${isPublic(context)} as is_public,
      json_build_object('id', p.id, 'name', p.name) as product,
      (select body from comments where id = c.parent_id) as parent_text
    from comments c join products p on p.id = c.product_id where c.id = any(${ids})`,
  user: (context, ids) => sql`
    select id, display_name as label, array[id::text] as author_ids, suspended as hidden,
      concat_ws(chr(10), display_name, '@' || handle, nullif(website_url, ''), nullif(bio, '')) as text,
      not suspended as is_public
    from members where id = any(${ids})`,
};

/**
 * What each `{targetType, targetId}` stands for now, hidden or not:
 * `{id, label, text, authorIds, hidden, isPublic}`, or null where it is gone.
 */
export const readTargets = async (context, references) => {
  const found = new Map();
  for (const [type, query] of Object.entries(QUERIES)) {
    const ids = references
      .filter(({targetType}) => targetType === type)
      .map(({targetId}) => targetId);
    if (ids.length > 0) {
      const targets = await context.db.rows(query(context, ids));
      targets.forEach(target => found.set(`${type} ${target.id}`, target));
    }
  }
  return references.map(
    ({targetType, targetId}) => found.get(`${targetType} ${targetId}`) ?? null,
  );
};

/**
 * Reads a target and holds its authors until the commit, so that nothing is
 * written about a member after their deletion has swept past.
 */
export const holdTarget = async (context, reference) => {
  const [first] = await readTargets(context, [reference]);
  await context.db.rows(sql`
    select from members where id = any(${first?.authorIds ?? []})
    order by id for key share`);
  const [target] = await readTargets(context, [reference]);
  return target;
};

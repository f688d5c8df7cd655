import {sql} from 'kysely';
import {BAND, tiersFor} from './keys.js';

const BANDS = sql.lit(10);

const inBand = (query, band) =>
  sql`replace(${query}, ${sql.lit(BAND)}, (${band})::text)::tsquery`;

// `offset 0` keeps a subquery from being merged into the query around it, so
// the index is always where a look-up starts, whatever the statistics say.

/** Follows `from`: the entries `entry` that match a query in any band. */
export const entriesMatching = ({table}, query) => sql`
  generate_series(${BANDS} - 1, 0, -1) band,
  lateral (select id from ${table} where keys @@ ${inBand(query, sql`band`)} offset 0) entry`;

/**
 * Selects a page of matches, each with its `step`: one step is one tier in one
 * band, and steps after the one that fills the page are never run.
 *
 * `visibleRow` selects the row of `entry.id` unless it is kept from view, and
 * `order` sorts those rows within a band. `after` is `[step, ...order's values]`.
 */
export const bestMatches = (
  shelf,
  {readings, visibleRow, order, after, limit},
) => {
  const tiers = tiersFor(readings, shelf);
  const queryOfStep = part =>
    inBand(
      sql`(${tiers.map(tier => tier[part])}::text[])[step / ${BANDS} + 1]`,
      sql`${BANDS} - 1 - step % ${BANDS}`,
    );
  // Values in subqueries look alike to the planner, so it plans this only once.
  return sql`
    select step, hit.*
    from generate_series(
      (select ${Math.max(after?.[0] ?? 0, 0)}::integer), ${tiers.length} * ${BANDS} - 1
    ) with ordinality as steps (step, position),
    lateral (
      select ${queryOfStep('lookUp')} as look_up, ${queryOfStep('check')} as must_match offset 0
    ) query,
    lateral (
      select found.*
      from (select id, keys from ${shelf.table} where keys @@ query.look_up offset 0) entry,
        lateral (${visibleRow} offset 0) found
      where entry.keys @@ query.must_match
        ${after ? sql`and (step, ${order}) > (${sql.join(after)})` : sql``}
      order by ${order} limit (select ${limit}::integer)
    ) hit
    order by position limit (select ${limit}::integer)`;
};

const beginningsOf = word =>
  Array.from({length: word.length}, (_, at) => word.slice(0, at + 1));

/**
 * Those of `starts` that some indexed word starts with. The two sorted lists
 * leapfrog: each word that is looked up rules out all the starts before it.
 */
export const keepWordStarts = async ({db}, starts) => {
  const sorted = sql`(${starts.toSorted()}::text[] collate "C")`;
  const {words} = await db.row(sql`
    with recursive hop (word) as (
      select '' collate "C"
      union all
      select (
        select word from search_words
        where word >= ${sorted}[width_bucket(hop.word, ${sorted}) + 1] order by word limit 1)
      from hop where hop.word is not null)
    select string_agg(word, ' ') as words from hop`);
  const known = new Set(words.split(' ').flatMap(beginningsOf));
  return starts.filter(start => known.has(start));
};

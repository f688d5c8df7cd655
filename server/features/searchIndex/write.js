import {sql} from 'kysely';
import {hasWord, wordsAmong} from './keys.js';
import {entriesMatching} from './read.js';
import {MEMBERS, PRODUCTS} from './shelves.js';

const BATCH_SIZE = 2000;

const distinctWords = entries =>
  new Set(entries.flatMap(entry => wordsAmong(entry.keys)));

/** Returns the words that the removed entries had. */
const removeEntries = async ({db}, {table}, ids) =>
  distinctWords(
    await db.rows(sql`
      delete from ${table} where id = any(${ids}) returning tsvector_to_array(keys) as keys`),
  );

/** Returns the words that the new entries have. */
const addEntries = async ({db}, {table, source, keysOf}, ids) => {
  const rows = await db.rows(sql`${source} where id = any(${ids})`);
  const entries = rows.map(row => ({...row, keys: [...new Set(keysOf(row))]}));
  await db.rows(sql`
    insert into ${table} (id, keys)
    select id, keys_in_band(string_to_array(keys, chr(10)), search_band(popularity))
    from unnest(
      ${entries.map(entry => entry.id)}::text[],
      ${entries.map(entry => entry.keys.join('\n'))}::text[],
      ${entries.map(entry => entry.popularity)}::integer[]) as entry (id, keys, popularity)`);
  const words = distinctWords(entries);
  // In one order, so that two writers never wait for each other.
  await db.rows(sql`
    insert into search_words select unnest(${[...words].sort()}::text[]) on conflict do nothing`);
  return words;
};

const forgetUnused = async ({db}, words) => {
  if (words.length === 0) {
    return;
  }
  await db.rows(sql`
    delete from search_words where word = any(array(
      select word from unnest(${words}::text[], ${words.map(hasWord)}::text[]) as gone (word, query)
      where not exists (select from ${entriesMatching(PRODUCTS, sql`query`)})
        and not exists (select from ${entriesMatching(MEMBERS, sql`query`)})))`);
};

const index = shelf => async (context, ids) => {
  for (let from = 0; from < ids.length; from += BATCH_SIZE) {
    const batch = ids.slice(from, from + BATCH_SIZE);
    const before = await removeEntries(context, shelf, batch);
    const after = await addEntries(context, shelf, batch);
    await forgetUnused(
      context,
      [...before].filter(word => !after.has(word)),
    );
  }
};

const unindex = shelf => async (context, ids) =>
  forgetUnused(context, [...(await removeEntries(context, shelf, ids))]);

// Each takes `(context, ids)`, in the transaction that writes those rows.
export const indexProducts = index(PRODUCTS);
export const indexMembers = index(MEMBERS);
export const unindexProducts = unindex(PRODUCTS);
export const unindexMembers = unindex(MEMBERS);

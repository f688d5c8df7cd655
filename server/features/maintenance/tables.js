import {sql} from 'kysely';

/** Every table that holds Sunup's data, with the columns that can be written. */
export const listTables = db =>
  db.rows(sql`
    select c.relname as name,
      array_agg(a.attname::text order by a.attnum) filter (where a.attgenerated = '') as columns
    from pg_class c
    join pg_attribute a on a.attrelid = c.oid and a.attnum > 0 and not a.attisdropped
    where c.relnamespace = current_schema()::regnamespace
      and c.relkind = 'r' and c.relpersistence = 'p' and c.relname !~ '^kysely_'
    group by c.relname order by c.relname`);

import {readFileSync} from 'node:fs';
import {parse} from 'csv-parse/sync';
import {sql} from 'kysely';

const rows = parse(readFileSync(new URL('catalogue.csv', import.meta.url)), {
  columns: true,
});

/** The categories of every installation. Slugs never change, so they are the ids. */
export const CATALOGUE = rows.map(row => ({
  ...row,
  id: row.slug,
  aliases: row.aliases.split('|'),
}));

/** Brings the database up to this release's catalogue. */
export const prepare = ({db}) =>
  db.rows(sql`
    insert into categories as c (id, slug, name, icon, description, aliases)
    select * from json_to_recordset(${JSON.stringify(CATALOGUE)}) as listed (
      id text, slug text, name text, icon text, description text, aliases text[])
    on conflict (id) do update set
      name = case when c.renamed then c.name else excluded.name end,
      icon = excluded.icon, description = excluded.description, aliases = excluded.aliases`);

import {sql} from 'kysely';
import {prepareFeatures} from '../../server/context.js';

/** Puts a running server's database back to how it was when first opened. */
export const emptyDatabase = async context => {
  const tables = await context.db.rows(sql`
    select tablename from pg_tables
    where schemaname = 'public' and tablename !~ '^(kysely_|installation)'`);
  const names = tables.map(table => sql.table(table.tablename));
  await context.db.rows(sql`truncate ${sql.join(names)}`);
  await prepareFeatures(context);
  context.cache.clear();
};

import {sql} from 'kysely';

/**
 * Runs `load` with the foreign keys and plain indexes of `tables` taken off, and
 * then puts them back, which is several times faster than row by row.
 */
export const bulkLoad = async ({db}, tables, load) => {
  const parts = await db.rows(sql`
    select format('drop index %s', indexrelid::regclass) as take_off,
      pg_get_indexdef(indexrelid) as put_back
    from pg_index where indrelid = any(${tables}::regclass[]) and not indisunique
    union all
    select format('alter table %s drop constraint %I', conrelid::regclass, conname),
      format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid))
    from pg_constraint where conrelid = any(${tables}::regclass[]) and contype = 'f'`);
  const runAll = step =>
    db.rows(sql.raw(parts.map(part => part[step]).join(';')));

  await runAll('takeOff');
  await load();
  await runAll('putBack');
};

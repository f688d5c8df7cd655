import {sql} from 'kysely';
import {madeByNewerSunup, MIGRATIONS} from '../../platform/database/migrate.js';
import {invalid} from '../../platform/errors.js';
import {FORMAT, notABackup, readEntries} from './format.js';
import {listTables} from './tables.js';

// All that people put into a database hangs on one of these.
const CONTENT_TABLES = ['members', 'products'];

/** Reads to the end, so that a damaged file is found before anything is written. */
const readHeader = async file => {
  let header;
  for await (const entry of readEntries(file)) {
    header ??= entry;
  }
  if (header?.format !== FORMAT) {
    throw notABackup(file);
  }
  if (!MIGRATIONS.includes(header.schema)) {
    throw madeByNewerSunup('backup');
  }
  return header;
};

const refuseUnlessEmpty = async db => {
  for (const {name} of await listTables(db)) {
    if (
      CONTENT_TABLES.includes(name) &&
      (await db.row(sql`select 1 from ${sql.table(name)} limit 1`))
    ) {
      throw invalid(
        `This database already has ${name}. Point DATA_DIR or DATABASE_URL at a new one, and restore into that.`,
      );
    }
  }
};

// Rows arrive in no useful order, and those that triggers would write are among
// them. Indexes are also far quicker to build than to keep up.
const listRulesToSuspend = db =>
  db.rows(sql`
    select format('alter table %s drop constraint %I', conrelid::regclass, conname) as suspend,
      format('alter table %s add constraint %I %s', conrelid::regclass, conname,
        pg_get_constraintdef(oid)) as resume
    from pg_constraint where contype = 'f' and connamespace = current_schema()::regnamespace
    union all
    select format('drop index %I', indexname), indexdef
    from pg_indexes where schemaname = current_schema() and indexdef like 'CREATE INDEX %'
    union all
    select format('alter table %I disable trigger user', tablename),
      format('alter table %I enable trigger user', tablename)
    from pg_tables where schemaname = current_schema()`);

const insertRows = (db, {name, columns}, rows) => {
  const names = sql.join(columns.map(column => sql.id(column)));
  return db.rows(sql`
    insert into ${sql.table(name)} (${names}) overriding system value
    select ${names} from unnest(${rows}::${sql.id(name)}[])`);
};

const advanceSequences = async db => {
  const counted = await db.rows(sql`
    select table_name, column_name from information_schema.columns
    where table_schema = current_schema()
      and (is_identity = 'YES' or column_default like 'nextval%')`);
  for (const {tableName, columnName} of counted) {
    await db.rows(sql`
      select setval(pg_get_serial_sequence(${tableName}, ${columnName}), max(${sql.id(columnName)}))
      from ${sql.table(tableName)}`);
  }
};

const load = async (db, file) => {
  const tables = await listTables(db);
  const allTables = sql.join(tables.map(table => sql.table(table.name)));
  await db.rows(sql`lock table ${allTables}`);
  await refuseUnlessEmpty(db);
  await db.rows(sql`truncate ${allTables}`);

  const rules = await listRulesToSuspend(db);
  for (const {suspend} of rules) {
    await db.rows(sql.raw(suspend));
  }
  for await (const {table, rows} of readEntries(file)) {
    if (rows) {
      await insertRows(
        db,
        tables.find(({name}) => name === table),
        rows,
      );
    }
  }
  for (const {resume} of rules.toReversed()) {
    await db.rows(sql.raw(resume));
  }
  await advanceSequences(db);
};

/**
 * Fills an empty database from a backup. The rows go into the schema that they
 * were written from, and the later migrations then bring them up to date.
 */
export const restoreBackup = async (db, file) => {
  const header = await readHeader(file);
  await db.migrate(header.schema);
  await db.transaction(inner => load(inner, file));
  await db.migrate();
  await db.rows(sql`vacuum analyze`);
  return header;
};

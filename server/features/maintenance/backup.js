import {createWriteStream} from 'node:fs';
import {rename, rm} from 'node:fs/promises';
import {pipeline} from 'node:stream/promises';
import {createGzip} from 'node:zlib';
import {sql} from 'kysely';
import {MIGRATIONS} from '../../platform/database/migrate.js';
import {FORMAT, toLine} from './format.js';
import {listTables} from './tables.js';

const ROWS_PER_LINE = 500;

const cursorOf = table => sql.id(`backup_${table.name}`);

/** Runs `read(db)` while each table has a cursor on the same moment's rows. */
const withSnapshot = async (db, tables, read) => {
  const declare = async (inner, hold) => {
    await inner.rows(sql`set transaction isolation level repeatable read`);
    for (const table of tables) {
      await inner.rows(sql`
        declare ${cursorOf(table)} no scroll cursor ${hold} for
        select whole_row from ${sql.table(table.name)} whole_row`);
    }
  };
  if (!db.hasOneConnection) {
    return db.transaction(async inner => {
      await declare(inner, sql`without hold`);
      return read(inner);
    });
  }
  // Held cursors outlive their transaction, so requests get the connection back.
  await db.transaction(inner => declare(inner, sql`with hold`));
  return read(db).finally(() => db.rows(sql`close all`));
};

async function* backupLines(db, header, tables) {
  yield toLine(header);
  for (const table of tables) {
    const fetch = sql`fetch ${sql.lit(ROWS_PER_LINE)} from ${cursorOf(table)}`;
    for (let rows; (rows = await db.rows(fetch)).length > 0;) {
      yield toLine({table: table.name, rows: rows.map(row => row.wholeRow)});
    }
  }
}

/** Writes the whole database, images included, as it stood at one moment. */
export const writeBackup = async ({db, clock}, file) => {
  const tables = await listTables(db);
  const header = {
    format: FORMAT,
    schema: MIGRATIONS.at(-1),
    createdAt: clock.now(),
  };
  const draft = `${file}.partial`;
  try {
    await withSnapshot(db, tables, snapshot =>
      pipeline(
        backupLines(snapshot, header, tables),
        createGzip({level: 3}),
        createWriteStream(draft, {mode: 0o600, flush: true}),
      ),
    );
    await rename(draft, file);
  } finally {
    await rm(draft, {force: true});
  }
};

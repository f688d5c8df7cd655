import {readdir, readFile} from 'node:fs/promises';
import {Migrator, sql} from 'kysely';
import {invalid} from '../errors.js';

const FOLDER = new URL('../../migrations/', import.meta.url);

const toMigration = file => ({
  up: async kysely =>
    sql.raw(await readFile(new URL(file, FOLDER), 'utf8')).execute(kysely),
});

/** In the order in which they run. The last one names this release's schema. */
export const MIGRATIONS = (await readdir(FOLDER)).sort();

export const madeByNewerSunup = what =>
  invalid(`This ${what} comes from a newer Sunup. Upgrade Sunup to open it.`);

/**
 * Brings the schema up to the migration `last`, once however many processes
 * start together.
 */
export const migrate = async (kysely, last = MIGRATIONS.at(-1)) => {
  const wanted = MIGRATIONS.slice(0, MIGRATIONS.indexOf(last) + 1);
  const getMigrations = async () =>
    Object.fromEntries(wanted.map(file => [file, toMigration(file)]));
  const migrator = new Migrator({db: kysely, provider: {getMigrations}});
  const {error} = await migrator.migrateToLatest();
  if (/previously executed migration .* is missing/.test(error?.message)) {
    throw madeByNewerSunup('database');
  }
  if (error?.status === 503) {
    const {message, code} = error.cause;
    throw invalid(
      `The database at DATABASE_URL can't be opened: ${message || code}.`,
    );
  }
  if (error) {
    throw error;
  }
};

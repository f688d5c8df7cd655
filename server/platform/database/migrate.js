import {readdir, readFile} from 'node:fs/promises';
import {Migrator, sql} from 'kysely';
import {invalid} from '../errors.js';

const FOLDER = new URL('../../migrations/', import.meta.url);

const getMigrations = async () => {
  const files = await readdir(FOLDER);
  const toMigration = file => ({
    up: async kysely =>
      sql.raw(await readFile(new URL(file, FOLDER), 'utf8')).execute(kysely),
  });
  return Object.fromEntries(files.map(file => [file, toMigration(file)]));
};

/** Brings the schema up to date, once however many processes start together. */
export const migrate = async kysely => {
  const migrator = new Migrator({db: kysely, provider: {getMigrations}});
  const {error} = await migrator.migrateToLatest();
  if (/previously executed migration .* is missing/.test(error?.message)) {
    throw invalid(
      'This database was last used by a newer Sunup. Upgrade Sunup to open it.',
    );
  }
  if (error) {
    throw error;
  }
};

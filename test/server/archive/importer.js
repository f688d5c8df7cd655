import {readFileSync} from 'node:fs';
import {sql} from 'kysely';
import {useTestServer} from '../../support/server.js';
import {runImport} from './files.js';

export const EXAMPLE = readFileSync(
  new URL('../../../docs/launches.example.csv', import.meta.url),
);

export const server = await useTestServer();
export const {context, guest} = server;

export const run = (content, options) => runImport(context, content, options);
export const board = async (day = '2024-03-05') =>
  (await guest.get(`/days/${day}`)).body.items;
export const detailOf = async ({id}) =>
  (await guest.get(`/products/${id}`)).body;
export const countRows = async table =>
  (await context.db.row(sql`select count(*) from ${sql.table(table)}`)).count;
export const storedDays = async () =>
  (
    await context.db.rows(
      sql`select launch_day from products order by length(name), name`,
    )
  ).map(product => product.launchDay);

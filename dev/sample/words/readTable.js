import {readFileSync} from 'node:fs';
import {parse} from 'csv-parse/sync';

export const readTable = name =>
  parse(readFileSync(new URL(`${name}.csv`, import.meta.url)), {
    columns: true,
    delimiter: '|',
  });

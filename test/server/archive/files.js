import {writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {importArchive} from '../../../server/features/archive/index.js';
import {newId} from '../../../server/platform/ids.js';
import {scratchFolder} from '../../support/storage.js';

export const FOLDER = scratchFolder();
export const HEADER = 'name,tagline,launch day,website';

export const writeFile = (content, name = `${newId()}.csv`) => {
  writeFileSync(join(FOLDER, name), content);
  return join(FOLDER, name);
};

/** A file's text with one launch for each of `changes`, a set of cells by header. */
export const csvOf = (...changes) => {
  const rows = changes.map((cells, index) => ({
    name: `Launch ${index + 1}`,
    tagline: 'Made up for a test',
    'launch day': '2024-03-05',
    website: `launch${index + 1}.example.com`,
    ...cells,
  }));
  const headers = [...new Set(rows.flatMap(Object.keys))];
  return [headers, ...rows.map(row => headers.map(header => row[header] ?? ''))]
    .map(cells => cells.map(cell => `"${cell}"`).join(','))
    .join('\n');
};

/** Imports `content`. Gives `{problems}` with the `totals`, or the `refusal`. */
export const runImport = async (context, content, options) => {
  const problems = [];
  const outcome = await importArchive(context, writeFile(content), {
    onProblem: problem => problems.push(problem),
    ...options,
  }).then(
    totals => ({totals}),
    error => (error.status ? {refusal: error.message} : Promise.reject(error)),
  );
  return {problems, ...outcome};
};

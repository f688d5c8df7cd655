import {invalid} from '../../platform/errors.js';

/** The file's column for each field of a product. */
export const COLUMNS = {
  name: 'name',
  tagline: 'tagline',
  launchDay: 'launch day',
  websiteUrl: 'website',
  description: 'description',
  categoryIds: 'categories',
  makerIds: 'makers',
  carriedVotes: 'votes',
  logo: 'logo',
};

const NEEDED_FIELDS = ['name', 'tagline', 'launchDay', 'websiteUrl'];
const ALL_FIELDS = Object.keys(COLUMNS);

const fold = header =>
  header
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s_\p{Cf}-]/gu, '');

const readMapping = mapping => {
  const [, column = '', header] = mapping.match(/^(.*?)=\s*(\S.*)$/) ?? [];
  const field = ALL_FIELDS.find(name => fold(COLUMNS[name]) === fold(column));
  if (!field) {
    throw invalid(
      `--column "${mapping}" must be COLUMN=HEADER, with one of these columns: ${Object.values(COLUMNS).join(', ')}.`,
    );
  }
  return [field, header];
};

/**
 * Takes mappings such as `name=Product Name`, and returns a function that reads
 * a row as the header: each field's position, and the headers that are missing
 * or stand there twice.
 */
export const headerReader = mappings => {
  const mapped = Object.fromEntries(mappings.map(readMapping));
  return cells => {
    const folded = cells.map(fold);
    const found = {positions: {}, missing: [], doubled: []};
    for (const [field, header] of Object.entries({...COLUMNS, ...mapped})) {
      const position = folded.indexOf(fold(header));
      if (position >= 0) {
        found.positions[field] = position;
      } else if (NEEDED_FIELDS.includes(field) || mapped[field]) {
        found.missing.push({column: COLUMNS[field], header});
      }
      if (position !== folded.lastIndexOf(fold(header))) {
        found.doubled.push(header);
      }
    }
    return found;
  };
};

/** A row's text by field; a column that the file lacks is empty. */
export const pickFields = (cells, positions) =>
  Object.fromEntries(
    ALL_FIELDS.map(field => [field, cells[positions[field]] ?? '']),
  );

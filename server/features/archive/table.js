import {cleanLine, firstCharacters} from '../../../domain/text.js';
import {invalid} from '../../platform/errors.js';
import {headerReader, pickFields} from './columns.js';
import {readRecords, refuseUnfitFile} from './records.js';

const DELIMITERS = [',', ';', '\t', '|'];
const LAST_ROW_FOR_HEADER = 50;
const LONGEST_QUOTE = 80;

/** A cell's text as a message may show it. */
export const quoted = text =>
  `"${firstCharacters(cleanLine(text), LONGEST_QUOTE)}"`;

/** The file's first rows, split at each delimiter in turn. */
async function* readOpeningRows(file) {
  for (const delimiter of DELIMITERS) {
    try {
      for await (const record of readRecords(file, delimiter)) {
        if (record.row > LAST_ROW_FOR_HEADER) {
          break;
        }
        yield {...record, delimiter};
      }
    } catch (error) {
      // Sound quotes look broken when a row is split at the wrong delimiter.
      if (!error.isMalformed) {
        throw error;
      }
    }
  }
}

const noHeader = nearest => {
  if (!nearest) {
    return invalid('This file has no header row.');
  }
  const {missing, row, cells} = nearest;
  const headers = missing.map(({header}) => quoted(header)).join(', ');
  return invalid(
    `This file has no column headed ${headers}. Row ${row} reads ${quoted(cells.join(', '))}. ` +
      `Name a column that is headed otherwise with --column "${missing[0].column}=HEADER".`,
  );
};

const findHeader = async (file, readHeader) => {
  const misses = [];
  for await (const record of readOpeningRows(file)) {
    const header = {...record, ...readHeader(record.cells)};
    if (header.missing.length === 0) {
      return header;
    }
    misses.push(header);
  }
  misses.sort(
    (a, b) =>
      a.missing.length - b.missing.length || b.cells.length - a.cells.length,
  );
  throw noHeader(misses[0]);
};

/**
 * Finds the header in `file`, and returns a function that streams the rows
 * under it as `{row, fields, overflows}`, afresh at each call.
 */
export const openTable = async (file, mappings) => {
  const readHeader = headerReader(mappings);
  await refuseUnfitFile(file);
  const header = await findHeader(file, readHeader);
  if (header.doubled.length > 0) {
    throw invalid(
      `Row ${header.row} has two columns headed ${quoted(header.doubled[0])}. Rename or remove one.`,
    );
  }
  const width = header.cells.length;
  // Files that were joined end to end repeat their header.
  const repeatsHeader = cells =>
    header.cells.every((cell, position) => cell === cells[position]);

  return async function* readRows() {
    for await (const {row, cells} of readRecords(file, header.delimiter)) {
      if (row > header.row && !repeatsHeader(cells)) {
        const overflows = cells.slice(width).some(Boolean);
        yield {row, overflows, fields: pickFields(cells, header.positions)};
      }
    }
  };
};

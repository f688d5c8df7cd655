import {createReadStream} from 'node:fs';
import {stat} from 'node:fs/promises';
import {pipeline} from 'node:stream';
import {stripVTControlCharacters} from 'node:util';
import {parse} from 'csv-parse';
import {invalid, tooLarge} from '../../platform/errors.js';

const MEGABYTE = 1024 * 1024;
const MAX_FILE_MEGABYTES = 500;

const PARSING = {
  record_delimiter: ['\r\n', '\n', '\r'],
  max_record_size: MEGABYTE,
  relax_column_count: true,
  relax_quotes: true,
  trim: true,
  raw: true,
  skip_records_with_error: true,
};

const notUtf8 = cause =>
  invalid(
    `${cause} Open it in a spreadsheet, save it as "CSV UTF-8" and import that file.`,
  );

const malformed = message => invalid(message, {isMalformed: true});

// A lone quote, as in 27" monitor, is harmless unless it swallows the next line.
const swallowsLines = ({record, raw}) =>
  record.some(cell => /[\r\n]/.test(cell)) && raw.split('"').length % 2 === 0;

const refuseDamage = (row, entry) => {
  if (entry.error?.code === 'CSV_MAX_RECORD_SIZE') {
    throw malformed(
      `Row ${row} is longer than 1 MB. Look there for a quote mark that isn't closed.`,
    );
  }
  if (entry.error || swallowsLines(entry)) {
    throw malformed(
      `Row ${row} has a quote mark out of place. Put that cell in quotes and double each quote inside it.`,
    );
  }
  if (entry.raw.includes('\0')) {
    throw notUtf8(
      `Row ${row} holds a NUL byte, so this file isn't plain UTF-8 text.`,
    );
  }
};

export const refuseUnfitFile = async file => {
  const facts = await stat(file).catch(() => null);
  if (!facts?.isFile()) {
    throw invalid(`There is no file to read at ${file}.`);
  }
  if (facts.size > MAX_FILE_MEGABYTES * MEGABYTE) {
    throw tooLarge(
      `A file can be at most ${MAX_FILE_MEGABYTES} MB. Split it and import each part.`,
    );
  }
};

/** Streams `{row, cells}` for each row with text, numbered as in a spreadsheet. */
export async function* readRecords(file, delimiter) {
  const parser = parse({
    ...PARSING,
    delimiter,
    // Thrown, an error would overtake the rows before it, the header among them.
    on_skip: error => {
      parser.push({error});
    },
  });
  const decoder = new TextDecoderStream('utf-8', {fatal: true});
  // Whatever goes wrong in the pipeline is thrown by the loop below.
  pipeline(createReadStream(file), decoder, parser, () => {});
  let row = 0;
  try {
    for await (const entry of parser) {
      row += 1;
      refuseDamage(row, entry);
      const cells = entry.record.map(cell =>
        stripVTControlCharacters(cell).trim(),
      );
      if (cells.some(Boolean)) {
        yield {row, cells};
      }
    }
  } catch (error) {
    throw error.code === 'ERR_ENCODING_INVALID_ENCODED_DATA'
      ? notUtf8("This file isn't UTF-8 text.")
      : error;
  }
}

import {checkField, FIELDS} from '../../../domain/fields.js';
import {formatCount} from '../../../domain/text.js';
import {invalid, Refusal} from '../../platform/errors.js';
import {matchCategories} from '../categories/index.js';
import {checkProduct} from '../products/index.js';
import {COLUMNS} from './columns.js';
import {readLaunchDay} from './dates.js';
import {readLogo} from './logos.js';
import {quoted} from './table.js';

const MAX_VOTES = 10_000_000;
// What people and programs write for no value. Na and Nan are names.
const NOTHING = /^(\p{Dash}*|#?N\/A|n\/a|NA|NaN|NULL|null|[Nn]one|\\N)$/u;
// Votes are whole, so a mark before three digits can only group thousands.
const WHOLE_NUMBER =
  /^\+?(\d+|[1-9]\d{0,2}([,.'’ ])(?:\d{2,3}\2)*\d{3})(?:[.,]00?)?$/;
const SCIENTIFIC = /^\d(?:[.,](\d+))?e\+?(\d+)$/i;

const OVERFLOW =
  'It has more cells than the header. Put quotes around any cell that holds the separator.';
const DAMAGED =
  'Some characters were lost (�) before this file was saved. Type them again.';

// Commas part a list only when nothing stronger does: "Okafor, Mara; Sato, Rin".
const splitList = text =>
  text
    .split(/[;|\r\n]/.test(text) ? /[;|\r\n]/ : ',')
    .map(item => item.trim())
    .filter(Boolean);

const toNumber = text => {
  const [, decimals = '', exponent] = text.match(SCIENTIFIC) ?? [];
  // 1.204E+03 is exact, but 1.2E+03 may have been rounded.
  return decimals.length >= Number(exponent)
    ? Number(text.replace(',', '.'))
    : Number(text.match(WHOLE_NUMBER)?.[1].replace(/\D/g, ''));
};

const readVotes = text => {
  const votes = toNumber(text.normalize('NFKC'));
  if (!Number.isInteger(votes) || votes > MAX_VOTES) {
    throw invalid(
      `${quoted(text)} isn't a whole number from 0 to ${formatCount(MAX_VOTES)}, written in full.`,
    );
  }
  return votes;
};

const readMakerName = name => {
  const {value, problem} = checkField(FIELDS.displayName, name);
  if (problem) {
    throw invalid(`${quoted(name)}: ${problem}`);
  }
  return value;
};

const readCategoryIds = (text, matches) => {
  const names = splitList(text);
  const unknown = names.filter(name => !matches.get(name).category);
  if (unknown.length > 0) {
    const describe = name =>
      `${quoted(name)} isn't a category. The nearest is ${quoted(matches.get(name).nearest.name)}.`;
    throw invalid(unknown.map(describe).join(' '));
  }
  return names.map(name => matches.get(name).category.id);
};

const optional = (nothing, read) => text =>
  NOTHING.test(text) ? nothing : read(text);

const readCells = async (readers, fields) => {
  const values = {...fields};
  const problems = {};
  for (const [field, text] of Object.entries(fields)) {
    try {
      if (text.includes('\ufffd')) {
        throw invalid(DAMAGED);
      }
      values[field] = readers[field] ? await readers[field](text) : text;
    } catch (error) {
      if (!(error instanceof Refusal)) {
        throw error;
      }
      values[field] = undefined;
      problems[field] = error.message;
    }
  }
  return {values, problems};
};

const readRow = async ({clock}, readers, {row, fields, overflows}) => {
  if (overflows) {
    return {problems: [{row, message: OVERFLOW}]};
  }
  const cells = await readCells(readers, fields);
  const product = checkProduct(cells.values);
  const {makerIds: makerNames, ...values} = {
    ...cells.values,
    ...product.values,
  };
  const problems = {...product.problems, ...cells.problems};
  if (values.carriedVotes > 0 && values.launchDay >= clock.today()) {
    problems.carriedVotes =
      'Only a launch on a past day can bring votes. Leave this cell empty.';
  }
  return {
    launch: {...values, makerNames, row},
    problems: Object.entries(COLUMNS)
      .filter(([field]) => problems[field])
      .map(([field, column]) => ({row, column, message: problems[field]})),
  };
};

/**
 * Sorts rows of the table into `launches`, which are checked products whose
 * makers are still names, and the `problems` of the rest.
 */
export const readLaunches = async (context, rows, {folder, dateOrders}) => {
  const matches = await matchCategories(
    context,
    rows.flatMap(({fields}) => splitList(fields.categoryIds)),
  );
  const readers = {
    launchDay: text => readLaunchDay(text, dateOrders),
    categoryIds: optional([], text => readCategoryIds(text, matches)),
    makerIds: optional([], text => splitList(text).map(readMakerName)),
    carriedVotes: optional(0, readVotes),
    logo: optional(null, path => readLogo(folder, path)),
  };
  const sorted = {launches: [], problems: []};
  for (const row of rows) {
    const {launch, problems} = await readRow(context, readers, row);
    sorted.problems.push(...problems);
    if (problems.length === 0) {
      sorted.launches.push(launch);
    }
  }
  return sorted;
};

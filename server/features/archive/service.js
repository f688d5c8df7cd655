import {realpath} from 'node:fs/promises';
import {dirname} from 'node:path';
import {sql} from 'kysely';
import {countOf} from '../../../domain/text.js';
import {invalid} from '../../platform/errors.js';
import {newId} from '../../platform/ids.js';
import {inTransaction} from '../../platform/transaction.js';
import {createDateSurvey} from './dates.js';
import {readLaunches} from './rows.js';
import {storeLaunches} from './store.js';
import {openTable} from './table.js';

const BATCH_SIZE = 500;
const GROWTH_BETWEEN_ANALYSES = 4;

/** Thrown to roll a dry run back. */
class Rehearsal extends Error {
  constructor(totals) {
    super('A dry run');
    this.totals = totals;
  }
}

async function* inBatches(rows) {
  let batch = [];
  for await (const row of rows) {
    if (batch.push(row) === BATCH_SIZE) {
      yield batch;
      batch = [];
    }
  }
  yield batch;
}

/** Reads the whole file once, so that what concerns all of it is known first. */
const survey = async (rows, dateOrder) => {
  const dates = createDateSurvey();
  let rowCount = 0;
  for await (const {row, fields} of rows) {
    rowCount += 1;
    dates.add(row, fields.launchDay);
  }
  return {rowCount, dateOrders: dateOrder ? [dateOrder] : dates.settle()};
};

const storeRows = async (
  context,
  rows,
  {onProblem, onProgress, ...reading},
) => {
  const importId = newId();
  const totals = {added: 0, known: 0, invalid: 0};
  let nextAnalysis = BATCH_SIZE;
  for await (const batch of inBatches(rows)) {
    const {launches, problems} = await readLaunches(context, batch, reading);
    problems.forEach(problem => onProblem(problem));
    const {added, repeats} = await storeLaunches(context, importId, launches);
    for (const {row, firstRow} of repeats) {
      const message = `It has the website and launch day of row ${firstRow}, so it is left out.`;
      onProblem({row, message});
    }
    totals.added += added;
    totals.known += launches.length - added;
    totals.invalid += batch.length - launches.length;
    onProgress(totals.added + totals.known + totals.invalid);
    // Plans made for small tables would scan them whole for each later row.
    if (totals.added >= nextAnalysis) {
      await context.db.rows(sql`analyze (skip_locked)`);
      nextAnalysis *= GROWTH_BETWEEN_ANALYSES;
    }
  }
  return totals;
};

/**
 * Imports the launches of a CSV file in one transaction, and returns how many
 * rows were `{added, known, invalid}`. Unless `skipInvalid` is set, one invalid
 * row refuses them all. `onProblem` hears of each as `{row, column, message}`.
 */
export const importArchive = async (
  context,
  file,
  {columns = [], dateOrder, skipInvalid, dryRun, onProblem, onProgress},
) => {
  const readRows = await openTable(file, columns);
  const {rowCount, dateOrders} = await survey(readRows(), dateOrder);
  const folder = await realpath(dirname(file));

  const importRows = async context => {
    const totals = await storeRows(context, readRows(), {
      folder,
      dateOrders,
      onProblem,
      onProgress: done => onProgress?.(done, rowCount),
    });
    if (totals.invalid > 0 && !skipInvalid) {
      throw invalid(
        `Nothing was imported, because of ${countOf(totals.invalid, 'invalid row')}. ` +
          'Mend the file, or add --skip-invalid to import the rest.',
      );
    }
    if (dryRun) {
      throw new Rehearsal(totals);
    }
    return totals;
  };

  return inTransaction(context, importRows).catch(error =>
    error instanceof Rehearsal ? error.totals : Promise.reject(error),
  );
};

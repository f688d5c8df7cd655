import {MultiBar, Presets} from 'cli-progress';
import {Command, Option} from 'commander';
import {countOf} from '../../domain/text.js';
import {DATE_ORDERS, importArchive} from '../features/archive/index.js';
import {withContext} from './withContext.js';

const BAR = {
  format: '{bar} {percentage}% · {value} of {total} rows',
  clearOnComplete: true,
  gracefulExit: false,
};

const describeProblem = ({row, column, message}) =>
  `Row ${row}${column ? `, ${column}` : ''}: ${message}\n`;

const describeTotals = ({added, known, invalid}, dryRun) =>
  [
    `${dryRun ? 'Would import' : 'Imported'} ${countOf(added, 'launch', 'launches')}.`,
    known > 0 && `Skipped ${countOf(known, 'row')} already imported.`,
    invalid > 0 && `Skipped ${countOf(invalid, 'invalid row')}.`,
    dryRun && 'This was a dry run, so nothing changed.',
  ]
    .filter(Boolean)
    .join(' ');

/** Runs `work` with a progress bar, which only a terminal shows. */
const withProgress = work => {
  const bars = new MultiBar(BAR, Presets.shades_classic);
  let bar;
  return work({
    onProgress: (done, total) => {
      bar ??= bars.create(total, 0);
      bar.update(done);
    },
    onProblem: problem =>
      bars.isActive
        ? bars.log(describeProblem(problem))
        : process.stderr.write(describeProblem(problem)),
  }).finally(() => {
    if (bars.isActive) {
      // Prints the lines that still wait for a redraw.
      bars.update();
      bars.stop();
    }
  });
};

export const importCommand = new Command('import')
  .description('add the launches in a CSV file: all of them, or none')
  .argument('<file>', 'a UTF-8 file with a header row')
  .option('--dry-run', 'check the file and count, but change nothing')
  .option('--skip-invalid', 'import the valid rows even if others are not')
  .option(
    '--column <column=header>',
    'read a column from another header; can be repeated',
    (mapping, earlier = []) => [...earlier, mapping],
  )
  .addOption(
    new Option(
      '--date-order <order>',
      'how to read a date such as 04/03/2024',
    ).choices(DATE_ORDERS),
  )
  .addHelpText(
    'after',
    `
Needed columns:   name, tagline, launch day, website
Optional columns: description, categories, makers, votes, logo`,
  )
  .action(async (file, {column: columns, ...options}) => {
    const totals = await withContext(context =>
      withProgress(listeners =>
        importArchive(context, file, {...options, columns, ...listeners}),
      ),
    );
    console.log(describeTotals(totals, options.dryRun));
  });

import { pipeline } from 'node:stream/promises';
import { Argument } from 'commander';
import { mapValues } from 'es-toolkit';
import { storePlace } from '../core/settings.js';
import { DATED_KINDS, EXPORT_KINDS, IMPORT_KINDS } from '../files/limits.js';
import { withStore } from './withStore.js';

// A new store begins with one of these.
const FIRST_KINDS = ['centres', 'catalogue'];

/** Once a second, so that a small file shows none. */
function progressPrinter() {
  let printedAt = performance.now();
  return (stage, fraction) => {
    if (performance.now() - printedAt < 1000) return;
    printedAt = performance.now();
    console.error(`${stage === 'checking' ? 'Checking' : 'Importing'}: ${Math.floor(fraction * 100)}%`);
  };
}

async function runImport(store, kind, file, { dryRun, countedAt }) {
  const { importFile } = await import('../files/importer.js');
  const { describeReport } = await import('../files/report.js');
  const { countTime } = await import('../files/typedCountTime.js');
  if (countedAt !== undefined && kind !== 'stock') throw new Error('--counted-at is only for stock files.');

  // First, so that it is there too when a file is refused for being aimed at the wrong store.
  console.log(`Store: ${storePlace(store.settings)}`);
  const stop = new AbortController();
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => stop.abort(new Error(`Stopped by ${signal}.`)));
  }
  const report = await importFile(store, kind, file, {
    dryRun,
    countedAt: countedAt === undefined ? undefined : countTime(countedAt, store.clock.now()),
    onProgress: progressPrinter(),
    signal: stop.signal,
  });
  console.log(
    describeReport(report, dryRun ? 'Dry run, so nothing was changed.' : 'Imported.', {
      withChanges: dryRun,
    }),
  );
}

async function runExport(store, kind, options) {
  const { datesFault, exportCsv } = await import('../files/exporter.js');
  const { day } = await import('../values/index.js');
  if (Object.keys(options).length > 0 && !DATED_KINDS.includes(kind))
    throw new Error(`--from and --to are only for ${DATED_KINDS.join(' and ')}.`);
  const dates = mapValues(options, day);
  if (datesFault(dates)) throw new Error(datesFault(dates));

  await pipeline(exportCsv(store, kind, dates), process.stdout, { end: false }).catch((error) => {
    // The reader, such as `head`, has all that it wants.
    if (error.code !== 'EPIPE') throw error;
  });
}

export function addCommands(program) {
  program
    .command('import')
    .description('add or update records from a CSV or .xlsx file')
    .addArgument(new Argument('<kind>').choices(IMPORT_KINDS))
    .argument('<file>')
    .option('--dry-run', 'check the file and show what would change')
    .option(
      '--counted-at <time>',
      'when the stock was counted: now, 6:00 or "1/2/2027 6:00" in NZ (default: when the file was last saved)',
    )
    .action((kind, file, options) =>
      withStore((store) => runImport(store, kind, file, options), { create: FIRST_KINDS.includes(kind) }),
    );

  program
    .command('export')
    .description('write records as CSV to standard output')
    .addArgument(new Argument('<kind>').choices(EXPORT_KINDS))
    .option('--from <date>', 'only orders placed on or after this NZ date: 1/2/2027 or 2027-02-01')
    .option('--to <date>', 'only orders placed on or before this NZ date')
    .action((kind, options) => withStore((store) => runExport(store, kind, options)));
}

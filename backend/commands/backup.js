import { resolve } from 'node:path';
import { counted } from '#rules/text';
import { readSettings, storePlace } from '../core/settings.js';

function embeddedSettings(alternative) {
  const settings = readSettings();
  if (!settings.databaseUrl) return settings;
  throw new Error(`DATABASE_URL is set, so the store is in PostgreSQL. Use ${alternative} for that.`);
}

const contents = ({ products, pictures, users, orders }) =>
  [
    counted(products, 'product'),
    counted(pictures, 'picture'),
    counted(users, 'buyer'),
    counted(orders, 'order'),
  ].join(', ');

export function addCommands(program) {
  program
    .command('backup <file>')
    .description('copy the whole embedded store, pictures included, even while it is serving')
    .action(async (file) => {
      const { backUp } = await import('../backup/backup.js');
      const counts = await backUp(embeddedSettings('pg_dump'), resolve(file));
      console.log(`Backed up ${contents(counts)} to ${file}.`);
    });

  program
    .command('restore <file>')
    .description('replace the embedded store with a backup (stop the server first)')
    .action(async (file) => {
      const { restore } = await import('../backup/restore.js');
      const { describeRestore } = await import('../backup/restoreReport.js');
      const { counts, ...outcome } = await restore(embeddedSettings('pg_restore'), resolve(file));
      console.log(`Restored ${contents(counts)}.`);
      for (const line of describeRestore(outcome)) console.log(line);
    });

  program
    .command('move-to-postgres')
    .description('copy the embedded store into the empty database at DATABASE_URL (stop the server first)')
    .action(async () => {
      const { moveToPostgres } = await import('../move/move.js');
      const settings = readSettings();
      const counts = await moveToPostgres(settings, console.log);
      console.log(`Moved ${contents(counts)} to ${storePlace(settings)}.`);
      console.log(`The store in ${settings.dataDir} is unchanged. From now on, serve with DATABASE_URL set.`);
    });
}

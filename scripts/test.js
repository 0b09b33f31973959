// npm test: installs what is missing and runs every stage. `npm test -- server app` runs only those named.
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { ensureChromium } from './support/chromium.js';
import { ensureWebBuild } from './support/expo.js';
import { ensurePackages } from './support/install.js';
import { checkTarball } from './support/installedPackage.js';
import { checkNativeProjects } from './support/nativeProjects.js';
import { ensurePostgres, startPostgres } from './support/postgres.js';
import { checkReleaseBundles } from './support/releaseBundles.js';
import { filesUnder, FRONTEND, main, node, npm, ROOT, tool } from './support/run.js';

const NO_POSTGRES = 'install PostgreSQL, so that initdb is on PATH';
const needsPostgres = (file) => file.endsWith('.postgres.test.js');

async function testFiles(...folders) {
  const files = await Promise.all(folders.map((folder) => filesUnder(join(ROOT, folder))));
  return files.flat().filter((file) => file.endsWith('.test.js'));
}

const nodeTests = (files, databaseUrl) =>
  node(
    [
      '--test',
      '--test-reporter=spec',
      `--test-concurrency=${availableParallelism()}`,
      '--test-timeout=600000',
      ...files,
    ],
    {
      env: { TEST_DATABASE_URL: databaseUrl },
    },
  );

/** Each stage throws to fail. One that this machine cannot run returns the reason. */
const STAGES = {
  lint: () => npm(['run', 'lint']),

  server: async () =>
    nodeTests(
      (await testFiles('rules', 'backend')).filter((file) => !needsPostgres(file)),
      '',
    ),

  async postgres() {
    if (!(await ensurePostgres())) {
      if (process.env.CI) throw new Error(`To run this stage, ${NO_POSTGRES}.`);
      return `not run: ${NO_POSTGRES}`;
    }
    const postgres = await startPostgres();
    // Ctrl+C reaches the tests too. Waiting for them to end leaves time to remove the database.
    const wait = () => (interrupted = true);
    process.on('SIGINT', wait);
    try {
      await nodeTests(await testFiles('backend'), postgres.url);
    } finally {
      await postgres.remove();
      process.off('SIGINT', wait);
    }
  },

  app: () =>
    tool(['jest', '--ci', `--maxWorkers=${Math.min(4, availableParallelism())}`], {
      cwd: FRONTEND,
      env: { TEST_DATABASE_URL: '' },
    }),

  bundles: checkReleaseBundles,

  native: checkNativeProjects,

  async browser() {
    await ensureChromium();
    await ensureWebBuild();
    await tool(['playwright', 'test']);
  },

  async package() {
    await ensureWebBuild();
    await checkTarball();
  },
};

let interrupted = false;

async function runStage(name) {
  console.log(`\n=== ${name} ===`);
  const startedAt = performance.now();
  const outcome = await STAGES[name]().catch((error) => {
    console.error(error.message);
    process.exitCode = 1;
    return 'FAILED';
  });
  const seconds = Math.round((performance.now() - startedAt) / 1000);
  return `${name.padEnd(10)}${`${seconds} s`.padStart(6)}  ${outcome ?? 'passed'}`;
}

await main(async () => {
  const all = Object.keys(STAGES);
  const names = process.argv.length > 2 ? process.argv.slice(2) : all;
  const unknown = names.find((name) => !all.includes(name));
  if (unknown) throw new Error(`There is no stage "${unknown}". The stages are ${all.join(', ')}.`);

  await ensurePackages();
  const summary = [];
  for (const name of names) if (!interrupted) summary.push(await runStage(name));
  console.log(`\n${summary.join('\n')}`);
});

import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { filesUnder, FRONTEND, ROOT, TO_STDERR, tool } from './run.js';

export const WEB_BUILD = join(FRONTEND, 'dist');
const STAMP = join(WEB_BUILD, '.built-from');
const NOT_SOURCE = /^(\..*|node_modules|dist|android|ios|testing|.*\.test\.js)$/;
const COMPRESSIBLE = /\.(js|css|html|json|ttf)$/;

/** Runs Expo's command line with no network, and without the developer's own frontend/.env. */
export const expo = (args, { env, ...options } = {}) =>
  tool(['expo', ...args], {
    cwd: FRONTEND,
    stdio: TO_STDERR,
    ...options,
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_DOTENV: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      NODE_ENV: 'production',
      ...env,
    },
  });

// By content rather than by date, which a checkout or a copy changes.
async function hashOfSources() {
  const sources = await Promise.all(
    [FRONTEND, join(ROOT, 'rules')].map((folder) => filesUnder(folder, NOT_SOURCE)),
  );
  const hash = createHash('sha256');
  for (const file of [...sources.flat(), join(ROOT, 'package-lock.json')]) {
    hash.update(`${relative(ROOT, file)}\0`).update(await readFile(file));
  }
  return hash.digest('hex');
}

// Brotli's highest quality would save a tenth more, and take twenty times as long.
const COMPRESSORS = {
  br: (bytes) => promisify(brotliCompress)(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }),
  gz: (bytes) => promisify(gzip)(bytes, { level: 9 }),
};

async function precompress(file) {
  const bytes = await readFile(file);
  for (const [suffix, compress] of Object.entries(COMPRESSORS))
    await writeFile(`${file}.${suffix}`, await compress(bytes));
}

/** Builds the web app into frontend/dist, unless it was built from these very sources. */
export async function ensureWebBuild() {
  const sources = await hashOfSources();
  if (existsSync(STAMP) && (await readFile(STAMP, 'utf8')) === sources) return;
  console.error('Building the web app.');
  await expo(['export', '--platform', 'web', '--output-dir', WEB_BUILD]);
  await Promise.all((await filesUnder(WEB_BUILD)).filter((file) => COMPRESSIBLE.test(file)).map(precompress));
  await writeFile(STAMP, sources);
}

import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { filesUnder, FRONTEND, ROOT, tool } from './run.js';

export const WEB_BUILD = join(FRONTEND, 'dist');
const STAMP = join(WEB_BUILD, '.built-from');
const NOT_SOURCE = /^(\..*|node_modules|dist|android|ios|testing|.*\.test\.js)$/;
const COMPRESSIBLE = /\.(js|css|html|json|ttf)$/;

export const expoExport = (args, env) =>
  tool(['expo', 'export', ...args], {
    cwd: FRONTEND,
    env: {
      EXPO_OFFLINE: '1',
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

async function precompress() {
  for (const file of (await filesUnder(WEB_BUILD, /^\./)).filter((name) => COMPRESSIBLE.test(name))) {
    const bytes = await readFile(file);
    await writeFile(`${file}.br`, brotliCompressSync(bytes));
    await writeFile(`${file}.gz`, gzipSync(bytes, { level: 9 }));
  }
}

/** Builds the web app into frontend/dist, unless it was built from these very sources. */
export async function ensureWebBuild() {
  const sources = await hashOfSources();
  if (existsSync(STAMP) && (await readFile(STAMP, 'utf8')) === sources) return;
  console.log('Building the web app.');
  await expoExport(['--platform', 'web', '--output-dir', WEB_BUILD]);
  await precompress();
  await writeFile(STAMP, sources);
}

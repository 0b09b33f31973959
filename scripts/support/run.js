// These scripts run before anything is installed, so they import only Node's own modules and each other.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));
export const FRONTEND = join(ROOT, 'frontend');
export const isRoot = process.getuid?.() === 0;

/** Runs a program to its end, showing its output, and throws if it fails. */
export async function run(program, args, { cwd = ROOT, env, ...options } = {}) {
  const child = spawn(program, args, { cwd, env: { ...process.env, ...env }, stdio: 'inherit', ...options });
  const [code, signal] = await once(child, 'exit');
  if (code === 0) return;
  const command = [program, ...args].join(' ').replace(/(?<=.{120}).+/s, '…');
  throw new Error(`"${command}" ended with ${signal ?? `code ${code}`}.`);
}

export const node = (args, options) => run(process.execPath, args, options);

// npm hands its own flags down to scripts. An outer `install -g .` or `pack --dry-run` is not meant for us.
const NO_OUTER_FLAGS = {
  npm_config_global: 'false',
  npm_config_location: 'project',
  npm_config_dry_run: 'false',
};

/** The npm that started this script, if one did: on Windows, `npm` itself cannot be run without a shell. */
export function npm(args, { env, ...rest } = {}) {
  const options = { ...rest, env: { ...NO_OUTER_FLAGS, ...env } };
  const script = process.env.npm_execpath;
  return script ? node([script, ...args], options) : run('npm', args, options);
}

/** `npm pack` installs and builds, and scripts read the tarball's name from its standard output. */
export const TO_STDERR = ['ignore', process.stderr, process.stderr];

/** Runs a command that one of the project's packages provides. */
export const tool = (args, options) => npm(['exec', '--no', '--', ...args], options);

export const findProgram = (name, folders = process.env.PATH.split(delimiter)) =>
  folders.map((folder) => join(folder, name)).find(existsSync);

/** Every file under a folder, in a fixed order, leaving out names that match `ignored`. */
export async function filesUnder(folder, ignored = /^node_modules$/) {
  const entries = (await readdir(folder, { withFileTypes: true })).filter(({ name }) => !ignored.test(name));
  const files = entries.map((entry) =>
    entry.isDirectory() ? filesUnder(join(folder, entry.name), ignored) : join(folder, entry.name),
  );
  return (await Promise.all(files)).flat().sort();
}

export async function inTemporaryFolder(work) {
  const folder = await mkdtemp(join(tmpdir(), 'supplies-'));
  try {
    return await work(folder);
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}

/** Runs a script's body. A failure names its cause and exits non-zero. */
export async function main(body) {
  try {
    await body();
  } catch (error) {
    console.error(`error: ${error.message}`);
    process.exitCode = 1;
  }
}

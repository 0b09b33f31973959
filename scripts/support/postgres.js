import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readdirSync } from 'node:fs';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { canInstallDebianPackages, installDebianPackage } from './install.js';
import { findProgram, isRoot, run } from './run.js';

// Debian keeps the server's programs off PATH, in a folder for each version.
const DEBIAN_FOLDER = '/usr/lib/postgresql';

function findInitdb() {
  const versions = existsSync(DEBIAN_FOLDER) ? readdirSync(DEBIAN_FOLDER).sort((a, b) => b - a) : [];
  return (
    findProgram('initdb') ??
    findProgram(
      'initdb',
      versions.map((version) => join(DEBIAN_FOLDER, version, 'bin')),
    )
  );
}

/** Installs PostgreSQL if it is missing and can be, and says whether it is now there. */
export async function ensurePostgres() {
  if (!findInitdb() && canInstallDebianPackages()) await installDebianPackage('postgresql');
  return Boolean(findInitdb());
}

async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** PostgreSQL will not run as root, so root runs it as the user that its package made. */
function owner() {
  const id = (flag) => Number(execFileSync('id', [flag, 'postgres'], { encoding: 'utf8' }));
  return isRoot ? { uid: id('-u'), gid: id('-g') } : {};
}

/** Starts a throwaway PostgreSQL on loopback, in a temporary folder. Only with `fsync` do commits wait for the disk. */
export async function startPostgres({ fsync = false } = {}) {
  const initdb = findInitdb();
  if (!initdb) throw new Error("PostgreSQL's initdb is not on PATH.");
  const folder = await mkdtemp(join(tmpdir(), 'supplies-postgres-'));
  const user = owner();
  if (isRoot) await chown(folder, user.uid, user.gid);

  const options = { ...user, cwd: folder, env: { LC_ALL: 'C' }, stdio: ['ignore', 'ignore', 'inherit'] };
  const control = (...args) =>
    run(join(dirname(initdb), 'pg_ctl'), ['--pgdata', folder, '--wait', ...args], options);
  const port = await freePort();
  const settings = `-p ${port} -c listen_addresses=127.0.0.1 -c unix_socket_directories= -c max_connections=300 -c fsync=${fsync}`;
  const postgres = {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start: () => control('start', '--log', join(folder, 'server.log'), '--options', settings),
    /** `fast` says goodbye to its clients; `immediate` is as good as a crash. */
    stop: (mode) => control('stop', '--mode', mode),
    async remove() {
      if (existsSync(join(folder, 'postmaster.pid'))) await postgres.stop('immediate');
      await rm(folder, { recursive: true, force: true });
    },
  };
  try {
    await run(
      initdb,
      ['--pgdata', folder, '--username=postgres', '--auth=trust', '--encoding=UTF8', '--no-sync'],
      options,
    );
    await postgres.start();
  } catch (error) {
    await postgres.remove();
    throw error;
  }
  return postgres;
}

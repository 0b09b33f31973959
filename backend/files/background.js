// Imports from the back office. Each runs in a process of its own, so that neither its work nor its
// memory is ever the server's.
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { remembered } from '../core/store.js';
import { DAY } from '../core/time.js';
import { startRun, updateRun } from './runs.js';
import { dropUpload, hasUpload, keepUpload } from './uploads.js';

const KEEP_UPLOADS_MS = 7 * DAY;

const workersOf = (store) => remembered(store, 'importWorkers', () => new Map());

function startWorker(store, runId, state) {
  const worker = fork(new URL('./worker.js', import.meta.url), { execArgv: [] });
  worker.send({ settings: { ...store.settings, cardProcessor: null }, runId, now: store.clock.now() });
  const ended = once(worker, 'exit')
    .then(
      ([code]) => code === 0,
      () => false,
    )
    .then(async (cleanly) => {
      const failure = worker.killed ? 'The server stopped.' : 'The import stopped unexpectedly.';
      if (!cleanly) await updateRun(store, runId, { state: 'interrupted', failure }, { state });
    })
    .catch((err) => store.log.error({ err }, 'Could not record a failed import'))
    .finally(() => workersOf(store).delete(worker));
  workersOf(store).set(worker, ended);
}

/** Stops this server's imports after the transaction that each is in. */
export async function stopWorkers(store) {
  for (const worker of workersOf(store).keys()) worker.kill();
  await Promise.all(workersOf(store).values());
}

async function dropStaleUploads(store) {
  const stale = await store.db
    .selectFrom('importRuns')
    .select('id')
    .where('id', 'in', store.db.selectFrom('importUploads').select('runId'))
    .where('aliveAt', '<', Date.now() - KEEP_UPLOADS_MS)
    .execute();
  for (const { id } of stale) await dropUpload(store, id);
}

/** Keeps an upload and starts checking it. Returns its run's id. */
export async function previewUpload(store, { kind, file, pictures, countedAt, lastModified, by }) {
  await dropStaleUploads(store);
  const savedAt = countedAt === null ? Math.min(lastModified ?? Infinity, store.clock.now()) : null;
  const id = await startRun(store, { kind, fileName: file.name, by, countedAt, savedAt, state: 'checking' });
  await keepUpload(store, id, [file, ...pictures]);
  startWorker(store, id, 'checking');
  return id;
}

// Both of these move a run on only from the state in which it was read, so two presses act once.
const isWaiting = (run) => run.state === 'checked' || (run.state === 'interrupted' && run.appliedAt !== null);

/** Starts importing a previewed or interrupted upload, and says whether it did. */
export async function applyUpload(store, run, by) {
  if (!isWaiting(run) || !(await hasUpload(store, run.id))) return false;
  const fields = { state: 'importing', percent: 0, failure: null, appliedAt: store.clock.now(), by };
  const started = await updateRun(store, run.id, fields, { aliveAt: run.aliveAt, pid: run.pid });
  if (started) startWorker(store, run.id, 'importing');
  return started;
}

export async function discardUpload(store, run) {
  const discarded = await updateRun(store, run.id, { state: 'discarded' }, { state: 'checked' });
  if (discarded) await dropUpload(store, run.id);
  return discarded;
}

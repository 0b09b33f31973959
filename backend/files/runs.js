// The record of each import: who ran it, how far it got, and whether it is still alive.
// States: checking, then refused or checked (a preview), then importing, then done or interrupted.
import { hostname } from 'node:os';
import { MINUTE } from '../core/time.js';

const AT_WORK = ['checking', 'importing'];
const SILENCE_MEANS_DEAD = 2 * MINUTE;

// Signs of life go by the machine's clock, whatever the store's is.
const claim = () => ({ host: hostname(), pid: process.pid, aliveAt: Date.now() });

function isAlive({ host, pid, aliveAt }) {
  if (Date.now() - aliveAt > SILENCE_MEANS_DEAD) return false;
  if (host !== hostname()) return true;
  try {
    // Signal 0 sends nothing. It only asks whether the process exists.
    return process.kill(pid, 0);
  } catch (error) {
    return error.code === 'EPERM';
  }
}

/** A row as a run. One whose process has died without a word is interrupted. */
export function asRun(row) {
  const state = AT_WORK.includes(row.state) && !isAlive(row) ? 'interrupted' : row.state;
  return { ...row, state, atWork: AT_WORK.includes(state), report: JSON.parse(row.report) };
}

export async function startRun(store, fields) {
  const values = { ...fields, ...claim(), createdAt: store.clock.now() };
  return (await store.db.insertInto('importRuns').values(values).returning('id').executeTakeFirstOrThrow())
    .id;
}

/** Changes a run, if it still has the values in `expected`, and says whether it did. */
export async function updateRun(store, id, { report, ...fields }, expected = {}) {
  const { numUpdatedRows } = await store.db
    .updateTable('importRuns')
    .set({ ...fields, ...claim(), report: JSON.stringify(report) })
    .where((eb) => eb.and({ id, ...expected }))
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

export async function readRun(store, id) {
  const row = await store.db.selectFrom('importRuns').selectAll().where('id', '=', id).executeTakeFirst();
  return row && asRun(row);
}

const lastApplied = (store, kind) =>
  store.db
    .selectFrom('importRuns')
    .where('kind', '=', kind)
    .where('appliedAt', 'is not', null)
    .orderBy('appliedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(1);

/** The last import of this kind to be applied, if it stopped part-way. */
export async function unfinishedRun(store, kind) {
  const row = await lastApplied(store, kind).selectAll().executeTakeFirst();
  const run = row && asRun(row);
  return run?.state === 'interrupted' ? run : null;
}

/** The count time of the last import of these bytes as stock, other than the run `runId`. */
export async function earlierCountTime(store, fileHash, runId) {
  const row = await lastApplied(store, 'stock')
    .select('countedAt')
    .where('fileHash', '=', fileHash)
    .$if(runId !== undefined, (query) => query.where('id', '!=', runId))
    .executeTakeFirst();
  return row?.countedAt;
}

/** Runs `work`, recording a sign of life and `percent()` twice a second. */
export async function whileAlive(store, id, percent, work) {
  let beat = null;
  const timer = setInterval(() => {
    // A missed beat harms nothing, and `work` reports a database that has gone away.
    beat ??= updateRun(store, id, { percent: percent() })
      .catch(() => {})
      .finally(() => (beat = null));
  }, 500);
  try {
    return await work();
  } finally {
    clearInterval(timer);
    await beat;
  }
}

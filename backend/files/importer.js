// An import checks the whole file first, and only then writes, in transactions short enough for buyers.
import { readFile, stat } from 'node:fs/promises';
import { basename, dirname, isAbsolute, join, normalize } from 'node:path';
import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import { formatDateTime } from '#rules/nzTime';
import { COMMAND_LINE } from '../core/changeLog.js';
import { digest } from '../core/secrets.js';
import { BadValue, quoted } from '../values/index.js';
import { settleCountTime } from './countTime.js';
import * as accounts from './kinds/accounts.js';
import * as catalogue from './kinds/catalogue.js';
import * as centres from './kinds/centres.js';
import * as stock from './kinds/stock.js';
import { MOST_FILE_BYTES, TOO_LARGE } from './limits.js';
import { FileProblem, Report } from './report.js';
import { startRun, unfinishedRun, updateRun, whileAlive } from './runs.js';

/**
 * Each kind has `check(bytes, job)`, which returns a plan and writes nothing, and `write(plan, job)`,
 * which yields the fraction done after each transaction.
 */
export const KINDS = { centres, catalogue, stock, accounts };

// Long enough for a waiting server to take the database's write lock.
const PAUSE_BETWEEN_WRITES_MS = 2;

function noPictures() {
  throw new BadValue('This picture was not given with the file.');
}

async function check(kind, bytes, job, file) {
  let plan;
  try {
    if (bytes.length > MOST_FILE_BYTES) throw new FileProblem(TOO_LARGE);
    if (kind === 'stock') job.countedAt = await settleCountTime(job.store, job.report, file);
    plan = await KINDS[kind].check(bytes, job);
  } catch (error) {
    if (!(error instanceof FileProblem)) throw error;
    job.report.problem(error.row, null, error.message);
  }
  job.report.refuseIfFaulty();
  return plan;
}

/**
 * Checks a file's bytes and returns `{ report, write }`, or throws FileRefused. Nothing changes until
 * `write()` is called. `onProgress(stage, fraction)` follows both. A stock file's time comes from
 * `countedAt`, if staff gave one, and `savedAt`. `runId` is this import's own run, if it has one yet.
 */
export async function planImport(store, kind, bytes, options = {}) {
  const { readPicture = noPictures, countedAt, savedAt, runId, onProgress, signal } = options;
  const report = new Report(KINDS[kind].unit);
  const fileHash = digest(bytes);
  const unfinished = await unfinishedRun(store, kind);
  const resumes = unfinished?.fileHash === fileHash;
  if (unfinished) {
    const what = `The import of ${quoted(unfinished.fileName)} on ${formatDateTime(unfinished.appliedAt)} was interrupted`;
    report.note(null, null, `${what}. ${resumes ? 'This one finishes it.' : 'Only part of it was written.'}`);
  }

  const progressOf = (stage, pause) => async (fraction) => {
    onProgress?.(stage, fraction);
    await pause();
    signal?.throwIfAborted();
  };
  const job = { store, report, countedAt: null, readPicture, progress: progressOf('checking', nextTurn) };
  const plan = await check(kind, bytes, job, { countedAt, savedAt, fileHash, runId });

  async function write() {
    const progress = progressOf('importing', () => sleep(PAUSE_BETWEEN_WRITES_MS));
    for await (const fraction of KINDS[kind].write(plan, job)) await progress(fraction);
  }
  return { report, write, fileHash, countedAt: job.countedAt };
}

/** Imports a file's bytes and returns the report. It takes the options of `planImport` too. */
export async function importBytes(store, kind, bytes, options = {}) {
  const { dryRun, fileName = kind, by = COMMAND_LINE } = options;
  let percent = 0;
  function onProgress(stage, fraction) {
    if (stage === 'importing') percent = Math.floor(fraction * 100);
    options.onProgress?.(stage, fraction);
  }
  const { report, write, fileHash, countedAt } = await planImport(store, kind, bytes, {
    ...options,
    onProgress,
  });
  if (dryRun) return report;

  const appliedAt = store.clock.now();
  const id = await startRun(store, {
    kind,
    fileName,
    fileHash,
    by,
    countedAt,
    appliedAt,
    state: 'importing',
  });
  try {
    await whileAlive(store, id, () => percent, write);
  } catch (error) {
    await updateRun(store, id, { state: 'interrupted', percent, failure: error.message }).catch(() => {});
    const advice = 'What was written is whole. Import the same file again to finish.';
    throw new Error(`The import was interrupted at ${percent}%: ${error.message}\n${advice}`, {
      cause: error,
    });
  }
  await updateRun(store, id, { state: 'done', percent: 100, report });
  return report;
}

async function readWithinLimit(path) {
  try {
    const { size, mtimeMs } = await stat(path);
    if (size <= MOST_FILE_BYTES) return { bytes: await readFile(path), savedAt: Math.round(mtimeMs) };
  } catch (error) {
    const causes = { ENOENT: 'There is no such file.', EISDIR: 'That is a folder, not a file.' };
    throw new BadValue(causes[error.code] ?? `The file cannot be read (${error.code}).`);
  }
  throw new BadValue(TOO_LARGE);
}

/** Imports the file at `path`, with the pictures beside it. Options are those of `importBytes`. */
export async function importFile(store, kind, path, options) {
  function readPicture(name) {
    const relative = normalize(name.replaceAll('\\', '/'));
    if (isAbsolute(relative) || /^\.\.([/\\]|$)|:[/\\]/.test(relative)) {
      throw new BadValue('Give the name of a file beside this one, or in a folder beside it.');
    }
    return readWithinLimit(join(dirname(path), relative)).then(({ bytes }) => bytes);
  }
  const { bytes, savedAt } = await readWithinLimit(path).catch((error) => {
    throw new Error(`${path}: ${error.message}`);
  });
  return importBytes(store, kind, bytes, { fileName: basename(path), savedAt, readPicture, ...options });
}

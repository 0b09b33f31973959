// The process that checks or applies one upload. All that it has to say goes into the run's row.
import { once } from 'node:events';
import { openStore } from '../core/store.js';
import { BadValue } from '../values/index.js';
import { planImport } from './importer.js';
import { FileRefused } from './report.js';
import { readRun, updateRun, whileAlive } from './runs.js';
import { dropUpload, readUpload, uploadedPictures } from './uploads.js';

const stop = new AbortController();
for (const event of ['SIGINT', 'SIGTERM', 'disconnect']) {
  process.on(event, () => stop.abort(new Error('The server stopped.')));
}

async function work(store, run) {
  const applying = run.state === 'importing';
  const pictures = await uploadedPictures(store, run.id);
  function readPicture(name) {
    // A browser sends a file's name without its folder.
    const file = pictures.get(name.split(/[/\\]/).at(-1).toLowerCase());
    if (!file) throw new BadValue('Choose this picture under Pictures when you upload the file.');
    return readUpload(store, run.id, file);
  }

  let percent = 0;
  function onProgress(stage, fraction) {
    if (stage === (applying ? 'importing' : 'checking')) percent = Math.floor(fraction * 100);
  }

  const steps = async () => {
    const bytes = await readUpload(store, run.id, 0);
    const options = {
      // The preview's time is worked out afresh unless staff gave it: the same file may have been applied since.
      countedAt: run.savedAt === null ? run.countedAt : null,
      savedAt: run.savedAt,
      runId: run.id,
      readPicture,
      onProgress,
      signal: stop.signal,
    };
    // Applying checks again, since the store may have changed after the preview.
    const { report, write, fileHash, countedAt } = await planImport(store, run.kind, bytes, options);
    await updateRun(store, run.id, { fileHash, countedAt });
    if (applying) await write();
    return { state: applying ? 'done' : 'checked', percent: 100, report };
  };
  const outcome = await whileAlive(store, run.id, () => percent, steps).catch((error) =>
    error instanceof FileRefused
      ? { state: 'refused', report: error.report, appliedAt: null }
      : { state: 'interrupted', percent, failure: error.message },
  );
  await updateRun(store, run.id, outcome);
  if (['done', 'refused'].includes(outcome.state)) await dropUpload(store, run.id);
}

const [{ settings, runId, now }] = await once(process, 'message');
const ahead = now - Date.now();
const store = await openStore(settings, { clock: { now: () => Date.now() + ahead } });
await work(store, await readRun(store, runId));
await store.close();
if (process.connected) process.disconnect();

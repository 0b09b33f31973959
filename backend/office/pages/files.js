import { Readable } from 'node:stream';
import { nzDay } from '#rules/nzTime';
import { recordChange } from '../../core/changeLog.js';
import { conflict, notFound } from '../../core/errors.js';
import { applyUpload, discardUpload, previewUpload, stopWorkers } from '../../files/background.js';
import { datesFault, exportCsv } from '../../files/exporter.js';
import { DATED_KINDS, EXPORT_KINDS, IMPORT_KINDS, MOST_FILE_BYTES, TOO_LARGE } from '../../files/limits.js';
import { describeTiming, listsOf, summarise } from '../../files/report.js';
import { asRun, unfinishedRun } from '../../files/runs.js';
import { countTime } from '../../files/typedCountTime.js';
import { hasUpload } from '../../files/uploads.js';
import { BadValue, day } from '../../values/index.js';
import { Form, formHandler, rowOf } from '../forms.js';
import { asked, paged, searched } from '../lists.js';
import { finish, render } from '../render.js';

const UPLOAD = {
  bytes: 2 * MOST_FILE_BYTES,
  tooLarge: 'A file can be at most 100 MB, and 200 MB with its pictures. Split it into smaller files.',
};

function kind(text) {
  if (!IMPORT_KINDS.includes(text)) throw new BadValue('Choose one from the list.');
  return text;
}

// The page's script sends this. It is negative for a file dated before 1970.
function lastModified(text) {
  if (!/^-?\d{1,16}(\.\d+)?$/.test(text))
    throw new BadValue('The time of this file cannot be read. Choose it again.');
  return Math.round(Number(text));
}

function readUpload(store, { body, uploads }) {
  const form = new Form(body);
  const columns = {
    kind: { read: kind },
    countedAt: { read: (text) => countTime(text, store.clock.now()) },
    lastModified: { read: lastModified },
  };
  const fields = form.read(columns, { blanks: { countedAt: null, lastModified: null }, isNew: true });
  if (fields.countedAt && fields.kind !== 'stock')
    form.errors.countedAt = 'Only a stock file has a count time.';
  const file = uploads.find(({ field }) => field === 'file');
  if (!file) form.errors.file = 'Choose a file.';
  else if (file.bytes.length > MOST_FILE_BYTES) form.errors.file = TOO_LARGE;
  else if (form.errors.lastModified) form.errors.file = form.errors.lastModified;
  form.refuseIfFaulty();
  return { ...fields, file, pictures: uploads.filter(({ field }) => field === 'pictures') };
}

function readDates(request) {
  // This form is sent in the address, so that it can be bookmarked.
  request.body = { from: asked(request, 'from'), to: asked(request, 'to') };
  const form = new Form(request.body);
  const dates = form.read({ from: { read: day }, to: { read: day } }, { blanks: { from: null, to: null } });
  if (datesFault(dates)) form.errors.to = datesFault(dates);
  form.refuseIfFaulty();
  return dates;
}

export default function files(app, store) {
  app.addHook('onClose', () => stopWorkers(store));

  async function showList(request, reply) {
    const query = store.db.selectFrom('importRuns').selectAll().orderBy('id', 'desc');
    const list = await paged(request, searched(query, request, ['fileName', 'kind', 'by']));
    const unfinished = await Promise.all(IMPORT_KINDS.map((kind) => unfinishedRun(store, kind)));
    return render(reply, 'files/list', {
      title: 'Import and export',
      list,
      runs: list.rows.map(asRun),
      unfinished: unfinished.filter(Boolean),
      // A refused export is drawn here too.
      path: '/office/files',
      IMPORT_KINDS,
      DATED_KINDS,
    });
  }
  app.get('/files', showList);

  app.post(
    '/files',
    { config: { upload: UPLOAD } },
    formHandler(showList, async (request, reply) => {
      const id = await previewUpload(store, { ...readUpload(store, request), by: request.staff.email });
      return finish(reply, `/files/${id}`);
    }),
  );

  const runOf = async (request) => asRun(await rowOf(store, request, 'importRuns', 'import'));

  async function show(request, reply) {
    const run = await runOf(request);
    return render(reply, 'files/run', {
      title: run.fileName,
      run,
      summarise,
      describeTiming,
      lists: ['refused', 'checked', 'done'].includes(run.state) ? listsOf(run.report) : [],
      kept: await hasUpload(store, run.id),
    });
  }
  app.get('/files/:id', show);

  const action = (path, work) =>
    app.post(
      `/files/:id/${path}`,
      formHandler(show, async (request, reply) => {
        const run = await runOf(request);
        if (!(await work(run, request.staff.email)))
          throw conflict('import_moved_on', 'This import is no longer waiting.');
        return finish(reply, `/files/${run.id}`);
      }),
    );

  action('apply', async (run, by) => {
    const started = await applyUpload(store, run, by);
    if (started)
      await recordChange(store, by, `import:${run.id}`, `Applied the ${run.kind} file ${run.fileName}`);
    return started;
  });
  action('discard', (run) => discardUpload(store, run));

  app.get(
    '/export/:kind',
    formHandler(showList, (request, reply) => {
      const { kind } = request.params;
      if (!EXPORT_KINDS.includes(kind)) throw notFound('export');
      const { from, to } = DATED_KINDS.includes(kind) ? readDates(request) : {};
      const name = [kind, from, (from || to) && 'to', to ?? nzDay(store.clock.now())]
        .filter(Boolean)
        .join('-');
      return reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', `attachment; filename="${name}.csv"`)
        .send(Readable.from(exportCsv(store, kind, { from, to }), { objectMode: false }));
    }),
  );
}

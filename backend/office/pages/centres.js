import { isEmptyObject } from 'es-toolkit';
import { formatDate, formatWeekday } from '#rules/nzTime';
import { cautionsFor } from '../../centres/cautions.js';
import { centresChanged } from '../../centres/changes.js';
import { CENTRE_DEFAULTS, readCentres, saveCentres } from '../../centres/editing.js';
import { holidaysAhead } from '../../centres/openPeriods.js';
import { recentChanges } from '../../core/changeLog.js';
import { notFound } from '../../core/errors.js';
import { columns } from '../../files/kinds/centres.js';
import { describeEdit } from '../editSummary.js';
import { formHandler, idOf, readForm } from '../forms.js';
import { filtered, paged } from '../lists.js';
import { logged, saveEdit } from '../logged.js';
import { finish, render } from '../render.js';

const blanks = Object.fromEntries(
  Object.entries(columns)
    .map(([name, { field = name }]) => [name, CENTRE_DEFAULTS[field]])
    .filter(([, blank]) => blank !== undefined),
);

async function centreOf(store, request) {
  const id = idOf(request, 'centre');
  const centre = (await readCentres(store)).find((centre) => centre.id === id);
  if (!centre) throw notFound('centre');
  return centre;
}

export default function centres(app, store) {
  app.get('/centres', async (request, reply) => {
    const found = filtered(
      await readCentres(store),
      request,
      ({ code, name, region }) => `${code} ${name} ${region}`,
    );
    const list = await paged(request, found);
    const cautions = (await Promise.all(list.rows.map((centre) => cautionsFor(store, centre)))).flat();
    return render(reply, 'centres/list', { title: 'Trade centres', list, cautions });
  });

  const showNew = (_request, reply) =>
    render(reply, 'centres/edit', { title: 'New trade centre', cautions: [] });
  app.get('/centres/new', showNew);

  app.post(
    '/centres/new',
    formHandler(showNew, async (request, reply) => {
      const fields = readForm(request.body, columns, { blanks, isNew: true });
      const { id } = await logged(store, request, async (tx) => {
        const [id] = await saveCentres(tx, [{ fields }]);
        return { id, subject: `centre:${id}`, summary: `Created centre ${fields.name}` };
      });
      return finish(reply, `/centres/${id}`, 'Saved.');
    }),
  );

  async function show(request, reply) {
    const centre = await centreOf(store, request);
    return render(reply, 'centres/edit', {
      title: centre.name,
      centre,
      cautions: await cautionsFor(store, centre),
      holidays: holidaysAhead(centre, store.clock.now()).map((holiday) => ({
        ...holiday,
        day: `${formatWeekday(holiday.date)} ${formatDate(holiday.date)}`,
      })),
      changes: await recentChanges(store, `centre:${centre.id}`),
    });
  }
  app.get('/centres/:id', show);

  app.post(
    '/centres/:id',
    formHandler(show, (request, reply) =>
      saveEdit(store, reply, {
        page: `/centres/${idOf(request, 'centre')}`,
        lock: (tx) => centresChanged(tx).then(() => centreOf(tx, request)),
        async save(tx, centre) {
          const fields = readForm(request.body, columns, { blanks, stored: centre });
          if (isEmptyObject(fields)) return null;
          await saveCentres(tx, [{ id: centre.id, fields }]);
          return {
            subject: `centre:${centre.id}`,
            summary: `${centre.name}: ${describeEdit(centre, fields, columns)}`,
          };
        },
      }),
    ),
  );
}

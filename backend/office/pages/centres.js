import { formatDate, formatWeekday } from '#rules/nzTime';
import { cautionsFor } from '../../centres/cautions.js';
import { CENTRE_DEFAULTS, readCentres, saveCentres } from '../../centres/editing.js';
import { holidaysAhead } from '../../centres/openPeriods.js';
import { recentChanges } from '../../core/changeLog.js';
import { notFound } from '../../core/errors.js';
import { columns } from '../../files/kinds/centres.js';
import { describeEdit } from '../editSummary.js';
import { formHandler, idOf, isEmpty, NO_CHANGES, readForm } from '../forms.js';
import { filtered, paged } from '../lists.js';
import { logged } from '../logged.js';
import { finish, render } from '../render.js';

const blanks = Object.fromEntries(
  Object.entries(columns)
    .map(([name, { field = name }]) => [name, CENTRE_DEFAULTS[field]])
    .filter(([, blank]) => blank !== undefined),
);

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

  /** The centre that the address names, or null on the page for a new one. */
  async function centreOf(request) {
    if (request.params.id === undefined) return null;
    const id = idOf(request, 'centre');
    const centre = (await readCentres(store)).find((centre) => centre.id === id);
    if (!centre) throw notFound('centre');
    return centre;
  }

  async function show(request, reply) {
    const centre = await centreOf(request);
    if (!centre) return render(reply, 'centres/edit', { title: 'New trade centre', cautions: [] });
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

  const save = formHandler(show, async (request, reply) => {
    const centre = await centreOf(request);
    const fields = readForm(request.body, columns, { blanks, isNew: !centre, stored: centre });
    if (isEmpty(fields)) return finish(reply, `/centres/${centre.id}`, NO_CHANGES);
    const { id } = await logged(store, request, async (tx) => {
      const [id] = await saveCentres(tx, [{ id: centre?.id, fields }]);
      const summary = centre
        ? `${centre.name}: ${describeEdit(centre, fields, columns)}`
        : `Created centre ${fields.name}`;
      return { id, subject: `centre:${id}`, summary };
    });
    return finish(reply, `/centres/${id}`, 'Saved.');
  });

  for (const path of ['/centres/new', '/centres/:id']) {
    app.get(path, show);
    app.post(path, save);
  }
}

import { readCentres, saveCentres } from '../../centres/editing.js';
import { notFound } from '../../core/errors.js';
import { columns } from '../../imports/kinds/centres.js';
import { describeFields } from '../../imports/records.js';
import { logged, recentChanges } from '../changeLog.js';
import { formHandler, idOf, isEmpty, NO_CHANGES, readForm } from '../forms.js';
import { filtered, paged } from '../lists.js';
import { finish, render } from '../render.js';

const blanks = {
  address: '',
  phone: '',
  weekdays: 'closed',
  saturday: 'closed',
  sunday: 'closed',
  closed_dates: [],
};

export default function centres(app, store) {
  app.get('/centres', async (request, reply) => {
    const found = filtered(
      await readCentres(store),
      request,
      ({ code, name, region }) => `${code} ${name} ${region}`,
    );
    return render(reply, 'centres/list', { title: 'Trade centres', list: await paged(request, found) });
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
    const changes = centre && (await recentChanges(store, `centre:${centre.id}`));
    return render(reply, 'centres/edit', { title: centre?.name ?? 'New trade centre', centre, changes });
  }

  const save = formHandler(show, async (request, reply) => {
    const centre = await centreOf(request);
    const fields = readForm(request.body, columns, { blanks, isNew: !centre });
    if (isEmpty(fields)) return finish(reply, `/centres/${centre.id}`, NO_CHANGES);
    const { id } = await logged(store, request, async (tx) => {
      const [id] = await saveCentres(tx, [{ id: centre?.id, fields }]);
      const summary = centre
        ? `${centre.name}: ${describeFields(centre, fields, columns)}`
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

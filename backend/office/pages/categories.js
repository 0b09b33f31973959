import { CategoryTree, removeCategory, saveCategory } from '../../catalogue/categoryEditing.js';
import { notFound } from '../../core/errors.js';
import * as cells from '../../imports/cells.js';
import { describeFields } from '../../imports/records.js';
import { logged, recentChanges } from '../changeLog.js';
import { choiceOfId, formHandler, idOf, isEmpty, NO_CHANGES, readForm, rowOf } from '../forms.js';
import { filtered, paged } from '../lists.js';
import { PICTURE_UPLOAD, savePictures } from '../pictures.js';
import { finish, render } from '../render.js';

function categoryName(text) {
  if (text.includes('>'))
    throw new cells.BadValue('Leave out ">". Files use it between a category and its parent.');
  return cells.name(text);
}

const FORM = {
  name: { read: categoryName },
  parentId: { read: choiceOfId },
  sortOrder: { read: cells.wholeNumber },
};
const blanks = { parentId: null, sortOrder: null };

export default function categories(app, store) {
  app.get('/categories', async (request, reply) => {
    const tree = await CategoryTree.read(store);
    const counts = await store.db
      .selectFrom('products')
      .select((eb) => ['categoryId', eb.fn.countAll().as('count')])
      .groupBy('categoryId')
      .execute();
    const own = new Map(counts.map(({ categoryId, count }) => [categoryId, count]));
    const list = await paged(
      request,
      filtered(tree.list(), request, ({ path }) => path),
    );
    const productCount = (id) => tree.family(id).reduce((sum, member) => sum + (own.get(member) ?? 0), 0);
    return render(reply, 'categories/list', { title: 'Categories', list, productCount });
  });

  async function show(request, reply) {
    const tree = await CategoryTree.read(store);
    const category = request.params.id === undefined ? null : tree.get(idOf(request, 'category'));
    if (category === undefined) throw notFound('category');
    const family = category ? tree.family(category.id) : [];
    return render(reply, 'categories/edit', {
      title: category?.name ?? 'New category',
      category,
      parents: tree
        .list()
        .filter(({ id }) => !family.includes(id))
        .map(({ id, path }) => [id, path]),
      changes: category && (await recentChanges(store, `category:${category.id}`)),
    });
  }
  app.get('/categories/new', show);
  app.get('/categories/:id', show);

  async function save(request, reply, id, fields, summary) {
    const change = await logged(store, request, async (tx) => {
      const saved = await saveCategory(tx, id, fields);
      return { id: saved, subject: `category:${saved}`, summary };
    });
    return finish(reply, `/categories/${change.id}`, 'Saved.');
  }

  app.post(
    '/categories/new',
    formHandler(show, (request, reply) => {
      const fields = readForm(request.body, FORM, { blanks, isNew: true });
      return save(request, reply, null, fields, `Created category ${fields.name}`);
    }),
  );

  const editForm = (path, work, options = {}) =>
    app.post(
      `/categories/:id${path}`,
      options,
      formHandler(show, async (request, reply) =>
        work(request, reply, await rowOf(store, request, 'categories', 'category')),
      ),
    );

  editForm('', (request, reply, category) => {
    const fields = readForm(request.body, FORM, { blanks: { ...blanks, sortOrder: 0 } });
    if (isEmpty(fields)) return finish(reply, `/categories/${category.id}`, NO_CHANGES);
    return save(
      request,
      reply,
      category.id,
      fields,
      `${category.name}: ${describeFields(category, fields, FORM)}`,
    );
  });

  editForm(
    '/picture',
    async (request, reply, { id, name }) => {
      const [pictureId] = await savePictures(store, request, 'picture');
      return save(request, reply, id, { pictureId }, `${name}: changed the picture`);
    },
    PICTURE_UPLOAD,
  );

  editForm('/picture/remove', (request, reply, { id, name }) =>
    save(request, reply, id, { pictureId: null }, `${name}: removed the picture`),
  );

  editForm('/remove', async (request, reply, { id, name }) => {
    await logged(store, request, async (tx) => {
      await removeCategory(tx, id);
      return { subject: 'categories', summary: `Removed category ${name}` };
    });
    return finish(reply, '/categories', 'Category removed.');
  });
}

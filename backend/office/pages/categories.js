import {
  CategoryTree,
  countProducts,
  removeCategory,
  saveCategory,
} from '../../catalogue/categoryEditing.js';
import { recentChanges } from '../../core/changeLog.js';
import { notFound } from '../../core/errors.js';
import * as cells from '../../values/index.js';
import { describeEdit } from '../editSummary.js';
import {
  choiceOfId,
  formHandler,
  idOf,
  isEmpty,
  NO_CHANGES,
  readForm,
  requireAsShown,
  rowOf,
} from '../forms.js';
import { filtered, paged } from '../lists.js';
import { logged } from '../logged.js';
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
    const list = await paged(
      request,
      filtered(tree.list(), request, ({ path }) => path),
    );
    const productCounts = await countProducts(store, tree, list.rows);
    return render(reply, 'categories/list', { title: 'Categories', list, productCounts });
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

  editForm('', async (request, reply, category) => {
    const tree = await CategoryTree.read(store);
    const columns = { ...FORM, parentId: { ...FORM.parentId, show: (id) => tree.get(id) && tree.path(id) } };
    const fields = readForm(request.body, columns, { blanks: { ...blanks, sortOrder: 0 }, stored: category });
    if (isEmpty(fields)) return finish(reply, `/categories/${category.id}`, NO_CHANGES);
    return save(
      request,
      reply,
      category.id,
      fields,
      `${category.name}: ${describeEdit(category, fields, columns)}`,
    );
  });

  editForm(
    '/picture',
    async (request, reply, { id, name, pictureId: current }) => {
      requireAsShown(request.body, { pictureId: current });
      const [pictureId] = await savePictures(store, request, 'picture');
      return save(request, reply, id, { pictureId }, `${name}: changed the picture`);
    },
    PICTURE_UPLOAD,
  );

  editForm('/picture/remove', (request, reply, { id, name, pictureId }) => {
    requireAsShown(request.body, { pictureId });
    return save(request, reply, id, { pictureId: null }, `${name}: removed the picture`);
  });

  editForm('/remove', async (request, reply, { id, name, parentId }) => {
    requireAsShown(request.body, { name, parentId });
    await logged(store, request, async (tx) => {
      await removeCategory(tx, id);
      return { subject: 'categories', summary: `Removed category ${name}` };
    });
    return finish(reply, '/categories', 'Category removed.');
  });
}

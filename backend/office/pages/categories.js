import { isEmptyObject } from 'es-toolkit';
import {
  CategoryTree,
  countProducts,
  lockCategories,
  removeCategory,
  saveCategory,
} from '../../catalogue/categoryEditing.js';
import { recentChanges } from '../../core/changeLog.js';
import { notFound } from '../../core/errors.js';
import * as cells from '../../values/index.js';
import { describeEdit } from '../editSummary.js';
import { choiceOfId, formHandler, idOf, readForm, requireAsShown, rowOf } from '../forms.js';
import { filtered, paged } from '../lists.js';
import { logged, saveEdit } from '../logged.js';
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

async function change(tx, { id, name }, fields, summary) {
  await saveCategory(tx, id, fields);
  return { subject: `category:${id}`, summary: `${name}: ${summary}` };
}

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

  app.post(
    '/categories/new',
    formHandler(show, async (request, reply) => {
      const fields = readForm(request.body, FORM, { blanks, isNew: true });
      const { id } = await logged(store, request, async (tx) => {
        const id = await saveCategory(tx, null, fields);
        return { id, subject: `category:${id}`, summary: `Created category ${fields.name}` };
      });
      return finish(reply, `/categories/${id}`, 'Saved.');
    }),
  );

  /** `prepare(request)` does any slow work, and gives the `save` and other options of `saveEdit`. */
  const editForm = (path, prepare, options = {}) =>
    app.post(
      `/categories/:id${path}`,
      options,
      formHandler(show, async (request, reply) => {
        const read = (from) => rowOf(from, request, 'categories', 'category');
        return saveEdit(store, reply, {
          page: `/categories/${(await read(store)).id}`,
          lock: (tx) => lockCategories(tx).then(() => read(tx)),
          ...(await prepare(request)),
        });
      }),
    );

  editForm('', ({ body }) => ({
    async save(tx, category) {
      const tree = await CategoryTree.read(tx);
      const columns = {
        ...FORM,
        parentId: { ...FORM.parentId, show: (id) => tree.get(id) && tree.path(id) },
      };
      const fields = readForm(body, columns, { blanks: { ...blanks, sortOrder: 0 }, stored: category });
      return !isEmptyObject(fields) && change(tx, category, fields, describeEdit(category, fields, columns));
    },
  }));

  const pictureEdit = ({ body }, pictureId, summary) => ({
    save(tx, category) {
      requireAsShown(body, { pictureId: category.pictureId });
      return change(tx, category, { pictureId }, summary);
    },
  });

  editForm(
    '/picture',
    async (request) => {
      const [pictureId] = await savePictures(store, request, 'picture');
      return pictureEdit(request, pictureId, 'changed the picture');
    },
    PICTURE_UPLOAD,
  );

  editForm('/picture/remove', (request) => pictureEdit(request, null, 'removed the picture'));

  editForm('/remove', ({ body }) => ({
    page: '/categories',
    done: 'Category removed.',
    async save(tx, { id, name, parentId }) {
      requireAsShown(body, { name, parentId });
      await removeCategory(tx, id);
      return { subject: 'categories', summary: `Removed category ${name}` };
    },
  }));
}

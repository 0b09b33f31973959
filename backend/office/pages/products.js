import { counted } from '#rules/text';
import { CategoryTree } from '../../catalogue/categoryEditing.js';
import { changePictures, readProduct, readProducts, saveProducts } from '../../catalogue/editing.js';
import { parseId } from '../../core/ids.js';
import { describeFields } from '../../imports/records.js';
import { logged, recentChanges } from '../changeLog.js';
import { Form, formHandler, idOf, isEmpty, NO_CHANGES } from '../forms.js';
import { asked, matching, paged } from '../lists.js';
import { PICTURE_UPLOAD, savePictures } from '../pictures.js';
import { finish, render } from '../render.js';
import { PRODUCT_FORM, readProductFields, readVariants, refuseTakenCodes } from './productForms.js';

const categoryChoices = (tree) => tree.list().map(({ id, path }) => [id, path]);

async function listProducts(store, request, tree) {
  const [search, categoryId] = [asked(request, 'q'), parseId(asked(request, 'category'))];
  let query = store.db.selectFrom('products').select('id').orderBy('code');
  if (categoryId) query = query.where('categoryId', 'in', tree.family(categoryId));
  if (search) {
    const bySku = store.db
      .selectFrom('variants')
      .select('productId')
      .where(matching(search, ['sku']));
    query = query.where((eb) => eb.or([matching(search, ['code', 'name', 'brand']), eb('id', 'in', bySku)]));
  }
  const list = await paged(request, query, ['category']);
  const ids = list.rows.map(({ id }) => id);
  const products =
    ids.length > 0 ? await readProducts(store, (all) => all.where('id', 'in', ids).orderBy('code')) : [];
  return { list, products };
}

export default function products(app, store) {
  app.get('/products', async (request, reply) => {
    const tree = await CategoryTree.read(store);
    const found = await listProducts(store, request, tree);
    return render(reply, 'products/list', {
      title: 'Products',
      tree,
      categories: categoryChoices(tree),
      ...found,
    });
  });

  const showNew = async (_request, reply) =>
    render(reply, 'products/new', {
      title: 'New product',
      categories: categoryChoices(await CategoryTree.read(store)),
    });
  app.get('/products/new', showNew);

  app.post(
    '/products/new',
    formHandler(showNew, async (request, reply) => {
      const form = new Form(request.body);
      const edit = { fields: readProductFields(form, { isNew: true }), variants: readVariants(form, []) };
      if (edit.variants.length === 0) form.errors['new0.sku'] = 'A product needs at least one variant.';
      await refuseTakenCodes(store, form, edit);
      const { id } = await logged(store, request, async (tx) => {
        const [id] = await saveProducts(tx, [edit]);
        return { id, subject: `product:${id}`, summary: `Created product ${edit.fields.code}` };
      });
      return finish(reply, `/products/${id}`, 'Product created. Now add its pictures.');
    }),
  );

  async function show(request, reply) {
    const product = await readProduct(store, idOf(request, 'product'));
    return render(reply, 'products/edit', {
      title: product.name,
      product,
      categories: categoryChoices(await CategoryTree.read(store)),
      changes: await recentChanges(store, `product:${product.id}`),
    });
  }
  app.get('/products/:id', show);

  /** `prepare` reads the form, and gives `{ save(tx), summary }`, or nothing if nothing changed. */
  const editForm = (path, prepare, options = {}) =>
    app.post(
      `/products/:id${path}`,
      options,
      formHandler(show, async (request, reply) => {
        const product = await readProduct(store, idOf(request, 'product'));
        const change = await prepare(request, product);
        if (!change) return finish(reply, `/products/${product.id}`, NO_CHANGES);
        await logged(store, request, async (tx) => {
          await change.save(tx);
          return { subject: `product:${product.id}`, summary: `${product.code}: ${change.summary}` };
        });
        return finish(reply, `/products/${product.id}`, 'Saved.');
      }),
    );

  editForm('', async ({ body }, product) => {
    const form = new Form(body);
    const edit = { id: product.id, fields: readProductFields(form), variants: [] };
    await refuseTakenCodes(store, form, edit);
    if (isEmpty(edit.fields)) return null;
    const tree = await CategoryTree.read(store);
    const columns = { ...PRODUCT_FORM, categoryId: { show: (id) => (tree.get(id) ? tree.path(id) : id) } };
    return { save: (tx) => saveProducts(tx, [edit]), summary: describeFields(product, edit.fields, columns) };
  });

  editForm('/variants', async ({ body }, product) => {
    const form = new Form(body);
    const edit = { id: product.id, fields: {}, variants: readVariants(form, product.variants) };
    await refuseTakenCodes(store, form, edit);
    if (edit.variants.length === 0) return null;
    return {
      save: (tx) => saveProducts(tx, [edit]),
      summary: edit.variants.map(({ summary }) => summary).join('; '),
    };
  });

  editForm(
    '/pictures',
    async (request, { id }) => {
      const added = await savePictures(store, request, 'pictures');
      const save = (tx) => changePictures(tx, id, (ids) => [...ids, ...added]);
      return { save, summary: `added ${counted(added.length, 'picture')}` };
    },
    PICTURE_UPLOAD,
  );

  editForm('/pictures/remove', ({ body }, { id }) => ({
    save: (tx) => changePictures(tx, id, (ids) => ids.filter((other) => other !== body.picture)),
    summary: 'removed a picture',
  }));

  editForm('/pictures/first', ({ body }, { id }) => ({
    save: (tx) =>
      changePictures(tx, id, (ids) => (ids.includes(body.picture) ? [body.picture, ...ids] : ids)),
    summary: 'changed the first picture',
  }));
}

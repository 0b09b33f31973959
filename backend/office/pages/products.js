import { isEmptyObject } from 'es-toolkit';
import { counted } from '#rules/text';
import { CategoryTree, lockCategories } from '../../catalogue/categoryEditing.js';
import { changePictures, readProduct, readProducts, saveProducts } from '../../catalogue/editing.js';
import { unpricedVariants } from '../../catalogue/unpriced.js';
import { recentChanges } from '../../core/changeLog.js';
import { countOf } from '../../core/database/paging.js';
import { parseId } from '../../core/ids.js';
import { formHandler, idOf, requireAsShown, rowOf } from '../forms.js';
import { asked, paged } from '../lists.js';
import { logged, saveEdit } from '../logged.js';
import { PICTURE_UPLOAD, savePictures } from '../pictures.js';
import { finish, render } from '../render.js';
import { ANY_STAFF, isAdministrator } from '../roles.js';
import { colourChoices, readColours } from './productColours.js';
import { describeProductEdit, newRows, readProductEdit } from './productForms.js';
import { searchProducts } from './productSearch.js';

const categoryChoices = (tree) => tree.list().map(({ id, path }) => [id, path]);

async function listProducts(store, request, tree) {
  const [search, categoryId] = [asked(request, 'q'), parseId(asked(request, 'category'))];
  let query = store.db.selectFrom('products').select('id').orderBy('code');
  if (categoryId) query = query.where('categoryId', 'in', tree.family(categoryId));
  if (asked(request, 'unpriced'))
    query = query.where('id', 'in', unpricedVariants(store).select('productId'));
  const found = search ? await searchProducts(store, query, search) : null;
  const list = await paged(request, found?.rows ?? query, ['category', 'unpriced']);
  const ids = list.rows.map(({ id }) => id);
  const products = ids.length > 0 ? await readProducts(store, (all) => all.where('id', 'in', ids)) : [];
  products.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
  return { list, products, searchedFor: found?.searchedFor };
}

export default function products(app, store) {
  app.get('/products', ANY_STAFF, async (request, reply) => {
    const tree = await CategoryTree.read(store);
    const found = await listProducts(store, request, tree);
    return render(reply, 'products/list', {
      title: 'Products',
      tree,
      categories: categoryChoices(tree),
      unpricedCount: await countOf(unpricedVariants(store)),
      ...found,
    });
  });

  const showNew = async (_request, reply) =>
    render(reply, 'products/new', {
      title: 'New product',
      newRows: newRows(reply.locals?.typed),
      categories: categoryChoices(await CategoryTree.read(store)),
    });
  app.get('/products/new', showNew);

  app.post(
    '/products/new',
    formHandler(showNew, async (request, reply) => {
      const edit = await readProductEdit(store, request.body);
      const { id } = await logged(store, request, async (tx) => {
        const [id] = await saveProducts(tx, [edit]);
        return { id, subject: `product:${id}`, summary: `Created product ${edit.fields.code}` };
      });
      return finish(reply, `/products/${id}`, 'Product created. Now add its pictures.');
    }),
  );

  async function show(request, reply) {
    const product = await readProduct(store, idOf(request, 'product'));
    return render(reply, isAdministrator(request.staff) ? 'products/edit' : 'productFacts', {
      title: product.name,
      product,
      colours: colourChoices(product),
      newRows: newRows(reply.locals?.typed),
      categories: categoryChoices(await CategoryTree.read(store)),
      changes: await recentChanges(store, `product:${product.id}`),
    });
  }
  app.get('/products/:id', ANY_STAFF, show);

  /** `prepare(request)` does any slow work, and gives a `save(tx, product)` that says what it changed, if anything. */
  const editForm = (path, prepare, options = {}) =>
    app.post(
      `/products/:id${path}`,
      options,
      formHandler(show, async (request, reply) => {
        const { id } = await rowOf(store, request, 'products', 'product');
        const save = await prepare(request);
        return saveEdit(store, reply, {
          page: `/products/${id}`,
          lock: (tx) => lockCategories(tx).then(() => readProduct(tx, id)),
          async save(tx, product) {
            const summary = await save(tx, product);
            return summary && { subject: `product:${id}`, summary: `${product.code}: ${summary}` };
          },
        });
      }),
    );

  const detailsEdit = (request) => async (tx, product) => {
    const edit = await readProductEdit(tx, request.body, product);
    if (isEmptyObject(edit.fields) && edit.variants.length === 0) return null;
    await saveProducts(tx, [edit]);
    return describeProductEdit(product, edit, await CategoryTree.read(tx));
  };
  editForm('', detailsEdit);
  editForm('/variants', detailsEdit);

  const picturesEdit = (body, summary, change, colours) => async (tx, product) => {
    requireAsShown(body, { pictures: product.pictureIds.join() });
    await changePictures(tx, product.id, change, colours);
    return summary;
  };

  editForm(
    '/pictures',
    async (request) => {
      const added = await savePictures(store, request, 'pictures');
      const summary = `added ${counted(added.length, 'picture')}`;
      return picturesEdit(request.body, summary, (ids) => [...ids, ...added]);
    },
    PICTURE_UPLOAD,
  );

  editForm('/pictures/remove', ({ body }) =>
    picturesEdit(body, 'removed a picture', (ids) => ids.filter((id) => id !== body.picture)),
  );

  editForm('/pictures/colours', ({ body }) => (tx, product) => {
    const colours = readColours(body, product);
    if (isEmptyObject(colours)) return null;
    return picturesEdit(body, "changed the pictures' colours", (ids) => ids, colours)(tx, product);
  });

  editForm('/pictures/first', ({ body }) =>
    picturesEdit(body, 'changed the first picture', (ids) => [
      ...ids.filter((id) => id === body.picture),
      ...ids,
    ]),
  );
}

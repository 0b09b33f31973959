import { fold } from '#rules/text';
import { prepared } from '../core/database/prepared.js';
import { conflict, invalid, notFound } from '../core/errors.js';
import { catalogueChanged } from './changes.js';
import { inShopOrder } from './tree.js';

export const MOST_LEVELS = 5;

export const splitPath = (path) => path.split('>').map((name) => name.trim());

const siblingKey = (parentId, name) => `${parentId}/${fold(name)}`;

/** Every category, as staff see them. Names match without regard to case or macrons. */
export class CategoryTree {
  #byId = new Map();
  #bySiblingKey = new Map();
  #byParent = new Map();

  static async read(store) {
    const tree = new CategoryTree();
    for (const row of await store.db.selectFrom('categories').selectAll().execute()) tree.add(row);
    return tree;
  }

  add(category) {
    this.#byId.set(category.id, category);
    this.#bySiblingKey.set(siblingKey(category.parentId, category.name), category);
    if (!this.#byParent.has(category.parentId)) this.#byParent.set(category.parentId, []);
    this.#byParent.get(category.parentId).push(category);
    return category;
  }

  get = (id) => this.#byId.get(id);

  child = (parentId, name) => this.#bySiblingKey.get(siblingKey(parentId, name));

  children = (parentId) => this.#byParent.get(parentId) ?? [];

  /** The category and those above it, top level first. */
  lineage = (id) => (id === null ? [] : [...this.lineage(this.get(id).parentId), this.get(id)]);

  path = (id) =>
    this.lineage(id)
      .map(({ name }) => name)
      .join(' > ');

  /** The ids of a category and all those under it. */
  family = (id) => [id, ...this.children(id).flatMap((child) => this.family(child.id))];

  /** Each category with its `path`, parents before their children. */
  list = (parentId = null) =>
    this.children(parentId)
      .toSorted(inShopOrder)
      .flatMap((category) => [{ ...category, path: this.path(category.id) }, ...this.list(category.id)]);
}

const selectCounts = prepared((db, _slot, oneOf) =>
  db
    .selectFrom('products')
    .select((eb) => ['categoryId', eb.fn.countAll().as('count')])
    .where(oneOf('categoryId', 'ids'))
    .groupBy('categoryId'),
);

/** How many products are in or under each of these categories, by its id. */
export async function countProducts(store, tree, categories) {
  const families = categories.map(({ id }) => tree.family(id));
  const rows = await selectCounts(store, { ids: [...new Set(families.flat())] });
  const own = new Map(rows.map(({ categoryId, count }) => [categoryId, count]));
  return new Map(families.map((ids) => [ids[0], ids.reduce((sum, id) => sum + (own.get(id) ?? 0), 0)]));
}

/** Takes the catalogue's lock, which lets one editor in at a time, and reads the tree as it then stands. */
export async function lockCategories(tx) {
  await catalogueChanged(tx);
  return CategoryTree.read(tx);
}

async function insertCategory(tx, tree, fields) {
  // Level with its last sibling, so that it never jumps ahead of an order that staff have set.
  const last = Math.max(0, ...tree.children(fields.parentId).map((sibling) => sibling.sortOrder));
  const values = { ...fields, sortOrder: fields.sortOrder ?? last };
  return tree.add(
    await tx.db.insertInto('categories').values(values).returningAll().executeTakeFirstOrThrow(),
  );
}

/** The id of the category that `names` lead to, creating any that are missing. */
export async function ensureCategory(tx, tree, names) {
  let parentId = null;
  for (const name of names) {
    parentId = (tree.child(parentId, name) ?? (await insertCategory(tx, tree, { parentId, name }))).id;
  }
  return parentId;
}

function checkPlace(tree, id, { parentId, name }) {
  if (parentId !== null && !tree.get(parentId))
    throw invalid({ parentId: 'Choose a category from the list.' });
  const family = id === null ? [] : tree.family(id);
  if (family.includes(parentId)) throw invalid({ parentId: 'A category cannot go inside itself.' });
  const below = Math.max(0, ...family.map((member) => tree.lineage(member).length - tree.lineage(id).length));
  if (tree.lineage(parentId).length + 1 + below > MOST_LEVELS) {
    throw invalid({ parentId: `Categories go at most ${MOST_LEVELS} levels deep.` });
  }
  const namesake = tree.child(parentId, name);
  if (namesake && namesake.id !== id) throw invalid({ name: 'A category there already has this name.' });
}

/** Creates a category when `id` is null, or changes the given fields of one. Returns its id. */
export const saveCategory = (store, id, fields) =>
  store.transact(async (tx) => {
    const tree = await lockCategories(tx);
    if (id !== null && !tree.get(id)) throw notFound('category');
    const category = { parentId: null, ...tree.get(id), ...fields };
    checkPlace(tree, id, category);
    if (id === null) return (await insertCategory(tx, tree, category)).id;
    await tx.db.updateTable('categories').set(fields).where('id', '=', id).execute();
    return id;
  });

export const removeCategory = (store, id) =>
  store.transact(async (tx) => {
    const tree = await lockCategories(tx);
    const product = await tx.db
      .selectFrom('products')
      .select('id')
      .where('categoryId', '=', id)
      .limit(1)
      .execute();
    if (product.length > 0 || tree.children(id).length > 0) {
      throw conflict('category_in_use', 'Move its products and subcategories elsewhere first.');
    }
    await tx.db.deleteFrom('categories').where('id', '=', id).execute();
  });

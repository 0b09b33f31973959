import { compareText } from '#rules/text';
import { showId } from '../core/ids.js';
import { pictureUrl } from '../media/urls.js';
import { currentCatalogue, derive } from './snapshot.js';

// The supplier's five ranges keep this order unless staff give them another.
const RANGES = ['safety', 'engineering', 'workwear', 'uniforms', 'packaging'];

function rangeRank({ parentId, name }) {
  const rank = parentId === null ? RANGES.indexOf(name.toLowerCase()) : -1;
  return rank < 0 ? RANGES.length : rank;
}

export const inShopOrder = (a, b) =>
  a.sortOrder - b.sortOrder || rangeRank(a) - rangeRank(b) || compareText(a.name, b.name);

/** The id of a category and of everything below it. */
export function branchIds(catalogue, categoryId) {
  const ids = new Set([categoryId]);
  for (const id of ids) {
    for (const category of catalogue.categories) if (category.parentId === id) ids.add(category.id);
  }
  return ids;
}

/** For each category, the picture of the oldest product at or below it that has one. */
function borrowedPictures({ categories, products }) {
  const parents = new Map(categories.map(({ id, parentId }) => [id, parentId]));
  const pictures = new Map();
  const pictured = [...products.values()].filter((product) => product.imageUrl).sort((a, b) => a.id - b.id);
  for (const { categoryId, imageUrl } of pictured) {
    for (let id = categoryId; id && !pictures.has(id); id = parents.get(id)) pictures.set(id, imageUrl);
  }
  return pictures;
}

/** Every category, in the order to show it. `sortOrder` is its place in that order. */
export async function listCategories(store) {
  const catalogue = await currentCatalogue(store);
  return derive(catalogue, 'categories', () => {
    const borrowed = borrowedPictures(catalogue);
    return catalogue.categories.toSorted(inShopOrder).map(({ id, parentId, name, pictureId }, sortOrder) => ({
      id: String(id),
      parentId: showId(parentId),
      name,
      sortOrder,
      imageUrl: pictureUrl(pictureId, 'list') ?? borrowed.get(id) ?? null,
    }));
  });
}

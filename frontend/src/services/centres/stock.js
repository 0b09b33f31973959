// One reply from GET /centres holds the directory and stock for many variants. It is cached in pieces, so
// that figures read on a product's page also serve the cart, and the directory is stored once.
import { omit } from 'es-toolkit/object/omit';
import { showCentres, showLevels } from '../cache/queries';
import { server } from '../network/server';

const directoryOf = ({ items, asOf, closedForGood }) => ({
  items: items.map((centre) => omit(centre, ['stock'])),
  asOf,
  closedForGood,
});

export const readCentres = async () => directoryOf(await server.getCentres());

/** Reads stock for `{ productId }` or `{ variantIds }`. Resolves with each variant's levels, by id. */
export async function readStock(scope) {
  const reply = await server.getCentres(scope);
  showCentres(directoryOf(reply));
  const readAt = Date.now();
  const entries = Object.entries(reply.warehouse).map(([variantId, warehouse]) => {
    const centres = Object.fromEntries(reply.items.map((centre) => [centre.id, centre.stock[variantId]]));
    for (const { id } of reply.closedForGood) centres[id] = 0;
    const levels = { warehouse, centres, asOf: reply.asOf, readAt };
    showLevels(variantId, levels);
    return [variantId, levels];
  });
  return Object.fromEntries(entries);
}

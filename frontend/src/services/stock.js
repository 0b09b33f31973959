// One reply from GET /centres holds the directory and stock for many variants. It is cached in pieces, so
// that figures read on a product's page also serve the cart, and the directory is stored once.
import { omit } from '../utils/objects';
import { queryClient } from './queryClient';
import { server } from './server';

const directoryOf = ({ items, asOf, closedForGood }) => ({
  items: items.map((centre) => omit(centre, 'stock')),
  asOf,
  closedForGood,
});

export const readCentres = async () => directoryOf(await server.getCentres());

/** Reads stock for `{ productId }` or `{ variantIds }`. Resolves with each variant's levels, by id. */
export async function readStock(scope) {
  const reply = await server.getCentres(scope);
  queryClient.setQueryData(['centres'], directoryOf(reply));
  const readAt = Date.now();
  const entries = Object.entries(reply.warehouse).map(([variantId, warehouse]) => {
    const centres = Object.fromEntries(reply.items.map((centre) => [centre.id, centre.stock[variantId]]));
    for (const { id } of reply.closedForGood) centres[id] = 0;
    const levels = { warehouse, centres, asOf: reply.asOf, readAt };
    // Replies can arrive out of order.
    queryClient.setQueryData(['stock', variantId], (held) => (held?.asOf > levels.asOf ? undefined : levels));
    return [variantId, levels];
  });
  return Object.fromEntries(entries);
}

// What a buyer keeps coming back for.
import * as z from 'zod';
import { id } from '#rules/schemas/fields';
import { listOf } from '../core/http/fields.js';

const MOST_ITEMS = 24;

async function listUsual(store, userId) {
  const bought = store.db
    .selectFrom('orders')
    .innerJoin('orderLines', 'orderLines.orderId', 'orders.id')
    .select(({ fn }) => ['variantId', fn.countAll().as('times'), fn.max('orders.id').as('lastOrderId')])
    .where('userId', '=', userId)
    .where('status', '!=', 'cancelled')
    .where('paymentStatus', 'in', ['paid', 'on_account'])
    .groupBy('variantId')
    .as('bought');
  const rows = await store.db
    .selectFrom(bought)
    .innerJoin('orderLines as last', (join) =>
      join.onRef('last.orderId', '=', 'lastOrderId').onRef('last.variantId', '=', 'bought.variantId'),
    )
    .innerJoin('variants', 'variants.id', 'bought.variantId')
    .innerJoin('products', 'products.id', 'variants.productId')
    .select(['bought.variantId', 'last.orderedQty as qty', 'times'])
    .where('variants.active', '=', 1)
    .where('products.active', '=', 1)
    .where('priceCents', '>', 0)
    .orderBy('times', 'desc')
    .orderBy('lastOrderId', 'desc')
    .orderBy('last.position')
    .limit(MOST_ITEMS)
    .execute();
  return rows.map(({ variantId, qty, times }) => ({ variantId: String(variantId), qty, orders: times }));
}

const usualReply = z.object({
  variantId: id,
  qty: z.int().describe('The quantity last ordered.'),
  orders: z.int().describe('How many orders it has been on, leaving out cancelled and unpaid ones.'),
});

export default async function usualRoutes(app, { store }) {
  app.get('/orders/usual', {
    schema: {
      summary: `The ${MOST_ITEMS} variants still on sale that the user orders most often`,
      response: { 200: listOf(usualReply) },
    },
    handler: async ({ session }) => ({ items: await listUsual(store, session.userId) }),
  });
}

// What a buyer keeps coming back for.
import { isSale } from './jobs.js';

export const MOST_USUAL = 24;

export async function listUsual(store, userId) {
  const bought = store.db
    .selectFrom('orders')
    .innerJoin('orderLines', 'orderLines.orderId', 'orders.id')
    .select(({ fn }) => ['variantId', fn.countAll().as('times'), fn.max('orders.id').as('lastOrderId')])
    .where('userId', '=', userId)
    .where(isSale)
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
    .limit(MOST_USUAL)
    .execute();
  return rows.map(({ variantId, qty, times }) => ({ variantId: String(variantId), qty, orders: times }));
}

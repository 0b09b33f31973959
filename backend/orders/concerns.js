// What has gone wrong for open orders since they were placed. Each is worked out afresh, so it clears itself.
import { HOLDING_STATUSES, OPEN_STATUSES } from '#rules/orderStatus';
import { placeKey } from '../stock/locations.js';

const furthestAlongFirst = (a, b) =>
  HOLDING_STATUSES.indexOf(b.status) - HOLDING_STATUSES.indexOf(a.status) || a.orderId - b.orderId;

/**
 * `{ orderId, variantId, shortBy }` for each line that stock on hand no longer covers.
 * What there is goes to the orders that are furthest along, and then to the oldest.
 */
export async function shortLines(store) {
  const lines = await store.db
    .selectFrom('orders')
    .innerJoin('orderLines', 'orderId', 'orders.id')
    .innerJoin('stock', (join) =>
      join
        .onRef('stock.variantId', '=', 'orderLines.variantId')
        .onRef('stock.locationId', '=', 'orders.locationId'),
    )
    .select(['orderId', 'status', 'qty', 'stock.variantId', 'stock.locationId', 'onHand'])
    .where('status', 'in', HOLDING_STATUSES)
    .whereRef('held', '>', 'onHand')
    .execute();

  const left = new Map();
  return lines.sort(furthestAlongFirst).flatMap(({ orderId, variantId, locationId, qty, onHand }) => {
    const shelf = placeKey({ variantId, locationId });
    const there = left.get(shelf) ?? onHand;
    left.set(shelf, Math.max(0, there - qty));
    return qty > there ? { orderId, variantId, shortBy: qty - there } : [];
  });
}

/** Narrows a query of orders to the open ones whose buyer is no longer verified for the account charged. */
export const byUnverifiedBuyers = (orders) =>
  orders
    .where('status', 'in', OPEN_STATUSES)
    .where('paymentMethod', '=', 'account')
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('users')
            .select('users.id')
            .whereRef('users.id', '=', 'orders.userId')
            .whereRef('users.accountKey', '=', 'orders.accountKey')
            .where('tradingStatus', '=', 'verified'),
        ),
      ),
    );

/** Narrows a query of orders to the pickups still to be collected from a centre that has been hidden. */
export const atHiddenCentres = (orders) =>
  orders
    .where('status', 'in', HOLDING_STATUSES)
    .where('locationId', 'in', (eb) => eb.selectFrom('centres').select('id').where('active', '=', 0));

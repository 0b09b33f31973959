// What staff should notice about an order, wherever it is listed.
import { sumBy } from 'es-toolkit';
import { hasOpenCancelRequest, statusTone } from '#rules/orderStatus';
import { DAY } from '../core/time.js';
import { atHiddenCentres, byUnverifiedBuyers, shortLines } from './concerns.js';
import { creditsToRaise } from './credits.js';
import { withUnresolved } from './rows.js';

export const PICKUP_PATIENCE_DAYS = 14;

export const overdueBefore = (store) => store.clock.now() - PICKUP_PATIENCE_DAYS * DAY;

/** Rows of `orders`, each with what a list or its page flags about it. */
export async function withFlags(store, orders) {
  if (orders.length === 0) return [];
  const ids = orders.map(({ id }) => id);
  const these = store.db.selectFrom('orders').select('id').where('id', 'in', ids);
  const those = async (narrow) => new Set((await narrow(these).execute()).map(({ id }) => id));
  const [unverified, centreHidden] = [await those(byUnverifiedBuyers), await those(atHiddenCentres)];
  const short = await shortLines(store);
  const credits = await creditsToRaise(store).selectAll().where('orderId', 'in', ids).execute();

  return (await withUnresolved(store, orders)).map((order) => {
    const isOwn = ({ orderId }) => orderId === order.id;
    return {
      ...order,
      centre: JSON.parse(order.centre),
      tone: statusTone(order),
      cancelRequested: hasOpenCancelRequest(order),
      overdueDays:
        order.status === 'ready_for_pickup' &&
        order.statusAt < overdueBefore(store) &&
        Math.floor((store.clock.now() - order.statusAt) / DAY),
      shortBy: new Map(short.filter(isOwn).map(({ variantId, shortBy }) => [variantId, shortBy])),
      unverified: unverified.has(order.id),
      centreHidden: centreHidden.has(order.id),
      creditCents: sumBy(credits.filter(isOwn), (credit) => credit.amountCents),
    };
  });
}

import { ORDER_STATUSES } from '#rules/orderStatus';
import { showId } from '../core/ids.js';
import { SECOND, showTime } from '../core/time.js';
import { pictureUrl } from '../media/urls.js';
import { eventsOf, findOrder, linesOf, withUnresolved } from './rows.js';

// An order only ever moves forward through this list, whatever the clock did in between.
const inStatusOrder = (a, b) => ORDER_STATUSES.indexOf(a.status) - ORDER_STATUSES.indexOf(b.status);

const showLine = (line) => ({
  variantId: String(line.variantId),
  productId: String(line.productId),
  sku: line.sku,
  name: line.name,
  options: JSON.parse(line.options),
  imageUrl: pictureUrl(line.pictureId, 'list'),
  qty: line.qty,
  unitCents: line.unitCents,
});

export function showOrder(store, order, lines, events) {
  const centre = JSON.parse(order.centre);
  const expiresAt = order.paymentExpiresAt;
  return {
    id: String(order.id),
    number: order.number,
    userId: showId(order.userId),
    status: order.status,
    statusHistory: events.toSorted(inStatusOrder).map(({ status, at }) => ({ status, at: showTime(at) })),
    lines: lines.map(showLine),
    subtotalCents: order.subtotalCents,
    freightCents: order.freightCents,
    gstCents: order.gstCents,
    totalCents: order.totalCents,
    deliveryType: order.deliveryType,
    centreId: centre && centre.id,
    centre,
    address: JSON.parse(order.address),
    contact: order.contactName && {
      name: order.contactName,
      phone: order.contactPhone,
      email: order.contactEmail,
      company: order.contactCompany,
    },
    reference: order.reference,
    instructions: order.instructions,
    paymentMethod: order.paymentMethod,
    paymentStatus: order.paymentStatus,
    unresolved: order.unresolved ?? null,
    tradingAccountNo: order.tradingAccountNo,
    testPayment: order.testPayment === 1,
    declinedAttempts: order.declinedAttempts,
    paymentExpiresAt: showTime(expiresAt),
    paymentSecondsLeft: expiresAt && Math.max(0, Math.ceil((expiresAt - store.clock.now()) / SECOND)),
    createdAt: showTime(order.createdAt),
    cancelRequestedAt: showTime(order.cancelRequestedAt),
    cancelDeclinedAt: showTime(order.cancelDeclinedAt),
    refundedAt: showTime(order.refundedAt),
    settledAt: showTime(order.settledAt),
  };
}

/** Rows of `orders` as the API shows them. */
export async function showOrders(store, orders) {
  const parts = new Map(orders.map(({ id }) => [id, { lines: [], events: [] }]));
  const ids = [...parts.keys()];
  for (const line of await linesOf(store, ids)) parts.get(line.orderId).lines.push(line);
  for (const event of await eventsOf(store, ids)) parts.get(event.orderId).events.push(event);
  return (await withUnresolved(store, orders)).map((order) =>
    showOrder(store, order, parts.get(order.id).lines, parts.get(order.id).events),
  );
}

export const readOrder = async (store, id, ownerId) =>
  (await showOrders(store, [await findOrder(store, id, ownerId)]))[0];

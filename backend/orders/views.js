import { groupBy } from 'es-toolkit';
import { EXPIRY_REASON } from '#rules/orderStatus';
import { trackingOf } from '#rules/tracking';
import { showId } from '../core/ids.js';
import { SECOND, showTime } from '../core/time.js';
import { pictureUrl } from '../media/urls.js';
import { eventsOf, findOrder, linesOf, shortSuppliesOf, withUnresolved } from './rows.js';

const showLine = (line) => ({
  variantId: String(line.variantId),
  productId: String(line.productId),
  sku: line.sku,
  name: line.name,
  options: JSON.parse(line.options),
  imageUrl: pictureUrl(line.pictureId, 'list'),
  orderedQty: line.orderedQty,
  qty: line.qty,
  unitCents: line.unitCents,
});

const showShortSupply = (supply) => ({
  variantId: String(supply.variantId),
  fromQty: supply.fromQty,
  qty: supply.qty,
  amountCents: supply.amountCents,
  buyerAsked: supply.buyerAsked === 1,
  note: supply.note,
  at: showTime(supply.at),
});

function cancelReasonOf(order, events) {
  if (order.expiredAt) return EXPIRY_REASON;
  return events.find(({ status }) => status === 'cancelled')?.note ?? null;
}

export function showOrder(store, order, { lines = [], events = [], shortSupplies = [] }) {
  const centre = JSON.parse(order.centre);
  const expiresAt = order.paymentExpiresAt;
  return {
    id: String(order.id),
    number: order.number,
    userId: showId(order.userId),
    revision: order.revision,
    status: order.status,
    statusHistory: events.map(({ status, at, note }) => ({ status, at: showTime(at), note })),
    lines: lines.map(showLine),
    shortSupplies: shortSupplies.map(showShortSupply),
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
    collectedBy: order.collectedBy,
    tracking: trackingOf(order.carrier, order.trackingNumber),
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
    cancelDeclinedNote: order.cancelDeclinedNote ?? null,
    cancelReason: cancelReasonOf(order, events),
    expiredAt: showTime(order.expiredAt),
    refundedAt: showTime(order.refundedAt),
    refundedCents: order.refundedCents,
    settledAt: showTime(order.settledAt),
  };
}

const byOrder = (rows) => groupBy(rows, (row) => row.orderId);

/** Rows of `orders` as the API shows them. */
export async function showOrders(store, orders) {
  const ids = orders.map(({ id }) => id);
  const allLines = await linesOf(store, ids);
  const shortIds = allLines.filter((line) => line.qty < line.orderedQty).map((line) => line.orderId);
  const lines = byOrder(allLines);
  const events = byOrder(await eventsOf(store, ids));
  const supplies = byOrder(await shortSuppliesOf(store, shortIds));
  return (await withUnresolved(store, orders)).map((order) =>
    showOrder(store, order, {
      lines: lines[order.id],
      events: events[order.id],
      shortSupplies: supplies[order.id],
    }),
  );
}

export const readOrder = async (store, id, ownerId) =>
  (await showOrders(store, [await findOrder(store, id, ownerId)]))[0];

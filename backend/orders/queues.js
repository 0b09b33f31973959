// The lists that staff work through. Each has a label, and `narrow`s a query of `orders`.
import { sql } from 'kysely';
import { OPEN_STATUSES, ORDER_STATUSES, STATUS_LABELS } from '#rules/orderStatus';
import { prepared } from '../core/database/prepared.js';
import { atHiddenCentres, byUnverifiedBuyers, shortLines } from './concerns.js';
import { creditsToRaise } from './credits.js';
import { overdueBefore, PICKUP_PATIENCE_DAYS } from './flags.js';

const byStatus = (status) => [
  status,
  {
    label: STATUS_LABELS[status],
    work: OPEN_STATUSES.includes(status),
    narrow: (query) => query.where('status', '=', status),
  },
];

const IS_NEW = sql`status = 'placed' and "paymentStatus" != 'pending'`;
const ASKS_TO_CANCEL = sql`status = 'placed' and "cancelRequestedAt" is not null and "cancelDeclinedAt" is null`;

const alerting = (label, narrow) => ({ label, narrow, work: true, alert: true });

// A queue of `work` is counted and shown oldest first. An `alert` appears only while it has orders.
const queuesOf = (store, shortIds) => ({
  open: { label: 'Open', work: true, narrow: (query) => query.where('status', 'in', OPEN_STATUSES) },
  cancel_requests: alerting('Cancel requests', (query) => query.where(ASKS_TO_CANCEL)),
  // A list of none is not SQL, and no order has the id 0.
  short: alerting('Short of stock', (query) => query.where('id', 'in', [0, ...shortIds])),
  unverified: alerting('Buyer not verified', byUnverifiedBuyers),
  centre_closed: alerting('Centre closed', atHiddenCentres),
  overdue: alerting(`Waiting over ${PICKUP_PATIENCE_DAYS} days`, (query) =>
    query.where('status', '=', 'ready_for_pickup').where('statusAt', '<', overdueBefore(store)),
  ),
  credits: alerting('Credits to raise', (query) =>
    query.where('id', 'in', creditsToRaise(store).select('orderId')),
  ),
  ...Object.fromEntries(ORDER_STATUSES.map(byStatus)),
  all: { label: 'All', narrow: (query) => query },
});

export async function orderQueues(store) {
  const short = await shortLines(store);
  return queuesOf(store, new Set(short.map(({ orderId }) => orderId)));
}

const pulseOf = (db) =>
  db
    .selectFrom('orders')
    .where('status', 'in', OPEN_STATUSES)
    .select(({ fn }) => [
      fn.countAll().filterWhere(IS_NEW).as('newOrders'),
      fn.countAll().filterWhere(ASKS_TO_CANCEL).as('cancelRequests'),
      sql`concat_ws('-', count(*), sum(id), sum(revision))`.as('stamp'),
    ]);
const selectPulse = prepared(pulseOf);
const selectPulseAt = prepared((db, slot) => pulseOf(db).where('locationId', '=', slot('locationId')));

/**
 * How many `newOrders` nobody has started at a location (with null, at any), how many of those are
 * `cancelRequests`, and a `stamp` that changes when an open order there does. It never reads a closed order.
 */
export const queuePulse = async (store, locationId) =>
  (await (locationId === null ? selectPulse : selectPulseAt)(store, { locationId }))[0];

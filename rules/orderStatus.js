export const ORDER_STATUSES = [
  'placed',
  'processing',
  'ready_for_pickup',
  'dispatched',
  'delivered',
  'collected',
  'cancelled',
];

export const PAYMENT_WINDOW_MS = 30 * 60_000;
export const EXPIRY_REASON = `It was not paid for within ${PAYMENT_WINDOW_MS / 60_000} minutes.`;

/** The steps of an order that is not cancelled. */
export const ORDER_PATHS = {
  pickup: ['placed', 'processing', 'ready_for_pickup', 'collected'],
  courier: ['placed', 'processing', 'dispatched', 'delivered'],
};

/** Statuses in which an order holds stock. */
export const HOLDING_STATUSES = ['placed', 'processing', 'ready_for_pickup'];
/** Reaching one of these takes the goods off the shelf. */
export const LEAVING_STATUSES = ['dispatched', 'collected'];
export const CLOSED_STATUSES = ['delivered', 'collected', 'cancelled'];
export const OPEN_STATUSES = ORDER_STATUSES.filter((status) => !CLOSED_STATUSES.includes(status));
const CANCELLABLE_STATUSES = ['placed', 'processing'];

export const STATUS_LABELS = {
  placed: 'Placed',
  processing: 'Processing',
  ready_for_pickup: 'Ready for pickup',
  dispatched: 'Dispatched',
  delivered: 'Delivered',
  collected: 'Collected',
  cancelled: 'Cancelled',
};

export const isAwaitingPayment = (order) => order.status === 'placed' && order.paymentStatus === 'pending';

/** A cancel request that staff have yet to accept or decline. */
export const hasOpenCancelRequest = (order) =>
  order.status === 'placed' && Boolean(order.cancelRequestedAt) && !order.cancelDeclinedAt;

/** The one step back: a pickup that nobody collected returns to processing, where it can be cancelled. */
export const isUnpacking = (order, status) => order.status === 'ready_for_pickup' && status === 'processing';

/** The one transition table. An unpaid order, or one with an open cancel request, cannot go forward. */
export function nextStatuses(order) {
  const path = ORDER_PATHS[order.deliveryType];
  const blocked = order.status === 'cancelled' || isAwaitingPayment(order) || hasOpenCancelRequest(order);
  return [
    !blocked && path[path.indexOf(order.status) + 1],
    isUnpacking(order, 'processing') && 'processing',
    CANCELLABLE_STATUSES.includes(order.status) && 'cancelled',
  ].filter(Boolean);
}

export const statusLabel = (order) =>
  isAwaitingPayment(order) ? 'Awaiting payment' : STATUS_LABELS[order.status];

export function paymentLabel(order) {
  if (order.unresolved === 'refund') return 'Refund on its way';
  if (order.unresolved === 'charge') return 'Confirming payment';
  if (order.refundedAt || (order.paymentStatus === 'failed' && order.refundedCents > 0)) return 'Refunded';
  return { pending: 'Awaiting payment', paid: 'Paid', failed: 'Not charged', on_account: 'On account' }[
    order.paymentStatus
  ];
}

/** Steps taken, with their times, then the steps still to come (`at: null`). */
export function timelineOf(order) {
  const path = ORDER_PATHS[order.deliveryType];
  const ahead = order.status === 'cancelled' ? [] : path.slice(path.indexOf(order.status) + 1);
  return [...order.statusHistory, ...ahead.map((status) => ({ status, at: null }))];
}

const TONES = {
  placed: 'progress',
  processing: 'progress',
  ready_for_pickup: 'moving',
  dispatched: 'moving',
  delivered: 'good',
  collected: 'good',
  cancelled: 'bad',
};

/** The colour of an order's status, in the app and the back office alike. */
export const statusTone = (order) => (isAwaitingPayment(order) ? 'caution' : TONES[order.status]);

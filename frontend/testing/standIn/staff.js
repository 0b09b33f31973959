// What happens outside the app: the supplier's staff, the card page and the passing of time.
import { accountKey } from '#rules/credit';
import { isAwaitingPayment } from '#rules/orderStatus';
import { userByEmail } from './accounts';
import * as orders from './orderSteps';
import { byId, nextId, state, timestamp } from './state';

/** Sets stock on hand at a centre's id, or at WAREHOUSE. */
export function setStock(variantId, location, qty) {
  byId(state.variants, variantId).stock[location] = qty;
}

/** `changes` is any of `{ priceCents, active }`. */
export function setVariant(variantId, changes) {
  Object.assign(byId(state.variants, variantId), changes);
}

export function closeCentreForGood(id) {
  state.closedCentres.push({ id, name: byId(state.centres, id).name });
  state.centres = state.centres.filter((centre) => centre.id !== id);
  for (const variant of state.variants) setStock(variant.id, id, 0);
}

export function setCreditLimit(number, cents) {
  state.creditLimits[accountKey(number)] = cents;
}

export function verifyAccount(email) {
  userByEmail(email).tradingStatus = 'verified';
}

export function issueResetCode(email) {
  return (userByEmail(email).resetCode = '24681357');
}

/** Each step is a status, or `{ status, note, carrier, trackingNumber }`. */
export function moveOrder(orderId, ...steps) {
  for (const { status, ...details } of steps.map((step) => (step.status ? step : { status: step })))
    orders.moveOrder(byId(state.orders, orderId), status, details);
}

export const supplyFewer = (orderId, line) => orders.supplyFewer(byId(state.orders, orderId), line);

export const declineCancelRequest = (orderId, note) =>
  orders.revise(byId(state.orders, orderId), { cancelDeclinedAt: timestamp(), cancelDeclinedNote: note });

export function replyToEnquiry(id, message) {
  const { enquiry } = state.enquiries.find((sent) => sent.enquiry.id === id);
  enquiry.replies.push({ id: nextId('enquiryReplies'), message, createdAt: timestamp() });
  enquiry.status = 'closed';
}

function submitCard(url, outcome) {
  orders.expireUnpaidOrders();
  const order = state.paymentSessions.get(new URL(url, 'http://stand-in').pathname);
  if (isAwaitingPayment(order)) orders.revise(order, outcome(order));
}

/** Submits the card page at a payment session's `url`, with a good card or a declined one. */
export const payCard = (url) => submitCard(url, () => ({ paymentStatus: 'paid', testPayment: true }));
export const declineCard = (url) =>
  submitCard(url, (order) => ({ declinedAttempts: order.declinedAttempts + 1 }));

export function passTime(ms) {
  state.elapsed += ms;
}

/** Every later call with an old token gets a 401. */
export function expireSessions() {
  state.sessions.clear();
}

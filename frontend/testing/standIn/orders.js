import { combineLines } from '#rules/cart';
import { closedForGoodText } from '#rules/centres';
import { accountKey, CREDIT_REFUSAL, withinCredit } from '#rules/credit';
import { orderTotals } from '#rules/money';
import {
  isAwaitingPayment,
  LEAVING_STATUSES,
  nextStatuses,
  PAYMENT_WINDOW_MS,
  statusLabel,
} from '#rules/orderStatus';
import { enquirySchema, orderSchema } from '#rules/schemas/order';
import { changeReason } from '#rules/stock';
import { squash } from '#rules/text';
import { getCart, putBack, removeOrderedLines, requireRevision } from './cart';
import { describeVariant } from './catalogue';
import { availableAt, locationOf, takeOffShelf } from './shelves';
import { byId, found, invalid, nextId, now, pageOf, parsed, refusal, state, timestamp } from './state';

const ordersOf = (user) => state.orders.filter((order) => order.userId === user.id);
const orderMadeBy = (user, key) => ordersOf(user).find((order) => order.key === key);
const ownOrder = (user, id) => found(byId(ordersOf(user), id), 'order');

export function creditOf(user) {
  const key = accountKey(user.tradingAccountNo);
  const owed = state.orders.filter(
    (order) => accountKey(order.tradingAccountNo) === key && order.status !== 'cancelled',
  );
  return {
    limit: state.creditLimits[key] ?? 0,
    owing: owed.reduce((sum, order) => sum + order.totalCents, 0),
  };
}

export function showOrder({ key, request, returned, ...order }) {
  const expiresAt = isAwaitingPayment(order) ? Date.parse(order.createdAt) + PAYMENT_WINDOW_MS : null;
  return {
    ...order,
    paymentExpiresAt: expiresAt && new Date(expiresAt).toISOString(),
    paymentSecondsLeft: expiresAt && Math.ceil((expiresAt - now()) / 1000),
  };
}

export function moveOrder(order, status, at = timestamp()) {
  if (!nextStatuses(order).includes(status))
    throw new Error(`A ${order.status} order cannot become ${status}.`);
  if (LEAVING_STATUSES.includes(status)) takeOffShelf(order);
  if (status === 'cancelled' && order.paymentStatus === 'pending') order.paymentStatus = 'failed';
  if (status === 'cancelled' && order.paymentStatus === 'paid') order.refundedAt = at;
  order.status = status;
  order.statusHistory.push({ status, at });
}

export function expireUnpaidOrders() {
  for (const order of state.orders.filter(isAwaitingPayment)) {
    const { paymentSecondsLeft, paymentExpiresAt } = showOrder(order);
    if (paymentSecondsLeft <= 0) moveOrder(order, 'cancelled', paymentExpiresAt);
  }
}

export function cancelUnpaidOrder(user) {
  for (const order of ordersOf(user).filter(isAwaitingPayment)) moveOrder(order, 'cancelled');
}

function newPaymentSession(order) {
  const url = `/pay/session-${nextId('paymentSessions')}`;
  state.paymentSessions.set(url, order);
  return { url };
}

function checkLines(request, lines) {
  const changedLines = lines.flatMap((line) => {
    const variant = byId(state.variants, line.variantId);
    const availableQty = availableAt(line.variantId, locationOf(request));
    const reason = changeReason(line, variant, availableQty);
    return reason
      ? { variantId: line.variantId, reason, unitCents: variant?.priceCents ?? line.unitCents, availableQty }
      : [];
  });
  if (changedLines.length > 0)
    throw refusal(
      409,
      'lines_changed',
      'Some prices or stock have changed. Check your order and confirm again.',
      { changedLines },
    );
}

function checkPaymentMethod(user, method) {
  if (method === 'account') {
    if (user.tradingStatus !== 'verified')
      throw refusal(422, 'account_not_verified', 'Your trading account has not been verified yet.');
    return;
  }
  if (!state.store.cardPayments)
    throw refusal(
      422,
      'card_unavailable',
      `We cannot take cards in the app. Please phone us on ${state.store.phone} to order.`,
    );
  const unpaid = ordersOf(user).find(isAwaitingPayment);
  if (unpaid)
    throw refusal(
      422,
      'payment_pending',
      `Order ${unpaid.number} is waiting for payment. Pay or cancel it first.`,
      { orderId: unpaid.id },
    );
}

function snapshotLine({ variantId, qty, unitCents }) {
  const { productId, sku, name, options, imageUrl } = describeVariant(byId(state.variants, variantId));
  return { variantId, productId, sku, name, options, imageUrl, qty, unitCents };
}

function snapshotCentre(centreId) {
  const closed = byId(state.closedCentres, centreId);
  if (closed) throw invalid({ centreId: closedForGoodText(closed) });
  const centre = byId(state.centres, centreId);
  if (!centre) throw invalid({ centreId: 'Choose a trade centre from the list' });
  const { id, code, name, address, phone } = centre;
  return { id, code, name, address, phone };
}

function createOrder(user, request, key) {
  const { deliveryType, paymentMethod } = request;
  const onAccount = paymentMethod === 'account';
  const centre = deliveryType === 'pickup' ? snapshotCentre(request.centreId) : null;
  const lines = combineLines(request.lines);
  const totals = orderTotals(lines, deliveryType);
  checkPaymentMethod(user, paymentMethod);
  checkLines(request, lines);
  const { limit, owing } = creditOf(user);
  if (onAccount && !withinCredit(totals.totalCents, limit, owing))
    throw refusal(422, 'credit_exceeded', CREDIT_REFUSAL);

  const { name, phone, email, company = null } = request.contact ?? user;
  const id = nextId('orders');
  const order = {
    id,
    number: `W${1_000_000 + Number(id)}`,
    userId: user.id,
    lines: lines.map(snapshotLine),
    ...totals,
    deliveryType,
    centreId: centre?.id ?? null,
    centre,
    address: centre ? null : { line2: null, ...request.address },
    contact: { name, phone, email, company },
    reference: request.reference ?? null,
    instructions: request.instructions ?? null,
    paymentMethod,
    paymentStatus: onAccount ? 'on_account' : 'pending',
    unresolved: null,
    testPayment: false,
    declinedAttempts: 0,
    status: 'placed',
    statusHistory: [{ status: 'placed', at: timestamp() }],
    createdAt: timestamp(),
    cancelRequestedAt: null,
    cancelDeclinedAt: null,
    refundedAt: null,
    settledAt: null,
    key,
    request: JSON.stringify(request),
    tradingAccountNo: onAccount ? user.tradingAccountNo : null,
  };
  state.orders.push(order);
  removeOrderedLines(user, lines);
  return order;
}

export function placeOrder({ user }, body, key) {
  const { cartRevision = null, ...request } = parsed(orderSchema, body);
  const earlier = orderMadeBy(user, key);
  if (earlier && earlier.request !== JSON.stringify(request))
    throw refusal(422, 'key_reused', `That checkout already made order ${earlier.number}. Start a new one.`);
  if (state.withdrawnKeys.has(`${user.id} ${key}`))
    throw refusal(422, 'key_reused', 'That checkout was withdrawn. Start a new one.');
  if (!earlier && cartRevision !== null) requireRevision(user, cartRevision);
  const order = earlier ?? createOrder(user, request, key);
  return {
    order: showOrder(order),
    paymentSession: isAwaitingPayment(order) ? newPaymentSession(order) : undefined,
  };
}

export function withdrawOrder({ user }, key) {
  const made = orderMadeBy(user, key);
  if (!made) state.withdrawnKeys.add(`${user.id} ${key}`);
  return { order: made ? showOrder(made) : null };
}

export function returnToCart({ user }, id) {
  const order = ownOrder(user, id);
  if (isAwaitingPayment(order)) moveOrder(order, 'cancelled');
  else if (order.status !== 'cancelled')
    throw refusal(409, 'wrong_status', 'This order is going ahead, so it cannot go back to your cart.');
  const outcome = order.returned ? { cart: getCart({ user }), leftOut: [] } : putBack(user, order);
  order.returned = true;
  return { order: showOrder(order), ...outcome };
}

export function getOrders({ user }, { status, q = '', page } = {}) {
  const listed = ordersOf(user)
    .filter((order) => !status || order.status === status)
    .filter((order) =>
      [order.number, order.reference ?? ''].some((text) => squash(text).includes(squash(q))),
    );
  return pageOf(listed.reverse().map(showOrder), page);
}

export const getOrder = ({ user }, id) => showOrder(ownOrder(user, id));

export function openPaymentSession({ user }, id) {
  const order = ownOrder(user, id);
  if (!isAwaitingPayment(order)) throw refusal(409, 'wrong_status', 'This order is not waiting for payment.');
  return newPaymentSession(order);
}

export function requestCancellation({ user }, id) {
  const order = ownOrder(user, id);
  if (order.status !== 'placed')
    throw refusal(
      409,
      'wrong_status',
      `This order is already ${statusLabel(order).toLowerCase()}, so it cannot be cancelled here.`,
    );
  if (isAwaitingPayment(order)) moveOrder(order, 'cancelled');
  else order.cancelRequestedAt ??= timestamp();
  return showOrder(order);
}

export function sendEnquiry({ user }, body, key) {
  const { topic, orderNumber = null, message } = parsed(enquirySchema, body);
  if (orderNumber && !ordersOf(user).some((order) => order.number === orderNumber)) {
    throw invalid({ orderNumber: 'None of your orders has this number. Check it in My Orders' });
  }
  const attempt = JSON.stringify([user.id, key, topic, orderNumber, message]);
  const sent = key && state.enquiries.find((other) => other.attempt === attempt);
  if (sent) return sent.enquiry;
  const enquiry = {
    id: nextId('enquiries'),
    userId: user.id,
    topic,
    orderNumber,
    message,
    createdAt: timestamp(),
    status: 'open',
  };
  state.enquiries.push({ attempt, enquiry });
  return enquiry;
}

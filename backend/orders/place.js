import { orderTotals } from '#rules/money';
import { isAwaitingPayment, PAYMENT_WINDOW_MS } from '#rules/orderStatus';
import { squash } from '#rules/text';
import { lockUser } from '../accounts/users.js';
import { readCart, removeOrdered } from '../cart/cart.js';
import { requireCentre } from '../centres/centres.js';
import { refused, stale } from '../core/errors.js';
import { requestDigest } from '../core/secrets.js';
import { WAREHOUSE } from '../stock/locations.js';
import { openPaymentSession } from './card/sessions.js';
import { expireUnpaidOrders } from './expiry.js';
import { fateOfKey } from './keys.js';
import { holdLines } from './lines.js';
import { insertEvent, insertLines, insertOrder } from './rows.js';
import { chargeAccount, requireCardTerms, requireCredit } from './terms.js';
import { showOrder, showOrders } from './views.js';

/**
 * Creates an order from a request that `orderSchema` has parsed, in one transaction.
 * The same key and request gives the same order again, whatever has become of the cart.
 */
export async function placeOrder(store, userId, { cartRevision = null, ...request }, idempotencyKey) {
  await expireUnpaidOrders(store);
  const attempt = { idempotencyKey, requestHash: requestDigest(request) };

  return store.transact(async (tx) => {
    const user = await lockUser(tx, userId);
    const { order: earlier, isWithdrawn } = await fateOfKey(tx, userId, idempotencyKey);
    if (earlier && earlier.requestHash !== attempt.requestHash) {
      throw refused('key_reused', `That checkout already made order ${earlier.number}. Start a new one.`);
    }
    if (isWithdrawn) throw refused('key_reused', 'That checkout was withdrawn. Start a new one.');
    const order = earlier
      ? (await showOrders(tx, [earlier]))[0]
      : await createOrder(tx, user, request, attempt, cartRevision);
    if (!isAwaitingPayment(order) || !tx.processor) return { order };
    return { order, paymentSession: await openPaymentSession(tx, Number(order.id)) };
  });
}

/** Credit and stock are taken first and checked afterwards, since a refusal undoes the whole transaction. */
async function createOrder(tx, user, request, attempt, cartRevision) {
  const cart = await readCart(tx, user.id);
  if (cartRevision !== null && cartRevision !== cart.revision) throw stale('cart', cart);
  const centre = request.deliveryType === 'pickup' ? await requireCentre(tx, request.centreId) : null;
  const locationId = centre ? centre.id : WAREHOUSE;
  const totals = orderTotals(request.lines, request.deliveryType);
  const account =
    request.paymentMethod === 'account' ? await chargeAccount(tx, user, totals.totalCents) : null;
  if (!account) await requireCardTerms(tx, user);
  const lines = await holdLines(tx, locationId, request.lines);
  if (account) requireCredit(account);

  const now = tx.clock.now();
  const order = await insertOrder(tx, {
    userId: user.id,
    locationId,
    status: 'placed',
    createdAt: now,
    statusAt: now,
    paymentMethod: request.paymentMethod,
    paymentStatus: account ? 'on_account' : 'pending',
    paymentExpiresAt: account ? null : now + PAYMENT_WINDOW_MS,
    accountKey: account && account.accountKey,
    tradingAccountNo: account && account.number,
    ...attempt,
    ...totals,
    ...deliveryColumns(request, user, centre),
  });
  const placed = { orderId: order.id, position: 0, status: 'placed', at: now, by: 'buyer', note: null };
  await insertEvent(tx, placed);
  await insertLines(tx, ...lines.map((line) => ({ orderId: order.id, ...line })));
  await removeOrdered(tx, user.id, cart, request.lines);
  return showOrder(tx, order, { lines, events: [placed] });
}

/** Snapshots, so that later edits to a profile, address or centre never alter the order. */
function deliveryColumns(
  { deliveryType, address, contact, collectedBy, reference, instructions },
  user,
  centre,
) {
  const { name, phone, email, company } = contact ?? user;
  return {
    deliveryType,
    centre:
      centre &&
      JSON.stringify({
        id: String(centre.id),
        code: centre.code,
        name: centre.name,
        address: centre.address,
        phone: centre.phone,
      }),
    address: centre ? null : JSON.stringify({ ...address, line2: address.line2 ?? null }),
    contactName: name,
    contactPhone: phone,
    contactEmail: email,
    contactCompany: company ?? null,
    collectedBy: (centre && collectedBy) ?? null,
    reference: reference ?? null,
    referenceKey: reference ? squash(reference) : null,
    instructions: instructions ?? null,
  };
}

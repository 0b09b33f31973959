// What staff do to an order, from its page or by command. Each action reads what was typed and says what it did.
import * as z from 'zod';
import { LIMITS } from '#rules/limits';
import { formatMoney } from '#rules/money';
import { hasOpenCancelRequest, isUnpacking, ORDER_STATUSES, STATUS_LABELS } from '#rules/orderStatus';
import { optionalText, requiredText } from '#rules/schemas/fields';
import { skuFinder } from '#rules/skus';
import { recordChange } from '../core/changeLog.js';
import { conflict, invalid, invalidInput } from '../core/errors.js';
import { expireUnpaidOrders } from './expiry.js';
import { linesOf, updateOrder } from './rows.js';
import { changeOrder, declineCancelRequest } from './status.js';
import { supplyFewer } from './supply.js';
import { requireStep, transition } from './transition.js';

const note = optionalText({ max: LIMITS.note, multiline: true });

const trackingSchema = z.object({ carrier: optionalText(), tracking: optionalText() });

const stepSchema = trackingSchema.extend({
  status: z.enum(ORDER_STATUSES, `Choose one of these statuses: ${ORDER_STATUSES.slice(1).join(', ')}.`),
  note,
});

const WHOLE_NUMBER = 'Enter the quantity as a whole number, or 0 for none.';
const supplySchema = z.object({
  sku: z.string('Choose an item.').trim().min(1, 'Choose an item.'),
  qty: requiredText(WHOLE_NUMBER).regex(/^\d+$/, WHOLE_NUMBER).transform(Number),
  note,
  restock: z.boolean().optional(),
});

function read(schema, typed) {
  const { data, error } = schema.safeParse(typed);
  if (error) throw invalidInput(error);
  return data;
}

const askWhy = (what) => invalid({ note: `Add a note that tells the buyer why ${what}.` });

/** Runs `action(tx, order)` on the locked order and logs what it says. Gives that, and the order afterwards. */
export async function actOnOrder(store, orderId, by, action) {
  await expireUnpaidOrders(store);
  let summary;
  const order = await changeOrder(store, orderId, async (tx, locked) => {
    summary = await action(tx, locked);
    await recordChange(tx, by, `order:${orderId}`, summary);
  });
  return { order, summary };
}

/** A person is asked why they cancel. A program may have no words for the buyer, so it passes `asksWhy: false`. */
export async function takeStep(tx, order, typed, by, { asksWhy = true } = {}) {
  const { status, note, carrier, tracking } = read(stepSchema, typed);
  const unpacking = isUnpacking(order, status);
  requireStep(order, status);
  const needsReason = status === 'cancelled' && !hasOpenCancelRequest(order);
  if (!note && needsReason && asksWhy) throw askWhy('the order is cancelled');
  // Asked of programs too, or a "processing" that was sent again late would unpack a finished order.
  if (!note && unpacking) throw askWhy('the order is being unpacked');
  if ((carrier || tracking) && status !== 'dispatched') {
    throw invalid({ carrier: 'Give a carrier or tracking number only when marking an order dispatched.' });
  }
  await transition(tx, order, status, { by, note, carrier, trackingNumber: tracking });
  return `${order.number} ${unpacking ? 'was unpacked and ' : ''}is now ${STATUS_LABELS[status].toLowerCase()}`;
}

export async function correctTracking(tx, order, typed) {
  const { carrier, tracking } = read(trackingSchema, typed);
  if (order.status !== 'dispatched')
    throw conflict('wrong_status', `Order ${order.number} is not on its way.`);
  await updateOrder(tx, order.id, { carrier, trackingNumber: tracking });
  return `Corrected the tracking of ${order.number}`;
}

export async function declineRequest(tx, order, typed, by) {
  const answer = read(z.object({ note }), typed);
  if (!answer.note && hasOpenCancelRequest(order)) throw askWhy('the order is going ahead');
  await declineCancelRequest(tx, order.id, by, answer.note);
  return `Declined the request to cancel ${order.number}`;
}

export async function supplyShort(tx, order, typed, by) {
  const { sku, ...supply } = read(supplySchema, typed);
  const line = skuFinder(await linesOf(tx, [order.id]))(sku);
  if (!line) throw invalid({ sku: `Order ${order.number} has no item with that SKU.` });
  const { totalCents } = await supplyFewer(tx, order.id, { ...supply, variantId: line.variantId }, by);
  const less = formatMoney(order.totalCents - totalCents);
  return `${order.number} now has ${supply.qty} of the ${line.orderedQty} ${line.sku} ordered, and costs ${less} less`;
}

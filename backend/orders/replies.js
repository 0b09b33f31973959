import * as z from 'zod';
import { ORDER_STATUSES } from '#rules/orderStatus';
import { id } from '#rules/schemas/fields';
import { deliveryAddressReply } from '../accounts/replies.js';
import { centreDetailsReply } from '../centres/replies.js';
import { cents, time } from '../core/http/fields.js';

export const status = z.enum(ORDER_STATUSES, 'Choose one of the order statuses');
const optionalText = z.string().nullable();
export const paymentSessionReply = z.object({ url: z.string() });

const lineReply = z.object({
  variantId: id,
  productId: id,
  sku: z.string(),
  name: z.string(),
  options: z.record(z.string(), z.string()),
  imageUrl: optionalText,
  orderedQty: z.int(),
  qty: z.int().describe('What is being supplied, which may be 0.'),
  unitCents: cents,
});

const shortSupplyReply = z.object({
  variantId: id,
  fromQty: z.int(),
  qty: z.int(),
  amountCents: cents.describe('What came off the total.'),
  buyerAsked: z.boolean(),
  note: optionalText,
  at: time,
});

export const orderReply = z.object({
  id,
  number: z.string().regex(/^W\d{7}$/),
  userId: id,
  revision: z.int().describe('Rises whenever the order changes.'),
  status,
  statusHistory: z
    .array(z.object({ status, at: time, note: optionalText }))
    .describe('Oldest first. A pickup that was unpacked repeats a status.'),
  lines: z.array(lineReply),
  shortSupplies: z.array(shortSupplyReply),
  subtotalCents: cents,
  freightCents: cents,
  gstCents: cents,
  totalCents: cents,
  deliveryType: z.enum(['pickup', 'courier']),
  centreId: id.nullable(),
  centre: centreDetailsReply.nullable(),
  address: deliveryAddressReply.nullable(),
  contact: z.object({ name: z.string(), phone: z.string(), email: z.string(), company: optionalText }),
  collectedBy: optionalText,
  tracking: z.object({ carrier: optionalText, number: optionalText, url: optionalText }).nullable(),
  reference: optionalText,
  instructions: optionalText,
  paymentMethod: z.enum(['card', 'account']),
  paymentStatus: z.enum(['pending', 'paid', 'failed', 'on_account']),
  unresolved: z
    .enum(['charge', 'refund'])
    .nullable()
    .describe("A card's result is not known yet, or a refund is owed and not yet sent."),
  tradingAccountNo: optionalText,
  testPayment: z.boolean(),
  declinedAttempts: z.int(),
  paymentExpiresAt: time.nullable(),
  paymentSecondsLeft: z.int().nullable().describe("By the server's clock. Null unless awaiting payment."),
  createdAt: time,
  cancelRequestedAt: time.nullable(),
  cancelDeclinedAt: time.nullable(),
  cancelDeclinedNote: optionalText,
  cancelReason: optionalText,
  expiredAt: time.nullable().describe('When it was cancelled for want of payment.'),
  refundedAt: time.nullable(),
  refundedCents: cents.describe('What has gone back to the card so far.'),
  settledAt: time.nullable(),
});

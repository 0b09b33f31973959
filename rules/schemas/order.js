import * as z from 'zod';
import { combineLines } from '../cart.js';
import { LIMITS } from '../limits.js';
import { deliveryAddressSchema } from './account.js';
import { email, id, optionalText, personName, phone, requiredText, revision } from './fields.js';

export const ENQUIRY_TOPICS = ['order', 'product', 'account', 'other'];

const QTY_RANGE = `Enter a whole number from 1 to ${LIMITS.qty}`;
const qty = z.int(QTY_RANGE).min(1, QTY_RANGE).max(LIMITS.qty, QTY_RANGE);
const unitCents = z.int('Send the price in whole cents').min(0).max(LIMITS.cents, 'No price is this high');
const deliveryType = z.enum(['pickup', 'courier'], 'Choose pickup or courier');
const optionalId = z
  .union([id, z.literal('').transform(() => null), z.null()], 'Choose one from the list')
  .optional();

const linesOf = (line) =>
  z
    .array(line, 'Send the lines as a list')
    .max(LIMITS.cartLines, `A cart holds at most ${LIMITS.cartLines} lines`)
    .refine((lines) => combineLines(lines).every((combined) => combined.qty <= LIMITS.qty), {
      error: QTY_RANGE,
      when: ({ issues }) => issues.length === 0,
    });

export const cartSchema = z.object({
  lines: linesOf(z.object({ variantId: id, qty, addedAt: z.iso.datetime({ offset: true }).optional() })),
  deliveryType,
  centreId: optionalId,
  addressId: optionalId,
  revision,
  writerId: id.optional(),
});

export const contactSchema = z.object({ name: personName, phone, email, company: optionalText() });

/** What the buyer fills in at checkout, apart from the address. */
export const checkoutSchema = z.object({
  contact: contactSchema.nullish(),
  collectedBy: optionalText(),
  reference: optionalText({ max: LIMITS.reference }),
  instructions: optionalText({ max: LIMITS.instructions, multiline: true }),
  paymentMethod: z.enum(['card', 'account'], 'Choose how to pay'),
});

/** Lines come out as sent; `combineLines` adds up repeats. */
export const orderSchema = checkoutSchema
  .extend({
    lines: linesOf(
      z.object({
        variantId: id,
        qty,
        unitCents,
      }),
    ).min(1, 'Add at least one item'),
    deliveryType,
    centreId: optionalId,
    address: deliveryAddressSchema.nullish(),
    cartRevision: revision.nullish(),
  })
  .refine((order) => order.deliveryType !== 'pickup' || order.centreId, {
    path: ['centreId'],
    error: 'Choose a trade centre',
  })
  .refine((order) => order.deliveryType !== 'courier' || order.address, {
    path: ['address'],
    error: 'Enter a delivery address',
  });

const MESSAGE_TOO_SHORT = `Tell us a little more: at least ${LIMITS.messageMin} characters`;

export const enquirySchema = z.object({
  topic: z.enum(ENQUIRY_TOPICS, 'Choose a topic'),
  orderNumber: optionalText()
    .refine((number) => !number || /^W\d{7}$/i.test(number), 'Enter W and 7 digits, like W1000123')
    .overwrite((number) => number && number.toUpperCase()),
  message: requiredText(MESSAGE_TOO_SHORT, { max: LIMITS.messageMax, multiline: true }).min(
    LIMITS.messageMin,
    MESSAGE_TOO_SHORT,
  ),
});

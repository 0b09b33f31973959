import * as z from 'zod';
import { ORDER_STATUSES } from '#rules/orderStatus';
import { id } from '#rules/schemas/fields';
import { orderSchema } from '#rules/schemas/order';
import { deliveryAddressReply } from '../accounts/replies.js';
import { cartReply } from '../cart/routes.js';
import { centreDetailsReply } from '../centres/replies.js';
import {
  cents,
  idInPath,
  keyHeader,
  listOf,
  optionalParam,
  pageParam,
  paging,
  searchText,
  time,
} from '../core/http/fields.js';
import { limitAttempts } from '../core/http/limits.js';
import { reopenPayment } from './card/sessions.js';
import { expireUnpaidOrders } from './expiry.js';
import { withdrawKey } from './keys.js';
import { placeOrder } from './place.js';
import { returnToCart } from './returnToCart.js';
import { requestCancellation } from './status.js';
import { listOrders, readOrder } from './views.js';

const status = z.enum(ORDER_STATUSES, 'Choose one of the order statuses');
const optionalText = z.string().nullable();
const paymentSessionReply = z.object({ url: z.string() });

const lineReply = z.object({
  variantId: id,
  productId: id,
  sku: z.string(),
  name: z.string(),
  options: z.record(z.string(), z.string()),
  imageUrl: optionalText,
  qty: z.int(),
  unitCents: cents,
});

const orderReply = z.object({
  id,
  number: z.string().regex(/^W\d{7}$/),
  userId: id,
  status,
  statusHistory: z.array(z.object({ status, at: time })),
  lines: z.array(lineReply),
  subtotalCents: cents,
  freightCents: cents,
  gstCents: cents,
  totalCents: cents,
  deliveryType: z.enum(['pickup', 'courier']),
  centreId: id.nullable(),
  centre: centreDetailsReply.nullable(),
  address: deliveryAddressReply.nullable(),
  contact: z.object({ name: z.string(), phone: z.string(), email: z.string(), company: optionalText }),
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
  refundedAt: time.nullable(),
  settledAt: time.nullable(),
});

export default async function orderRoutes(app, { store }) {
  const retries = app.limit('payment-sessions', { max: 60, minutes: 15 });
  const expireFirst = () => expireUnpaidOrders(store);

  app.post('/orders', {
    schema: {
      summary: 'Place an order',
      headers: keyHeader,
      body: orderSchema,
      response: { 201: z.object({ order: orderReply, paymentSession: paymentSessionReply.optional() }) },
    },
    handler({ session, body, headers }, reply) {
      reply.code(201);
      return placeOrder(store, session.userId, body, headers['idempotency-key']);
    },
  });

  app.post('/orders/withdraw', {
    schema: {
      summary: 'Give up an unanswered order, unless its key has already made one',
      headers: keyHeader,
      response: { 200: z.object({ order: orderReply.nullable() }) },
    },
    preHandler: expireFirst,
    handler: ({ session, headers }) => withdrawKey(store, session.userId, headers['idempotency-key']),
  });

  app.get('/orders', {
    schema: {
      summary: "A page of the user's orders, newest first",
      querystring: z.object({
        status: optionalParam(status),
        q: searchText.describe('Part of a number or reference.'),
        page: pageParam,
      }),
      response: { 200: listOf(orderReply, paging) },
    },
    preHandler: expireFirst,
    handler: ({ session, query }) => listOrders(store, session.userId, query),
  });

  app.get('/orders/:id', {
    schema: { summary: 'An order', params: idInPath, response: { 200: orderReply } },
    preHandler: expireFirst,
    handler: ({ session, params }) => readOrder(store, params.id, session.userId),
  });

  app.post('/orders/:id/payment-session', {
    schema: {
      summary: 'A new card page, for Retry',
      params: idInPath,
      response: { 200: paymentSessionReply },
    },
    handler: ({ session: { userId }, params }) =>
      limitAttempts([[retries, userId]], () => reopenPayment(store, userId, params.id)),
  });

  app.post('/orders/:id/return-to-cart', {
    schema: {
      summary: "Put a cancelled order's lines back in the cart, once. An unpaid order is cancelled first",
      params: idInPath,
      response: {
        200: z.object({
          order: orderReply,
          cart: cartReply,
          leftOut: z.array(id).describe('The variants that did not fit in the cart.'),
        }),
      },
    },
    preHandler: expireFirst,
    handler: ({ session, params }) => returnToCart(store, session.userId, params.id),
  });

  app.post('/orders/:id/cancel-request', {
    schema: {
      summary: 'Ask to cancel. An unpaid order is cancelled at once',
      params: idInPath,
      response: { 200: orderReply },
    },
    handler: ({ session, params }) => requestCancellation(store, session.userId, params.id),
  });
}

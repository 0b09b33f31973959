import * as z from 'zod';
import { id } from '#rules/schemas/fields';
import { orderSchema } from '#rules/schemas/order';
import { cartReply } from '../cart/routes.js';
import { idInPath, keyHeader } from '../core/http/fields.js';
import { limitAttempts } from '../core/http/limits.js';
import { reopenPayment } from './card/sessions.js';
import { expireUnpaidOrders } from './expiry.js';
import { withdrawKey } from './keys.js';
import { placeOrder } from './place.js';
import { orderReply, paymentSessionReply } from './replies.js';
import { returnToCart } from './returnToCart.js';
import { requestCancellation } from './status.js';
import { readOrder } from './views.js';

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

import * as z from 'zod';
import { cartSchema } from '#rules/schemas/order';
import { readCart, saveCart } from './cart.js';

export const cartReply = z.object({
  lines: z.array(z.object({ variantId: z.string(), qty: z.int(), addedAt: z.string() })),
  deliveryType: z.enum(['pickup', 'courier']),
  centreId: z.string().nullable(),
  addressId: z.string().nullable(),
  revision: z.int().describe('0 until the cart is first saved.'),
});

export default async function cartRoutes(app, { store }) {
  app.get('/cart', {
    schema: { summary: 'The mirrored cart', response: { 200: cartReply } },
    handler: ({ session }) => readCart(store, session.userId),
  });

  app.put('/cart', {
    schema: { summary: 'Replace the mirrored cart', body: cartSchema, response: { 200: cartReply } },
    handler: ({ session, body }) => saveCart(store, session.userId, body),
  });
}

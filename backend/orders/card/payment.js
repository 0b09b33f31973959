// What the outcome of a card charge does to its order, which the caller has locked.
import { updateOrder } from '../rows.js';

export const notePaid = (tx, order) =>
  updateOrder(tx, order.id, {
    paymentStatus: 'paid',
    paymentExpiresAt: null,
    testPayment: tx.processor.isTest ? 1 : 0,
  });

export const noteDeclined = (tx, order) =>
  updateOrder(tx, order.id, { declinedAttempts: order.declinedAttempts + 1 });

export const noteRefunded = (tx, order) => updateOrder(tx, order.id, { refundedAt: tx.clock.now() });

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { JUST_PLACED, needOf, newsOf, progressOf } from './orderNews.js';

const orderAfter = (steps, fields) => ({
  status: steps.at(-1) ?? 'placed',
  statusHistory: ['placed', ...steps].map((status) => ({ status })),
  paymentStatus: 'paid',
  shortSupplies: [],
  cancelDeclinedAt: null,
  ...fields,
});

test('what is news, and what needs the buyer before and after they have seen it', () => {
  const short = { shortSupplies: [{}] };
  const table = [
    [orderAfter([]), null, undefined, undefined],
    [orderAfter([], { paymentStatus: 'pending' }), null, 'payment', 'payment'],
    [orderAfter([], { cancelDeclinedAt: '2027-02-01T00:00:00Z' }), 'declined', 'declined', undefined],
    [orderAfter(['processing']), 'step', undefined, undefined],
    [orderAfter(['processing'], short), 'short', 'short', undefined],
    [orderAfter(['processing', 'cancelled'], short), 'cancelled', 'cancelled', undefined],
    [orderAfter(['processing', 'ready_for_pickup'], short), 'short', 'ready_for_pickup', 'ready_for_pickup'],
    [orderAfter(['processing', 'dispatched']), 'step', 'dispatched', 'dispatched'],
    [orderAfter(['processing', 'dispatched', 'delivered'], short), 'short', 'short', undefined],
  ];
  for (const [order, ...expected] of table) {
    const news = newsOf(order, JUST_PLACED);
    assert.deepEqual([news, needOf(order, news), needOf(order, newsOf(order, progressOf(order)))], expected);
  }
});

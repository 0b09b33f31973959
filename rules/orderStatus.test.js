import assert from 'node:assert/strict';
import test from 'node:test';
import { nextStatuses, statusLabel, timelineOf } from './orderStatus.js';

const order = (deliveryType, status, rest) => ({ deliveryType, status, paymentStatus: 'paid', ...rest });

test('the whole transition table', () => {
  const table = [
    ['pickup', 'placed', ['processing', 'cancelled']],
    ['pickup', 'processing', ['ready_for_pickup', 'cancelled']],
    ['pickup', 'ready_for_pickup', ['collected', 'processing']],
    ['pickup', 'collected', []],
    ['pickup', 'cancelled', []],
    ['courier', 'placed', ['processing', 'cancelled']],
    ['courier', 'processing', ['dispatched', 'cancelled']],
    ['courier', 'dispatched', ['delivered']],
    ['courier', 'delivered', []],
    ['courier', 'cancelled', []],
  ];
  for (const [type, status, next] of table)
    assert.deepEqual(nextStatuses(order(type, status)), next, `${type} ${status}`);
});

test('an unpaid order reads "Awaiting payment" and can only be cancelled', () => {
  const unpaid = order('pickup', 'placed', { paymentStatus: 'pending' });
  assert.equal(statusLabel(unpaid), 'Awaiting payment');
  assert.deepEqual(nextStatuses(unpaid), ['cancelled']);
});

test('a cancel request holds an order until it is declined', () => {
  assert.deepEqual(nextStatuses(order('pickup', 'placed', { cancelRequestedAt: 1 })), ['cancelled']);
  assert.deepEqual(nextStatuses(order('pickup', 'placed', { cancelRequestedAt: 1, cancelDeclinedAt: 2 })), [
    'processing',
    'cancelled',
  ]);
});

test('the timeline shows what is still to come, unless the order was cancelled', () => {
  const steps = (status, ...taken) =>
    timelineOf(
      order('courier', status, { statusHistory: taken.map((step) => ({ status: step, at: 1 })) }),
    ).map((step) => `${step.status}${step.at ? '' : '?'}`);
  assert.deepEqual(steps('processing', 'placed', 'processing'), [
    'placed',
    'processing',
    'dispatched?',
    'delivered?',
  ]);
  assert.deepEqual(steps('cancelled', 'placed', 'cancelled'), ['placed', 'cancelled']);
});

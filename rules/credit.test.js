import assert from 'node:assert/strict';
import test from 'node:test';
import {
  accountKey,
  availableCredit,
  paymentMethodsFor,
  tradingStatusAfter,
  withinCredit,
} from './credit.js';
import { orderTotals } from './money.js';

test('with 10,000c left, a pickup subtotal of 8,696 passes and 8,697 fails', () => {
  const passes = (unitCents) =>
    withinCredit(orderTotals([{ qty: 1, unitCents }], 'pickup').totalCents, 50_000, 40_000);
  assert.deepEqual([passes(8696), passes(8697)], [true, false]);
});

test('no limit means no credit', () => {
  assert.equal(withinCredit(1, null, 0), false);
  assert.equal(availableCredit(100, 250), 0);
});

test('numbers are compared without case, spaces or dashes', () => {
  assert.equal(accountKey(' ta-10 01'), accountKey('TA1001'));
});

test('a new number is pending, the same one changes nothing, and a rejected one can be sent again', () => {
  const after = (tradingStatus, number) =>
    tradingStatusAfter({ tradingAccountNo: 'TA-1', tradingStatus }, number);
  assert.equal(after('verified', 'ta 1'), 'verified');
  assert.equal(after('verified', 'TA-2'), 'pending');
  assert.equal(after('verified', null), 'none');
  assert.equal(after('rejected', 'TA-1'), 'pending');
});

test('only a verified buyer may pay on account, and cards need a processor', () => {
  assert.deepEqual(paymentMethodsFor({ tradingStatus: 'verified' }, { cardPayments: true }), [
    'account',
    'card',
  ]);
  assert.deepEqual(paymentMethodsFor({ tradingStatus: 'pending' }, { cardPayments: true }), ['card']);
  assert.deepEqual(paymentMethodsFor({ tradingStatus: 'rejected' }, { cardPayments: false }), []);
});

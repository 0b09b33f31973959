import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addBuyer, PASSWORD, setAccount } from '../testing/buyers.js';
import { assertRefused, openShop } from '../testing/shop.js';
import { settleOrder } from './settlement.js';

test('the unsettled orders make up the balance, and name a colleague only while they have an account', async (t) => {
  const shop = await openShop(t);
  const { buyer, centre } = shop;
  const { tradingAccountNo } = buyer;
  const colleague = await addBuyer(shop, { name: 'Mere Example', tradingAccountNo, creditLimitCents: 1e6 });
  await setAccount(shop.store, tradingAccountNo, { otherBalanceCents: 500 });
  const { order: own } = await shop.place(1, { centre });
  const { order: theirs } = await shop.place(2, { centre, reference: 'Job 7' }, colleague);
  await shop.move((await shop.place()).order, 'cancelled');
  await settleOrder(shop.store, Number((await shop.place()).order.id), 'staff@example.com');
  await shop.place(1, { paymentMethod: 'card' });
  await shop.place(1, {}, await addBuyer(shop, { creditLimitCents: 1e6 }));

  const { body } = await buyer.get('/orders/unsettled');
  const { createdAt } = own;
  assert.deepEqual(body.items, [
    { number: theirs.number, createdAt, orderedBy: 'Mere Example', reference: 'Job 7', totalCents: 2300 },
    { number: own.number, createdAt, orderedBy: 'Test Buyer', reference: null, totalCents: 1150 },
  ]);
  assert.equal((await buyer.get('/me')).body.owingCents, 2300 + 1150 + body.otherBalanceCents);

  await colleague.delete('/me', { password: PASSWORD });
  assert.deepEqual((await buyer.get('/orders/unsettled')).body.items[0], {
    ...body.items[0],
    orderedBy: null,
  });
});

test('somebody who has only typed the account number sees none of its orders', async (t) => {
  const shop = await openShop(t);
  await shop.place();
  const stranger = await addBuyer(shop, { tradingAccountNo: shop.buyer.tradingAccountNo });
  assertRefused(await stranger.get('/orders/unsettled'), 422, 'account_not_verified');
});

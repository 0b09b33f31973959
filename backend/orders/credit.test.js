import assert from 'node:assert/strict';
import { test } from 'node:test';
import { rejectTradingAccount, verifyTradingAccount } from '../accounts/trading.js';
import { addBuyer, orderRequest, setAccount } from '../testing/buyers.js';
import { addVariant } from '../testing/fixtures.js';
import { assertRefused, openShop, TO_COLLECTED } from '../testing/shop.js';
import { atOnce } from '../testing/waiting.js';
import { applySettledThrough, settleOrder } from './settlement.js';

const me = async (buyer) => (await buyer.get('/me')).body;

test('with 10,000 left, a pickup subtotal of 8,697 fails and 8,696 passes', async (t) => {
  const { store, centre, buyer } = await openShop(t);
  await setAccount(store, buyer.tradingAccountNo, { creditLimitCents: 25_000, otherBalanceCents: 15_000 });
  const order = async (priceCents) =>
    buyer.order(
      orderRequest([[await addVariant(store, { priceCents, centres: { [centre.id]: 1 } }), 1]], { centre }),
    );

  const refusal = await order(8697);
  assertRefused(refusal, 422, 'credit_exceeded');
  assert.equal(refusal.body.message, 'This order exceeds your available account credit');
  assert.equal((await order(8696)).body.order.paymentStatus, 'on_account');
  const { creditLimit, owingCents, availableCreditCents } = await me(buyer);
  assert.deepEqual([creditLimit, owingCents, availableCreditCents], [25_000, 25_000, 0]);
});

test('colleagues share one limit, and cannot both have the last of it', async (t) => {
  const shop = await openShop(t);
  const spellings = ['AB-100', 'ab 100', 'Ab100', 'AB-1-00'];
  const colleagues = [];
  for (const tradingAccountNo of spellings)
    colleagues.push(await addBuyer(shop, { tradingAccountNo, creditLimitCents: 2000 }));
  const items = await atOnce(4, () => addVariant(shop.store, { centres: { [shop.centre.id]: 1 } }));

  const replies = await atOnce(4, (at) =>
    colleagues[at].order(orderRequest([[items[at], 1]], { centre: shop.centre })),
  );
  assert.deepEqual(replies.map(({ status }) => status).sort(), [201, 422, 422, 422]);
  for (const colleague of colleagues) assert.equal((await me(colleague)).availableCreditCents, 850);
});

test('only a verified user sees or spends credit, and no limit set means none', async (t) => {
  const shop = await openShop(t);
  const { tradingAccountNo } = shop.buyer;
  const stranger = await addBuyer(shop, { tradingAccountNo, tradingStatus: 'verified', creditLimit: 1e6 });
  await stranger.put('/me', { tradingStatus: 'verified', creditLimit: 1e6 });
  const seen = await me(stranger);
  assert.deepEqual(
    [seen.tradingStatus, seen.creditLimit, seen.owingCents, seen.availableCreditCents],
    ['pending', null, null, null],
  );
  assertRefused(await stranger.order(orderRequest([[shop.item, 1]])), 422, 'account_not_verified');

  await stranger.put('/me', { tradingAccountNo: 'NEW-1' });
  await assert.rejects(verifyTradingAccount(shop.store, stranger.id, tradingAccountNo), {
    code: 'number_differs',
  });
  await verifyTradingAccount(shop.store, stranger.id, 'new 1');
  assert.equal((await me(stranger)).creditLimit, 0);
  assertRefused(await stranger.order(orderRequest([[shop.item, 1]])), 422, 'credit_exceeded');
});

test('a new number is pending, the same number changes nothing, and debt stays with the old one', async (t) => {
  const shop = await openShop(t);
  const { store, buyer, centre, place } = shop;
  await place(1, { centre });
  const save = async (tradingAccountNo) => (await buyer.put('/me', { tradingAccountNo })).body;

  const before = await me(buyer);
  assert.deepEqual(await save(buyer.tradingAccountNo.toLowerCase().replace('-', ' ')), before);
  assert.equal((await save('OTHER-9')).tradingStatus, 'pending');
  await rejectTradingAccount(store, buyer.id, 'OTHER-9');
  assert.equal((await me(buyer)).tradingStatus, 'rejected');
  assert.equal((await save('OTHER-9')).tradingStatus, 'pending');
  await verifyTradingAccount(store, buyer.id, 'OTHER-9');
  assert.equal((await me(buyer)).owingCents, 0);
  assert.equal((await save('')).tradingStatus, 'none');

  const colleague = await addBuyer(shop, {
    tradingAccountNo: buyer.tradingAccountNo,
    creditLimitCents: 5000,
  });
  assert.equal((await me(colleague)).owingCents, 1150);
});

test('cancelling or settling frees credit, once', async (t) => {
  const { store, buyer, centre, place, move } = await openShop(t);
  const [cancelled, settled] = [
    await place(1, { centre }),
    await place(2, { centre }),
    await place(4, { centre }),
  ].map(({ order }) => order);
  const settle = (order) => settleOrder(store, Number(order.id), 'staff@example.com');

  await move(cancelled, 'cancelled');
  await settle(settled);
  for (const order of [cancelled, settled]) await assert.rejects(settle(order), { code: 'nothing_owing' });
  await move(settled, 'cancelled');
  assert.equal((await me(buyer)).owingCents, 4600);
});

test('a settled-through date covers orders fulfilled by the end of that NZ day, and can be corrected', async (t) => {
  const { store, clock, buyer, centre, place, move } = await openShop(t);
  const [early, late, waiting] = [
    await place(1, { centre }),
    await place(2, { centre }),
    await place(4, { centre }),
  ].map(({ order }) => order);
  clock.set('2027-03-10T23:59:00+13:00');
  await move(early, ...TO_COLLECTED);
  clock.set('2027-03-11T00:01:00+13:00');
  await move(late, ...TO_COLLECTED);

  async function owingThrough(settledThrough) {
    await setAccount(store, buyer.tradingAccountNo, { settledThrough });
    await applySettledThrough(store, buyer.tradingAccountNo.replace('-', ''));
    return (await me(buyer)).owingCents;
  }
  assert.equal(await owingThrough('2027-03-11'), 4600);
  assert.equal(await owingThrough('2027-03-10'), 6900);
  await move(waiting, ...TO_COLLECTED);
  assert.equal((await me(buyer)).owingCents, 6900);
  assert.equal(await owingThrough('2027-03-11'), 0);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { issueResetCode } from '../accounts/resetCodes.js';
import { likelyMatches } from '../orders/search.js';
import { settleOrder } from '../orders/settlement.js';
import { addBuyer, ADDRESS, orderRequest, PASSWORD, submitCard } from '../testing/buyers.js';
import { signedInStaff } from '../testing/office.js';
import { assertInvalid, indexAtNextOrder, openShop, rowsOf, TO_DELIVERED } from '../testing/shop.js';

const PERSON = {
  name: 'Departing Foreman',
  email: 'departing@example.com',
  phone: '0277654321',
  company: 'Vanishing Works',
};
const STREET = { ...ADDRESS, line1: '41 Forgotten Lane' };
const NOTES = { address: STREET, reference: 'Secretjob', instructions: 'Key under the mat' };
const DETAILS = [...Object.values(PERSON), STREET.line1, NOTES.reference, NOTES.instructions];

async function tracesIn(store, details = DETAILS) {
  const tables = await store.db.introspection.getTables();
  const everything = JSON.stringify(
    await Promise.all(tables.map(({ name }) => rowsOf(store, name))),
  ).toLowerCase();
  return details.filter((detail) => everything.includes(detail.toLowerCase()));
}

async function withLeaver(t) {
  const shop = await openShop(t);
  const leaver = await addBuyer(shop, { ...PERSON, creditLimitCents: 100_000 });
  return {
    ...shop,
    leaver,
    place: (fields, qty = 1) => shop.place(qty, { ...NOTES, ...fields }, leaver),
    settle: (order) => settleOrder(shop.store, Number(order.id), 'staff@example.com'),
    leave: async () => assert.equal((await leaver.delete('/me', { password: PASSWORD })).status, 204),
  };
}

test('no table keeps a deleted buyer, their orders remain, and the email can register again', async (t) => {
  const shop = await withLeaver(t);
  const { store, leaver, place, move, settle } = shop;
  const byCard = await place({ paymentMethod: 'card' });
  await submitCard(shop.url, byCard.paymentSession, { cardName: PERSON.name });
  const onAccount = await place();
  for (const { order } of [byCard, onAccount]) await move(order, ...TO_DELIVERED);
  await settle(onAccount.order);
  await place({ paymentMethod: 'card' });
  await leaver.post('/me/addresses', { label: 'Home', ...STREET });
  await leaver.post('/enquiries', { topic: 'other', message: `Please ring ${PERSON.phone}` });
  await leaver.put('/cart', { lines: [], deliveryType: 'courier', revision: 0 });
  await issueResetCode(store, leaver.id);
  assert.equal((await tracesIn(store)).length, 7);

  assertInvalid(await leaver.delete('/me', { password: 'wrong' }), 'password');
  await shop.leave();

  assert.deepEqual(await tracesIn(store), []);
  assert.equal((await leaver.get('/me')).status, 401);
  assert.deepEqual(await rowsOf(store, 'carts'), []);
  const orders = (await rowsOf(store, 'orders')).sort((a, b) => a.id - b.id);
  assert.deepEqual(
    orders.map((order) => [order.status, order.userId, order.totalCents, order.tradingAccountNo]),
    [
      ['delivered', null, 2530, null],
      ['delivered', null, 2530, leaver.tradingAccountNo],
      ['cancelled', null, 2530, null],
    ],
  );
  assert.deepEqual(await shop.levels(), { onHand: 8, held: 0 });
  assert.equal((await (await addBuyer(shop, PERSON)).get('/orders')).body.total, 0);
});

test('an order on its way or still owed for keeps its details until it is closed and settled', async (t) => {
  const { store, leaver, place, move, settle, leave } = await withLeaver(t);
  const { order } = await place();
  await leave();
  await move(order, ...TO_DELIVERED);
  assert.ok((await tracesIn(store)).includes(STREET.line1));
  const account = (await rowsOf(store, 'tradingAccounts')).find(
    ({ number }) => number === leaver.tradingAccountNo,
  );
  assert.equal(account.openOrderCents, 2530);
  await settle(order);
  assert.deepEqual(await tracesIn(store), []);
});

test('a paid order on its way loses its details on delivery', async (t) => {
  const { store, url, place, move, leave } = await withLeaver(t);
  const { order, paymentSession } = await place({ paymentMethod: 'card' });
  await submitCard(url, paymentSession);
  await leave();
  await move(order, 'processing', 'dispatched');
  assert.ok((await tracesIn(store)).includes(STREET.line1));
  await move(order, 'delivered');
  assert.deepEqual(await tracesIn(store), []);
});

test('the log of profile changes goes with the account', async (t) => {
  const { store, leaver, leave } = await withLeaver(t);
  await leaver.put('/me', { name: 'Second Name', phone: '0211111111', company: 'Second Firm' });
  await leaver.put('/me/email', { email: 'second@example.com', password: PASSWORD });
  assert.deepEqual(await tracesIn(store), Object.values(PERSON));
  await leave();
  assert.deepEqual(await tracesIn(store), []);
  assert.deepEqual(await rowsOf(store, 'profileChanges'), []);
});

test("the order search's index forgets a deleted buyer, and never learns their newest order", async (t) => {
  const { store, buyer, item, place, move, leave } = await withLeaver(t);
  const placeAndCancel = async () => move((await place()).order, 'cancelled');
  const words = ['Departing', 'Vanishing', PERSON.phone, NOTES.reference, 'W1000'];
  const count = async (word) =>
    (await likelyMatches(store, store.db.selectFrom('orders').select('id'), [word]).execute()).length;
  await placeAndCancel();
  await indexAtNextOrder(store);
  await placeAndCancel();
  assert.deepEqual(await Promise.all([...words, 'Stranger'].map(count)), [2, 2, 2, 2, 2, 0]);
  await placeAndCancel();
  await leave();
  await indexAtNextOrder(store);
  await buyer.order(orderRequest([[item, 1]]));
  assert.deepEqual(await Promise.all(words.map(count)), [0, 0, 0, 0, 4]);
});

test("who collected, staff's notes and tracking go too, even those written after the account has gone", async (t) => {
  const shop = await withLeaver(t);
  const { store, leaver, centre, item, place } = shop;
  const office = await signedInStaff(shop);
  const words = [
    'Collector',
    'Declining',
    'Picking',
    'Shortfall',
    'Unpacking',
    'Cancelling',
    'Carrying',
    'TRACK123',
  ];
  const [collectedBy, declining, picking, shortfall, unpacking, cancelling, carrier, tracking] = words;
  const [pickup, courier] = [await place({ centre, collectedBy }), await place({}, 2)];
  async function act({ order }, action, typed) {
    assert.equal((await office.post(`/orders/${order.id}/${action}`, typed)).status, 200);
  }

  await leaver.post(`/orders/${pickup.order.id}/cancel-request`);
  await act(pickup, 'decline-cancellation', { note: declining });
  for (const each of [pickup, courier]) await act(each, 'status', { status: 'processing', note: picking });
  await act(pickup, 'status', { status: 'ready_for_pickup' });
  await act(pickup, 'status', { status: 'processing', note: unpacking });
  await act(pickup, 'status', { status: 'cancelled', note: cancelling });
  await act(courier, 'supply', { sku: item.sku, qty: '1', note: shortfall });
  await act(courier, 'status', { status: 'dispatched', carrier, tracking });
  await act(courier, 'settle');
  assert.deepEqual(await tracesIn(store, words), words);

  await shop.leave();
  assert.deepEqual(await tracesIn(store, words), [picking, shortfall, carrier, tracking]);
  await act(courier, 'status', { status: 'delivered', note: `Signed for by ${PERSON.name}` });
  assert.deepEqual(await tracesIn(store, [...words, ...DETAILS]), []);
});

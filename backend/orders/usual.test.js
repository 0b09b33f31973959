import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addBuyer, orderRequest, submitCard } from '../testing/buyers.js';
import { addProduct, addVariant } from '../testing/fixtures.js';
import { openShop } from '../testing/shop.js';

async function order(buyer, lines, fields) {
  const { status, body } = await buyer.order(orderRequest(lines, fields));
  assert.equal(status, 201, JSON.stringify(body));
  return body;
}
const usual = async (buyer) => (await buyer.get('/orders/usual')).body.items;
const item = (variant, qty, orders) => ({ variantId: String(variant.id), qty, orders });
const stocked = async (store, length) =>
  (await addProduct(store, { variants: Array.from({ length }, () => ({ warehouse: 100 })) })).variants;

test('the most often ordered come first, then the latest, each with its last quantity', async (t) => {
  const shop = await openShop(t);
  const [gloves, tape, boots] = await stocked(shop.store, 3);
  await order(shop.buyer, [
    [boots, 1],
    [gloves, 24],
  ]);
  await order(shop.buyer, [[gloves, 12]]);
  await order(shop.buyer, [[tape, 6]]);
  assert.deepEqual(await usual(shop.buyer), [item(gloves, 12, 2), item(tape, 6, 1), item(boots, 1, 1)]);

  const colleague = await addBuyer(shop, {
    tradingAccountNo: shop.buyer.tradingAccountNo,
    creditLimitCents: 1,
  });
  assert.deepEqual(await usual(colleague), []);
  assert.equal((await shop.api.get('/orders/usual')).status, 401);
});

test('a cancelled order does not count, nor a card order until it is paid', async (t) => {
  const shop = await openShop(t);
  await shop.place(2);
  await shop.move((await shop.place(3)).order, 'cancelled');
  const { paymentSession } = await shop.place(4, { paymentMethod: 'card' });
  assert.deepEqual(await usual(shop.buyer), [item(shop.item, 2, 1)]);

  await submitCard(shop.url, paymentSession);
  assert.deepEqual(await usual(shop.buyer), [item(shop.item, 4, 2)]);
});

test('there are at most 24, counted after those no longer on sale', async (t) => {
  const { store, buyer } = await openShop(t);
  const hidden = await addVariant(store, { warehouse: 1 });
  const [withdrawn, unpriced, ...rest] = await stocked(store, 28);
  await order(
    buyer,
    [hidden, withdrawn, unpriced, ...rest].map((variant) => [variant, 1]),
  );
  const set = (table, id, fields) => store.db.updateTable(table).set(fields).where('id', '=', id).execute();
  await set('products', hidden.productId, { active: 0 });
  await set('variants', withdrawn.id, { active: 0 });
  await set('variants', unpriced.id, { priceCents: 0 });
  assert.deepEqual(
    await usual(buyer),
    rest.slice(0, 24).map((variant) => item(variant, 1, 1)),
  );
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { arrangeOrders } from '#rules/savedRows';
import { orderRequest } from '../testing/buyers.js';
import { addProduct } from '../testing/fixtures.js';
import { openShop } from '../testing/shop.js';

test("a search finds an item's name or SKU, and a phone's saved orders give the same answer", async (t) => {
  const shop = await openShop(t);
  const { buyer, item } = shop;
  const { variants } = await addProduct(shop.store, {
    name: 'Ōtaki Hi-Vis Vest',
    variants: [{ sku: 'VST-XL', warehouse: 5 }],
  });
  await shop.place(1, { reference: 'Deck' });
  await buyer.order(orderRequest([item, ...variants].map((variant) => [variant, 1])));
  const saved = (await buyer.get('/orders')).body.items;

  const answers = {
    gloves: '2,1',
    'vest otaki': '2',
    hivis: '2',
    'vst xl': '2',
    deck: '1',
    'glove vest': '',
    '%': '',
  };
  for (const [q, expected] of Object.entries(answers)) {
    const { items } = (await buyer.get(`/orders?${new URLSearchParams({ q })}`)).body;
    assert.equal(items.map(({ id }) => id).join(), expected, q);
    assert.deepEqual(arrangeOrders(saved, { q }), items, q);
  }
});

import { PHONE } from './browser.js';
import { buyerOn } from './buyer.js';
import { FOREMAN } from './demo.js';
import { test as base, expect } from './test.js';

/** `other` is a second phone, and `books` is what the server holds for the foreman. */
export const test = base.extend({
  async other({ browser, shop }, use) {
    const context = await browser.newContext(PHONE);
    await use(buyerOn(await context.newPage(), shop));
    await context.close();
  },

  async books({ shop }, use) {
    const api = await shop.as(FOREMAN);
    const orders = async () => (await api.get('/orders')).body.items;
    const past = (await orders()).length;
    const quantities = async () => (await api.get('/cart')).body.lines.map((line) => line.qty);
    await use({
      api,
      newOrders: async () => (await orders()).slice(0, -past),
      cartBecomes: (...expected) => expect.poll(quantities).toEqual(expected),
    });
  },
});

export { expect };

import { test as base, expect } from '@playwright/test';
import { buyerOn } from './buyer.js';
import { openDemoShop } from './shop.js';

/**
 * `shop` is a real server on a fresh copy of the demo store, and `app` is a buyer's phone.
 * Every test also fails if the app throws, or contacts any host but that server and `otherSites`.
 */
export const test = base.extend({
  shopSettings: [{}, { option: true }],
  otherSites: [[], { option: true }],

  async shop({ shopSettings }, use) {
    const shop = await openDemoShop(shopSettings);
    await use(shop);
    await shop.close();
  },

  async app({ shop, otherSites, page }, use) {
    const faults = [];
    page.on('pageerror', (error) => faults.push(error.stack));
    page.on('request', (request) => {
      const url = request.url();
      const isAllowed = [shop.url, ...otherSites].some((site) => url.startsWith(`${site}/`));
      if (url.startsWith('http') && !isAllowed) faults.push(`Contacted ${url}`);
    });
    await use(buyerOn(page, shop));
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    expect(faults).toEqual([]);
  },
});

export { expect };

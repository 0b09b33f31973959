import { expect } from '@playwright/test';
import { DEMO_PASSWORD } from '../../backend/demo/people.js';
import { TEST_CARDS } from '../../backend/payments/testProcessor.js';
import { doubleTap, tapDeliberately } from './taps.js';

/** Drives the app as a buyer does: by what is written on the screen. */
export function buyerOn(page, shop) {
  const byRole = (role) => (name) => page.getByRole(role, { name, exact: typeof name === 'string' });
  const ready = tapDeliberately(page);
  const app = {
    page,
    button: byRole('button'),
    radio: byRole('radio'),
    checkbox: byRole('checkbox'),
    field: byRole('textbox'),
    heading: byRole('heading'),
    tab: (name) => page.getByRole('tab', { name }),
    /** Visible text. Screens underneath the current one are still in the page. */
    text: (text) => page.getByText(text).filter({ visible: true }),
    /** A name and its value, as in "GST $30.30". */
    fact: (name) => page.getByText(name, { exact: true }).filter({ visible: true }).locator('..'),
    sheet: () => page.getByRole('dialog'),
    centreRows: () => page.getByTestId('centre-list').locator('[aria-expanded]:visible'),

    open: (path = '/') => ready.then(() => page.goto(shop.url + path)),
    tap: (name) => app.button(name).click(),
    /** Takes a button's name or any locator. */
    doubleTap: (control, options) => doubleTap(control.click ? control : app.button(control), options),
    see: (text) => expect(app.text(text).first()).toBeVisible(),

    /** Scrolls as a finger would until a row, which a long list may not have drawn yet, is on screen. */
    scrollTo: (row) =>
      expect(async () => {
        await page.mouse.move(200, 500);
        await page.mouse.wheel(0, 600);
        await expect(row).toBeInViewport({ timeout: 150 });
      }).toPass({ intervals: [0], timeout: 60_000 }),

    async fill(fields) {
      for (const [label, value] of Object.entries(fields)) await app.field(label).fill(value);
    },

    /** Fills in the Sign in screen, which must be showing. */
    async enterCredentials(email, password = DEMO_PASSWORD) {
      await app.fill({ Email: email, Password: password });
      await app.tap('Sign in');
    },

    async signIn(email, password) {
      await app.open('/sign-in');
      await app.enterCredentials(email, password);
      await app.see(/^Kia ora, /);
    },

    async openSku(sku) {
      const { productId, variantId } = await shop.find(sku);
      await app.open(`/product/${productId}?variantId=${variantId}`);
      await app.see(`SKU ${sku}`);
    },

    async addToCart(sku, qty = 1) {
      await app.openSku(sku);
      await app.field('Quantity').fill(String(qty));
      await app.tap('Add to cart');
      await app.see(`Added ${qty} to your cart`);
    },

    /** In an open centre list. */
    async pickCentre(name) {
      await page.getByRole('searchbox', { name: 'Centre or region' }).fill(name);
      await app.button(new RegExp(`^${name},`)).click();
      await app.tap('Pick up here');
    },

    /** From anywhere to the Checkout screen, for pickup at `centre` if one is named. */
    async goToCheckout({ centre } = {}) {
      await app.open('/cart');
      if (centre) {
        await app.radio('Pickup').click();
        await app.pickCentre(centre);
      }
      await app.tap(/^Checkout/);
      await expect(app.heading('Checkout')).toBeVisible();
    },

    /** At Checkout, while the address is folded. */
    async chooseAddress(name) {
      await app.tap('Change address');
      await app.radio(name).click();
    },

    /** Fills in the open card sheet. */
    async payByCard(number = TEST_CARDS.pays) {
      const card = page.frameLocator('iframe[title="Card payment"]');
      await card.getByLabel('Name on card').fill('Demo Cardholder');
      await card.getByLabel('Card number').fill(number);
      await card.getByLabel('Expiry (MM/YY)').fill('12/99');
      await card.getByLabel('CVC').fill('123');
      await card.getByRole('button', { name: /^Pay/ }).click();
    },

    /** Orders the cart, by 'account' or 'card', and gives the order's number. */
    async placeOrder({ centre, method = 'account', reference } = {}) {
      await app.goToCheckout({ centre });
      if (reference) await app.fill({ 'Order reference (optional)': reference });
      await app.radio(method === 'card' ? /^Credit card/ : /^Trading account/).click();
      await app.tap(/^Place order/);
      if (method === 'card') await app.payByCard();
      await expect(app.heading('Order placed')).toBeVisible();
      return app.text(/^W\d{7}$/).innerText();
    },

    async openOrder(number) {
      await app.open('/orders');
      await app.tap(new RegExp(`^Order ${number}`));
      await expect(app.heading(number)).toBeVisible();
    },

    /** Cuts the API off while leaving the app's own files, which a phone carries with it. */
    loseSignal: () => page.route('**/api/**', (route) => route.abort()),
    regainSignal: () => page.unroute('**/api/**'),

    /** The next such request reaches the server, but its reply never comes back. */
    async loseNextReply(method, path) {
      let lost = false;
      await page.route(`**/api${path}`, async (route) => {
        if (lost || route.request().method() !== method) return route.fallback();
        lost = true;
        await route.fetch();
        await route.abort();
      });
    },

    /** Waits until the device holds an entry whose key or value has this text. */
    saved: (text) =>
      page.waitForFunction((wanted) => Object.entries(localStorage).flat().join().includes(wanted), text),
    // These go by key, because lists and Shop's cards save the same words sooner.
    async savedProduct(sku) {
      const { productId, variantId } = await shop.find(sku);
      await app.saved(`["product","${productId}"]`);
      await app.saved(`["stock","${variantId}"]`);
    },
    savedOrders: () => app.saved('["orders",'),
  };
  return app;
}

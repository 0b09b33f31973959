import { TEST_CARDS } from '../backend/payments/testProcessor.js';
import { FOREMAN, GLOVE } from './support/demo.js';
import { expect, test } from './support/phones.js';

const gloves = (app) => app.field('Quantity of Rigger Glove L');

test.beforeEach(async ({ app }) => {
  await app.signIn(FOREMAN);
  await app.addToCart(GLOVE, 2);
  await app.goToCheckout();
});

async function orderUnanswered(app, method) {
  await app.radio(method).click();
  await app.loseNextReply('POST', '/orders');
  await app.tap(/^Place order/);
  await expect(app.button('Send it again')).toBeVisible();
}

test('an order that never arrived names its lines, and can be withdrawn', async ({ app, shop, books }) => {
  await shop.addProduct('BOLT');
  await app.page.route('**/api/orders', (route) => route.abort(), { times: 1 });
  await app.tap(/^Place order/);
  await expect(app.button('Send it again')).toBeVisible();
  await app.addToCart('BOLT', 7);
  await app.tap('View cart');
  await app.tap('Remove Rigger Glove L');
  await app.tap('Checkout');
  await expect(app.heading('Items').locator('..')).toContainText(/Rigger Glove.*2 × /s);
  await app.tap('Withdraw it');
  await app.see('The order was withdrawn');
  await app.placeOrder();
  expect(await books.newOrders()).toMatchObject([{ lines: [{ sku: 'BOLT', qty: 7 }] }]);
});

test('withdrawing an order that did arrive shows it', async ({ app, books }) => {
  await orderUnanswered(app, /^Trading account/);
  await app.tap('Withdraw it');
  await expect(app.heading('Order placed')).toBeVisible();
  expect(await books.newOrders()).toHaveLength(1);
  await app.open('/cart');
  await app.see('Your cart is empty');
});

test('an unanswered order that has since expired says so, and gives the cart back', async ({
  app,
  shop,
  books,
}) => {
  await orderUnanswered(app, /^Credit card/);
  shop.advanceClock(31 * 60_000);
  await app.tap('Send it again');
  await app.see(/Order W\d{7} was cancelled, and its items were put back/);
  await expect(gloves(app)).toHaveValue('2');
  await books.cartBecomes(2);
});

test('cancelling an unanswered order from My Orders gives the cart back once', async ({ app, books }) => {
  await orderUnanswered(app, /^Credit card/);
  await app.openOrder((await books.newOrders())[0].number);
  await app.loseNextReply('POST', '/orders/*/return-to-cart');
  await app.tap('Cancel and return to cart');
  await expect(gloves(app)).toHaveValue('2');
  await expect(app.text('We haven’t heard back')).toHaveCount(0);
  await books.cartBecomes(2);
});

test.describe('while the processor is down', () => {
  test.use({ shopSettings: { LOG_LEVEL: 'silent' } });

  test('the buyer is not told that nothing was charged', async ({ app, shop }) => {
    await app.radio(/^Credit card/).click();
    await app.tap(/^Place order/);
    await app.payByCard(TEST_CARDS.declined);
    await app.see('Nothing has been charged');
    const down = () => Promise.reject(new Error('The processor is down'));
    Object.assign(shop.store.processor, { simulate: down, outcome: down });
    await app.tap('Retry payment');
    await app.payByCard();
    await app.see('still finding out whether your card was charged');
    await expect(app.text('Nothing has been charged')).toHaveCount(0);
    await app.tap('Close');
    await app.tap('Cancel and return to cart');
    await expect(gloves(app)).toHaveValue('2');
    await app.open('/orders');
    await app
      .button(/^Order W/)
      .first()
      .click();
    await expect(app.fact('Payment')).toContainText('Confirming payment');
  });
});

// The twelve acceptance checks of the client's specification, by number.
import { TEST_CARDS } from '../backend/payments/testProcessor.js';
import { expect, test } from './support/test.js';

test('check 1: a guest browses Safety and chooses every option', async ({ app }) => {
  await app.open();
  await app.tap('Safety');
  await app.tap('Gloves');
  await app.tap(/^Rigger Glove,/);
  await expect(app.button('Add to cart')).toBeDisabled();
  await expect(app.page.getByRole('radiogroup', { name: 'Size' }).getByRole('radio')).toHaveText([
    'S',
    'M',
    'L',
    'XL',
    '2XL',
  ]);
  await app.radio('L').click();
  await app.see(/^\$9\.89 incl\. GST/);
  await app.see('SKU SAF-20010-L');
  await app.see(/^In stock$/);
  await app.tap('Add to cart');
  await app.tap('View cart');
  await expect(app.tab('Cart, 1 item')).toBeVisible();
});

test('check 2: the stepper stops at the stock', async ({ app }) => {
  await app.openSku('SAF-20010-2XL');
  await app.see('Low stock (3)');
  await app.field('Quantity').fill('5');
  await expect(app.field('Quantity')).toHaveValue('3');
  await app.see('Only 3 available by courier');
  await app.tap('Increase quantity');
  await expect(app.field('Quantity')).toHaveValue('3');
  await app.tap('Add to cart');
  await expect(app.button('Add to cart')).toBeDisabled();
});

test('check 3: courier is free from $200', async ({ app, shop }) => {
  await shop.addProduct('BIG', { price: '190.00' });
  await shop.addProduct('SMALL', { price: '10.00' });
  await app.addToCart('BIG');
  await app.tap('View cart');
  await expect(app.fact('Freight excl. GST')).toContainText('$12.00');
  await expect(app.fact('GST')).toContainText('$30.30');
  await expect(app.fact('Total incl. GST')).toContainText('$232.30');
  await app.addToCart('SMALL');
  await app.tap('View cart');
  await expect(app.fact('Freight excl. GST')).toContainText('$0.00');
  await expect(app.fact('Total incl. GST')).toContainText('$230.00');
});

test('check 4: pickup at a centre with none blocks Checkout', async ({ app }) => {
  await app.addToCart('SAF-20010-L');
  await app.tap('View cart');
  await expect(app.button(/^Checkout/)).toBeEnabled();
  await app.radio('Pickup').click();
  await app.page.getByRole('searchbox').fill('wellington');
  await app.tap(/^Wellington,/);
  await app.tap('Pick up here');
  await app.see('Out of stock at Wellington');
  await expect(app.button(/^Checkout/)).toBeDisabled();
});

test('check 5: a guest signs in at Checkout and keeps the cart', async ({ app }) => {
  await app.addToCart('SAF-20010-L', 4);
  await app.tap('View cart');
  await app.tap(/^Checkout/);
  await app.see('Sign in to check out');
  await app.enterCredentials('card@example.com');
  await expect(app.heading('Checkout')).toBeVisible();
  await app.see('4 × $9.89 each');
  await app.tap('Back');
  await expect(app.field('Quantity of Rigger Glove L')).toHaveValue('4');
});

test('check 6: a pending trading account is offered only the card', async ({ app }) => {
  await app.signIn('pending@example.com');
  await app.addToCart('SAF-20010-L');
  await app.goToCheckout();
  await expect(app.page.getByRole('radiogroup', { name: 'Payment method' }).getByRole('radio')).toHaveText([
    /Credit card/,
  ]);
});

test('check 7: an order past the credit limit is refused, and card is offered', async ({ app, shop }) => {
  const buyer = await shop.as('verified@example.com');
  const { owingCents } = (await buyer.get('/me')).body;
  await shop.load('accounts', [
    { trading_account_no: 'TA-1001', credit_limit: ((owingCents + 10_000) / 100).toFixed(2) },
  ]);
  await shop.addProduct('DEAR', { price: '92.35' });
  await app.signIn('verified@example.com');
  await app.addToCart('DEAR');
  await app.goToCheckout();
  await app.see('$100.00 credit available');
  await app.tap('Place order · $120.00');
  await app.see('This order exceeds your available account credit');
  await app.tap('Pay by card instead');
  await app.tap(/^Place order/);
  await app.payByCard();
  await expect(app.heading('Order placed')).toBeVisible();
});

test('check 8: a card order appears as placed and paid', async ({ app }) => {
  await app.signIn('card@example.com');
  await app.addToCart('SAF-20010-L', 2);
  const number = await app.placeOrder({ method: 'card' });
  await app.open('/orders');
  await expect(app.button(/^Order W/).first()).toHaveAccessibleName(new RegExp(`^Order ${number}.*Placed$`));
  await app.openOrder(number);
  await expect(app.fact('Payment')).toContainText('Paid');
  await app.open('/cart');
  await app.see('Your cart is empty');
});

test('check 9: a declined card leaves the order pending, with Retry', async ({ app }) => {
  await app.signIn('card@example.com');
  await app.addToCart('SAF-20010-L');
  await app.goToCheckout();
  await app.tap(/^Place order/);
  await app.payByCard(TEST_CARDS.declined);
  await app.see('Your card was declined');
  await app.tap('View order');
  await expect(app.fact('Payment')).toContainText('Awaiting payment');
  await expect(app.text(/^Paid$/)).toHaveCount(0);
  await app.see(/held for (29|30):\d\d more/);
  await app.tap('Retry payment');
  await app.payByCard();
  await expect(app.fact('Payment')).toContainText('Paid');
});

test('check 10: postcode 60A is refused with a field error', async ({ app, shop }) => {
  await app.signIn('card@example.com');
  await app.tab('Account').click();
  await app.tap(/^Edit Details/);
  await app.tap('Edit: Shop');
  await app.fill({ Postcode: '60A' });
  await app.tap('Save');
  await expect(app.field('Postcode')).toHaveAccessibleDescription('Enter a 4-digit postcode, like 0626');
  await expect(app.field('Postcode')).toBeFocused();
  expect((await (await shop.as('card@example.com')).get('/me')).body.addresses[0].postcode).toBe('5012');
});

test('check 11: Reorder adds what is sold and reports what is skipped', async ({ app }) => {
  await app.signIn('verified@example.com');
  await app.open('/orders');
  await app.tap(/Job 2214 new starters.*Delivered/);
  await app.tap('Reorder');
  await expect(app.sheet()).toContainText('Added 3 items');
  await expect(app.sheet()).toContainText(
    /Vented Short Sleeve Work Shirt XL Khaki\s*Skipped: no longer sold/,
  );
  await app.tap('View cart');
  await expect(app.tab('Cart, 3 items')).toBeVisible();
});

test('check 12: offline, a viewed product opens from the cache and Place order is disabled', async ({
  app,
  context,
}) => {
  await app.signIn('card@example.com');
  await app.tap('Safety');
  await app.tap('Gloves');
  await app.tap(/^Rigger Glove,/);
  await app.radio('L').click();
  await app.tap('Add to cart');
  await app.tap('Back');

  await context.setOffline(true);
  await app.tap(/^Rigger Glove,/);
  await app.see('You’re offline');
  await app.see('The everyday leather glove');
  await app.tap('Cart, 1 item');
  await expect(app.button(/^Checkout/)).toBeDisabled();

  await context.setOffline(false);
  await app.tap(/^Checkout/);
  await expect(app.button(/^Place order/)).toBeEnabled();
  await context.setOffline(true);
  await expect(app.button(/^Place order/)).toBeDisabled();
  await app.see('You need a connection to place your order');
});

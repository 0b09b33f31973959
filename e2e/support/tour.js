import { TEST_CARDS } from '../../backend/payments/testProcessor.js';

export const CHRISTCHURCH = { latitude: -43.52, longitude: 172.6 };

/** Visits every screen and sheet of the app, calling `look(name)` at each. */
export async function tour(app, look) {
  const at = async (name, text) => {
    await app.see(text);
    await app.page.waitForFunction(() => !document.querySelector('[role=progressbar][aria-label=Loading]'));
    await look(name);
  };
  const visit = async (path, name, text) => {
    await app.open(path);
    await at(name, text);
  };

  await visit('/cart', 'cart-empty', 'Your cart is empty');
  await visit('/account', 'guest', 'Sign in to order');
  await visit('/register', 'register', 'About you');
  await app.tap('Create account');
  await at('register-errors', 'Enter your name');
  await visit('/forgot-password', 'forgot-password', 'Enter the code');
  await visit('/sign-in', 'sign-in', 'New here?');
  await app.enterCredentials('verified@example.com');
  await at('shop', 'Packaging');
  await app.tap('Safety');
  await at('category', 'All Safety');
  await app.tap('All Safety');
  await at('products', 'Prices include GST');
  await app.tap('Filters');
  await at('filters', 'In stock only');
  await app.tap('Close');

  await app.tab('Search').click();
  await app.page.getByRole('searchbox').fill('rigger');
  await app.tap(/^Rigger Glove,/);
  await at('product-unchosen', 'Choose a size first');
  await app.radio('L').click();
  await app.field('Quantity').fill('12');
  await app.field('Quantity').blur();
  await at('product', /Nearest with 12/);
  await app.tap('Check trade centre stock');
  await at('centre-stock', 'Only 4 of the 12 you need');
  await app.centreRows().first().click();
  await at('centre-open', 'Pick up here');
  await app.tap('Close');
  await app.tap('Add to cart');
  await visit('/search', 'search', 'Recent searches');

  await app.open('/quick-order');
  await app.fill({ 'SKUs and quantities': 'SAF-20100-SMK 6\n2 x SAF-20160-WHT\nearplugs' });
  await at('quick-order', 'Add 2 items to cart');

  await app.addToCart('WOR-10010-S-NVY', 2);
  await app.addToCart('SAF-20160-WHT');
  await visit('/cart', 'cart', 'Totals');
  await app.tap(/^Checkout/);
  await at('checkout', 'Deliver to');
  await app.tap('Back');
  await app.radio('Pickup').click();
  await at('cart-centres', 'Nearest with everything');
  await app.pickCentre('Christchurch');
  await at('cart-short', 'Reduce to 4');
  await app.radio('Courier').click();
  await app.tap(/^Checkout/);
  await app.radio(/^Credit card/).click();
  await app.tap(/^Place order/);
  await app.page.frameLocator('iframe').getByLabel('CVC').waitFor();
  await look('card-sheet');
  await app.payByCard(TEST_CARDS.declined);
  await at('unpaid', 'Your card was declined');
  await app.tap('Retry payment');
  await app.payByCard();
  await at('confirmation', 'Order placed');

  await visit('/orders', 'orders', 'Job 2240');
  await app.scrollTo(app.button(/Job 2214/));
  await app.tap(/Job 2214/);
  await at('order', 'Progress');
  await app.tap('Reorder');
  await at('reorder', 'no longer sold');
  await visit('/account', 'account', 'Credit limit');
  await visit('/account/details', 'edit-details', 'About you');
  await app.fill({ Name: 'Demo Supervisor' });
  await app.tap('Back');
  await at('discard', 'Discard your changes?');
  await app.tap('Discard changes');
  await visit('/account/addresses', 'addresses', 'School site');
  await app.tap('Edit: Dairy shed job');
  await at('address', 'Suburb or RD number');
  await visit('/account/email', 'email', 'You sign in with');
  await visit('/account/password', 'password', 'signed out on every other phone');
  await visit('/account/trading', 'trading', 'Account verified');
  await visit('/account/delete', 'delete-account', 'What stays');
  await visit('/contact', 'contact', 'Send us a message');
  await visit('/centres', 'centres', '32 centres');
  await app.saved('"categories"');
  await app.loseSignal();
  await visit('/', 'offline', 'You’re offline');
  await visit('/product/60', 'failed', 'Couldn’t load this');
}

import { fireEvent, screen } from '@testing-library/react-native';
import { standIn } from '../standIn';
import { PASSWORD, VARIANT } from '../standIn/fixtures';
import {
  button,
  buyThrough,
  fill,
  find,
  gloveLink,
  launch,
  launchAs,
  restart,
  see,
  setUpPhone,
  tap,
  wait,
} from './phone';

jest.mock('../../src/services/api', () => require('../standIn'));
setUpPhone();

const FOREMAN = 'verified@example.com';
const orderCount = async () => (await standIn.onAnotherPhone(FOREMAN, 'getOrders', {})).total;

test('a guest browses, checks stock, signs in and orders on account for pickup', async () => {
  await launch();
  await tap('Safety');
  await tap('Gloves');
  await tap(/^Rigger Glove,/);
  expect(button('Add to cart')).toBeDisabled();
  await tap('L', 'radio');
  await see(/SKU GLOVE-L/);
  await tap('Check trade centre stock');
  await fill({ 'Centre or region': 'hornby' });
  await tap(/^Hornby, Canterbury, In stock, 40 available/);
  await tap('Pick up here');
  await buyThrough(3);
  await fill({ Email: FOREMAN, Password: PASSWORD });
  await tap('Sign in');
  await tap('Place order · $44.51');
  await see('Order placed');
  await see('Pickup at Hornby');
});

test('the card sheet opens in a WebView; a decline offers Retry; payment is learnt from the order', async () => {
  await launchAs(FOREMAN, gloveLink('L'));
  await buyThrough(1);
  await tap(/^Credit card/, 'radio');
  await tap(/^Place order/);
  const page = await screen.findByTestId('card-page');
  expect(page.props.source.uri).toBe(`http://127.0.0.1${standIn.lastPaymentUrl()}`);

  standIn.declineCard(page.props.source.uri);
  await see(/Your card was declined/);
  expect(screen.queryByTestId('card-page')).toBeNull();
  await tap('Retry payment');
  fireEvent(await screen.findByTestId('card-page'), 'error');
  await tap('Try again');
  // No WebView event follows, as on Android.
  standIn.payCard(standIn.lastPaymentUrl());
  await see('Order placed');
  await see('Paid');
});

test('a 409 flags the line, and nothing is ordered until the buyer confirms', async () => {
  await launchAs(FOREMAN, gloveLink('L'));
  await buyThrough(5);
  standIn.changeStockAtCheckout(2);
  await tap(/^Place order/);
  await see('Only 2 available by courier.');
  expect(button(/^Confirm and place order/)).toBeDisabled();
  expect(await orderCount()).toBe(3);
  await tap('Reduce to 2');
  await tap(/^Confirm and place order/);
  await see('Order placed');
});

test('a price that changes behind Checkout is never accepted unseen', async () => {
  await launchAs(FOREMAN, gloveLink('L'));
  await buyThrough(1);
  standIn.setVariant(VARIANT['GLOVE-L'], { priceCents: 2000 });
  await tap(/^Place order/);
  await see('The price was $14.84 and is now $23.00.');
  expect(await orderCount()).toBe(3);
});

test('a credit refusal keeps the cart and offers the card', async () => {
  await launchAs(FOREMAN, gloveLink('L'));
  await buyThrough(1);
  standIn.refuseCreditAtCheckout();
  await tap(/^Place order/);
  await see('This order exceeds your available account credit');
  await tap('Pay by card instead');
  expect(await find('radio', /^Credit card/)).toBeChecked();
  await see('Rigger Glove');
});

test.each(['timeOut', 'loseReply'])(
  'after %s and a restart, the same attempt is sent again and makes one order',
  async (fault) => {
    await launchAs(FOREMAN, gloveLink('L'));
    await buyThrough(2);
    standIn[fault]('placeOrder');
    await tap(/^Place order/);
    await see(/haven’t heard back/);
    await restart('cart');
    await tap('Checkout');
    await tap('Send it again');
    await see('Order placed');
    const [first, second] = standIn.callsOf('placeOrder');
    expect(second).toEqual(first);
    expect(await orderCount()).toBe(4);
  },
);

test('a 401 at Checkout returns to Sign in, then to Checkout with its typing', async () => {
  await launchAs(FOREMAN, gloveLink('L'));
  await buyThrough(2);
  await fill({ 'Order reference (optional)': 'Job 99' });
  standIn.expireSessions();
  await tap(/^Place order/);
  await see(/Your session has ended/);
  await fill({ Email: FOREMAN, Password: PASSWORD });
  await tap('Sign in');
  await wait(1000);
  await tap(/^Place order/);
  await see('Order placed');
  await see('Job 99');
});

test('a half-filled Checkout keeps its typing but follows the profile', async () => {
  await launchAs(FOREMAN, gloveLink('L'));
  await buyThrough(1);
  await fill({ 'Order reference (optional)': 'Job 99' });
  await standIn.onAnotherPhone(FOREMAN, 'updateMe', { phone: '0800 123 456' });
  await restart('checkout');
  await tap('Edit your details');
  expect(await screen.findByDisplayValue('0800 123 456')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Job 99')).toBeOnTheScreen();
});

test('a pasted list goes to the cart, and the part that Hornby has is ordered before the rest', async () => {
  await launchAs(FOREMAN, 'cart');
  await tap('Quick order');
  await fill({ 'SKUs and quantities': 'glove-l 12\n3 x GLOVE-M\nTROMBONE' });
  await see('“TROMBONE”');
  await tap('Add 2 items to cart');
  await tap('View cart');
  await tap('Pickup', 'radio');
  await fill({ 'Centre or region': 'hornby' });
  await tap(/^Hornby, /);
  await tap('Pick up here');
  await tap('Order the 1 that Hornby has');
  await fill({ 'Order reference (optional)': 'Job 99' });
  await tap(/^Place order/);
  await tap('Send the rest by courier');
  await tap(/^Place order/);
  expect(standIn.callsOf('placeOrder').map(([body]) => body)).toMatchObject([
    { deliveryType: 'pickup', reference: 'Job 99', lines: [{ variantId: VARIANT['GLOVE-L'], qty: 12 }] },
    { deliveryType: 'courier', reference: 'Job 99', lines: [{ variantId: VARIANT['GLOVE-M'], qty: 3 }] },
  ]);
  expect(await orderCount()).toBe(5);
});

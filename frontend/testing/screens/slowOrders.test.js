// Orders and cancellations whose replies come late or never, while the buyer moves on.
import { screen } from '@testing-library/react-native';
import { standIn } from '../standIn';
import {
  buyThrough,
  field,
  fill,
  find,
  gloveLink,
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
const PUT_BACK = /was cancelled, and its items were put back/;
const newestOrder = async () => (await standIn.onAnotherPhone(FOREMAN, 'getOrders', {})).items[0];

beforeEach(async () => {
  await launchAs(FOREMAN, gloveLink('L'));
  await buyThrough(2);
});

describe('Cancel and return to cart', () => {
  async function cancelWith(fault) {
    await tap(/^Credit card/, 'radio');
    await tap(/^Place order/);
    await tap('Close');
    fault('returnToCart');
    fault('returnToCart');
    await tap('Cancel and return to cart');
  }

  test('with both replies lost and a restart, is still this phone’s own doing', async () => {
    await cancelWith(standIn.loseReply);
    await restart('cart');
    await see(PUT_BACK);
    expect(screen.queryByText(/another phone/)).toBeNull();
    expect(field('Quantity of Rigger Glove L')).toHaveDisplayValue('2');
  });

  test('that never arrived cancels nothing until the buyer retries', async () => {
    await cancelWith(standIn.timeOut);
    await wait(10_000);
    expect((await newestOrder()).status).toBe('placed');
    await tap('Retry');
    await see(PUT_BACK);
    expect(field('Quantity of Rigger Glove L')).toHaveDisplayValue('2');
  });
});

test('a request to cancel that never arrived is retried without asking again', async () => {
  await tap(/^Place order/);
  await tap('View order');
  standIn.timeOut('requestCancellation');
  standIn.timeOut('requestCancellation');
  for (const name of ['Request cancellation', 'Send the request', 'Retry']) await tap(name);
  await see(/Cancellation requested/);
});

describe('an order that is refused after the buyer has left Checkout', () => {
  let release;
  beforeEach(async () => {
    standIn.setCreditLimit('TA-1001', 1);
    release = standIn.holdReply('placeOrder');
    await tap(/^Place order/);
    await tap('Back');
  });

  test('is reported in the cart', async () => {
    release();
    await see(/Your order did not go through/);
  });

  test.each(['Send it again', 'Withdraw it'])('gives its reason to %s, tapped meanwhile', async (name) => {
    await tap('Checkout');
    await tap(name);
    release();
    await see('This order exceeds your available account credit');
    expect(standIn.callsOf('placeOrder')).toHaveLength(1);
  });
});

test('an address that gets no reply holds the order back, and is then saved once', async () => {
  await tap('Change address');
  await tap('Edit the address for this order');
  await tap('Save to my addresses', 'checkbox');
  await fill({ 'Street address': '1180 Test Road', Label: 'Farm' });
  standIn.loseReply('addAddress');
  standIn.timeOut('getMe');
  await tap(/^Place order/);
  await see(/Your order has not been sent/);
  expect(standIn.callsOf('placeOrder')).toEqual([]);
  await tap(/^Place order/);
  await see('Order placed');
  const { addresses } = await standIn.onAnotherPhone(FOREMAN, 'getMe');
  expect(addresses.filter(({ label }) => label === 'Farm')).toHaveLength(1);
  expect((await newestOrder()).address.line1).toBe('1180 Test Road');
});

test('while an order is on its way, Checkout keeps showing the choices that were sent', async () => {
  await tap('Change address');
  const release = standIn.holdReply('placeOrder');
  await tap(/^Place order/);
  await tap(/^Credit card/, 'radio');
  await tap(/^School site/, 'radio');
  expect(await find('radio', /^Trading account/)).toBeChecked();
  expect(await find('radio', /^Yard/)).toBeChecked();
  release();
  await see('Order placed');
});

test('a slow read of an order does not undo the request to cancel that overtook it', async () => {
  await tap(/^Place order/);
  const release = standIn.holdReply('getOrder');
  for (const name of ['View order', 'Request cancellation', 'Send the request']) await tap(name);
  await see(/Cancellation requested/);
  release();
  await wait(500);
  expect(screen.getByText(/Cancellation requested/)).toBeOnTheScreen();
});

test('an order is in My Orders even if the signal goes as its reply arrives', async () => {
  await find('radio', 'Reference Job 18');
  const release = standIn.holdReply('placeOrder');
  await tap(/^Place order/);
  standIn.setOffline(true);
  release();
  await see('Order placed');
  await wait(1000);
  await restart('orders');
  const [first] = await screen.findAllByRole('button', { name: /^Order W/ });
  expect(first).toHaveAccessibleName(new RegExp(`^Order ${(await newestOrder()).number}`));
});

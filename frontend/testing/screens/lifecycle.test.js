import { screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { standIn } from '../standIn';
import { CATEGORY, VARIANT } from '../standIn/fixtures';
import {
  comeBackToApp,
  field,
  find,
  gloveLink,
  gone,
  launch,
  launchAs,
  pullToRefresh,
  restart,
  see,
  setUpPhone,
  tap,
  viewOfType,
  wait,
} from './phone';

jest.mock('../../src/services/api', () => require('../standIn'));
setUpPhone();

const FOREMAN = 'verified@example.com';
const isSpinning = () => viewOfType(RefreshControl).props.refreshing;

function fillCartOnAnotherPhone() {
  const lines = [{ variantId: VARIANT['GLOVE-L'], qty: 2 }];
  standIn.onAnotherPhone(FOREMAN, 'putCart', { ...standIn.onAnotherPhone(FOREMAN, 'getCart'), lines });
}

test('coming back to the app catches up with another phone', async () => {
  await launchAs(FOREMAN, 'account');
  standIn.onAnotherPhone(FOREMAN, 'updateMe', { name: 'Renamed Foreman' });
  fillCartOnAnotherPhone();
  await comeBackToApp();
  await see('Renamed Foreman');
  await tap(/^Cart, /, 'tab');
  expect(field('Quantity of Rigger Glove L')).toHaveDisplayValue('2');
});

test('a session that ended while the app was away asks for a sign-in, and keeps the cart', async () => {
  await launchAs(FOREMAN, gloveLink('L'));
  await tap('Add to cart');
  standIn.expireSessions();
  await comeBackToApp();
  expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
  await restart();
  await find('tab', 'Cart, 1 item');
});

test.each([
  ['', 'getCategories'],
  [`products/${CATEGORY.Gloves}`, 'getProducts'],
  [gloveLink('L'), 'getProduct'],
  ['centres', 'getCentres'],
  ['cart', 'getCart'],
  ['account', 'getMe'],
  ['orders', 'getOrders'],
  ['orders/1', 'getOrder'],
])('pulling /%s spins until it has been read again', async (path, call) => {
  await launchAs(FOREMAN, path);
  await wait(1000);
  const release = standIn.holdReply(call);
  await pullToRefresh();
  const spun = isSpinning();
  release();
  await wait(100);
  expect([spun, isSpinning()]).toEqual([true, false]);
});

test('a pull shows a new price, and with no signal stops spinning and keeps it', async () => {
  fillCartOnAnotherPhone();
  await launchAs(FOREMAN, 'cart');
  await see('Rigger Glove');
  standIn.setVariant(VARIANT['GLOVE-L'], { priceCents: 4321 });
  await pullToRefresh();
  await see(/\$86\.42/);
  standIn.setOffline(true);
  await pullToRefresh();
  await see(/You’re offline/);
  await see(/\$86\.42/);
  expect(isSpinning()).toBe(false);
});

test('a cold start with no network is signed in, with the saved cart, and catches up by itself', async () => {
  await launchAs(FOREMAN, 'account');
  await wait(1000);
  await restart(gloveLink('L'));
  await tap('Add to cart');
  standIn.setOffline(true);
  await restart('account');
  await see('Test Foreman');
  await see(/You’re offline/);
  await tap('Cart, 1 item', 'tab');
  await tap('Increase quantity of Rigger Glove L');
  standIn.setOffline(false);
  await wait(4000);
  await gone(/You’re offline/);
  expect(standIn.onAnotherPhone(FOREMAN, 'getCart').lines).toMatchObject([{ qty: 2 }]);
});

test('a first start with no network opens, says so, and loads when there is one', async () => {
  standIn.setOffline(true);
  await launch();
  await see(/You’re offline/);
  standIn.setOffline(false);
  await wait(4000);
  await see('Packaging');
});

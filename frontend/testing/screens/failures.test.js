import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { standIn } from '../standIn';
import { CATEGORY, PASSWORD } from '../standIn/fixtures';
import {
  button,
  fill,
  find,
  gloveLink,
  gone,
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

const SCREENS = [
  ['', 'getCategories', 'Packaging'],
  [`products/${CATEGORY.Gloves}`, 'getProducts', 'Rigger Glove'],
  [gloveLink('L'), 'getProduct', 'Specifications'],
  ['centres', 'getCentres', 'Albany'],
  ['account', 'getMe', 'Test Foreman'],
  ['orders', 'getOrders', 'Job 18'],
  ['orders/1', 'getOrder', 'Progress'],
];

test.each(SCREENS)('/%s shows a skeleton while it waits', async (path, call, content) => {
  // The Shop, which is under every screen, may make the same call.
  const held = Array.from({ length: 5 }, () => standIn.holdReply(call));
  await launchAs(FOREMAN, path);
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  held.forEach((release) => release());
  await see(content);
});

test.each(SCREENS)('/%s says when it cannot load, and recovers by itself', async (path, _, content) => {
  standIn.setOffline(true);
  await launchAs(FOREMAN, path);
  await see('Couldn’t load this');
  await see(/You’re offline/);
  standIn.setOffline(false);
  await see(content);
  await gone(/You’re offline/);
});

test.each(SCREENS)('/%s opens from the cache after a restart a week later', async (path, _, content) => {
  await launchAs(FOREMAN, path);
  await see(content);
  standIn.setOffline(true);
  jest.setSystemTime(Date.now() + 7 * 86_400_000);
  await restart(path);
  await see(content);
  await see(/You’re offline/);
});

test('offline, the cart takes items but Checkout is off, with the reason', async () => {
  await launchAs(FOREMAN, gloveLink('L'));
  standIn.setOffline(true);
  await tap('Add to cart');
  await tap('View cart');
  await see('You need a connection to check out.');
  expect(button(/^Checkout/)).toBeDisabled();
  standIn.setOffline(false);
  await wait(5000);
  expect((await standIn.onAnotherPhone(FOREMAN, 'getCart')).lines).toHaveLength(1);
});

test('a line removed after its mirroring went unanswered stays removed', async () => {
  await launchAs(FOREMAN, gloveLink('L'));
  standIn.loseReply('putCart');
  await tap('Add to cart');
  standIn.setOffline(true);
  await tap('View cart');
  await tap('Remove Rigger Glove L');
  standIn.setOffline(false);
  await wait(5000);
  await see('Your cart is empty');
  expect((await standIn.onAnotherPhone(FOREMAN, 'getCart')).lines).toEqual([]);
});

test('a slow reply to the last buyer never reaches the next', async () => {
  await launchAs(FOREMAN, gloveLink('L'));
  await tap('Add to cart');
  const release = standIn.holdReply('getCart');
  await restart('account');
  await tap('Sign out');
  await tap('Yes, sign out');
  await tap('Sign in');
  await fill({ Email: 'card@example.com', Password: PASSWORD });
  await tap('Sign in');
  release();
  await wait(2000);
  await tap('Cart', 'tab');
  await see('Your cart is empty');
});

test('a cache that cannot be read, or holds the wrong shape, never costs the cart', async () => {
  await launch(gloveLink('L'));
  await tap('Add to cart');
  AsyncStorage.multiGet.mockRejectedValueOnce(new Error('Row too big to fit into CursorWindow'));
  await restart();
  await find('tab', 'Cart, 1 item');

  screen.unmount();
  await AsyncStorage.setItem(
    'cache/v2/["categories"]',
    JSON.stringify({ data: [null], updatedAt: Date.now() }),
  );
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  await launch();
  await tap('Start again');
  logged.mockRestore();
  await see('Packaging');
  expect(await find('tab', 'Cart, 1 item')).toBeOnTheScreen();
});

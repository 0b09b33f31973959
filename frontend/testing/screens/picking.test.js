import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo, Animated } from 'react-native';
import { EMPTY_CART } from '#rules/cart';
import { standIn } from '../standIn';
import { VARIANT } from '../standIn/fixtures';
import {
  button,
  comeBackToApp,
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

test('usual items and several sizes reach the saved cart', async () => {
  await launchAs(FOREMAN);
  await tap('Add 8 M10 Hex Bolt to cart');
  for (const name of ['Safety', 'Gloves', /^Rigger Glove,/]) await tap(name);
  expect(await find('radio', 'XL')).toHaveProp('accessibilityHint', 'Out of stock');
  await tap('Several sizes');
  await fill({ 'Quantity of size M': '2', 'Quantity of size L': '12', 'Quantity of size XL': '5' });
  await tap('Who has these?');
  await see('2 × size M, 12 × size L, 5 × size XL');
  await tap('Close');
  await tap('Add 14 to cart');
  await wait(5000);
  const { lines } = await standIn.onAnotherPhone(FOREMAN, 'getCart');
  expect(Object.fromEntries(lines.map(({ variantId, qty }) => [variantId, qty]))).toEqual({
    [VARIANT['BOLT-M10']]: 8,
    [VARIANT['GLOVE-M']]: 2,
    [VARIANT['GLOVE-L']]: 12,
  });
});

test('sizes that would take the cart past 100 lines are refused together', async () => {
  const lines = Array.from({ length: 99 }, (_, at) => ({ variantId: String(1000 + at), qty: 1 }));
  await AsyncStorage.setItem('v1/cart', JSON.stringify({ cart: { ...EMPTY_CART, lines } }));
  await launch(gloveLink('L'));
  await tap('Several sizes');
  await fill({ 'Quantity of size M': '1' });
  expect(screen.queryByText(/Your cart is full/)).toBeNull();
  await fill({ 'Quantity of size L': '1' });
  await see(/Your cart is full/);
  expect(button('Add 2 to cart')).toBeDisabled();
});

test.each([
  [false, [1, 0]],
  [true, []],
])('with reduced motion %s, a pressed key springs to %j', async (reduced, depths) => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(reduced);
  await launch(gloveLink('L'));
  await tap('Increase quantity');
  const spring = jest.spyOn(Animated, 'spring').mockClear();
  await userEvent.press(await find('button', 'Add to cart'));
  await see('Added 2 to your cart');
  expect(spring.mock.calls.map(([, { toValue }]) => toValue)).toEqual(depths);
});

describe('three hours after the signal went', () => {
  const AGE = /You’re offline\. Showing saved information from 3 hours ago/;
  async function loseSignal() {
    await wait(1000);
    standIn.setOffline(true);
    jest.setSystemTime(Date.now() + 3 * 3_600_000);
  }

  test.each([
    ['Several sizes', gloveLink('L')],
    ['View all', undefined],
  ])('the sheet behind %s gives the age of its stock', async (name, path) => {
    await launchAs(FOREMAN, path);
    await find('button', name);
    await loseSignal();
    await restart(path);
    await tap(name);
    await see(AGE);
  });

  test('Quick order gives the age of its preview', async () => {
    await launch('quick-order');
    await fill({ 'SKUs and quantities': 'GLOVE-L 2' });
    await find('button', 'Add 1 item to cart');
    await loseSignal();
    await comeBackToApp();
    await see(AGE);
  });
});

import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { queryClient } from '../../src/services/cache/queryClient';
import { standIn } from '../standIn';
import { PRODUCT, VARIANT } from '../standIn/fixtures';
import {
  buyThrough,
  field,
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
import VERSION_1 from './storageVersion1.json';

jest.mock('../../src/services/api', () => require('../standIn'));
setUpPhone();

const FOREMAN = 'verified@example.com';

test('after 2,000 products the device holds under 4 MB, with the newest kept and the categories too', async () => {
  await launch(gloveLink('L'));
  await tap('Add to cart');
  await tap('Back');
  const product = queryClient.getQueryData(['product', PRODUCT['Rigger Glove']]);
  const levels = queryClient.getQueryData(['stock', VARIANT['GLOVE-L']]);
  for (let id = 1001; id <= 3000; id++) {
    queryClient.setQueryData(['product', `${id}`], {
      ...product,
      id: `${id}`,
      name: `Viewed ${id}`,
      description: 'Ā'.repeat(1500),
    });
    for (const size of 'SML') queryClient.setQueryData(['stock', `${id}${size}`], levels);
    if (id % 100 === 0) await wait(400);
  }

  const sizes = (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).map((entry) =>
    Buffer.byteLength(entry.join('')),
  );
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(4_000_000);
  expect(Math.max(...sizes)).toBeLessThan(1_000_000);
  expect(queryClient.getQueryData(['product', '1001'])).toBeUndefined();

  standIn.setOffline(true);
  await restart('product/3000');
  await see('Viewed 3000');
  await tap('Back');
  await see('Packaging');
  await find('tab', 'Cart, 1 item');
});

test('an order is not sent if its attempt cannot be saved first', async () => {
  await launchAs(FOREMAN, gloveLink('L'));
  await buyThrough(1);
  const write = AsyncStorage.setItem.getMockImplementation();
  AsyncStorage.setItem.mockRejectedValue(new Error('database or disk is full'));
  await tap(/^Place order/);
  AsyncStorage.setItem.mockImplementation(write);
  await see(/storage is full/);
  expect(standIn.callsOf('placeOrder')).toEqual([]);
});

// The fixture is what the first release writes. Later releases must open it; never edit it to suit them.
test('version 1 of the device’s storage opens whole', async () => {
  await AsyncStorage.multiSet(Object.entries(VERSION_1).map(([key, value]) => [key, JSON.stringify(value)]));
  await SecureStore.setItemAsync('session-token', standIn.sessionFor(FOREMAN).token);
  await launch('account/details');
  expect(await screen.findByDisplayValue('Half typed')).toBeOnTheScreen();
  await restart('search');
  await see('hi vis');
  await tap('Cart, 1 item', 'tab');
  await see('Pickup at Hornby');
  expect(screen.getByLabelText('Quantity of Rigger Glove L')).toHaveDisplayValue('3');
  await tap('Checkout');
  await tap('Send it again');
  await see('Order placed');
  const { body, key } = VERSION_1['v1/attempts'].unanswered.order;
  expect(standIn.callsOf('placeOrder')).toEqual([[body, key]]);
});

const storeDraft = (name, values, edits) =>
  AsyncStorage.setItem(
    'v1/drafts',
    JSON.stringify({ forms: { [name]: { base: { values }, values: { ...values, ...edits } } } }),
  );

test('version 1’s Checkout draft, whose contact has no company, orders with the profile’s', async () => {
  const { contact } = VERSION_1['v1/attempts'].unanswered.order.body;
  await storeDraft('checkout', { contact }, { contact: { ...contact, name: 'Site Office' } });
  await launchAs(FOREMAN, gloveLink('L'));
  await buyThrough(1);
  await tap(/^Place order/);
  const [[order]] = standIn.callsOf('placeOrder');
  expect(order.contact).toMatchObject({ name: 'Site Office', company: 'Example Builders' });
});

test('version 1’s unsent enquiry keeps its order’s number', async () => {
  const begun = { topic: 'order', orderNumber: 'W1000002', message: '' };
  await storeDraft('enquiry', begun, { message: 'Two boxes were crushed' });
  await launchAs(FOREMAN, 'contact');
  expect(await screen.findByDisplayValue('Two boxes were crushed')).toBeOnTheScreen();
  expect(field('Order number (optional)')).toHaveDisplayValue('W1000002');
});

import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { standIn } from '../standIn';
import { PASSWORD } from '../standIn/fixtures';
import {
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
const GUEST = 'Sign in to order';

const read = SecureStore.getItemAsync.getMockImplementation();
const lockKeychain = () =>
  SecureStore.getItemAsync.mockRejectedValue(new Error('User interaction is not allowed.'));
const unlockKeychain = () => void SecureStore.getItemAsync.mockImplementation(read);
afterEach(unlockKeychain);

async function signIn(email) {
  await tap('Sign in');
  await fill({ Email: email, Password: PASSWORD });
  await tap('Sign in');
  await tap('Account', 'tab');
  await see(new RegExp(email));
}

test('a buyer stays signed in across a restart, by a token that only the keychain holds', async () => {
  await launch('account');
  await signIn(FOREMAN);
  await restart('orders');
  await see('Job 18');
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(stored)).not.toContain(await read('session-token'));
});

test('a token that outlived an uninstall starts as a guest', async () => {
  await SecureStore.setItemAsync('session-token', standIn.sessionFor(FOREMAN).token);
  await launch('account');
  await see(GUEST);
  expect(await read('session-token')).toBeNull();
});

test('one failed read goes unnoticed', async () => {
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error('Could not decrypt'));
  await launchAs(FOREMAN, 'account');
  await see('Test Foreman');
});

test('a keychain that fails for a whole launch still signs the buyer in at the next', async () => {
  lockKeychain();
  await launchAs(FOREMAN, 'account');
  await see(GUEST);
  unlockKeychain();
  await restart('account');
  await see('Test Foreman');
});

test('coming back to the app tries the keychain again, and keeps what was added meanwhile', async () => {
  lockKeychain();
  await launchAs(FOREMAN, gloveLink('L'));
  await tap('Add to cart');
  await tap('Back');
  unlockKeychain();
  await comeBackToApp();
  await wait(1000);
  await find('tab', 'Cart, 1 item');
  expect(standIn.onAnotherPhone(FOREMAN, 'getCart').lines).toMatchObject([{ qty: 1 }]);
});

test('a token that could not be replaced never signs the next buyer in as the last', async () => {
  lockKeychain();
  await launchAs(FOREMAN, 'account');
  SecureStore.setItemAsync.mockRejectedValueOnce(new Error('Could not encrypt'));
  await signIn('card@example.com');
  unlockKeychain();
  await comeBackToApp();
  await see('Test Shopkeeper');
  await restart('account');
  await see(GUEST);
});

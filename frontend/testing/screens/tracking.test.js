import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { standIn } from '../standIn';
import { PASSWORD } from '../standIn/fixtures';
import { comeBackToApp, fill, find, gone, launchAs, restart, see, setUpPhone, tap, wait } from './phone';

jest.mock('../../src/services/api', () => require('../standIn'));
setUpPhone();

const FOREMAN = 'verified@example.com';
const [READY, PLACED] = ['2', '3'];

async function checksDuring(work) {
  const before = standIn.callsOf('getOrderChanges').length;
  await work();
  return standIn.callsOf('getOrderChanges').length - before;
}

async function signInAfterLapse(email) {
  standIn.expireSessions();
  await comeBackToApp();
  await fill({ Email: email, Password: PASSWORD });
  await tap('Sign in');
}

test('orders are checked while the app is in front and one is open, and not otherwise', async () => {
  await launchAs(FOREMAN);
  await see(/^Ready at Hornby/);
  expect(await checksDuring(() => wait(30_000))).toBe(1);

  const listeners = AppState.addEventListener.mock.calls.filter(([event]) => event === 'change');
  await act(async () => listeners.forEach(([, listener]) => listener('background')));
  expect(await checksDuring(() => wait(60_000))).toBe(0);

  standIn.moveOrder(READY, 'collected');
  standIn.moveOrder(PLACED, 'cancelled');
  expect(await checksDuring(comeBackToApp)).toBe(1);
  await see('Cancelled');
  for (const work of [() => wait(60_000), comeBackToApp, restart]) expect(await checksDuring(work)).toBe(0);
  await find('tab', 'Account, 2 orders updated');
});

test('a change made while the session had lapsed is still news, and is not shown to the next buyer', async () => {
  await launchAs(FOREMAN);
  await see(/^Ready at Hornby/);
  standIn.moveOrder(PLACED, { status: 'cancelled', note: 'Recalled by the maker' });
  await signInAfterLapse(FOREMAN);
  await see('Cancelled');

  await signInAfterLapse('card@example.com');
  await find('tab', 'Account');
  await gone(/^Ready at Hornby/);
  expect(JSON.parse(await AsyncStorage.getItem('v1/followed'))).toEqual({ seen: {} });
});

test('an order saved in the first release’s shape is dropped, not drawn', async () => {
  const { shortSupplies, ...data } = standIn.onAnotherPhone(FOREMAN, 'getOrder', READY);
  const key = `cache/v1/["order","${READY}"]`;
  await AsyncStorage.setItem(key, JSON.stringify({ data, updatedAt: Date.now() }));
  await launchAs(FOREMAN, `orders/${READY}`);
  expect(await screen.findByText('GST receipt')).toBeOnTheScreen();
  expect(await AsyncStorage.getItem(key)).toBeNull();
});

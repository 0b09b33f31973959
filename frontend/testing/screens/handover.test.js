// What one buyer leaves on the phone when their session ends.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { standIn } from '../standIn';
import { PASSWORD } from '../standIn/fixtures';
import { comeBackToApp, fill, find, gloveLink, launchAs, restart, see, setUpPhone, tap, wait } from './phone';

jest.mock('../../src/services/api', () => require('../standIn'));
setUpPhone();

const FOREMAN = 'verified@example.com';

test('signing out leaves nothing of the buyer: no record, no saved read and no Undo', async () => {
  await launchAs(FOREMAN, 'quick-order');
  await fill({ 'SKUs and quantities': 'TROMBONE 2' });
  await restart('account/trading');
  await see('Unsettled orders');
  await restart('orders');
  await tap('By job', 'radio');
  await restart(gloveLink('L'));
  for (const name of ['Add to cart', 'View cart', 'Empty cart']) await tap(name);
  await tap(/^Account/, 'tab');
  await tap('Sign out');
  await screen.findByText('Undo', { includeHiddenElements: true });
  await tap('Yes, sign out');
  expect(screen.queryByText('Undo')).toBeNull();

  await wait(1000);
  const stored = Object.fromEntries(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  expect(JSON.stringify(stored)).not.toMatch(/Foreman|TROMBONE|Job 1\d|W100000\d|TA-1001|usual/);
  expect(JSON.parse(stored['v1/viewed'])).toEqual({ productIds: [] });
  expect(JSON.parse(stored['v1/followed'])).toEqual({ seen: {} });
});

test('an order that is cancelled after the session has ended is still news on signing in', async () => {
  await launchAs(FOREMAN);
  await see(/^Ready at Hornby/);
  standIn.expireSessions();
  await comeBackToApp();
  await see(/Your session has ended/);
  standIn.moveOrder('2', 'collected');
  standIn.moveOrder('3', 'cancelled');
  await fill({ Email: FOREMAN, Password: PASSWORD });
  await tap('Sign in');
  expect(await find('button', /^Cancelled, W1000003/)).toBeOnTheScreen();
});

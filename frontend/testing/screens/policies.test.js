import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { state } from '../standIn/state';
import { find, launch, launchAs, see, setUpPhone, tap } from './phone';

jest.mock('../../src/services/api', () => require('../standIn'));
setUpPhone();

const POLICIES = { privacyUrl: 'https://example.com/privacy', termsUrl: 'https://example.com/terms' };

beforeEach(() => {
  Object.assign(state.store, POLICIES);
  Linking.openURL.mockResolvedValue(true);
});

test.each([
  ['Register', () => launch('register')],
  ['a guest’s Account', () => launch('account')],
  ['a buyer’s Account', () => launchAs('verified@example.com', 'account')],
])('%s links both policies', async (_, open) => {
  await open();
  await tap('Privacy policy', 'link');
  await tap('Terms of trade', 'link');
  expect(Linking.openURL.mock.calls.flat()).toEqual(Object.values(POLICIES));
});

test('a policy that is not set has no link', async () => {
  state.store.termsUrl = null;
  await launch('register');
  await find('link', 'Privacy policy');
  expect(screen.queryByText('Terms of trade')).toBeNull();
});

test('a phone with no browser shows the address', async () => {
  Linking.openURL.mockRejectedValue(new Error('No Activity found to handle Intent'));
  await launch('register');
  await tap('Privacy policy', 'link');
  await see(`This phone could not open ${POLICIES.privacyUrl}`);
});

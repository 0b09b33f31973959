import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, TextInput } from 'react-native';
import { standIn } from '../standIn';
import { PASSWORD } from '../standIn/fixtures';
import { button, field, fill, gone, launch, launchAs, see, setUpPhone, tap, wait } from './phone';

jest.mock('../../src/services/api', () => require('../standIn'));
setUpPhone();

const FOREMAN = 'verified@example.com';
const FARM = {
  Label: 'Farm',
  'Street address': '1180 Test Road',
  'Suburb or RD number': 'RD 2',
  'Town or city': 'Gore',
  Postcode: '0626',
};

const savedMe = () => standIn.onAnotherPhone(FOREMAN, 'getMe');
const lastFocused = () => TextInput.prototype.focus.mock.contexts.at(-1).props['aria-label'];

test('Save is off until something changes, is sent once, and confirms', async () => {
  await launchAs(FOREMAN, 'account/details');
  expect(button('Save')).toBeDisabled();
  await fill({ Phone: '(09) 379 1234', 'Company (optional)': '' });
  const release = standIn.holdReply('updateMe');
  fireEvent.press(button('Save'));
  fireEvent(field('Company (optional)'), 'submitEditing');
  await wait(100);
  release();
  await see('Details saved');
  expect(standIn.callsOf('updateMe')).toEqual([
    [{ phone: '093791234', company: null, revision: expect.any(Number) }],
  ]);
});

test('errors are announced and the first takes focus', async () => {
  await launchAs(FOREMAN, 'account/address');
  await fill({ ...FARM, 'Town or city': '', Postcode: '60A' });
  await tap('Save');
  await see('Enter a 4-digit postcode, like 0626');
  expect(lastFocused()).toBe('Town or city');
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    'Enter the town or city',
    { queue: true },
  );
  expect(standIn.callsOf('addAddress')).toEqual([]);
});

test('each field has its keyboard, autofill hint and return key', async () => {
  await launch('register');
  expect(field('Phone').props).toMatchObject({ inputMode: 'tel', autoComplete: 'tel', enterKeyHint: 'next' });
  expect(field('Email').props).toMatchObject({
    inputMode: 'email',
    autoComplete: 'email',
    autoCapitalize: 'none',
  });
  expect(field('Password').props).toMatchObject({ secureTextEntry: true, autoComplete: 'new-password' });
  expect(field('Trading account number (optional)').props.enterKeyHint).toBe('done');
  fireEvent(field('Name'), 'submitEditing');
  expect(lastFocused()).toBe('Phone');
});

test('a 422 lands on its field, and a wrong password does not end the session', async () => {
  await launchAs(FOREMAN, 'account/password');
  await fill({ 'Current password': 'not my password', 'New password': 'a new password' });
  await tap('Save');
  expect(field('Current password').props['aria-invalid']).toBe(true);
  expect(lastFocused()).toBe('Current password');
  await fill({ 'Current password': PASSWORD });
  await tap('Save');
  await see('Password changed');
});

test('going back with unsaved changes asks first', async () => {
  await launchAs(FOREMAN, 'account/details');
  await fill({ Name: 'Half typed' });
  await tap('Back');
  await tap('Keep editing');
  expect(field('Name')).toHaveDisplayValue('Half typed');
  await tap('Back');
  await tap('Discard changes');
  await gone('Edit Details');
  expect(standIn.callsOf('updateMe')).toEqual([]);
});

test.each([
  ['a timeout', () => standIn.timeOut('updateMe'), /did not answer/],
  ['a server error', () => standIn.failNext('updateMe', 500, {}), /at our end/],
])('after %s the typing is still there, and saves', async (_, fault, message) => {
  await launchAs(FOREMAN, 'account/details');
  await fill({ Name: 'Still Here' });
  fault();
  await tap('Save');
  await see(message);
  expect(field('Name')).toHaveDisplayValue('Still Here');
  await tap('Retry');
  await see('Details saved');
  expect((await savedMe()).name).toBe('Still Here');
});

test('after a 401 and signing in again the typing is still there', async () => {
  await launchAs(FOREMAN, 'account/address');
  await fill(FARM);
  standIn.expireSessions();
  await tap('Save');
  await fill({ Email: FOREMAN, Password: PASSWORD });
  await tap('Sign in');
  expect(await screen.findByLabelText('Street address')).toHaveDisplayValue('1180 Test Road');
  await tap('Save');
  await see('Address saved');
});

test('an edit from another phone is shown, and is not overwritten', async () => {
  await launchAs(FOREMAN, 'account/details');
  await fill({ Name: 'Mine' });
  await standIn.onAnotherPhone(FOREMAN, 'updateMe', { company: '' });
  await tap('Save');
  await see(/Company was removed/);
  await tap('Save');
  await see('Details saved');
  expect(await savedMe()).toMatchObject({ name: 'Mine', company: null });
});

test('retyping a verified number does not warn, and changing it does', async () => {
  await launchAs(FOREMAN, 'account/trading');
  await fill({ 'Trading account number': 'TA-2' });
  await tap('Save');
  await tap('Keep my verification');
  await fill({ 'Trading account number': 'ta 1001' });
  await tap('Save');
  await see('Trading account updated');
  expect((await savedMe()).tradingStatus).toBe('verified');
});

test('a reset code signs the buyer in', async () => {
  await launch('forgot-password');
  await fill({ Email: FOREMAN, Code: standIn.issueResetCode(FOREMAN), 'New password': 'a new password' });
  await tap('Set new password');
  await see('Kia ora, Test');
});

test('deleting the account leaves a guest', async () => {
  await launchAs(FOREMAN, 'account/delete');
  await fill({ 'Current password': PASSWORD });
  await tap('Delete my account');
  await tap('Delete for good');
  await tap('Account', 'tab');
  await see('Sign in to order');
});

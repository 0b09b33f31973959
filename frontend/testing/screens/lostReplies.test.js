import { standIn } from '../standIn';
import { PASSWORD } from '../standIn/fixtures';
import { field, fill, launch, launchAs, restart, see, setUpPhone, tap } from './phone';

jest.mock('../../src/services/api', () => require('../standIn'));
setUpPhone();

const FOREMAN = 'verified@example.com';
const NOT_KNOWN = /We don’t know yet whether this went through/;
const CURRENT = { 'Current password': PASSWORD };
const PASSWORDS = { ...CURRENT, 'New password': 'a new password' };
const NEWCOMER = { Name: 'Kiri Example', Phone: '0211234567', Email: 'kia@māori.nz', Password: PASSWORD };
const FARM = {
  Label: 'Farm',
  'Street address': '1180 Test Road',
  'Suburb or RD number': 'RD 2',
  'Town or city': 'Gore',
  Postcode: '0626',
};

describe.each([
  ['updateMe', 'account/details', { Name: 'New Name' }, ['Save'], 'Details saved'],
  ['updateMe', 'account/trading', {}, ['Remove this number', 'Remove the number'], /number removed/],
  ['changeEmail', 'account/email', { 'New email': 'kia@māori.nz', ...CURRENT }, ['Save'], 'Email changed'],
  ['changePassword', 'account/password', PASSWORDS, ['Save'], 'Password changed'],
  ['addAddress', 'account/address', FARM, ['Save'], 'Address saved'],
  ['updateAddress', 'account/addresses', {}, ['Make default: School site'], /is now your default/],
  ['deleteAddress', 'account/addresses', {}, ['Delete: Yard', 'Delete address'], 'Address deleted'],
  ['deleteMe', 'account/delete', CURRENT, ['Delete my account', 'Delete for good'], /has been deleted/],
  ['register', 'register', NEWCOMER, ['Create account'], 'Kia ora, Kiri'],
])('%s from %s', (call, path, fields, taps, done) => {
  async function sendWith(fault) {
    await (call === 'register' ? launch(path) : launchAs(FOREMAN, path));
    await fill(fields);
    fault(call);
    for (const name of taps) await tap(name);
  }

  test('finds out by itself that a write whose reply was lost happened', async () => {
    await sendWith(standIn.loseReply);
    await see(done);
  });

  test('does not call a write that never arrived a success, and retries it', async () => {
    await sendWith(standIn.timeOut);
    await see(NOT_KNOWN);
    await tap('Retry');
    await see(done);
  });
});

test('a wrong password whose refusal was lost is still refused', async () => {
  await launchAs(FOREMAN, 'account/password');
  await fill({ ...PASSWORDS, 'Current password': 'not my password' });
  standIn.loseReply('changePassword');
  await tap('Save');
  await tap('Retry');
  await see(/That is not your current password/);
});

test('a second new password is told that the first may be in force', async () => {
  await launchAs(FOREMAN, 'account/password');
  await fill(PASSWORDS);
  standIn.loseReply('changePassword');
  standIn.failNext('changePassword', 429, {});
  await tap('Save');
  await fill({ 'New password': 'a second thought' });
  await tap('Retry');
  await see(/If you sent a different new one earlier/);
});

test('a session that ends while a deletion is in doubt is not taken for a deleted account', async () => {
  await launchAs(FOREMAN, 'account/delete');
  await fill(CURRENT);
  standIn.timeOut('deleteMe');
  await tap('Delete my account');
  standIn.expireSessions();
  await tap('Delete for good');
  await see(/Your session has ended/);
});

test('after a restart, a save whose reply was lost is seen to have happened', async () => {
  await launchAs(FOREMAN, 'account/details');
  await fill({ Phone: '64211234567' });
  standIn.loseReply('updateMe');
  standIn.failNext('getMe', 429, {});
  await tap('Save');
  await see(NOT_KNOWN);
  await restart('account/details');
  await see('Details saved');
  expect(field('Phone')).toHaveDisplayValue('021 123 4567');
  expect(standIn.callsOf('updateMe')).toHaveLength(1);
});

test('a gate typed while a new address is saving is added to that address', async () => {
  await launchAs(FOREMAN, 'account/address');
  await fill(FARM);
  const release = standIn.holdReply('addAddress');
  await tap('Save');
  await fill({ 'Unit, gate or building (optional)': 'Gate 2' });
  release();
  await see(/what you have typed since has not/);
  await tap('Save');
  const { addresses } = await standIn.onAnotherPhone(FOREMAN, 'getMe');
  expect(addresses.filter(({ label }) => label === 'Farm')).toMatchObject([{ line2: 'Gate 2' }]);
});

test('Register takes no typing while it is sent, since it could not be kept', async () => {
  await launch('register');
  await fill(NEWCOMER);
  const release = standIn.holdReply('register');
  await tap('Create account');
  expect(field('Name').props.readOnly).toBe(true);
  release();
  await see('Kia ora, Kiri');
});

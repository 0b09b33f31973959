import { fireEvent, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';
import { standIn } from '../standIn';
import { comeBackToApp, gloveLink, launch, REFUSED, see, setUpPhone, tap, wait } from './phone';

jest.mock('../../src/services/api', () => require('../standIn'));
setUpPhone();

const GRANTED = { granted: true, canAskAgain: true };
const BLOCKED = { granted: false, canAskAgain: false };
const at = (latitude, longitude) => ({ coords: { latitude, longitude, accuracy: 20 } });
const WELLINGTON = at(-41.28664, 174.77557);
const DUNEDIN = at(-45.87416, 170.50361);

const rows = () =>
  screen
    .getAllByRole('button', { expanded: false })
    .filter((row) => row.props.accessibilityLabel.endsWith('.'));
const firstCentre = () => rows()[0].props.accessibilityLabel.split(',')[0];
const allow = (permission = GRANTED) => Location.getForegroundPermissionsAsync.mockResolvedValue(permission);

/** A fix that arrives when the returned function is called. */
function pendingFix() {
  let arrive;
  Location.getCurrentPositionAsync.mockReturnValue(new Promise((resolve) => (arrive = resolve)));
  return async (fix) => {
    arrive(fix);
    await wait(100);
  };
}

test('permission is asked for only on a tap, and the position is never sent', async () => {
  await launch('centres');
  expect(firstCentre()).toBe('Albany');
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  Location.requestForegroundPermissionsAsync.mockResolvedValue(GRANTED);
  Location.getCurrentPositionAsync.mockResolvedValue(WELLINGTON);
  await tap('Sort by distance');
  expect(firstCentre()).toBe('Wellington');
  await see('Straight-line distances.');
  expect(JSON.stringify(standIn.callsOf('getCentres'))).not.toContain('41.28');
});

test('after a refusal nothing prompts again unasked', async () => {
  await launch(gloveLink('L'));
  await tap('Check trade centre stock');
  await tap('Sort by distance');
  await see(/centres are listed A to Z/);
  await tap('Close');
  await comeBackToApp();
  await tap('Check trade centre stock');
  expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('when the system will no longer ask, Settings is offered, and allowing there takes effect', async () => {
  allow(BLOCKED);
  Location.requestForegroundPermissionsAsync.mockResolvedValue(BLOCKED);
  await launch('centres');
  await tap('Sort by distance');
  await tap('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  allow();
  Location.getCurrentPositionAsync.mockResolvedValue(DUNEDIN);
  await comeBackToApp();
  expect(firstCentre()).toBe('Dunedin');
  expect(screen.queryByText('Open Settings')).toBeNull();
});

test('Android, which reports a dismissed prompt as blocked, asks again on a tap and only then', async () => {
  allow(BLOCKED);
  Location.requestForegroundPermissionsAsync.mockResolvedValue(GRANTED);
  Location.getCurrentPositionAsync.mockResolvedValue(WELLINGTON);
  await launch('centres');
  await comeBackToApp();
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  await tap('Sort by distance');
  expect(firstCentre()).toBe(Platform.select({ android: 'Wellington', ios: 'Albany' }));
});

test('a prompt that is never answered, as when the phone is locked over it, can be asked again', async () => {
  Location.requestForegroundPermissionsAsync.mockReturnValue(new Promise(() => {}));
  await launch('centres');
  await tap('Sort by distance');
  await wait(61_000);
  Location.requestForegroundPermissionsAsync.mockResolvedValue(GRANTED);
  Location.getCurrentPositionAsync.mockResolvedValue(DUNEDIN);
  await tap('Sort by distance');
  expect(firstCentre()).toBe('Dunedin');
});

test('location services off is explained', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);
  await launch('centres');
  await tap('Sort by distance');
  await see(/Location is turned off on this phone/);
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test('the last known position sorts at once, and one fresh fix follows without a dialog', async () => {
  allow();
  Location.getLastKnownPositionAsync.mockResolvedValue(DUNEDIN);
  const arrive = pendingFix();
  await launch('centres');
  expect(firstCentre()).toBe('Dunedin');
  await arrive(WELLINGTON);
  expect(firstCentre()).toBe('Wellington');
  expect(Location.getCurrentPositionAsync.mock.calls).toEqual([
    [expect.objectContaining({ mayShowUserSettingsDialog: false })],
  ]);
});

test.each([{ android: { accuracy: 'coarse' } }, { ios: { accuracy: 'reduced' } }])(
  'approximate location says so: %j',
  async (detail) => {
    allow({ ...GRANTED, ...detail });
    Location.getCurrentPositionAsync.mockResolvedValue(WELLINGTON);
    await launch('centres');
    await see('about 10 km');
    await see(/from your approximate location/);
  },
);

test('permission withdrawn later returns the list to A to Z', async () => {
  allow();
  Location.getCurrentPositionAsync.mockResolvedValue(WELLINGTON);
  await launch('centres');
  expect(firstCentre()).toBe('Wellington');
  allow(REFUSED);
  await comeBackToApp();
  expect(firstCentre()).toBe('Albany');
  expect(screen.queryByText(/ km$/)).toBeNull();
});

test('a request that never returns holds nothing up, and can be tried again', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue(GRANTED);
  pendingFix();
  await launch('centres');
  await tap('Sort by distance');
  await see('Finding where you are…');
  expect(firstCentre()).toBe('Albany');
  await wait(9000);
  await see(/couldn’t find where you are/);
  Location.getCurrentPositionAsync.mockResolvedValue(DUNEDIN);
  await tap('Sort by distance');
  expect(firstCentre()).toBe('Dunedin');
});

test('two screens asking at once share one request', async () => {
  allow();
  const arrive = pendingFix();
  await launch(gloveLink('L'));
  await tap('Check trade centre stock');
  await tap('Sort by distance');
  await arrive(WELLINGTON);
  expect(Location.getCurrentPositionAsync).toHaveBeenCalledTimes(1);
  expect(firstCentre()).toBe('Wellington');
  await tap('Close');
  await see(/Nearest with stock: Petone, 10 km/);
});

test('rows do not move under a finger: a late position waits for a tap', async () => {
  allow();
  const arrive = pendingFix();
  await launch('centres');
  fireEvent(rows()[0], 'touchStart');
  await arrive(WELLINGTON);
  expect(firstCentre()).toBe('Albany');
  await tap('Location found: sort nearest first');
  expect(firstCentre()).toBe('Wellington');
});

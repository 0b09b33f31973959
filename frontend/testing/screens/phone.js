// Runs the whole app over the stand-in. Each test file mocks services/api with it, then calls `setUpPhone()`.
import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  act,
  configure,
  fireEvent,
  isHiddenFromAccessibility,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import * as Location from 'expo-location';
import * as SecureStore from 'expo-secure-store';
import { AppState, Linking, RefreshControl } from 'react-native';
import App from '../../App';
import { standIn } from '../standIn';
import { PRODUCT, VARIANT } from '../standIn/fixtures';

export const REFUSED = { granted: false, canAskAgain: true };

export function setUpPhone() {
  configure({ asyncUtilTimeout: 20_000 });
  beforeEach(async () => {
    jest.useFakeTimers();
    jest.clearAllMocks();
    standIn.reset();
    await AsyncStorage.clear();
    await SecureStore.deleteItemAsync('session-token');
    Location.hasServicesEnabledAsync.mockResolvedValue(true);
    Location.getForegroundPermissionsAsync.mockResolvedValue(REFUSED);
    Location.requestForegroundPermissionsAsync.mockResolvedValue(REFUSED);
    Location.getLastKnownPositionAsync.mockResolvedValue(null);
  });
  afterEach(async () => {
    // Lets any time limit run out, so that nothing is still in flight for the next test.
    await wait(120_000);
  });
}

export const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Opens the app, at a link if given, with whatever the phone has stored. */
export async function launch(path) {
  Linking.getInitialURL.mockResolvedValue(path ? `industrialsupplies://${path}` : null);
  render(<App />);
  await wait(100);
  await wait(1000);
}

export async function restart(path) {
  screen.unmount();
  await launch(path);
}

export async function launchAs(email, path) {
  const { token, user } = standIn.sessionFor(email);
  await SecureStore.setItemAsync('session-token', token);
  await AsyncStorage.setItem('v1/session', JSON.stringify({ ownerId: user.id, signedIn: true }));
  await launch(path);
}

export async function comeBackToApp() {
  const listeners = AppState.addEventListener.mock.calls.filter(([event]) => event === 'change');
  for (const state of ['background', 'active'])
    await act(async () => listeners.forEach(([, listener]) => listener(state)));
  await wait(100);
}

/** The one view of a type on the screen or sheet in front. */
export function viewOfType(type) {
  const inReach = screen
    .UNSAFE_getAllByType(type)
    .filter((view) => !isHiddenFromAccessibility(view) && !view.props.horizontal);
  expect(inReach.length).toBe(1);
  return inReach[0];
}

export async function pullToRefresh() {
  await act(async () => void viewOfType(RefreshControl).props.onRefresh());
  await wait(100);
}

export const find = (role, name) => screen.findByRole(role, { name });
export const button = (name) => screen.getByRole('button', { name });
export const field = (label) => screen.getByLabelText(label);
export const see = async (text) => expect(await screen.findAllByText(text)).not.toHaveLength(0);
export const gone = (text) => waitFor(() => expect(screen.queryByText(text)).toBeNull());

let touchedAt = 0;

/** One touch, timed `afterMs` from the last. Nothing is laid out here, so all land on one spot unless moved by `x`. */
export function touch(control, { afterMs = 1000, x = 0, event = 'press' } = {}) {
  touchedAt += afterMs;
  fireEvent(control, event, { nativeEvent: { pageX: x, pageY: 0, timestamp: touchedAt } });
}

async function touchWhenReady(name, role) {
  const control = await find(role, name);
  await waitFor(() => expect(control).toBeEnabled());
  touch(control);
  await wait(50);
  return control;
}

export async function tap(name, role = 'button') {
  await touchWhenReady(name, role);
  await wait(600);
}

/** Two taps 200 ms apart. `landsOn` finds what is under the finger by then, if that is something else. */
export async function doubleTap(name, { role = 'button', landsOn } = {}) {
  const control = await touchWhenReady(name, role);
  await wait(150);
  touch(landsOn ? landsOn() : control, { afterMs: 200 });
  await wait(650);
}

export async function fill(fields) {
  for (const [label, text] of Object.entries(fields))
    fireEvent.changeText(await screen.findByLabelText(label), text);
  await wait(50);
}

export const gloveLink = (size) => `product/${PRODUCT['Rigger Glove']}?variantId=${VARIANT[`GLOVE-${size}`]}`;

/** From a product's page. */
export async function buyThrough(qty) {
  await fill({ Quantity: String(qty) });
  await tap('Add to cart');
  await tap('View cart');
  await tap(/^Checkout/);
}

import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Keyboard, Platform, StyleSheet } from 'react-native';
import { standIn } from '../standIn';
import { CENTRE, VARIANT } from '../standIn/fixtures';
import { button, fill, gloveLink, launch, see, setUpPhone, tap, wait } from './phone';

jest.mock('../../src/services/api', () => require('../standIn'));
setUpPhone();

/** React runs effects between waits, so timers that follow one another each need their own. */
async function rest() {
  for (let turns = 0; turns < 4; turns++) await wait(500);
}

const backListeners = [];
beforeEach(() => {
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    backListeners.unshift(listener);
    return { remove: () => backListeners.splice(backListeners.indexOf(listener), 1) };
  });
});

/** As Android does: the newest listener first, until one handles it. */
async function pressBack() {
  await act(async () => backListeners.some((listener) => listener()));
  await rest();
}

const ALBANY = /^Albany,/;
const canReach = (name, role = 'button') => screen.queryByRole(role, { name }) !== null;
const unseenRows = () => screen.queryAllByLabelText(ALBANY, { includeHiddenElements: true });

test('the centre list is drawn before its tap, out of reach, and the tap alone shows it', async () => {
  await launch(gloveLink('L'));
  await rest();
  expect(canReach(ALBANY)).toBe(false);
  const drawn = unseenRows();
  fireEvent.press(button('Check trade centre stock'));
  expect(drawn.includes(button(ALBANY))).toBe(true);
});

test('a list drawn ahead is hidden in the way that keeps an attached keyboard out', async () => {
  const unseen = Platform.select({
    android: ({ display }) => display === 'none',
    ios: ({ opacity }) => opacity === 0,
  });
  const isHidden = (view) =>
    Boolean(view) && (unseen(StyleSheet.flatten(view.props.style) ?? {}) || isHidden(view.parent));
  await launch(gloveLink('L'));
  await rest();
  expect(new Set(unseenRows().map(isHidden))).toEqual(new Set([true]));
  await tap('Check trade centre stock');
  expect(isHidden(button(ALBANY))).toBe(false);
});

test('a list drawn ahead follows the size and quantity chosen since', async () => {
  standIn.setStock(VARIANT['GLOVE-M'], CENTRE.ALB, 4);
  await launch(gloveLink('L'));
  await rest();
  fireEvent.press(screen.getByRole('radio', { name: 'M' }));
  fireEvent.changeText(screen.getByLabelText('Quantity'), '12');
  fireEvent.press(button('Check trade centre stock'));
  expect(button(ALBANY).props.accessibilityLabel).toContain('Only 4 of the 12 you need');
});

test('a list drawn ahead reads and announces nothing until it is opened', async () => {
  await launch(gloveLink('L'));
  await tap('Check trade centre stock');
  await tap('Sort by distance');
  await tap('Close');
  AccessibilityInfo.announceForAccessibilityWithOptions.mockClear();
  const reads = () => standIn.callsOf('getCentres').length + standIn.callsOf('getVariants').length;
  const before = reads();
  await rest();
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).not.toHaveBeenCalled();
  await tap('Add to cart');
  await rest();
  expect(reads()).toBe(before);
  await tap('Check trade centre stock');
  await rest();
  expect(reads()).toBe(before + 1);
});

test('centres that could not be read at launch are read on opening the list', async () => {
  standIn.failNext('getCentres', 500);
  await launch();
  await rest();
  await tap(/^Courier\./);
  await see('Albany');
});

test('each opening starts without the last one’s filters', async () => {
  await launch();
  await tap(/^Courier\./);
  await fill({ 'Centre or region': 'dunedin' });
  expect(canReach(ALBANY)).toBe(false);
  await tap('Close');
  await tap(/^Courier\./);
  expect(canReach(ALBANY)).toBe(true);
});

test('an open sheet puts the keyboard away, takes the screen reader, and hides the screen behind', async () => {
  jest.spyOn(Keyboard, 'dismiss');
  await launch();
  await rest();
  expect(Keyboard.dismiss).not.toHaveBeenCalled();
  await tap(/^Courier\./);
  expect(Keyboard.dismiss).toHaveBeenCalledTimes(1);
  const [[heading, event]] = AccessibilityInfo.sendAccessibilityEvent.mock.calls;
  expect([heading.props.children, event]).toEqual(['Choose a trade centre', 'focus']);
  expect(canReach('Search', 'tab')).toBe(false);
  await tap('Close');
  expect(canReach('Search', 'tab')).toBe(true);
});

test('the back button closes the sheet first, and then leaves the screen', async () => {
  await launch(gloveLink('L'));
  await tap('Check trade centre stock');
  await pressBack();
  expect(canReach(ALBANY)).toBe(false);
  expect(canReach('Check trade centre stock')).toBe(true);
  await pressBack();
  expect(canReach('Check trade centre stock')).toBe(false);
});

test('VoiceOver’s escape closes a sheet', async () => {
  await launch();
  await tap(/^Courier\./);
  fireEvent(button(ALBANY), 'accessibilityEscape');
  expect(canReach(ALBANY)).toBe(false);
});

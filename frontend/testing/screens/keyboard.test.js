import { fireEvent, screen } from '@testing-library/react-native';
import { Platform, ScrollView, TextInput, View } from 'react-native';
import { SPACE } from '../../src/constants/theme';
import { field, fill, gloveLink, launch, launchAs, setUpPhone, tap, viewOfType } from './phone';

jest.mock('../../src/services/api', () => require('../standIn'));
setUpPhone();
afterEach(() => View.prototype.measureLayout.mockReset());

const FOREMAN = 'verified@example.com';
const TARGET = { y: 500, height: 48 };

/** Focus bubbles on a phone, but `fireEvent` stops at the first handler. */
function focus(input) {
  for (let view = input; view; view = view.parent)
    if (typeof view.type === 'string' && view.props.onFocus) fireEvent(view, 'focus');
}

const resize = (scrollView, height) =>
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { x: 0, y: 0, width: 390, height } } });

async function openCart() {
  await launch(gloveLink('L'));
  await tap('Add to cart');
  await tap('View cart');
}

async function openCentreList() {
  await launch(gloveLink('L'));
  await tap('Check trade centre stock');
}

test.each([
  ['Quantity of Rigger Glove L', openCart],
  ['Quantity needed', openCentreList],
  ['Postcode', () => launchAs(FOREMAN, 'account/address')],
])('“%s” is brought above the keyboard, and left alone while in sight', async (label, open) => {
  await open();
  const input = await screen.findByLabelText(label);
  View.prototype.measureLayout.mockImplementation((_, measured) => measured(0, TARGET.y, 160, TARGET.height));
  const scrollView = viewOfType(ScrollView);
  resize(scrollView, 600);
  focus(input);
  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
  resize(scrollView, 300);
  const y = TARGET.y + TARGET.height + SPACE.md - 300;
  expect(ScrollView.prototype.scrollTo.mock.calls).toEqual([[{ y, animated: false }]]);
});

test('tapping a quantity selects its digits, so that typing replaces them', async () => {
  await launch(gloveLink('L'));
  await fill({ Quantity: '12' });
  focus(field('Quantity'));
  expect(field('Quantity')).toHaveProp('selectTextOnFocus', true);
  expect(TextInput.prototype.setSelection.mock.calls).toEqual(
    Platform.select({ ios: [[0, 2]], android: [] }),
  );
});

test('each part of an address has the autofill hint that its platform knows it by', async () => {
  await launchAs(FOREMAN, 'account/address');
  for (const [label, ios, android] of [
    ['Street address', 'streetAddressLine1', 'street-address'],
    [/^Unit, gate or building/, 'streetAddressLine2', 'postal-address-extended'],
    ['Suburb or RD number', 'sublocality', 'postal-address-dependent-locality'],
    ['Town or city', 'addressCity', 'postal-address-locality'],
  ]) {
    const hint = Platform.select({ ios: ['textContentType', ios], android: ['autoComplete', android] });
    expect(await screen.findByLabelText(label)).toHaveProp(...hint);
  }
});

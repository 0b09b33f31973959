import { AccessibilityInfo } from 'react-native';
import { standIn } from '../standIn';
import { CATEGORY } from '../standIn/fixtures';
import { comeBackToApp, fill, gloveLink, launch, setUpPhone, tap, wait } from './phone';

jest.mock('../../src/services/api', () => require('../standIn'));
setUpPhone();

/** What a screen reader has been given since this was last asked. */
async function heard() {
  for (let turns = 0; turns < 3; turns++) await wait(600);
  return AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.splice(0).map(([words]) => words);
}

test('adding to the cart is announced, and the centre list drawn ahead is not', async () => {
  await launch(gloveLink('L'));
  await tap('Add to cart');
  expect(await heard()).toEqual(['Added 1 to your cart']);
});

test('a list says how many products it has', async () => {
  await launch(`products/${CATEGORY.Gloves}`);
  expect(await heard()).toEqual([expect.stringMatching(/^\d+ products?\./)]);
});

test('the count of centres is said once typing pauses, not for each letter', async () => {
  await launch();
  await tap(/^Courier\./);
  await heard();
  for (const typed of ['d', 'du', 'dunedin']) await fill({ 'Centre or region': typed });
  expect(await heard()).toEqual([expect.stringMatching(/^1 of \d+ centres, A to Z$/)]);
});

test('going offline is said once, however many screens have the banner', async () => {
  await launch(gloveLink('L'));
  await tap('Check trade centre stock');
  await heard();
  standIn.setOffline(true);
  await comeBackToApp();
  expect(await heard()).toEqual(['You’re offline.']);
});

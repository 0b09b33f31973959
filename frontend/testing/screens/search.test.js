import { screen } from '@testing-library/react-native';
import { fill, find, gone, launch, see, setUpPhone, tap, wait } from './phone';

jest.mock('../../src/services/api', () => require('../standIn'));
setUpPhone();

async function type(text, pauseMs = 100) {
  await fill({ 'Name, brand or SKU': text });
  await wait(250);
  await wait(100);
  await wait(pauseMs);
}
const hasChip = (label) => screen.queryByRole('button', { name: `Remove ${label}` }) !== null;

test('a correction is owned up to, and the closest follow "No products match"', async () => {
  await launch('search');
  await type('resperator');
  await see('Showing results for respirator');
  await type('purple rigger');
  await find('button', /^Rigger Glove/);
  const texts = screen.getAllByText(
    /^(No products match|Clear filters|Closest matches|Rigger Glove|Showing results.*)$/,
  );
  expect(texts.map(({ props }) => props.children)).toEqual([
    'No products match',
    'Clear filters',
    'Closest matches',
    'Rigger Glove',
  ]);
});

test('filters are named in chips, and a new search drops the brand', async () => {
  await launch('search');
  await type('gloves');
  await tap('Filters');
  await tap('Palmward', 'radio');
  await tap('In stock only', 'checkbox');
  await tap('Apply');
  expect(['Palmward', 'In stock only'].map(hasChip)).toEqual([true, true]);
  await type('gauntlet');
  expect(['Palmward', 'In stock only'].map(hasChip)).toEqual([false, true]);
  await see('No products match');
  await tap('Remove In stock only');
  await find('button', /^Welding Gauntlet/);
  await gone('In stock only');
});

test('a search that was read is kept, but not one typed past, half typed or fruitless', async () => {
  await launch('search');
  await type('vest');
  await type('glo', 2000);
  await type('glove', 2000);
  await type('zzzzzz', 2000);
  await type('');
  expect(['vest', 'glo', 'glove', 'zzzzzz'].filter(hasChip)).toEqual(['glove']);
});

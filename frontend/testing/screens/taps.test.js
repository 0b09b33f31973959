import { fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { Button } from '../../src/components/ui/Button';
import { LookProvider } from '../../src/context/theme';
import {
  button,
  doubleTap,
  field,
  fill,
  gloveLink,
  launch,
  see,
  setUpPhone,
  tap,
  touch,
  wait,
} from './phone';

jest.mock('../../src/services/api', () => require('../standIn'));
setUpPhone();

const show = (props) => <Button label="Do it" {...props} />;
const draw = (props) => render(show(props), { wrapper: LookProvider });

test.each([
  [600, 44, 1],
  [601, 0, 2],
  [150, 45, 2],
])('a second tap %i ms later and %i px away makes %i', (afterMs, x, presses) => {
  const onPress = jest.fn();
  draw({ onPress });
  touch(button('Do it'));
  touch(button('Do it'), { afterMs, x });
  expect(onPress).toHaveBeenCalledTimes(presses);
});

test('a second tap that a busy phone hears of late is still the same tap', async () => {
  const onPress = jest.fn();
  draw({ onPress });
  touch(button('Do it'));
  await wait(2000);
  touch(button('Do it'), { afterMs: 200 });
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('every press from a screen reader counts', () => {
  const onPress = jest.fn();
  draw({ onPress });
  fireEvent.press(button('Do it'), { nativeEvent: {} });
  fireEvent.press(button('Do it'), { nativeEvent: {} });
  expect(onPress).toHaveBeenCalledTimes(2);
});

test.each([
  ['appears wary', { wary: true, key: 'new' }],
  ['turns wary', { wary: true }],
  ['is a danger key', { kind: 'danger', key: 'new' }],
])('a button that %s takes no tap for 600 ms', async (_, props) => {
  const onPress = jest.fn();
  draw({ onPress });
  await wait(5000);
  screen.rerender(
    <Button key={props.key} label="Do it" kind={props.kind} wary={props.wary} onPress={onPress} />,
  );
  await wait(599);
  touch(button('Do it'));
  expect(onPress).not.toHaveBeenCalled();
  await wait(1);
  touch(button('Do it'));
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a stepper counts both taps, and the link that Add to cart brings up takes neither', async () => {
  await launch(gloveLink('M'));
  await fill({ Quantity: '1' });
  await doubleTap('Increase quantity');
  expect(field('Quantity')).toHaveDisplayValue('3');
  await doubleTap('Add to cart', { landsOn: () => button('View cart') });
  await see('Added 3 to your cart');
});

test.each([
  [200, 1],
  [1000, 0],
])(
  'a text box that appeared %i ms before it was touched gives back its focus %i times',
  async (afterMs, times) => {
    await launch('search');
    await fill({ 'Name, brand or SKU': 'BOLT-M10' });
    await tap('Add 1 M10 Hex Bolt to cart');
    const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();
    const box = field('Quantity of M10 Hex Bolt in cart');
    touch(box, { afterMs, event: 'pressIn' });
    fireEvent(box, 'focus');
    expect(dismiss).toHaveBeenCalledTimes(times);
  },
);

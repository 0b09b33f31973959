import { useEffect, useState } from 'react';
import { Animated, Platform, View } from 'react-native';
import { RADIUS, SPACE, TOUCH } from '../../constants/theme';
import { themedStyles, useReducedMotion } from '../../context/theme';

// A shape is a tree of `{ look, size?, parts? }`, where `look` names one of the styles below.
const group =
  (look) =>
  (...parts) => ({ look, parts: parts.flat() });
const [page, card, flush, tile, row, words] = ['page', 'card', 'flush', 'tile', 'row', 'words'].map(group);
const block = (width, height, borderRadius = 0) => ({ look: 'block', size: { width, height, borderRadius } });
const line = (width, height = 12) => block(width, height, RADIUS.pill);
const times = (count, part) => Array(count).fill(part);

const chips = (...widths) => row(widths.map((width) => line(width, TOUCH)));
const paragraph = card(line('40%', 16), line('90%'), line('65%'));

const SHAPES = {
  cards: page(times(4, paragraph)),
  form: page(times(3, [line('30%'), block('100%', 48, RADIUS.input)]).flat()),
  menu: page(card(times(6, row(block(42, 42, RADIUS.tile), line('50%', 14))))),
  centres: page(line('100%', TOUCH), times(5, card(line('45%', 14), line('70%')))),
  orders: page(times(4, card(row(line('35%', 16), line('30%', 22)), line('55%'), line('25%', 16)))),
  products: page(
    chips(104, 68, 72),
    times(4, flush(block(96, 108), words(line('35%', 20), line('30%', 16), line('80%')))),
  ),
  product: group('whole')(
    block('100%', 270),
    page(card(line('35%', 22), line('75%', 18), line('30%'), chips(44, 44, 44, 52)), paragraph),
  ),
  // These stand for one part of a page, and have no gutters.
  options: group('part')(line('15%'), chips(44, 44, 44, 52)),
  lines: group('part')(line('80%', 14), line('50%', 14)),
  tiles: group('part')(times(3, row(times(2, tile(block('100%', 96), words(line('60%', 18))))))),
  rail: group('part')(
    line('30%', 18),
    row(
      times(
        2,
        tile(block('100%', 84), words(line('40%', 16), line('85%'), block('100%', TOUCH, RADIUS.button))),
      ),
    ),
  ),
};

const draw = (styles, { look, size, parts }, key) => (
  <View key={key} style={[styles[look], size]}>
    {parts?.map((part, at) => draw(styles, part, at))}
  </View>
);

/** A pulsing outline of what is coming. `shape` is a key of SHAPES. */
export function Skeleton({ shape = 'cards' }) {
  const styles = useStyles();
  const still = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));
  useEffect(() => {
    const fade = (toValue) =>
      Animated.timing(opacity, { toValue, duration: 700, useNativeDriver: Platform.OS !== 'web' });
    const pulse = Animated.loop(Animated.sequence([fade(0.45), fade(1)]));
    if (!still) pulse.start();
    return () => pulse.stop();
  }, [opacity, still]);
  return (
    <Animated.View role="progressbar" aria-label="Loading" accessible style={[styles.whole, { opacity }]}>
      {draw(styles, SHAPES[shape])}
    </Animated.View>
  );
}

const useStyles = themedStyles((colours) => {
  const surface = { borderRadius: RADIUS.card, backgroundColor: colours.card, overflow: 'hidden' };
  return {
    whole: { flexShrink: 1, overflow: 'hidden' },
    page: { padding: SPACE.md, gap: SPACE.between },
    part: { gap: SPACE.between },
    card: { ...surface, padding: SPACE.md, gap: SPACE.between },
    flush: { ...surface, flexDirection: 'row' },
    tile: { ...surface, flex: 1 },
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.between },
    words: { flexGrow: 1, justifyContent: 'center', padding: SPACE.between, gap: SPACE.sm },
    block: { backgroundColor: colours.divider },
  };
});
